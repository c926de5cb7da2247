import {
  getMonth,
  getSalesChangePercent,
  getTurnover,
  listRecentSalesMonths,
  shiftMonth,
  type CalendarMonth,
  type Totals,
} from '@chukta/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { useCompany } from '@/db/company-scope';

import { Explanation } from './Explanation';
import { formatMonth } from './labels';
import { useMoneyFormats } from './use-money-formats';

export function RecentSalesCard({ totals }: { totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const { today } = useCompany();
  const { formatCompactAmount } = useMoneyFormats();
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const months = listRecentSalesMonths(totals, today);
  const selectedIndex = touchedIndex ?? months.length - 1;
  const selectedMonth = months[selectedIndex];

  function describeMonth(month: CalendarMonth): string {
    const values = {
      month: formatMonth(month, 'MMM yyyy'),
      amount: formatCompactAmount(totals.salesByMonth[month] ?? 0),
    };
    if (month === getMonth(today)) return t('reports.sales.monthSoFar', values);
    const percent = getSalesChangePercent(totals, month);
    if (!percent) return t('reports.sales.monthSales', values);
    const comparison = { percent: Math.abs(percent), previousMonth: formatMonth(shiftMonth(month, -1), 'MMMM') };
    return t(percent > 0 ? 'reports.sales.monthUp' : 'reports.sales.monthDown', { ...values, ...comparison });
  }

  const summary = selectedMonth ? describeMonth(selectedMonth) : t('reports.sales.noSales');
  return (
    <Card gap="sm">
      <Column>
        <SectionHeading
          title={t('reports.sales.title')}
          link={{ label: t('reports.details'), onPress: () => router.push('/reports/sales') }}
        />
        <Explanation>{summary}</Explanation>
      </Column>
      {selectedMonth !== undefined && (
        <>
          <BarChart
            summary={summary}
            bars={months.map((month) => ({ label: formatMonth(month, 'MMM'), value: totals.salesByMonth[month] ?? 0 }))}
            formatTick={formatCompactAmount}
            selectedIndex={selectedIndex}
            onSelect={setTouchedIndex}
            height={124}
          />
          <UnconvertedNote amountsByCurrency={getTurnover(totals, [selectedMonth]).sales.unconverted} />
        </>
      )}
    </Card>
  );
}
