import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import { useHasUnseenNotification } from '@/db/notification';
import { createStyles } from '@/hooks/use-theme';

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasUnseen = useHasUnseenNotification();

  return (
    <View>
      <IconButton
        icon="bell"
        label={t(hasUnseen ? 'notifications.titleWithUnseen' : 'notifications.title')}
        onPress={() => router.push('/notifications')}
      />
      {hasUnseen && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
