import {
  getMonth,
  getMonthPeriod,
  listTurnoverYears,
  listYearMonths,
  shiftMonth,
  type CalendarMonth,
  type YearType,
} from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tabulateSales } from '@/components/reports/csv-tables';
import { EmptyReport } from '@/components/reports/EmptyReport';
import { formatMonth } from '@/components/reports/labels';
import { ReportFrame } from '@/components/reports/ReportFrame';
import { SalesYear } from '@/components/reports/SalesYear';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCompany } from '@/db/company-scope';
import { useOverview } from '@/db/summary';

const YEAR_TYPES: YearType[] = ['financial', 'calendar'];

function formatYear(startMonth: CalendarMonth, yearType: YearType): string {
  const startYear = formatMonth(startMonth, 'yyyy');
  return yearType === 'calendar' ? startYear : `${startYear}–${formatMonth(shiftMonth(startMonth, 11), 'yy')}`;
}

export default function SalesRoute(): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const overview = useOverview();
  const [yearType, setYearType] = useState<YearType>('financial');
  const [chosenStartMonth, setChosenStartMonth] = useState<CalendarMonth | null>(null);

  const startMonths = overview.data ? listTurnoverYears(overview.data.totals, yearType) : [];
  const startMonth = startMonths.find((month) => month === chosenStartMonth) ?? startMonths[0] ?? getMonth(today);
  const months = overview.data ? listYearMonths(overview.data.totals, startMonth, today) : [];
  const yearLabel = formatYear(startMonth, yearType);

  return (
    <ReportFrame
      title={t('reports.sales.title')}
      source={overview}
      isEmpty={() => startMonths.length === 0}
      emptyView={
        <EmptyReport
          icon="bar-chart-2"
          title={t('reports.sales.emptyTitle')}
          message={t('reports.sales.emptyMessage')}
        />
      }
      listTables={({ totals }) => [
        {
          title: `${t('reports.sales.title')} ${yearLabel}`,
          loadRows: () => tabulateSales(totals, months, company.baseCurrency),
        },
      ]}
    >
      {({ totals }) => (
        <>
          <SegmentedControl
            label={t('reports.sales.yearType')}
            options={YEAR_TYPES.map((value) => ({ value, label: t(`reports.sales.yearTypes.${value}`) }))}
            value={yearType}
            onChange={setYearType}
          />
          {startMonths.length > 1 && (
            <ChipGroup
              label={t('reports.sales.year')}
              options={startMonths.map((value) => ({ value, label: formatYear(value, yearType) }))}
              value={startMonth}
              onChange={setChosenStartMonth}
            />
          )}
          <SalesYear
            key={startMonth}
            totals={totals}
            yearLabel={yearLabel}
            period={getMonthPeriod(startMonth, 12)}
            months={months}
          />
        </>
      )}
    </ReportFrame>
  );
}
