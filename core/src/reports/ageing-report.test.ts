import { describe, expect, it } from 'vitest';

import { buildAccount, buildCustomer, buildInvoice, buildPayment } from '@/test/support/builders';
import { createReportCompany } from '@/test/support/report-company';

import type { AccountDraft } from '../accounts/account';

async function getTotalAsOf(asOfDate: string, draft: Partial<AccountDraft>) {
  const { getReport } = createReportCompany([buildAccount(draft)]);
  return (await getReport('getAgeingReport', { asOfDate, rowRange: null })).total;
}

const company = createReportCompany([
  buildAccount({
    invoices: [
      buildInvoice({ id: 'due-today', date: '2027-01-08', amount: 100_00 }),
      buildInvoice({ id: 'day-90', date: '2026-10-10', amount: 200_00 }),
    ],
  }),
  buildAccount({
    customer: buildCustomer({ id: 'lotus', name: 'Lotus Interiors' }),
    invoices: [buildInvoice({ id: 'day-91', customerId: 'lotus', date: '2026-10-09', amount: 400_00 })],
  }),
]);

describe('current ageing', () => {
  it('totals each bucket', async () => {
    const { total } = await company.getReport('getAgeingReport', { asOfDate: null, rowRange: null });

    expect(total.buckets).toEqual({ notDue: 100_00, days1To30: 0, days31To60: 0, days61To90: 200_00, over90: 400_00 });
  });

  it('lists the largest debtor first', async () => {
    const { rows } = await company.getReport('getAgeingReport', { asOfDate: null, rowRange: null });

    expect(rows).toMatchObject([
      { name: 'Lotus Interiors', amount: 400_00 },
      { name: 'Kaveri Hardware', amount: 300_00 },
    ]);
  });

  it('returns a page of rows with the total of all rows', async () => {
    const report = await company.getReport('getAgeingReport', { asOfDate: null, rowRange: { offset: 1, limit: 1 } });

    expect(report).toMatchObject({ total: { amount: 700_00 }, rows: [{ name: 'Kaveri Hardware' }] });
  });

  it('lists a customer who owes only an unconverted amount', async () => {
    const { getReport } = createReportCompany([buildAccount({ invoices: [buildInvoice({ currency: 'USD' })] })]);

    const { rows } = await getReport('getAgeingReport', { asOfDate: null, rowRange: null });

    expect(rows).toMatchObject([{ amount: 0, unconverted: { USD: 1000_00 } }]);
  });
});

describe.each([null, '2027-01-08'])('the invoices behind ageing with asOfDate %s', (asOfDate) => {
  it.each([
    ['notDue', 'due-today'],
    ['days61To90', 'day-90'],
    ['over90', 'day-91'],
  ] as const)('are limited to the bucket %s', async (bucket, entityId) => {
    expect(await company.listRecords({ type: 'open', asOfDate, bucket })).toMatchObject([{ entityId }]);
  });

  it('are limited to a customer', async () => {
    expect(await company.listRecords({ type: 'open', asOfDate, customerId: 'lotus' })).toMatchObject([
      { entityId: 'day-91' },
    ]);
  });
});

describe('ageing as of a past date', () => {
  const paidOnFifthOfJanuary = {
    invoices: [buildInvoice({ dueDate: '2026-12-15', amount: 1000_00 })],
    payments: [buildPayment({ date: '2027-01-05', amount: 1000_00 })],
  };

  it('ages an invoice that was paid after the date', async () => {
    const total = await getTotalAsOf('2026-12-31', paidOnFifthOfJanuary);

    expect(total).toMatchObject({ amount: 1000_00, buckets: { days1To30: 1000_00 } });
  });

  it("lists a customer's invoice that was paid after the date", async () => {
    const { listRecords } = createReportCompany([buildAccount(paidOnFifthOfJanuary)]);

    const records = await listRecords({ type: 'open', asOfDate: '2026-12-31', customerId: 'customer' });

    expect(records).toMatchObject([{ amount: 1000_00 }]);
  });

  it('leaves out an invoice that was paid on the date', async () => {
    expect(await getTotalAsOf('2027-01-05', paidOnFifthOfJanuary)).toMatchObject({ amount: 0 });
  });

  it('leaves out an invoice that was issued after the date', async () => {
    expect(await getTotalAsOf('2026-11-30', paidOnFifthOfJanuary)).toMatchObject({ amount: 0 });
  });

  it('deducts only the part payments made by the date', async () => {
    const payments = [
      buildPayment({ id: 'before', date: '2026-12-20', amount: 300_00 }),
      buildPayment({ id: 'after', date: '2027-01-02', amount: 200_00 }),
    ];

    expect(await getTotalAsOf('2026-12-31', { invoices: [buildInvoice()], payments })).toMatchObject({
      amount: 700_00,
    });
  });

  it('counts an advance as unallocated until its invoice is issued', async () => {
    const draft = {
      invoices: [buildInvoice({ date: '2027-01-02' })],
      payments: [buildPayment({ date: '2026-12-01' })],
    };

    expect(await getTotalAsOf('2026-12-31', draft)).toMatchObject({ amount: 0, unallocated: 1000_00 });
  });

  it('keeps an unconverted balance out of the total', async () => {
    const draft = { invoices: [buildInvoice({ currency: 'USD' })], payments: [buildPayment({ currency: 'USD' })] };

    expect(await getTotalAsOf('2026-12-31', draft)).toMatchObject({ amount: 0, unconverted: { USD: 1000_00 } });
  });
});
