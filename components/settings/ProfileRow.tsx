import { formatMobile } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleBadge } from '@/components/team/RoleBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useCompany } from '@/db/company-scope';
import { useProfile } from '@/db/profile';

export function ProfileRow(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCompany();
  const { name, email, phone } = useProfile().data ?? {};

  return (
    <ListRow
      icon="user"
      title={name || t('profile.title')}
      subtitle={email ?? (phone && formatMobile(phone))}
      trailing={<RoleBadge role={role} />}
      trailingLabel={t(`companies.roles.${role}`)}
      onPress={() => router.push('/settings/profile')}
    />
  );
}
