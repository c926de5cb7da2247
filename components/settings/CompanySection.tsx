import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectorRow } from '@/components/connector/ConnectorRow';
import { BankDetailsRow, FollowupsRow } from '@/components/followups/SettingsRows';
import { TeamRow } from '@/components/team/TeamRow';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCompany } from '@/db/company-scope';

export function CompanySection(): ReactNode {
  const { t } = useTranslation();
  const { company, canAdminister } = useCompany();

  return (
    <>
      <SectionHeading title={company.name} />
      <RowCard>
        {canAdminister && <ConnectorRow title={t('connector.title')} onPress={() => router.push('/connect')} />}
        <FollowupsRow />
        <BankDetailsRow />
        {canAdminister && <TeamRow />}
        <ListRow
          icon="send"
          title={t('reminders.historyTitle')}
          subtitle={t('settings.remindersHint')}
          onPress={() => router.push('/reminders')}
        />
        {canAdminister && (
          <ListRow
            icon="globe"
            title={t('rates.title')}
            subtitle={t('settings.ratesHint')}
            onPress={() => router.push('/settings/rates')}
          />
        )}
      </RowCard>
    </>
  );
}
