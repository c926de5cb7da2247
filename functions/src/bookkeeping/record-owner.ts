import { DomainError, getDocumentPath } from '@chukta/core';

import { editAccount, type AccountPlanner } from '../customers/edit-account';
import type { Command } from '../runtime/command';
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

/** Applies a command to the account that holds `request.paymentId`. */
export async function editPaymentAccount<Request extends Command & { paymentId: string }>(
  dependencies: Dependencies,
  request: Request,
  planEdit: AccountPlanner<NoInfer<Request>>,
): Promise<Record<string, never>> {
  const { companyId, paymentId } = request;
  const payment = await dependencies.database.getDocument(getDocumentPath(companyId, 'payments', paymentId));
  if (!payment) throw new DomainError('payment-not-found', `payment ${paymentId} does not exist`);
  return editAccount(dependencies, { ...request, customerId: payment.customerId }, planEdit);
}
