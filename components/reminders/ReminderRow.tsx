import { canRetryReminder, formatInTimeZone, listCoveredInvoiceIds, type Reminder } from '@chukta/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';

import { CHANNEL_ICONS } from './channel-icons';
import { ReminderBadge } from './ReminderBadge';
import { RetryButton } from './RetryButton';

const ICON_SIZE = 40;

interface ReminderRowProps {
  reminder: Reminder;
  /** For a list of several customers' reminders. The row then opens its customer. */
  showsCustomer?: boolean;
}

export function ReminderRow({ reminder, showsCustomer }: ReminderRowProps): ReactNode {
  const { t } = useTranslation();
  const { settings, canCollect } = useCompany();
  const channelName = t(`reminders.channels.${reminder.channel}`);
  const kindText = reminder.sentByName
    ? t(reminder.isFromPhone ? 'reminders.phone.sentBy' : 'reminders.sentBy', { name: reminder.sentByName })
    : t(`reminders.kinds.${reminder.kind}`);
  const details = compact([
    showsCustomer && channelName,
    reminder.invoiceNumber ?? t('common.invoices', { count: listCoveredInvoiceIds(reminder).length }),
    reminder.retryOfId ? t('reminders.retry') : kindText,
  ]);
  const causeSentences = reminder.error && [
    t(`reminders.causes.${reminder.error}`),
    reminder.checkAt && t('reminders.willRetry'),
    reminder.retryId && t('reminders.wasRetried'),
  ];
  const causeText = causeSentences && compact(causeSentences).join(' ');
  const title = showsCustomer ? reminder.customerName : channelName;
  const subtitle = `${details.join(' · ')}\n${formatInTimeZone(reminder.createdAt, settings.timezone, t('formats.dateTime'))}`;

  const content = (
    <Row gap="md" align="flex-start">
      <IconTile icon={CHANNEL_ICONS[reminder.channel]} tone="neutral" size={ICON_SIZE} />
      <Column isFlexible gap="xs">
        <Row gap="xs" canWrap justify="space-between">
          <Text weight="semibold">{title}</Text>
          <ReminderBadge status={reminder.status} />
        </Row>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
        {causeText && (
          <Text variant="secondary" color={reminder.status === 'Failed' ? 'danger' : 'text'}>
            {causeText}
          </Text>
        )}
      </Column>
    </Row>
  );

  return (
    <Column gap="xs" style={styles.row} testID="reminder-row">
      {showsCustomer ? (
        <Touchable
          label={compact([title, t(`reminders.status.${reminder.status}`), subtitle, causeText]).join(', ')}
          onPress={() => router.push(`/customers/${reminder.customerId}`)}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      {canCollect && canRetryReminder(reminder) && (
        <Row style={styles.actions}>
          <RetryButton reminder={reminder} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  actions: { paddingLeft: ICON_SIZE + SPACING.md },
});
