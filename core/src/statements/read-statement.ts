import type { CalendarDate } from '../dates/calendar-date';
import type { Company } from '../entities/company';
import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import type { Language } from '../entities/language';
import { getCollectionPath } from '../storage/paths';
import type { DocumentReader, Query } from '../storage/query';
import { getDues, type Dues } from './dues';

export interface StatementSubject {
  company: Pick<Company, 'id' | 'name' | 'taxId' | 'baseCurrency'>;
  customer: Customer;
  today: CalendarDate;
}

export interface Statement extends StatementSubject {
  /** The earliest due date first. */
  openInvoices: Invoice[];
  dues: Dues;
  language: Language;
}

export function createOpenInvoicesQuery(companyId: string, customerId: string): Query<Invoice> {
  return {
    path: getCollectionPath(companyId, 'invoices'),
    filters: [
      ['isOpen', '==', true],
      ['customerId', '==', customerId],
    ],
    orderBy: [['dueDate', 'asc']],
  };
}

export async function readStatement(
  reader: DocumentReader,
  { company, customer, today }: StatementSubject,
  language: Language,
): Promise<Statement> {
  const openInvoices = await reader.listDocuments(createOpenInvoicesQuery(company.id, customer.id));
  const dues = getDues(customer, openInvoices, { baseCurrency: company.baseCurrency, today });
  return { company, customer, today, openInvoices, dues, language };
}
