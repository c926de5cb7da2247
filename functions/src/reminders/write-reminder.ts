import {
  applyOutcome,
  getDocumentPath,
  hasContactFault,
  type DeliveryOutcome,
  type Invoice,
  type Reminder,
} from '@chukta/core';
import { isEqual, pick } from 'es-toolkit';

import type { Reader, Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';

/** Stores a new reminder. The trigger on its document delivers it if it is Queued. */
export function addReminder(transaction: Transaction, reminder: Reminder, invoices: Invoice[]): void {
  const { companyId, customerId, channel, status } = reminder;
  writeReminder(transaction, reminder, status === 'Queued' ? invoices : []);
  if (status === 'Queued')
    transaction.updateDocument(getDocumentPath(companyId, 'customers', customerId), { lastChannel: channel });
}

/** Advances the stored reminder by `outcome`. It creates no document, so it needs no company lock. */
export function recordOutcome(
  { database, getNow }: Dependencies,
  { companyId, id }: Reminder,
  outcome: DeliveryOutcome,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const stored = await transaction.getDocument(getDocumentPath(companyId, 'reminders', id));
    if (stored) await writeOutcome(transaction, stored, outcome, getNow());
  });
}

export async function writeOutcome(
  transaction: Transaction,
  stored: Reminder,
  outcome: DeliveryOutcome,
  now: Date,
): Promise<void> {
  const updated = applyOutcome(stored, outcome, now);
  if (isEqual(updated, stored)) return;
  const invoices = await loadCoveredInvoices(transaction, stored);
  await updateContactFlag(transaction, updated);
  writeReminder(
    transaction,
    updated,
    invoices.filter(({ lastReminder }) => lastReminder?.id === stored.id),
  );
}

/** Flags the contact after a failure that points to it, and clears the flag once a message goes through. */
async function updateContactFlag(transaction: Transaction, reminder: Reminder): Promise<void> {
  const isUndeliverable = hasContactFault(reminder);
  if (!reminder.contactId || (reminder.status === 'Failed' && !isUndeliverable)) return;
  const path = getDocumentPath(reminder.companyId, 'contacts', reminder.contactId);
  const contact = await transaction.getDocument(path);
  if (contact && Boolean(contact.isUndeliverable) !== isUndeliverable)
    transaction.updateDocument(path, { isUndeliverable });
}

function writeReminder(transaction: Transaction, reminder: Reminder, invoices: Invoice[]): void {
  transaction.setDocument(getDocumentPath(reminder.companyId, 'reminders', reminder.id), reminder);
  const lastReminder = pick(reminder, ['id', 'status', 'createdAt']);
  for (const invoice of invoices) {
    transaction.updateDocument(getDocumentPath(reminder.companyId, 'invoices', invoice.id), { lastReminder });
  }
}

function loadCoveredInvoices(reader: Reader, { companyId, invoiceIds }: Reminder): Promise<Invoice[]> {
  return reader.getDocuments(invoiceIds.map((id) => getDocumentPath(companyId, 'invoices', id)));
}

/** Returns the reminder's invoices on which its customer still owes money. */
export async function loadUnpaidInvoices(reader: Reader, reminder: Reminder): Promise<Invoice[]> {
  const invoices = await loadCoveredInvoices(reader, reminder);
  return invoices.filter(({ isOpen, customerId }) => isOpen && customerId === reminder.customerId);
}
