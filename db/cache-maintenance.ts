import { getSingletonPath } from '@chukta/core';
import { noop, throttle } from 'es-toolkit';
import { useEffect, useMemo, useRef } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';

import { useCompanyDate } from './company';
import { useLiveDocument } from './live-reads';
import { useOwnMemberships } from './membership';
import { prefetchOverdue } from './prefetch';
import { createCompanyFilter, getKeyCompanyId } from './query-keys';
import { useUserScope } from './user-scope';

/** A first sync raises the revision several times a second. */
const REFRESH_INTERVAL_MS = 1000;
/** The prefetch waits for the open screen's own reads, and for a sync to settle. */
export const PREFETCH_DELAY_MS = 2000;
const PREFETCH_INTERVAL_MS = 10 * 60_000;

/** Refreshes the active company's cached reads when its summary's revision or the date changes. */
export function useRefreshOnChange(companyId: string): void {
  const { queryClient } = useUserScope();
  const today = useCompanyDate(companyId);
  const revision = useLiveDocument(getSingletonPath(companyId, 'summary')).data?.revision;
  const version = revision === undefined ? null : `${revision} ${today}`;
  const seenVersionRef = useRef(version);

  const refreshQueries = useMemo(
    () => throttle(() => void queryClient.invalidateQueries(createCompanyFilter(companyId)), REFRESH_INTERVAL_MS),
    [queryClient, companyId],
  );
  useEffect(() => {
    if (seenVersionRef.current !== null && seenVersionRef.current !== version) refreshQueries();
    seenVersionRef.current = version;
  }, [version, refreshQueries]);
}

/** Prefetches for offline use once the company has open invoices, and again after later changes. */
export function usePrefetch(companyId: string): void {
  const scope = useUserScope();
  const today = useCompanyDate(companyId);
  const summary = useLiveDocument(getSingletonPath(companyId, 'summary')).data;
  const isOnline = useIsOnline();
  const prefetchedAtRef = useRef(0);
  const revision = summary?.totals.owingCustomerCount ? summary.revision : null;

  useEffect(() => {
    if (!isOnline || revision === null) return;
    const delayMs = Math.max(PREFETCH_DELAY_MS, prefetchedAtRef.current + PREFETCH_INTERVAL_MS - Date.now());
    const timer = setTimeout(() => {
      // A failure needs no handling: each screen reads for itself, and the next change prefetches again.
      prefetchOverdue(scope, companyId, today).then(() => (prefetchedAtRef.current = Date.now()), noop);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [scope, companyId, today, isOnline, revision]);
}

/** Removes from memory and storage the cached data of each company that the user no longer belongs to. */
export function useMembershipEviction(): void {
  const { queryClient } = useUserScope();
  const memberships = useOwnMemberships().data;

  useEffect(() => {
    if (!memberships) return;
    const keptIds = [null, ...memberships.map(({ companyId }) => companyId)];
    queryClient.removeQueries({ predicate: ({ queryKey }) => !keptIds.includes(getKeyCompanyId(queryKey)) });
  }, [queryClient, memberships]);
}
