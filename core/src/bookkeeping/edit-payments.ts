import { pick } from 'es-toolkit';

import type { Account, AccountContext } from '../accounts/account';
import type { AccountEdit } from '../accounts/account-changes';
import type { ParsedRequest } from '../api';
import { assertManualCustomer } from '../customers/account-guards';
import type { Payment, PaymentInput } from '../entities/payment';
import { DomainError } from '../errors';
import { isBalancingAdjustment } from '../imports/balancing-adjustment';
import { createPaymentEntry, planRecordChange, retainBookedAmount } from './record-entries';

export type PaymentFields = Omit<ParsedRequest<'savePayment'>, 'companyId' | 'requestId'>;

/** Returns a payment that a user may change. */
export function requirePayment(payments: Payment[], paymentId: string): Payment {
  const payment = payments.find(({ id }) => id === paymentId);
  if (!payment) throw new DomainError('payment-not-found', `the customer has no payment ${paymentId}`);
  if (isBalancingAdjustment(payment)) {
    throw new DomainError('payment-derived', `payment ${paymentId} is derived from an invoice's statedBalance`);
  }
  return payment;
}

export function toPaymentInput(fields: PaymentFields, stored?: PaymentInput): PaymentInput {
  return {
    ...pick(fields, ['customerId', 'kind', 'date', 'amount', 'currency']),
    id: fields.paymentId,
    externalRef: stored?.externalRef ?? null,
    bookedAmountBase: retainBookedAmount(fields, stored),
    reference: fields.reference || null,
    invoiceRefs: fields.invoiceNumber ? [{ number: fields.invoiceNumber, amount: null }] : (stored?.invoiceRefs ?? []),
  };
}

export function planSavePayment(fields: PaymentFields, account: Account, context: AccountContext): AccountEdit {
  assertManualCustomer(account);
  const stored = account.payments.find(({ id }) => id === fields.paymentId);
  if (stored || fields.isEdit) requirePayment(account.payments, fields.paymentId);

  const record = toPaymentInput(fields, stored);
  return planRecordChange({ collection: 'payments', id: record.id, record }, createPaymentEntry(record, context));
}

export function planRemovePayment({ paymentId }: { paymentId: string }, account: Account): AccountEdit {
  assertManualCustomer(account);
  const { id } = requirePayment(account.payments, paymentId);
  return planRecordChange({ collection: 'payments', id, record: null }, null);
}
