import type { ErrorReason } from '@chukta/core';

import { authErrors } from './auth';
import { bookkeepingErrors } from './bookkeeping';
import { chasingErrors } from './chasing';
import { commonErrors } from './common';
import { companiesErrors } from './companies';
import { connectorErrors } from './connector';
import { customersErrors } from './customers';
import { followupsErrors } from './followups';
import { importsErrors } from './imports';
import { profileErrors } from './profile';
import { remindersErrors } from './reminders';
import { reportsErrors } from './reports';
import { statementsErrors } from './statements';
import { teamErrors } from './team';

export const errors: Record<ErrorReason, string> = {
  ...authErrors,
  ...bookkeepingErrors,
  ...chasingErrors,
  ...commonErrors,
  ...companiesErrors,
  ...connectorErrors,
  ...customersErrors,
  ...followupsErrors,
  ...importsErrors,
  ...profileErrors,
  ...remindersErrors,
  ...reportsErrors,
  ...statementsErrors,
  ...teamErrors,
};
