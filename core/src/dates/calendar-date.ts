import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A date without a time or a zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type CalendarDate = string;

/** A month, as `YYYY-MM`. */
export type CalendarMonth = string;

export const calendarDateSchema = z.iso
  .date('date-invalid')
  .refine((date) => date >= '1950-01-01' && date <= '2099-12-31', 'date-out-of-range');

// `Date.parse` reads a date-only string as UTC midnight, so this arithmetic never meets daylight saving.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

/** Formats `date` by a date-fns `pattern`; the default gives `18 Sep 2026`. */
export function formatCalendarDate(date: CalendarDate, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern);
}
