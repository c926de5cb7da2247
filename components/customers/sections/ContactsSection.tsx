import type { Contact } from '@chukta/core';
import { compact, orderBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/records/DetailParts';
import { getPendingBadge } from '@/components/records/pending-badge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LoadableView } from '@/components/ui/LoadableView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useCompany } from '@/db/company-scope';
import { useContacts } from '@/db/contact';
import type { WithPending } from '@/db/pending';

import { formatAddress } from '../format-address';
import type { SectionProps } from './section-props';

function openContactForm(params: { customerId: string; contactId?: string }): void {
  router.push({ pathname: '/customers/contact', params });
}

export function ContactsSection({ customer, header }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const contacts = useContacts(customer.id);

  return (
    <ScrollBody onRefresh={contacts.refresh}>
      {header}
      <LoadableView source={contacts} errorTitle={t('contacts.loadFailed')} skeleton={<SkeletonRows rowCount={2} />}>
        {(items) =>
          items.length === 0 ? (
            <EmptySection icon="user-x" message={t('contacts.empty')} />
          ) : (
            <RowCard>
              {orderBy(items, ['kind', 'primary', 'value'], ['desc', 'desc', 'asc']).map((contact) => (
                <ContactRow key={contact.id} contact={contact} />
              ))}
            </RowCard>
          )
        }
      </LoadableView>
      {canCollect && (
        <Button
          variant="soft"
          icon="plus"
          label={t('contacts.add')}
          onPress={() => openContactForm({ customerId: customer.id })}
        />
      )}
    </ScrollBody>
  );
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
  ];

  return (
    <ListRow
      icon={contact.kind === 'Email' ? 'mail' : 'phone'}
      tone={contact.isUnsubscribed ? 'warning' : 'primary'}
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
