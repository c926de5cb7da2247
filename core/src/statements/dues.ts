import { partition } from 'es-toolkit';

import { isOverdue } from '../accounts/ageing';
import { getNetBalance } from '../accounts/overview';
import { addToSums } from '../accounts/totals';
import { isRemindable } from '../chasing/disputes';
import type { CalendarDate } from '../dates/calendar-date';
import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import type { Sums } from '../entities/summary';
import { prorateAmount } from '../money/amounts';

/** Each figure is by currency, since a customer is asked in the currency of the invoice. */
export interface Dues {
  /** The balances of all open invoices, disputed ones included. */
  invoiced: Sums;
  /** Money received that settles no invoice, as negative amounts. */
  credit: Sums;
  /** How far the books' closing balance exceeds `invoiced` plus `credit`. Empty when they cannot be compared. */
  booksDifference: Sums;
  /** The sum of the three figures above, which is what the books show. */
  balance: Sums;
  disputed: Sums;
  /** What the customer may be asked to pay now. */
  overdue: Sums;
}

export function getDues(
  customer: Customer,
  openInvoices: Invoice[],
  { baseCurrency, today }: { baseCurrency: string; today: CalendarDate },
): Dues {
  const [undisputedInvoices, disputedInvoices] = partition(openInvoices, isRemindable);
  const invoiced = sumBalances(openInvoices);
  const credit = getCredit(customer, baseCurrency);
  const difference = customer.closingBalance === null ? 0 : customer.closingBalance - getNetBalance(customer);
  const booksDifference = combineSums([{ [baseCurrency]: isClosingBalanceComparable(customer) ? difference : 0 }]);

  const overdueInvoices = undisputedInvoices.filter((invoice) => isOverdue(invoice, today));
  // A difference counts only in the customer's favor: a debit that no invoice explains has no due date.
  const deductions = combineSums([credit, { [baseCurrency]: Math.min(difference, 0) }]);
  return {
    invoiced,
    credit,
    booksDifference,
    balance: combineSums([invoiced, credit, booksDifference]),
    disputed: sumBalances(disputedInvoices),
    overdue: getPayableAmounts(overdueInvoices, deductions, baseCurrency),
  };
}

/**
 * An imported closing balance lacks the records entered since its file. A synced one includes the unconverted records,
 * which a difference would count a second time.
 */
function isClosingBalanceComparable({ source, totals }: Customer): boolean {
  const unconvertedCurrencies = Object.keys({ ...totals.unconvertedBalances, ...totals.unconvertedCreditByCurrency });
  return source === 'Sync' && unconvertedCurrencies.length === 0;
}

/**
 * Returns the positive amounts that remain of `invoices` after the negative `deductions`. A surplus in the base
 * currency also lowers converted invoices, in their order and each at its own rate, as a payment would.
 */
function getPayableAmounts(invoices: Invoice[], deductions: Sums, baseCurrency: string): Sums {
  const amounts = combineSums([sumBalances(invoices), deductions]);
  let surplus = Math.max(-(amounts[baseCurrency] ?? 0), 0);
  for (const { currency, balance, balanceBase } of invoices) {
    if (currency === baseCurrency || !balanceBase) continue;
    const deductedBase = Math.min(surplus, balanceBase);
    addToSums(amounts, currency, -prorateAmount(balance, deductedBase, balanceBase));
    surplus -= deductedBase;
  }
  return Object.fromEntries(Object.entries(amounts).filter(([, amount]) => amount > 0));
}

function getCredit({ totals }: Customer, baseCurrency: string): Sums {
  const amounts = { ...totals.unconvertedCreditByCurrency, [baseCurrency]: totals.unallocated };
  return combineSums(Object.entries(amounts).map(([currency, amount]) => ({ [currency]: -amount })));
}

function sumBalances(invoices: Invoice[]): Sums {
  return combineSums(invoices.map(({ currency, balance }) => ({ [currency]: balance })));
}

function combineSums(terms: Sums[]): Sums {
  const sums: Sums = {};
  for (const [currency, amount] of terms.flatMap((term) => Object.entries(term))) addToSums(sums, currency, amount);
  return sums;
}
