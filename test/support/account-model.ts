import {
  addDays,
  addTotals,
  createEmptyTotals,
  mergeAccountChanges,
  reconcileAccount,
  subtractTotals,
  type AccountChange,
  type ReconciledAccount,
} from '@chukta/core';
import fc from 'fast-check';

import { buildAccount, buildContext, buildCustomer, buildInvoice, buildPayment } from './builders';

const CUSTOMER_IDS = ['first', 'second'];

// Few distinct values, so that equal amounts, equal dates and repeated numbers are common.
const amountArbitrary = fc.oneof(fc.constantFrom(0, 100_00, 250_00), fc.integer({ min: 1, max: 500_00 }));
const dateArbitrary = fc.integer({ min: 0, max: 12 }).map((step) => addDays('2026-08-01', step * 15));
const numberArbitrary = fc.constantFrom('A-1', 'A-2', 'A-3', 'A-10');
const commonFields = {
  customerId: fc.constantFrom(...CUSTOMER_IDS),
  date: dateArbitrary,
  amount: amountArbitrary,
  currency: fc.constantFrom('INR', 'INR', 'INR', 'USD'),
  bookedAmountBase: fc.option(fc.integer({ min: 1, max: 5000_00 })),
};

const invoiceArbitrary = fc.record({
  ...commonFields,
  kind: fc.constantFrom('Sale', 'Sale', 'Opening', 'Adjustment', 'Reversal'),
  number: numberArbitrary,
  dueDate: dateArbitrary,
  isVoid: fc.constantFrom(false, false, false, true),
});

const paymentArbitrary = fc.record({
  ...commonFields,
  kind: fc.constantFrom('Receipt', 'Receipt', 'CreditNote', 'Adjustment'),
  reference: fc.option(numberArbitrary, { freq: 2 }),
  invoiceRefs: fc.array(
    fc.record({ number: numberArbitrary, amount: fc.option(amountArbitrary) }, { noNullPrototype: true }),
    { maxLength: 2 },
  ),
});

/** Upserts of invoices and payments. IDs follow the position, so a second sample edits the records of the first. */
export const recordChangesArbitrary: fc.Arbitrary<AccountChange[]> = fc
  .tuple(fc.array(invoiceArbitrary, { maxLength: 12 }), fc.array(paymentArbitrary, { maxLength: 12 }))
  .map(([invoices, payments]) => [
    ...invoices.map((fields, index): AccountChange => {
      const id = `invoice-${index}`;
      return { collection: 'invoices', id, record: buildInvoice({ ...fields, id }) };
    }),
    ...payments.map((fields, index): AccountChange => {
      const id = `payment-${index}`;
      return { collection: 'payments', id, record: buildPayment({ ...fields, id }) };
    }),
  ]);

/** Applies `batches` in turn as the server does, and keeps the company's totals by differences. */
export function applyBatches(
  batches: AccountChange[][],
  initialAccounts: ReconciledAccount[] = CUSTOMER_IDS.map((id) => buildAccount({ customer: buildCustomer({ id }) })),
) {
  const listTotals = (list: ReconciledAccount[]) => list.map(({ customer }) => customer.totals);
  let accounts = initialAccounts;
  let totals = listTotals(accounts).reduce(addTotals, createEmptyTotals());
  for (const batch of batches) {
    totals = listTotals(accounts).reduce(subtractTotals, totals);
    accounts = mergeAccountChanges(accounts, batch).drafts.map((draft) => reconcileAccount(draft, buildContext()));
    totals = listTotals(accounts).reduce(addTotals, totals);
  }
  return { accounts, totals };
}
