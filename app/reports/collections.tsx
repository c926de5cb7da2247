import { listMonthlyDaysToPay } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionMetrics } from '@/components/reports/CollectionMetrics';
import { tabulateCollectionMetrics, tabulateDaysToPay } from '@/components/reports/csv-tables';
import { DaysToPayCard, DaysToPayTable } from '@/components/reports/DaysToPay';
import { EmptyReport } from '@/components/reports/EmptyReport';
import type { ExportTable } from '@/components/reports/ExportButton';
import { ReportFrame } from '@/components/reports/ReportFrame';
import { LoadableView } from '@/components/ui/LoadableView';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { useCompany } from '@/db/company-scope';
import { useReport } from '@/db/reports';
import { useOverview } from '@/db/summary';

export default function CollectionsRoute(): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const overview = useOverview();
  const metrics = useReport('getCollectionsReport', {});
  const months = overview.data ? listMonthlyDaysToPay(overview.data.totals) : [];

  function listTables(): ExportTable[] {
    const report = metrics.data;
    const tables: ExportTable[] = [
      { title: t('reports.collections.byMonth'), loadRows: () => tabulateDaysToPay(months) },
    ];
    if (report) {
      tables.push({
        title: t('reports.collections.metrics'),
        loadRows: () => tabulateCollectionMetrics(report, baseCurrency),
      });
    }
    return tables;
  }

  return (
    <ReportFrame
      title={t('reports.collections.title')}
      // The summary is live, so only the metrics need a refresh.
      source={{ ...overview, refresh: overview.data ? metrics.refresh : overview.refresh }}
      isEmpty={({ receivable }) => months.length === 0 && receivable.invoiceCount === 0}
      emptyView={
        <EmptyReport
          icon="activity"
          title={t('reports.collections.emptyTitle')}
          message={t('reports.collections.emptyMessage')}
        />
      }
      listTables={listTables}
    >
      {({ receivable }) => (
        <>
          <DaysToPayCard months={months} />
          <LoadableView source={metrics} errorTitle={t('reports.loadFailed')} skeleton={<SkeletonBlock height={420} />}>
            {(report) => <CollectionMetrics report={report} />}
          </LoadableView>
          <UnconvertedNote amountsByCurrency={receivable.unconverted} />
          <DaysToPayTable months={months} />
        </>
      )}
    </ReportFrame>
  );
}
