import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/components/auth/use-sign-out';
import { useOpenDemo } from '@/components/demo/demo-navigation';
import { NotificationSettingsRow } from '@/components/notifications/NotificationSettingsRow';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useOutboxItems } from '@/db/commands';
import { useOwnMemberships } from '@/db/membership';
import { IS_APP_LOCK_SUPPORTED } from '@/services/device-lock';

import { AppLockRow } from './AppLockRow';
import { LanguageRow } from './LanguageRow';
import { ThemeRow } from './ThemeRow';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const companyCount = useOwnMemberships().data?.length ?? 0;
  const pendingCount = useOutboxItems().length;
  const openDemo = useOpenDemo();
  const signOut = useSignOut();

  return (
    <>
      <SectionHeading title={t('settings.account')} />
      <RowCard>
        <ListRow
          icon="briefcase"
          tone="neutral"
          title={t('companies.title')}
          subtitle={t('companies.count', { count: companyCount })}
          onPress={() => router.push('/companies')}
        />
        <ListRow
          icon="upload-cloud"
          tone="neutral"
          title={t('outbox.title')}
          subtitle={pendingCount > 0 ? t('outbox.queuedCount', { count: pendingCount }) : t('outbox.emptyTitle')}
          onPress={() => router.push('/pending-changes')}
        />
        {IS_APP_LOCK_SUPPORTED && <AppLockRow />}
        <LanguageRow />
        <ThemeRow />
        <NotificationSettingsRow />
        <ListRow
          icon="eye"
          tone="neutral"
          title={t('demo.explore')}
          subtitle={t('demo.exploreHint')}
          onPress={openDemo.start}
        />
      </RowCard>
      <RowCard>
        <ListRow
          icon="log-out"
          tone="neutral"
          title={t('settings.signOut')}
          hasChevron={false}
          onPress={signOut.start}
        />
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('profile.deletion.title')}
          subtitle={t('profile.deletion.hint')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowCard>
    </>
  );
}
