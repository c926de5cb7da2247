import { sumBy } from 'es-toolkit';

import type { Account, AccountContext } from '../accounts/account';
import { MAX_ACCOUNT_RECORD_COUNT, type AccountChange } from '../accounts/account-changes';
import { mergeAccountChanges } from '../accounts/merge-changes';
import { getNetBalance } from '../accounts/overview';
import { reconcileAccount } from '../accounts/reconcile-account';
import { createInvoiceEntry, createPaymentEntry, planRecordChange } from '../bookkeeping/record-entries';
import type { CustomerInput } from '../entities/customer';
import type { Invoice, InvoiceInput } from '../entities/invoice';
import type { PaymentInput } from '../entities/payment';
import { isBalancingAdjustment } from './balancing-adjustment';
import type { CustomerImport } from './customer-imports';
import { planInvoices, planPayments, type ImportRules } from './plan-records';

export interface CustomerImportPlan {
  /** Only what differs from the stored account, the customer first. Each inner list belongs in one transaction. */
  edits: AccountChange[][];
  /** The imported invoices that an outstanding report no longer lists. */
  unlistedInvoices: Invoice[];
  /** Why the file's invoices and payments for this customer are left out. */
  rejection: 'customer-synced' | 'account-too-large' | null;
}

/** Plans one customer's part of an import. Once its edits are applied, planning again gives none. */
export function planCustomerImport(
  file: CustomerImport,
  account: Account | null,
  rules: ImportRules,
  context: AccountContext,
): CustomerImportPlan {
  const contactEdits = planContacts(file, account);
  if (account?.customer.source === 'Sync') {
    const hasRecords = file.invoices.length + file.payments.length > 0;
    return { edits: contactEdits, unlistedInvoices: [], rejection: hasRecords ? 'customer-synced' : null };
  }

  const stored = account ?? { invoices: [], payments: [] };
  const invoices = planInvoices(file, stored, rules);
  const payments = planPayments(file, stored, rules);
  if (
    countRecords([...stored.invoices, ...invoices.written], [...stored.payments, ...payments.written]) >
    MAX_ACCOUNT_RECORD_COUNT
  ) {
    return { edits: [], unlistedInvoices: [], rejection: 'account-too-large' };
  }

  const recordEdits = [
    ...invoices.deletedIds.map((id) => planRecordChange({ collection: 'invoices', id, record: null }, null)),
    ...payments.deletedIds.map((id) => planRecordChange({ collection: 'payments', id, record: null }, null)),
    ...payments.written.map((record) =>
      planRecordChange({ collection: 'payments', id: record.id, record }, createPaymentEntry(record, context)),
    ),
    ...invoices.written.map((record) =>
      planRecordChange({ collection: 'invoices', id: record.id, record }, createInvoiceEntry(record, context)),
    ),
  ];
  const edits = [...contactEdits, ...recordEdits.map(({ changes = [] }) => changes)];
  return {
    edits: [...planCustomer(file, account, edits, context), ...edits],
    unlistedInvoices: invoices.unlisted,
    rejection: null,
  };
}

/** Returns the account as it will be after `edits`. */
export function applyImportEdits(
  account: Account | null,
  edits: AccountChange[][],
  context: AccountContext,
): Account | null {
  if (edits.length === 0) return account;
  const [draft] = mergeAccountChanges(account ? [account] : [], edits.flat()).drafts;
  return draft ? reconcileAccount(draft, context) : null;
}

/** Counts a balancing Adjustment for each invoice that may need one. */
function countRecords(invoices: InvoiceInput[], payments: PaymentInput[]): number {
  const partPaid = invoices.filter(({ amount, statedBalance }) => statedBalance && statedBalance.amount < amount);
  const realPayments = payments.filter((payment) => !isBalancingAdjustment(payment));
  return sumBy([invoices, partPaid, realPayments], (records) => new Set(records.map(({ id }) => id)).size);
}

/** Contacts are only added, and as Manual ones, so that no sync drops them. A removed one stays removed. */
function planContacts({ customer, contacts }: CustomerImport, account: Account | null): AccountChange[][] {
  return contacts
    .filter((contact) => !account?.contacts.some(({ id, value }) => id === contact.id || value === contact.value))
    .map((contact) => [
      { collection: 'contacts', id: contact.id, record: { ...contact, customerId: customer.id, source: 'Manual' } },
    ]);
}

/**
 * The file's closing balance is stored only while the records differ from it, which holds reminders.
 * Otherwise the next payment entered by hand would count as a difference.
 */
function planCustomer(
  file: CustomerImport,
  account: Account | null,
  edits: AccountChange[][],
  context: AccountContext,
): AccountChange[][] {
  const customer: CustomerInput = account?.customer ?? file.customer;
  const planWrite = (closingBalance: number | null): AccountChange[] => [
    { collection: 'customers', id: customer.id, record: { ...customer, closingBalance } },
  ];

  const statedBalance = file.customer.closingBalance ?? (file.invoices.length > 0 ? null : customer.closingBalance);
  const result = statedBalance === null ? null : applyImportEdits(account, [planWrite(null), ...edits], context);
  const closingBalance = result && getNetBalance(result.customer) !== statedBalance ? statedBalance : null;
  return account?.customer.closingBalance === closingBalance ? [] : [planWrite(closingBalance)];
}
