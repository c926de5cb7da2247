import {
  applyOutcome,
  countOutgoingMessages,
  createReminder,
  getDocumentPath,
  loadFollowups,
  planReminders,
  type CalendarDate,
  type CustomerPlan,
  type FiredStep,
} from '@chukta/core';
import { chunk, pick } from 'es-toolkit';

import { applyWrite, type DocumentWrite } from '../accounts/document-diff';
import { flushWriteLog, logSteps, runAccountTransaction } from '../accounts/write-log';
import { getChannelSetup } from '../channels/senders';
import { readCompanyState } from '../companies/company-state';
import { readMessageAllowance } from '../reminders/message-allowance';
import { addReminder } from '../reminders/write-reminder';
import type { Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { createRandomId } from '../runtime/hashing';

/** An invoice takes up to 5 kB of a transaction's 10 MiB. */
const MAX_STEP_INVOICE_COUNT = 500;

/**
 * Creates the company's due Auto reminders. Each customer is planned again in a transaction of their own, so a
 * repeated or concurrent call creates nothing twice, and one customer's failure stops no other's messages.
 */
export async function sendFollowups(dependencies: Dependencies, companyId: string): Promise<void> {
  const { database } = dependencies;
  const now = dependencies.getNow();
  const { company, settings, today } = await readCompanyState(database, companyId, now);
  const scope = { companyId, settings, now, runAt: now, channels: getChannelSetup(dependencies).channels };

  async function sendToCustomer(transaction: Transaction, customerId: string): Promise<void> {
    const { remainingMessageCount, countMessages } = await readMessageAllowance(
      transaction,
      dependencies,
      company.ownerId,
    );
    const current = await loadFollowups(transaction, { ...scope, remainingMessageCount, customerIds: [customerId] });
    const [plan] = planReminders(current.accounts, current.context);
    if (plan?.hold === 'daily-limit') {
      transaction.updateDocument(getDocumentPath(companyId, 'customers', customerId), { dailyLimitDate: today });
    }
    if (!plan || plan.hold) return;
    countMessages(countOutgoingMessages(plan.messages));
    writeReminders(transaction, plan, now);
    writeFiredSteps(transaction, plan, today);
  }

  const { accounts, context } = await loadFollowups(database, { ...scope, remainingMessageCount: Infinity });
  const errors: unknown[] = [];
  for (const { customer } of planReminders(accounts, context).filter(({ hold }) => !hold)) {
    await runAccountTransaction(database, companyId, (transaction) => sendToCustomer(transaction, customer.id)).catch(
      (error) => errors.push(error),
    );
  }
  await flushWriteLog(database, companyId);
  if (errors.length > 0) {
    throw new Error(`follow-ups failed for ${errors.length} customers of company ${companyId}`, { cause: errors[0] });
  }
}

function writeReminders(transaction: Transaction, { customer, messages }: CustomerPlan, now: Date): void {
  for (const { channel, templateId, invoices, isOverCap } of messages) {
    const queued = createReminder({ id: createRandomId(), customer, invoices, channel, templateId, sentBy: null, now });
    const reminder = isOverCap ? applyOutcome(queued, { status: 'Skipped', error: 'weekly-cap-reached' }, now) : queued;
    addReminder(transaction, reminder, invoices);
  }
}

function writeFiredSteps(transaction: Transaction, { customer, messages }: CustomerPlan, date: CalendarDate): void {
  const stepsByInvoiceId = new Map<string, FiredStep[]>();
  for (const { invoice, step } of messages.flatMap(({ firings }) => firings)) {
    const earlierSteps = stepsByInvoiceId.get(invoice.id) ?? invoice.firedSteps ?? [];
    stepsByInvoiceId.set(invoice.id, [
      ...earlierSteps.filter(({ id }) => id !== step.id),
      { ...pick(step, ['id', 'offsetDays', 'channel']), date },
    ]);
  }
  const allWrites = [...stepsByInvoiceId].map(([invoiceId, firedSteps]): DocumentWrite => ({
    type: 'update',
    path: getDocumentPath(customer.companyId, 'invoices', invoiceId),
    fields: { firedSteps },
  }));
  const [firstStep, ...laterSteps] = chunk(allWrites, MAX_STEP_INVOICE_COUNT).map((writes) => ({ writes }));
  for (const write of firstStep?.writes ?? []) applyWrite(transaction, write);
  logSteps(transaction, customer.companyId, laterSteps);
}
