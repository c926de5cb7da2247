import { formatCalendarDate, type CalendarDate } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AgeingRow } from '@/components/reports/AgeingRow';
import { AgeingSummary } from '@/components/reports/AgeingSummary';
import { AsOfDateControl } from '@/components/reports/AsOfDateControl';
import { tabulateAgeing } from '@/components/reports/csv-tables';
import { EmptyReport } from '@/components/reports/EmptyReport';
import { ExportButton, type ExportTable } from '@/components/reports/ExportButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCompany } from '@/db/company-scope';
import { useAgeingReport, useReportRequester } from '@/db/reports';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

export default function AgeingRoute(): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const asOfDate = useDebouncedValue(chosenDate);
  const ageing = useAgeingReport(asOfDate);
  const requestReport = useReportRequester();

  const total = ageing.data?.length ? ageing.total : undefined;
  const table: ExportTable = {
    title: `${t('reports.ageing.title')} ${asOfDate ?? today}`,
    loadRows: async () =>
      tabulateAgeing(await requestReport('getAgeingReport', { asOfDate, rowRange: null }), company.baseCurrency),
  };
  const emptyTexts = asOfDate
    ? {
        title: t('reports.ageing.emptyPastTitle'),
        message: t('reports.ageing.emptyPastMessage', { date: formatCalendarDate(asOfDate) }),
      }
    : { title: t('reports.ageing.emptyTitle'), message: t('reports.ageing.emptyMessage') };

  return (
    <Screen
      title={t('reports.ageing.title')}
      source={ageing}
      actions={total && <ExportButton tables={[table]} />}
      toolbar={<AsOfDateControl value={chosenDate} onChange={setChosenDate} />}
    >
      <PagedList
        source={ageing}
        header={
          total && (
            <>
              <AgeingSummary total={total} asOfDate={asOfDate} />
              <SectionHeading title={t('reports.ageing.byCustomer')} />
            </>
          )
        }
        renderRow={(customer) => <AgeingRow customer={customer} asOfDate={asOfDate} />}
        errorTitle={t('reports.loadFailed')}
        emptyView={<EmptyReport icon="layers" {...emptyTexts} />}
      />
    </Screen>
  );
}
