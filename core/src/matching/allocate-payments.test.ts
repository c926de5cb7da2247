import { describe, expect, it } from 'vitest';

import { buildAccount, buildAllocation, buildInvoice, buildPayment, getBalancesById } from '@/test/support/builders';

const older = buildInvoice({ id: 'older', date: '2026-01-01', amount: 700_00 });
const newer = buildInvoice({ id: 'newer', date: '2026-02-01', amount: 500_00 });
const invoices = [newer, older];

describe('matching without a reference', () => {
  it('prefers an exact amount to the oldest invoice', () => {
    const account = buildAccount({ invoices, payments: [buildPayment({ amount: 500_00 })] });

    expect(account.allocations).toMatchObject([{ invoiceId: 'newer', rule: 'ExactAmount' }]);
  });

  it('takes the oldest of several exact matches', () => {
    const account = buildAccount({
      invoices: [newer, { ...older, amount: 500_00 }],
      payments: [buildPayment({ amount: 500_00 })],
    });

    expect(account.allocations).toMatchObject([{ invoiceId: 'older' }]);
  });

  it('matches an exact amount against what an earlier payment left', () => {
    const payments = [buildPayment({ id: 'first', amount: 200_00 }), buildPayment({ id: 'second', amount: 500_00 })];

    const account = buildAccount({ invoices, payments });

    expect(account.allocations[1]).toMatchObject({ invoiceId: 'older', rule: 'ExactAmount' });
  });

  it('allocates oldest first when no amount matches', () => {
    const account = buildAccount({ invoices, payments: [buildPayment({ amount: 800_00 })] });

    expect(getBalancesById(account)).toEqual({ older: 0, newer: 400_00 });
  });

  it('ignores an exact amount on an invoice dated after the payment', () => {
    const account = buildAccount({ invoices, payments: [buildPayment({ date: '2026-01-15', amount: 500_00 })] });

    expect(account.allocations).toMatchObject([{ invoiceId: 'older', rule: 'OldestFirst' }]);
  });

  it('applies an advance to a later invoice, on that invoice’s date', () => {
    const account = buildAccount({ invoices, payments: [buildPayment({ date: '2025-12-01', amount: 100_00 })] });

    expect(account.allocations).toMatchObject([{ invoiceId: 'older', rule: 'Advance', date: '2026-01-01' }]);
  });

  it('leaves an overpayment unallocated', () => {
    const account = buildAccount({ invoices, payments: [buildPayment({ amount: 1500_00 })] });

    expect(account.payments).toMatchObject([{ unallocated: 300_00, isUnmatched: true }]);
  });

  it('allocates nothing to a void invoice', () => {
    const account = buildAccount({ invoices: [buildInvoice({ isVoid: true })], payments: [buildPayment()] });

    expect(account.allocations).toEqual([]);
  });
});

describe('matching around a user’s choices', () => {
  const payments = [buildPayment({ amount: 400_00, matchMode: 'Manual' })];
  const allocations = [buildAllocation({ invoiceId: 'newer', amount: 400_00 })];

  it('skips a Manual payment', () => {
    expect(buildAccount({ invoices, payments }).allocations).toEqual([]);
  });

  it('keeps a Manual allocation', () => {
    expect(getBalancesById(buildAccount({ invoices, payments, allocations }))).toEqual({
      older: 700_00,
      newer: 100_00,
    });
  });

  it('keeps a locked Auto allocation', () => {
    const account = buildAccount({
      invoices,
      payments: [buildPayment({ amount: 400_00 })],
      allocations: [buildAllocation({ invoiceId: 'newer', amount: 400_00, method: 'Auto', isLocked: true })],
    });

    expect(getBalancesById(account)).toEqual({ older: 700_00, newer: 100_00 });
  });

  it('shrinks a Manual allocation with its invoice', () => {
    const account = buildAccount({ invoices: [{ ...newer, amount: 150_00 }], payments, allocations });

    expect(account.allocations).toMatchObject([{ amount: 150_00, method: 'Manual' }]);
  });

  it('drops a Manual allocation whose invoice is deleted', () => {
    expect(buildAccount({ invoices: [older], payments, allocations }).allocations).toEqual([]);
  });
});

describe('matching across currencies', () => {
  const dollarInvoice = buildInvoice({ currency: 'USD', amount: 100_00, bookedAmountBase: 8300_00 });

  it('settles an invoice that is paid in its currency at another rate', () => {
    const payment = buildPayment({ currency: 'USD', amount: 100_00, bookedAmountBase: 8200_00 });

    const account = buildAccount({ invoices: [dollarInvoice], payments: [payment] });

    expect(account.invoices).toMatchObject([{ status: 'Paid', balanceBase: 0 }]);
  });

  it('applies a base-currency payment at the invoice’s rate', () => {
    const account = buildAccount({ invoices: [dollarInvoice], payments: [buildPayment({ amount: 4150_00 })] });

    expect(account.invoices).toMatchObject([{ balance: 50_00, balanceBase: 4150_00 }]);
  });

  it('keeps the base balance equal to the books when the foreign balance is rounded', () => {
    const account = buildAccount({ invoices: [dollarInvoice], payments: [buildPayment({ amount: 1000_00 })] });

    expect(account.invoices).toMatchObject([{ balance: 87_95, balanceBase: 7300_00 }]);
  });

  it('does not apply a base-currency payment to an unconverted invoice', () => {
    const account = buildAccount({ invoices: [buildInvoice({ currency: 'USD' })], payments: [buildPayment()] });

    expect(account.allocations).toEqual([]);
  });

  it('does not apply a foreign payment to a base-currency invoice', () => {
    const payment = buildPayment({ currency: 'USD', amount: 10_00, bookedAmountBase: 830_00 });

    expect(buildAccount({ invoices, payments: [payment] }).allocations).toEqual([]);
  });
});
