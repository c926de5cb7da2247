import { getMonthPeriod, type MonthlyDaysToPay } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { AmountRow } from '@/components/records/AmountRow';
import { Card, RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';

import { Explanation } from './Explanation';
import { formatMonth } from './labels';
import { openFigureRecords } from './navigation';

export function DaysToPayCard({ months }: { months: MonthlyDaysToPay[] }): ReactNode {
  const { t } = useTranslation();
  const [touchedIndex, setTouchedIndex] = useState(Infinity);
  const selectedIndex = Math.min(touchedIndex, months.length - 1);
  const selected = months[selectedIndex];
  if (!selected) return <Notice message={t('reports.collections.noHistory')} />;

  const monthName = formatMonth(selected.month);
  const summary =
    selected.daysToPay === null
      ? t('reports.collections.monthEmpty', { month: monthName })
      : t('reports.collections.monthSummary', { month: monthName, count: selected.daysToPay });

  return (
    <Card gap="sm">
      <Column>
        <SectionHeading title={t('reports.collections.daysToPay')} />
        <Explanation>{summary}</Explanation>
      </Column>
      <BarChart
        summary={summary}
        bars={months.map(({ month, daysToPay }) => ({ label: formatMonth(month, 'MMM'), value: daysToPay ?? 0 }))}
        formatTick={String}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
      />
    </Card>
  );
}

export function DaysToPayTable({ months }: { months: MonthlyDaysToPay[] }): ReactNode {
  const { t } = useTranslation();
  const paidMonths = months.filter(({ invoiceCount }) => invoiceCount > 0).reverse();
  if (paidMonths.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('reports.collections.byMonth')} />
      <RowCard>
        {paidMonths.map(({ month, invoiceCount, daysToPay }) => (
          <AmountRow
            key={month}
            title={formatMonth(month)}
            subtitle={t('common.invoices', { count: invoiceCount })}
            amountText={t('common.days', { count: daysToPay ?? 0 })}
            onPress={() => openFigureRecords({ type: 'paid', ...getMonthPeriod(month) })}
          />
        ))}
      </RowCard>
    </>
  );
}
