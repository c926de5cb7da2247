import { getLaterDate, type CalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import { normalizeInvoiceNumber } from '../matching/invoice-number-index';
import { countDatedUpTo, sortOldestFirst } from '../matching/record-order';
import type { Account } from './account';

export type PaidInvoice = Invoice & { paidDate: CalendarDate };

/**
 * Returns the invoices that show how the customer pays: paid sales that received money and were not due before
 * their own date. A sale that a Reversal names is paid only when, and on the date that, the Reversal is.
 */
export function getPaymentHistory(account: Pick<Account, 'invoices' | 'payments' | 'allocations'>): PaidInvoice[] {
  const receiptIds = new Set(account.payments.filter(({ kind }) => kind === 'Receipt').map(({ id }) => id));
  const invoiceIdsWithReceipt = new Set(
    account.allocations.filter(({ paymentId }) => receiptIds.has(paymentId)).map(({ invoiceId }) => invoiceId),
  );
  const sales = account.invoices.filter(({ kind }) => kind === 'Sale');
  const paidDatesById = new Map(sales.map((sale) => [sale.id, sale.paidDate]));

  for (const { reversal, sale } of listReversedSales(account.invoices, sales)) {
    const paidDate = paidDatesById.get(sale.id);
    paidDatesById.set(sale.id, paidDate && reversal.paidDate ? getLaterDate(paidDate, reversal.paidDate) : null);
  }

  return sales.flatMap((sale) => {
    const paidDate = paidDatesById.get(sale.id);
    return paidDate && invoiceIdsWithReceipt.has(sale.id) && sale.dueDate >= sale.date ? [{ ...sale, paidDate }] : [];
  });
}

export function addHistoryDates(invoices: Invoice[], history: PaidInvoice[]): Invoice[] {
  const datesById = new Map(history.map(({ id, paidDate }) => [id, paidDate]));
  return invoices.map((invoice) => ({ ...invoice, historyDate: datesById.get(invoice.id) ?? null }));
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
