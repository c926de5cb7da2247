import {
  createOverdueQuery,
  createReminder,
  DomainError,
  getDefaultChannel,
  getDocumentPath,
  getManualTemplateId,
  listUsableChannels,
  type CalendarDate,
  type Invoice,
  type ParsedRequest,
} from '@chukta/core';

import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import type { Reader } from '../runtime/database';
import { createRandomId } from '../runtime/hashing';
import { queueReminder, readSendState } from './queue-reminder';

/** Queues a Manual reminder. The trigger on its document delivers it. */
export const sendReminder = defineCompanyCallable('sendReminder', 'collect', (request, context) =>
  runCommand(context, request, async (transaction) => {
    const state = await readSendState(transaction, context, request);
    const { customer, contacts, channels, today, now } = state;
    const invoices = await loadOwedInvoices(transaction, request, today);
    const channel = request.channel ?? getDefaultChannel(listUsableChannels(contacts, channels), customer.lastChannel);
    if (!channel) throw new DomainError('no-contact', `customer ${customer.id} has no usable contact`);

    const templateId = getManualTemplateId(channel, invoices, today);
    const reminder = createReminder({
      id: createRandomId(),
      customer,
      invoices,
      channel,
      templateId,
      sentBy: context.userId,
      now,
    });
    queueReminder(transaction, state, { reminder, invoices, overrideCap: request.overrideCap });
    return { reminderId: reminder.id };
  }),
);

async function loadOwedInvoices(
  reader: Reader,
  request: ParsedRequest<'sendReminder'>,
  today: CalendarDate,
): Promise<Invoice[]> {
  const { companyId, customerId, invoiceId } = request;
  if (!invoiceId) return reader.listDocuments(createOverdueQuery(companyId, { today, customerIds: [customerId] }));

  const invoice = await reader.getDocument(getDocumentPath(companyId, 'invoices', invoiceId));
  if (invoice?.customerId !== customerId) {
    throw new DomainError('invoice-not-found', `customer ${customerId} has no invoice ${invoiceId}`);
  }
  return invoice.isOpen ? [invoice] : [];
}
