import { sumBy } from 'es-toolkit';

import type { Account } from '../accounts/account';
import { getOverview } from '../accounts/overview';
import { addDays, type CalendarDate } from '../dates/calendar-date';
import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import type { PaymentPromise, PromiseStatus, PromiseTerms } from '../entities/payment-promise';
import type { Totals } from '../entities/summary';
import { getUndisputedTotals } from './disputes';

export const MAX_PROMISE_DAYS = 90;
/** The books lag behind the bank, so a payment that is entered after a promise can bear an earlier date. */
const MAX_BACKDATING_DAYS = 7;

export type PromiseRecords = Pick<Account, 'invoices' | 'payments'> & { baseCurrency: string };
type PromiseFields = Pick<Customer, 'promise' | 'promiseStatus'>;
type NewPromise = Omit<PaymentPromise, 'baselineAmount' | 'paidAmount'>;

/** Returns the date of the earliest payment that can count toward a promise made on `createdDate`. */
export function getFirstCountedDate(createdDate: CalendarDate): CalendarDate {
  return addDays(createdDate, -MAX_BACKDATING_DAYS);
}

export function isPromiseDateAllowed(date: CalendarDate, today: CalendarDate, maxDays = MAX_PROMISE_DAYS): boolean {
  return date >= today && date <= addDays(today, maxDays);
}

/** Returns what is overdue and undisputed, or everything undisputed when nothing is overdue. */
export function getSuggestedPromiseAmount(
  customer: Customer,
  baseCurrency: string,
  today: CalendarDate,
): Omit<PromiseTerms, 'date'> {
  const { overdue, receivable } = getOverview(getUndisputedTotals(customer), today);
  const balance = overdue.invoiceCount > 0 ? overdue : receivable;
  const amountsByCurrency = Object.entries({ [baseCurrency]: balance.amount, ...balance.unconverted });
  const [currency, amount] = amountsByCurrency.find(([, value]) => value > 0) ?? [baseCurrency, 0];
  return { amount, currency };
}

export function createPromise(promise: NewPromise, records: PromiseRecords): PaymentPromise {
  return { ...promise, baselineAmount: sumNetPayments(records, promise, promise.createdDate), paidAmount: 0 };
}

/** Returns the status of the latest promise. It is Missed from midnight, before the daily run has stored that. */
export function getPromiseStatus({ promise, promiseStatus }: PromiseFields, today: CalendarDate): PromiseStatus | null {
  if (!promise || !promiseStatus) return null;
  return promiseStatus === 'Open' && promise.date < today ? 'Missed' : promiseStatus;
}

export function hasEverMissedPromise(customer: Customer, today: CalendarDate): boolean {
  const status = getPromiseStatus(customer, today);
  return status === 'Missed' || status === 'PaidLate' || customer.hasMissedEarlierPromise === true;
}

/** Derives what has been paid toward the customer's promise, and its status. Only the daily run makes it Missed. */
export function settlePromise(
  { promise, promiseStatus }: PromiseFields,
  records: PromiseRecords,
  totals: Totals,
): PromiseFields {
  if (!promise || !promiseStatus || promiseStatus === 'Cancelled') return {};

  const sumPaid = (lastDate?: CalendarDate): number =>
    Math.max(0, Math.min(promise.amount, sumNetPayments(records, promise, lastDate) - promise.baselineAmount));
  const paidAmount = sumPaid();
  const updated = { ...promise, paidAmount };
  const wasSettled = promiseStatus === 'Kept' || promiseStatus === 'PaidLate';

  // Later invoices and payments do not reopen a promise. A deleted or bounced payment does.
  if (wasSettled && paidAmount >= promise.paidAmount) return {};
  if (paidAmount < promise.amount && totals.owingCustomerCount > 0) {
    return { promise: updated, promiseStatus: wasSettled ? 'Open' : promiseStatus };
  }
  return { promise: updated, promiseStatus: sumPaid(promise.date) >= paidAmount ? 'Kept' : 'PaidLate' };
}

/** Adds up payments of every kind, so that tax deducted at source counts, and subtracts reversals. */
function sumNetPayments(
  { invoices, payments, baseCurrency }: PromiseRecords,
  promise: NewPromise,
  lastDate?: CalendarDate,
): number {
  const firstDate = getFirstCountedDate(promise.createdDate);

  function getCountedAmount({ date, currency, amount, amountBase }: Invoice | Payment): number {
    if (date < firstDate || (lastDate && date > lastDate)) return 0;
    if (promise.currency === baseCurrency) return amountBase ?? 0;
    return promise.currency === currency ? amount : 0;
  }

  const reversals = invoices.filter(({ kind, isVoid }) => kind === 'Reversal' && !isVoid);
  return sumBy(payments, getCountedAmount) - sumBy(reversals, getCountedAmount);
}
