import {
  createCustomerRecordsQuery,
  createOverdueQuery,
  getCollectionPath,
  getDocumentPath,
  MAX_IN_VALUE_COUNT,
  type CalendarDate,
  type Invoice,
} from '@chukta/core';
import { chunk, uniq } from 'es-toolkit';

import { getOverdueCacheKey } from './overdue';
import { createPagedOptions, getDocumentKey, getListKey } from './reads';
import type { UserScope } from './user-scope';
import { prefetchWorklist } from './worklist';

const PREFETCHED_PAGE_COUNT = 2;

/** Caches what a collector needs without signal: the worklist and Overdue's first pages, with their customers and contacts. */
export async function prefetchOverdue(scope: UserScope, companyId: string, today: CalendarDate): Promise<void> {
  const invoices = await prefetchInvoices(scope, companyId, today);
  const worklistIds = await prefetchWorklist(scope, companyId, today);
  const customerIds = uniq([...invoices.map(({ customerId }) => customerId), ...worklistIds]);
  await Promise.all(chunk(customerIds, MAX_IN_VALUE_COUNT).map((ids) => prefetchCustomers(scope, companyId, ids)));
}

async function prefetchInvoices(
  { dataSource, queryClient }: UserScope,
  companyId: string,
  today: CalendarDate,
): Promise<Invoice[]> {
  const options = {
    ...createPagedOptions(dataSource, createOverdueQuery(companyId, { today }), getOverdueCacheKey()),
    pages: PREFETCHED_PAGE_COUNT,
  };
  const cached = await queryClient.fetchInfiniteQuery({ ...options, staleTime: Infinity });

  // Overdue, when it was opened first, has cached only its first page.
  const hasNextPage = options.getNextPageParam(cached.pages.at(-1) ?? []) !== null;
  const isIncomplete = hasNextPage && cached.pages.length < PREFETCHED_PAGE_COUNT;
  const { pages } = isIncomplete ? await queryClient.fetchInfiniteQuery({ ...options, staleTime: 0 }) : cached;
  return pages.slice(0, PREFETCHED_PAGE_COUNT).flat();
}

async function prefetchCustomers(
  { dataSource, queryClient }: UserScope,
  companyId: string,
  customerIds: string[],
): Promise<void> {
  const [customers, contacts] = await Promise.all([
    dataSource.listDocuments({ path: getCollectionPath(companyId, 'customers'), filters: [['id', 'in', customerIds]] }),
    dataSource.listDocuments({
      path: getCollectionPath(companyId, 'contacts'),
      filters: [['customerId', 'in', customerIds]],
    }),
  ]);
  for (const customer of customers) {
    queryClient.setQueryData(getDocumentKey(getDocumentPath(companyId, 'customers', customer.id)), customer);
    queryClient.setQueryData(
      getListKey(createCustomerRecordsQuery(companyId, 'contacts', customer.id)),
      contacts.filter(({ customerId }) => customerId === customer.id),
    );
  }
}
