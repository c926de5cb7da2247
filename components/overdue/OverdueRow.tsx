import { formatMoney, getDaysLate, type Invoice } from '@chukta/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisputedBadge } from '@/components/invoices/invoice-badge';
import { getPendingBadge } from '@/components/records/pending-badge';
import { RemindControl } from '@/components/reminders/RemindControl';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import type { WithPending } from '@/db/pending';
import type { ReminderState } from '@/db/reminder';

import { DaysLateBadge } from './DaysLateBadge';
import { useTapGuard } from './use-tap-guard';

const BOTTOM_PADDING = 6;

interface OverdueRowProps {
  invoice: WithPending<Invoice>;
  reminderState: ReminderState | undefined;
  onRemind: () => void;
}

/** The Remind control lies over the row's own button, not inside it, so that a screen reader reaches both. */
export function OverdueRow({ invoice, reminderState, onRemind }: OverdueRowProps): ReactNode {
  const { t } = useTranslation();
  const canRemind = useCompany().canRemind && !invoice.dispute;
  const [controlWidth, setControlWidth] = useState(0);

  const content = (
    <View testID="overdue-row">
      <InvoiceButton
        invoice={invoice}
        reservedWidth={canRemind ? controlWidth : 0}
        onPress={() => router.push(`/invoices/${invoice.id}`)}
      />
      {canRemind && (
        <View style={styles.control} onLayout={({ nativeEvent }) => setControlWidth(nativeEvent.layout.width)}>
          <RemindControl invoice={invoice} state={reminderState} onPress={onRemind} />
        </View>
      )}
    </View>
  );

  if (!canRemind) return content;
  return (
    <SwipeRow itemId={invoice.id} icon="send" label={t('reminders.remind')} onSwipe={onRemind}>
      {content}
    </SwipeRow>
  );
}

interface InvoiceButtonProps {
  invoice: WithPending<Invoice>;
  reservedWidth?: number;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function InvoiceButton({ invoice, reservedWidth = 0, isChecked, onPress }: InvoiceButtonProps): ReactNode {
  const { t } = useTranslation();
  const daysLate = getDaysLate(invoice, useCompany().today);
  const tapHandlers = useTapGuard(onPress);
  const isCheckbox = isChecked !== undefined;
  const balanceText = formatMoney(invoice.balance, invoice.currency);
  const badges = compact([
    invoice.balanceBase === null && { icon: 'globe' as const, label: t('common.notConverted') },
    invoice.dispute && getDisputedBadge(t),
    invoice.isPending && getPendingBadge(t),
  ]);
  const facts = [invoice.customerName, invoice.number, balanceText, t('common.daysLate', { count: daysLate })];

  return (
    <Touchable
      label={[...facts, ...badges.map(({ label }) => label)].join(', ')}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      style={[styles.row, isCheckbox && styles.checkboxRow]}
      {...tapHandlers}
    >
      {isCheckbox && (
        <View style={styles.checkbox}>
          <Icon
            name={isChecked ? 'check-square' : 'square'}
            size={22}
            color={isChecked ? 'primary' : 'textSecondary'}
          />
        </View>
      )}
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={2}>
            {invoice.customerName}
          </Text>
        </Column>
        <Text weight="semibold" isTabular>
          {balanceText}
        </Text>
      </Row>
      <Row canWrap style={[styles.facts, { marginRight: reservedWidth + SPACING.sm }]}>
        <DaysLateBadge daysLate={daysLate} />
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {invoice.number}
        </Text>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: BOTTOM_PADDING },
  facts: {
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    columnGap: SPACING.sm,
    rowGap: 2,
    paddingVertical: SPACING.xs,
  },
  checkboxRow: { paddingLeft: 52 },
  checkbox: { position: 'absolute', left: SPACING.lg, top: 0, bottom: 0, justifyContent: 'center' },
  control: { position: 'absolute', right: SPACING.lg, bottom: BOTTOM_PADDING },
});
