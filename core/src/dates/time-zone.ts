import { TZDate } from '@date-fns/tz/date';
import { tzOffset } from '@date-fns/tz/tzOffset';
import { format } from 'date-fns/format';
import { z } from 'zod';

import type { CalendarDate } from './calendar-date';

/** A point in time as `Date.toISOString` writes it. Such strings sort chronologically. */
export type Instant = string;

export const instantSchema = z.iso.datetime();

export const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w/+-]{1,60}$/, 'time-zone-invalid')
  .refine((timeZone) => !Number.isNaN(tzOffset(timeZone, new Date(0))), 'time-zone-invalid');

/** Formats `instant` by a date-fns `pattern`, as a clock in `timeZone` shows it. */
export function formatInTimeZone(instant: Date | Instant, timeZone: string, pattern: string): string {
  return format(new TZDate(new Date(instant), timeZone), pattern);
}

export function getDateInTimeZone(instant: Date | Instant, timeZone: string): CalendarDate {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}
