import { createCustomerRecordsQuery, type Query, type Reminder } from '@chukta/core';
import { unionBy } from 'es-toolkit';

import { useCompany } from './company-scope';
import { useLiveDocuments } from './live-reads';
import type { PagedLoadable } from './loadable';
import { overlayList, useCustomerRecords } from './pending';
import { usePagedDocuments } from './reads';

const WATCHED_REMINDER_COUNT = 5;

/** Returns the customer's reminders, newest first. The latest are watched, because their statuses still change. */
export function useCustomerHistory(customerId: string): PagedLoadable<Reminder> {
  const query: Query<Reminder> = {
    ...createCustomerRecordsQuery(useCompany().companyId, 'reminders', customerId),
    orderBy: [['createdAt', 'desc']],
  };
  const latest = useLiveDocuments({ ...query, limit: WATCHED_REMINDER_COUNT }).data ?? [];
  const stored = useCustomerRecords(customerId, usePagedDocuments(query));
  return overlayList(stored, query, (reminders) => unionBy(latest, reminders, ({ id }) => id));
}
