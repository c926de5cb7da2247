import { getCollectionPath, getDocumentPath, getSearchTerm, MAX_IN_VALUE_COUNT, type Customer } from '@chukta/core';

import { useCompany } from './company-scope';
import type { Loadable } from './loadable';
import { useDocument, useDocuments } from './reads';

export function useCustomer(customerId: string): Loadable<Customer | null> {
  return useDocument(getDocumentPath(useCompany().companyId, 'customers', customerId));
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
