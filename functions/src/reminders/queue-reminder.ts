import {
  countTowardCap,
  createCustomerRecordsQuery,
  createWeekRemindersQuery,
  DomainError,
  findRecipient,
  getDocumentPath,
  getWeekStart,
  type Channel,
  type Contact,
  type Customer,
  type Invoice,
  type Reminder,
} from '@chukta/core';

import { getChannelSetup } from '../channels/senders';
import { readCompanyState, type CompanyState } from '../companies/company-state';
import type { Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { readMessageAllowance, type MessageAllowance } from './message-allowance';
import { addReminder } from './write-reminder';

/** What decides whether a customer can be sent one more message. */
export interface SendState extends CompanyState, MessageAllowance {
  now: Date;
  customer: Customer;
  contacts: Contact[];
  channels: Channel[];
  weekReminderCount: number;
  dailyMessageLimit: number;
}

export async function readSendState(
  transaction: Transaction,
  dependencies: Dependencies,
  { companyId, customerId }: { companyId: string; customerId: string },
): Promise<SendState> {
  const now = dependencies.getNow();
  const state = await readCompanyState(transaction, companyId, now);
  const weekStart = getWeekStart(now, state.settings.timezone);
  const [customer, contacts, weekReminders, allowance] = await Promise.all([
    transaction.getDocument(getDocumentPath(companyId, 'customers', customerId)),
    transaction.listDocuments(createCustomerRecordsQuery(companyId, 'contacts', customerId)),
    transaction.listDocuments(createWeekRemindersQuery(companyId, [customerId], weekStart)),
    readMessageAllowance(transaction, dependencies, state.company.ownerId),
  ]);
  if (!customer) throw new DomainError('customer-not-found', `customer ${customerId} does not exist`);
  return {
    ...state,
    ...allowance,
    now,
    customer,
    contacts,
    channels: getChannelSetup(dependencies).channels,
    weekReminderCount: countTowardCap(weekReminders),
    dailyMessageLimit: dependencies.config.dailyMessageLimit,
  };
}

interface QueueRequest {
  reminder: Reminder;
  invoices: Invoice[];
  overrideCap?: boolean | null;
}

/** Stores `reminder`, or throws a `DomainError` before any write. */
export function queueReminder(
  transaction: Transaction,
  state: SendState,
  { reminder, invoices, overrideCap }: QueueRequest,
): void {
  const { channel } = reminder;
  const { dailyMessageLimit } = state;

  if (!state.channels.includes(channel))
    throw new DomainError('channel-unavailable', `channel ${channel} is not configured`);
  requireRecipient(state, { channel, invoices, overrideCap });
  if (state.remainingMessageCount === 0) {
    throw new DomainError('daily-limit-reached', `dailyMessageLimit is ${dailyMessageLimit}`, {
      limit: dailyMessageLimit,
    });
  }

  state.countMessages(1);
  addReminder(transaction, reminder, invoices);
}

/** Returns the contact to remind of `invoices`. Throws when nothing is owed, without a contact, or at the weekly cap. */
export function requireRecipient(
  { customer, contacts, settings, weekReminderCount }: SendState,
  { channel, invoices, overrideCap }: Omit<QueueRequest, 'reminder'> & { channel: Channel },
): Contact {
  const limit = settings.maxRemindersPerWeek;
  const recipient = findRecipient(contacts, channel);

  if (invoices.length === 0)
    throw new DomainError('nothing-owed', `customer ${customer.id} owes nothing on the requested invoices`);
  if (!recipient)
    throw new DomainError('no-contact', `customer ${customer.id} has no usable contact for channel ${channel}`);
  if (!overrideCap && weekReminderCount >= limit) {
    const message = `${weekReminderCount} reminders this week; maxRemindersPerWeek is ${limit}`;
    throw new DomainError('weekly-cap-reached', message, { limit });
  }
  return recipient;
}
