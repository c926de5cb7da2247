import { millisecondsInDay } from 'date-fns/constants';
import { memoize } from 'es-toolkit';

import { countDaysBetween, type CalendarDate } from '../dates/calendar-date';

/** Days since 1970-01-01. The model visits every day of every invoice, for which date strings are too slow. */
export type DayNumber = number;

export function toDayNumber(date: CalendarDate): DayNumber {
  return countDaysBetween('1970-01-01', date);
}

export function getWeekdayBin(day: DayNumber): number {
  return day % 7;
}

/** Returns one of 10 bins of 3 days. The 31st belongs to the last. */
export const getDayOfMonthBin = memoize((day: DayNumber): number => {
  const dayOfMonth = new Date(day * millisecondsInDay).getUTCDate();
  return Math.min(Math.floor((dayOfMonth - 1) / 3), 9);
});
