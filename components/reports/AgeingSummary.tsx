import {
  AGEING_BUCKETS,
  formatCalendarDate,
  getSharePercent,
  type AgeingReport,
  type CalendarDate,
} from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { Card, Divider } from '@/components/ui/Card';
import { DisplayAmount } from '@/components/ui/DisplayAmount';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { AGEING_COLORS } from '@/constants/colors';

import { Explanation } from './Explanation';
import { Figure, FigureGroup } from './Figure';
import { describeBucket } from './labels';
import { openFigureRecords } from './navigation';
import { useMoneyFormats } from './use-money-formats';

interface AgeingSummaryProps {
  total: AgeingReport['total'];
  asOfDate: CalendarDate | null;
}

export function AgeingSummary({ total, asOfDate }: AgeingSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatCompactAmount } = useMoneyFormats();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const getShare = (amount: number): { amount: string; percent: number } => ({
    amount: formatAmount(amount),
    percent: getSharePercent(amount, total.amount),
  });
  const selectedBucket = selectedIndex === null ? undefined : AGEING_BUCKETS[selectedIndex];
  const summary = selectedBucket
    ? t('reports.ageing.bucketShare', {
        bucket: describeBucket(selectedBucket),
        ...getShare(total.buckets[selectedBucket]),
      })
    : t('reports.ageing.summary', getShare(total.amount - total.buckets.notDue));
  const heading = asOfDate
    ? t('reports.ageing.owedOn', { date: formatCalendarDate(asOfDate) })
    : t('reports.ageing.owedToday');

  return (
    <Card gap="md">
      <Column>
        <Touchable
          label={`${heading}, ${formatAmount(total.amount)}`}
          onPress={() => openFigureRecords({ type: 'open', asOfDate })}
        >
          <Explanation>{heading}</Explanation>
          <DisplayAmount>{formatAmount(total.amount)}</DisplayAmount>
        </Touchable>
        <Explanation>{summary}</Explanation>
        <UnconvertedNote amountsByCurrency={total.unconverted} />
      </Column>
      {total.amount > 0 && (
        <BarChart
          summary={summary}
          bars={AGEING_BUCKETS.map((bucket) => ({
            label: t(`common.buckets.${bucket}`),
            value: total.buckets[bucket],
            color: AGEING_COLORS[bucket],
          }))}
          formatTick={formatCompactAmount}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
      <Divider />
      <FigureGroup>
        {AGEING_BUCKETS.map((bucket) => (
          <Figure
            key={bucket}
            label={describeBucket(bucket)}
            value={formatAmount(total.buckets[bucket])}
            onPress={() => openFigureRecords({ type: 'open', asOfDate, bucket })}
          />
        ))}
      </FigureGroup>
      {total.unallocated > 0 && (
        <Explanation>
          {t('reports.ageing.unallocated', {
            amount: formatAmount(total.unallocated),
            balance: formatAmount(total.amount - total.unallocated),
          })}
        </Explanation>
      )}
    </Card>
  );
}
