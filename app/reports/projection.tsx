import { getProjectedWeeks } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectionCard } from '@/components/home/ProjectionCard';
import { tabulateProjection } from '@/components/reports/csv-tables';
import { EmptyReport } from '@/components/reports/EmptyReport';
import { Explanation } from '@/components/reports/Explanation';
import { ProjectedWeeks } from '@/components/reports/ProjectedWeeks';
import { ReportFrame } from '@/components/reports/ReportFrame';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { useCompany } from '@/db/company-scope';
import { useOverview } from '@/db/summary';

export default function ProjectionRoute(): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const overview = useOverview();
  const weeks = getProjectedWeeks(overview.data?.totals.projectedByDate ?? {}, today);
  const unconvertedNote = <UnconvertedNote amountsByCurrency={overview.data?.receivable.unconverted ?? {}} />;

  return (
    <ReportFrame
      title={t('reports.projection.title')}
      source={overview}
      isEmpty={() => weeks.every(({ amount }) => amount === 0)}
      emptyView={
        <EmptyReport
          icon="calendar"
          title={t('reports.projection.emptyTitle')}
          message={t('reports.projection.emptyMessage')}
        >
          {unconvertedNote}
        </EmptyReport>
      }
      listTables={() => [
        {
          title: `${t('reports.projection.title')} ${today}`,
          loadRows: () => tabulateProjection(weeks, company.baseCurrency),
        },
      ]}
    >
      {({ totals }) => (
        <>
          <ProjectionCard projectedByDate={totals.projectedByDate} hasDetailsLink={false} />
          {unconvertedNote}
          <Explanation>{t('reports.projection.note')}</Explanation>
          <ProjectedWeeks weeks={weeks} />
        </>
      )}
    </ReportFrame>
  );
}
