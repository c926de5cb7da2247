import { addDays, calendarDateSchema, type CalendarDate } from '@chukta/core';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { ImportError } from '../../import-error';

const OBJECT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const REPORT_DATE_PATTERN = /^(\d{1,2})-([a-z]{3})-(\d{2}|\d{4})$/i;
const PERIOD_PATTERN = /^(\d{1,4})\s*(?:(day|week|month|year)s?)?$/;
const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const DAY_NUMBER_EPOCH = '1899-12-31';

/** Reads `20250415`, `15-Apr-25` or `15-Apr-2025`. */
export function parseDate(text: string): CalendarDate {
  const date = convertReportDate(text) ?? text.replace(OBJECT_DATE_PATTERN, '$1-$2-$3');
  if (calendarDateSchema.safeParse(date).success) return date;
  throw new ImportError('value-invalid', `"${text}" is not a date as Tally writes it. Export the file again.`);
}

function convertReportDate(text: string): string | null {
  const [, day, monthName, year] = REPORT_DATE_PATTERN.exec(text) ?? [];
  if (!day || !monthName || !year) return null;
  const month = String(MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1);
  return `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Reads a `JD` attribute; null when it is absent or 0. */
export function parseDayNumber(text: string): CalendarDate | null {
  return /^\d{5}$/.test(text) ? addDays(DAY_NUMBER_EPOCH, Number(text)) : null;
}

/** `creditPeriod` is a length (`30 Days`, `2 Months`, `30`) or a date. Returns undefined when it is empty. */
export function getDueDate(billDate: CalendarDate, creditPeriod: string): CalendarDate | undefined {
  if (creditPeriod === '') return undefined;
  if (REPORT_DATE_PATTERN.test(creditPeriod) || OBJECT_DATE_PATTERN.test(creditPeriod)) return parseDate(creditPeriod);

  const [, digits, unit = 'day'] = PERIOD_PATTERN.exec(creditPeriod.toLowerCase()) ?? [];
  if (!digits) {
    const message = `"${creditPeriod}" is not a credit period. In Tally, change it to a number of days or a date.`;
    throw new ImportError('value-invalid', message);
  }
  const count = Number(digits);
  if (unit === 'day') return addDays(billDate, count);
  if (unit === 'week') return addDays(billDate, count * 7);
  return lightFormat(addMonths(parseISO(billDate), unit === 'year' ? count * 12 : count), 'yyyy-MM-dd');
}
