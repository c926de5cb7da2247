import { splitIntoBatches } from '@chukta/core';
import { sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createHashedId } from '@/functions/src/runtime/hashing';

import { CUSTOMER_ID, enableEmailStep, runJobsAt } from '../support/followup-company';
import { buildInvoices } from '../support/largest-account';
import { withMemoryStorage } from '../support/memory-database';
import { scanDatabase } from '../support/scan-database';
import { buildSyncCustomer, buildSyncInvoice, buildSyncPayment, buildSyncRecords } from '../support/sync-builders';
import { createTestCompany, redeemCode, TestCompany } from '../support/test-company';
import { startTestServer } from '../support/test-server';

const CONTACTS = [{ kind: 'Email', value: 'accounts@example.com' }];
let company: TestCompany;

/** Builds two invoices of ₹5,000, and payments of ₹1,000 and ₹2,000 that automatic matching gives to the older. */
function buildBooks(customerRef = 'c1', refPrefix = '') {
  return {
    customers: [buildSyncCustomer({ externalRef: customerRef, contacts: CONTACTS })],
    invoices: [
      buildSyncInvoice({ customerRef, externalRef: `${refPrefix}older`, number: 'OLDER', date: '2026-10-01' }),
      buildSyncInvoice({ customerRef, externalRef: `${refPrefix}newer`, number: 'NEWER' }),
    ],
    payments: [
      buildSyncPayment({ customerRef, externalRef: `${refPrefix}p1`, amount: 1000 }),
      buildSyncPayment({ customerRef, externalRef: `${refPrefix}p2`, amount: 2000 }),
    ],
  };
}

function startSync({ customers } = buildBooks()) {
  return company.ingestBatch({ batchId: 'first', replacesAccounts: true, hasMore: true, customers });
}

async function finishSync({ invoices, payments } = buildBooks()) {
  await company.ingestBatch({ replacesAccounts: true, hasMore: true, invoices });
  await company.ingestBatch({ replacesAccounts: true, payments });
}

async function syncInThreeBatches(books = buildBooks()) {
  await startSync(books);
  await finishSync(books);
}

function disputeInvoice(externalRef = 'newer', reason = 'Short supply') {
  const invoiceId = createHashedId(externalRef);
  return company.callFunction('disputeInvoice', { customerId: CUSTOMER_ID, invoiceId, reason });
}

function undoFirstPayment() {
  return company.callFunction('undoAllocation', {
    paymentId: createHashedId('p1'),
    invoiceId: createHashedId('older'),
  });
}

async function listDisputedNumbers() {
  return (await company.listDocuments('invoices')).filter(({ dispute }) => dispute).map(({ number }) => number);
}

