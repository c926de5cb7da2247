import { orderBy, sumBy } from 'es-toolkit';

import type { AccountContext } from '../accounts/account';
import { getCurrentBalances } from '../accounts/overview';
import { addToSums } from '../accounts/totals';
import type { Allocation } from '../entities/allocation';
import type { Customer } from '../entities/customer';
import type { LedgerEntry } from '../entities/ledger-entry';
import type { Sums } from '../entities/summary';
import { prorateAmount, type Amount } from '../money/amounts';
import { convertToBase } from '../money/conversion';

export interface BalancedEntry extends LedgerEntry {
  /** What the customer owed after this entry: in the base currency, and in each currency that has no rate. */
  balances: Sums;
  isUnconverted: boolean;
}

type ConversionContext = Pick<AccountContext, 'baseCurrency' | 'rates'>;
type BalanceChange = [currency: string, amount: Amount];

/**
 * Adds running balances to a customer's newest `entries`, newest first. It counts back from today's balance, so a
 * page needs no older entry. `allocations` are those of the foreign-currency payments among `entries`.
 */
export function attachRunningBalances(
  { customer, entries, allocations }: { customer: Customer; entries: LedgerEntry[]; allocations: Allocation[] },
  context: ConversionContext,
): BalancedEntry[] {
  const balances = getCurrentBalances(customer, context.baseCurrency);
  // Within a day a credit counts as later than a debit, so that a sale paid at once shows no negative balance.
  return orderBy(entries, ['date', 'credit'], ['desc', 'desc']).map((entry) => {
    const line = { ...entry, balances: { ...balances }, isUnconverted: convertEntry(entry, context) === null };
    for (const [currency, amount] of listBalanceChanges(entry, allocations, context)) {
      addToSums(balances, currency, -amount);
    }
    return line;
  });
}

function convertEntry(entry: LedgerEntry, { baseCurrency, rates }: ConversionContext): Amount | null {
  return convertToBase({ ...entry, amount: entry.debit + entry.credit, bookedAmountBase: null }, baseCurrency, rates);
}

/** A foreign payment lowers the balance at the rates of the invoices that it settles, and its remainder at its own. */
export function listBalanceChanges(
  entry: LedgerEntry,
  allocations: Allocation[],
  context: ConversionContext,
): BalanceChange[] {
  const { currency, debit, credit } = entry;
  if (currency === context.baseCurrency) return [[currency, debit - credit]];

  const amountBase = convertEntry(entry, context);
  if (credit === 0) return [amountBase === null ? [currency, debit] : [context.baseCurrency, amountBase]];

  const toCredit = (part: Amount, partBase: Amount | null): BalanceChange =>
    partBase === null ? [currency, -part] : [context.baseCurrency, -partBase];
  const ownAllocations = allocations.filter(({ paymentId }) => paymentId === entry.id);
  const remainder = credit - sumBy(ownAllocations, ({ amount }) => amount);
  return [
    ...ownAllocations.map(({ amount, invoiceAmountBase }) => toCredit(amount, invoiceAmountBase)),
    toCredit(remainder, amountBase === null ? null : prorateAmount(amountBase, remainder, credit)),
  ];
}
