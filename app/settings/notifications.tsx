import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KindList } from '@/components/notifications/KindList';
import { PushStatusCard } from '@/components/notifications/PushStatusCard';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeading } from '@/components/ui/SectionHeading';

export default function NotificationSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('notifications.settingsTitle')}>
      <ScrollBody>
        <PushStatusCard />
        <SectionHeading title={t('notifications.kindsHeading')} />
        <KindList />
        <RowCard>
          <ListRow
            icon="clock"
            tone="neutral"
            title={t('notifications.recent')}
            subtitle={t('notifications.subtitle')}
            onPress={() => router.push('/notifications')}
          />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
