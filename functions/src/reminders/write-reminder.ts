import {
  applyOutcome,
  getDocumentPath,
  getSingletonPath,
  hasContactFault,
  isRemindable,
  shouldReportFailure,
  listCoveredInvoiceIds,
  MAX_LISTED_INVOICE_COUNT,
  type DeliveryOutcome,
  type Invoice,
  type Reminder,
} from '@chukta/core';
import { isEqual, pick } from 'es-toolkit';

import { addNotification } from '../notifications/add-notification';
import type { Reader, Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';

const LAST_REMINDER_FIELDS = { Manual: 'lastManualReminder', Auto: 'lastAutoReminder' } as const;

/** Stores a new reminder. The trigger on its document delivers it if it is Queued. */
export function addReminder(transaction: Transaction, reminder: Reminder, invoices: Invoice[]): void {
  const { id, companyId, customerId, channel, kind, status, createdAt } = reminder;
  if (status === 'Skipped') return writeReminder(transaction, reminder, []);

  writeReminder(transaction, reminder, invoices.slice(0, MAX_LISTED_INVOICE_COUNT));
  transaction.updateDocument(getDocumentPath(companyId, 'customers', customerId), {
    lastChannel: channel,
    [LAST_REMINDER_FIELDS[kind]]: { id, channel, createdAt, hasFailed: false },
  });
}

/** Advances the stored reminder by `outcome`. */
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
  const { companyId } = stored;
  // The summary is the company's lock. A company that is being deleted has none, and takes no new document.
  const shouldNotify =
    shouldReportFailure(stored, updated) &&
    (await transaction.getDocument(getSingletonPath(companyId, 'summary'))) !== null;
  const invoices = await loadInvoices(transaction, stored.companyId, stored.invoiceIds);
  const hasFailed = updated.status === 'Failed';
  const customerPath = getDocumentPath(companyId, 'customers', stored.customerId);
  const customer = hasFailed || stored.status === 'Failed' ? await transaction.getDocument(customerPath) : null;
  await updateContactFlag(transaction, updated);

  const field = LAST_REMINDER_FIELDS[stored.kind];
  if (customer?.[field]?.id === stored.id) {
    transaction.updateDocument(customerPath, { [field]: { ...customer[field], hasFailed } });
  }
  writeReminder(
    transaction,
    updated,
    invoices.filter(({ lastReminder }) => lastReminder?.id === stored.id),
  );
  if (shouldNotify) {
    const event = { kind: 'ReminderFailed', ...pick(stored, ['customerId', 'customerName', 'invoiceId']) } as const;
    addNotification(transaction, { companyId, key: stored.id, event }, now);
  }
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

function loadInvoices(reader: Reader, companyId: string, invoiceIds: string[]): Promise<Invoice[]> {
  return reader.getDocuments(invoiceIds.map((id) => getDocumentPath(companyId, 'invoices', id)));
}

/** Returns the reminder's invoices on which its customer still owes money, without the disputed ones. */
export async function loadUnpaidInvoices(reader: Reader, reminder: Reminder): Promise<Invoice[]> {
  const invoices = await loadInvoices(reader, reminder.companyId, listCoveredInvoiceIds(reminder));
  return invoices.filter((invoice) => isRemindable(invoice) && invoice.customerId === reminder.customerId);
}
