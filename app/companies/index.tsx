import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyListItem } from '@/components/companies/CompanyListItem';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useOwnMemberships } from '@/db/membership';

export default function CompaniesRoute(): ReactNode {
  const { t } = useTranslation();
  const memberships = useOwnMemberships();

  return (
    <Screen
      title={t('companies.title')}
      source={memberships}
      footer={<Button icon="plus" label={t('companies.addAnother')} onPress={() => router.push('/companies/new')} />}
    >
      <ScrollBody>
        <RowCard>
          {memberships.data?.map((membership) => (
            <CompanyListItem key={membership.id} membership={membership} />
          ))}
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
