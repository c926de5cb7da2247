import {
  addDays,
  applyOutcome,
  createReminder,
  findRecipient,
  getDefaultTemplateId,
  type CalendarDate,
  type Channel,
  type Customer,
  type DeliveryOutcome,
  type FollowupStep,
  type Invoice,
  type ReconciledAccount,
  type Reminder,
} from '@chukta/core';
import { pick, sortBy } from 'es-toolkit';

import { createIntegerGenerator } from './random';
import { EXPORT_INVOICE_NUMBER } from './sample-special-cases';

const HISTORY_DAYS = 180;
const FAILURE_PERCENTAGE = 3;
/** 09:00 in India, when the daily run starts. */
export const RUN_TIME_UTC = 'T03:30:00.000Z';

interface HistoryOptions {
  /** In ascending order of `offsetDays`. */
  steps: FollowupStep[];
  now: Date;
  today: CalendarDate;
}

/** Returns `account` with the marks that `steps` would have left on its invoices before today, and their reminders. */
export function simulateFollowups(
  account: ReconciledAccount,
  options: HistoryOptions,
): { account: ReconciledAccount; reminders: Reminder[] } {
  const results = account.invoices.map((invoice) => simulateInvoiceFollowups(account, invoice, options));
  const reminders = results.flatMap((result) => result.reminders);
  const customer = {
    ...account.customer,
    lastAutoReminder: findLastReminder(reminders, 'Auto'),
    lastManualReminder: findLastReminder(reminders, 'Manual'),
  };
  return { account: { ...account, customer, invoices: results.map(({ invoice }) => invoice) }, reminders };
}

function findLastReminder(reminders: Reminder[], kind: Reminder['kind']): Customer['lastAutoReminder'] {
  const latest = sortBy(reminders, ['createdAt']).findLast((reminder) => reminder.kind === kind);
  return latest && { ...pick(latest, ['id', 'channel', 'createdAt']), hasFailed: latest.status === 'Failed' };
}

function simulateInvoiceFollowups(
  { customer, contacts }: ReconciledAccount,
  invoice: Invoice,
  { steps, now, today }: HistoryOptions,
): { invoice: Invoice; reminders: Reminder[] } {
  const datedSteps = steps.map((step) => ({ ...step, date: addDays(invoice.dueDate, step.offsetDays) }));
  const firedSteps = datedSteps.filter(({ date, channel }) => {
    const isInHistory = date < today && date >= addDays(today, -HISTORY_DAYS);
    return isInHistory && date <= (invoice.paidDate ?? today) && findRecipient(contacts, channel);
  });
  const subject = { customer, invoices: [invoice] };

  const reminders = firedSteps.map(({ id, date, offsetDays, channel, templateId }) => {
    const sentAt = new Date(date + RUN_TIME_UTC);
    const reminder = createReminder({
      ...subject,
      id: `${invoice.id}-${id}`,
      channel,
      templateId,
      sentBy: null,
      now: sentAt,
    });
    return applyOutcome(reminder, getOutcome(invoice, channel, offsetDays), sentAt);
  });
  // One reminder has just been sent by hand, so it is still Queued.
  if (invoice.number === EXPORT_INVOICE_NUMBER) {
    const templateId = getDefaultTemplateId('Email', 'firm');
    reminders.push(
      createReminder({ ...subject, id: 'manual', channel: 'Email', templateId, sentBy: 'demo-owner', now }),
    );
  }

  const latest = reminders.at(-1);
  const lastReminder = latest && pick(latest, ['id', 'status', 'createdAt']);
  return { invoice: { ...invoice, firedSteps, lastReminder }, reminders };
}

/** An e-mail gets no delivery report. */
function getOutcome(invoice: Invoice, channel: Channel, offsetDays: number): DeliveryOutcome {
  if (invoice.paidDate === addDays(invoice.dueDate, offsetDays)) return { status: 'Skipped', error: 'nothing-owed' };
  const drawInteger = createIntegerGenerator(invoice.amount + offsetDays);
  if (drawInteger(1, 100) <= FAILURE_PERCENTAGE) return { status: 'Failed', error: 'refused-permanently' };
  return { status: channel === 'Email' ? 'Sent' : 'Delivered' };
}
