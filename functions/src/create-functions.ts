import { mapValues, once } from 'es-toolkit';

import { callables } from './callables';
import { createConnectorEndpoints } from './connector/endpoints';
import { createRemindersEndpoints } from './reminders/endpoints';
import type { Dependencies } from './runtime/dependencies';
import { serveCallable } from './runtime/transport';

/** Defines every function. `createDependencies` runs on the first call, because secrets are not readable before. */
export function createFunctions(createDependencies: () => Dependencies): Record<string, unknown> {
  const getDependencies = once(createDependencies);

  return {
    ...mapValues(callables, (callable) => serveCallable(callable, getDependencies)),
    ...createConnectorEndpoints(getDependencies),
    ...createRemindersEndpoints(getDependencies),
  };
}
