import { sortBy } from 'es-toolkit';

import { getDaysLate } from '../accounts/ageing';
import { addDays, getLaterDate, type CalendarDate } from '../dates/calendar-date';
import type { Contact } from '../entities/contact';
import type { FollowupStep } from '../entities/followup-step';
import type { Invoice } from '../entities/invoice';
import type { Channel } from '../entities/reminder';
import { findRecipient } from '../reminders/recipients';

/** Returns the enabled steps whose channel is among the deployment's `channels`. */
export function listActiveSteps(steps: FollowupStep[], channels: Channel[]): FollowupStep[] {
  return steps.filter(({ enabled, channel }) => enabled && channels.includes(channel));
}

export function listReceivableSteps(steps: FollowupStep[], contacts: Contact[]): FollowupStep[] {
  return steps.filter(({ channel }) => findRecipient(contacts, channel));
}

/** Among the `steps` that `invoice` has reached, those with the greatest offset fire and supersede the others. */
export function listFiringSteps(invoice: Invoice, steps: FollowupStep[], today: CalendarDate): FollowupStep[] {
  if (!invoice.isOpen) return [];
  const daysLate = getDaysLate(invoice, today);
  const reachedSteps = steps.filter(({ offsetDays }) => offsetDays <= daysLate && (offsetDays >= 0 || daysLate <= 0));
  const greatestOffset = Math.max(...reachedSteps.map(({ offsetDays }) => offsetDays));
  return reachedSteps.filter((step) => step.offsetDays === greatestOffset && !isUsedUp(step, invoice));
}

/** Neither moving a step nor deleting it and adding it again makes it fire twice. */
function isUsedUp(step: FollowupStep, { firedSteps = [] }: Invoice): boolean {
  return firedSteps.some(
    ({ id, offsetDays, channel }) =>
      id === step.id || offsetDays > step.offsetDays || (offsetDays === step.offsetDays && channel === step.channel),
  );
}

/** Returns the first of `steps` to fire on `firstRunDate` or later, if none of `invoices` is paid by then. */
export function findNextFollowup(
  invoices: Invoice[],
  steps: FollowupStep[],
  firstRunDate: CalendarDate,
): { date: CalendarDate; channel: Channel } | undefined {
  const followups = invoices.flatMap((invoice) =>
    steps.flatMap(({ offsetDays }) => {
      const date = getLaterDate(addDays(invoice.dueDate, offsetDays), firstRunDate);
      return listFiringSteps(invoice, steps, date).map(({ channel }) => ({ date, channel }));
    }),
  );
  return sortBy(followups, ['date'])[0];
}
