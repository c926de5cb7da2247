import {
  getMonthPeriod,
  getTurnover,
  type CalendarMonth,
  type ReportPeriod,
  type Totals,
  type Turnover,
} from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PairedBarChart } from '@/components/charts/PairedBarChart';
import { Card, Divider, RowCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CHART_COLOR } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Explanation } from './Explanation';
import { Figure, FigureGroup } from './Figure';
import { formatMonth } from './labels';
import { openFigureRecords } from './navigation';
import { useMoneyFormats } from './use-money-formats';

interface SalesYearProps {
  totals: Totals;
  yearLabel: string;
  period: ReportPeriod;
  months: CalendarMonth[];
}

export function SalesYear({ totals, yearLabel, period, months }: SalesYearProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatCompactAmount } = useMoneyFormats();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const year = { label: yearLabel, period, turnover: getTurnover(totals, months) };
  const rows = months.map((month) => ({
    label: formatMonth(month),
    period: getMonthPeriod(month),
    turnover: getTurnover(totals, [month]),
  }));
  const selected = rows.find((_row, index) => index === selectedIndex) ?? year;
  const summary = t('reports.sales.summary', {
    period: selected.label,
    sales: formatCompactAmount(selected.turnover.sales.amount),
    collected: formatCompactAmount(selected.turnover.collected.amount),
  });
  const listValues = (type: keyof Turnover): number[] => rows.map(({ turnover }) => turnover[type].amount);

  return (
    <>
      <Card gap="md">
        <Text weight="medium">{summary}</Text>
        <PairedBarChart
          summary={summary}
          labels={months.map((month) => formatMonth(month, 'MMM'))}
          series={[
            { name: t('reports.sales.sales'), color: CHART_COLOR, values: listValues('sales') },
            { name: t('reports.sales.collected'), color: colors.info, values: listValues('collected') },
          ]}
          formatTick={formatCompactAmount}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <Divider />
        <TurnoverFigures {...year} />
      </Card>
      <RowCard>
        {[...rows].reverse().map((row) => (
          <Column key={row.label} style={styles.row}>
            <Text weight="semibold">{row.label}</Text>
            <TurnoverFigures {...row} />
          </Column>
        ))}
      </RowCard>
      <Explanation>{t('reports.sales.note')}</Explanation>
    </>
  );
}

interface TurnoverFiguresProps {
  label: string;
  period: ReportPeriod;
  turnover: Turnover;
}

function TurnoverFigures({ label, period, turnover }: TurnoverFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  return (
    <FigureGroup>
      {(['sales', 'collected'] as const).map((type) => (
        <Figure
          key={type}
          groupLabel={label}
          label={t(`reports.sales.${type}`)}
          value={formatAmount(turnover[type].amount)}
          unconverted={turnover[type].unconverted}
          onPress={() => openFigureRecords({ type, ...period })}
        />
      ))}
    </FigureGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
