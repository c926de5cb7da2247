import { addDays, getCollectionPath, getDateInTimeZone } from '@chukta/core';

import { useCompany } from './company-scope';
import { useLiveDocuments } from './live-reads';

/** The count stops here, so that Home reads as few documents in a large company as in a small one. */
export const MAX_FAILED_REMINDER_COUNT = 3;
const RECENT_FAILURE_DAYS = 7;

/** Counts the recent Failed reminders that have had no retry and wait for no automatic one. */
export function useFailedReminderCount(): number {
  const { companyId, settings, today } = useCompany();
  const { data = [] } = useLiveDocuments({
    path: getCollectionPath(companyId, 'reminders'),
    filters: [
      ['status', '==', 'Failed'],
      ['retryId', '==', null],
      ['checkAt', '==', null],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_FAILED_REMINDER_COUNT,
  });
  const firstDate = addDays(today, -RECENT_FAILURE_DAYS);
  return data.filter(({ createdAt }) => getDateInTimeZone(createdAt, settings.timezone) > firstDate).length;
}
