import { QueryClient } from '@tanstack/react-query';
import { noop, withTimeout } from 'es-toolkit';

import { reportError } from '@/services/crash-reports';
import type { Services } from '@/services/services';

import { deleteStoredEntries, EncryptedStore } from './encrypted-store';
import { Outbox } from './outbox/outbox';
import { OutboxSender } from './outbox/outbox-sender';
import { createCompanyFilter } from './query-keys';
import { QueryPersister } from './query-persister';
import type { UserScope } from './user-scope';

const REFRESH_TIMEOUT_MS = 2000;

function getCachePrefix(userId: string): string {
  return `chukta/${userId}/cache/`;
}

export function deleteUserCache(userId: string): Promise<void> {
  return deleteStoredEntries(getCachePrefix(userId));
}

/** Restores the user's cache and outbox from the device. It makes no request. */
export async function openUserScope({ dataSource, server, keystore }: Services, userId: string): Promise<UserScope> {
  const cipher = await keystore.loadCipher(userId);
  const cacheStore = new EncryptedStore(getCachePrefix(userId), cipher);
  const outboxStore = new EncryptedStore(`chukta/${userId}/outbox/`, cipher);

  // No query is collected from memory, because the device may go offline before it is needed again.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { staleTime: 60_000, gcTime: Infinity, retry: 1 } },
  });
  const persister = new QueryPersister(queryClient, cacheStore);
  const outbox = new Outbox(outboxStore);
  const sender = new OutboxSender(outbox, server, ({ request }) =>
    withTimeout(() => queryClient.invalidateQueries(createCompanyFilter(request.companyId)), REFRESH_TIMEOUT_MS).catch(
      noop,
    ),
  );
  await Promise.all([persister.restoreQueries(), outbox.loadItems()]);

  return {
    userId,
    isDemo: false,
    dataSource,
    server,
    queryClient,
    outbox,
    startBackgroundWork() {
      queryClient.mount();
      const subscriptions = [
        persister.startMirroring(),
        sender.startSending(),
        outboxStore.watchEntries((id) => void outbox.loadItems(id).catch(reportError)),
        (): void => queryClient.unmount(),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    async clearDeviceData() {
      await Promise.all([cacheStore.destroyStore(), outboxStore.destroyStore(), keystore.deleteKey(userId)]);
    },
  };
}
