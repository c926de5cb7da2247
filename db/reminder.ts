import {
  countTowardCap,
  createOpenInvoicesQuery,
  createWeekRemindersQuery,
  getCollectionPath,
  getStatusRank,
  getWeekStart,
  type Filter,
  type Invoice,
  type Reminder,
} from '@chukta/core';
import { startOfMinute } from 'date-fns/startOfMinute';
import { orderBy, unionBy, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { useClock } from '@/hooks/use-clock';

import { useCompanyCommands } from './commands';
import { useCompany } from './company-scope';
import { useInvoiceEdits } from './invoice';
import { useLiveDocuments } from './live-reads';
import { mapLoadable, type Loadable, type PagedLoadable } from './loadable';
import { overlayList, type WaitingCommand } from './pending';
import { useDocuments, usePagedDocuments } from './reads';

const WATCHED_REMINDER_COUNT = 5;
const INVOICE_HISTORY_LENGTH = 10;
export const MAX_REMINDABLE_INVOICE_COUNT = 100;

export type ReminderState = Pick<Reminder, 'status' | 'createdAt'>;

/** Returns the latest reminders that cover the invoice, newest first. */
export function useInvoiceReminders(invoiceId: string): Loadable<Reminder[]> {
  return useLiveDocuments({
    path: getCollectionPath(useCompany().companyId, 'reminders'),
    filters: [['invoiceIds', 'array-contains', invoiceId]],
    orderBy: [['createdAt', 'desc']],
    limit: INVOICE_HISTORY_LENGTH,
  });
}

export function useWeekReminderCount(customerId: string): Loadable<number> {
  const { companyId, settings } = useCompany();
  const minuteStart = useClock((now) => startOfMinute(now).getTime(), 60_000);
  const weekStart = useMemo(
    () => getWeekStart(new Date(minuteStart), settings.timezone),
    [minuteStart, settings.timezone],
  );
  return mapLoadable(useLiveDocuments(createWeekRemindersQuery(companyId, [customerId], weekStart)), countTowardCap);
}

/** Returns every reminder that has changed since the component mounted. One small listener serves a whole list. */
function useChangedReminders(): Reminder[] {
  const { data: latest } = useLiveDocuments({
    path: getCollectionPath(useCompany().companyId, 'reminders'),
    orderBy: [['updatedAt', 'desc']],
    limit: WATCHED_REMINDER_COUNT,
  });
  const [seen, setSeen] = useState({ latest, reminders: latest ?? [] });
  if (latest !== seen.latest) setSeen({ latest, reminders: unionBy(latest ?? [], seen.reminders, ({ id }) => id) });
  return seen.reminders;
}

/** Returns a function that gives the latest reminder that the server has for an invoice. */
export function useStoredStateLookup(): (invoice: Invoice) => ReminderState | undefined {
  const changedReminders = useChangedReminders();

  return (invoice) => {
    const states: ReminderState[] = changedReminders.filter(({ invoiceIds }) => invoiceIds.includes(invoice.id));
    if (invoice.lastReminder) states.push(invoice.lastReminder);
    // Either copy of one reminder can be the older; a status never moves back.
    return orderBy(states, ['createdAt', ({ status }) => getStatusRank(status)], ['desc'])[0];
  };
}

function isReminderCommand({ name, request }: WaitingCommand, invoice: Invoice): boolean {
  if (name === 'recordPhoneReminder') return request.invoiceIds.includes(invoice.id);
  return (
    name === 'sendReminder' &&
    request.customerId === invoice.customerId &&
    (request.invoiceId ?? invoice.id) === invoice.id &&
    (request.invoiceIds?.includes(invoice.id) ?? true)
  );
}

/** Returns the state of the invoice's latest reminder in the outbox. Another invoice's reminder causes no render. */
export function useOutboxReminderState(invoice: Invoice): ReminderState | undefined {
  const command = useCompanyCommands((item) => isReminderCommand(item as WaitingCommand, invoice)).at(-1);
  if (!command) return undefined;
  const { name, failure, createdAt } = command;
  if (name === 'recordPhoneReminder') return { status: 'Sent', createdAt };
  return { status: failure ? 'Failed' : 'Queued', createdAt };
}

/** Returns the invoice's latest reminder, from the outbox or else from the server. */
export function useReminderState(invoice: Invoice): ReminderState | undefined {
  const getStoredState = useStoredStateLookup();
  return useOutboxReminderState(invoice) ?? getStoredState(invoice);
}

/** Returns the customer's open invoices that fell due first, with the edits that still wait in the outbox. */
export function useRemindableInvoices(customerId: string): Loadable<Invoice[]> {
  const query = { ...createOpenInvoicesQuery(useCompany().companyId, customerId), limit: MAX_REMINDABLE_INVOICE_COUNT };
  const applyEdits = useInvoiceEdits();
  return overlayList(useDocuments(query), query, (invoices) =>
    applyEdits(invoices).filter((invoice) => invoice.customerId === customerId && invoice.isOpen),
  );
}

/** Returns the company's reminders, newest first. Loaded pages follow changes of status. */
export function useReminderHistory({
  status,
  customerId,
}: Partial<Pick<Reminder, 'status' | 'customerId'>>): PagedLoadable<Reminder> {
  const filters: Filter<Reminder>[] = [];
  if (status) filters.push(['status', '==', status]);
  if (customerId) filters.push(['customerId', '==', customerId]);
  const pages = usePagedDocuments({
    path: getCollectionPath(useCompany().companyId, 'reminders'),
    filters,
    orderBy: [['createdAt', 'desc']],
  });
  const changedReminders = useChangedReminders();
  if (!pages.data) return pages;

  const loadedSince = (pages.hasNextPage && pages.data.at(-1)?.createdAt) || '';
  const copies = orderBy(
    [...changedReminders, ...pages.data],
    [(copy) => getStatusRank(copy.status), 'updatedAt'],
    ['desc'],
  );
  const reminders = uniqBy(copies, ({ id }) => id).filter(
    (reminder) => reminder.createdAt >= loadedSince && filters.every(([field, , value]) => reminder[field] === value),
  );
  return { ...pages, data: orderBy(reminders, ['createdAt', 'id'], ['desc']) };
}
