import { useEffect, useState, type ReactNode } from 'react';

import { PushWork } from '@/components/notifications/PushWork';
import { PREFETCH_DELAY_MS, useMembershipEviction, usePrefetch, useRefreshOnChange } from '@/db/cache-maintenance';
import { useActiveMembership } from '@/db/membership';
import { useMessageSetup } from '@/db/message-setup';
import { useUserScope } from '@/db/user-scope';
import { IS_PUSH_SUPPORTED } from '@/services/notifications';

/** Renders nothing. It runs, once for the whole app, the work that no single screen owns. */
export function BackgroundWork(): ReactNode {
  const { startBackgroundWork } = useUserScope();
  const companyId = useActiveMembership().data?.companyId;

  useEffect(() => startBackgroundWork(), [startBackgroundWork]);
  useMembershipEviction();

  return (
    <>
      {companyId ? <CompanyWork key={companyId} companyId={companyId} /> : null}
      {IS_PUSH_SUPPORTED && <PushWork />}
    </>
  );
}

function CompanyWork({ companyId }: { companyId: string }): ReactNode {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useRefreshOnChange(companyId);
  usePrefetch(companyId);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return hasDelayElapsed && <MessageSetupPrefetch companyId={companyId} />;
}

function MessageSetupPrefetch({ companyId }: { companyId: string }): null {
  useMessageSetup(companyId);
  return null;
}
