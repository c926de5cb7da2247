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

import { useCompany } from './company-scope';
import { useCustomerMatches } from './customer';
import { useInvoiceEdits } from './invoice';
import type { PagedLoadable } from './loadable';
import { overlayList } from './pending';
import { usePagedDocuments } from './reads';

export interface OverdueInvoices extends PagedLoadable<Invoice> {
  /** True when the search text matches more customers than the list can cover. */
  isSearchTruncated: boolean;
}

export function getOverdueCacheKey(bucket: OverdueBucket | null = null, customerIds?: string[]): unknown {
  return { name: 'overdue', bucket, customerIds: customerIds && [...customerIds].sort() };
}

/** Returns the overdue invoices, with the edits that still wait in the outbox. */
export function useOverdueInvoices(bucket: OverdueBucket | null, searchText: string): OverdueInvoices {
  const { companyId, today } = useCompany();
  const range = bucket ? AGEING_RANGES[bucket] : OVERDUE_RANGE;
  const applyEdits = useInvoiceEdits();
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
  const stored = {
    ...filtered,
    data: customerIds?.length === 0 ? [] : (filtered.data ?? fallbackInvoices),
    hasFailed,
    updatedAt: filtered.updatedAt || unfiltered.updatedAt,
    refresh: isEnabled ? filtered.refresh : matches.refresh,
    isSearchTruncated: Boolean(matches.data?.[MAX_IN_VALUE_COUNT - 1]?.balance),
  };

  return overlayList(stored, createOverdueQuery(companyId, { today }), (invoices) =>
    applyEdits(invoices).filter(
      (invoice) =>
        invoice.isOpen &&
        isInRange(getDaysLate(invoice, today), range) &&
        matchesSearchText(invoice.customerName, searchText),
    ),
  );
}
