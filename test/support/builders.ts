import {
  createContact,
  getAllocationId,
  reconcileAccount,
  type AccountContext,
  type AccountDraft,
  type Allocation,
  type Contact,
  type Customer,
  type Invoice,
  type Payment,
  type ReconciledAccount,
} from '@chukta/core';

export function buildContext(fields: Partial<AccountContext> = {}): AccountContext {
  return { companyId: 'company', baseCurrency: 'INR', defaultCreditDays: 0, rates: [], today: '2027-01-08', ...fields };
}

export function buildCustomer(fields: Partial<Customer> = {}): AccountDraft['customer'] {
  return {
    id: 'customer',
    externalRef: null,
    name: 'Kaveri Hardware',
    source: 'Manual',
    origin: 'Entry',
    closingBalance: null,
    ...fields,
  };
}

export function buildContact(fields: Partial<Contact> = {}): Contact {
  const contact = createContact({
    id: 'contact',
    customerId: 'customer',
    kind: 'Email',
    value: 'accounts@example.com',
    source: 'Manual',
  });
  return { ...contact, ...fields };
}

/** The invoice's number defaults to its ID, and its due date to its date. */
export function buildInvoice(fields: Partial<Invoice> = {}): AccountDraft['invoices'][number] {
  const { id = 'INV-1', date = '2026-12-01' } = fields;
  return {
    id,
    customerId: 'customer',
    externalRef: null,
    kind: 'Sale',
    number: id,
    date,
    dueDate: date,
    isDueDateDefault: false,
    amount: 1000_00,
    currency: 'INR',
    bookedAmountBase: null,
    isVoid: false,
    ...fields,
  };
}

export function buildPayment(fields: Partial<Payment> = {}): AccountDraft['payments'][number] {
  return {
    id: 'payment',
    customerId: 'customer',
    externalRef: null,
    kind: 'Receipt',
    date: '2027-01-05',
    amount: 1000_00,
    currency: 'INR',
    bookedAmountBase: null,
    reference: null,
    invoiceRefs: [],
    ...fields,
  };
}

/** Builds a Manual allocation in the base currency. */
export function buildAllocation(fields: Partial<Allocation> = {}): Allocation {
  const { paymentId = 'payment', invoiceId = 'INV-1', amount = 1000_00 } = fields;
  return {
    id: getAllocationId(paymentId, invoiceId),
    customerId: 'customer',
    paymentId,
    invoiceId,
    invoiceNumber: invoiceId,
    amount,
    invoiceAmount: amount,
    invoiceAmountBase: amount,
    date: '2027-01-05',
    method: 'Manual',
    rule: 'Assigned',
    isLocked: false,
    ...fields,
  };
}

/** Builds an account from the given records and reconciles it. */
export function buildAccount(
  draft: Partial<AccountDraft> = {},
  context: Partial<AccountContext> = {},
): ReconciledAccount {
  return reconcileAccount(
    { customer: buildCustomer(), contacts: [], invoices: [], payments: [], allocations: [], ...draft },
    buildContext(context),
  );
}

export function getBalancesById({ invoices }: { invoices: Invoice[] }): Record<string, number> {
  return Object.fromEntries(invoices.map(({ id, balance }) => [id, balance]));
}
