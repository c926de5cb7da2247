import { sumValues } from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { buildSyncCustomer, buildSyncInvoice, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

// Settling them all writes an invoice and an allocation for each, which exceeds one transaction.
const INVOICE_COUNT = 1600;
const settlingBatch = { batchId: 'settling', payments: [buildSyncPayment({ amount: INVOICE_COUNT })] };
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  const invoices = range(INVOICE_COUNT).map((index) => buildSyncInvoice({ number: `INV-${index}`, amount: 1 }));
  await company.ingestBatch({ customers: [buildSyncCustomer()], invoices });
});

function runAfterNextTransaction(interrupt: () => Promise<unknown>) {
  const { dependencies } = company.server;
  const { database } = dependencies;
  dependencies.database = {
    ...database,
    async runTransaction(run) {
      dependencies.database = database;
      const result = await database.runTransaction(run);
      await interrupt();
      return result;
    },
  };
}

async function crashDuringSettlement() {
  runAfterNextTransaction(() => Promise.reject(new Error('simulated crash')));
  await expect(company.ingestBatch(settlingBatch)).rejects.toThrow('simulated crash');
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

it('marks a partly written account and leaves the summary as it was', async () => {
  await crashDuringSettlement();

  expect(await readAccountState()).toMatchObject({ isReconciling: true, receivable: 1600_00 });
});

it('finishes a partly written batch on its retry', async () => {
  await crashDuringSettlement();

  await company.ingestBatch(settlingBatch);

  expect(await readAccountState()).toEqual({ isReconciling: false, receivable: 0, openCount: 0 });
});

it('keeps a change that arrives between two transactions', async () => {
  const laterInvoice = buildSyncInvoice({ number: 'LATER', date: '2026-12-01', amount: 7 });
  runAfterNextTransaction(() => company.ingestBatch({ invoices: [laterInvoice] }));

  await company.ingestBatch(settlingBatch);

  expect(await readAccountState()).toEqual({ isReconciling: false, receivable: 7_00, openCount: 1 });
});
