import { formatMoney, OVERDUE_BUCKETS, type OverdueBucket, type Overview } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ColorDot } from '@/components/charts/ColorDot';
import { StackedBar } from '@/components/charts/StackedBar';
import { useMoneyFormats } from '@/components/reports/use-money-formats';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { AGEING_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import { useLanguage } from '@/store/language';

/** Hindi spells its units out, so four buckets share a row only from this screen width. */
const MIN_HINDI_ROW_WIDTH = 390;

function openOverdue(bucket?: OverdueBucket): void {
  router.navigate({ pathname: '/overdue', params: { bucket } });
}

export function OverdueCard({ overview: { overdue, ageing } }: { overview: Overview }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const { formatCompactAmount } = useMoneyFormats();

  return (
    <Card gap="xs" style={styles.card}>
      <Row justify="space-between" canWrap style={styles.heading}>
        <Column>
          <Text variant="secondary" color="textSecondary">
            {t('home.overdue')}
          </Text>
          <Text variant="title" color={overdue.invoiceCount > 0 ? 'danger' : 'text'}>
            {formatMoney(overdue.amount, baseCurrency)}
          </Text>
        </Column>
        {overdue.invoiceCount > 0 && (
          <TextLink label={t('common.invoices', { count: overdue.invoiceCount })} onPress={openOverdue} hasChevron />
        )}
      </Row>
      <StackedBar
        segments={OVERDUE_BUCKETS.map((bucket) => ({ value: ageing[bucket], color: AGEING_COLORS[bucket] }))}
      />
      <Row justify="space-between" canWrap>
        {OVERDUE_BUCKETS.map((bucket) => (
          <BucketLink key={bucket} bucket={bucket} amountText={formatCompactAmount(ageing[bucket])} />
        ))}
      </Row>
      <UnconvertedNote amountsByCurrency={overdue.unconverted} />
    </Card>
  );
}

function BucketLink({ bucket, amountText }: { bucket: OverdueBucket; amountText: string }): ReactNode {
  const { t } = useTranslation();
  const range = t(`common.buckets.${bucket}`);
  const { width } = useWindowDimensions();
  const isHalfWidth = useLanguage() === 'hi' && width < MIN_HINDI_ROW_WIDTH;
  return (
    <Touchable
      label={t('home.bucketLabel', { range, amount: amountText })}
      onPress={() => openOverdue(bucket)}
      style={isHalfWidth && styles.halfWidth}
    >
      <Row gap="xs">
        <ColorDot color={AGEING_COLORS[bucket]} />
        <Text variant="caption" color="textSecondary">
          {t('home.bucketDays', { range })}
        </Text>
      </Row>
      <Text variant="secondary" weight="semibold" style={styles.bucketAmount}>
        {amountText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  heading: { marginBottom: SPACING.xs },
  halfWidth: { width: '50%' },
  bucketAmount: { marginLeft: SPACING.md },
});
