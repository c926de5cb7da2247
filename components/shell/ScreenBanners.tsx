import { useContext, type ReactNode } from 'react';

import { DemoBanner } from '@/components/demo/DemoBanner';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { CompanyScopeContext } from '@/db/company-scope';
import type { Loadable } from '@/db/loadable';
import { UserScopeContext } from '@/db/user-scope';

/** The banners under the header of every screen inside a company. */
export function ScreenBanners({ source }: { source?: Loadable<unknown> }): ReactNode {
  const isDemo = useContext(UserScopeContext)?.isDemo;
  return useContext(CompanyScopeContext) && (isDemo ? <DemoBanner /> : <ConnectionBanner source={source} />);
}
