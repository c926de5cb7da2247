import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/components/auth/use-sign-out';
import { ConnectorRow } from '@/components/connector/ConnectorRow';
import { AppLockRow } from '@/components/settings/AppLockRow';
import { ThemeRow } from '@/components/settings/ThemeRow';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useOutboxItems } from '@/db/commands';
import { useCompany } from '@/db/company-scope';
import { IS_APP_LOCK_SUPPORTED } from '@/services/device-lock';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { company, canAdminister } = useCompany();
  const pendingCount = useOutboxItems().length;
  const signOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        {canAdminister && (
          <>
            <SectionHeading title={company.name} />
            <RowCard>
              <ConnectorRow title={t('connector.title')} onPress={() => router.push('/connect')} />
            </RowCard>
          </>
        )}
        <SectionHeading title={t('settings.account')} />
        <RowCard>
          <ListRow
            icon="upload-cloud"
            tone="neutral"
            title={t('outbox.title')}
            subtitle={pendingCount > 0 ? t('outbox.queuedCount', { count: pendingCount }) : t('outbox.emptyTitle')}
            onPress={() => router.push('/pending-changes')}
          />
          {IS_APP_LOCK_SUPPORTED && <AppLockRow />}
          <ThemeRow />
        </RowCard>
        <Button variant="danger" icon="log-out" label={t('settings.signOut')} onPress={signOut.start} />
      </ScrollBody>
    </Screen>
  );
}
