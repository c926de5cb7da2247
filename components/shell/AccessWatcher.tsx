import type { Membership } from '@chukta/core';
import { differenceBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndDeletedSession } from '@/components/auth/use-sign-out';
import { dismissScreens } from '@/components/ui/navigation';
import { useActiveMembership, useMembershipRecheck, useOwnMemberships } from '@/db/membership';
import { useProfile } from '@/db/profile';
import { reportError } from '@/services/crash-reports';
import { selectCompany, useSession } from '@/store/session';
import { showToast } from '@/store/toast';

/** Renders nothing. It reacts when another device or user changes what the signed-in user may open. */
export function AccessWatcher(): ReactNode {
  const companyId = useActiveMembership().data?.companyId;
  useMembershipNotices();
  useStoredSelection(companyId);
  useSignOutOnDeletion();
  return companyId ? <MembershipRecheck key={companyId} companyId={companyId} /> : null;
}

function MembershipRecheck({ companyId }: { companyId: string }): null {
  useMembershipRecheck(companyId);
  return null;
}

function useMembershipNotices(): void {
  const { t } = useTranslation();
  const memberships = useOwnMemberships().data;
  const previousRef = useRef(memberships);

  const announceChanges = useEffectEvent((previous: Membership[], current: Membership[]) => {
    const { activeCompanyId } = useSession.getState();
    const ended = differenceBy(previous, current, ({ id }) => id).find(
      ({ companyId }) => companyId === activeCompanyId,
    );
    const joined = differenceBy(current, previous, ({ id }) => id).find(({ role }) => role !== 'Owner');

    // Without a company left, `CompanyGuard` closes the screens. An Owner has just deleted the company themselves.
    if (ended && ended.role !== 'Owner') {
      if (current.length > 0) dismissScreens();
      showToast(t('companies.accessEnded'));
    }
    if (joined && previous.length > 0) {
      showToast(t('companies.joined'), { label: t('companies.open'), onPress: () => openCompany(joined.companyId) });
    }
  });

  useEffect(() => {
    if (previousRef.current && memberships) announceChanges(previousRef.current, memberships);
    previousRef.current = memberships;
  }, [memberships]);
}

function openCompany(companyId: string): void {
  dismissScreens();
  selectCompany(companyId);
}

/** Stores the company that opened by default, so that a later invitation does not switch it. */
function useStoredSelection(companyId: string | undefined): void {
  useEffect(() => {
    if (companyId) selectCompany(companyId);
  }, [companyId]);
}

/** Deleting an account removes the profile and the memberships in one commit. */
function useSignOutOnDeletion(): void {
  const hasNoCompany = useActiveMembership().data === null;
  const isDeleted = useProfile().isDeleted && hasNoCompany;
  const endDeletedSession = useEffectEvent(useEndDeletedSession());

  useEffect(() => {
    if (isDeleted) endDeletedSession().catch(reportError);
  }, [isDeleted]);
}
