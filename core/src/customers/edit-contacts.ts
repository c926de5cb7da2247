import type { Account } from '../accounts/account';
import type { AccountEdit } from '../accounts/account-changes';
import type { ParsedRequest } from '../api';
import { createContact, type Contact, type ContactAddress } from '../entities/contact';
import { DomainError } from '../errors';

const MAX_CONTACT_COUNT = 20;

type ContactFields = Omit<ParsedRequest<'saveContact'>, 'companyId' | 'requestId'>;

export function hasContactValue(contacts: Contact[], value: string): boolean {
  return contacts.some((contact) => contact.value === value && !contact.isRemoved);
}

export function markContactRemoved(contacts: Contact[], value: string | undefined): Contact[] {
  return contacts.map((contact) =>
    contact.value === value ? { ...contact, source: 'Manual', isRemoved: true, primary: false } : contact,
  );
}

/**
 * A stored contact never changes its address: a new address removes it and adds another. So a sync does not restore
 * the old address, and an address that unsubscribed stays so when it is entered again.
 */
export function upsertContact(
  contacts: Contact[],
  fields: ContactFields,
  createId: (value: string) => string,
): Contact[] {
  const { customerId, address, previousValue, primary } = fields;
  const stored = contacts.find(({ value }) => value === address.value);
  const saved: Contact = {
    ...(stored ?? createContact({ ...address, id: createId(address.value), customerId, source: 'Manual' })),
    source: 'Manual',
    isRemoved: false,
    primary,
    whatsappOptIn: address.kind === 'Mobile' && fields.whatsappOptIn,
  };
  const others = markContactRemoved(contacts, previousValue)
    .filter(({ id }) => id !== saved.id)
    .map((contact) => (primary && contact.kind === saved.kind ? { ...contact, primary: false } : contact));
  return [...others, saved];
}

/** Adds each of `newContacts` that the customer does not have. */
export function addContacts(
  contacts: Contact[],
  { customerId, newContacts = [] }: { customerId: string; newContacts?: ContactAddress[] },
  createId: (value: string) => string,
): Contact[] {
  return newContacts
    .filter(({ value }) => !hasContactValue(contacts, value))
    .reduce(
      (result, address) =>
        upsertContact(result, { customerId, address, whatsappOptIn: false, primary: false }, createId),
      contacts,
    );
}

/** Returns the edit that stores `contacts` as a customer's whole list. */
export function planContactList(contacts: Contact[]): Required<Omit<AccountEdit, 'account'>> {
  return { changes: contacts.map((record) => ({ collection: 'contacts', id: record.id, record })), shouldMatch: false };
}

export function assertContactLimit(contacts: Contact[]): void {
  const contactCount = contacts.filter(({ isRemoved }) => !isRemoved).length;
  if (contactCount > MAX_CONTACT_COUNT) {
    throw new DomainError('contact-limit', `contactCount ${contactCount} exceeds ${MAX_CONTACT_COUNT}`, {
      limit: MAX_CONTACT_COUNT,
    });
  }
}

export function planSaveContact(fields: ContactFields, account: Account, createId: () => string): AccountEdit {
  const { customerId, address, previousValue } = fields;
  if (address.value !== previousValue && hasContactValue(account.contacts, address.value)) {
    throw new DomainError('contact-repeated', `customer ${customerId} already has a contact with address.value`);
  }
  const contacts = upsertContact(account.contacts, fields, createId);
  assertContactLimit(contacts);
  return planContactList(contacts);
}

export function planRemoveContact({ value }: { value: string }, account: Account): AccountEdit {
  return planContactList(markContactRemoved(account.contacts, value));
}
