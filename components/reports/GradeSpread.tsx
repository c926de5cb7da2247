import { getSharePercent, listGradeTotals, sumValues, type Totals } from '@chukta/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { ColorDot } from '@/components/charts/ColorDot';
import { GRADE_TONES } from '@/components/customers/grade-badge';
import { AmountRow } from '@/components/records/AmountRow';
import { Card, RowCard } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';
import { useColors } from '@/hooks/use-theme';

import { Explanation } from './Explanation';
import { describeGrade } from './labels';
import { useMoneyFormats } from './use-money-formats';

export function GradeSpread({ totals }: { totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatAmount } = useMoneyFormats();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const rows = listGradeTotals(totals).map((row) => ({
    ...row,
    color: row.grade ? colors[GRADE_TONES[row.grade]] : colors.inputBorder,
  }));
  const receivable = sumValues(totals.balanceByDueDate);

  function describeSpread(): string {
    const selected = selectedIndex === null ? undefined : rows[selectedIndex];
    if (selected) {
      const values = { grade: describeGrade(selected.grade), amount: formatAmount(selected.balance) };
      return t('reports.health.gradeSummary', { ...values, count: selected.customerCount });
    }
    if (sumValues(totals.customerCountByGrade) === 0) return t('reports.health.noGrades');
    const riskyBalance = (totals.balanceByGrade.C ?? 0) + (totals.balanceByGrade.D ?? 0);
    return t('reports.health.summary', { percent: getSharePercent(riskyBalance, receivable) });
  }

  return (
    <>
      <Card gap="sm">
        <Column>
          <SectionHeading title={t('reports.health.grades')} />
          <Explanation>{describeSpread()}</Explanation>
        </Column>
        <BarChart
          summary={describeSpread()}
          bars={rows.map(({ grade, customerCount, color }) => ({
            label: grade ?? t('reports.health.noGradeShort'),
            value: customerCount,
            color,
          }))}
          formatTick={String}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </Card>
      <RowCard>
        {rows
          .filter(({ customerCount }) => customerCount > 0)
          .map(({ grade, customerCount, balance, color }) => (
            <AmountRow
              key={color}
              leading={<ColorDot color={color} />}
              title={describeGrade(grade)}
              subtitle={t('common.customers', { count: customerCount })}
              amountText={formatAmount(balance)}
              note={t('reports.health.share', { percent: getSharePercent(balance, receivable) })}
              onPress={() => router.push({ pathname: '/reports/grade', params: grade ? { grade } : {} })}
            />
          ))}
      </RowCard>
    </>
  );
}
