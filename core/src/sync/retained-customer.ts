import { pick } from 'es-toolkit';

import type { Contact } from '../entities/contact';
import type { Customer, CustomerInput } from '../entities/customer';
import type { Note } from '../entities/note';

/** Returns whether a user edited `contact`, or its holder unsubscribed. */
export function isUserContact({ source, isUnsubscribed }: Contact): boolean {
  return source === 'Manual' || isUnsubscribed;
}

/** Returns whether deleting `customer` would lose something that the books cannot give again. */
export function hasUserData(customer: Customer, contacts: Contact[], notes: Note[]): boolean {
  return contacts.some(isUserContact) || notes.length > 0 || customer.automationPaused;
}

/**
 * Returns `customer` as a Manual one, which users can rename or delete. With origin Import, a synced customer of its
 * name adopts it later. A synced one among `namesakes` is another business, which must not get its contacts.
 */
export function toRetainedCustomer(customer: Customer, namesakes: Customer[]): CustomerInput {
  const isNameShared = namesakes.some(({ id, source }) => id !== customer.id && source === 'Sync');
  return {
    ...pick(customer, ['id', 'externalRef', 'name']),
    source: 'Manual',
    origin: isNameShared ? 'Entry' : 'Import',
    closingBalance: null,
  };
}
