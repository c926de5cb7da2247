import { COLLECTION_PERIOD_DAY_COUNT, type CalendarDate, type CollectionsReport } from '@chukta/core';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { Explanation } from './Explanation';
import { Figure, FigureGroup } from './Figure';
import { formatShortDate } from './labels';
import { openFigureRecords } from './navigation';
import { useMoneyFormats } from './use-money-formats';

export function CollectionMetrics({ report: { current, previous } }: { report: CollectionsReport }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const periodLength = { count: COLLECTION_PERIOD_DAY_COUNT };

  return (
    <>
      <MetricCard
        title={t('reports.collections.dso')}
        meaning={t('reports.collections.dsoMeaning', periodLength)}
        missingText={t('reports.collections.dsoMissing')}
        value={current.daysSalesOutstanding}
        previous={{ value: previous.daysSalesOutstanding, date: previous.period.endDate }}
        formatValue={(count) => t('common.days', { count })}
      >
        <Figure
          label={t('reports.ageing.owedToday')}
          value={formatAmount(current.receivable)}
          unconverted={current.unconvertedReceivable}
          onPress={() => openFigureRecords({ type: 'open', asOfDate: current.period.endDate })}
        />
        <Figure
          label={t('reports.collections.sales', periodLength)}
          value={formatAmount(current.sales)}
          unconverted={current.unconvertedSales}
          onPress={() => openFigureRecords({ type: 'sales', ...current.period })}
        />
      </MetricCard>
      <MetricCard
        title={t('reports.collections.effectiveness')}
        meaning={t('reports.collections.effectivenessMeaning', periodLength)}
        missingText={t('reports.collections.effectivenessMissing')}
        value={current.effectivenessIndex}
        previous={{ value: previous.effectivenessIndex, date: previous.period.endDate }}
        formatValue={(percent) => t('reports.collections.percent', { percent })}
      >
        <Figure label={t('reports.columns.settled')} value={formatAmount(current.settled)} />
        <Figure
          label={t('reports.collections.stillOverdue')}
          value={formatAmount(current.collectible - current.settled)}
          onPress={() => router.dismissTo('/overdue')}
        />
      </MetricCard>
    </>
  );
}

interface MetricCardProps extends PropsWithChildren {
  title: string;
  meaning: string;
  /** Takes the position of a null `value`. */
  missingText: string;
  value: number | null;
  previous: { value: number | null; date: CalendarDate };
  formatValue: (value: number) => string;
}

function MetricCard({
  title,
  meaning,
  missingText,
  value,
  previous,
  formatValue,
  children,
}: MetricCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <SectionHeading title={title} />
      <Row gap="sm" justify="space-between" canWrap>
        {value === null ? (
          <Text weight="medium">{missingText}</Text>
        ) : (
          <Text variant="display">{formatValue(value)}</Text>
        )}
        {previous.value !== null && (
          <Badge
            label={t('reports.collections.previous', {
              value: formatValue(previous.value),
              date: formatShortDate(previous.date),
            })}
          />
        )}
      </Row>
      <Explanation>{meaning}</Explanation>
      <Divider />
      <FigureGroup>{children}</FigureGroup>
    </Card>
  );
}
