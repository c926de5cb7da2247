import {
  composePhoneMessage,
  createReminder,
  DomainError,
  findRecipient,
  getDocumentPath,
  getManualTemplateId,
  getSingletonPath,
  getTemplateBody,
  joinMessageParts,
  type Reminder,
} from '@chukta/core';
import { uniq } from 'es-toolkit';

import { runAccountTransaction } from '../accounts/write-log';
import { raiseRevision } from '../chasing/raise-revision';
import { loadAuthor } from '../chasing/record-note';
import { readSendState, requireRecipient } from '../reminders/queue-reminder';
import { supersedeFailures } from '../reminders/retry-reminder';
import { loadOwedInvoices } from '../reminders/send-reminder';
import { addReminder } from '../reminders/write-reminder';
import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import { createRandomId } from '../runtime/hashing';
import { requireHourlyCapacity } from '../runtime/rate-counter';
import { issueStatementLink } from './statement-links';

/** Each draft stores a link, so this bounds what a revocation has to delete. */
const MAX_DRAFTS_PER_CUSTOMER_PER_HOUR = 20;

/** Composes a message for the member to send. It records no reminder, since the member may not send it. */
export const draftPhoneReminder = defineCompanyCallable('draftPhoneReminder', 'collect', (request, context) =>
  runAccountTransaction(context.database, request.companyId, async (transaction) => {
    const { companyId, customerId, channel, overrideCap } = request;
    const state = await readSendState(transaction, context, request);
    const invoices = await loadOwedInvoices(transaction, request, state.today);
    const recipient = requireRecipient(state, { channel, invoices, overrideCap });
    const templateId = getManualTemplateId(channel, invoices, state.today);
    const [template, bank, draftCounter] = await Promise.all([
      transaction.getDocument(getDocumentPath(companyId, 'templates', templateId)),
      transaction.getDocument(getSingletonPath(companyId, 'bankDetail')),
      requireHourlyCapacity(
        transaction,
        `phoneDrafts/${companyId}/${customerId}`,
        MAX_DRAFTS_PER_CUSTOMER_PER_HOUR,
        state.now,
      ),
    ]);

    draftCounter.incrementCount();
    const parts = composePhoneMessage({
      channel,
      language: state.settings.messageLanguage,
      templateBody: getTemplateBody(template, channel, state.settings.messageLanguage),
      companyName: state.company.name,
      customerName: state.customer.name,
      invoices,
      bank,
      statementUrl: issueStatementLink(transaction, context, { companyId, customerId, sentBy: context.userId }),
    });
    return {
      channel,
      mobile: recipient.value,
      text: joinMessageParts(parts),
      invoiceIds: invoices.map(({ id }) => id),
    };
  }),
);

/** Records a message that has already gone out, so neither the weekly cap nor a payment since then refuses it. */
export const recordPhoneReminder = defineCompanyCallable('recordPhoneReminder', 'collect', (request, context) =>
  runCommand(context, request, async (transaction, summary) => {
    const { companyId, channel } = request;
    const { customer, contacts, today, now } = await readSendState(transaction, context, request);
    const paths = uniq(request.invoiceIds).map((id) => getDocumentPath(companyId, 'invoices', id));
    const invoices = (await transaction.getDocuments(paths)).filter(({ customerId }) => customerId === customer.id);
    if (invoices.length === 0) {
      throw new DomainError('invoice-not-found', `customer ${customer.id} has none of the invoices in invoiceIds`);
    }

    const templateId = getManualTemplateId(channel, invoices, today);
    const reminder: Reminder = {
      ...createReminder({ id: createRandomId(), customer, invoices, channel, templateId, sentBy: context.userId, now }),
      sentByName: (await loadAuthor(transaction, context.userId)).name,
      isFromPhone: true,
      status: 'Sent',
      contactId: findRecipient(contacts, channel)?.id ?? null,
      checkAt: null,
    };
    await supersedeFailures(transaction, reminder, invoices);
    addReminder(transaction, reminder, invoices);
    raiseRevision(transaction, companyId, summary);
    return { reminderId: reminder.id };
  }),
);
