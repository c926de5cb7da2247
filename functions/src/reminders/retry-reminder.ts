import {
  canRetryReminder,
  createReminder,
  DomainError,
  getDocumentPath,
  listCoveredInvoiceIds,
  type Invoice,
  type Reminder,
} from '@chukta/core';
import { isSubset, pick, uniq } from 'es-toolkit';

import { raiseRevision } from '../chasing/raise-revision';
import { loadAuthor } from '../chasing/record-note';
import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import type { Transaction } from '../runtime/database';
import { createRandomId } from '../runtime/hashing';
import { queueReminder, readSendState, type SendState } from './queue-reminder';
import { loadUnpaidInvoices } from './write-reminder';

export const retryReminder = defineCompanyCallable('retryReminder', 'collect', (request, context) =>
  runCommand(context, request, async (transaction, summary) => {
    const { companyId, reminderId, overrideCap } = request;
    const failed = await transaction.getDocument(getDocumentPath(companyId, 'reminders', reminderId));
    if (!failed || !canRetryReminder(failed)) {
      throw new DomainError('retry-unavailable', `reminder ${reminderId} is not Failed or has had its retry`);
    }
    const state = await readSendState(transaction, context, failed);
    const { userId: sentBy, name: sentByName } = await loadAuthor(transaction, context.userId);
    const retryId = await queueRetry(transaction, state, { ...failed, sentBy, sentByName }, overrideCap);
    raiseRevision(transaction, companyId, summary);
    return { reminderId: retryId };
  }),
);

/** Queues the one retry of `failed` and returns its ID. */
export async function queueRetry(
  transaction: Transaction,
  state: SendState,
  failed: Reminder,
  overrideCap?: boolean | null,
): Promise<string> {
  const { customer, now } = state;
  const { channel, templateId, sentBy } = failed;
  const invoices = await loadUnpaidInvoices(transaction, failed);
  const retry = createReminder({ id: createRandomId(), customer, invoices, channel, templateId, sentBy, now });

  const reminder = { ...retry, ...pick(failed, ['sentByName']), retryOfId: failed.id };
  queueReminder(transaction, state, { reminder, invoices, overrideCap });
  markRetried(transaction, failed, retry);
  return retry.id;
}

/**
 * Makes a user's new `reminder` the retry of each failed one whose invoices it covers, so that no automatic retry
 * repeats it. It reads and then writes, so it lies between the reads and the writes of `transaction`.
 */
export async function supersedeFailures(
  transaction: Transaction,
  reminder: Reminder,
  invoices: Invoice[],
): Promise<void> {
  const failedIds = invoices.flatMap(({ lastReminder }) => (lastReminder?.status === 'Failed' ? lastReminder.id : []));
  const paths = uniq(failedIds).map((id) => getDocumentPath(reminder.companyId, 'reminders', id));
  for (const failed of await transaction.getDocuments(paths)) {
    const isCovered = isSubset(listCoveredInvoiceIds(reminder), listCoveredInvoiceIds(failed));
    if (isCovered && canRetryReminder(failed)) markRetried(transaction, failed, reminder);
  }
}

function markRetried(transaction: Transaction, failed: Reminder, retry: Reminder): void {
  transaction.updateDocument(getDocumentPath(failed.companyId, 'reminders', failed.id), {
    retryId: retry.id,
    checkAt: null,
    updatedAt: retry.createdAt,
  });
}
