import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { IS_PUSH_SUPPORTED } from '@/services/notifications';
import { usePushPermission } from '@/store/push';

export function NotificationSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { permission } = usePushPermission();
  const phoneStatus = t(permission === 'granted' ? 'notifications.rowOn' : 'notifications.rowOff');

  return (
    <ListRow
      icon="bell"
      tone="neutral"
      title={t('notifications.title')}
      subtitle={IS_PUSH_SUPPORTED ? phoneStatus : t('notifications.rowWeb')}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}
