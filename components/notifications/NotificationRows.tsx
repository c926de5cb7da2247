import { formatMoney, getNotificationTarget, type CompanyNotification } from '@chukta/core';
import { compact } from 'es-toolkit';
import { router, type Href } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';
import { useElapsedText } from '@/hooks/use-elapsed-text';
import { createStyles } from '@/hooks/use-theme';

import { KIND_ICONS } from './kind-icons';
import { getTargetHref } from './target-href';

interface RowContent {
  title: string;
  subtitle: string;
  /** Absent when the user may not open the screen. */
  onPress?: () => void;
}

/** Shows one row, or one for each payment of a sync. */
export function NotificationRows({
  notification,
  isUnseen,
}: {
  notification: CompanyNotification;
  isUnseen: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { canAdminister } = useCompany();
  const elapsedText = useElapsedText(notification.createdAt);

  const trailing = (
    <Column gap="xs" align="flex-end">
      <Text variant="caption" color="textSecondary">
        {elapsedText}
      </Text>
      {isUnseen && <Badge tone="info" label={t('notifications.unseen')} />}
    </Column>
  );
  const trailingLabel = compact([elapsedText, isUnseen && t('notifications.unseen')]).join(', ');

  return listRowContents(notification, canAdminister, t).map((content, index) => (
    <View key={index} style={index > 0 && styles.laterRow}>
      <ListRow
        {...KIND_ICONS[notification.event.kind]}
        {...content}
        trailing={trailing}
        trailingLabel={trailingLabel}
        hasChevron={false}
      />
    </View>
  ));
}

function listRowContents(notification: CompanyNotification, canAdminister: boolean, t: TFunction): RowContent[] {
  const { event } = notification;
  const createOpener = (href: Href) => (): void => router.push(href);
  const openTarget = createOpener(getTargetHref(getNotificationTarget(notification)));
  const openOwnerScreen = canAdminister ? openTarget : undefined;

  switch (event.kind) {
    case 'PaymentReceived': {
      const unlistedCount = event.paymentCount - event.payments.length;
      const paymentRows = event.payments.map(({ id, customerName, amount, currency }) => ({
        title: t('notifications.paymentTitle', { amount: formatMoney(amount, currency) }),
        subtitle: customerName,
        onPress: createOpener(`/payments/${id}`),
      }));
      const remainderRow = {
        title: t('notifications.morePayments', { count: unlistedCount }),
        subtitle: t('notifications.morePaymentsHint'),
        onPress: (): void => router.dismissTo('/payments?list=matched'),
      };
      return unlistedCount > 0 ? [...paymentRows, remainderRow] : paymentRows;
    }
    case 'ReminderFailed':
      return [{ title: t('notifications.reminderFailed'), subtitle: event.customerName, onPress: openTarget }];
    case 'PromiseMissed':
      return [{ title: t('notifications.promiseMissed'), subtitle: event.customerName, onPress: openTarget }];
    case 'ConnectorStale':
      return [
        {
          title: t('notifications.connectorStale'),
          subtitle: t('notifications.connectorStaleHint', event),
          onPress: openOwnerScreen,
        },
      ];
    case 'BankDetailChanged':
      return [
        {
          title: t('notifications.bankChanged'),
          subtitle: t('notifications.bankChangedHint', event),
          onPress: openOwnerScreen,
        },
      ];
  }
}

const useStyles = createStyles((colors) => ({ laterRow: { borderTopWidth: 1, borderColor: colors.border } }));
