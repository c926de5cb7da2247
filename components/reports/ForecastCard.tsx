import type { ForecastHorizon, ForecastReport } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RangeChart } from '@/components/charts/RangeChart';
import { Card, Divider } from '@/components/ui/Card';
import { DisplayAmount } from '@/components/ui/DisplayAmount';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';

import { Explanation } from './Explanation';
import { Figure, FigureGroup } from './Figure';
import { formatShortDate } from './labels';
import { openFigureRecords } from './navigation';
import { useMoneyFormats } from './use-money-formats';

const CHART_DAY_COUNT = 90;

/** Shows the forecast up to the end of `horizon`, or up to the day that the user touches on the chart. */
export function ForecastCard({ report, horizon }: { report: ForecastReport; horizon: ForecastHorizon }): ReactNode {
  const { t } = useTranslation();
  const { formatCompactAmount } = useMoneyFormats();
  const [dayCount, setDayCount] = useState(horizon.dayCount);
  const day = report.days[dayCount - 1];
  if (!day) return null;

  const values = { date: formatShortDate(day.date), amount: formatCompactAmount(day.amount) };
  const range = { low: formatCompactAmount(day.lowAmount), high: formatCompactAmount(day.highAmount) };
  const points = report.days.slice(0, CHART_DAY_COUNT).map(({ date, amount, lowAmount, highAmount }) => ({
    label: formatShortDate(date),
    value: amount,
    lowValue: report.method === 'history' ? lowAmount : amount,
    highValue: report.method === 'history' ? highAmount : amount,
  }));

  return (
    <Card gap="md">
      <Column>
        <Touchable
          label={`${t('reports.forecast.expectedBy', values)}, ${values.amount}`}
          onPress={() => openFigureRecords({ type: 'forecast', dayCount })}
        >
          <Explanation>{t('reports.forecast.expectedBy', values)}</Explanation>
          <DisplayAmount>{values.amount}</DisplayAmount>
        </Touchable>
        <Explanation>
          {report.method === 'history' ? t('reports.forecast.likelyRange', range) : t('reports.forecast.byDueDates')}
        </Explanation>
      </Column>
      <RangeChart
        summary={t('reports.forecast.summary', values)}
        points={[{ label: t('reports.today'), value: 0, lowValue: 0, highValue: 0 }, ...points]}
        labelStep={15}
        formatTick={formatCompactAmount}
        selectedIndex={dayCount}
        onSelect={(index) => setDayCount(Math.max(index, 1))}
      />
      <Divider />
      <FigureGroup>
        <Figure
          label={t('reports.forecast.due')}
          value={formatCompactAmount(day.dueAmount)}
          onPress={() => openFigureRecords({ type: 'due', endDate: day.date })}
        />
        <Figure
          label={t('reports.forecast.later')}
          value={formatCompactAmount(Math.max(day.dueAmount - day.amount, 0))}
        />
      </FigureGroup>
      <UnconvertedNote amountsByCurrency={report.unconverted} />
    </Card>
  );
}
