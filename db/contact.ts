import {
  addContacts,
  createCustomerRecordsQuery,
  electPrimaryContacts,
  markContactRemoved,
  upsertContact,
  type Contact,
} from '@chukta/core';
import { identity, isEqual } from 'es-toolkit';

import { useCompany } from './company-scope';
import { mapLoadable, type Loadable } from './loadable';
import { useCustomerRecords, useWaitingEdits, type WaitingCommand, type WithPending } from './pending';
import { useDocuments } from './reads';

/** A new contact's address serves as its ID until the server has given it one. */
function applyCommand(contacts: Contact[], { name, request }: WaitingCommand): Contact[] {
  switch (name) {
    case 'saveCustomer':
      return addContacts(contacts, request, identity);
    case 'saveContact':
      return upsertContact(contacts, request, identity);
    case 'removeContact':
      return markContactRemoved(contacts, request.value);
    default:
      return contacts;
  }
}

/** Returns the customer's contacts, with the edits that still wait in the outbox. */
export function useContacts(customerId: string): Loadable<WithPending<Contact>[]> {
  const query = createCustomerRecordsQuery(useCompany().companyId, 'contacts', customerId);
  const stored = useCustomerRecords(customerId, useDocuments(query));
  const commands = useWaitingEdits().filter(
    ({ request }) => 'customerId' in request && request.customerId === customerId,
  );

  return mapLoadable(stored, (contacts) =>
    electPrimaryContacts(commands.reduce(applyCommand, contacts))
      .filter(({ isRemoved }) => !isRemoved)
      .map((contact) => ({
        ...contact,
        isPending: commands.length > 0 && !contacts.some((storedContact) => isEqual(storedContact, contact)),
      })),
  );
}
