import { pick } from 'es-toolkit';

import type { Account } from '../accounts/account';
import type { AccountChange } from '../accounts/account-changes';
import type { Contact } from '../entities/contact';
import { CHASE_STATE_FIELDS, type CustomerInput } from '../entities/customer';
import { getKeyLabel } from '../imports/record-keys';
import { isUserContact } from './retained-customer';

/** An incoming customer whose records replace those of a stored one. The two IDs may be equal. */
export interface Succession {
  customerId: string;
  formerId: string;
  formerLedgerEntryIds: string[];
}

/** What one batch changes. */
export interface SyncPlan {
  changes: AccountChange[];
  successions: Succession[];
}

type CustomerChange = Extract<AccountChange, { collection: 'customers' }>;

interface SuccessionContext {
  successions: Succession[];
  /** The stored account of each `formerId` and `customerId`. */
  accounts: Account[];
  /** The changes of the whole batch. A stored record that they state again stays, with its manual allocations. */
  batchChanges: AccountChange[];
}

/**
 * Whether a synced `successor` replaces a stored `former` customer of the same name. Within one source, two customers
 * of one name are two businesses. Spreadsheets and Tally XML are two sources, since they key records differently.
 */
export function canAdoptCustomer(successor: CustomerInput, former: CustomerInput): boolean {
  if (former.origin !== successor.origin) return former.origin !== 'Entry';
  if (former.origin === 'File') return getKeyLabel(former.externalRef) !== getKeyLabel(successor.externalRef);
  return successor.booksId !== undefined && former.booksId !== successor.booksId;
}

/** Returns `changes` with those that end the former records and move the contacts and the pause to the successors. */
export function planSuccessions(changes: AccountChange[], context: SuccessionContext): AccountChange[] {
  const statedKeys = new Set(context.batchChanges.map(({ collection, id }) => `${collection}/${id}`));
  const customerChanges = changes.filter((change) => change.collection === 'customers');
  const accountsById = new Map(context.accounts.map((account) => [account.customer.id, account]));

  const addedChanges = context.successions.flatMap(({ customerId, formerId, formerLedgerEntryIds }) => {
    const former = accountsById.get(formerId);
    const successor = customerChanges.find(({ id }) => id === customerId);
    if (!former || !successor?.record) return [];
    if (formerId !== customerId) {
      return planAdoption(former, { ...successor, record: successor.record }, accountsById.get(customerId));
    }
    const deletions = listDeletions(former, formerLedgerEntryIds);
    return deletions.filter(({ collection, id }) => !statedKeys.has(`${collection}/${id}`));
  });
  return [...changes, ...addedChanges];
}

/** What users left on a `stored` successor stands against the former customer's. */
function planAdoption(
  former: Account,
  { id, record, syncedContacts = [] }: CustomerChange & { record: CustomerInput },
  stored: Account | undefined,
): AccountChange[] {
  const adoptedFields = {
    ...pick({ ...former.customer, ...stored?.customer }, ['lastChannel', ...CHASE_STATE_FIELDS]),
    ...(former.customer.automationPaused && { automationPaused: true }),
  };
  const storedValues = new Set(stored?.contacts.filter(isUserContact).map(({ value }) => value));
  const contacts = former.contacts.filter(({ value }) => !storedValues.has(value));
  return [
    { collection: 'customers', id: former.customer.id, record: null },
    { collection: 'customers', id, record: { ...record, ...adoptedFields } },
    ...contacts.flatMap((contact) => moveContact(contact, id, syncedContacts)),
  ];
}

function listDeletions({ invoices, payments }: Account, ledgerEntryIds: string[]): AccountChange[] {
  return [
    ...invoices.map(({ id }): AccountChange => ({ collection: 'invoices', id, record: null })),
    ...payments.map(({ id }): AccountChange => ({ collection: 'payments', id, record: null })),
    ...ledgerEntryIds.map((id): AccountChange => ({ collection: 'ledgerEntries', id, record: null })),
  ];
}

/**
 * The contact replaces the synced one with its value, so that a removal or an unsubscription stays. It keeps its ID,
 * which the unsubscribe links of earlier e-mails name. One that the books lack becomes Manual, so no sync drops it.
 */
function moveContact(contact: Contact, customerId: string, syncedContacts: Contact[]): AccountChange[] {
  const synced = syncedContacts.filter(({ value }) => value === contact.value);
  const source = synced.length > 0 ? contact.source : 'Manual';
  return [
    ...synced.map(({ id }): AccountChange => ({ collection: 'contacts', id, record: null })),
    { collection: 'contacts', id: contact.id, record: { ...contact, customerId, source } },
  ];
}
