import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tabulateHealth } from '@/components/reports/csv-tables';
import { EmptyReport } from '@/components/reports/EmptyReport';
import type { ExportTable } from '@/components/reports/ExportButton';
import { GradeSpread } from '@/components/reports/GradeSpread';
import { LargestDebtors, SlowerPayers } from '@/components/reports/HealthSections';
import { ReportFrame } from '@/components/reports/ReportFrame';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { useCompany } from '@/db/company-scope';
import { combineLoadables } from '@/db/loadable';
import { useLargestDebtors, useReportRequester, useSlowerPayers } from '@/db/reports';
import { useOverview } from '@/db/summary';

export default function HealthRoute(): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const slowerPayers = useSlowerPayers();
  const health = combineLoadables({
    overview: useOverview(),
    debtors: useLargestDebtors(),
    slowerCustomers: slowerPayers,
  });
  const requestReport = useReportRequester();
  const table: ExportTable = {
    title: `${t('reports.health.title')} ${today}`,
    loadRows: async () => tabulateHealth((await requestReport('exportCustomerHealth', {})).rows, company.baseCurrency),
  };

  return (
    <ReportFrame
      title={t('reports.health.title')}
      source={health}
      isEmpty={({ overview }) => overview.totals.customerCount === 0}
      emptyView={
        <EmptyReport icon="heart" title={t('reports.health.emptyTitle')} message={t('reports.health.emptyMessage')} />
      }
      listTables={() => [table]}
    >
      {({ overview, debtors, slowerCustomers }) => (
        <>
          <GradeSpread totals={overview.totals} />
          <UnconvertedNote amountsByCurrency={overview.receivable.unconverted} />
          <LargestDebtors customers={debtors} receivable={overview.receivable.amount} />
          <SlowerPayers customers={slowerCustomers} />
          <ShowMoreButton source={slowerPayers} />
        </>
      )}
    </ReportFrame>
  );
}
