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
import type { Reader } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { loadUnpaidInvoices } from './write-reminder';

export type LoadedMessage = OutgoingMessage | { skipCause: ReminderError };

/**
 * Reads the balances and the contact again, because either may have changed since the reminder was queued. Call it
 * inside `runAccountTransaction`, where no balance is partly written.
 */
export async function loadMessage(
  reader: Reader,
  dependencies: Dependencies,
  reminder: Reminder,
): Promise<LoadedMessage> {
  const { config, getNow } = dependencies;
  const { companyId, customerId, customerName, channel } = reminder;
  const [{ company, settings }, invoices, contacts, template, bank] = await Promise.all([
    readCompanyState(reader, companyId, getNow()),
    loadUnpaidInvoices(reader, reminder),
    reader.listDocuments(createCustomerRecordsQuery(companyId, 'contacts', customerId)),
    reader.getDocument(getDocumentPath(companyId, 'templates', reminder.templateId)),
    loadBankAccount(reader, companyId, config.encryptionKeys),
  ]);
  if (invoices.length === 0) return { skipCause: 'nothing-owed' };
  const recipient = findRecipient(contacts, channel);
  if (!recipient) return { skipCause: 'no-contact' };

  const content = {
    channel,
    language: settings.messageLanguage,
    templateBody: getTemplateBody(template, channel, settings.messageLanguage),
    approvedTemplate: getChannelSetup(dependencies).approvedTemplates[channel],
    companyName: company.name,
    customerName,
    invoices,
    bank,
  };
  return { reminder, recipient, replyTo: settings.replyTo, content };
}
