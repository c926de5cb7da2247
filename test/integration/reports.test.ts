import { api } from '@chukta/core';
import { beforeEach, expect, it, vi } from 'vitest';

import { buildSyncCustomer, buildSyncInvoice, buildSyncLedgerEntry, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  await company.ingestBatch({
    customers: [buildSyncCustomer()],
    invoices: [buildSyncInvoice({ dueDate: '2026-12-15', amount: 1000 })],
  });
});

function getForecast(userId?: string) {
  return company.callFunction('getCashForecast', {}, userId);
}

it('ages an invoice due on 15 December and paid on 5 January in 1–30 as of 31 December', async () => {
  await company.ingestBatch({ payments: [buildSyncPayment({ date: '2027-01-05', amount: 1000 })] });

  const { total } = await company.callFunction('getAgeingReport', { asOfDate: '2026-12-31', rowRange: null });

  expect(total).toMatchObject({ amount: 1000_00, buckets: { days1To30: 1000_00 } });
});

it('gives a Viewer a report', async () => {
  const forecast = await getForecast(await company.addMember('Viewer'));

  expect(api.getCashForecast.response.parse(forecast).invoiceCount).toBe(1);
});

it('refuses a report to a user who is not a member', async () => {
  await expect(getForecast('stranger')).rejects.toMatchObject({ reason: 'permission-denied' });
});

it('answers a repeated request without a query', async () => {
  const expected = await getForecast();
  vi.spyOn(company.server.dependencies.database, 'listDocuments').mockRejectedValue(new Error('unexpected query'));

  expect(await getForecast()).toEqual(expected);
});

it('computes the forecast again after a payment', async () => {
  await getForecast();
  await company.ingestBatch({ payments: [buildSyncPayment({ amount: 400 })] });

  expect((await getForecast()).days[0]?.amount).toBe(600_00);
});

it('computes the forecast again on the next day', async () => {
  await getForecast();
  company.server.now = new Date('2027-01-08T18:30:00.000Z');

  expect((await getForecast()).days[0]?.date).toBe('2027-01-10');
});

it('computes the ledger totals again after a sync of ledger entries alone', async () => {
  const filter = { customerId: null, period: null, voucherType: null };
  await company.callFunction('getLedgerTotals', { filter });
  await company.ingestBatch({ ledger: [buildSyncLedgerEntry({ customerRef: undefined })] });

  expect((await company.callFunction('getLedgerTotals', { filter })).entryCount).toBe(1);
});
