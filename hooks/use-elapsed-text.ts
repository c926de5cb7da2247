import type { Instant } from '@chukta/core';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useClock } from './use-clock';

/** Returns how long ago `instant` was, such as `2 min ago`, and keeps it current. */
export function useElapsedText(instant: Instant | null | undefined): string | null {
  const { t } = useTranslation();
  const minutes = useClock((now) => (instant ? differenceInMinutes(now, instant) : 0), 20_000);

  if (!instant) return null;
  if (minutes < 1) return t('common.justNow');
  if (minutes < minutesInHour) return t('common.minutesAgo', { count: minutes });
  if (minutes < minutesInDay) return t('common.hoursAgo', { count: Math.floor(minutes / minutesInHour) });
  return t('common.daysAgo', { count: Math.floor(minutes / minutesInDay) });
}
