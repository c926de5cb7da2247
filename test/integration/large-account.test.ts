import { sumValues } from '@chukta/core';
import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { deliverReminder } from '@/functions/src/reminders/deliver-reminder';
import { createHashedId } from '@/functions/src/runtime/hashing';
import { runScheduledJobs } from '@/functions/src/scheduler/run-scheduled-jobs';

import { crashRequest, runAfterNextTransaction } from '../support/interruptions';
import { scanDatabase } from '../support/scan-database';
import { buildSyncCustomer, buildSyncInvoice, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

// With this limit, a change to every one of the invoices takes several transactions.
const MAX_TRANSACTION_BYTE_COUNT = 15_000;
const numbers = range(10, 50).map((index) => `INV-${index}`);
const settlingBatch = { batchId: 'settling', payments: [buildSyncPayment({ amount: 40 })] };
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  await company.ingestBatch({
    customers: [buildSyncCustomer({ contacts: [{ kind: 'Email', value: 'accounts@example.com' }] })],
    invoices: numbers.map((number) => buildSyncInvoice({ number, amount: 1 })),
  });
  company.server.dependencies.database.maxTransactionByteCount = MAX_TRANSACTION_BYTE_COUNT;
});

function runScheduler() {
  return runScheduledJobs(company.server.dependencies);
}

async function readAccountState() {
  const [customer] = await company.listDocuments('customers');
  const { totals } = await company.getSingleton('summary');
  const openInvoices = (await company.listDocuments('invoices')).filter(({ isOpen }) => isOpen);
  return {
    isReconciling: customer?.isReconciling,
    receivable: sumValues(totals.balanceByDueDate),
    openCount: openInvoices.length,
  };
}

async function countAllocations() {
  const allocations = await company.listDocuments('allocations');
  return countBy(allocations, ({ method, isLocked }) => (isLocked ? 'locked' : method));
}

describe('a batch that crashed after its first transaction', () => {
  beforeEach(() => crashRequest(company, () => company.ingestBatch(settlingBatch)));

  it('marks the account and leaves the summary as it was', async () => {
    expect(await readAccountState()).toMatchObject({ isReconciling: true, receivable: 40_00 });
  });

  it('is finished by its retry', async () => {
    await company.ingestBatch(settlingBatch);

    expect(await readAccountState()).toEqual({ isReconciling: false, receivable: 0, openCount: 0 });
  });

  it('is finished by the scheduler', async () => {
    await runScheduler();

    expect(await readAccountState()).toEqual({ isReconciling: false, receivable: 0, openCount: 0 });
  });

  it('leaves no write log once it is finished', async () => {
    await runScheduler();

    expect(Object.keys(await scanDatabase(company.server)).join()).not.toContain('writeLog');
  });
});

it('sends no reminder for invoices that a partly written batch has settled', async () => {
  const { reminderId } = await company.callFunction('sendReminder', { customerId: createHashedId('c1') });
  await crashRequest(company, () => company.ingestBatch(settlingBatch));

  await deliverReminder(company.server.dependencies, company.id, reminderId);

  expect(company.server.messages).toEqual([]);
});

it('keeps a change that arrives between two transactions', async () => {
  const laterInvoice = buildSyncInvoice({ number: 'LATER', date: '2026-12-01', amount: 7 });
  runAfterNextTransaction(company, () => company.ingestBatch({ invoices: [laterInvoice] }));

  await company.ingestBatch(settlingBatch);

  expect(await readAccountState()).toEqual({ isReconciling: false, receivable: 7_00, openCount: 1 });
});

it('replaces the whole account although the deletions exceed the first transaction', async () => {
  const records = { customers: [buildSyncCustomer()], invoices: [buildSyncInvoice({ amount: 7 })] };
  await crashRequest(company, () => company.ingestBatch({ ...records, replacesAccounts: true }));

  await runScheduler();

  expect(await readAccountState()).toEqual({ isReconciling: false, receivable: 7_00, openCount: 1 });
});

it('finishes the deletion of a customer', async () => {
  await crashRequest(company, () => company.ingestBatch({ customers: [{ externalRef: 'c1', deleted: true }] }));

  await runScheduler();

  expect(await readAccountState()).toEqual({ isReconciling: undefined, receivable: 0, openCount: 0 });
});

describe('an undo that locks more allocations than one transaction holds', () => {
  const lastMatch = { paymentId: createHashedId('INV-49'), invoiceId: createHashedId('INV-49') };
  const undoLastMatch = () => company.callFunction('undoAllocation', lastMatch);

  beforeEach(async () => {
    await company.ingestBatch({ payments: numbers.map((externalRef) => buildSyncPayment({ externalRef, amount: 1 })) });
  });

  it('survives a crash', async () => {
    await crashRequest(company, undoLastMatch);

    await runScheduler();

    expect(await countAllocations()).toEqual({ locked: 39 });
  });

  it('survives a sync between its transactions', async () => {
    const olderInvoice = buildSyncInvoice({ number: 'OLDER', date: '2026-10-01', amount: 1 });
    runAfterNextTransaction(company, () => company.ingestBatch({ invoices: [olderInvoice] }));

    await undoLastMatch();

    expect(await countAllocations()).toEqual({ locked: 39 });
  });

  it('is wholly taken back by "Match automatically" despite a crash', async () => {
    await undoLastMatch();
    await crashRequest(company, () => company.callFunction('rematchPayment', lastMatch));

    await runScheduler();

    expect(await countAllocations()).toEqual({ Auto: 40 });
  });
});
