import { compact, sortBy, uniq } from 'es-toolkit';

import { getDaysLate, isOverdue } from '../accounts/ageing';
import { addDays, getLaterDate, type CalendarDate } from '../dates/calendar-date';
import type { Contact } from '../entities/contact';
import type { FollowupStep } from '../entities/followup-step';
import type { Invoice } from '../entities/invoice';
import type { Channel } from '../entities/reminder';
import { findRecipient } from '../reminders/recipients';

export interface Schedule {
  /** From `listActiveSteps`. */
  steps: FollowupStep[];
  repeatDays: number | null;
}

export interface Firing {
  invoice: Invoice;
  step: FollowupStep;
}

/** Returns the enabled steps whose channel is among the deployment's `channels`. */
export function listActiveSteps(steps: FollowupStep[], channels: Channel[]): FollowupStep[] {
  return steps.filter(({ enabled, channel }) => enabled && channels.includes(channel));
}

export function listReceivableSteps(steps: FollowupStep[], contacts: Contact[]): FollowupStep[] {
  return steps.filter(({ channel }) => findRecipient(contacts, channel));
}

/** Among the `steps` that `invoice` has reached, those with the greatest offset fire and supersede the others. */
function listFiringSteps(invoice: Invoice, steps: FollowupStep[], today: CalendarDate): FollowupStep[] {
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

/**
 * Returns the steps that fire on `today` for one customer's open `invoices`. An overdue message covers every overdue
 * invoice, so the last step repeats for the customer as a whole, `repeatDays` after the latest step of any of them.
 */
export function listFirings(invoices: Invoice[], { steps, repeatDays }: Schedule, today: CalendarDate): Firing[] {
  const firings = invoices.flatMap((invoice) =>
    listFiringSteps(invoice, steps, today).map((step) => ({ invoice, step })),
  );
  const overdueInvoices = invoices.filter((invoice) => isOverdue(invoice, today));
  const repeatDate = findRepeatDate(overdueInvoices, repeatDays);
  if (!repeatDate || repeatDate > today || firings.some(({ invoice }) => isOverdue(invoice, today))) return firings;

  const lastOffset = Math.max(0, ...steps.map(({ offsetDays }) => offsetDays));
  const [oldestInvoice] = sortBy(overdueInvoices, ['dueDate']);
  if (!oldestInvoice || getDaysLate(oldestInvoice, today) < lastOffset) return firings;
  const lastSteps = steps.filter(({ offsetDays }) => offsetDays === lastOffset);
  return [...firings, ...lastSteps.map((step) => ({ invoice: oldestInvoice, step }))];
}

function findRepeatDate(invoices: Invoice[], repeatDays: number | null): CalendarDate | null {
  const firedDates = invoices.flatMap(({ firedSteps = [] }) => firedSteps.map(({ date }) => date));
  return repeatDays && firedDates.length > 0 ? addDays(firedDates.reduce(getLaterDate), repeatDays) : null;
}

/** Returns the dates, from `firstRunDate` on and in order, on which a step can first fire for `invoices`. */
export function listFiringDates(
  invoices: Invoice[],
  { steps, repeatDays }: Schedule,
  firstRunDate: CalendarDate,
): CalendarDate[] {
  const stepDates = invoices.flatMap(({ dueDate }) => steps.map(({ offsetDays }) => addDays(dueDate, offsetDays)));
  const dates = compact([
    ...stepDates,
    findRepeatDate(
      invoices.filter((invoice) => isOverdue(invoice, firstRunDate)),
      repeatDays,
    ),
  ]);
  return uniq(dates.map((date) => getLaterDate(date, firstRunDate))).sort();
}
