import type { Membership } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useCompanyDocument } from '@/db/company';

interface CompanyRowProps {
  membership: Membership;
  isActive?: boolean;
  onPress?: () => void;
}

export function useCompanyName(companyId: string): string {
  const { t } = useTranslation();
  return useCompanyDocument(companyId).data?.name ?? t('common.loading');
}

export function CompanyRow({ membership, isActive, onPress }: CompanyRowProps): ReactNode {
  const { t } = useTranslation();
  const role = t(`companies.roles.${membership.role}`);
  return (
    <ListRow
      icon={isActive ? 'check' : 'briefcase'}
      tone={isActive ? 'primary' : 'neutral'}
      title={useCompanyName(membership.companyId)}
      subtitle={isActive ? t('companies.current', { role }) : role}
      onPress={onPress}
      hasChevron={false}
    />
  );
}
