import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationRows } from '@/components/notifications/NotificationRows';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { useNotificationList } from '@/db/notification';
import { useUserScope } from '@/db/user-scope';

export default function NotificationsRoute(): ReactNode {
  const { t } = useTranslation();
  const { isDemo } = useUserScope();
  const notifications = useNotificationList();

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={t('notifications.subtitle')}
      source={notifications}
      actions={
        !isDemo && (
          <IconButton
            icon="sliders"
            label={t('notifications.settingsTitle')}
            onPress={() => router.push('/settings/notifications')}
          />
        )
      }
    >
      <PagedList
        source={notifications}
        errorTitle={t('notifications.loadFailed')}
        emptyView={
          <StatusView icon="bell" title={t('notifications.emptyTitle')} message={t('notifications.emptyMessage')} />
        }
        renderRow={(notification) => (
          <NotificationRows notification={notification} isUnseen={notification.createdAt > notifications.seenUntil} />
        )}
      />
    </Screen>
  );
}
