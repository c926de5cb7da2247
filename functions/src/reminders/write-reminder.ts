import { getDocumentPath, type Invoice, type Reminder } from '@chukta/core';
import { pick } from 'es-toolkit';

import type { Transaction } from '../runtime/database';

/** Stores `reminder`, and its status on each of `invoices` that has no later reminder. */
export function writeReminder(transaction: Transaction, reminder: Reminder, invoices: Invoice[]): void {
  transaction.setDocument(getDocumentPath(reminder.companyId, 'reminders', reminder.id), reminder);

  const lastReminder = pick(reminder, ['id', 'status', 'createdAt']);
  for (const invoice of invoices) {
    if (invoice.lastReminder && invoice.lastReminder.createdAt > reminder.createdAt) continue;
    transaction.updateDocument(getDocumentPath(reminder.companyId, 'invoices', invoice.id), { lastReminder });
  }
}
