import { useContext, type ReactNode } from 'react';

import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { CompanyScopeContext } from '@/db/company-scope';
import type { Loadable } from '@/db/loadable';

/** The banners under the header of every screen inside a company. */
export function ScreenBanners({ source }: { source?: Loadable<unknown> }): ReactNode {
  return useContext(CompanyScopeContext) && <ConnectionBanner source={source} />;
}
