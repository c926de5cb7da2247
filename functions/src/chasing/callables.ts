import { min as getEarliestDate } from 'date-fns/min';

import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import { loadAuthor, recordNote } from './record-note';
import { setDispute } from './set-dispute';

export const addNote = defineCompanyCallable('addNote', 'collect', (request, context) =>
  runCommand(context, request, async (transaction) => {
    const { noteId, companyId, customerId, kind, text, promise = null } = request;
    const now = context.getNow();
    const createdAt = getEarliestDate([request.createdAt ?? now, now]).toISOString();
    const author = await loadAuthor(transaction, context.userId);
    await recordNote(transaction, { id: noteId, companyId, customerId, kind, text, promise, author, createdAt });
    return {};
  }),
);

export const disputeInvoice = defineCompanyCallable('disputeInvoice', 'collect', (request, context) =>
  setDispute(context, request, request.reason),
);

export const resolveDispute = defineCompanyCallable('resolveDispute', 'collect', (request, context) =>
  setDispute(context, request, null),
);
