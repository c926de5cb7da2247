import { addDays, getCollectionPath, getDateInTimeZone } from '@chukta/core';

import { useCompany } from './company-scope';
import { useLiveDocuments } from './live-reads';
import { useDocuments } from './reads';

/** The counts below stop here, so that Home reads as few documents in a large company as in a small one. */
export const MAX_ATTENTION_COUNT = 10;
const RECENT_FAILURE_DAYS = 7;

/** Counts the customers that owe money and have no usable contact. */
export function useUnreachableCount(): number {
  const { data = [] } = useDocuments({
    path: getCollectionPath(useCompany().companyId, 'customers'),
    filters: [
      ['hasContact', '==', false],
      ['balance', '>', 0],
    ],
    orderBy: [['balance', 'desc']],
    limit: MAX_ATTENTION_COUNT,
  });
  return data.length;
}

/** Counts the recent Failed reminders that have had no retry and wait for no automatic one. */
export function useFailedReminderCount(): number {
  const { companyId, settings, today } = useCompany();
  const { data = [] } = useLiveDocuments({
    path: getCollectionPath(companyId, 'reminders'),
    filters: [['status', '==', 'Failed']],
    orderBy: [['createdAt', 'desc']],
    limit: MAX_ATTENTION_COUNT,
  });
  const firstDate = addDays(today, -RECENT_FAILURE_DAYS);
  return data.filter(
    ({ retryId, checkAt, createdAt }) =>
      !retryId && !checkAt && getDateInTimeZone(createdAt, settings.timezone) > firstDate,
  ).length;
}
