import type { CallableName } from '@chukta/core';

import * as auth from './auth/callables';
import * as bank from './bank/callables';
import * as bookkeeping from './bookkeeping/callables';
import * as chasing from './chasing/callables';
import * as companies from './companies/callables';
import * as connector from './connector/callables';
import * as customers from './customers/callables';
import * as followups from './followups/callables';
import * as imports from './imports/callables';
import * as profile from './profile/callables';
import * as reminders from './reminders/callables';
import * as reports from './reports/callables';
import type { Callable } from './runtime/callable';
import * as statements from './statements/callables';
import * as team from './team/callables';

/** The implementation of every callable that `api` in `@chukta/core` declares. */
export const callables: { [Name in CallableName]: Callable<Name> } = {
  ...auth,
  ...bank,
  ...bookkeeping,
  ...chasing,
  ...companies,
  ...connector,
  ...customers,
  ...followups,
  ...imports,
  ...profile,
  ...reminders,
  ...reports,
  ...statements,
  ...team,
};
