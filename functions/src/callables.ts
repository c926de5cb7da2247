import type { CallableName } from '@chukta/core';

import * as auth from './auth/callables';
import * as companies from './companies/callables';
import * as connector from './connector/callables';
import * as customers from './customers/callables';
import * as reminders from './reminders/callables';
import type { Callable } from './runtime/callable';

/** The implementation of every callable that `api` in `@chukta/core` declares. */
export const callables: { [Name in CallableName]: Callable<Name> } = {
  ...auth,
  ...companies,
  ...connector,
  ...customers,
  ...reminders,
};
