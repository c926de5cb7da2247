import type { Contact } from '../entities/contact';
import type { CustomerInput } from '../entities/customer';
import type { InvoiceInput } from '../entities/invoice';
import type { LedgerEntry } from '../entities/ledger-entry';
import type { PaymentInput } from '../entities/payment';
import type { Account } from './account';

/** A null `record` deletes the document `id`. */
interface Change<Collection extends string, T> {
  collection: Collection;
  id: string;
  record: T | null;
}

interface CustomerChange extends Change<'customers', CustomerInput> {
  /** Every contact that the books hold for the customer; absent when they did not say. */
  syncedContacts?: Contact[];
}

/** An upsert or a deletion of one record, from a sync, an import or a user. */
export type AccountChange =
  | CustomerChange
  | Change<'contacts', Contact>
  | Change<'invoices', InvoiceInput>
  | Change<'payments', PaymentInput>
  | Change<'ledgerEntries', LedgerEntry>;

/** What a user's command does to one account. */
export interface AccountEdit {
  /** Replaces the stored account before `changes` apply. It carries edits of allocations, match modes and the pause. */
  account?: Account;
  changes?: AccountChange[];
  /** False leaves the allocations as they stand. */
  shouldMatch: boolean;
}

export const MAX_ACCOUNT_RECORD_COUNT = 20_000;

export interface RejectedChange {
  change: AccountChange;
  reason: 'customer-not-found' | 'account-too-large';
}

/** Returns the customer that `change` names; null for a cash sale and for the deletion of a customer's record. */
export function getChangeCustomerId(change: AccountChange): string | null {
  return change.collection === 'customers' ? change.id : (change.record?.customerId ?? null);
}
