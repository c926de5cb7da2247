import {
  getCollectionPath,
  getDocumentPath,
  type AccountContext,
  type CompanyCollections,
  type Query,
} from '@chukta/core';
import type { InfiniteData } from '@tanstack/react-query';
import { maxBy, orderBy } from 'es-toolkit';

import { useCompanyCommands } from './commands';
import { useSingleton } from './company';
import { useCompany } from './company-scope';
import type { Loadable } from './loadable';
import type { OutboxCommandName, OutboxItem } from './outbox/outbox-item';
import { useDocument } from './reads';
import { useUserScope } from './user-scope';

// Reads show the outbox's waiting edits over the stored records. Matches and totals change once the server has them.

/** `isPending` is true while an edit of the record waits in the outbox. */
export type WithPending<T> = T & { isPending?: boolean };

/** A union that narrows on `name`. */
export type WaitingCommand = { [Name in OutboxCommandName]: OutboxItem<Name> }[OutboxCommandName];

/** Returns the active company's edits that have not been sent or refused, oldest first. */
export function useWaitingEdits(): WaitingCommand[] {
  // A reminder edits no record, and sending one should not render every list again.
  return useCompanyCommands(({ name, failure }) => !failure && name !== 'sendReminder') as WaitingCommand[];
}

export function useAccountContext(): AccountContext {
  const { companyId, company, settings, today } = useCompany();
  const rates = useSingleton('rates').data?.rates ?? [];
  return { companyId, baseCurrency: company.baseCurrency, defaultCreditDays: settings.defaultCreditDays, rates, today };
}

/** Returns a function that applies each waiting command, in order, to a list of records. */
export function usePendingEdits<T>(
  applyCommand: (records: T[], command: WaitingCommand, context: AccountContext) => T[],
): (records: T[]) => T[] {
  const commands = useWaitingEdits();
  const context = useAccountContext();
  return (records) => commands.reduce((result, command) => applyCommand(result, command, context), records);
}

export function markPending<T extends { id: string }>(records: T[], id: string, fields?: Partial<T>): WithPending<T>[] {
  return records.map((record) => (record.id === id ? { ...record, ...fields, isPending: true } : record));
}

/** Puts `record` in place of its stored copy. An edit of a record that is not among `records` adds nothing. */
export function upsertPending<T extends { id: string }>(records: T[], record: T, isEdit = false): WithPending<T>[] {
  const isNew = !isEdit && !records.some(({ id }) => id === record.id);
  return markPending(isNew ? [record, ...records] : records, record.id, record);
}

/** Gives a customer that exists only in the outbox an empty list, which needs no connection. */
export function useCustomerRecords<Source extends Loadable<unknown[]>>(customerId: string, stored: Source): Source {
  const isNewCustomer = useWaitingEdits().some(
    ({ name, request }) => name === 'saveCustomer' && request.customerId === customerId && !request.isEdit,
  );
  return isNewCustomer && !stored.data ? { ...stored, data: [] } : stored;
}

/** Returns the list after `applyEdits`, in the order of `query`. New records show even when nothing is cached. */
export function overlayList<T extends object, Source extends Loadable<T[]>>(
  stored: Source,
  query: Query<T>,
  applyEdits: (records: T[]) => T[],
): Source {
  const records = applyEdits(stored.data ?? []);
  if (!stored.data && !(stored.hasFailed && records.length > 0)) return stored;

  const order = query.orderBy ?? [];
  const fields = order.map(([field]) => field);
  const directions = order.map(([, direction]) => direction);
  return { ...stored, data: orderBy(records, fields, directions) };
}

/** Reads one record with `applyEdits` over it. A copy in a cached list stands in until the read succeeds. */
export function useRecord<Name extends 'customers' | 'invoices' | 'payments'>(
  name: Name,
  id: string,
  applyEdits: (records: CompanyCollections[Name][]) => CompanyCollections[Name][],
): Loadable<CompanyCollections[Name] | null> {
  const { companyId } = useCompany();
  const { queryClient } = useUserScope();
  const read = useDocument(getDocumentPath(companyId, name, id));

  function findListedCopy(): Pick<typeof read, 'data' | 'updatedAt'> | undefined {
    const lists = queryClient.getQueryCache().findAll({ queryKey: [getCollectionPath(companyId, name), 'pages'] });
    const copies = lists.flatMap(({ state }) => {
      const pages = (state.data as InfiniteData<CompanyCollections[Name][]> | undefined)?.pages ?? [];
      const data = pages.flatMap((page) => page.filter((record) => record.id === id))[0];
      return data ? [{ data, updatedAt: state.dataUpdatedAt }] : [];
    });
    return maxBy(copies, ({ updatedAt }) => updatedAt);
  }

  const stored = read.data === undefined ? { ...read, ...findListedCopy() } : read;
  const record = applyEdits(stored.data ? [stored.data] : []).find((candidate) => candidate.id === id);
  return record || stored.data ? { ...stored, data: record ?? null } : stored;
}
