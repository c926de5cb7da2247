import { range } from 'es-toolkit';
import { z } from 'zod';

import { addDays, calendarDateSchema, getMonth, type CalendarDate, type CalendarMonth } from '../dates/calendar-date';

/** Includes both of its dates. */
export const reportPeriodSchema = z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema });
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

/** A financial year runs from April to March. */
export type YearType = 'financial' | 'calendar';

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'threeMonths', 'thisYear', 'lastYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** Returns `monthCount` months, oldest first, that end with `lastMonth`. */
export function listMonthsUpTo(lastMonth: CalendarMonth, monthCount: number): CalendarMonth[] {
  return range(1 - monthCount, 1).map((offset) => shiftMonth(lastMonth, offset));
}

/** Returns the first month of the year that holds `month`. */
export function getYearStartMonth(month: CalendarMonth, yearType: YearType): CalendarMonth {
  const startMonth = `${month.slice(0, 4)}-${yearType === 'financial' ? '04' : '01'}`;
  return startMonth <= month ? startMonth : shiftMonth(startMonth, -12);
}

export function getMonthPeriod(firstMonth: CalendarMonth, monthCount = 1): ReportPeriod {
  return { startDate: `${firstMonth}-01`, endDate: addDays(`${shiftMonth(firstMonth, monthCount)}-01`, -1) };
}

/** The years are financial ones, and `threeMonths` ends with the current month. */
export function getPresetPeriod(preset: PeriodPreset, today: CalendarDate): ReportPeriod {
  const month = getMonth(today);
  const yearStartMonth = getYearStartMonth(month, 'financial');
  return {
    thisMonth: getMonthPeriod(month),
    lastMonth: getMonthPeriod(shiftMonth(month, -1)),
    threeMonths: getMonthPeriod(shiftMonth(month, -2), 3),
    thisYear: getMonthPeriod(yearStartMonth, 12),
    lastYear: getMonthPeriod(shiftMonth(yearStartMonth, -12), 12),
  }[preset];
}

/** Returns the part of the period in each of its months, oldest first. */
export function splitByMonth({ startDate, endDate }: ReportPeriod): ReportPeriod[] {
  const monthEndDate = getMonthPeriod(getMonth(startDate)).endDate;
  if (endDate <= monthEndDate) return [{ startDate, endDate }];
  return [{ startDate, endDate: monthEndDate }, ...splitByMonth({ startDate: addDays(monthEndDate, 1), endDate })];
}

export function getTrailingPeriod(endDate: CalendarDate, dayCount: number): ReportPeriod {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function isInPeriod(date: CalendarDate, { startDate, endDate }: ReportPeriod): boolean {
  return date >= startDate && date <= endDate;
}
