import { createFunctions } from '@/functions/src/create-functions';
import type { Dependencies } from '@/functions/src/runtime/dependencies';

import { PROJECT_ID } from '../addresses';
import { createEmulatorDependencies, DEV_CONFIG } from './dependencies';

const dependencies: Dependencies = {
  ...createEmulatorDependencies(PROJECT_ID, DEV_CONFIG),
  rateLimits: {
    codeIntervalSeconds: 0,
    codesPerIdentifierPerHour: 1000,
    codesPerIpAddressPerHour: 100_000,
    pairingFailuresPerIpAddressPerHour: 1000,
  },
};

module.exports = createFunctions(() => dependencies);
