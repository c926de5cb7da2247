// The emulator accepts a transaction of any size, so these tests compute the sizes that Firestore would.
import { randomBytes, randomInt } from 'node:crypto';

import { addDays, splitIntoBatches, sumValues, type SyncRecords } from '@chukta/core';
import { range, sumBy } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { getWriteSize } from '@/functions/src/runtime/storage-size';

import { withMemoryStorage } from '../support/memory-database';
import { buildSyncCustomer, buildSyncInvoice, buildSyncPayment, buildSyncRecords } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';
import { startTestServer } from '../support/test-server';

const LONGEST_NAME = 'क'.repeat(200);
let company: TestCompany;

beforeEach(async () => {
  const server = await startTestServer();
  server.dependencies.database = withMemoryStorage(server.dependencies.database, (diffs) => {
    expect(sumBy(diffs, ({ path, before, after }) => getWriteSize(path, before, after))).toBeLessThan(10 * 2 ** 20);
  });
  company = await createTestCompany({}, server);
});

async function syncRecords(records: Partial<SyncRecords>) {
  for (const batch of splitIntoBatches(buildSyncRecords(records))) await company.ingestBatch(batch);
}

function buildInvoices(invoiceCount: number) {
  return range(invoiceCount).map((index) =>
    buildSyncInvoice({ number: `INV-${index}`, date: addDays('2024-01-01', Math.floor(index / 20)), amount: 100 }),
  );
}

async function readReceivable() {
  return sumValues((await company.getSingleton('summary')).totals.balanceByDueDate);
}

it('syncs and renames the largest customer, and takes a backdated payment that moves every allocation', async () => {
  const payments = range(9999).map((index) => buildSyncPayment({ externalRef: `p${index}`, amount: 99 }));
  await syncRecords({ customers: [buildSyncCustomer()], invoices: buildInvoices(10_000), payments });

  await syncRecords({ customers: [buildSyncCustomer({ name: LONGEST_NAME })] });
  await syncRecords({ payments: [buildSyncPayment({ externalRef: 'backdated', date: '2024-02-01', amount: 350 })] });

  expect(await readReceivable()).toBe(9749_00);
});

it('takes a batch of customers whose names have the most search terms', async () => {
  const buildName = () => range(12).map(() => randomBytes(7).toString('hex'));
  const customers = range(60).map((index) =>
    buildSyncCustomer({ externalRef: `c${index}`, name: buildName().join(' ') }),
  );

  expect(await company.ingestBatch({ customers })).toMatchObject({ acceptedCount: 60 });
});

it('takes a batch of nearly 5 MB of text that does not compress', async () => {
  const buildText = (length: number) => String.fromCharCode(...range(length).map(() => randomInt(0x4e00, 0x9fff)));
  const payments = range(2000).map(() =>
    buildSyncPayment({ externalRef: buildText(100), reference: buildText(700), amount: 100 }),
  );
  await syncRecords({ customers: [buildSyncCustomer({ name: LONGEST_NAME })], invoices: buildInvoices(2000) });

  await company.ingestBatch({ payments });

  expect(await readReceivable()).toBe(0);
});
