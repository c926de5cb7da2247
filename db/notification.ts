import { addDays, getNotificationsPath, type CompanyNotification, type Instant, type Query } from '@chukta/core';
import { useEffect, useState } from 'react';

import { useCompany } from './company-scope';
import { useLiveDocuments } from './live-reads';
import type { PagedLoadable } from './loadable';
import type { QueryKey } from './query-keys';
import { useCachedRead, usePagedDocuments } from './reads';
import { useUserScope } from './user-scope';

function createNotificationsQuery(companyId: string): Query<CompanyNotification> {
  return { path: getNotificationsPath(companyId), orderBy: [['createdAt', 'desc']] };
}

/** Holds the `createdAt` of the newest notification that the user has seen. It lies only in this device's cache. */
function getSeenKey(companyId: string): QueryKey {
  return [getNotificationsPath(companyId), 'computed', 'seenUntil'];
}

/** On a device that has never shown the list, only the notifications since yesterday count as unseen. */
function useSeenUntil(): Instant {
  const { companyId, today } = useCompany();
  return useCachedRead<Instant>(getSeenKey(companyId), null).data ?? new Date(addDays(today, -1)).toISOString();
}

function useNewestInstant(): Instant {
  return useLiveDocuments({ ...createNotificationsQuery(useCompany().companyId), limit: 1 }).data?.[0]?.createdAt ?? '';
}

export function useHasUnseenNotification(): boolean {
  return useNewestInstant() > useSeenUntil();
}

/** Lists the notifications, newest first, and marks them seen. Those after `seenUntil` were unseen when it mounted. */
export function useNotificationList(): PagedLoadable<CompanyNotification> & { seenUntil: Instant } {
  const { companyId } = useCompany();
  const { queryClient } = useUserScope();
  const notifications = usePagedDocuments(createNotificationsQuery(companyId));
  const [seenUntil] = useState(useSeenUntil());
  const newestInstant = useNewestInstant();
  const newestListedInstant = notifications.data?.[0]?.createdAt ?? '';

  // Not every notification comes with a new revision of the company, which would refresh the list.
  useEffect(() => {
    if (newestInstant > newestListedInstant)
      void queryClient.invalidateQueries({ queryKey: [getNotificationsPath(companyId), 'pages'] });
  }, [queryClient, companyId, newestInstant, newestListedInstant]);

  useEffect(() => {
    if (newestListedInstant) queryClient.setQueryData(getSeenKey(companyId), newestListedInstant);
  }, [queryClient, companyId, newestListedInstant]);

  const isOutdatedEmptyList = newestInstant !== '' && notifications.data?.length === 0;
  return { ...notifications, data: isOutdatedEmptyList ? undefined : notifications.data, seenUntil };
}
