import { expect, it } from 'vitest';

import { buildAccount, buildCustomer, buildInvoice, buildPayment } from '@/test/support/builders';
import { createReportCompany } from '@/test/support/report-company';

import type { LedgerEntry } from '../entities/ledger-entry';
import type { ExchangeRate } from '../entities/rates';
import type { LedgerFilter } from './ledger-filter';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
const CUSTOMER_FILTER = { customerId: 'customer', period: DECEMBER, voucherType: null };
const WHOLE_LEDGER = { customerId: null, period: null, voucherType: null };

const syncedAccount = buildAccount({ customer: buildCustomer({ source: 'Sync', closingBalance: 1000_00 }) });
const company = createReportCompany([syncedAccount], {
  ledgerEntries: [
    { date: '2026-11-30', voucherType: 'Sales', debit: 1000_00 },
    { date: '2026-12-01', voucherType: 'Sales', debit: 500_00 },
    { date: '2026-12-15', voucherType: 'Cash Sales', debit: 70_00, credit: 70_00, customerId: null },
    { date: '2026-12-31', voucherType: 'Receipt', credit: 300_00 },
    { date: '2027-01-01', voucherType: 'Receipt', credit: 200_00 },
  ],
});

function getTotals(fields: Partial<LedgerFilter> = {}) {
  return company.getReport('getLedgerTotals', { filter: { ...CUSTOMER_FILTER, ...fields } });
}

function getCompanyTotals(ledgerEntries: Partial<LedgerEntry>[], rates: ExchangeRate[] = []) {
  return createReportCompany([], { ledgerEntries, rates }).getReport('getLedgerTotals', { filter: WHOLE_LEDGER });
}

it("gives a customer's balance at both ends of the period", async () => {
  expect((await getTotals()).balances).toEqual({ opening: { INR: 1000_00 }, closing: { INR: 1200_00 } });
});

it('gives the balances of the books when older entries were not synced', async () => {
  const { getReport } = createReportCompany([syncedAccount], {
    ledgerEntries: [{ date: '2026-12-05', debit: 400_00 }],
  });

  const { balances } = await getReport('getLedgerTotals', { filter: CUSTOMER_FILTER });

  expect(balances).toEqual({ opening: { INR: 600_00 }, closing: { INR: 1000_00 } });
});

it('keeps the balances when a voucher type is chosen', async () => {
  expect((await getTotals({ voucherType: 'Receipt' })).balances?.closing).toEqual({ INR: 1200_00 });
});

it('totals only the chosen voucher type', async () => {
  expect((await getTotals({ voucherType: 'Receipt' })).months).toEqual([
    { month: '2026-12', debit: 0, credit: 300_00 },
  ]);
});

it('offers every voucher type of the period while one is chosen', async () => {
  const { voucherTypes } = await getTotals({ customerId: null, voucherType: 'Sales' });

  expect(voucherTypes).toEqual(['Cash Sales', 'Receipt', 'Sales']);
});

it('includes cash sales when no customer is chosen', async () => {
  expect(await getTotals({ customerId: null })).toMatchObject({
    entryCount: 3,
    debitByCurrency: { INR: 570_00 },
    creditByCurrency: { INR: 370_00 },
  });
});

it('totals only the days of a month that the period holds', async () => {
  const period = { startDate: '2026-12-02', endDate: '2026-12-30' };

  expect((await getTotals({ customerId: null, period })).months).toEqual([
    { month: '2026-12', debit: 70_00, credit: 70_00 },
  ]);
});

it("totals one voucher type over the company's whole ledger", async () => {
  expect((await getTotals({ ...WHOLE_LEDGER, voucherType: 'Receipt' })).months).toEqual([
    { month: '2026-12', debit: 0, credit: 300_00 },
    { month: '2027-01', debit: 0, credit: 200_00 },
  ]);
});

it('leaves out a month without entries', async () => {
  const { months } = await getCompanyTotals([{ date: '2026-01-31' }, { date: '2026-03-01' }]);

  expect(months.map(({ month }) => month)).toEqual(['2026-01', '2026-03']);
});

it("adds converted entries to the company's total, and lists unconverted ones apart", async () => {
  const entries = ['INR', 'USD', 'EUR'].map((currency) => ({ date: '2026-12-01', debit: 10_00, currency }));

  const totals = await getCompanyTotals(entries, [{ currency: 'USD', date: '2026-12-01', rate: 83 }]);

  expect([totals.entryCount, totals.debitByCurrency]).toEqual([3, { INR: 840_00, EUR: 10_00 }]);
});

it('totals an empty ledger', async () => {
  expect(await getCompanyTotals([])).toMatchObject({ entryCount: 0, months: [], voucherTypes: [] });
});

it("exports the entries oldest first, with the customer's name", async () => {
  const { rows } = await company.getReport('exportLedger', { filter: CUSTOMER_FILTER });

  expect(rows).toMatchObject([
    { date: '2026-12-01', customerName: 'Kaveri Hardware', debit: 500_00 },
    { date: '2026-12-31', customerName: 'Kaveri Hardware', credit: 300_00 },
  ]);
});

it('refuses to export more than 50,000 entries', async () => {
  const ledgerEntries = Array.from({ length: 50_001 }, () => ({ date: '2026-12-01' }));

  const result = createReportCompany([buildAccount()], { ledgerEntries }).getReport('exportLedger', {
    filter: CUSTOMER_FILTER,
  });

  await expect(result).rejects.toMatchObject({ reason: 'export-too-large' });
});

it('converts a foreign payment at the rate of the invoice that it settles', async () => {
  const rates = [
    { currency: 'USD', date: '2026-12-01', rate: 83 },
    { currency: 'USD', date: '2026-12-20', rate: 82 },
  ];
  const invoice = buildInvoice({ date: '2026-12-01', amount: 100_00, currency: 'USD' });
  const payment = buildPayment({ date: '2026-12-20', amount: 40_00, currency: 'USD' });
  const ledgerEntries = [
    { ...invoice, voucherType: 'Sales', debit: 100_00 },
    { ...payment, voucherType: 'Receipt', credit: 40_00 },
  ];
  const account = buildAccount({ invoices: [invoice], payments: [payment] }, { rates });
  const { getReport } = createReportCompany([account], { ledgerEntries, rates });

  const { balances } = await getReport('getLedgerTotals', { filter: CUSTOMER_FILTER });

  expect(balances?.closing).toEqual({ INR: 4980_00 });
});

it('refuses a period that ends before it starts', async () => {
  const period = { startDate: '2026-12-31', endDate: '2026-12-01' };

  await expect(getTotals({ period })).rejects.toMatchObject({ reason: 'invalid-request' });
});
