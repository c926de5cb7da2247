import { getSingletonPath, parseRequest, problemReportSchema } from '@chukta/core';

import { lockCompany } from '../companies/company-state';
import type { Dependencies } from '../runtime/dependencies';
import type { JsonRequest } from '../runtime/transport';
import { authenticateDevice } from './credentials';

/** Sets the status to Error until the next batch. `lastSyncAt` stays, because the books were not read. */
export async function reportConnectorProblem(request: JsonRequest, { database }: Dependencies): Promise<object> {
  await database.runTransaction(async (transaction) => {
    const companyId = await authenticateDevice(transaction, request.bearerToken);
    const { problem } = parseRequest(problemReportSchema, request.body);
    await lockCompany(transaction, companyId);
    transaction.updateDocument(getSingletonPath(companyId, 'connector'), { status: 'Error', lastError: problem });
  });
  return {};
}
