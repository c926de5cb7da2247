import { getSearchTerm, matchesSearchText } from '../accounts/customer-search';
import type { CalendarDate } from '../dates/calendar-date';
import type { Customer } from '../entities/customer';
import { getCollectionPath } from '../storage/paths';
import type { Filter, Query } from '../storage/query';

export type CustomerFilter = 'overdue' | 'noContact' | 'paused' | 'manual';
export type CustomerSort = 'balance' | 'name';

export interface CustomerListOptions {
  filter: CustomerFilter | null;
  sort: CustomerSort;
  searchText: string;
}

export function createCustomerListQuery(
  companyId: string,
  { filter, sort, searchText }: CustomerListOptions,
  today: CalendarDate,
): Query<Customer> {
  const queryFilters: Record<CustomerFilter, Filter<Customer>> = {
    overdue: ['oldestDueDate', '<', today],
    noContact: ['hasContact', '==', false],
    paused: ['automationPaused', '==', true],
    manual: ['source', '==', 'Manual'],
  };
  const filters = filter ? [queryFilters[filter]] : [];
  const term = getSearchTerm(searchText);
  if (term !== null) filters.push(['searchTerms', 'array-contains', term]);

  const orderBy: Query<Customer>['orderBy'] = [sort === 'balance' ? ['balance', 'desc'] : ['normalizedName', 'asc']];
  // Firestore also orders by the field of a range filter, so a page's cursor must include it.
  if (filter === 'overdue') orderBy.push(['oldestDueDate', 'asc']);
  return { path: getCollectionPath(companyId, 'customers'), filters, orderBy };
}

/** Gives the result of that query for a customer that is already loaded. */
export function isCustomerListed(
  customer: Customer,
  { filter, searchText }: CustomerListOptions,
  today: CalendarDate,
): boolean {
  const filterResults: Record<CustomerFilter, boolean> = {
    overdue: customer.oldestDueDate !== null && customer.oldestDueDate < today,
    noContact: !customer.hasContact,
    paused: customer.automationPaused,
    manual: customer.source === 'Manual',
  };
  return (!filter || filterResults[filter]) && matchesSearchText(customer.name, searchText);
}
