import { createContact, createCustomerRecordsQuery, type Contact } from '@chukta/core';

import { useOutboxCommands } from './commands';
import { useCompany } from './company-scope';
import { mapLoadable, type Loadable } from './loadable';
import { useDocuments } from './reads';

/** Returns the customer's contacts, with those that still wait in the outbox. */
export function useContacts(customerId: string): Loadable<Contact[]> {
  const stored = useDocuments(createCustomerRecordsQuery(useCompany().companyId, 'contacts', customerId));
  const pendingContacts = useOutboxCommands('saveCustomer')
    .filter(({ request, failure }) => request.customerId === customerId && !failure)
    .flatMap(({ request }) => request.newContacts ?? [])
    .map((address) => createContact({ ...address, id: address.value, customerId, source: 'Manual' }));

  return mapLoadable(stored, (contacts) => [...contacts.filter(({ isRemoved }) => !isRemoved), ...pendingContacts]);
}
