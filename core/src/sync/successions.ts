import { pick } from 'es-toolkit';

import type { Account } from '../accounts/account';
import type { AccountChange } from '../accounts/account-changes';
import type { Contact } from '../entities/contact';
import { CHASE_STATE_FIELDS, type CustomerInput } from '../entities/customer';
import { getKeyLabel } from '../imports/record-keys';

/** An incoming customer whose records replace those of a stored one. The two IDs may be equal. */
export interface Succession {
  customerId: string;
  formerId: string;
  formerLedgerEntryIds: string[];
}

interface SuccessionContext {
  successions: Succession[];
  /** The stored account of each `formerId`. */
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
  const result = [...changes];

  for (const { customerId, formerId, formerLedgerEntryIds } of context.successions) {
    const former = context.accounts.find(({ customer }) => customer.id === formerId);
    const successor = customerChanges.find(({ id }) => id === customerId);
    if (!former || !successor?.record) continue;

    result.push(...carryInvoiceState(former, customerId, changes));
    if (formerId === customerId) {
      const deletions = listDeletions(former, formerLedgerEntryIds);
      result.push(...deletions.filter(({ collection, id }) => !statedKeys.has(`${collection}/${id}`)));
      continue;
    }
    const record = {
      ...successor.record,
      ...pick(former.customer, ['lastChannel', ...CHASE_STATE_FIELDS]),
      ...(former.customer.automationPaused && { automationPaused: true }),
    };
    result.push(
      { collection: 'customers', id: formerId, record: null },
      { collection: 'customers', id: customerId, record },
      ...former.contacts.flatMap((contact) => moveContact(contact, customerId, successor.syncedContacts ?? [])),
    );
  }
  return result;
}

/** An invoice takes the state of the former one with its number, so that a dispute stays and no step fires again. */
function carryInvoiceState({ invoices }: Account, customerId: string, changes: AccountChange[]): AccountChange[] {
  const formerIds = new Set(invoices.map(({ id }) => id));
  const openInvoices = new Map(invoices.filter(({ isOpen }) => isOpen).map((invoice) => [invoice.number, invoice]));
  return changes.flatMap((change) => {
    if (change.collection !== 'invoices' || change.record?.customerId !== customerId || formerIds.has(change.id))
      return [];
    const former = openInvoices.get(change.record.number);
    return former
      ? { ...change, record: { ...change.record, ...pick(former, ['firedSteps', 'lastReminder', 'dispute']) } }
      : [];
  });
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
