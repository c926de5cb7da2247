import { canRetryReminder, formatInTimeZone, listCoveredInvoiceIds, type Reminder } from '@chukta/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';

import { CHANNEL_ICONS } from './channel-icons';
import { ReminderBadge } from './ReminderBadge';
import { RetryButton } from './RetryButton';

interface ReminderRowProps {
  reminder: Reminder;
  /** For a list of several customers' reminders. */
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

  return (
    <Row gap="md" align="flex-start" style={styles.row} testID="reminder-row">
      <IconTile icon={CHANNEL_ICONS[reminder.channel]} tone="neutral" />
      <Column isFlexible gap="xs">
        <Row gap="xs" canWrap justify="space-between">
          <Text weight="semibold">{showsCustomer ? reminder.customerName : channelName}</Text>
          <ReminderBadge status={reminder.status} />
        </Row>
        <Text variant="secondary" color="textSecondary">
          {`${details.join(' · ')}\n${formatInTimeZone(reminder.createdAt, settings.timezone, t('formats.dateTime'))}`}
        </Text>
        {causeSentences && (
          <Text variant="secondary" color={reminder.status === 'Failed' ? 'danger' : 'text'}>
            {compact(causeSentences).join(' ')}
          </Text>
        )}
        {canCollect && canRetryReminder(reminder) && (
          <Row>
            <RetryButton reminder={reminder} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: SPACING.md } });
