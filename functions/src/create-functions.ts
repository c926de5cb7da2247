import { mapValues, once } from 'es-toolkit';

import { callables } from './callables';
import { createChannelsEndpoints } from './channels/endpoints';
import { createCompaniesEndpoints } from './companies/endpoints';
import { createConnectorEndpoints } from './connector/endpoints';
import { createFollowupsEndpoints } from './followups/endpoints';
import { createNotificationsEndpoints } from './notifications/endpoints';
import { createRemindersEndpoints } from './reminders/endpoints';
import type { Dependencies } from './runtime/dependencies';
import { serveCallable } from './runtime/transport';
import { createSchedulerEndpoints } from './scheduler/endpoints';
import { createStatementsEndpoints } from './statements/endpoints';

/** Defines every function. `createDependencies` runs on the first call, because secrets are not readable before. */
export function createFunctions(createDependencies: () => Dependencies): Record<string, unknown> {
  const getDependencies = once(createDependencies);

  return {
    ...mapValues(callables, (callable, name) => serveCallable(name, callable, getDependencies)),
    ...createChannelsEndpoints(getDependencies),
    ...createCompaniesEndpoints(getDependencies),
    ...createConnectorEndpoints(getDependencies),
    ...createFollowupsEndpoints(getDependencies),
    ...createNotificationsEndpoints(getDependencies),
    ...createRemindersEndpoints(getDependencies),
    ...createSchedulerEndpoints(getDependencies),
    ...createStatementsEndpoints(getDependencies),
  };
}
