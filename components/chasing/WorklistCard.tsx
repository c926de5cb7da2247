import { getDateInTimeZone, type ChaseReason, type WorklistEntry } from '@chukta/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatOpenBalance } from '@/components/customers/balance-text';
import { getDueBadge } from '@/components/invoices/invoice-badge';
import { formatShortDate } from '@/components/reports/labels';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';

import { useCall } from './use-call';

const REASON_STYLES: Record<Exclude<ChaseReason, 'late'>, Omit<BadgeProps, 'label'>> = {
  'promise-missed': { tone: 'danger', icon: 'alert-circle' },
  query: { tone: 'info', icon: 'message-circle' },
  'unallocated-money': { tone: 'info', icon: 'arrow-down-left' },
  'no-contact': { tone: 'warning', icon: 'user-x' },
  'reminder-failed': { tone: 'warning', icon: 'alert-triangle' },
};

function getReasonBadge({ reason, daysLate }: WorklistEntry, t: TFunction): BadgeProps {
  return reason === 'late'
    ? getDueBadge(daysLate, t)
    : { ...REASON_STYLES[reason], label: t(`chasing.reasons.${reason}`) };
}

function describeLastContact({ customer, reason, lastContact }: WorklistEntry, timeZone: string, t: TFunction): string {
  if (reason === 'promise-missed' && customer.promise) {
    return t('chasing.promisedBy', { date: formatShortDate(customer.promise.date) });
  }
  if (!lastContact) return t('chasing.neverContacted');

  const date = formatShortDate(getDateInTimeZone(lastContact.createdAt, timeZone));
  if ('outcome' in lastContact) return t(`chasing.lastCall.${lastContact.outcome}`, { date });
  const channel = t(`reminders.channels.${lastContact.channel}`);
  return lastContact.hasFailed ? t('chasing.reminderFailedOn', { channel, date }) : t('chasing.lastReminded', { date });
}

interface WorklistCardProps {
  entry: WorklistEntry;
  onDialed: () => void;
  onRemind: () => void;
}

export function WorklistCard({ entry, onDialed, onRemind }: WorklistCardProps): ReactNode {
  const { t } = useTranslation();
  const { company, settings, canRemind } = useCompany();
  const { id, name } = entry.customer;
  const startCall = useCall(id, onDialed);
  const amountText = formatOpenBalance(entry.overdue, company.baseCurrency);
  const contactText = describeLastContact(entry, settings.timezone, t);

  return (
    <Card gap="xs" style={styles.card} testID="worklist-card">
      <Touchable
        label={`${name}, ${amountText}, ${contactText}`}
        onPress={() => router.push(`/customers/${id}?section=history`)}
      >
        <Row gap="md">
          <Avatar name={name} />
          <Column isFlexible>
            <Row canWrap align="flex-start" style={styles.line}>
              <Text weight="semibold" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Text weight="semibold" isTabular>
                {amountText}
              </Text>
            </Row>
            <Text variant="secondary" color="textSecondary">
              {contactText}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Row canWrap style={styles.actionLine}>
        <Badge {...getReasonBadge(entry, t)} />
        <Row gap="sm" canWrap justify="flex-end" style={styles.buttons}>
          {startCall && (
            <Button
              isCompact
              variant="soft"
              icon="phone"
              label={t('customers.call')}
              accessibilityLabel={t('chasing.callLabel', { customer: name })}
              onPress={startCall}
            />
          )}
          {canRemind && entry.overdue.invoiceCount > 0 && (
            <Button
              isCompact
              variant="soft"
              icon="send"
              label={t('reminders.remind')}
              accessibilityLabel={t('chasing.remindLabel', { customer: name })}
              onPress={onRemind}
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md, paddingHorizontal: 14, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  line: { columnGap: SPACING.sm, marginBottom: 2 },
  name: { flexGrow: 1, flexBasis: 120 },
  actionLine: { alignContent: 'center', minHeight: 36 },
  buttons: { flexGrow: 1, flexShrink: 1 },
});
