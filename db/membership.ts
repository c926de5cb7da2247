import { MEMBERSHIPS_PATH, type Membership } from '@chukta/core';
import { sortBy } from 'es-toolkit';

import { useSession } from '@/store/session';

import { useLiveDocuments } from './live-reads';
import { mapLoadable, type Loadable } from './loadable';
import { useUserScope } from './user-scope';

/** Returns the signed-in user's Active memberships, oldest first. */
export function useOwnMemberships(): Loadable<Membership[]> {
  const { userId } = useUserScope();
  const memberships = useLiveDocuments({
    path: MEMBERSHIPS_PATH,
    filters: [
      ['userId', '==', userId],
      ['status', '==', 'Active'],
    ],
  });
  return mapLoadable(memberships, (list) => sortBy(list, ['createdAt']));
}

/** Returns the membership of the selected company, or else the first one. Null when the user has no company. */
export function useActiveMembership(): Loadable<Membership | null> {
  const activeCompanyId = useSession((session) => session.activeCompanyId);
  return mapLoadable(
    useOwnMemberships(),
    (memberships) => memberships.find(({ companyId }) => companyId === activeCompanyId) ?? memberships[0] ?? null,
  );
}
