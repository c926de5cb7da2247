import { mapValues, pickBy, sum } from 'es-toolkit';

import { getMonth, type CalendarDate } from '../dates/calendar-date';
import type { Customer } from '../entities/customer';
import type { Sums, Totals } from '../entities/summary';
import type { Amount } from '../money/amounts';
import { getAgeing, OVERDUE_RANGE, sumByDaysLate, type AgeingBucket } from './ageing';
import { addToSums } from './totals';

export interface OpenBalance {
  /** In the base currency. */
  amount: Amount;
  invoiceCount: number;
  /** Balances without an exchange rate, by currency. They are not part of `amount`. */
  unconverted: Sums;
}

export interface Overview {
  receivable: OpenBalance;
  overdue: OpenBalance;
  ageing: Record<AgeingBucket, Amount>;
  collectedThisMonth: Amount;
  /** Null without a paid invoice. */
  avgDaysToPay: number | null;
}

/** Derives the figures of a company, or of one customer, on `today`. */
export function getOverview(totals: Totals, today: CalendarDate): Overview {
  const paidInvoiceCount = sumValues(totals.paidCountByMonth);
  return {
    receivable: getOpenBalance(totals, sumValues),
    overdue: getOpenBalance(totals, (sumsByDueDate) => sumByDaysLate(sumsByDueDate, OVERDUE_RANGE, today)),
    ageing: getAgeing(totals.balanceByDueDate, today),
    collectedThisMonth: totals.collectedByMonth[getMonth(today)] ?? 0,
    avgDaysToPay: paidInvoiceCount > 0 ? sumValues(totals.daysToPayByMonth) / paidInvoiceCount : null,
  };
}

/** Returns what the customer owes after its unallocated credit, which is the figure that the books show. */
export function getNetBalance(customer: Pick<Customer, 'balance' | 'totals'>): Amount {
  return customer.balance - customer.totals.unallocated;
}

/** Returns the balance at the end of the customer's ledger: in `baseCurrency`, and in each currency without a rate. */
export function getCurrentBalances(customer: Customer, baseCurrency: string): Sums {
  if (customer.source === 'Sync') return { [baseCurrency]: customer.closingBalance ?? getNetBalance(customer) };

  const { unconvertedBalances, unconvertedCreditByCurrency } = customer.totals;
  const balances = { [baseCurrency]: getNetBalance(customer), ...mapValues(unconvertedBalances, sumValues) };
  for (const [currency, credit] of Object.entries(unconvertedCreditByCurrency)) addToSums(balances, currency, -credit);
  return balances;
}

export function sumValues(sums: Sums): number {
  return sum(Object.values(sums));
}

function getOpenBalance(totals: Totals, sumEntries: (sumsByDueDate: Sums) => number): OpenBalance {
  return {
    amount: sumEntries(totals.balanceByDueDate),
    invoiceCount: sumEntries(totals.openCountByDueDate),
    unconverted: pickBy(mapValues(totals.unconvertedBalances, sumEntries), (amount) => amount > 0) as Sums,
  };
}
