import { formatMoney, getDaysLate, type Invoice } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RemindControl } from '@/components/reminders/RemindControl';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import type { ReminderState } from '@/db/reminder';

import { DaysLateBadge } from './DaysLateBadge';

interface OverdueRowProps {
  invoice: Invoice;
  reminderState: ReminderState | undefined;
  onRemind: () => void;
}

export function OverdueRow({ invoice, reminderState, onRemind }: OverdueRowProps): ReactNode {
  const { t } = useTranslation();
  const { today, canCollect } = useCompany();

  const content = (
    <Column testID="overdue-row" style={styles.row}>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={2}>
            {invoice.customerName}
          </Text>
        </Column>
        <Text weight="semibold" isTabular>
          {formatMoney(invoice.balance, invoice.currency)}
        </Text>
      </Row>
      <Row gap="sm" style={styles.detailLine}>
        <Row isFlexible canWrap style={styles.facts}>
          <DaysLateBadge daysLate={getDaysLate(invoice, today)} />
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {invoice.number}
          </Text>
          {invoice.balanceBase === null && <Badge icon="globe" label={t('common.notConverted')} />}
        </Row>
        {canCollect && <RemindControl invoice={invoice} state={reminderState} onPress={onRemind} />}
      </Row>
    </Column>
  );

  if (!canCollect) return content;
  return (
    <SwipeRow itemId={invoice.id} icon="send" label={t('reminders.remind')} onSwipe={onRemind}>
      {content}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: 6 },
  detailLine: { minHeight: MIN_TOUCH_SIZE },
  facts: { columnGap: SPACING.sm, rowGap: 2, paddingVertical: SPACING.xs },
});
