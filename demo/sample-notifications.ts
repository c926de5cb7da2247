import {
  addDays,
  addReceiptsToEvent,
  type CalendarDate,
  type CompanyNotification,
  type Instant,
  type NotificationEvent,
  type ReconciledAccount,
  type Reminder,
} from '@chukta/core';
import { pick } from 'es-toolkit';

import { RUN_TIME_UTC } from './sample-reminders';

const HISTORY_DAYS = 30;
/** 17:00 in India. */
const SYNC_TIME_UTC = 'T11:30:00.000Z';

/** Returns the notifications that the payments, reminders and promise of `account` would have caused. */
export function listSampleNotifications(
  { account: { customer, payments }, reminders }: { account: ReconciledAccount; reminders: Reminder[] },
  { now, today }: { now: Date; today: CalendarDate },
): CompanyNotification[] {
  const notifications: CompanyNotification[] = [];

  function addEvent(id: string, createdAt: Instant, event: NotificationEvent | null): void {
    const isInHistory = createdAt >= addDays(today, -HISTORY_DAYS) && createdAt <= now.toISOString();
    if (event && isInHistory) notifications.push({ id, companyId: customer.companyId, createdAt, event });
  }

  for (const payment of payments.filter(({ kind }) => kind === 'Receipt')) {
    addEvent(payment.id, payment.date + SYNC_TIME_UTC, addReceiptsToEvent(null, [payment]));
  }
  for (const reminder of reminders.filter(({ status }) => status === 'Failed')) {
    addEvent(reminder.id, reminder.updatedAt, {
      kind: 'ReminderFailed',
      ...pick(reminder, ['customerId', 'customerName', 'invoiceId']),
    });
  }
  if (customer.promise && customer.promiseStatus === 'Missed') {
    addEvent(customer.promise.noteId, addDays(customer.promise.date, 1) + RUN_TIME_UTC, {
      kind: 'PromiseMissed',
      customerId: customer.id,
      customerName: customer.name,
    });
  }
  return notifications;
}
