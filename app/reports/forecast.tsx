import { MIN_FORECAST_HISTORY } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tabulateForecast } from '@/components/reports/csv-tables';
import { EmptyReport } from '@/components/reports/EmptyReport';
import { ExpectedPayments } from '@/components/reports/ExpectedPayments';
import { Explanation } from '@/components/reports/Explanation';
import { ForecastCard } from '@/components/reports/ForecastCard';
import { ReportFrame } from '@/components/reports/ReportFrame';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { useCompany } from '@/db/company-scope';
import { useReport } from '@/db/reports';

export default function ForecastRoute(): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const forecast = useReport('getCashForecast', {});
  const [horizonIndex, setHorizonIndex] = useState(0);
  const horizon = forecast.data?.horizons[horizonIndex];

  return (
    <ReportFrame
      title={t('reports.forecast.title')}
      source={forecast}
      isEmpty={({ invoiceCount }) => invoiceCount === 0}
      emptyView={
        <EmptyReport
          icon="trending-up"
          title={t('reports.forecast.emptyTitle')}
          message={t('reports.forecast.emptyMessage')}
        >
          <UnconvertedNote amountsByCurrency={forecast.data?.unconverted ?? {}} />
        </EmptyReport>
      }
      listTables={(report) => [
        {
          title: `${t('reports.forecast.title')} ${today}`,
          loadRows: () => tabulateForecast(report, company.baseCurrency),
        },
      ]}
    >
      {(report) =>
        horizon && (
          <>
            <SegmentedControl
              label={t('reports.forecast.horizon')}
              options={report.horizons.map(({ dayCount }, value) => ({
                value,
                label: t('common.days', { count: dayCount }),
              }))}
              value={horizonIndex}
              onChange={setHorizonIndex}
            />
            {report.method === 'dueDates' && (
              <Notice message={t('reports.forecast.littleHistory', MIN_FORECAST_HISTORY)} />
            )}
            <ForecastCard key={horizon.dayCount} report={report} horizon={horizon} />
            <ExpectedPayments horizon={horizon} hasProbabilities={report.method === 'history'} />
            <Explanation>{t('reports.forecast.note')}</Explanation>
          </>
        )
      }
    </ReportFrame>
  );
}
