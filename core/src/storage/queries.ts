import { OVERDUE_RANGE, type DaysLateRange } from '../accounts/ageing';
import { addDays, type CalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import { getCollectionPath, type CompanyCollections } from './paths';
import type { Filter, Query } from './query';

export function createCustomerRecordsQuery<
  Name extends 'contacts' | 'invoices' | 'payments' | 'allocations' | 'ledgerEntries' | 'reminders',
>(companyId: string, name: Name, customerId: string): Query<CompanyCollections[Name]> {
  return { path: getCollectionPath(companyId, name), filters: [['customerId', '==', customerId]] };
}

export interface OverdueFilter {
  today: CalendarDate;
  range?: DaysLateRange;
  /** At most `MAX_IN_VALUE_COUNT` of them, and at least one. */
  customerIds?: string[];
}

/** Lists overdue invoices, the most overdue first. */
export function createOverdueQuery(companyId: string, filter: OverdueFilter): Query<Invoice> {
  const { today, range = OVERDUE_RANGE, customerIds } = filter;
  const filters: Filter<Invoice>[] = [
    ['isOpen', '==', true],
    ['dueDate', '<=', addDays(today, -range.minDaysLate)],
  ];
  if (range.maxDaysLate !== Infinity) filters.push(['dueDate', '>=', addDays(today, -range.maxDaysLate)]);
  if (customerIds) filters.push(['customerId', 'in', customerIds]);
  return { path: getCollectionPath(companyId, 'invoices'), filters, orderBy: [['dueDate', 'asc']] };
}
