import {
  createDebtorsQuery,
  createGradeQuery,
  createLedgerReportQuery,
  createSlowdownQuery,
  getAgedBalance,
  getCompanyPath,
  getDocumentPath,
  type AgeingReport,
  type CalendarDate,
  type CallableRequest,
  type CallableResponse,
  type Customer,
  type FigureRecords,
  type Grade,
  type LedgerEntry,
  type LedgerFilter,
  type ReportFigure,
  type ReportName,
  type RowRange,
} from '@chukta/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Mutex, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { callOnline } from './commands';
import { useCompany } from './company-scope';
import type { Loadable, PagedLoadable } from './loadable';
import type { QueryKey } from './query-keys';
import { useCachedRead, useDocuments, usePagedDocuments, usePagedLoadable } from './reads';
import { useOverview } from './summary';
import { useUserScope } from './user-scope';

const PAGE_SIZE = 100;
const LARGEST_DEBTOR_COUNT = 5;

type ReportFields<Name extends ReportName> = Omit<CallableRequest<Name>, 'companyId'>;
type ReportRequester = <Name extends ReportName>(
  name: Name,
  fields: ReportFields<Name>,
) => Promise<CallableResponse<Name>>;

interface ReportTable {
  total: unknown;
  rows: { id: string }[];
}

/** The loaded rows of a table, and the total of all its rows. */
type PagedTable<Table extends ReportTable> = PagedLoadable<Table['rows'][number]> & {
  total: Table['total'] | undefined;
};

/** Returns a function that requests a report and keeps nothing on the device, as an export needs. */
export function useReportRequester(): ReportRequester {
  const { server } = useUserScope();
  const { companyId } = useCompany();
  return (name, fields) => callOnline(server, name, { ...fields, companyId } as CallableRequest<typeof name>);
}

export function useReport<Name extends ReportName>(
  name: Name,
  fields: ReportFields<Name>,
): Loadable<CallableResponse<Name>> {
  const requestReport = useSerialRequester();
  return useCachedRead(useReportKey([name, fields]), () => requestReport(name, fields));
}

export function useFigureRecords(figure: ReportFigure): PagedTable<FigureRecords> {
  const requestReport = useSerialRequester();
  return usePagedTable(['listFigureRecords', figure], (rowRange) =>
    requestReport('listFigureRecords', { figure, rowRange }),
  );
}

/** A null `asOfDate` gives the current ageing. */
export function useAgeingReport(asOfDate: CalendarDate | null): PagedTable<AgeingReport> {
  const { companyId, today } = useCompany();
  const requestReport = useSerialRequester();
  const totals = useOverview().data?.totals;
  // The debtors' query would miss a customer who owes only unconverted amounts.
  const needsScan = asOfDate !== null || Object.keys(totals?.unconvertedBalances ?? {}).length > 0;

  const scannedTable = usePagedTable(
    ['getAgeingReport', asOfDate],
    (rowRange) => requestReport('getAgeingReport', { asOfDate, rowRange }),
    needsScan,
  );
  const debtors = usePagedDocuments(createDebtorsQuery(companyId), { isEnabled: !needsScan });
  const rows = useMemo(
    () =>
      debtors.data?.map((debtor) => ({ id: debtor.id, name: debtor.name, ...getAgedBalance(debtor.totals, today) })),
    [debtors.data, today],
  );

  if (needsScan) return scannedTable;
  return {
    ...debtors,
    data: rows,
    total: totals && { ...getAgedBalance(totals, today), unallocated: totals.unallocated },
  };
}

export function useFilteredLedger(filter: LedgerFilter): PagedLoadable<LedgerEntry> {
  return usePagedDocuments(createLedgerReportQuery(useCompany().companyId, filter));
}

/** A ledger entry stores only its customer's ID. Returns undefined for a null ID, and until the customer is read. */
export function useLedgerCustomer(customerId: string | null): Pick<Customer, 'name' | 'source'> | undefined {
  const { dataSource } = useUserScope();
  const path = getDocumentPath(useCompany().companyId, 'customers', customerId ?? '');

  async function loadCustomer(): Promise<Pick<Customer, 'name' | 'source'> | null> {
    const customer = await dataSource.getDocument(path);
    return customer && { name: customer.name, source: customer.source };
  }

  return useCachedRead([path, 'computed'], customerId === null ? null : loadCustomer).data ?? undefined;
}

export function useLargestDebtors(): Loadable<Customer[]> {
  return useDocuments({ ...createDebtorsQuery(useCompany().companyId), limit: LARGEST_DEBTOR_COUNT });
}

export function useSlowerPayers(): PagedLoadable<Customer> {
  return usePagedDocuments(createSlowdownQuery(useCompany().companyId));
}

export function useGradeCustomers(grade: Grade | null): PagedLoadable<Customer> {
  return usePagedDocuments(createGradeQuery(useCompany().companyId, grade));
}

function useReportKey(variant: unknown): QueryKey {
  return [getCompanyPath(useCompany().companyId), 'computed', variant];
}

/**
 * Sends one request at a time, and merges equal ones that wait. A sync refreshes an open report every second, and
 * each refresh would otherwise start another scan.
 */
function useSerialRequester(): ReportRequester {
  const requestReport = useReportRequester();
  const [mutex] = useState(() => new Mutex());
  const [waitingRequests] = useState(() => new Map<string, Promise<unknown>>());

  return (name, fields) => {
    const key = JSON.stringify([name, fields]);
    const sendRequest = (): Promise<unknown> => {
      waitingRequests.delete(key);
      return requestReport(name, fields).finally(() => mutex.release());
    };
    if (!waitingRequests.has(key)) waitingRequests.set(key, mutex.acquire().then(sendRequest));
    return waitingRequests.get(key) as Promise<CallableResponse<typeof name>>;
  };
}

function usePagedTable<Table extends ReportTable>(
  variant: unknown,
  loadPage: (rowRange: RowRange) => Promise<Table>,
  isEnabled = true,
): PagedTable<Table> {
  const result = useInfiniteQuery(
    {
      queryKey: useReportKey(variant),
      queryFn: ({ pageParam }) => loadPage({ offset: pageParam, limit: PAGE_SIZE }),
      initialPageParam: 0,
      getNextPageParam: (lastPage, pages) => (lastPage.rows.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null),
      enabled: isEnabled,
    },
    useUserScope().queryClient,
  );
  const pages = result.data?.pages;
  const rows = useMemo(
    () =>
      pages &&
      uniqBy(
        pages.flatMap((page) => page.rows),
        ({ id }) => id,
      ),
    [pages],
  );

  return { ...usePagedLoadable(result, rows), total: pages?.[0]?.total };
}
