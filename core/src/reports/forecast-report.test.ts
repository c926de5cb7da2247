import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildAccount, buildInvoice, buildPayment } from '@/test/support/builders';
import { createReportCompany } from '@/test/support/report-company';

import { addDays } from '../dates/calendar-date';
import type { Payment } from '../entities/payment';

const company = createReportCompany([
  buildAccount({
    invoices: [
      buildInvoice({ id: 'overdue', dueDate: '2026-12-01', amount: 1000_00 }),
      buildInvoice({ id: 'day-30', dueDate: '2027-02-07', amount: 2000_00 }),
      buildInvoice({ id: 'day-31', dueDate: '2027-02-08', amount: 4000_00 }),
      buildInvoice({ id: 'dollars', amount: 50_00, currency: 'USD' }),
    ],
  }),
]);

it('totals the first 30 days from tomorrow', async () => {
  const { days } = await company.getReport('getCashForecast', {});

  expect(days[29]).toMatchObject({ date: '2027-02-07', amount: 3000_00, dueAmount: 3000_00 });
});

it("lists a horizon's largest expected payments first", async () => {
  const { horizons } = await company.getReport('getCashForecast', {});

  expect(horizons[0]?.largestPayments).toMatchObject([
    { invoiceId: 'day-30', date: '2027-02-07' },
    { invoiceId: 'overdue', date: '2027-01-09' },
  ]);
});

it('lists an unconverted balance apart', async () => {
  expect((await company.getReport('getCashForecast', {})).unconverted).toEqual({ USD: 50_00 });
});

it.each<[Payment['kind'], string]>([
  ['Receipt', 'history'],
  ['Adjustment', 'dueDates'],
])('after 20 invoices settled by a payment of kind %s, uses the method %s', async (kind, expected) => {
  const invoices = range(20).map((index) => buildInvoice({ id: `INV-${index}`, date: addDays('2026-09-01', index) }));
  const payments = [buildPayment({ kind, date: '2026-11-01', amount: 20_000_00 })];

  const report = await createReportCompany([buildAccount({ invoices, payments })]).getReport('getCashForecast', {});

  expect(report.method).toBe(expected);
});
