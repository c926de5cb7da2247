import { getDocumentPath, planDispute, type ParsedRequest } from '@chukta/core';

import { editAccount } from '../customers/edit-account';
import type { UserContext } from '../runtime/callable';
import { createHashedId } from '../runtime/hashing';
import { loadAuthor, recordNote } from './record-note';

/** Disputes the invoice, or resolves its dispute when `reason` is null. */
export async function setDispute(
  context: UserContext,
  request: ParsedRequest<'resolveDispute'>,
  reason: string | null,
): Promise<Record<string, never>> {
  const { database } = context;
  const { companyId, customerId, invoiceId, requestId } = request;
  await editAccount(context, request, (_request, account, { today }) =>
    planDispute(account, invoiceId, reason === null ? null : { reason, date: today }),
  );

  // This runs for a repeated `requestId` too, so the outbox's retry adds a note that an interruption left out.
  const [invoice, author] = await Promise.all([
    database.getDocument(getDocumentPath(companyId, 'invoices', invoiceId)),
    loadAuthor(database, context.userId),
  ]);
  if (!invoice) return {};
  await database.runTransaction((transaction) =>
    recordNote(transaction, {
      id: createHashedId(requestId),
      companyId,
      customerId,
      kind: reason === null ? 'DisputeResolved' : 'Dispute',
      text: reason ?? '',
      invoiceNumber: invoice.number,
      author,
      createdAt: context.getNow().toISOString(),
    }),
  );
  return {};
}
