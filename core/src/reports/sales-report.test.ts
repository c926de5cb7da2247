import { expect, it } from 'vitest';

import { buildAccount, buildInvoice, buildPayment } from '@/test/support/builders';
import { createReportCompany } from '@/test/support/report-company';

import {
  getSalesChangePercent,
  getTurnover,
  listRecentSalesMonths,
  listTurnoverYears,
  listYearMonths,
} from './sales-report';

const APRIL = { startDate: '2026-04-01', endDate: '2026-04-30' };

const { totals, listRecords } = createReportCompany([
  buildAccount({
    invoices: [
      buildInvoice({ id: 'march', date: '2026-03-31', amount: 1000_00 }),
      buildInvoice({ id: 'april', date: '2026-04-01', amount: 1500_00 }),
      buildInvoice({ id: 'void', date: '2026-04-02', isVoid: true }),
      buildInvoice({ id: 'opening', date: '2026-04-03', kind: 'Opening' }),
      buildInvoice({ id: 'dollars', date: '2026-04-04', amount: 50_00, currency: 'USD' }),
      buildInvoice({ id: 'bounce', date: '2026-04-30', amount: 200_00, kind: 'Reversal' }),
    ],
    payments: [
      buildPayment({ id: 'receipt', date: '2026-04-10', amount: 900_00 }),
      buildPayment({ id: 'tax', date: '2026-04-10', amount: 100_00, kind: 'Adjustment' }),
      buildPayment({ id: 'return', date: '2026-04-12', amount: 300_00, kind: 'CreditNote' }),
    ],
  }),
]);

it('reports sales as invoices less credit notes, with unconverted ones apart', () => {
  expect(getTurnover(totals, ['2026-04']).sales).toEqual({ amount: 1200_00, unconverted: { USD: 50_00 } });
});

it('reports collections as receipts less reversals', () => {
  expect(getTurnover(totals, ['2026-04']).collected).toEqual({ amount: 700_00, unconverted: {} });
});

it('lists the records behind sales', async () => {
  expect(await listRecords({ type: 'sales', ...APRIL })).toMatchObject([
    { entityId: 'april', amount: 1500_00, currency: 'INR' },
    { entityId: 'dollars', amount: 50_00, currency: 'USD' },
    { entityId: 'return', amount: -300_00, currency: 'INR' },
  ]);
});

it('lists the records behind collections', async () => {
  expect(await listRecords({ type: 'collected', ...APRIL })).toMatchObject([
    { entityId: 'receipt', amount: 900_00 },
    { entityId: 'bounce', amount: -200_00 },
  ]);
});

it('starts a financial year in April', () => {
  expect(listTurnoverYears(totals, 'financial')).toEqual(['2026-04', '2025-04']);
});

it('starts a calendar year in January', () => {
  expect(listTurnoverYears(totals, 'calendar')).toEqual(['2026-01']);
});

it('ends the current year at the current month', () => {
  expect(listYearMonths(totals, '2026-04', '2026-06-15')).toEqual(['2026-04', '2026-05', '2026-06']);
});

it('ends recent sales at the last finished month', () => {
  expect(listRecentSalesMonths(totals, '2026-04-20').at(-1)).toBe('2026-03');
});

it('compares sales with the month before', () => {
  expect(getSalesChangePercent(totals, '2026-04')).toBe(20);
});

it('makes no comparison with a month without sales', () => {
  expect(getSalesChangePercent(totals, '2026-03')).toBeNull();
});
