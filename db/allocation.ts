import { getAllocationId, getCollectionPath, type Allocation, type Query } from '@chukta/core';

import { useCompany } from './company-scope';
import type { PagedLoadable } from './loadable';
import { markPending, overlayList, usePendingEdits, type WaitingCommand, type WithPending } from './pending';
import { usePagedDocuments } from './reads';

function applyCommand(allocations: Allocation[], { name, request }: WaitingCommand): Allocation[] {
  if (name !== 'undoAllocation') return allocations;
  return markPending(allocations, getAllocationId(request.paymentId, request.invoiceId));
}

/** Returns the allocations of one invoice or of one payment. */
export function useAllocations(field: 'invoiceId' | 'paymentId', id: string): PagedLoadable<WithPending<Allocation>> {
  const query: Query<Allocation> = {
    path: getCollectionPath(useCompany().companyId, 'allocations'),
    filters: [[field, '==', id]],
    orderBy: [['date', 'asc']],
  };
  return overlayList(usePagedDocuments(query), query, usePendingEdits(applyCommand));
}
