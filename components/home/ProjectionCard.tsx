import { getProjectedWeeks, type Sums } from '@chukta/core';
import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { formatShortDate } from '@/components/reports/labels';
import { useMoneyFormats } from '@/components/reports/use-money-formats';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';

interface ProjectionCardProps {
  projectedByDate: Sums;
  hasDetailsLink?: boolean;
}

export function ProjectionCard({ projectedByDate, hasDetailsLink = true }: ProjectionCardProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useCompany();
  const formatAmount = useMoneyFormats().formatCompactAmount;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const bars = getProjectedWeeks(projectedByDate, today).map(({ startDate, amount, lateAmount }) => ({
    label: formatShortDate(startDate),
    value: amount,
    lighterValue: lateAmount,
  }));
  const totalText = t('home.projectedTotal', { amount: formatAmount(sumBy(bars, ({ value }) => value)) });
  const lateAmount = sumBy(bars, ({ lighterValue }) => lighterValue);
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];
  const detailsLink = { label: t('reports.details'), onPress: (): void => router.push('/reports/projection') };

  return (
    <Card gap="sm">
      <Column>
        <SectionHeading title={t('home.projectedInflow')} link={hasDetailsLink ? detailsLink : undefined} />
        <Text variant="secondary" color="textSecondary">
          {selectedBar
            ? t('home.projectedWeek', { amount: formatAmount(selectedBar.value), date: selectedBar.label })
            : totalText}
        </Text>
      </Column>
      {bars.some(({ value }) => value > 0) && (
        <BarChart
          summary={totalText}
          bars={bars}
          formatTick={formatAmount}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
      {lateAmount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('home.projectedLate', { amount: formatAmount(lateAmount) })}
        </Text>
      )}
    </Card>
  );
}
