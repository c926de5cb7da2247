import { getProjectedWeekPeriod, type ProjectedWeek } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/records/AmountRow';
import { RowCard } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCompany } from '@/db/company-scope';

import { roundEstimate } from './estimates';
import { formatPeriod, formatShortDate } from './labels';
import { openFigureRecords } from './navigation';
import { useMoneyFormats } from './use-money-formats';

export function ProjectedWeeks({ weeks }: { weeks: ProjectedWeek[] }): ReactNode {
  const { t } = useTranslation();
  const { today } = useCompany();
  const { formatAmount, formatCompactAmount } = useMoneyFormats();

  return (
    <>
      <SectionHeading
        title={t('reports.projection.byWeek')}
        link={{ label: t('reports.seeAll'), onPress: () => openFigureRecords({ type: 'projected' }) }}
      />
      <RowCard>
        {weeks.map(({ startDate, amount, lateAmount }, weekIndex) => (
          <AmountRow
            key={startDate}
            title={formatPeriod(getProjectedWeekPeriod(weekIndex, today), formatShortDate)}
            subtitle={
              lateAmount > 0
                ? t('reports.projection.late', { amount: formatCompactAmount(lateAmount) })
                : t('reports.projection.week', { number: weekIndex + 1 })
            }
            amountText={formatAmount(roundEstimate(amount))}
            onPress={() => openFigureRecords({ type: 'projected', weekIndex })}
          />
        ))}
      </RowCard>
    </>
  );
}
