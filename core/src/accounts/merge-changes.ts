import { isEqual, partition, pick } from 'es-toolkit';

import { mergeSyncedContacts } from '../contacts/contact-list';
import type { PaymentInput } from '../entities/payment';
import type { Account, AccountDraft } from './account';
import { MAX_ACCOUNT_RECORD_COUNT, type AccountChange, type RejectedChange } from './account-changes';
import { RecordTable } from './record-table';

const MATCHING_FIELDS = ['customerId', 'date', 'amount', 'currency', 'reference', 'invoiceRefs'] as const;

type CustomerChange = Extract<AccountChange, { collection: 'customers' }>;
type RecordChange = Exclude<AccountChange, CustomerChange>;

interface Tables {
  customers: Map<string, AccountDraft['customer']>;
  contacts: RecordTable<AccountDraft['contacts'][number]>;
  invoices: RecordTable<AccountDraft['invoices'][number]>;
  payments: RecordTable<AccountDraft['payments'][number]>;
}

export interface MergeResult {
  /** One draft for each customer that exists after the changes. */
  drafts: AccountDraft[];
  rejected: RejectedChange[];
}

/** Applies `changes` to `accounts`, which must hold every stored customer that a change names or takes a record from. */
export function mergeAccountChanges(accounts: Account[], changes: AccountChange[]): MergeResult {
  const tables = createTables(accounts);
  const rejected: RejectedChange[] = [];

  for (const change of changes) {
    if (change.collection === 'customers') mergeCustomerChange(tables, change);
  }
  // Deletions go first, so that a record that replaces another fits within the account's limit.
  const recordChanges = changes.filter((change) => change.collection !== 'customers');
  for (const change of partition(recordChanges, ({ record }) => record === null).flat()) {
    const reason = findRejectionReason(tables, change);
    if (reason) rejected.push({ change, reason });
    else mergeRecordChange(tables, change);
  }

  const accountsById = new Map(accounts.map((account) => [account.customer.id, account]));
  const drafts = [...tables.customers.values()].map((customer) => ({
    customer,
    contacts: tables.contacts.listRecords(customer.id),
    invoices: tables.invoices.listRecords(customer.id),
    payments: tables.payments.listRecords(customer.id),
    allocations: listValidAllocations(accountsById.get(customer.id), tables),
  }));
  return { drafts, rejected };
}

function createTables(accounts: Account[]): Tables {
  return {
    customers: new Map(accounts.map(({ customer }) => [customer.id, customer])),
    contacts: new RecordTable(accounts.flatMap(({ contacts }) => contacts)),
    invoices: new RecordTable<AccountDraft['invoices'][number]>(accounts.flatMap(({ invoices }) => invoices)),
    payments: new RecordTable<AccountDraft['payments'][number]>(accounts.flatMap(({ payments }) => payments)),
  };
}

function mergeCustomerChange({ customers, contacts }: Tables, { id, record, syncedContacts }: CustomerChange): void {
  if (!record) {
    customers.delete(id);
    return;
  }
  customers.set(id, { ...customers.get(id), ...record });
  if (syncedContacts) contacts.replaceRecords(id, mergeSyncedContacts(contacts.listRecords(id), syncedContacts));
}

function findRejectionReason(tables: Tables, change: RecordChange): RejectedChange['reason'] | null {
  const customerId = change.record?.customerId;
  if (!customerId) return null;
  if (!tables.customers.has(customerId)) return 'customer-not-found';
  if (change.collection !== 'invoices' && change.collection !== 'payments') return null;

  const isNewToAccount = tables[change.collection].getRecord(change.id)?.customerId !== customerId;
  const recordCount = tables.invoices.countRecords(customerId) + tables.payments.countRecords(customerId);
  return isNewToAccount && recordCount >= MAX_ACCOUNT_RECORD_COUNT ? 'account-too-large' : null;
}

/** Ledger entries are left to the caller, because no figure of an account depends on them. */
function mergeRecordChange(tables: Tables, change: RecordChange): void {
  if (change.collection === 'contacts') tables.contacts.mergeRecord(change.id, change.record);
  if (change.collection === 'invoices') tables.invoices.mergeRecord(change.id, change.record);
  if (change.collection === 'payments') tables.payments.mergeRecord(change.id, change.record);
}

/** A payment loses its Auto allocations, locked or not, when a field that matching reads has changed. */
function listValidAllocations(stored: Account | undefined, tables: Tables): AccountDraft['allocations'] {
  if (!stored) return [];
  const changedPaymentIds = new Set(
    stored.payments.filter((payment) => hasChanged(payment, tables.payments.getRecord(payment.id))).map(({ id }) => id),
  );
  return stored.allocations.filter(({ method, paymentId }) => method === 'Manual' || !changedPaymentIds.has(paymentId));
}

function hasChanged(before: PaymentInput, after: PaymentInput | undefined): boolean {
  if (before === after) return false;
  return !after || !isEqual(pick(before, MATCHING_FIELDS), pick(after, MATCHING_FIELDS));
}
