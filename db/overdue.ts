import {
  AGEING_RANGES,
  createOverdueQuery,
  getDaysLate,
  getSearchTerm,
  isInRange,
  matchesSearchText,
  MAX_IN_VALUE_COUNT,
  OVERDUE_RANGE,
  type Invoice,
  type OverdueBucket,
} from '@chukta/core';
import { useMemo } from 'react';

import { useCompany } from './company-scope';
import { useCustomerMatches } from './customer';
import type { PagedLoadable } from './loadable';
import { usePagedDocuments } from './reads';

export interface OverdueInvoices extends PagedLoadable<Invoice> {
  /** True when the search text matches more customers than the list can cover. */
  isSearchTruncated: boolean;
}

const NO_INVOICES: Invoice[] = [];

export function getOverdueCacheKey(bucket: OverdueBucket | null = null, customerIds?: string[]): unknown {
  return { name: 'overdue', bucket, customerIds: customerIds && [...customerIds].sort() };
}

export function useOverdueInvoices(bucket: OverdueBucket | null, searchText: string): OverdueInvoices {
  const { companyId, today } = useCompany();
  const range = bucket ? AGEING_RANGES[bucket] : OVERDUE_RANGE;
  const isSearching = getSearchTerm(searchText) !== null;
  const matches = useCustomerMatches(searchText);
  const customerIds = matches.data?.map(({ id }) => id);
  const isEnabled = !isSearching || Boolean(customerIds?.length);

  const filtered = usePagedDocuments(createOverdueQuery(companyId, { today, range, customerIds }), {
    cacheKey: getOverdueCacheKey(bucket, isSearching ? (customerIds ?? []) : undefined),
    isEnabled,
  });
  const unfiltered = usePagedDocuments(createOverdueQuery(companyId, { today }), {
    cacheKey: getOverdueCacheKey(),
    isEnabled: false,
  });

  // Offline, a filter that was never cached runs over the cached pages of the whole list.
  const hasFailed = filtered.hasFailed || matches.hasFailed;
  const fallbackInvoices = hasFailed ? unfiltered.data : undefined;
  const invoices = customerIds?.length === 0 ? NO_INVOICES : (filtered.data ?? fallbackInvoices);
  const data = useMemo(
    () =>
      invoices?.filter(
        (invoice) =>
          isInRange(getDaysLate(invoice, today), range) && matchesSearchText(invoice.customerName, searchText),
      ),
    [invoices, today, range, searchText],
  );

  return {
    ...filtered,
    data,
    hasFailed,
    updatedAt: filtered.updatedAt || unfiltered.updatedAt,
    refresh: isEnabled ? filtered.refresh : matches.refresh,
    isSearchTruncated: Boolean(matches.data?.[MAX_IN_VALUE_COUNT - 1]?.balance),
  };
}
