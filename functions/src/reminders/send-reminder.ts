import {
  countTowardCap,
  createCustomerRecordsQuery,
  createOverdueQuery,
  createWeekRemindersQuery,
  DomainError,
  findRecipient,
  getDocumentPath,
  getWeekStart,
  type CalendarDate,
  type Invoice,
  type ParsedRequest,
  type Reminder,
  type Settings,
} from '@chukta/core';

import { readCompanyState } from '../companies/company-state';
import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import type { Reader, Transaction } from '../runtime/database';
import { createRandomId } from '../runtime/hashing';
import { readRateCounter } from '../runtime/rate-counter';
import { writeReminder } from './write-reminder';

type SendRequest = ParsedRequest<'sendReminder'>;

/** Queues a Manual reminder. The trigger on its document delivers it. */
export const sendReminder = defineCompanyCallable('sendReminder', 'collect', (request, context) =>
  runCommand(context, request, async (transaction) => {
    const { companyId, customerId } = request;
    const now = context.getNow();
    const channel = request.channel ?? 'Email';
    if (channel !== 'Email') throw new DomainError('channel-unavailable', `channel ${channel} is not configured`);

    const [{ company, settings, today }, customer, contacts] = await Promise.all([
      readCompanyState(transaction, companyId, now),
      transaction.getDocument(getDocumentPath(companyId, 'customers', customerId)),
      transaction.listDocuments(createCustomerRecordsQuery(companyId, 'contacts', customerId)),
    ]);
    if (!customer) throw new DomainError('customer-not-found', `customer ${customerId} does not exist`);
    const invoices = await loadOwedInvoices(transaction, request, today);
    if (!findRecipient(contacts, channel)) {
      throw new DomainError('no-contact', `customer ${customerId} has no usable contact for channel ${channel}`);
    }
    if (!request.overrideCap) await assertUnderWeeklyCap(transaction, request, settings, now);
    await countDailyMessage(transaction, company.ownerId, context.config.dailyMessageLimit, now);

    const reminder: Reminder = {
      id: createRandomId(),
      companyId,
      customerId,
      customerName: customer.name,
      invoiceId: request.invoiceId ?? null,
      invoiceIds: invoices.map(({ id }) => id),
      channel,
      kind: 'Manual',
      status: 'Queued',
      providerId: null,
      error: null,
      errorDetail: null,
      sentBy: context.userId,
      retryOfId: null,
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
      claimedAt: null,
    };
    writeReminder(transaction, reminder, invoices);
    return { reminderId: reminder.id };
  }),
);

async function loadOwedInvoices(reader: Reader, request: SendRequest, today: CalendarDate): Promise<Invoice[]> {
  const { companyId, customerId, invoiceId } = request;
  if (!invoiceId) {
    const invoices = await reader.listDocuments(createOverdueQuery(companyId, { today, customerIds: [customerId] }));
    if (invoices.length === 0) throw new DomainError('nothing-owed', `customer ${customerId} has no overdue invoice`);
    return invoices;
  }

  const invoice = await reader.getDocument(getDocumentPath(companyId, 'invoices', invoiceId));
  if (invoice?.customerId !== customerId) {
    throw new DomainError('invoice-not-found', `customer ${customerId} has no invoice ${invoiceId}`);
  }
  if (!invoice.isOpen) throw new DomainError('nothing-owed', `invoice ${invoiceId} has status ${invoice.status}`);
  return [invoice];
}

async function assertUnderWeeklyCap(
  reader: Reader,
  request: SendRequest,
  settings: Settings,
  now: Date,
): Promise<void> {
  const query = createWeekRemindersQuery(request.companyId, request.customerId, getWeekStart(now, settings.timezone));
  const reminderCount = countTowardCap(await reader.listDocuments(query));
  const limit = settings.maxRemindersPerWeek;
  if (reminderCount >= limit) {
    throw new DomainError(
      'weekly-cap-reached',
      `${reminderCount} reminders this week; maxRemindersPerWeek is ${limit}`,
      { limit },
    );
  }
}

async function countDailyMessage(transaction: Transaction, ownerId: string, limit: number, now: Date): Promise<void> {
  const counter = await readRateCounter(transaction, { key: `messages/${ownerId}`, windowHours: 24, now });
  if (counter.count >= limit) throw new DomainError('daily-limit-reached', `dailyMessageLimit is ${limit}`, { limit });
  counter.incrementCount();
}
