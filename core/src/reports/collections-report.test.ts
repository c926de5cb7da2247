import { describe, expect, it } from 'vitest';

import { buildAccount, buildInvoice, buildPayment } from '@/test/support/builders';
import { createReportCompany } from '@/test/support/report-company';

import type { AccountDraft } from '../accounts/account';
import { listMonthlyDaysToPay } from './collections-report';

const DECEMBER = { type: 'paid', startDate: '2026-12-01', endDate: '2026-12-31' } as const;

// The current period is 2026-10-11 to 2027-01-08. It opens with 1,000 owed, bills 5,000, and closes with 3,500 owed,
// of which 2,000 is not due.
const company = createReportCompany([
  buildAccount({
    invoices: [
      buildInvoice({ id: 'A', date: '2026-10-01', dueDate: '2026-10-31', amount: 1000_00 }),
      buildInvoice({ id: 'B', date: '2026-11-01', dueDate: '2026-12-01', amount: 3000_00 }),
      buildInvoice({ id: 'C', date: '2027-01-01', dueDate: '2027-01-31', amount: 2000_00 }),
    ],
    payments: [
      buildPayment({ id: 'whole', date: '2026-11-10', amount: 1000_00 }),
      buildPayment({ id: 'part', date: '2026-12-10', amount: 1500_00 }),
    ],
  }),
]);

async function getMetrics(draft: Partial<AccountDraft>) {
  return (await createReportCompany([buildAccount(draft)]).getReport('getCollectionsReport', {})).current;
}

describe('collection metrics', () => {
  it('computes days sales outstanding as 3,500 / 5,000 × 90', async () => {
    const { current } = await company.getReport('getCollectionsReport', {});

    expect(current).toMatchObject({ receivable: 3500_00, sales: 5000_00, daysSalesOutstanding: 63 });
  });

  it('computes the effectiveness index as (6,000 − 3,500) / (6,000 − 2,000)', async () => {
    const { current } = await company.getReport('getCollectionsReport', {});

    expect(current).toMatchObject({ settled: 2500_00, collectible: 4000_00, effectivenessIndex: 63 });
  });

  it('has no effectiveness index for a period in which nothing was due', async () => {
    const { previous } = await company.getReport('getCollectionsReport', {});

    expect(previous).toMatchObject({ period: { endDate: '2026-10-10' }, sales: 1000_00, effectivenessIndex: null });
  });

  it('has no days sales outstanding for a period without sales', async () => {
    const { daysSalesOutstanding } = await getMetrics({ invoices: [buildInvoice({ date: '2025-01-01' })] });

    expect(daysSalesOutstanding).toBeNull();
  });

  it('deducts credit notes from sales', async () => {
    const payments = [buildPayment({ kind: 'CreditNote', amount: 300_00 })];

    expect((await getMetrics({ invoices: [buildInvoice()], payments })).sales).toBe(700_00);
  });

  it.each([
    ['in the period', '2026-10-12'],
    ['before the period', '2026-10-09'],
  ])('counts nothing as settled by a bounced cheque that was received %s', async (_description, date) => {
    const invoices = [
      buildInvoice({ date: '2026-10-01' }),
      buildInvoice({ id: 'bounce', number: 'INV-1', kind: 'Reversal', date: '2026-10-15' }),
    ];

    const metrics = await getMetrics({ invoices, payments: [buildPayment({ date })] });

    expect(metrics).toMatchObject({ collectible: 1000_00, settled: 0, effectivenessIndex: 0 });
  });

  it('lists unconverted sales and balances apart', async () => {
    expect(await getMetrics({ invoices: [buildInvoice({ currency: 'USD' })] })).toMatchObject({
      sales: 0,
      unconvertedSales: { USD: 1000_00 },
      receivable: 0,
      unconvertedReceivable: { USD: 1000_00 },
    });
  });
});

describe('days to payment', () => {
  it('counts an invoice in the month in which it was paid', () => {
    expect(listMonthlyDaysToPay(company.totals)).toEqual([{ month: '2026-11', invoiceCount: 1, daysToPay: 40 }]);
  });

  it('lists an invoice that an adjustment closed a month after its receipt', async () => {
    const payments = [
      buildPayment({ id: 'receipt', date: '2026-11-10', amount: 900_00 }),
      buildPayment({ id: 'tax', date: '2026-12-01', amount: 100_00, kind: 'Adjustment' }),
    ];
    const account = buildAccount({ invoices: [buildInvoice({ date: '2026-11-01' })], payments });

    expect(await createReportCompany([account]).listRecords(DECEMBER)).toMatchObject([{ daysToPay: 30 }]);
  });

  it('lists an invoice in the month in which its bounced cheque was replaced', async () => {
    const account = buildAccount({
      invoices: [
        buildInvoice({ date: '2026-10-01' }),
        buildInvoice({ id: 'bounce', number: 'INV-1', kind: 'Reversal', date: '2026-10-12' }),
      ],
      payments: [buildPayment({ id: 'cheque', date: '2026-10-10' }), buildPayment({ date: '2026-12-05' })],
    });

    const records = await createReportCompany([account]).listRecords(DECEMBER);

    expect(records).toMatchObject([{ entityId: 'INV-1', daysToPay: 65 }]);
  });
});
