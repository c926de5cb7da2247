import { TZDate } from '@date-fns/tz/date';

import { addDays, type CalendarDate } from '../dates/calendar-date';
import { formatInTimeZone, getDateInTimeZone, type Instant } from '../dates/time-zone';
import type { Settings } from '../entities/settings';

const DAILY_RUN_TIME = '09:00';

type TimeSettings = Pick<Settings, 'timezone' | 'quietStart' | 'quietEnd'>;

/** `time` is `HH:mm`. Quiet hours include their start and exclude their end. */
function isQuietTime(time: string, { quietStart, quietEnd }: TimeSettings): boolean {
  return quietStart <= quietEnd ? time >= quietStart && time < quietEnd : time >= quietStart || time < quietEnd;
}

export function isInQuietHours(now: Date, settings: TimeSettings): boolean {
  return isQuietTime(formatInTimeZone(now, settings.timezone, 'HH:mm'), settings);
}

function getRunAt(date: CalendarDate, settings: TimeSettings): Instant {
  const time = isQuietTime(DAILY_RUN_TIME, settings) ? settings.quietEnd : DAILY_RUN_TIME;
  const [year = 0, month = 0, day = 0, hours = 0, minutes = 0] = `${date}-${time}`.split(/[-:]/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, settings.timezone)).toISOString();
}

/** Returns the first run time after `now`: 09:00 company time, or the end of the quiet hours that cover it. */
export function getNextRunAt(now: Date, settings: TimeSettings): Instant {
  const today = getDateInTimeZone(now, settings.timezone);
  const todayRunAt = getRunAt(today, settings);
  return todayRunAt > now.toISOString() ? todayRunAt : getRunAt(addDays(today, 1), settings);
}

export function canStartRun(now: Date, settings: TimeSettings): boolean {
  const todayRunAt = getRunAt(getDateInTimeZone(now, settings.timezone), settings);
  return todayRunAt <= now.toISOString() && !isInQuietHours(now, settings);
}
