import { sortBy, uniqBy } from 'es-toolkit';

import { isUsableContact, type Contact } from '../entities/contact';

/**
 * Returns a customer's contacts after the books stated `synced`. The books add and drop only their own contacts;
 * one that a user edited or removed, or that unsubscribed, stays as it is.
 */
export function mergeSyncedContacts(stored: Contact[], synced: Contact[]): Contact[] {
  const syncedValues = new Set(synced.map(({ value }) => value));
  const retained = stored.filter(
    ({ source, isUnsubscribed, value }) => source === 'Manual' || isUnsubscribed || syncedValues.has(value),
  );
  const added = uniqBy(synced, ({ value }) => value).filter(
    (contact) => !retained.some(({ id, value }) => id === contact.id || value === contact.value),
  );
  return [...retained, ...added];
}

/** Makes exactly one usable contact of each kind primary: the present one, or else the first. */
export function electPrimaryContacts(contacts: Contact[]): Contact[] {
  const candidates = sortBy(contacts.filter(isUsableContact), [({ primary }) => (primary ? 0 : 1)]);
  const primaryContacts = uniqBy(candidates, ({ kind }) => kind);
  return contacts.map((contact) => ({ ...contact, primary: primaryContacts.includes(contact) }));
}
