import { compact, difference, differenceBy, uniq, uniqBy } from 'es-toolkit';

import type { Account } from '../accounts/account';
import type { PaidInvoice } from '../accounts/payment-history';
import type { CalendarDate } from '../dates/calendar-date';
import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { DomainError } from '../errors';
import { getCollectionPath, getDocumentPath, type CollectionPath } from '../storage/paths';
import type { Query } from '../storage/query';
import type { ReportPeriod } from './periods';
import type { ReportContext } from './report-context';

export type AccountRecords = Pick<Account, 'invoices' | 'payments' | 'allocations'>;

/** Lists the documents dated in `period`, newest first. */
export function createPeriodQuery<T extends { date: CalendarDate }>(
  path: CollectionPath<T>,
  { startDate, endDate }: ReportPeriod,
): Query<T> {
  return {
    path,
    filters: [
      ['date', '>=', startDate],
      ['date', '<=', endDate],
    ],
    orderBy: [['date', 'desc']],
  };
}

export async function readCustomer({ reader, companyId }: ReportContext, customerId: string): Promise<Customer> {
  const customer = await reader.getDocument(getDocumentPath(companyId, 'customers', customerId));
  if (!customer) throw new DomainError('customer-not-found', `customer ${customerId} is not in company ${companyId}`);
  return customer;
}

export function readOpenInvoices({ reader, companyId }: ReportContext): Promise<Invoice[]> {
  const path = getCollectionPath(companyId, 'invoices');
  return reader.listDocuments({ path, filters: [['isOpen', '==', true]], orderBy: [['dueDate', 'asc']] });
}

export function readUnmatchedPayments({ reader, companyId }: ReportContext): Promise<Payment[]> {
  const path = getCollectionPath(companyId, 'payments');
  return reader.listDocuments({ path, filters: [['isUnmatched', '==', true]], orderBy: [['date', 'desc']] });
}

/** Reads the allocations dated after `date`, and every invoice and payment that was not wholly settled by then. */
export async function readRecordsAfter(context: ReportContext, date: CalendarDate): Promise<AccountRecords> {
  const { reader, companyId } = context;
  const [openInvoices, unmatchedPayments, paidInvoices, laterPayments, allocations] = await Promise.all([
    readOpenInvoices(context),
    readUnmatchedPayments(context),
    reader.listDocuments({ path: getCollectionPath(companyId, 'invoices'), filters: [['paidDate', '>', date]] }),
    reader.listDocuments({
      path: getCollectionPath(companyId, 'payments'),
      filters: [['date', '>', date]],
      orderBy: [['date', 'desc']],
    }),
    reader.listDocuments({ path: getCollectionPath(companyId, 'allocations'), filters: [['date', '>', date]] }),
  ]);

  const payments = uniqBy([...unmatchedPayments, ...laterPayments], ({ id }) => id);
  const allocatedPaymentIds = uniq(allocations.map(({ paymentId }) => paymentId));
  const advanceIds = difference(
    allocatedPaymentIds,
    payments.map(({ id }) => id),
  );
  const advances = await Promise.all(
    advanceIds.map((id) => reader.getDocument(getDocumentPath(companyId, 'payments', id))),
  );
  return {
    // An invoice that is paid between the two queries is in both results.
    invoices: uniqBy([...paidInvoices, ...openInvoices], ({ id }) => id),
    payments: [...payments, ...compact(advances)],
    allocations,
  };
}

/** Reads the open invoices, and the part of every customer's payment history that was paid after `date`. */
export async function readHistoryAfter(
  context: ReportContext,
  date: CalendarDate,
): Promise<{ openInvoices: Invoice[]; history: PaidInvoice[] }> {
  const path = getCollectionPath(context.companyId, 'invoices');
  const [openInvoices, paidInvoices] = await Promise.all([
    readOpenInvoices(context),
    context.reader.listDocuments({ path, filters: [['historyDate', '>', date]] }),
  ]);
  return {
    // An invoice that is paid between the two queries is in both results.
    openInvoices: differenceBy(openInvoices, paidInvoices, ({ id }) => id),
    history: paidInvoices.flatMap((invoice) =>
      invoice.historyDate ? { ...invoice, paidDate: invoice.historyDate } : [],
    ),
  };
}
