import { differenceBy } from 'es-toolkit';

import type { Account } from '../accounts/account';
import type { AccountChange } from '../accounts/account-changes';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { prorateAmount, type Amount } from '../money/amounts';

const ID_SUFFIX = '-balancing';

/** True for the Adjustment that is derived from an invoice's `statedBalance`. Users neither edit nor delete it. */
export function isBalancingAdjustment({ id }: Pick<Payment, 'id'>): boolean {
  return id.endsWith(ID_SUFFIX);
}

/** It takes the invoice's date, so that it never becomes the `paidDate` that a score reads. */
export function createBalancingAdjustment(invoice: Invoice, amount: Amount): Payment {
  const amountBase = invoice.amountBase === null ? null : prorateAmount(invoice.amountBase, amount, invoice.amount);
  return {
    id: `${invoice.id}${ID_SUFFIX}`,
    companyId: invoice.companyId,
    customerId: invoice.customerId,
    customerName: invoice.customerName,
    externalRef: null,
    kind: 'Adjustment',
    date: invoice.date,
    amount,
    currency: invoice.currency,
    bookedAmountBase: amountBase,
    amountBase,
    reference: invoice.number,
    invoiceRefs: [{ number: invoice.number, amount }],
    matchMode: 'Auto',
    unallocated: amount,
    isUnmatched: true,
  };
}

/** Returns the changes that keep one ledger entry for each balancing Adjustment. */
export function listBalancingLedgerChanges(before: Account[], after: Account[]): AccountChange[] {
  const [stored, derived] = [listAdjustments(before), listAdjustments(after)];
  const removed = differenceBy(stored, derived, ({ id }) => id);
  const changed = differenceBy(derived, stored, ({ id, customerId, date, amount, currency, reference }) =>
    [id, customerId, date, amount, currency, reference].join(),
  );
  return [
    ...removed.map(({ id }): AccountChange => ({ collection: 'ledgerEntries', id, record: null })),
    ...changed.map(toLedgerChange),
  ];
}

function listAdjustments(accounts: Account[]): Payment[] {
  return accounts.flatMap(({ payments }) => payments.filter(isBalancingAdjustment));
}

function toLedgerChange({ id, companyId, customerId, date, amount, currency, reference }: Payment): AccountChange {
  const entry = { id, companyId, customerId, date, currency, externalRef: null, voucherType: 'Adjustment' };
  return {
    collection: 'ledgerEntries',
    id,
    record: { ...entry, debit: 0, credit: amount, narration: reference ?? '' },
  };
}
