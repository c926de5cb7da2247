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
import { orderBy, unionBy, uniqBy } from 'es-toolkit';
import { useState } from 'react';

import { useClock } from '@/hooks/use-clock';

import { useOutboxCommands } from './commands';
import { useCompany } from './company-scope';
import { useLiveDocuments } from './live-reads';
import { mapLoadable, type Loadable, type PagedLoadable } from './loadable';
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
  const weekStart = useClock((now) => getWeekStart(now, settings.timezone), 60_000);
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

/** Returns a function that gives an invoice's latest reminder, from the outbox or else from the server. */
export function useReminderStateLookup(): (invoice: Invoice) => ReminderState | undefined {
  const commands = useOutboxCommands('sendReminder');
  const phoneCommands = useOutboxCommands('recordPhoneReminder');
  const changedReminders = useChangedReminders();

  return (invoice) => {
    const command = commands.findLast(
      ({ request }) =>
        request.customerId === invoice.customerId &&
        (request.invoiceId ?? invoice.id) === invoice.id &&
        (request.invoiceIds?.includes(invoice.id) ?? true),
    );
    if (command) return { status: command.failure ? 'Failed' : 'Queued', createdAt: command.createdAt };
    const phoneCommand = phoneCommands.findLast(({ request }) => request.invoiceIds.includes(invoice.id));
    if (phoneCommand) return { status: 'Sent', createdAt: phoneCommand.createdAt };

    const states: ReminderState[] = changedReminders.filter(({ invoiceIds }) => invoiceIds.includes(invoice.id));
    if (invoice.lastReminder) states.push(invoice.lastReminder);
    // Either copy of one reminder can be the older; a status never moves back.
    return orderBy(states, ['createdAt', ({ status }) => getStatusRank(status)], ['desc'])[0];
  };
}

/** Returns the customer's open invoices that fell due first. */
export function useRemindableInvoices(customerId: string): Loadable<Invoice[]> {
  return useDocuments({
    ...createOpenInvoicesQuery(useCompany().companyId, customerId),
    limit: MAX_REMINDABLE_INVOICE_COUNT,
  });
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
