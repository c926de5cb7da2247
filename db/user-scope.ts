import type { QueryClient } from '@tanstack/react-query';

import { createRequiredContext } from '@/hooks/create-required-context';
import type { Server } from '@/services/services';

import type { DataSource, Unsubscribe } from './data-source';
import type { Outbox } from './outbox/outbox';

/** One signed-in user's view of the data. Nothing in it is shared with another user of the device. */
export interface UserScope {
  userId: string;
  /** True in the bundled read-only workspace, which has no network and no storage. */
  isDemo: boolean;
  dataSource: DataSource;
  server: Server;
  queryClient: QueryClient;
  outbox: Outbox;
  /** Starts mirroring the cache to storage and sending the outbox. */
  startBackgroundWork: () => Unsubscribe;
  /** Deletes the user's cache, outbox and storage key from the device. */
  clearDeviceData: () => Promise<void>;
}

export const [UserScopeContext, useUserScope] = createRequiredContext<UserScope>('UserScopeContext');
