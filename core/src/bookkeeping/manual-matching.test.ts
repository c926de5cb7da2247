import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { applyEdit } from '@/test/support/account-edits';
import { applyBatches, recordChangesArbitrary } from '@/test/support/account-model';
import { buildAccount, buildInvoice, buildPayment, getBalancesById } from '@/test/support/builders';

import type { ReconciledAccount } from '../accounts/account';
import type { AccountChange } from '../accounts/account-changes';
import type { Allocation } from '../entities/allocation';
import { getPayableAmount } from '../matching/allocation-tracker';
import { planAssignPayment, planRematchPayment, planUndoAllocation } from './manual-matching';

const invoices = [buildInvoice(), buildInvoice({ id: 'INV-2', date: '2026-12-10', amount: 300_00 })];
const paidAccount = buildAccount({
  invoices,
  payments: [buildPayment(), buildPayment({ id: 'other', amount: 300_00 })],
});
const undoneAccount = applyEdit(paidAccount, planUndoAllocation, { paymentId: 'payment', invoiceId: 'INV-1' });
const openAccount = buildAccount({ invoices, payments: [buildPayment({ matchMode: 'Manual' })] });

function assignAmounts(account: ReconciledAccount, amountsByInvoiceId: Record<string, number>, paymentId = 'payment') {
  const assignments = Object.entries(amountsByInvoiceId).map(([invoiceId, amount]) => ({ invoiceId, amount }));
  return applyEdit(account, planAssignPayment, { paymentId, assignments });
}

describe('an undo', () => {
  it('reopens the invoice', () => {
    expect(getBalancesById(undoneAccount)).toEqual({ 'INV-1': 1000_00, 'INV-2': 0 });
  });

  it('locks the customer’s other allocations', () => {
    expect(undoneAccount.allocations).toMatchObject([{ paymentId: 'other', method: 'Auto', isLocked: true }]);
  });
});

describe('an assignment', () => {
  it('spreads a payment across invoices', () => {
    const result = assignAmounts(openAccount, { 'INV-1': 200_00, 'INV-2': 300_00 });

    expect(getBalancesById(result)).toEqual({ 'INV-1': 800_00, 'INV-2': 0 });
  });

  it('adds to the allocation that the payment already has', () => {
    const result = assignAmounts(assignAmounts(openAccount, { 'INV-1': 200_00 }), { 'INV-1': 50_00 });

    expect(result.allocations).toMatchObject([{ amount: 250_00, rule: 'Assigned' }]);
  });

  it.each([
    [{ 'INV-2': 300_01 }, 'allocation-exceeds-balance'],
    [{ 'INV-1': 900_00, 'INV-2': 100_01 }, 'allocation-exceeds-payment'],
  ])('of %o is refused with %s', (amounts, reason) => {
    expect(() => assignAmounts(openAccount, amounts)).toThrow(expect.objectContaining({ reason }));
  });
});

describe('matching automatically again', () => {
  it('matches the payment and clears the locks', () => {
    const { allocations } = applyEdit(undoneAccount, planRematchPayment, { paymentId: 'payment' });

    expect(allocations.map(({ isLocked }) => isLocked)).toEqual([false, false]);
  });

  it('keeps the locks while another payment is Manual', () => {
    const account = buildAccount({
      ...undoneAccount,
      payments: [...undoneAccount.payments, buildPayment({ id: 'third', matchMode: 'Manual' })],
    });

    const { allocations } = applyEdit(account, planRematchPayment, { paymentId: 'payment' });

    expect(allocations.filter(({ isLocked }) => isLocked)).toMatchObject([{ paymentId: 'other' }]);
  });
});

describe('for any account', () => {
  const scenarioArbitrary = recordChangesArbitrary
    .map((changes) => ({ changes, account: applyBatches([changes]).accounts[0]! }))
    .filter(({ account }) => account.allocations.length > 0)
    .chain(({ changes, account }) =>
      fc.record({
        account: fc.constant(account),
        firstBatch: fc.constant(changes),
        allocation: fc.constantFrom(...account.allocations),
        laterBatches: fc.array(recordChangesArbitrary, { maxLength: 3 }),
      }),
    );

  function listMatches(allocations: Allocation[]) {
    return sortBy(allocations, ['id']).map((allocation) => pick(allocation, ['id', 'amount', 'invoiceAmount', 'rule']));
  }

  /** The later batches may change any record but the payment and its invoices, which are sent again as they were. */
  function assertMatchesSurvive(
    account: ReconciledAccount,
    {
      allocation,
      firstBatch,
      laterBatches,
    }: { allocation: Allocation; firstBatch: AccountChange[]; laterBatches: AccountChange[][] },
  ) {
    const listOwn = ({ allocations }: ReconciledAccount) =>
      allocations.filter(({ paymentId }) => paymentId === allocation.paymentId);
    const fixedIds = [allocation.paymentId, ...listOwn(account).map(({ invoiceId }) => invoiceId)];
    const batches = laterBatches.map((batch) => batch.filter(({ id }) => !fixedIds.includes(id)));

    const [synced] = applyBatches([firstBatch, ...batches], [account]).accounts;

    expect(listMatches(listOwn(synced!))).toEqual(listMatches(listOwn(account)));
  }

  it('an undo changes no other allocation', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ account, allocation }) => {
        const { allocations } = applyEdit(account, planUndoAllocation, allocation);

        expect(listMatches([...allocations, allocation])).toEqual(listMatches(account.allocations));
      }),
    );
  });

  it('an undo survives later syncs', () => {
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        assertMatchesSurvive(applyEdit(scenario.account, planUndoAllocation, scenario.allocation), scenario);
      }),
    );
  });

  it('a manual match survives later syncs', () => {
    fc.assert(
      fc.property(scenarioArbitrary, fc.nat(), fc.nat(), (scenario, invoiceSeed, amountSeed) => {
        const undone = applyEdit(scenario.account, planUndoAllocation, scenario.allocation);
        const payment = undone.payments.find(({ id }) => id === scenario.allocation.paymentId)!;
        const candidates = undone.invoices
          .map((invoice) => ({
            id: invoice.id,
            limit: Math.min(payment.unallocated, getPayableAmount(invoice, payment.currency, 'INR')),
          }))
          .filter(({ limit }) => limit > 0);
        // Undoing less than a hundredth of a foreign invoice’s currency opens nothing.
        fc.pre(candidates.length > 0);
        const { id, limit } = candidates[invoiceSeed % candidates.length]!;

        assertMatchesSurvive(assignAmounts(undone, { [id]: 1 + (amountSeed % limit) }, payment.id), scenario);
      }),
    );
  });
});
