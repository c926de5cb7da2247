import { getSingletonPath, MEMBERSHIPS_PATH, type Membership, type Query } from '@chukta/core';
import { noop, sortBy } from 'es-toolkit';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/store/session';

import { getLiveListKey, useLiveDocument, useLiveDocuments } from './live-reads';
import { mapLoadable, type Loadable } from './loadable';
import { useUserScope, type UserScope } from './user-scope';

function createOwnMembershipsQuery(userId: string): Query<Membership> {
  return {
    path: MEMBERSHIPS_PATH,
    filters: [
      ['userId', '==', userId],
      ['status', '==', 'Active'],
    ],
  };
}

/** Returns the signed-in user's Active memberships, oldest first. */
export function useOwnMemberships(): Loadable<Membership[]> {
  const memberships = useLiveDocuments(createOwnMembershipsQuery(useUserScope().userId));
  return mapLoadable(memberships, (list) => sortBy(list, ['createdAt']));
}

/**
 * Returns the membership of the selected company, or else the newest one, so that an invitee who signs in lands in
 * the company that invited them. Null when the user has no company.
 */
export function useActiveMembership(): Loadable<Membership | null> {
  const activeCompanyId = useSession((session) => session.activeCompanyId);
  return mapLoadable(
    useOwnMemberships(),
    (memberships) => memberships.find(({ companyId }) => companyId === activeCompanyId) ?? memberships.at(-1) ?? null,
  );
}

/**
 * Reads the memberships again when the listener on a company's summary fails. A commit that makes the server refuse
 * one listener can reach the client's other listeners, that of the memberships included, only with a later snapshot.
 */
export function useMembershipRecheck(companyId: string): void {
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const { hasFailed } = useLiveDocument(getSingletonPath(companyId, 'summary'));

  useEffect(() => {
    if (hasFailed && isOnline) reloadMemberships(scope).catch(noop);
  }, [scope, hasFailed, isOnline]);
}

async function reloadMemberships({ dataSource, queryClient, userId }: UserScope): Promise<void> {
  // The Firestore client would answer the listener's own query from that listener's present result.
  const memberships = await dataSource.listDocuments({ path: MEMBERSHIPS_PATH, filters: [['userId', '==', userId]] });
  queryClient.setQueryData(
    getLiveListKey(createOwnMembershipsQuery(userId)),
    memberships.filter(({ status }) => status === 'Active'),
  );
}
