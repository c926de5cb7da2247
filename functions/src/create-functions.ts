import { FUNCTIONS_REGION } from '@chukta/core';
import { mapValues, once } from 'es-toolkit';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { callables } from './callables';
import { ingestBatch } from './connector/ingest-batch';
import { redeemPairingCode } from './connector/redeem-pairing-code';
import { deliverReminder } from './reminders/deliver-reminder';
import type { Dependencies } from './runtime/dependencies';
import { serveCallable, serveJson } from './runtime/transport';

/** Sized for the largest account, which any writer may have to load whole. */
const OPTIONS = { region: FUNCTIONS_REGION, memory: '1GiB', timeoutSeconds: 540, concurrency: 20 } as const;

/** Defines every function. `createDependencies` runs on the first call, because secrets are not readable before. */
export function createFunctions(createDependencies: () => Dependencies): Record<string, unknown> {
  const getDependencies = once(createDependencies);

  return {
    ...mapValues(callables, (callable) => serveCallable(callable, OPTIONS, getDependencies)),
    redeemPairingCode: serveJson(redeemPairingCode, OPTIONS, getDependencies),
    ingestBatch: serveJson(ingestBatch, OPTIONS, getDependencies),
    deliverReminder: onDocumentCreated(
      { ...OPTIONS, document: 'companies/{companyId}/reminders/{reminderId}', retry: true },
      ({ params }) => deliverReminder(getDependencies(), params.companyId, params.reminderId),
    ),
  };
}
