import path from 'node:path';

import { expect, it } from 'vitest';

import { setUpSync, setUpSyncedTally } from '@/test/support/tally-sync';

import { DirectoryReader } from './directory-reader';

const HEADER = 'Customer Name,Invoice Number,Invoice Date,Total\n';

function watchDirectory(sync: Awaited<ReturnType<typeof setUpSync>>) {
  const source = { kind: 'Directory', path: path.join(sync.dependencies.workingDirectory, 'exports') } as const;
  const restartConnector = () => sync.startSync(source, new DirectoryReader(source, sync.dependencies));
  const writeExport = (amount: string) =>
    sync.writeFile('exports/sales.csv', `${HEADER}Nila Stores,7,2026-12-01,${amount}`);
  async function runCycles(count = 8) {
    for (let index = 0; index < count; index++) await sync.runCycle();
  }

  restartConnector();
  return { ...sync, restartConnector, writeExport, runCycles };
}

it('waits until a file has stopped growing', async () => {
  const { writeExport, runCycles, requests } = watchDirectory(await setUpSync());

  writeExport('9');
  await runCycles(4);
  writeExport('9000');
  await runCycles();

  expect(requests).toMatchObject([{ body: { origin: 'File', invoices: [{ amount: 9000 }] } }]);
});

it('sends a changed file again', async () => {
  const { writeExport, runCycles, store } = watchDirectory(await setUpSync());
  writeExport('9000');
  await runCycles();

  writeExport('750');
  await runCycles();

  expect(store.listRecords('invoices')).toMatchObject([{ amount: 750 }]);
});

it('does not count an unchanged file as a sync, also after a restart', async () => {
  const { writeExport, runCycles, restartConnector, requests } = watchDirectory(await setUpSync());
  writeExport('9000');
  await runCycles();

  restartConnector();
  await runCycles();

  expect(requests).toHaveLength(1);
});

it('replaces what came from Tally', async () => {
  const { writeExport, runCycles, store } = watchDirectory(await setUpSyncedTally());

  writeExport('9000');
  await runCycles();

  expect(store.listRecords('invoices')).toMatchObject([{ amount: 9000 }]);
});

it('names a file that it cannot read', async () => {
  const { writeFile, runCycles } = watchDirectory(await setUpSync());

  writeFile('exports/notes.csv', 'Call the bank');

  await expect(runCycles()).rejects.toMatchObject({
    problem: 'file-unreadable',
    message: expect.stringContaining('notes.csv'),
  });
});

it('reports a directory that is gone', async () => {
  const { runCycle } = watchDirectory(await setUpSync());

  await expect(runCycle()).rejects.toMatchObject({ problem: 'directory-unreadable' });
});
