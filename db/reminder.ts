import {
  countTowardCap,
  createWeekRemindersQuery,
  getCollectionPath,
  getWeekStart,
  type Invoice,
  type Reminder,
} from '@chukta/core';
import { orderBy, unionBy } from 'es-toolkit';
import { useState } from 'react';

import { useClock } from '@/hooks/use-clock';

import { useOutboxCommands } from './commands';
import { useCompany } from './company-scope';
import { useLiveDocuments } from './live-reads';
import { mapLoadable, type Loadable } from './loadable';

const WATCHED_REMINDER_COUNT = 5;
const INVOICE_HISTORY_LENGTH = 10;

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
  return mapLoadable(useLiveDocuments(createWeekRemindersQuery(companyId, customerId, weekStart)), countTowardCap);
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
  const changedReminders = useChangedReminders();

  return (invoice) => {
    const command = commands.findLast(
      ({ request }) => request.customerId === invoice.customerId && (request.invoiceId ?? invoice.id) === invoice.id,
    );
    if (command) return { status: command.failure ? 'Failed' : 'Queued', createdAt: command.createdAt };

    const states: ReminderState[] = changedReminders.filter(({ invoiceIds }) => invoiceIds.includes(invoice.id));
    if (invoice.lastReminder) states.push(invoice.lastReminder);
    // Either copy of one reminder can be the older; a status never moves back to Queued.
    return orderBy(states, ['createdAt', ({ status }) => Number(status !== 'Queued')], ['desc'])[0];
  };
}
