import { TZDate } from '@date-fns/tz/date';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Instant } from '../dates/time-zone';
import type { Reminder } from '../entities/reminder';
import { getCollectionPath } from '../storage/paths';
import type { Filter, Query } from '../storage/query';

/** Returns the instant at which Monday began in `timeZone`, in the week of `now`. */
export function getWeekStart(now: Date, timeZone: string): Instant {
  return new Date(startOfISOWeek(new TZDate(now, timeZone))).toISOString();
}

/** Without `customerIds`, the query covers the whole company. */
export function createWeekRemindersQuery(
  companyId: string,
  customerIds: string[] | undefined,
  weekStart: Instant,
): Query<Reminder> {
  const filters: Filter<Reminder>[] = [['createdAt', '>=', weekStart]];
  if (customerIds) filters.push(['customerId', 'in', customerIds]);
  return { path: getCollectionPath(companyId, 'reminders'), filters, orderBy: [['createdAt', 'desc']] };
}

export function countTowardCap(reminders: Pick<Reminder, 'status'>[]): number {
  return reminders.filter(({ status }) => status !== 'Failed' && status !== 'Skipped').length;
}
