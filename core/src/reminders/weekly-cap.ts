import { TZDate } from '@date-fns/tz/date';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Instant } from '../dates/time-zone';
import type { Reminder } from '../entities/reminder';
import { getCollectionPath } from '../storage/paths';
import type { Query } from '../storage/query';

/** Returns the instant at which Monday began in `timeZone`, in the week of `now`. */
export function getWeekStart(now: Date, timeZone: string): Instant {
  return new Date(startOfISOWeek(new TZDate(now, timeZone))).toISOString();
}

export function createWeekRemindersQuery(
  companyId: string,
  customerIds: string[],
  weekStart: Instant,
): Query<Reminder> {
  return {
    path: getCollectionPath(companyId, 'reminders'),
    filters: [
      ['customerId', 'in', customerIds],
      ['createdAt', '>=', weekStart],
    ],
    orderBy: [['createdAt', 'desc']],
  };
}

export function countTowardCap(reminders: Pick<Reminder, 'status'>[]): number {
  return reminders.filter(({ status }) => status !== 'Failed' && status !== 'Skipped').length;
}
