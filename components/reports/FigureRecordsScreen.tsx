import { toBaseTotal, type FigureRecords, type ReportFigure } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DisplayAmount } from '@/components/ui/DisplayAmount';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { useCompany } from '@/db/company-scope';
import { useFigureRecords, useReportRequester } from '@/db/reports';

import { tabulateRecords } from './csv-tables';
import { describeFigureScope } from './describe-figure';
import { isEstimate, roundEstimate } from './estimates';
import { Explanation } from './Explanation';
import { ExportButton, type ExportTable } from './ExportButton';
import { RecordRow } from './RecordRow';
import { useMoneyFormats } from './use-money-formats';

/** Lists the records that add up to a figure of any report. */
export function FigureRecordsScreen({ figure }: { figure: ReportFigure }): ReactNode {
  const { t } = useTranslation();
  const { today } = useCompany();
  const records = useFigureRecords(figure);
  const requestReport = useReportRequester();

  const title = t(`reports.records.titles.${figure.type}`);
  const scope = describeFigureScope(figure, today);
  const total = records.total?.recordCount ? records.total : undefined;
  const table: ExportTable = {
    title: `${title} ${scope}`,
    loadRows: async () => tabulateRecords((await requestReport('listFigureRecords', { figure, rowRange: null })).rows),
  };

  return (
    <Screen title={title} subtitle={scope} source={records} actions={total && <ExportButton tables={[table]} />}>
      <PagedList
        source={records}
        header={total && <TotalCard figureType={figure.type} total={total} />}
        renderRow={(record) => <RecordRow record={record} figureType={figure.type} />}
        errorTitle={t('reports.loadFailed')}
        emptyView={
          <StatusView
            icon="inbox"
            title={t('reports.records.emptyTitle')}
            message={t('reports.records.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

interface TotalCardProps {
  figureType: ReportFigure['type'];
  total: FigureRecords['total'];
}

function TotalCard({ figureType, total }: TotalCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const { amount, unconverted } = toBaseTotal(total.amountsByCurrency, useCompany().company.baseCurrency);
  const countText = t('reports.records.count', { count: total.recordCount });
  if (figureType === 'reminders') return <Explanation>{countText}</Explanation>;

  return (
    <Card>
      <Explanation>{countText}</Explanation>
      <DisplayAmount>{formatAmount(isEstimate(figureType) ? roundEstimate(amount) : amount)}</DisplayAmount>
      <UnconvertedNote amountsByCurrency={unconverted} />
      {isEstimate(figureType) && <Explanation>{t('reports.records.weighted')}</Explanation>}
    </Card>
  );
}
