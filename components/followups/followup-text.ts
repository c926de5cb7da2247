import { formatInTimeZone, getDateInTimeZone, type CalendarDate, type Instant, type Settings } from '@chukta/core';
import type { TFunction } from 'i18next';

import { i18n } from '@/locales/i18n';

export function describeOffset(t: TFunction, offsetDays: number): string {
  if (offsetDays === 0) return t('followups.onDueDate');
  return t(offsetDays < 0 ? 'followups.daysBefore' : 'common.daysLate', { count: Math.abs(offsetDays) });
}

export function describeRunTime(
  t: TFunction,
  runAt: Instant,
  { settings, today }: { settings: Settings; today: CalendarDate },
): string {
  const isToday = getDateInTimeZone(runAt, settings.timezone) === today;
  const time = formatInTimeZone(runAt, settings.timezone, t('formats.time'));
  return t(isToday ? 'followups.runToday' : 'followups.runTomorrow', { time });
}

/** Formats `20:00` as `8:00 pm`. */
export function formatTimeOfDay(time: string): string {
  return formatInTimeZone(`2000-01-01T${time}:00Z`, 'UTC', i18n.t('formats.time'));
}

export function getTimeZoneName(t: TFunction, timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  if (city === 'Kolkata' || city === 'Calcutta') return t('followups.india');
  const cityNames: Record<string, string> = t('cities', { returnObjects: true });
  return cityNames[city] ?? city.replaceAll('_', ' ');
}

export function describeQuietHours(t: TFunction, { quietStart, quietEnd, timezone }: Settings): string {
  const zone = getTimeZoneName(t, timezone);
  if (quietStart === quietEnd) return t('followups.noQuietHours', { zone });
  return t('followups.quietSummary', { start: formatTimeOfDay(quietStart), end: formatTimeOfDay(quietEnd), zone });
}
