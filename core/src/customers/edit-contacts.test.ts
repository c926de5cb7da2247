import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { applyEdit } from '@/test/support/account-edits';
import { buildAccount, buildContact } from '@/test/support/builders';

import { mergeSyncedContacts } from '../contacts/contact-list';
import { isUsableContact, type Contact } from '../entities/contact';
import { planRemoveContact, planSaveContact } from './edit-contacts';

const syncedContact = buildContact({ source: 'Sync' });

function saveEmail(contacts: Contact[], value: string, options: { previousValue?: string; primary?: boolean } = {}) {
  const address = { kind: 'Email' as const, value };
  const fields = { customerId: 'customer', address, whatsappOptIn: false, primary: false, ...options };
  return applyEdit(
    buildAccount({ contacts }),
    (_request, account) => planSaveContact(fields, account, () => 'new'),
    null,
  ).contacts;
}

function listUsableValues(contacts: Contact[]) {
  return contacts.filter(isUsableContact).map(({ value }) => value);
}

it('moves primary to the contact that the user chose', () => {
  const contacts = saveEmail([buildContact()], 'owner@example.com', { primary: true });

  expect(contacts.filter(({ primary }) => primary)).toMatchObject([{ value: 'owner@example.com' }]);
});

it('does not let a sync restore an edited address', () => {
  const contacts = saveEmail([syncedContact], 'owner@example.com', { previousValue: syncedContact.value });

  expect(listUsableValues(mergeSyncedContacts(contacts, [syncedContact]))).toEqual(['owner@example.com']);
});

it('does not let a sync restore a removed contact', () => {
  const { contacts } = applyEdit(buildAccount({ contacts: [syncedContact] }), planRemoveContact, syncedContact);

  expect(listUsableValues(mergeSyncedContacts(contacts, [syncedContact]))).toEqual([]);
});

it('keeps an address unsubscribed when it is removed and entered again', () => {
  const contacts = saveEmail([buildContact({ isUnsubscribed: true, isRemoved: true })], 'accounts@example.com');

  expect(contacts).toMatchObject([{ isRemoved: false, isUnsubscribed: true }]);
});

it('refuses an address that the customer already has', () => {
  expect(() => saveEmail([buildContact()], 'accounts@example.com')).toThrow('already has a contact');
});

it('refuses a 21st contact', () => {
  const contacts = range(20).map((index) => buildContact({ id: `c${index}`, value: `c${index}@example.com` }));

  expect(() => saveEmail(contacts, 'owner@example.com')).toThrow('contactCount 21 exceeds 20');
});
