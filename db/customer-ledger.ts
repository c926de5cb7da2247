import {
  attachRunningBalances,
  createInvoiceEntry,
  createPaymentEntry,
  getCollectionPath,
  MAX_IN_VALUE_COUNT,
  toInvoiceInput,
  toPaymentInput,
  type AccountContext,
  type Allocation,
  type BalancedEntry,
  type Customer,
  type LedgerEntry,
  type Query,
} from '@chukta/core';
import { chunk } from 'es-toolkit';

import { useCompany } from './company-scope';
import type { PagedLoadable } from './loadable';
import {
  markPending,
  overlayList,
  upsertPending,
  useAccountContext,
  useCustomerRecords,
  usePendingEdits,
  type WaitingCommand,
  type WithPending,
} from './pending';
import { useCachedRead, usePagedDocuments } from './reads';
import { useUserScope } from './user-scope';

/** A line has no running balance while it waits in the outbox, or while the allocations that it needs are loading. */
export type CustomerLedgerLine = WithPending<LedgerEntry & Partial<BalancedEntry>>;

function applyCommand(
  entries: LedgerEntry[],
  { name, request }: WaitingCommand,
  context: AccountContext,
): LedgerEntry[] {
  switch (name) {
    case 'saveInvoice':
      return upsertPending(entries, createInvoiceEntry(toInvoiceInput(request), context), request.isEdit);
    case 'savePayment':
      return upsertPending(entries, createPaymentEntry(toPaymentInput(request), context), request.isEdit);
    case 'voidInvoice':
      return markPending(entries, request.invoiceId);
    case 'removePayment':
      return markPending(entries, request.paymentId);
    default:
      return entries;
  }
}

function useForeignPaymentAllocations(entries: LedgerEntry[]): Allocation[] | undefined {
  const { companyId, company } = useCompany();
  const { dataSource } = useUserScope();
  const path = getCollectionPath(companyId, 'allocations');
  const paymentIds = entries
    .filter(({ credit, currency }) => credit > 0 && currency !== company.baseCurrency)
    .map(({ id }) => id);

  async function loadAllocations(): Promise<Allocation[]> {
    const reads = chunk(paymentIds, MAX_IN_VALUE_COUNT).map((ids) =>
      dataSource.listDocuments({ path, filters: [['paymentId', 'in', ids]] }),
    );
    return (await Promise.all(reads)).flat();
  }

  const { data } = useCachedRead([path, 'computed', paymentIds], paymentIds.length > 0 ? loadAllocations : null);
  return paymentIds.length > 0 ? data : [];
}

/** Returns the customer's ledger, newest first. */
export function useCustomerLedger(customer: Customer): PagedLoadable<CustomerLedgerLine> {
  const context = useAccountContext();
  const query: Query<LedgerEntry> = {
    path: getCollectionPath(context.companyId, 'ledgerEntries'),
    filters: [['customerId', '==', customer.id]],
    orderBy: [['date', 'desc']],
  };
  const stored = useCustomerRecords(customer.id, usePagedDocuments(query));
  const entries = stored.data;
  const allocations = useForeignPaymentAllocations(entries ?? []);
  const applyEdits = usePendingEdits(applyCommand);

  const data = entries && allocations ? attachRunningBalances({ customer, entries, allocations }, context) : entries;
  return overlayList({ ...stored, data }, query, (lines) =>
    applyEdits(lines).filter(({ customerId }) => customerId === customer.id),
  );
}
