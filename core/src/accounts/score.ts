import { clamp, meanBy, median, partition, sortBy, sumBy } from 'es-toolkit';

import { addDays, countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import type { Customer } from '../entities/customer';
import type { CustomerScore, Grade } from '../entities/customer-score';
import type { Invoice } from '../entities/invoice';
import { getDaysLate } from './ageing';
import type { HistoryEntry } from './payment-history';

export const MIN_PAID_INVOICE_COUNT = 3;

export function getProbabilityToPay(avgDaysLate: number, over90Share: number): number {
  return Math.round(100 - clamp(Math.max(avgDaysLate, 0) * 1.5 + over90Share * 40, 0, 100));
}

export function getGrade(probabilityToPay: number): Grade {
  if (probabilityToPay >= 80) return 'A';
  if (probabilityToPay >= 60) return 'B';
  return probabilityToPay >= 40 ? 'C' : 'D';
}

export function getDaysToPay(invoice: HistoryEntry): number {
  return countDaysBetween(invoice.date, invoice.paidDate);
}

export function computeScore(
  customerId: string,
  invoices: Invoice[],
  history: HistoryEntry[],
  today: CalendarDate,
): CustomerScore {
  const hasEnoughHistory = history.length >= MIN_PAID_INVOICE_COUNT;
  const avgDaysLate = hasEnoughHistory ? meanBy(history, (invoice) => getDaysLate(invoice, invoice.paidDate)) : 0;

  const openInvoices = invoices.filter(({ isOpen }) => isOpen);
  const [over90Invoices, otherInvoices] = partition(openInvoices, (invoice) => getDaysLate(invoice, today) > 90);
  const balance = sumBalances(openInvoices);
  const over90Share = balance > 0 ? sumBalances(over90Invoices) / balance : 0;
  const probabilityToPay = getProbabilityToPay(avgDaysLate, over90Share);
  const nextDueDate = otherInvoices.map(({ dueDate }) => dueDate).sort()[0];

  return {
    id: customerId,
    customerId,
    paidInvoiceCount: history.length,
    probabilityToPay,
    avgDaysToPay: history.length > 0 ? meanBy(history, getDaysToPay) : null,
    avgDaysLate,
    over90Share,
    grade: hasEnoughHistory ? getGrade(probabilityToPay) : null,
    computedAt: today,
    rescoreDate: nextDueDate ? addDays(nextDueDate, 91) : null,
  };
}

/** Compares the latest paid invoices with the earlier ones. Medians keep one disputed invoice from making a trend. */
export function computePaymentTrend(history: HistoryEntry[]): Pick<Customer, 'recentDaysLate' | 'slowdownDays'> {
  if (history.length < 2 * MIN_PAID_INVOICE_COUNT) return { recentDaysLate: null, slowdownDays: null };

  const daysLate = sortBy(history, ['paidDate', 'dueDate']).map((invoice) => getDaysLate(invoice, invoice.paidDate));
  const recentDaysLate = Math.floor(median(daysLate.slice(-MIN_PAID_INVOICE_COUNT)));
  const earlierDaysLate = Math.floor(median(daysLate.slice(0, -MIN_PAID_INVOICE_COUNT)));
  return { recentDaysLate, slowdownDays: recentDaysLate - earlierDaysLate };
}

function sumBalances(invoices: Invoice[]): number {
  return sumBy(invoices, ({ balanceBase }) => balanceBase ?? 0);
}
