import type { Membership } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCompanyDocument } from '@/db/company';
import { useCompany } from '@/db/company-scope';
import { useOwnMemberships } from '@/db/membership';
import { selectCompany } from '@/store/session';

export function CompanySwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const memberships = useOwnMemberships().data ?? [];

  function openNewCompany(): void {
    onClose();
    router.push('/companies/new');
  }

  return (
    <Sheet title={t('companies.switchTitle')} onClose={onClose}>
      <RowCard>
        {memberships.map((membership) => (
          <CompanyRow key={membership.id} membership={membership} onSelected={onClose} />
        ))}
      </RowCard>
      <Button variant="soft" icon="plus" label={t('companies.addAnother')} onPress={openNewCompany} />
    </Sheet>
  );
}

function CompanyRow({ membership, onSelected }: { membership: Membership; onSelected: () => void }): ReactNode {
  const { t } = useTranslation();
  const company = useCompanyDocument(membership.companyId).data;
  const isActive = useCompany().companyId === membership.companyId;

  function handlePress(): void {
    onSelected();
    selectCompany(membership.companyId);
  }

  return (
    <ListRow
      icon="briefcase"
      tone={isActive ? 'primary' : 'neutral'}
      title={company?.name ?? t('common.loading')}
      subtitle={t(`companies.roles.${membership.role}`)}
      trailing={isActive && <Icon name="check" color="primary" />}
      trailingLabel={isActive ? t('companies.current') : undefined}
      onPress={handlePress}
      hasChevron={false}
    />
  );
}
