import { Fragment, useEffect, type ReactNode } from 'react';

import { closeDemo } from '@/components/demo/demo-navigation';
import { useActiveMembership } from '@/db/membership';
import { useUserScope } from '@/db/user-scope';
import { clearLastTap, watchTaps } from '@/services/notifications';
import { usePushPermission, usePushSettings } from '@/store/push';

import { usePermissionRefresh } from './push-permission';
import { PushOffer } from './PushOffer';
import { TapNavigation } from './TapNavigation';
import { useDeviceRegistration } from './use-device-registration';

/** Renders nothing. It runs everything that push messages need on a phone. */
export function PushWork(): ReactNode {
  return useUserScope().isDemo ? <DemoPushWork /> : <UserPushWork />;
}

function UserPushWork(): ReactNode {
  const companyId = useActiveMembership().data?.companyId;
  const { permission } = usePushPermission();
  const hasOffered = usePushSettings((settings) => settings.hasOffered);
  usePermissionRefresh();
  useDeviceRegistration();

  if (!companyId) return null;
  return (
    <Fragment key={companyId}>
      <TapNavigation companyId={companyId} />
      {permission === 'requestable' && !hasOffered && <PushOffer companyId={companyId} />}
    </Fragment>
  );
}

/** A tap closes the demo, and `UserPushWork` then opens the record. */
function DemoPushWork(): null {
  useEffect(() => {
    clearLastTap();
    return watchTaps(closeDemo);
  }, []);
  return null;
}
