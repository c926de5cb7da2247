import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { range, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import { setUpSyncedTally } from '@/test/support/tally-sync';

async function setUpUndeliveredBatch() {
  const sync = await setUpSyncedTally();
  sync.addReceipt();
  sync.replies.push(...Array(4).fill('disconnect'));
  await sync.runCycle().catch(() => undefined);
  return sync;
}

it('keeps a batch’s ID across a restart', async () => {
  const { restartConnector, runCycle, requests } = await setUpUndeliveredBatch();

  restartConnector();
  await runCycle();

  expect([requests.length, uniq(requests.map(({ body }) => body.batchId)).length]).toEqual([5, 1]);
});

it.skipIf(process.platform === 'win32')('lets only the user read the state', async () => {
  const { configDirectory } = await setUpUndeliveredBatch();

  const names = readdirSync(configDirectory, { recursive: true, encoding: 'utf8' });

  expect(names.map((name) => statSync(path.join(configDirectory, name)).mode & 0o077)).toEqual([0, 0, 0, 0]);
});

it('sends two heartbeats in 15 idle minutes', async () => {
  const { runCycle, clock, requests } = await setUpSyncedTally();

  for (const minute of range(1, 16)) {
    clock.now = new Date(2027, 0, 8, 12, minute);
    await runCycle();
  }

  expect(requests).toMatchObject(Array(2).fill({ url: '/ingestBatch', body: { customers: [], hasMore: false } }));
});

it('asks Tally once in an idle cycle', async () => {
  const { runCycle, tallyRequests } = await setUpSyncedTally();

  await runCycle();

  expect(tallyRequests).toHaveLength(1);
});

it('reports a problem once, and its end at once', async () => {
  const { runCycle, books, requests } = await setUpSyncedTally();

  for (const isOpen of [false, false, true]) {
    books.isOpen = isOpen;
    await runCycle().catch(() => undefined);
  }

  expect(requests.map(({ url }) => url)).toEqual(['/reportConnectorProblem', '/ingestBatch']);
});
