import { DomainError, type Language } from '@chukta/core';
import { QueryClient } from '@tanstack/react-query';
import { asyncNoop, noop } from 'es-toolkit';

import { Outbox } from '@/db/outbox/outbox';
import type { UserScope } from '@/db/user-scope';

import { createDemoSource, DEMO_USER_ID } from './demo-source';
import { createDemoServer } from './demo-server';

/** Creates the read-only sample workspace as of `now`. It uses neither the network nor the device's storage. */
export function createDemoScope(now: Date, language: Language): UserScope {
  const dataSource = createDemoSource(now, language);
  return {
    userId: DEMO_USER_ID,
    isDemo: true,
    dataSource,
    server: createDemoServer(dataSource),
    queryClient: new QueryClient({
      defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity, retry: false } },
    }),
    outbox: new Outbox({
      listIds: () => Promise.resolve([]),
      readEntry: (id) => Promise.resolve({ id, value: undefined, byteCount: 0 }),
      writeEntry: () => Promise.reject(new DomainError('permission-denied', 'the demo stores no command')),
      deleteEntries: asyncNoop,
    }),
    startBackgroundWork: () => noop,
    clearDeviceData: asyncNoop,
  };
}
