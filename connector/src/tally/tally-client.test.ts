import { setTimeout as sleep } from 'node:timers/promises';

import { addDays } from '@chukta/core';
import { range } from 'es-toolkit';
import { expect, it, onTestFinished, vi } from 'vitest';

import { TallyFake } from '@/test/fakes/tally';
import { renderReply } from '@/test/fakes/tally-replies';
import { setUpTallySync, startTally } from '@/test/support/tally-sync';

import { renderRequest } from './requests';
import { TallyClient } from './tally-client';

it('escapes the company’s name', () => {
  expect(renderRequest({ type: 'Group', fields: [], companyName: 'A & B' })).toContain('>A &amp; B<');
});

it.each(['A & B', 'Acme  Traders', "D'Souza <Goa>", 'श्री गणेश'])('syncs the company "%s"', async (name) => {
  const { runCycle, store } = await setUpTallySync(name);

  await runCycle();

  expect(store.listRecords('invoices')).toHaveLength(1);
});

it('reads over 10,000 vouchers in pages of at most 100, also on a day of 2,000', async () => {
  const { runCycle, store, books, addReceipt, tallyRequests } = await setUpTallySync();
  for (const index of range(10_001)) addReceipt({ date: addDays(books.booksFrom, index % 5 === 0 ? 40 : index % 97) });

  await runCycle();

  const pageSizes = tallyRequests
    .filter((request) => request.includes('ALLLEDGERENTRIES'))
    .map((request) => renderReply(request, [books]).split('<VOUCHER ').length - 1);
  expect([Math.max(...pageSizes), store.listRecords('payments').length]).toEqual([100, 10_001]);
}, 120_000);

it('sends one request at a time', async () => {
  const { tally, port } = await startTally();
  const events: string[] = [];
  tally.onRequest = async () => {
    events.push('start');
    await sleep(20);
    events.push('end');
  };
  const client = new TallyClient(port, 20_000);

  await Promise.all([client.listCompanies(), client.listCompanies()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('waits after a slow answer for as long as the answer took', async () => {
  const { tally, port } = await startTally();
  const client = new TallyClient(port, 20_000);
  const arrivalTimes: number[] = [];
  tally.onRequest = async () => {
    arrivalTimes.push(performance.now());
    if (arrivalTimes.length === 1) await sleep(400);
  };

  await client.listCompanies();
  await client.listCompanies();

  // Load only lengthens the interval. A timer can fire a millisecond early.
  expect(arrivalTimes[1] - arrivalTimes[0]).toBeGreaterThan(750);
});

it('asks only for the status after a timeout', async () => {
  const { tally, port } = await startTally();
  tally.onRequest = () => new Promise(() => undefined);
  // A request can time out before the server has seen it, so the calls are recorded where they start.
  const fetchSpy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());
  const client = new TallyClient(port, 50);
  await client.listCompanies().catch(() => undefined);

  await expect(client.listCompanies()).rejects.toMatchObject({ problem: 'tally-busy' });
  expect(fetchSpy.mock.calls.map(([url]) => new URL(url).pathname)).toEqual(['/', '/status']);
});

it('refuses a truncated answer', async () => {
  const { tally, port, books } = await startTally();
  tally.onRequest = (request) => Buffer.from(renderReply(request, [books]).slice(0, -30), 'utf16le');

  await expect(new TallyClient(port, 20_000).listCompanies()).rejects.toThrow('incomplete');
});

it('says how to open the port when Tally has stopped', async () => {
  const { port, stopServer } = await new TallyFake([]).startServer();
  await stopServer();

  await expect(new TallyClient(port, 20_000).listCompanies()).rejects.toThrow(/Start Tally.*Connectivity/);
});
