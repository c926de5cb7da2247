import {
  addDays,
  applyOutcome,
  createReminder,
  findRecipient,
  getDefaultTemplateId,
  type CalendarDate,
  type Channel,
  type DeliveryOutcome,
  type FollowupStep,
  type Invoice,
  type ReconciledAccount,
  type Reminder,
} from '@chukta/core';
import { pick } from 'es-toolkit';

import { createIntegerGenerator } from './random';
import { EXPORT_INVOICE_NUMBER } from './sample-special-cases';

const HISTORY_DAYS = 180;
const FAILURE_PERCENTAGE = 3;
/** 09:00 in India, when the daily run starts. */
const RUN_TIME_UTC = 'T03:30:00.000Z';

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
  return {
    account: { ...account, invoices: results.map(({ invoice }) => invoice) },
    reminders: results.flatMap(({ reminders }) => reminders),
  };
}

function simulateInvoiceFollowups(
  { customer, contacts }: ReconciledAccount,
  invoice: Invoice,
  { steps, now, today }: HistoryOptions,
): { invoice: Invoice; reminders: Reminder[] } {
  const firedSteps = steps.filter(({ offsetDays, channel }) => {
    const date = addDays(invoice.dueDate, offsetDays);
    const isInHistory = date < today && date >= addDays(today, -HISTORY_DAYS);
    return isInHistory && date <= (invoice.paidDate ?? today) && findRecipient(contacts, channel);
  });
  const subject = { customer, invoices: [invoice] };

  const reminders = firedSteps.map(({ id, offsetDays, channel, templateId }) => {
    const sentAt = new Date(addDays(invoice.dueDate, offsetDays) + RUN_TIME_UTC);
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
