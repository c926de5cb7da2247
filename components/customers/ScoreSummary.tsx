import { MIN_PAID_INVOICE_COUNT, type CustomerScore, type Grade } from '@chukta/core';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/use-theme';

import { getGradeBadge, GRADE_TONES } from './grade-badge';

const RING_SIZE = 64;
const RING_STROKE_WIDTH = 7;

/** `score` is absent while it loads, and for a customer that the server does not have yet. */
export function ScoreSummary({ grade, score }: { grade: Grade | null; score?: CustomerScore | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      {grade && score ? (
        <ScoreRing value={score.probabilityToPay} grade={grade} />
      ) : (
        <IconTile icon="activity" tone="neutral" size={48} isRound />
      )}
      <Column isFlexible gap="xs">
        <Row canWrap gap="xs" justify="space-between">
          <Text weight="semibold">{t(grade ? 'customers.probability' : 'customers.notEnoughHistory')}</Text>
          {grade && <Badge {...getGradeBadge(grade, t)} />}
        </Row>
        <Text variant="secondary" color="textSecondary">
          {grade ? score && describeScore(score, t) : describeShortHistory(score, t)}
        </Text>
      </Column>
    </Row>
  );
}

function formatDays(dayCount: number | null, t: TFunction): string {
  return t('common.days', { count: Math.abs(Math.round(dayCount ?? 0)) });
}

function describeScore({ avgDaysToPay, avgDaysLate, over90Share }: CustomerScore, t: TFunction): string {
  const offsetKey = avgDaysLate > 0 ? 'customers.paysLate' : 'customers.paysEarly';
  const timingKey = Math.round(avgDaysLate) === 0 ? 'customers.paysOnTime' : offsetKey;
  const percent = Math.max(1, Math.round(over90Share * 100));
  return [
    t(timingKey, { days: formatDays(avgDaysToPay, t), offset: formatDays(avgDaysLate, t) }),
    over90Share > 0 ? t('customers.over90Share', { percent }) : t('customers.nothingOver90'),
  ].join(' ');
}

function describeShortHistory(score: CustomerScore | null | undefined, t: TFunction): string {
  return compact([
    t('customers.historyNeeded', { required: MIN_PAID_INVOICE_COUNT }),
    score && t('customers.paidSoFar', { count: score.paidInvoiceCount }),
    score?.paidInvoiceCount && t('customers.paysIn', { days: formatDays(score.avgDaysToPay, t) }),
  ]).join(' ');
}

function ScoreRing({ value, grade }: { value: number; grade: Grade }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const center = RING_SIZE / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - RING_STROKE_WIDTH / 2,
    fill: 'none',
    strokeWidth: RING_STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <Column
      accessible
      role="img"
      aria-label={t('customers.probabilityLabel', { value })}
      align="center"
      justify="center"
      style={styles.ring}
    >
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.surfaceMuted} />
        <Circle
          {...circle}
          stroke={colors[GRADE_TONES[grade]]}
          strokeLinecap="round"
          strokeDasharray={[(circumference * value) / 100, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Text variant="title" maxFontSizeMultiplier={1.1}>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE },
});
