import {
  createCustomerListQuery,
  createManualCustomer,
  getCollectionPath,
  getDocumentPath,
  getSearchTerm,
  isCustomerListed,
  MAX_IN_VALUE_COUNT,
  normalizeName,
  reconcileAccount,
  type AccountContext,
  type CallableRequest,
  type Customer,
  type CustomerListOptions,
  type CustomerScore,
  type Query,
} from '@chukta/core';

import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { useCompany } from './company-scope';
import { mapLoadable, type Loadable, type PagedLoadable } from './loadable';
import { useNoteEdits } from './note';
import {
  markPending,
  overlayList,
  upsertPending,
  usePendingEdits,
  useRecord,
  type WaitingCommand,
  type WithPending,
} from './pending';
import { getListKey, useDocument, useDocuments, usePagedDocuments, useTransientRead } from './reads';
import { useUserScope } from './user-scope';

const DEFAULT_LIST_OPTIONS: CustomerListOptions = { filter: null, sort: 'balance', searchText: '' };

function previewCustomer(
  { customerId, name, newContacts = [] }: CallableRequest<'saveCustomer'>,
  customers: Customer[],
  context: AccountContext,
): Customer {
  const records = { contacts: [], invoices: [], payments: [], allocations: [] };
  const customer =
    customers.find(({ id }) => id === customerId) ??
    reconcileAccount({ ...records, customer: createManualCustomer(customerId, name) }, context).customer;
  return {
    ...customer,
    name,
    normalizedName: normalizeName(name),
    hasContact: customer.hasContact || newContacts.length > 0,
  };
}

function applyCommand(customers: Customer[], { name, request }: WaitingCommand, context: AccountContext): Customer[] {
  switch (name) {
    case 'saveCustomer':
      return upsertPending(customers, previewCustomer(request, customers, context), request.isEdit);
    case 'removeCustomer':
      return customers.filter(({ id }) => id !== request.customerId);
    case 'setAutomationPaused':
      return markPending(customers, request.customerId, { automationPaused: request.automationPaused });
    case 'saveContact':
      return markPending(customers, request.customerId, { hasContact: true });
    case 'removeContact':
    case 'saveInvoice':
    case 'voidInvoice':
    case 'savePayment':
    case 'removePayment':
      return markPending(customers, request.customerId);
    default:
      return customers;
  }
}

export function useCustomer(customerId: string): Loadable<WithPending<Customer> | null> {
  const applyNotes = useNoteEdits();
  const customer = useRecord('customers', customerId, usePendingEdits(applyCommand));
  return mapLoadable(customer, (data) => data && applyNotes(data));
}

export function useCustomerScore(customerId: string): Loadable<CustomerScore | null> {
  return useDocument(getDocumentPath(useCompany().companyId, 'customerScores', customerId));
}

/** Returns the cached pages of the whole list, and reads nothing. */
function useCachedCustomers(): Loadable<Customer[]> {
  const { companyId, today } = useCompany();
  return usePagedDocuments(createCustomerListQuery(companyId, DEFAULT_LIST_OPTIONS, today), {
    cacheKey: DEFAULT_LIST_OPTIONS,
    isEnabled: false,
  });
}

export function useCustomerList(options: CustomerListOptions): PagedLoadable<WithPending<Customer>> {
  const { companyId, today } = useCompany();
  const applyEdits = usePendingEdits(applyCommand);
  const query = createCustomerListQuery(companyId, options, today);
  const filtered = usePagedDocuments(query, {
    cacheKey: { ...options, searchText: getSearchTerm(options.searchText) ?? '' },
  });
  const { data, updatedAt } = useCachedCustomers();

  // Offline, options that were never cached run over the cached pages of the whole list.
  const stored = filtered.hasFailed && !filtered.data ? { ...filtered, data, updatedAt } : filtered;
  return overlayList(stored, query, (customers) =>
    applyEdits(customers).filter((customer) => isCustomerListed(customer, options, today)),
  );
}

/** Returns the matching customers that owe the most, as many as one `in` filter takes. Blank text reads nothing. */
export function useCustomerMatches(searchText: string): Loadable<Customer[]> {
  const term = getSearchTerm(searchText);
  return useDocuments(
    {
      path: getCollectionPath(useCompany().companyId, 'customers'),
      filters: [['searchTerms', 'array-contains', term]],
      orderBy: [['balance', 'desc']],
      limit: MAX_IN_VALUE_COUNT,
    },
    { isEnabled: term !== null },
  );
}

/** Returns the customers called `name`, pending ones included. Until the server answers, it searches the cached list. */
export function useCustomersWithName(name: string): Customer[] {
  const { dataSource } = useUserScope();
  const applyEdits = usePendingEdits(applyCommand);
  const normalizedName = normalizeName(name);
  const queriedName = useDebouncedValue(normalizedName);
  const query: Query<Customer> = {
    path: getCollectionPath(useCompany().companyId, 'customers'),
    filters: [['normalizedName', '==', queriedName]],
  };
  const stored = useTransientRead(getListKey(query), queriedName ? () => dataSource.listDocuments(query) : null);
  const cached = useCachedCustomers();
  return applyEdits(stored.data ?? cached.data ?? []).filter((customer) => customer.normalizedName === normalizedName);
}
