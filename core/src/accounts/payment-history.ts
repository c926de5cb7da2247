import { getLaterDate, type CalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import { normalizeInvoiceNumber } from '../matching/invoice-number-index';
import { sortOldestFirst } from '../matching/record-order';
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

  for (const reversal of account.invoices.filter(({ kind, isVoid }) => kind === 'Reversal' && !isVoid)) {
    const sale = findReversedSale(reversal, sales);
    if (!sale) continue;
    const paidDate = paidDatesById.get(sale.id);
    paidDatesById.set(sale.id, paidDate && reversal.paidDate ? getLaterDate(paidDate, reversal.paidDate) : null);
  }

  return sales.flatMap((sale) => {
    const paidDate = paidDatesById.get(sale.id);
    return paidDate && invoiceIdsWithReceipt.has(sale.id) && sale.dueDate >= sale.date ? [{ ...sale, paidDate }] : [];
  });
}

function findReversedSale(reversal: Invoice, sales: Invoice[]): Invoice | undefined {
  const number = normalizeInvoiceNumber(reversal.number);
  const candidates = sales.filter(
    (sale) => sale.date <= reversal.date && normalizeInvoiceNumber(sale.number) === number,
  );
  return sortOldestFirst(candidates).at(-1);
}
