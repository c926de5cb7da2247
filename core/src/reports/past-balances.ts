// A balance on a past date is the current one, with the allocations dated after that day taken back.
import { compact, difference, groupBy, sumBy, unionBy, uniq } from 'es-toolkit';

import type { Account } from '../accounts/account';
import type { CalendarDate } from '../dates/calendar-date';
import type { Allocation } from '../entities/allocation';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { prorateAmount, type Amount } from '../money/amounts';
import { getCollectionPath, getDocumentPath } from '../storage/paths';
import { createCustomerRecordsQuery } from '../storage/queries';
import { readOpenInvoices } from './read-records';
import type { ReportContext } from './report-context';

export type InvoiceRecords = Pick<Account, 'invoices' | 'allocations'>;

/** Reads the allocations dated after `date`, and every invoice that was not wholly settled by then. */
export async function readInvoiceRecordsAfter(context: ReportContext, date: CalendarDate): Promise<InvoiceRecords> {
  const { reader, companyId } = context;
  const [openInvoices, paidInvoices, allocations] = await Promise.all([
    readOpenInvoices(context),
    reader.listDocuments({ path: getCollectionPath(companyId, 'invoices'), filters: [['paidDate', '>', date]] }),
    reader.listDocuments({ path: getCollectionPath(companyId, 'allocations'), filters: [['date', '>', date]] }),
  ]);
  // An invoice that is paid between the two queries is in both results.
  return { invoices: unionBy(paidInvoices, openInvoices, ({ id }) => id), allocations };
}

export async function readCustomerInvoiceRecords(
  { reader, companyId }: ReportContext,
  customerId: string,
): Promise<InvoiceRecords> {
  const [invoices, allocations] = await Promise.all([
    reader.listDocuments(createCustomerRecordsQuery(companyId, 'invoices', customerId)),
    reader.listDocuments(createCustomerRecordsQuery(companyId, 'allocations', customerId)),
  ]);
  return { invoices, allocations };
}

/** Returns the invoices that were open at the end of `date`. Only their balances are as of that day. */
export function getOpenInvoicesAsOf({ invoices, allocations }: InvoiceRecords, date: CalendarDate): Invoice[] {
  const laterAllocations = allocations.filter((allocation) => allocation.date > date);
  const allocationsByInvoiceId = groupBy(laterAllocations, ({ invoiceId }) => invoiceId);
  return invoices
    .filter((invoice) => invoice.date <= date)
    .map((invoice) => restoreBalance(invoice, allocationsByInvoiceId[invoice.id]))
    .filter(({ balance }) => balance > 0);
}

/** Reads the money that was unallocated at the end of `date`, in the base currency. */
export async function readUnallocatedAsOf(
  context: ReportContext,
  date: CalendarDate,
  laterAllocations: Allocation[],
): Promise<Amount> {
  const payments = await readUnmatchedPaymentsAsOf(context, date, laterAllocations);
  const allocationsByPaymentId = groupBy(laterAllocations, ({ paymentId }) => paymentId);
  return sumBy(payments, (payment) => {
    const restoredAmount = sumBy(allocationsByPaymentId[payment.id] ?? [], ({ amount }) => amount);
    return prorateAmount(payment.amountBase ?? 0, payment.unallocated + restoredAmount, payment.amount);
  });
}

async function readUnmatchedPaymentsAsOf(
  { reader, companyId }: ReportContext,
  date: CalendarDate,
  laterAllocations: Allocation[],
): Promise<Payment[]> {
  const path = getCollectionPath(companyId, 'payments');
  const [unmatchedPayments, laterPayments] = await Promise.all([
    reader.listDocuments({ path, filters: [['isUnmatched', '==', true]], orderBy: [['date', 'desc']] }),
    reader.listDocuments({ path, filters: [['date', '>', date]], orderBy: [['date', 'desc']] }),
  ]);

  const laterPaymentIds = laterPayments.map(({ id }) => id);
  const advanceIds = difference(uniq(laterAllocations.map(({ paymentId }) => paymentId)), laterPaymentIds);
  const advances = await Promise.all(
    advanceIds.map((id) => reader.getDocument(getDocumentPath(companyId, 'payments', id))),
  );
  return unionBy(unmatchedPayments, compact(advances), ({ id }) => id).filter((payment) => payment.date <= date);
}

function restoreBalance(invoice: Invoice, allocations: Allocation[] = []): Invoice {
  const restoredBase = sumBy(allocations, ({ invoiceAmountBase }) => invoiceAmountBase ?? 0);
  return {
    ...invoice,
    balance: invoice.balance + sumBy(allocations, ({ invoiceAmount }) => invoiceAmount),
    balanceBase: invoice.balanceBase === null ? null : invoice.balanceBase + restoredBase,
  };
}
