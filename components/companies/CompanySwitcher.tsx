import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { closeDemo } from '@/components/demo/demo-navigation';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { useCompany } from '@/db/company-scope';
import { useOwnMemberships } from '@/db/membership';
import { useUserScope } from '@/db/user-scope';
import { selectCompany } from '@/store/session';

import { CompanyRow } from './CompanyRow';

export function CompanySwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isDemo } = useUserScope();
  const activeCompanyId = useCompany().companyId;
  const memberships = useOwnMemberships().data ?? [];

  function switchCompany(companyId: string): void {
    onClose();
    if (companyId !== activeCompanyId) selectCompany(companyId);
  }

  function openNewCompany(): void {
    onClose();
    router.push('/companies/new');
  }

  return (
    <Sheet title={t('companies.switchTitle')} onClose={onClose}>
      <RowCard>
        {memberships.map((membership) => (
          <CompanyRow
            key={membership.id}
            membership={membership}
            isActive={membership.companyId === activeCompanyId}
            onPress={() => switchCompany(membership.companyId)}
          />
        ))}
      </RowCard>
      {isDemo ? (
        <Button variant="soft" icon="log-out" label={t('demo.exit')} onPress={closeDemo} />
      ) : (
        <Button variant="soft" icon="plus" label={t('companies.addAnother')} onPress={openNewCompany} />
      )}
    </Sheet>
  );
}
