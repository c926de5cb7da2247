import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  buildAccount,
  buildAllocation,
  buildContext,
  buildInvoice,
  buildPayment,
  getBalancesById,
} from '@/test/support/builders';

import type { Account } from '../accounts/account';
import { reconcileAccount } from '../accounts/reconcile-account';
import { isBalancingAdjustment } from './balancing-adjustment';

/** An invoice of 1,000 for which a file stated `balance` on 6 January. */
function buildStatedInvoice(id: string, balance: number, sameDayPaymentIds: string[] = []) {
  return buildInvoice({ id, statedBalance: { amount: balance, date: '2027-01-06', sameDayPaymentIds } });
}

function summarizeAccount(account: Account) {
  return {
    ...getBalancesById(account),
    adjustments: account.payments.filter(isBalancingAdjustment).map(({ amount }) => amount),
  };
}

it('turns the part paid without a date into one Adjustment', () => {
  expect(summarizeAccount(buildAccount({ invoices: [buildStatedInvoice('A', 600_00)] }))).toEqual({
    A: 600_00,
    adjustments: [400_00],
  });
});

it('counts the Adjustment toward neither collections nor payment history', () => {
  const { totals } = buildAccount({ invoices: [buildStatedInvoice('A', 0)] }).customer;

  expect([totals.collectedByMonth, totals.paidCountByMonth]).toEqual([{}, {}]);
});

it('lowers a stored Adjustment by a payment dated before the import', () => {
  const account = buildAccount({ invoices: [buildStatedInvoice('A', 600_00)] });
  const payments = [...account.payments, buildPayment({ amount: 300_00 })];

  expect(summarizeAccount(reconcileAccount({ ...account, payments }, buildContext()))).toEqual({
    A: 600_00,
    adjustments: [100_00],
  });
});

it.each([
  ['after the import', '2027-01-07', [], 200_00],
  ['on the day of the import and entered after it', '2027-01-06', [], 200_00],
  ['on the day of the import and entered before it', '2027-01-06', ['payment'], 600_00],
])('counts once a payment dated %s', (_description, date, sameDayPaymentIds, expectedBalance) => {
  const account = buildAccount({
    invoices: [buildStatedInvoice('A', 600_00, sameDayPaymentIds)],
    payments: [buildPayment({ date, amount: 400_00 })],
  });

  expect(account.customer.balance).toBe(expectedBalance);
});

it('applies a typed payment to the invoice that it names, though the books lack it', () => {
  const account = buildAccount({
    invoices: [buildStatedInvoice('A', 0), buildStatedInvoice('B', 1000_00)],
    payments: [buildPayment({ reference: 'B' })],
  });

  expect(getBalancesById(account)).toEqual({ A: 0, B: 0 });
});

it('leaves a payment with the typed invoice of its amount', () => {
  const account = buildAccount({
    invoices: [buildStatedInvoice('A', 0), buildInvoice({ id: 'typed', amount: 700_00 })],
    payments: [buildPayment({ amount: 700_00 })],
  });

  expect(getBalancesById(account)).toEqual({ A: 0, typed: 0 });
});

it('lets a user assign a credit that the file shows as unused', () => {
  const account = buildAccount({
    invoices: [buildStatedInvoice('A', 600_00)],
    payments: [buildPayment({ externalRef: 'credit', amount: 150_00, unusedAmount: 150_00, matchMode: 'Manual' })],
    allocations: [buildAllocation({ invoiceId: 'A', amount: 150_00 })],
  });

  expect(summarizeAccount(account)).toEqual({ A: 450_00, adjustments: [400_00] });
});

it('fills the paid part of a foreign invoice with a base-currency payment', () => {
  const account = buildAccount({
    invoices: [{ ...buildStatedInvoice('A', 600_00), currency: 'USD', bookedAmountBase: 80_000_00 }],
    payments: [buildPayment({ externalRef: 'receipt', amount: 24_000_00 })],
  });

  expect(summarizeAccount(account)).toEqual({ A: 600_00, adjustments: [100_00] });
});

it('ends every invoice at its stated balance, whichever earlier payments the files hold', () => {
  const paymentArbitrary = fc.record({
    amount: fc.integer({ min: 1, max: 1500_00 }),
    reference: fc.constantFrom(null, 'I0', 'I1', 'I9'),
  });
  fc.assert(
    fc.property(fc.array(fc.nat(1000_00), { minLength: 1 }), fc.array(paymentArbitrary), (balances, paymentFields) => {
      const account = buildAccount({
        invoices: balances.map((balance, index) => buildStatedInvoice(`I${index}`, balance)),
        payments: paymentFields.map((fields, index) =>
          buildPayment({ ...fields, id: `P${index}`, externalRef: `P${index}` }),
        ),
      });

      const paidAmount = sumBy(balances, (balance) => 1000_00 - balance);
      expect(account.invoices.map(({ balance }) => balance)).toEqual(balances);
      expect(account.customer.totals.unallocated).toBe(
        Math.max(0, sumBy(paymentFields, ({ amount }) => amount) - paidAmount),
      );
    }),
  );
});
