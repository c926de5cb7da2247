import { formatCalendarDate, formatMoney, getDaysLate, type Invoice } from '@chukta/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDisputedBadge } from '@/components/invoices/invoice-badge';
import { getPendingBadge } from '@/components/records/pending-badge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { AMOUNT_COLUMN_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import type { WithPending } from '@/db/pending';
import { useIsTableLayout } from '@/hooks/use-layout';

import { DaysLateBadge } from './DaysLateBadge';
import { useTapGuard } from './use-tap-guard';

export const ROW_BOTTOM_PADDING = 6;
/** Fits the widest status, so that the amounts of a table stay in one column. */
const TABLE_CONTROL_WIDTH = 128;

interface InvoiceButtonProps {
  invoice: WithPending<Invoice>;
  reservedWidth?: number;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function InvoiceButton({ invoice, reservedWidth = 0, isChecked, onPress }: InvoiceButtonProps): ReactNode {
  const { t } = useTranslation();
  const { today, canRemind } = useCompany();
  const daysLate = getDaysLate(invoice, today);
  const isTable = useIsTableLayout();
  const tapHandlers = useTapGuard(onPress);
  const isCheckbox = isChecked !== undefined;
  const balanceText = formatMoney(invoice.balance, invoice.currency);
  const badges = compact([
    invoice.balanceBase === null && { icon: 'globe' as const, label: t('common.notConverted') },
    invoice.dispute && getDisputedBadge(t),
    invoice.isPending && getPendingBadge(t),
  ]);
  const facts = [invoice.customerName, invoice.number, balanceText, t('common.daysLate', { count: daysLate })];

  const nameCell = (
    <Column isFlexible>
      <Text weight="semibold" numberOfLines={2}>
        {invoice.customerName}
      </Text>
    </Column>
  );
  const balanceCell = (
    <Text weight="semibold" isTabular>
      {balanceText}
    </Text>
  );
  const badgeCells = badges.map((badge) => <Badge key={badge.label} {...badge} />);
  const controlMargin = { marginRight: isTable && canRemind ? TABLE_CONTROL_WIDTH : reservedWidth + SPACING.sm };

  return (
    <Touchable
      label={[...facts, ...badges.map(({ label }) => label)].join(', ')}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      style={[styles.row, isTable && styles.tableRow, isCheckbox && styles.checkboxRow]}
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
      {isTable ? (
        <Row gap="md" style={controlMargin}>
          <Avatar name={invoice.customerName} />
          <Row isFlexible canWrap>
            <Row style={styles.textColumn}>{nameCell}</Row>
            <Row canWrap gap="sm" style={styles.textColumn}>
              <Text
                variant="secondary"
                color="textSecondary"
              >{`${invoice.number} · ${t('invoices.dueOn', { date: formatCalendarDate(invoice.dueDate) })}`}</Text>
              {badgeCells}
            </Row>
          </Row>
          <Row style={styles.lateColumn}>
            <DaysLateBadge daysLate={daysLate} />
          </Row>
          <Row justify="flex-end" style={styles.balanceColumn}>
            {balanceCell}
          </Row>
        </Row>
      ) : (
        <>
          <Row gap="md" align="flex-start">
            {nameCell}
            {balanceCell}
          </Row>
          <Row canWrap style={[styles.facts, controlMargin]}>
            <DaysLateBadge daysLate={daysLate} />
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {invoice.number}
            </Text>
            {badgeCells}
          </Row>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: ROW_BOTTOM_PADDING },
  tableRow: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
  textColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  lateColumn: { minWidth: 104 },
  balanceColumn: { minWidth: AMOUNT_COLUMN_WIDTH },
  facts: {
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    columnGap: SPACING.sm,
    rowGap: 2,
    paddingVertical: SPACING.xs,
  },
  checkboxRow: { paddingLeft: 52 },
  checkbox: { position: 'absolute', left: SPACING.lg, top: 0, bottom: 0, justifyContent: 'center' },
});