describe('after a file', () => {
  beforeEach(async () => {
    company = await createTestCompany();
    await company.ingestBatch({ origin: 'File', ...buildBooks() });
  });

  describe.each([
    ['the same refs', buildBooks()],
    ['new refs', buildBooks('guid', 'live-')],
  ])('a live sync in several batches with %s', (_description, books) => {
    it('keeps a dispute', async () => {
      await disputeInvoice();

      await syncInThreeBatches(books);

      expect(await listDisputedNumbers()).toEqual(['NEWER']);
    });

    it('keeps a promise open although nothing is owed after the first batch', async () => {
      const promise = { date: '2027-01-20', amount: 1000_00, currency: 'INR' };
      await company.callFunction('addNote', {
        customerId: CUSTOMER_ID,
        noteId: 'note',
        kind: 'Promise',
        text: '',
        promise,
      });

      await syncInThreeBatches(books);

      expect(await company.listDocuments('customers')).toMatchObject([{ promiseStatus: 'Open' }]);
    });

    it('fires no step again', async () => {
      await enableEmailStep(company);
      await runJobsAt(company, '2027-01-09T09:00+05:30');

      await syncInThreeBatches(books);
      await runJobsAt(company, '2027-01-11T09:00+05:30');

      expect(await company.listDocuments('reminders')).toHaveLength(1);
    });
  });

  describe.each(['c1', 'guid'])('a live sync in several batches of the same records for customer %s', (customerRef) => {
    it('keeps an assigned payment and the locks of the others', async () => {
      const assignments = [{ invoiceId: createHashedId('newer'), amount: 1000_00 }];
      await undoFirstPayment();
      await company.callFunction('assignPayment', { paymentId: createHashedId('p1'), assignments });

      await syncInThreeBatches(buildBooks(customerRef));

      expect(sortBy(await company.listDocuments('allocations'), ['amount'])).toMatchObject([
        { invoiceNumber: 'NEWER', amount: 1000_00, method: 'Manual' },
        { invoiceNumber: 'OLDER', amount: 2000_00, isLocked: true },
      ]);
    });

    it('does not redo an undone match', async () => {
      await undoFirstPayment();

      await syncInThreeBatches(buildBooks(customerRef));

      expect(await company.listDocuments('customers')).toMatchObject([{ totals: { unallocated: 1000_00 } }]);
    });
  });

  describe('a dispute', () => {
    beforeEach(async () => {
      await disputeInvoice();
    });

    it('survives the retry of a first batch that crashed after its deletions', async () => {
      const { database } = company.server.dependencies;
      const { runTransaction } = database;
      const transactions = vi.spyOn(database, 'runTransaction').mockImplementation(async (run) => {
        if ((await company.listDocuments('invoices')).length === 0) throw new Error('simulated crash');
        return runTransaction(run);
      });
      await expect(startSync()).rejects.toThrow('simulated crash');
      transactions.mockRestore();

      await syncInThreeBatches();

      expect(await listDisputedNumbers()).toEqual(['NEWER']);
    });

    it('survives a new pairing between the batches', async () => {
      await startSync();
      await company.callFunction('unpairConnector', {});
      const { pairingCode } = await company.callFunction('pairConnector', {});
      const { deviceToken } = await redeemCode(company.server, pairingCode);
      company = new TestCompany(company.server, company.id, deviceToken);

      await company.ingestBatch({ replacesAccounts: true, ...buildBooks() });

      expect(await listDisputedNumbers()).toEqual(['NEWER']);
    });

    it('passes to no invoice of a later sync', async () => {
      await company.ingestBatch({ replacesAccounts: true, customers: buildBooks().customers });

      await finishSync();

      expect(await listDisputedNumbers()).toEqual([]);
    });

    it('leaves no carryover after the next heartbeat', async () => {
      await syncInThreeBatches();

      await company.ingestBatch({});

      expect(Object.keys(await scanDatabase(company.server)).join()).not.toContain('carryovers');
    });

    it('follows an invoice that one batch deletes and enters again under another date', async () => {
      const reentered = buildSyncInvoice({ externalRef: 'reentered', number: 'NEWER', date: '2026-11-03' });

      await company.ingestBatch({ origin: 'File', invoices: [reentered, { externalRef: 'newer', deleted: true }] });

      expect(await listDisputedNumbers()).toEqual(['NEWER']);
    });

    it('stays with its own year when a number repeats', async () => {
      const lastYear = { number: 'NEWER', date: '2025-11-01' };
      await company.ingestBatch({ origin: 'File', invoices: [buildSyncInvoice({ ...lastYear, externalRef: '2025' })] });
      await disputeInvoice('2025', 'Wrong rate');
      const books = buildBooks('guid', 'live-');
      books.invoices.push(buildSyncInvoice({ ...lastYear, externalRef: 'live-2025', customerRef: 'guid' }));

      await company.ingestBatch(books);

      const invoices = sortBy(await company.listDocuments('invoices'), ['date']);
      expect(invoices.map(({ dispute }) => dispute?.reason)).toEqual(['Wrong rate', undefined, 'Short supply']);
    });
  });
});

it('keeps the dispute of invoice 2,100 in the connector’s own batches', async () => {
  const server = await startTestServer();
  server.dependencies.database = withMemoryStorage(server.dependencies.database, () => undefined);
  company = await createTestCompany({}, server);
  const records = buildSyncRecords({ customers: [buildSyncCustomer()], invoices: buildInvoices(2100) });
  const [firstBatch, lastBatch] = splitIntoBatches(records);
  await company.ingestBatch({ origin: 'File', hasMore: true, ...firstBatch });
  await company.ingestBatch({ origin: 'File', ...lastBatch });
  await disputeInvoice('INV-2099');

  await company.ingestBatch({ replacesAccounts: true, hasMore: true, ...firstBatch });
  await company.ingestBatch({ replacesAccounts: true, ...lastBatch });

  expect(await listDisputedNumbers()).toEqual(['INV-2099']);
});
