import { orderBy, sortBy, sumBy, uniqBy } from 'es-toolkit';

import { isOverdue } from '../accounts/ageing';
import { isRemindable } from '../chasing/disputes';
import type { CalendarDate } from '../dates/calendar-date';
import type { Contact } from '../entities/contact';
import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import type { Channel } from '../entities/reminder';
import type { Amount } from '../money/amounts';
import { findHold, type Hold, type HoldContext } from './holds';
import { listFiringDates, listFirings, listReceivableSteps, type Firing, type Schedule } from './steps';

export interface FollowupAccount {
  customer: Customer;
  contacts: Contact[];
  invoices: Invoice[];
  /** The reminders that count toward this week's cap. */
  weekReminderCount: number;
}

interface MessageRules extends Schedule {
  minChaseAmount: Amount;
}

export interface FollowupContext extends Omit<HoldContext, 'channels'>, MessageRules {
  maxRemindersPerWeek: number;
  /** What is left of the Owner's daily message limit. */
  remainingMessageCount: number;
}

interface PlannedMessage {
  channel: Channel;
  templateId: string;
  invoices: Invoice[];
  /** The steps that this message uses up. */
  firings: Firing[];
  /** Such a message is recorded as Skipped, and its steps have fired. */
  isOverCap: boolean;
}

/** A held customer has no messages. */
export interface CustomerPlan {
  customer: Customer;
  hold: Hold | null;
  messages: PlannedMessage[];
}

/** Returns a plan for each customer for whom a step is due, the most overdue first. */
export function planReminders(accounts: FollowupAccount[], context: FollowupContext): CustomerPlan[] {
  const plans: CustomerPlan[] = [];
  let { remainingMessageCount } = context;

  for (const account of sortBy(accounts, [({ customer }) => customer.oldestDueDate])) {
    const plan = planCustomer(account, { ...context, remainingMessageCount });
    if (!plan) continue;
    plans.push(plan);
    remainingMessageCount -= countOutgoingMessages(plan.messages);
  }
  return plans;
}

export function countOutgoingMessages(messages: PlannedMessage[]): number {
  return messages.filter(({ isOverCap }) => !isOverCap).length;
}

function planCustomer(account: FollowupAccount, context: FollowupContext): CustomerPlan | null {
  const { customer, contacts } = account;
  const hold = findHold(account, { ...context, channels: context.steps.map(({ channel }) => channel) });
  // A customer who can receive no step is still listed when one is due, so that the Owner sees the hold.
  const steps = hold === 'no-contact' ? context.steps : listReceivableSteps(context.steps, contacts);
  const messages = planMessages(account.invoices, { ...context, steps }, context.today).map((message, index) => ({
    ...message,
    isOverCap: account.weekReminderCount + index >= context.maxRemindersPerWeek,
  }));

  if (messages.length === 0) return null;
  if (hold) return { customer, hold, messages: [] };
  if (countOutgoingMessages(messages) > context.remainingMessageCount)
    return { customer, hold: 'daily-limit', messages: [] };
  return { customer, hold: null, messages };
}

/** Plans at most one overdue and one upcoming message for each channel, each with its latest step's template. */
function planMessages(
  allInvoices: Invoice[],
  rules: MessageRules,
  today: CalendarDate,
): Omit<PlannedMessage, 'isOverCap'>[] {
  const getMessageKey = ({ invoice, step }: Firing): string => `${step.channel} ${isOverdue(invoice, today)}`;
  const remindableInvoices = allInvoices.filter(isRemindable);
  const allFirings = orderBy(
    listFirings(remindableInvoices, rules, today),
    [({ step }) => step.offsetDays, ({ invoice }) => invoice.dueDate],
    ['desc', 'asc'],
  );
  const overdueInvoices = remindableInvoices.filter((invoice) => isOverdue(invoice, today));

  const messages = uniqBy(allFirings, getMessageKey).map((latestFiring) => {
    const firings = allFirings.filter((firing) => getMessageKey(firing) === getMessageKey(latestFiring));
    return {
      channel: latestFiring.step.channel,
      templateId: latestFiring.step.templateId,
      invoices: isOverdue(latestFiring.invoice, today) ? overdueInvoices : firings.map(({ invoice }) => invoice),
      firings,
    };
  });
  return messages.filter(({ invoices }) => !isBelowMinimum(invoices, rules.minChaseAmount));
}

/** A balance without an exchange rate cannot be compared, so it is never below the minimum. */
export function isBelowMinimum(invoices: Invoice[], minChaseAmount: Amount): boolean {
  return sumBy(invoices, ({ balanceBase }) => balanceBase ?? Infinity) < minChaseAmount;
}

/** Returns the first message to go out on `firstRunDate` or later, if none of `invoices` is paid by then. */
export function findNextFollowup(
  invoices: Invoice[],
  rules: MessageRules,
  firstRunDate: CalendarDate,
): { date: CalendarDate; channel: Channel } | undefined {
  for (const date of listFiringDates(invoices.filter(isRemindable), rules, firstRunDate)) {
    const [message] = planMessages(invoices, rules, date);
    if (message) return { date, channel: message.channel };
  }
  return undefined;
}
