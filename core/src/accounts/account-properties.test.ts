import { chunk, sortBy, sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { applyBatches, recordChangesArbitrary } from '@/test/support/account-model';

import type { ReconciledAccount } from './account';
import { getOverview, sumValues } from './overview';

function assertForAccounts(assertAccount: (account: ReconciledAccount) => void) {
  fc.assert(fc.property(recordChangesArbitrary, (changes) => applyBatches([changes]).accounts.forEach(assertAccount)));
}

function sortRecords(account: ReconciledAccount) {
  const { invoices, payments, allocations } = account;
  return {
    ...account,
    invoices: sortBy(invoices, ['id']),
    payments: sortBy(payments, ['id']),
    allocations: sortBy(allocations, ['id']),
  };
}

it('allocations plus unallocated equal the payment', () => {
  assertForAccounts(({ payments, allocations }) => {
    for (const payment of payments) {
      const allocated = sumBy(allocations, ({ paymentId, amount }) => (paymentId === payment.id ? amount : 0));
      expect(payment.unallocated).toBeGreaterThanOrEqual(0);
      expect(allocated + payment.unallocated).toBe(payment.amount);
    }
  });
});

it('a balance lies between 0 and the invoice’s amount', () => {
  assertForAccounts(({ invoices }) => {
    for (const { balance, amount } of invoices) {
      expect(balance).toBeGreaterThanOrEqual(0);
      expect(balance).toBeLessThanOrEqual(amount);
    }
  });
});

it('no invoice stays open beside unallocated money in its currency', () => {
  assertForAccounts(({ invoices, payments }) => {
    const creditCurrencies = payments.filter(({ isUnmatched }) => isUnmatched).map(({ currency }) => currency);
    expect(invoices.filter(({ isOpen, currency }) => isOpen && creditCurrencies.includes(currency))).toEqual([]);
  });
});

it('the summary, kept by differences, equals a recount of the records', () => {
  fc.assert(
    fc.property(fc.array(recordChangesArbitrary, { maxLength: 4 }), (batches) => {
      const { accounts, totals } = applyBatches(batches);
      const invoices = accounts.flatMap((account) => account.invoices).filter(({ isVoid }) => !isVoid);
      const payments = accounts.flatMap((account) => account.payments);
      const sumKind = (kind: string) =>
        sumBy([...invoices, ...payments], (record) => (record.kind === kind ? (record.amountBase ?? 0) : 0));
      const { receivable, ageing } = getOverview(totals, '2027-01-08');

      expect({
        receivable: sum(Object.values(ageing)),
        openCount: receivable.invoiceCount,
        unconverted: sumValues(receivable.unconverted),
        unmatchedCount: totals.unmatchedPaymentCount,
        sales: sumValues(totals.salesByMonth),
        collected: sumValues(totals.collectedByMonth),
      }).toEqual({
        receivable: sumBy(invoices, ({ balanceBase }) => balanceBase ?? 0),
        openCount: invoices.filter(({ balance }) => balance > 0).length,
        unconverted: sumBy(invoices, ({ balance, balanceBase }) => (balanceBase === null ? balance : 0)),
        unmatchedCount: payments.filter(({ unallocated }) => unallocated > 0).length,
        sales: sumKind('Sale') - sumKind('CreditNote'),
        collected: sumKind('Receipt') - sumKind('Reversal'),
      });
    }),
  );
});

it('any order and batching of the same records gives the same result', () => {
  const scenarioArbitrary = recordChangesArbitrary.chain((changes) =>
    fc.record({
      changes: fc.constant(changes),
      shuffled: fc.shuffledSubarray(changes, { minLength: changes.length }),
      batchSize: fc.integer({ min: 1, max: 8 }),
    }),
  );

  fc.assert(
    fc.property(scenarioArbitrary, ({ changes, shuffled, batchSize }) => {
      const expected = applyBatches([changes]);
      const actual = applyBatches(chunk(shuffled, batchSize));

      expect(actual.accounts.map(sortRecords)).toEqual(expected.accounts.map(sortRecords));
      expect(actual.totals).toEqual(expected.totals);
    }),
  );
});
