import { range } from 'es-toolkit';

import { addDays, countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import type { CustomerScore } from '../entities/customer-score';
import type { Invoice } from '../entities/invoice';
import type { Sums } from '../entities/summary';
import { prorateAmount, type Amount } from '../money/amounts';

export const PROJECTION_DAY_COUNT = 90;

export interface ProjectedWeek {
  startDate: CalendarDate;
  amount: Amount;
  /** The part of `amount` whose expected date has passed. Only the first week has one. */
  lateAmount: Amount;
}

/** Returns when an open invoice is expected, and its base-currency balance weighted by the probability to pay. */
export function projectInvoice(
  invoice: Pick<Invoice, 'dueDate' | 'balanceBase'>,
  score: Pick<CustomerScore, 'avgDaysLate' | 'probabilityToPay'>,
): { date: CalendarDate; amount: Amount } {
  return {
    date: addDays(invoice.dueDate, Math.round(score.avgDaysLate)),
    amount: prorateAmount(invoice.balanceBase ?? 0, score.probabilityToPay, 100),
  };
}

/** Returns the index of the week that `expectedDate` counts in, or null when it lies beyond the 90 days. */
export function getProjectedWeekIndex(expectedDate: CalendarDate, today: CalendarDate): number | null {
  const dayOffset = Math.max(countDaysBetween(today, expectedDate), 0);
  return dayOffset < PROJECTION_DAY_COUNT ? Math.floor(dayOffset / 7) : null;
}

export function getProjectedWeeks(projectedByDate: Sums, today: CalendarDate): ProjectedWeek[] {
  const weeks = range(0, PROJECTION_DAY_COUNT, 7).map((dayOffset) => ({
    startDate: addDays(today, dayOffset),
    amount: 0,
    lateAmount: 0,
  }));
  for (const [expectedDate, amount] of Object.entries(projectedByDate)) {
    const weekIndex = getProjectedWeekIndex(expectedDate, today);
    const week = weekIndex === null ? undefined : weeks[weekIndex];
    if (!week) continue;
    week.amount += amount;
    if (expectedDate < today) week.lateAmount += amount;
  }
  return weeks;
}
