import { getMonthPeriod, type CallableRequest, type ReportFigure, type ReportName } from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { createOperationCounts, withOperationCounts } from '../support/counted-database';
import { CUSTOMER_ID } from '../support/followup-company';
import { buildSyncCustomer, buildSyncInvoice, buildSyncLedgerEntry, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

/** A report that scans one of the collections below reads more documents than this. */
const RECORD_COUNT = 20;
const WHOLE_LEDGER = { customerId: null, period: null, voucherType: null };
const externalRefs = range(RECORD_COUNT).map((index) => `record-${index}`);
const invoices = externalRefs.map((externalRef) => buildSyncInvoice({ externalRef, dueDate: '2026-12-01' }));
const payments = externalRefs.map((externalRef) => buildSyncPayment({ externalRef, date: '2027-01-05' }));
const ledger = externalRefs.map((externalRef) =>
  buildSyncLedgerEntry({ externalRef, date: '2026-11-30', debit: 100.01, credit: 1 }),
);
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  await company.ingestBatch({ customers: [buildSyncCustomer()] });
});

async function countReads<Name extends ReportName>(
  name: Name,
  fields: Omit<CallableRequest<Name>, 'companyId' | 'requestId'>,
) {
  const { dependencies } = company.server;
  const counts = createOperationCounts();
  dependencies.database = withOperationCounts(dependencies.database, counts);
  await company.callFunction(name, fields);
  return counts.readCount;
}

it("totals a company's ledger by aggregation", async () => {
  await company.ingestBatch({ ledger });

  expect(await company.callFunction('getLedgerTotals', { filter: WHOLE_LEDGER })).toMatchObject({
    entryCount: 20,
    months: [{ month: '2026-11', debit: 2000_20, credit: 20_00 }],
  });
});

it("does not scan a company's ledger for its totals", async () => {
  await company.ingestBatch({ ledger });
  const filter = { ...WHOLE_LEDGER, period: getMonthPeriod('2026-11') };

  expect(await countReads('getLedgerTotals', { filter })).toBeLessThan(RECORD_COUNT);
});

it("does not read a customer's entries from before the period", async () => {
  await company.ingestBatch({ ledger });
  const filter = { ...WHOLE_LEDGER, customerId: CUSTOMER_ID, period: getMonthPeriod('2026-12') };

  expect(await countReads('getLedgerTotals', { filter })).toBeLessThan(RECORD_COUNT);
});

it('does not read invoices for the current ageing', async () => {
  await company.ingestBatch({ invoices });

  expect(await countReads('getAgeingReport', { asOfDate: null, rowRange: null })).toBeLessThan(RECORD_COUNT);
});

it('does not read receipts for the collection metrics', async () => {
  await company.ingestBatch({ payments });

  expect(await countReads('getCollectionsReport', {})).toBeLessThan(RECORD_COUNT);
});

it.each<ReportFigure>([
  { type: 'open', bucket: 'over90' },
  { type: 'due', endDate: '2026-11-30' },
  { type: 'paid', ...getMonthPeriod('2026-10', 3) },
  { type: 'collected', ...getMonthPeriod('2026-10', 3) },
])('does not read the invoices outside a figure of type $type', async (figure) => {
  await company.ingestBatch({ invoices });

  expect(await countReads('listFigureRecords', { figure, rowRange: null })).toBeLessThan(RECORD_COUNT);
});
