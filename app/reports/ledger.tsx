import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tabulateLedger } from '@/components/reports/csv-tables';
import { EmptyReport } from '@/components/reports/EmptyReport';
import { ExportButton, type ExportTable } from '@/components/reports/ExportButton';
import { formatPeriod } from '@/components/reports/labels';
import { LedgerEntryRow } from '@/components/reports/LedgerEntryRow';
import { LedgerFilters } from '@/components/reports/LedgerFilters';
import { LedgerSummary } from '@/components/reports/LedgerSummary';
import { useLedgerFilter } from '@/components/reports/use-ledger-filter';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { combineLoadables } from '@/db/loadable';
import { useFilteredLedger, useLedgerCustomer, useReport, useReportRequester } from '@/db/reports';
import { useOverview } from '@/db/summary';

export default function LedgerRoute(): ReactNode {
  const { t } = useTranslation();
  const { filter, choices, updateChoices } = useLedgerFilter();
  const entries = useFilteredLedger(filter);
  const totals = useReport('getLedgerTotals', { filter });
  const customer = useLedgerCustomer(filter.customerId);
  const hasCustomers = useOverview().data?.totals.customerCount !== 0;
  const requestReport = useReportRequester();

  const table: ExportTable = {
    title: compact([t('reports.ledger.title'), customer?.name]).join(' '),
    loadRows: async () => tabulateLedger(await requestReport('exportLedger', { filter })),
  };
  const isFiltered = Object.values(filter).some((value) => value !== null);
  const clearFilter = (): void => updateChoices({ customerId: null, voucherType: null, periodName: 'all' });

  return (
    <Screen
      title={t('reports.ledger.title')}
      subtitle={filter.period ? formatPeriod(filter.period) : undefined}
      source={entries}
      actions={<ExportButton tables={entries.data?.length ? [table] : []} />}
      toolbar={
        <LedgerFilters choices={choices} updateChoices={updateChoices} voucherTypes={totals.data?.voucherTypes ?? []} />
      }
    >
      <PagedList
        source={{ ...entries, refresh: combineLoadables({ entries, totals }).refresh }}
        header={entries.data && <LedgerSummary key={JSON.stringify(filter)} source={totals} />}
        renderRow={(entry) => <LedgerEntryRow entry={entry} showsCustomer={filter.customerId === null} />}
        errorTitle={t('reports.loadFailed')}
        emptyView={
          hasCustomers && isFiltered ? (
            <StatusView
              icon="search"
              title={t('reports.ledger.noMatchTitle')}
              message={t('reports.ledger.noMatchMessage')}
            >
              <Button variant="soft" label={t('reports.ledger.showAll')} onPress={clearFilter} />
            </StatusView>
          ) : (
            <EmptyReport
              icon="book-open"
              title={t('reports.ledger.emptyTitle')}
              message={t('reports.ledger.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
