import { createEmptyTotals } from '@chukta/core';
import { range, sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildSyncCustomer, buildSyncInvoice, buildSyncLedgerEntry, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

const records = {
  customers: [buildSyncCustomer({ contacts: [{ kind: 'Email', value: 'accounts@example.com' }] })],
  invoices: [buildSyncInvoice()],
  payments: [buildSyncPayment({ amount: 2000 })],
  ledger: [buildSyncLedgerEntry()],
};
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  await company.ingestBatch({ ...records, batchId: 'first' });
});

describe('applying records', () => {
  it('adds the open balance to the summary', async () => {
    expect((await company.getSingleton('summary')).totals.balanceByDueDate).toEqual({ '2026-12-01': 3000_00 });
  });

  it('sets the connector Online', async () => {
    expect(await company.getSingleton('connector')).toMatchObject({
      status: 'Online',
      lastSyncAt: '2027-01-08T06:00:00.000Z',
    });
  });

  it('ignores a repeated batchId, whatever it holds', async () => {
    await company.ingestBatch({ batchId: 'first', invoices: [buildSyncInvoice({ number: 'INV-2' })] });

    expect(await company.listDocuments('invoices')).toHaveLength(1);
  });

  it('writes nothing for the same records under a new batchId', async () => {
    await company.ingestBatch(records);

    expect((await company.getSingleton('summary')).revision).toBe(1);
  });

  it('accepts an externalRef with slashes', async () => {
    expect(await company.ingestBatch({ invoices: [buildSyncInvoice({ number: '../MT/26/1' })] })).toMatchObject({
      acceptedCount: 1,
    });
  });

  it('reopens an invoice when its payment is deleted', async () => {
    await company.ingestBatch({ payments: [{ externalRef: 'p1', deleted: true }] });

    expect(await company.listDocuments('invoices')).toMatchObject([{ balance: 5000_00, status: 'Open' }]);
  });

  it('reconciles both customers when an invoice moves', async () => {
    await company.ingestBatch({
      customers: [buildSyncCustomer({ externalRef: 'c2', name: 'Lotus Interiors' })],
      invoices: [buildSyncInvoice({ customerRef: 'c2' })],
    });

    expect(sortBy(await company.listDocuments('customers'), ['name'])).toMatchObject([
      { balance: 0, totals: { unallocated: 2000_00 } },
      { balance: 5000_00 },
    ]);
  });

  it('reconciles the former customer when an invoice moves in a change that needs the write log', async () => {
    company.server.dependencies.database.maxTransactionByteCount = 16_000;

    await company.ingestBatch({
      customers: [buildSyncCustomer({ externalRef: 'c2', name: 'Lotus Interiors' })],
      invoices: [buildSyncInvoice({ customerRef: 'c2' })],
    });

    expect(sortBy(await company.listDocuments('customers'), ['name'])).toMatchObject([
      { balance: 0 },
      { balance: 5000_00 },
    ]);
  });

  it('renames the customer on its invoices', async () => {
    await company.ingestBatch({ customers: [buildSyncCustomer({ name: 'Kaveri & Sons' })] });

    expect(await company.listDocuments('invoices')).toMatchObject([{ customerName: 'Kaveri & Sons' }]);
  });

  it('deletes a customer’s records with it', async () => {
    await company.ingestBatch({ customers: [{ externalRef: 'c1', deleted: true }] });

    const names = [
      'customers',
      'contacts',
      'invoices',
      'payments',
      'allocations',
      'ledgerEntries',
      'customerScores',
    ] as const;
    expect((await Promise.all(names.map((name) => company.listDocuments(name)))).flat()).toEqual([]);
  });

  it('takes a deleted customer out of the summary', async () => {
    await company.ingestBatch({ customers: [{ externalRef: 'c1', deleted: true }] });

    expect((await company.getSingleton('summary')).totals).toEqual(createEmptyTotals());
  });

  it('loses no update among concurrent batches for one customer', async () => {
    const payments = range(3).map((index) => buildSyncPayment({ externalRef: `extra-${index}`, amount: 100 }));

    await Promise.all(payments.map((payment) => company.ingestBatch({ payments: [payment] })));

    expect((await company.getSingleton('summary')).totals.balanceByDueDate).toEqual({ '2026-12-01': 2700_00 });
  });
});

describe('invalid records', () => {
  const invalidInvoice = buildSyncInvoice({ amount: -5 });

  it('rejects an invalid record and applies the rest', async () => {
    const result = await company.ingestBatch({ invoices: [invalidInvoice, buildSyncInvoice({ number: 'INV-2' })] });

    expect(result).toEqual({
      duplicate: false,
      acceptedCount: 1,
      rejected: [{ collection: 'invoices', externalRef: 'INV-1', reason: 'amount: amount-negative' }],
    });
  });

  it.each([{ amount: -5 }, { customerRef: 'unknown' }])(
    'keeps the stored invoice when its update has %o',
    async (fields) => {
      const before = await company.listDocuments('invoices');

      await company.ingestBatch({ invoices: [buildSyncInvoice(fields)] });

      expect(await company.listDocuments('invoices')).toEqual(before);
    },
  );

  it('names an unknown customer as the cause', async () => {
    const { rejected } = await company.ingestBatch({ payments: [buildSyncPayment({ customerRef: 'unknown' })] });

    expect(rejected).toMatchObject([{ reason: 'customerRef: customer-not-found' }]);
  });

  it('keeps listing a rejection after an unrelated batch', async () => {
    await company.ingestBatch({ invoices: [invalidInvoice] });
    await company.ingestBatch({ invoices: [buildSyncInvoice({ number: 'INV-2' })] });

    expect((await company.getSingleton('connector')).rejectedRecords).toMatchObject([{ externalRef: 'INV-1' }]);
  });

  it('stops listing a rejection once the record is valid', async () => {
    await company.ingestBatch({ invoices: [invalidInvoice] });
    await company.ingestBatch({ invoices: [buildSyncInvoice()] });

    expect((await company.getSingleton('connector')).rejectedRecords).toEqual([]);
  });
});
