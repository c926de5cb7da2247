import { onTestFinished } from 'vitest';

import { loadPairings, type Source } from '@/connector/src/state/pairings';
import { CompanySync } from '@/connector/src/sync/company-sync';
import type { SourceReader } from '@/connector/src/sync/source-reader';
import { SyncStatus } from '@/connector/src/sync/sync-status';
import { createTallySource } from '@/connector/src/tally/find-company';
import { TallyClient } from '@/connector/src/tally/tally-client';
import { TallyReader } from '@/connector/src/tally/tally-reader';

import { TallyFake } from '../fakes/tally';
import { FakeBooks } from '../fakes/tally-books';
import { CUSTOMER } from './tally-builders';
import { setUpPairedConnector } from './tally-connector';

export const TODAY = '2027-01-08';

/** Starts a Tally whose one customer owes 5,000 on bill INV-1. */
export async function startTally(companyName = 'Acme Books') {
  const books = new FakeBooks(companyName, '2026-10-01');
  const customer = books.addLedger({ name: CUSTOMER });
  const bill = { partyGuid: customer.guid, billName: 'INV-1' };
  const sale = books.addVoucher({ ...bill, type: 'Sales', date: '2026-11-01', amount: 5000 });
  const addReceipt = (fields = {}) =>
    books.addVoucher({ ...bill, type: 'Receipt', date: TODAY, amount: 2000, ...fields });

  const tally = new TallyFake([books]);
  const tallyRequests: string[] = [];
  tally.onRequest = (request) => tallyRequests.push(request);
  const { port, stopServer } = await tally.startServer();
  onTestFinished(stopServer);
  return { tally, tallyRequests, port, books, customer, sale, addReceipt };
}

/** A paired connector whose cycles the test runs one by one, with a clock that the test sets. */
export async function setUpSync() {
  const connector = await setUpPairedConnector();
  const [pairing] = await loadPairings(connector.configDirectory);
  const clock = { now: new Date(`${TODAY}T12:00`) };
  const dependencies = { ...connector.dependencies, getNow: () => clock.now };
  const status = new SyncStatus(dependencies.getNow);
  let sync: CompanySync;

  return {
    ...connector,
    dependencies,
    clock,
    status,
    /** Starts with nothing in memory, as a new process does. */
    startSync(source: Source, reader: SourceReader) {
      sync = new CompanySync({ ...pairing, source }, reader, status, dependencies);
    },
    runCycle: (signal = new AbortController().signal) => sync.runCycle(signal),
  };
}

export async function setUpTallySync(companyName?: string) {
  const [connector, fake] = await Promise.all([setUpSync(), startTally(companyName)]);
  const client = new TallyClient(fake.port, 20_000);
  let source: ReturnType<typeof createTallySource>;

  function restartConnector() {
    connector.startSync(source, new TallyReader(client, source, connector.dependencies.getNow));
  }

  async function chooseBooks({ name }: FakeBooks) {
    const companies = await client.listCompanies();
    source = createTallySource(
      companies.find((company) => company.name === name)!,
      companies,
      fake.port,
    );
    restartConnector();
  }

  await chooseBooks(fake.books);
  return { ...connector, ...fake, restartConnector, chooseBooks };
}

/** As `setUpTallySync`, after a first sync that `requests` and `tallyRequests` do not list. */
export async function setUpSyncedTally() {
  const setup = await setUpTallySync();
  await setup.runCycle();
  setup.requests.length = 0;
  setup.tallyRequests.length = 0;
  return setup;
}
