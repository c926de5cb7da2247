import { partition } from 'es-toolkit';

import { isOverdue } from '../accounts/ageing';
import { getNetBalance } from '../accounts/overview';
import { addToSums } from '../accounts/totals';
import { isRemindable } from '../chasing/disputes';
import type { CalendarDate } from '../dates/calendar-date';
import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import type { Sums } from '../entities/summary';

/** Each figure is by currency, since a customer is asked in the currency of the invoice. */
export interface Dues {
  /** The balances of all open invoices, disputed ones included. */
  invoiced: Sums;
  /** Money received that settles no invoice, as negative amounts. */
  credit: Sums;
  /** How far the books' closing balance exceeds `invoiced` plus `credit`. */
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
  const booksDifference = combineSums([{ [baseCurrency]: difference }]);

  // A difference counts only in the customer's favor: a debit that no invoice explains has no due date.
  const netOverdue = combineSums([
    sumBalances(undisputedInvoices.filter((invoice) => isOverdue(invoice, today))),
    credit,
    difference < 0 ? booksDifference : {},
  ]);
  return {
    invoiced,
    credit,
    booksDifference,
    balance: combineSums([invoiced, credit, booksDifference]),
    disputed: sumBalances(disputedInvoices),
    overdue: Object.fromEntries(Object.entries(netOverdue).filter(([, amount]) => amount > 0)),
  };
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
