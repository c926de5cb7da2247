import { addMinutes } from 'date-fns/addMinutes';

import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import { MAX_LISTED_INVOICE_COUNT, type Reminder } from '../entities/reminder';

const UNCLAIMED_TIMEOUT_MINUTES = 5;
const CLAIM_TIMEOUT_MINUTES = 15;
const RETRY_DELAY_MINUTES = 15;

/** Reports repeat and arrive out of order, so a status only moves to a later one in this list. */
const STATUS_ORDER: Reminder['status'][] = ['Queued', 'Sent', 'Failed', 'Delivered', 'Skipped'];

export type DeliveryOutcome = Pick<Reminder, 'status'> &
  Partial<Pick<Reminder, 'contactId' | 'providerId' | 'error' | 'errorDetail'>>;

interface NewReminder extends Pick<Reminder, 'id' | 'channel' | 'templateId' | 'sentBy'> {
  customer: Pick<Customer, 'id' | 'companyId' | 'name'>;
  invoices: Pick<Invoice, 'id' | 'number'>[];
  now: Date;
}

/** Returns a Queued reminder, which is Auto when `sentBy` is null. */
export function createReminder({ customer, invoices, now, ...fields }: NewReminder): Reminder {
  const invoiceIds = invoices.map(({ id }) => id);
  const onlyInvoice = invoices.length === 1 ? invoices[0] : undefined;
  return {
    ...fields,
    companyId: customer.companyId,
    customerId: customer.id,
    customerName: customer.name,
    invoiceId: onlyInvoice?.id ?? null,
    invoiceNumber: onlyInvoice?.number ?? null,
    invoiceIds: invoiceIds.slice(0, MAX_LISTED_INVOICE_COUNT),
    unlistedInvoiceIds: invoiceIds.slice(MAX_LISTED_INVOICE_COUNT),
    kind: fields.sentBy === null ? 'Auto' : 'Manual',
    status: 'Queued',
    contactId: null,
    providerId: null,
    error: null,
    errorDetail: null,
    retryOfId: null,
    retryId: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    claimedAt: null,
    checkAt: addMinutes(now, UNCLAIMED_TIMEOUT_MINUTES).toISOString(),
  };
}

export function listCoveredInvoiceIds({ invoiceIds, unlistedInvoiceIds = [] }: Reminder): string[] {
  return [...invoiceIds, ...unlistedInvoiceIds];
}

export function createClaim(now: Date): Pick<Reminder, 'claimedAt' | 'checkAt'> {
  return { claimedAt: now.toISOString(), checkAt: addMinutes(now, CLAIM_TIMEOUT_MINUTES).toISOString() };
}

export function getStatusRank(status: Reminder['status']): number {
  return STATUS_ORDER.indexOf(status);
}

export function applyOutcome(reminder: Reminder, outcome: DeliveryOutcome, now: Date): Reminder {
  // A report can arrive before the attempt's own outcome, which alone carries these.
  const { contactId, providerId } = { ...reminder, ...outcome };
  if (getStatusRank(outcome.status) <= getStatusRank(reminder.status)) return { ...reminder, contactId, providerId };

  const updated = { ...reminder, error: null, errorDetail: null, ...outcome, updatedAt: now.toISOString() };
  const isRetryAutomatic = updated.error === 'refused-temporarily' && canRetryReminder(updated);
  return { ...updated, checkAt: isRetryAutomatic ? addMinutes(now, RETRY_DELAY_MINUTES).toISOString() : null };
}

/** A Failed reminder allows one retry, and a retry allows none. */
export function canRetryReminder({ status, retryOfId, retryId }: Reminder): boolean {
  return status === 'Failed' && retryOfId === null && retryId === null;
}

/** An unanswered call says nothing about the number. */
export function hasContactFault({ error, channel }: Reminder): boolean {
  return error === 'refused-permanently' || (error === 'undelivered' && channel !== 'Call');
}
