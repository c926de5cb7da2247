import {
  createCustomerRecordsQuery,
  getCollectionPath,
  getNoteChanges,
  mergeTimeline,
  type Customer,
  type Note,
  type TimelineRecord,
} from '@chukta/core';
import { unionBy } from 'es-toolkit';

import { useCompany } from './company-scope';
import { combineLoadables, type PagedLoadable } from './loadable';
import { useCustomerRecords, useWaitingEdits, type WithPending } from './pending';
import { usePagedDocuments } from './reads';
import { useReminderHistory } from './reminder';
import { useUserScope } from './user-scope';

/** Returns the notes that wait in the outbox, oldest first. The server adds the author's name. */
function useWaitingNotes(): WithPending<Note>[] {
  const author = { userId: useUserScope().userId, name: '' };
  return useWaitingEdits().flatMap(({ name, request, createdAt }) =>
    name === 'addNote' ? [{ ...request, id: request.noteId, author, createdAt, isPending: true }] : [],
  );
}

/** Returns a function that gives a customer as it will be once the waiting notes are stored. */
export function useNoteEdits(): (customer: Customer) => Customer {
  const { company, settings } = useCompany();
  const notes = useWaitingNotes();
  const records = { baseCurrency: company.baseCurrency, invoices: [], payments: [] };
  return (stored) =>
    notes
      .filter(({ customerId }) => customerId === stored.id)
      .reduce(
        (customer, note) => ({ ...customer, ...getNoteChanges(customer, note, settings.timezone, records) }),
        stored,
      );
}

/** Returns the customer's notes, reminders and payments as one list, newest first. Payments are read once `isShown`. */
export function useTimeline(customerId: string, isShown: boolean): PagedLoadable<WithPending<TimelineRecord>> {
  const { companyId, settings } = useCompany();
  const waitingNotes = useWaitingNotes().filter((note) => note.customerId === customerId);
  const notes = usePagedDocuments({
    path: getCollectionPath(companyId, 'notes'),
    filters: [['customerId', '==', customerId]],
    orderBy: [['createdAt', 'desc']],
  });
  const reminders = useReminderHistory({ customerId });
  const payments = usePagedDocuments(
    {
      ...createCustomerRecordsQuery(companyId, 'payments', customerId),
      orderBy: [['date', 'desc']],
    },
    { isEnabled: isShown },
  );

  const lists = [notes, reminders, payments];
  const combined = combineLoadables({ notes, reminders, payments });
  const sources = lists.map(({ data = [], hasNextPage }) => ({ records: data, hasNextPage }));
  const records = unionBy<TimelineRecord, string>(
    waitingNotes.reverse(),
    mergeTimeline(sources, settings.timezone),
    ({ id }) => id,
  );
  const isReadable = combined.data !== undefined || (combined.hasFailed && records.length > 0);

  return useCustomerRecords(customerId, {
    ...combined,
    data: isReadable ? records : undefined,
    hasNextPage: lists.some(({ hasNextPage }) => hasNextPage),
    isLoadingNextPage: lists.some(({ isLoadingNextPage }) => isLoadingNextPage),
    loadNextPage: () => lists.forEach((list) => list.loadNextPage()),
  });
}
