import {
  buildWorklist,
  createOpenInvoicesQuery,
  getCollectionPath,
  loadWorklistCandidates,
  sumValues,
  type CalendarDate,
  type Customer,
  type Worklist,
  type WorklistCandidates,
} from '@chukta/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useCompanyCommands } from './commands';
import { useCompany } from './company-scope';
import type { DataSource } from './data-source';
import type { Loadable } from './loadable';
import { useNoteEdits } from './note';
import type { WaitingCommand } from './pending';
import type { QueryKey } from './query-keys';
import { getListKey, useLoadable } from './reads';
import { MAX_REMINDABLE_INVOICE_COUNT } from './reminder';
import { useUserScope, type UserScope } from './user-scope';

const CANDIDATE_PAGE_SIZE = 30;
const PREFETCHED_ACCOUNT_COUNT = 15;
const MAX_PREFETCHED_OPEN_COUNT = 20;

export interface LoadableWorklist extends Loadable<Worklist> {
  isTruncated: boolean;
  isExtending: boolean;
  extendList: () => void;
}

function createCandidateOptions(
  dataSource: DataSource,
  companyId: string,
  today: CalendarDate,
  limit = CANDIDATE_PAGE_SIZE,
): { queryKey: QueryKey; queryFn: () => Promise<WorklistCandidates> } {
  return {
    // The key has no date, so that yesterday's customers still make a list offline.
    queryKey: [getCollectionPath(companyId, 'customers'), 'computed', { name: 'worklist', limit }],
    queryFn: () => loadWorklistCandidates(dataSource, { companyId, today, limit }),
  };
}

function applyWaitingReminder(customer: Customer, { id, name, request, createdAt }: WaitingCommand): Customer {
  if ((name !== 'sendReminder' && name !== 'recordPhoneReminder') || request.customerId !== customer.id)
    return customer;
  return { ...customer, lastManualReminder: { id, channel: request.channel ?? 'Email', createdAt, hasFailed: false } };
}

/** Returns today's worklist, with the notes and reminders that wait in the outbox counted as done. */
export function useWorklist({ isEnabled = true } = {}): LoadableWorklist {
  const { dataSource, queryClient } = useUserScope();
  const { companyId, settings, today } = useCompany();
  const isFocused = useIsFocused();
  // Home stays mounted behind other screens, and must not rebuild the list during each of their taps.
  const commands = useCompanyCommands(({ failure }) => isFocused && !failure) as WaitingCommand[];
  const applyNotes = useNoteEdits();
  const [limit, setLimit] = useState(CANDIDATE_PAGE_SIZE);
  const result = useQuery(
    {
      ...createCandidateOptions(dataSource, companyId, today, limit),
      enabled: isEnabled,
      placeholderData: limit > CANDIDATE_PAGE_SIZE ? keepPreviousData : undefined,
    },
    queryClient,
  );
  const customers = result.data?.customers.map((customer) =>
    commands.reduce(applyWaitingReminder, applyNotes(customer)),
  );

  return {
    ...useLoadable(result, customers && buildWorklist(customers, { settings, today })),
    isTruncated: result.data?.isTruncated ?? false,
    isExtending: result.isPlaceholderData && result.isFetching,
    extendList: () => setLimit(limit + CANDIDATE_PAGE_SIZE),
  };
}

/** Caches the worklist for use without signal, and returns its customers' IDs. */
export async function prefetchWorklist(scope: UserScope, companyId: string, today: CalendarDate): Promise<string[]> {
  const options = createCandidateOptions(scope.dataSource, companyId, today);
  const { customers } = await scope.queryClient.fetchQuery({ ...options, staleTime: Infinity });
  await prefetchOpenInvoices(scope, companyId, customers);
  return customers.map(({ id }) => id);
}

/** One query fills the cache that Remind reads, for the first customers whose accounts are small. */
async function prefetchOpenInvoices(
  { dataSource, queryClient }: UserScope,
  companyId: string,
  customers: Customer[],
): Promise<void> {
  const ids = customers
    .filter(({ totals }) => sumValues(totals.openCountByDueDate) <= MAX_PREFETCHED_OPEN_COUNT)
    .slice(0, PREFETCHED_ACCOUNT_COUNT)
    .map(({ id }) => id);
  if (ids.length === 0) return;

  const invoices = await dataSource.listDocuments({
    path: getCollectionPath(companyId, 'invoices'),
    filters: [
      ['isOpen', '==', true],
      ['customerId', 'in', ids],
    ],
    orderBy: [['dueDate', 'asc']],
  });
  for (const id of ids) {
    queryClient.setQueryData(
      getListKey({ ...createOpenInvoicesQuery(companyId, id), limit: MAX_REMINDABLE_INVOICE_COUNT }),
      invoices.filter(({ customerId }) => customerId === id),
    );
  }
}
