import {
  createOverdueQuery,
  createReminder,
  DomainError,
  getDefaultChannel,
  getDocumentPath,
  getManualTemplateId,
  isRemindable,
  listUsableChannels,
  type CalendarDate,
  type Invoice,
  type ParsedRequest,
} from '@chukta/core';

import { raiseRevision } from '../chasing/raise-revision';
import { loadAuthor } from '../chasing/record-note';
import { defineCompanyCallable } from '../runtime/callable';
import { runCommand } from '../runtime/command';
import type { Reader } from '../runtime/database';
import { createRandomId } from '../runtime/hashing';
import { queueReminder, readSendState } from './queue-reminder';
import { supersedeFailures } from './retry-reminder';

/** Queues a Manual reminder. The trigger on its document delivers it. */
export const sendReminder = defineCompanyCallable('sendReminder', 'collect', (request, context) =>
  runCommand(context, request, async (transaction, summary) => {
    const state = await readSendState(transaction, context, request);
    const { customer, contacts, channels, today, now } = state;
    const invoices = await loadOwedInvoices(transaction, request, today);
    const channel = request.channel ?? getDefaultChannel(listUsableChannels(contacts, channels), customer.lastChannel);
    if (!channel) throw new DomainError('no-contact', `customer ${customer.id} has no usable contact`);

    const { name: sentByName } = await loadAuthor(transaction, context.userId);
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
    await supersedeFailures(transaction, reminder, invoices);
    queueReminder(transaction, state, {
      reminder: { ...reminder, sentByName },
      invoices,
      overrideCap: request.overrideCap,
    });
    raiseRevision(transaction, request.companyId, summary);
    return { reminderId: reminder.id };
  }),
);

type InvoiceSelection = Pick<ParsedRequest<'sendReminder'>, 'companyId' | 'customerId' | 'invoiceId' | 'invoiceIds'>;

/** Returns the invoices that a manual reminder covers. It refuses a request whose every invoice is disputed. */
export async function loadOwedInvoices(
  reader: Reader,
  request: InvoiceSelection,
  today: CalendarDate,
): Promise<Invoice[]> {
  const invoices = await loadOpenInvoices(reader, request, today);
  if (invoices.length > 0 && !invoices.some(isRemindable)) {
    throw new DomainError('invoice-disputed', `every requested invoice of customer ${request.customerId} is disputed`);
  }
  return invoices.filter(isRemindable);
}

async function loadOpenInvoices(reader: Reader, request: InvoiceSelection, today: CalendarDate): Promise<Invoice[]> {
  const { companyId, customerId, invoiceId, invoiceIds } = request;
  if (!invoiceId) {
    const overdue = await reader.listDocuments(createOverdueQuery(companyId, { today, customerIds: [customerId] }));
    return invoiceIds ? overdue.filter(({ id }) => invoiceIds.includes(id)) : overdue;
  }

  const invoice = await reader.getDocument(getDocumentPath(companyId, 'invoices', invoiceId));
  if (invoice?.customerId !== customerId) {
    throw new DomainError('invoice-not-found', `customer ${customerId} has no invoice ${invoiceId}`);
  }
  return invoice.isOpen ? [invoice] : [];
}
