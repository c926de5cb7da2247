import { notificationTargetSchema, type NotificationTarget } from '@chukta/core';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { dismissScreens } from '@/components/ui/navigation';
import { useOwnMemberships } from '@/db/membership';
import { clearLastTap, watchTaps } from '@/services/notifications';
import { selectCompany } from '@/store/session';

import { getTargetHref } from './target-href';

/**
 * Renders nothing. It opens the record of a tapped push message. Mount it with `companyId` as its key: for another
 * company's message it selects that company and leaves the tap to the next instance.
 */
export function TapNavigation({ companyId }: { companyId: string }): null {
  const [target, setTarget] = useState<NotificationTarget>();
  const isMember = useOwnMemberships().data?.some((membership) => membership.companyId === target?.companyId);

  useEffect(() => watchTaps((data) => setTarget(notificationTargetSchema.safeParse(data).data)), []);

  useEffect(() => {
    if (!target || !isMember) return;
    if (target.companyId === companyId) {
      clearLastTap();
      router.push(getTargetHref(target));
    } else {
      dismissScreens();
      selectCompany(target.companyId);
    }
  }, [target, isMember, companyId]);

  return null;
}
