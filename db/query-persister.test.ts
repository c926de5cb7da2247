import { QueryClient } from '@tanstack/react-query';
import { range } from 'es-toolkit';

import { phoneKeystore } from '@/services/keystore/phone-keystore';

import { EncryptedStore } from './encrypted-store';
import { QueryPersister } from './query-persister';

it('evicts the oldest entries past the size bound', async () => {
  jest.useFakeTimers();
  const store = new EncryptedStore('cache/', await phoneKeystore.loadCipher('user'));
  const queryClient = new QueryClient();
  new QueryPersister(queryClient, store).startMirroring();

  for (const index of range(1, 6)) queryClient.setQueryData([index], 'x'.repeat(450_000), { updatedAt: index });
  await jest.advanceTimersByTimeAsync(0);

  expect(await store.readEntries()).toMatchObject([3, 4, 5].map((index) => ({ value: { queryKey: [index] } })));
});
