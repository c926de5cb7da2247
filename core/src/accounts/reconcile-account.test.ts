import { describe, expect, it } from 'vitest';

import { buildAccount, buildContext, buildInvoice, buildPayment } from '@/test/support/builders';

import { getOverview } from './overview';
import { reconcileAccount } from './reconcile-account';

const TODAY = '2027-01-08';

function computeOverview(draft: Parameters<typeof buildAccount>[0]) {
  return getOverview(buildAccount(draft).customer.totals, TODAY);
}

describe('an invoice’s derived fields', () => {
  it.each([
    [0, 'Open'],
    [400_00, 'PartPaid'],
    [1000_00, 'Paid'],
  ])('has, with %i of 100000 paid, the status %s', (amount, status) => {
    const account = buildAccount({ invoices: [buildInvoice()], payments: [buildPayment({ amount })] });

    expect(account.invoices).toMatchObject([{ status }]);
  });

  it('is paid on the date of its final allocation', () => {
    const payments = [
      buildPayment({ id: 'last', date: '2026-12-20', amount: 600_00 }),
      buildPayment({ id: 'first', date: '2026-12-05', amount: 400_00 }),
    ];

    expect(buildAccount({ invoices: [buildInvoice()], payments }).invoices).toMatchObject([{ paidDate: '2026-12-20' }]);
  });

  it('takes the company’s credit days when it has no due date', () => {
    const account = buildAccount({ invoices: [buildInvoice({ isDueDateDefault: true })] }, { defaultCreditDays: 30 });

    expect(account.invoices).toMatchObject([{ dueDate: '2026-12-31' }]);
  });

  it('gets no allocation when matching is off', () => {
    const draft = { ...buildAccount(), invoices: [buildInvoice()], payments: [buildPayment()] };

    expect(reconcileAccount(draft, buildContext(), false).allocations).toEqual([]);
  });
});

describe('an account’s totals', () => {
  it('counts an invoice due today as not due', () => {
    const { ageing } = computeOverview({
      invoices: [
        buildInvoice({ id: 'A', amount: 100_00, dueDate: TODAY }),
        buildInvoice({ id: 'B', amount: 100_00, dueDate: '2027-01-23' }),
      ],
    });

    expect(ageing).toMatchObject({ notDue: 200_00, days1To30: 0 });
  });

  it('puts an opening debit without a due date in a bucket', () => {
    const opening = buildInvoice({
      id: 'B',
      kind: 'Opening',
      date: '2026-04-01',
      amount: 500_00,
      isDueDateDefault: true,
    });

    expect(computeOverview({ invoices: [buildInvoice(), opening] })).toMatchObject({
      receivable: { amount: 1500_00 },
      ageing: { notDue: 0, days1To30: 0, days31To60: 1000_00, days61To90: 0, over90: 500_00 },
    });
  });

  it('settles with tax deducted at source, and does not count the tax as collected', () => {
    const overview = computeOverview({
      invoices: [buildInvoice({ amount: 1_00_000_00 })],
      payments: [
        buildPayment({ amount: 90_000_00 }),
        buildPayment({ id: 'tax', kind: 'Adjustment', amount: 10_000_00 }),
      ],
    });

    expect(overview).toMatchObject({ receivable: { amount: 0 }, collectedThisMonth: 90_000_00 });
  });

  it('owes a bounced cheque from its original due date, and counts nothing as collected', () => {
    const { totals } = buildAccount({
      invoices: [
        buildInvoice({ amount: 5000_00 }),
        buildInvoice({
          id: 'bounce',
          kind: 'Reversal',
          number: 'INV-1',
          date: '2027-01-07',
          dueDate: '2026-12-01',
          amount: 5000_00,
        }),
        buildInvoice({ id: 'charge', kind: 'Adjustment', date: '2027-01-07', amount: 300_00 }),
      ],
      payments: [buildPayment({ amount: 5000_00, reference: 'INV-1' })],
    }).customer;

    expect([totals.balanceByDueDate, totals.collectedByMonth]).toEqual([
      { '2026-12-01': 5000_00, '2027-01-07': 300_00 },
      {},
    ]);
  });

  it('subtracts credit notes from sales', () => {
    const { totals } = buildAccount({
      invoices: [buildInvoice()],
      payments: [buildPayment({ kind: 'CreditNote', date: '2026-12-09', amount: 200_00 })],
    }).customer;

    expect(totals.salesByMonth).toEqual({ '2026-12': 800_00 });
  });

  it('lists an unconverted amount beside the total', () => {
    const { overdue } = computeOverview({
      invoices: [buildInvoice(), buildInvoice({ id: 'B', currency: 'USD', amount: 2400_00 })],
    });

    expect(overdue).toEqual({ amount: 1000_00, invoiceCount: 2, unconverted: { USD: 2400_00 } });
  });
});
