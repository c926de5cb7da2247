import { addDays, calendarDateSchema, type CalendarDate, type DateOrder } from '@chukta/core';

import type { Cell } from './cells';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const TIME_PATTERN = /(?:T|,? )\d{1,2}:\d\d.*$/i;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;

/** `first` and `second` are the day and the month in the file's order. */
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?|[a-z]{3,9})[-/.](?<day>\d\d?)$/i,
  /^(?<first>\d\d?)[-/. ] ?(?<second>\d\d?)[-/. ] ?(?<year>\d{4}|\d\d)$/,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]{0,2}(?<month>[a-z]{3,9})[-/., ]{0,2}(?<year>\d{4}|\d\d)$/i,
  /^(?<month>[a-z]{3,9})[-/. ]{1,2}(?<day>\d\d?)(?:st|nd|rd|th)?[-/, ]{1,2}(?<year>\d{4}|\d\d)$/i,
  /^(?<year>(?:19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/,
];

/** The serial numbers of 1990-01-01 and 2099-12-31. */
const MIN_SERIAL_DATE = 32_874;
const MAX_SERIAL_DATE = 73_050;

/** Converts a spreadsheet's day count; null when it is no plausible date. */
export function convertSerialDate(serial: number): CalendarDate | null {
  return serial >= MIN_SERIAL_DATE && serial <= MAX_SERIAL_DATE ? addDays('1899-12-30', Math.floor(serial)) : null;
}

function splitDate(cell: Cell): Partial<Record<string, string>> | undefined {
  const text = String(cell).replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '');
  return DATE_PATTERNS.find((pattern) => pattern.test(text))?.exec(text)?.groups;
}

/** True for a text in the shape of a date, even an impossible one. */
export function isDateLike(cell: Cell): boolean {
  return splitDate(cell) !== undefined;
}

/** Returns null when `cell` is not a real date. */
export function parseDate(cell: Cell, order: DateOrder): CalendarDate | null {
  const parts = splitDate(cell);
  if (!parts) return convertSerialDate(Number(cell));

  const [orderedDay = '', orderedMonth = ''] =
    order === 'DayFirst' ? [parts.first, parts.second] : [parts.second, parts.first];
  const { year = '', month = orderedMonth, day = orderedDay } = parts;
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;
  const century = Number(year) < 70 ? '20' : '19';
  const date = `${year.padStart(4, century)}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data ?? null;
}
