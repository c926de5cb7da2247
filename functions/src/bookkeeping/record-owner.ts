import { DomainError, getDocumentPath } from '@chukta/core';

import type { Dependencies } from '../runtime/dependencies';

/** Saving under the ID of another customer's record or ledger entry would move it, and it may belong to the books. */
export async function assertRecordOwner(
  { database }: Dependencies,
  { companyId, customerId }: { companyId: string; customerId: string },
  collection: 'invoices' | 'payments',
  id: string,
): Promise<void> {
  const records = await database.getDocuments<{ customerId: string | null }>([
    getDocumentPath(companyId, collection, id),
    getDocumentPath(companyId, 'ledgerEntries', id),
  ]);
  if (records.some((record) => record.customerId !== customerId)) {
    throw new DomainError('invalid-request', `${collection}/${id} does not belong to customer ${customerId}`);
  }
}
