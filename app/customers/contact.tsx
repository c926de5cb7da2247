import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ContactForm } from '@/components/customers/ContactForm';
import { RecordScreen } from '@/components/records/RecordScreen';
import { PermissionGuard } from '@/components/shell/PermissionGuard';
import { useContacts } from '@/db/contact';
import { useCustomer } from '@/db/customer';
import { combineLoadables, mapLoadable } from '@/db/loadable';

export default function ContactRoute(): ReactNode {
  const { customerId, contactId } = useLocalSearchParams<{ customerId?: string; contactId?: string }>();
  if (!customerId) return <Redirect href="/customers" />;
  return (
    <PermissionGuard permission="collect">
      <ContactLoader customerId={customerId} contactId={contactId} />
    </PermissionGuard>
  );
}

/** Only an edit waits for the contacts, so that one can be added offline to any cached customer. */
function ContactLoader({ customerId, contactId }: { customerId: string; contactId?: string }): ReactNode {
  const reads = { customer: useCustomer(customerId), contacts: useContacts(customerId) };
  const source = contactId ? mapLoadable(combineLoadables(reads), ({ customer }) => customer) : reads.customer;
  return (
    <RecordScreen collection="customers" source={source}>
      {(customer) => <ContactForm customer={customer} contacts={reads.contacts.data ?? []} contactId={contactId} />}
    </RecordScreen>
  );
}
