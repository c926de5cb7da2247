import {
  mergeAccountChanges,
  reconcileAccount,
  type Account,
  type AccountContext,
  type AccountEdit,
  type InvoiceFields,
  type PaymentFields,
  type ReconciledAccount,
} from '@chukta/core';

import { buildContext } from './builders';

/** Plans a user's command and applies it as the server does. */
export function applyEdit<Request>(
  account: Account,
  planEdit: (request: Request, account: Account, context: AccountContext) => AccountEdit,
  request: NoInfer<Request>,
): ReconciledAccount {
  const edit = planEdit(request, account, buildContext());
  const { drafts } = mergeAccountChanges([edit.account ?? account], edit.changes ?? []);
  return reconcileAccount(drafts[0]!, buildContext(), edit.shouldMatch);
}

export function buildInvoiceFields(fields: Partial<InvoiceFields> = {}): InvoiceFields {
  const dates = { date: '2026-12-01', dueDate: '2026-12-31' };
  return {
    invoiceId: 'INV-1',
    customerId: 'customer',
    kind: 'Sale',
    number: 'INV-1',
    amount: 1000_00,
    currency: 'INR',
    ...dates,
    ...fields,
  };
}

export function buildPaymentFields(fields: Partial<PaymentFields> = {}): PaymentFields {
  return {
    paymentId: 'payment',
    customerId: 'customer',
    kind: 'Receipt',
    date: '2027-01-05',
    amount: 1000_00,
    currency: 'INR',
    reference: '',
    ...fields,
  };
}
