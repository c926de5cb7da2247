import type { ErrorReason } from '@chukta/core';

import { authErrors } from './auth';
import { commonErrors } from './common';
import { connectorErrors } from './connector';
import { customersErrors } from './customers';
import { remindersErrors } from './reminders';

export const errors: Record<ErrorReason, string> = {
  ...authErrors,
  ...commonErrors,
  ...connectorErrors,
  ...customersErrors,
  ...remindersErrors,
};
