import { AGEING_BUCKETS, type CalendarDate, type CustomerAgeing } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ColorDot } from '@/components/charts/ColorDot';
import { StackedBar } from '@/components/charts/StackedBar';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { AGEING_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/theme';

import { describeBucket } from './labels';
import { openFigureRecords } from './navigation';
import { useMoneyFormats } from './use-money-formats';

export function AgeingRow({
  customer,
  asOfDate,
}: {
  customer: CustomerAgeing;
  asOfDate: CalendarDate | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const segments = AGEING_BUCKETS.filter((bucket) => customer.buckets[bucket] > 0).map((bucket) => ({
    value: customer.buckets[bucket],
    color: AGEING_COLORS[bucket],
    label: t('reports.ageing.bucketAmount', {
      bucket: describeBucket(bucket),
      amount: formatAmount(customer.buckets[bucket]),
    }),
  }));

  return (
    <Touchable
      label={[customer.name, formatAmount(customer.amount), ...segments.map(({ label }) => label)].join(', ')}
      onPress={() => openFigureRecords({ type: 'open', asOfDate, customerId: customer.id })}
      style={styles.row}
    >
      <Row justify="space-between" canWrap style={styles.line}>
        <Text weight="semibold" numberOfLines={2}>
          {customer.name}
        </Text>
        <Text weight="semibold" isTabular>
          {formatAmount(customer.amount)}
        </Text>
      </Row>
      <StackedBar segments={segments} />
      <Row canWrap style={styles.line}>
        {segments.map(({ label, color }) => (
          <Row key={color} gap="xs">
            <ColorDot color={color} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
      <UnconvertedNote amountsByCurrency={customer.unconverted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { columnGap: SPACING.md, rowGap: SPACING.xs },
});
