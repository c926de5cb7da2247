import type { Contact, Customer } from '@chukta/core';
import { compact, orderBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPendingBadge } from '@/components/records/pending-badge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';
import { useContacts } from '@/db/contact';
import { mapLoadable } from '@/db/loadable';
import type { WithPending } from '@/db/pending';

import { formatAddress } from '../format-address';
import { createSection, type Section } from './section';

function openContactForm(params: { customerId: string; contactId?: string }): void {
  router.push({ pathname: '/customers/contact', params });
}

export function useContactsSection(customer: Customer): Section {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const contacts = mapLoadable(useContacts(customer.id), (items) =>
    orderBy(items, ['kind', 'primary', 'value'], ['desc', 'desc', 'asc']),
  );

  return createSection(contacts, (contact) => <ContactRow contact={contact} />, {
    errorTitle: t('contacts.loadFailed'),
    empty: { icon: 'user-x', message: t('contacts.empty') },
    toolbar: canCollect && (
      <Row gap="sm" justify="space-between">
        <Text weight="semibold">{t('customers.contactsTitle')}</Text>
        <Button
          isCompact
          variant="soft"
          icon="plus"
          label={t('contacts.add')}
          onPress={() => openContactForm({ customerId: customer.id })}
        />
      </Row>
    ),
  });
}

function ContactRow({ contact }: { contact: WithPending<Contact> }): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const badge = contact.isPending ? getPendingBadge(t) : undefined;
  const attributes = [
    t(`contacts.kinds.${contact.kind}`),
    contact.primary && t('contacts.primary'),
    contact.whatsappOptIn && t('contacts.whatsapp'),
    contact.isUnsubscribed && t('contacts.unsubscribed'),
    contact.isUndeliverable && t('contacts.undeliverable'),
  ];

  return (
    <ListRow
      icon={contact.kind === 'Email' ? 'mail' : 'phone'}
      tone={contact.isUnsubscribed || contact.isUndeliverable ? 'warning' : 'primary'}
      title={formatAddress(contact)}
      subtitle={compact(attributes).join(' · ')}
      trailing={badge && <Badge {...badge} />}
      trailingLabel={badge?.label}
      onPress={
        canCollect ? () => openContactForm({ customerId: contact.customerId, contactId: contact.id }) : undefined
      }
    />
  );
}
