import { groupBy, sumBy } from 'es-toolkit';

import type { CalendarDate } from '../dates/calendar-date';
import type { Allocation } from '../entities/allocation';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { readOpenInvoices, readRecordsAfter, readUnmatchedPayments, type AccountRecords } from './read-records';
import type { ReportContext } from './report-context';

/** Invoices with a balance and payments with an unallocated part. Only those amounts are as of the report's date. */
type OpenItems = Pick<AccountRecords, 'invoices' | 'payments'>;

/** Returns the open items at the end of `date`, by taking back the allocations dated after it. */
export function getOpenItemsAsOf(records: AccountRecords, date: CalendarDate): OpenItems {
  const laterAllocations = records.allocations.filter((allocation) => allocation.date > date);
  const allocationsByInvoiceId = groupBy(laterAllocations, ({ invoiceId }) => invoiceId);
  const allocationsByPaymentId = groupBy(laterAllocations, ({ paymentId }) => paymentId);
  return {
    invoices: records.invoices
      .filter((invoice) => invoice.date <= date)
      .map((invoice) => restoreBalance(invoice, allocationsByInvoiceId[invoice.id]))
      .filter(({ balance }) => balance > 0),
    payments: records.payments
      .filter((payment) => payment.date <= date)
      .map((payment) => restoreUnallocated(payment, allocationsByPaymentId[payment.id]))
      .filter(({ unallocated }) => unallocated > 0),
  };
}

/** Without `asOfDate` the items are the current ones, which count post-dated records as the summary does. */
export async function readOpenItems(context: ReportContext, asOfDate?: CalendarDate | null): Promise<OpenItems> {
  if (asOfDate) return getOpenItemsAsOf(await readRecordsAfter(context, asOfDate), asOfDate);
  const [invoices, payments] = await Promise.all([readOpenInvoices(context), readUnmatchedPayments(context)]);
  return { invoices, payments };
}

function restoreBalance(invoice: Invoice, allocations: Allocation[] = []): Invoice {
  const restoredBase = sumBy(allocations, ({ invoiceAmountBase }) => invoiceAmountBase ?? 0);
  return {
    ...invoice,
    balance: invoice.balance + sumBy(allocations, ({ invoiceAmount }) => invoiceAmount),
    balanceBase: invoice.balanceBase === null ? null : invoice.balanceBase + restoredBase,
  };
}

function restoreUnallocated(payment: Payment, allocations: Allocation[] = []): Payment {
  return { ...payment, unallocated: payment.unallocated + sumBy(allocations, ({ amount }) => amount) };
}
