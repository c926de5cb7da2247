import {
  createCustomerRecordsQuery,
  findRecipient,
  getDocumentPath,
  getTemplateBody,
  type Reminder,
  type ReminderError,
} from '@chukta/core';

import { loadBankAccount } from '../bank/account-number';
import { getChannelSetup, type OutgoingMessage } from '../channels/senders';
import { readCompanyState } from '../companies/company-state';
import type { Dependencies } from '../runtime/dependencies';
import { loadUnpaidInvoices } from './write-reminder';

/** Reads the balances and the contact again, because either may have changed since the reminder was queued. */
export async function loadMessage(
  dependencies: Dependencies,
  reminder: Reminder,
): Promise<OutgoingMessage | { skipCause: ReminderError }> {
  const { config, database, getNow } = dependencies;
  const { companyId, customerId, customerName, channel } = reminder;
  const [{ company, settings }, invoices, contacts, template, bank] = await Promise.all([
    readCompanyState(database, companyId, getNow()),
    loadUnpaidInvoices(database, reminder),
    database.listDocuments(createCustomerRecordsQuery(companyId, 'contacts', customerId)),
    database.getDocument(getDocumentPath(companyId, 'templates', reminder.templateId)),
    loadBankAccount(database, companyId, config.encryptionKeys),
  ]);
  if (invoices.length === 0) return { skipCause: 'nothing-owed' };
  const recipient = findRecipient(contacts, channel);
  if (!recipient) return { skipCause: 'no-contact' };

  const content = {
    channel,
    templateBody: getTemplateBody(template, channel),
    approvedTemplate: getChannelSetup(dependencies).approvedTemplates[channel],
    companyName: company.name,
    customerName,
    invoices,
    bank,
  };
  return { reminder, recipient, replyTo: settings.replyTo, content };
}
