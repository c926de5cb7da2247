import {
  createCustomerRecordsQuery,
  DEFAULT_EMAIL_TEMPLATE,
  findRecipient,
  getDocumentPath,
  type Invoice,
  type Reminder,
} from '@chukta/core';

import { readCompanyState } from '../companies/company-state';
import type { Reader } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { DeliveryError } from './delivery-error';
import { buildReminderEmail } from './reminder-email';
import { writeReminder } from './write-reminder';

type DeliveryOutcome = Pick<Reminder, 'status'> & Partial<Pick<Reminder, 'providerId' | 'error' | 'errorDetail'>>;

/** Delivers a Queued reminder. A trigger can run more than once, so only the run that claims the reminder sends it. */
export async function deliverReminder(
  dependencies: Dependencies,
  companyId: string,
  reminderId: string,
): Promise<void> {
  const { database, getNow } = dependencies;
  const path = getDocumentPath(companyId, 'reminders', reminderId);

  const claimed = await database.runTransaction(async (transaction) => {
    const reminder = await transaction.getDocument(path);
    if (reminder?.status !== 'Queued' || reminder.claimedAt) return null;
    transaction.updateDocument(path, { claimedAt: getNow().toISOString() });
    return reminder;
  });
  if (!claimed) return;

  const outcome = await sendMessage(dependencies, claimed);

  await database.runTransaction(async (transaction) => {
    const reminder = await transaction.getDocument(path);
    if (!reminder) return;
    const invoices = await loadInvoices(transaction, reminder);
    writeReminder(transaction, { ...reminder, ...outcome, updatedAt: getNow().toISOString() }, invoices);
  });
}

/** Reads the balances and the contact again, because either may have changed since the reminder was queued. */
async function sendMessage({ database, mailer, getNow }: Dependencies, reminder: Reminder): Promise<DeliveryOutcome> {
  const { companyId, customerId, customerName } = reminder;
  const [{ company, settings }, coveredInvoices, contacts] = await Promise.all([
    readCompanyState(database, companyId, getNow()),
    loadInvoices(database, reminder),
    database.listDocuments(createCustomerRecordsQuery(companyId, 'contacts', customerId)),
  ]);
  const invoices = coveredInvoices.filter((invoice) => invoice.isOpen && invoice.customerId === customerId);
  if (invoices.length === 0) return { status: 'Skipped', error: 'nothing-owed' };
  const recipient = findRecipient(contacts, reminder.channel);
  if (!recipient) return { status: 'Skipped', error: 'no-contact' };

  const content = {
    templateBody: DEFAULT_EMAIL_TEMPLATE,
    companyName: company.name,
    customerName,
    invoices,
    bankText: null,
  };
  const email = await buildReminderEmail(content, { to: recipient.value, replyTo: settings.replyTo ?? undefined });
  try {
    return { status: 'Sent', providerId: await mailer.sendEmail(email) };
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    return { status: 'Failed', error: error.reason, errorDetail: error.message };
  }
}

function loadInvoices(reader: Reader, { companyId, invoiceIds }: Reminder): Promise<Invoice[]> {
  return reader.getDocuments(invoiceIds.map((id) => getDocumentPath(companyId, 'invoices', id)));
}
