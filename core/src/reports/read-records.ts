import type { PaidInvoice } from '../accounts/payment-history';
import type { CalendarDate } from '../dates/calendar-date';
import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import { DomainError } from '../errors';
import { getCollectionPath, getDocumentPath, type CompanyCollections } from '../storage/paths';
import type { Filter } from '../storage/query';
import type { ReportPeriod } from './periods';
import type { ReportContext } from './report-context';

export async function readCustomer(
  { reader, companyId }: Pick<ReportContext, 'reader' | 'companyId'>,
  customerId: string,
): Promise<Customer> {
  const customer = await reader.getDocument(getDocumentPath(companyId, 'customers', customerId));
  if (!customer) throw new DomainError('customer-not-found', `customer ${customerId} is not in company ${companyId}`);
  return customer;
}

export function readOpenInvoices(
  { reader, companyId }: ReportContext,
  filters: Filter<Invoice>[] = [],
): Promise<Invoice[]> {
  const path = getCollectionPath(companyId, 'invoices');
  return reader.listDocuments({ path, filters: [['isOpen', '==', true], ...filters], orderBy: [['dueDate', 'asc']] });
}

/** Reads the invoices or the payments of `kind` that are dated in the period, newest first. */
export function readRecordsOfKind<Name extends 'invoices' | 'payments'>(
  { reader, companyId }: ReportContext,
  collectionName: Name,
  kind: CompanyCollections[Name]['kind'],
  { startDate, endDate }: ReportPeriod,
): Promise<CompanyCollections[Name][]> {
  return reader.listDocuments({
    path: getCollectionPath(companyId, collectionName),
    filters: [
      ['kind', '==', kind],
      ['date', '>=', startDate],
      ['date', '<=', endDate],
    ],
    orderBy: [['date', 'desc']],
  });
}

/** Reads the part of every customer's payment history that was paid from `startDate`, and by `endDate` if given. */
export async function readPaymentHistory(
  { reader, companyId }: ReportContext,
  startDate: CalendarDate,
  endDate?: CalendarDate,
): Promise<PaidInvoice[]> {
  const filters: Filter<Invoice>[] = [['historyDate', '>=', startDate]];
  if (endDate) filters.push(['historyDate', '<=', endDate]);
  const invoices = await reader.listDocuments({ path: getCollectionPath(companyId, 'invoices'), filters });
  return invoices.flatMap((invoice) => (invoice.historyDate ? { ...invoice, paidDate: invoice.historyDate } : []));
}
