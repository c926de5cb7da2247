import { getLaterDate, type CalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import { normalizeInvoiceNumber } from '../matching/invoice-number-index';
import { countDatedUpTo, sortOldestFirst } from '../matching/record-order';
import type { Account } from './account';

export type PaidInvoice = Invoice & { paidDate: CalendarDate };
export type HistoryEntry = Pick<PaidInvoice, 'date' | 'dueDate' | 'paidDate'>;

/**
 * Sets `historyDate` on the invoices that show how the customer pays: paid sales that received money and were not due
 * before their own date. A sale that a Reversal names is paid only when, and on the date that, the Reversal is.
 */
export function setHistoryDates(account: Pick<Account, 'invoices' | 'payments' | 'allocations'>): void {
  const receiptIds = new Set(account.payments.filter(({ kind }) => kind === 'Receipt').map(({ id }) => id));
  const invoiceIdsWithReceipt = new Set(
    account.allocations.filter(({ paymentId }) => receiptIds.has(paymentId)).map(({ invoiceId }) => invoiceId),
  );
  const sales = account.invoices.filter(({ kind }) => kind === 'Sale');
  for (const sale of sales) {
    sale.historyDate = invoiceIdsWithReceipt.has(sale.id) && sale.dueDate >= sale.date ? sale.paidDate : null;
  }
  for (const { reversal, sale } of listReversedSales(account.invoices, sales)) {
    sale.historyDate = sale.historyDate && reversal.paidDate && getLaterDate(sale.historyDate, reversal.paidDate);
  }
}

export function listHistoryEntries(invoices: Invoice[]): HistoryEntry[] {
  return invoices.flatMap(({ date, dueDate, historyDate }) =>
    historyDate ? { date, dueDate, paidDate: historyDate } : [],
  );
}

/** A Reversal names the latest sale with its number that is dated up to it. */
function listReversedSales(invoices: Invoice[], sales: Invoice[]): { reversal: Invoice; sale: Invoice }[] {
  const reversals = invoices.filter(({ kind, isVoid }) => kind === 'Reversal' && !isVoid);
  const salesByNumber = new Map(reversals.map(({ number }) => [normalizeInvoiceNumber(number), [] as Invoice[]]));
  const namedSales = sales.filter(({ number }) => salesByNumber.has(normalizeInvoiceNumber(number)));
  for (const sale of sortOldestFirst(namedSales)) salesByNumber.get(normalizeInvoiceNumber(sale.number))?.push(sale);

  return reversals.flatMap((reversal) => {
    const candidates = salesByNumber.get(normalizeInvoiceNumber(reversal.number)) ?? [];
    const sale = candidates[countDatedUpTo(candidates, reversal.date) - 1];
    return sale ? [{ reversal, sale }] : [];
  });
}
