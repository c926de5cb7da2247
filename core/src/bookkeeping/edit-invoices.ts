import { pick } from 'es-toolkit';

import type { Account, AccountContext } from '../accounts/account';
import type { AccountEdit } from '../accounts/account-changes';
import type { ParsedRequest } from '../api';
import { assertManualCustomer } from '../customers/account-guards';
import type { Invoice, InvoiceInput } from '../entities/invoice';
import { DomainError } from '../errors';
import { normalizeInvoiceNumber } from '../matching/invoice-number-index';
import type { Amount } from '../money/amounts';
import { createInvoiceEntry, planRecordChange, retainBookedAmount } from './record-entries';

export type InvoiceFields = Omit<ParsedRequest<'saveInvoice'>, 'companyId' | 'requestId'>;

export function requireInvoice(invoices: Invoice[], invoiceId: string): Invoice {
  const invoice = invoices.find(({ id }) => id === invoiceId);
  if (!invoice) throw new DomainError('invoice-not-found', `the customer has no invoice ${invoiceId}`);
  return invoice;
}

/** A void invoice frees its number, and an imported one may keep a number that already repeats. */
export function isInvoiceNumberRepeated(
  invoices: Invoice[],
  { invoiceId, number }: Pick<InvoiceFields, 'invoiceId' | 'number'>,
): boolean {
  const matches = invoices.filter(
    (invoice) => !invoice.isVoid && normalizeInvoiceNumber(invoice.number) === normalizeInvoiceNumber(number),
  );
  return matches.length > 0 && !matches.some(({ id }) => id === invoiceId);
}

export function toInvoiceInput(fields: InvoiceFields, stored?: InvoiceInput): InvoiceInput {
  return {
    ...pick(fields, ['customerId', 'kind', 'number', 'date', 'dueDate', 'amount', 'currency']),
    id: fields.invoiceId,
    externalRef: stored?.externalRef ?? null,
    isDueDateDefault: stored?.date === fields.date && stored.dueDate === fields.dueDate && stored.isDueDateDefault,
    bookedAmountBase: retainBookedAmount(fields, stored),
    isVoid: false,
    ...(stored && shiftStatedBalance(stored, fields.amount)),
  };
}

/** A corrected amount changes what is owed on an imported invoice, not what its file showed as paid. */
function shiftStatedBalance(stored: InvoiceInput, amount: Amount): Pick<InvoiceInput, 'statedBalance'> {
  if (!stored.statedBalance) return {};
  const paidAmount = stored.amount - stored.statedBalance.amount;
  return { statedBalance: { ...stored.statedBalance, amount: Math.max(0, amount - paidAmount) } };
}

function planInvoiceWrite(record: InvoiceInput, context: AccountContext): AccountEdit {
  return planRecordChange({ collection: 'invoices', id: record.id, record }, createInvoiceEntry(record, context));
}

export function planSaveInvoice(fields: InvoiceFields, account: Account, context: AccountContext): AccountEdit {
  const { invoiceId, number } = fields;
  assertManualCustomer(account);
  if (fields.isEdit) requireInvoice(account.invoices, invoiceId);

  const stored = account.invoices.find(({ id }) => id === invoiceId);
  if (stored?.isVoid) throw new DomainError('invoice-void', `invoice ${invoiceId} is void`);
  if (isInvoiceNumberRepeated(account.invoices, fields)) {
    throw new DomainError('invoice-number-repeated', `customer ${fields.customerId} already has number ${number}`, {
      customer: account.customer.name,
      number,
    });
  }
  return planInvoiceWrite(toInvoiceInput(fields, stored), context);
}

export function planVoidInvoice(
  { invoiceId }: { invoiceId: string },
  account: Account,
  context: AccountContext,
): AccountEdit {
  assertManualCustomer(account);
  return planInvoiceWrite({ ...requireInvoice(account.invoices, invoiceId), isVoid: true }, context);
}
