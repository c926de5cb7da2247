import type { CallableResponse, ParsedRequest } from '../api';
import { reportsApi, type ReportName, type RowRange } from '../api/reports';
import { getDateInTimeZone } from '../dates/time-zone';
import { DomainError, parseRequest } from '../errors';
import { getCompanyPath, getSingletonPath } from '../storage/paths';
import type { DocumentReader } from '../storage/query';
import { readAgeingReport } from './ageing-report';
import { readCollectionsReport } from './collections-report';
import { isFigureCacheable, readFigureRecords, type FigureRecords } from './figure-records';
import { readForecastReport } from './forecast-report';
import { readCustomerHealth } from './health-report';
import { readLedgerExport, readLedgerTotals } from './ledger-report';
import { readRemindersReport } from './reminders-report';
import type { ReportCache, ReportContext } from './report-context';
import { assertExportable } from './row-limit';

/** A figure can have more records than one cache entry holds, so its pages are cached in blocks of this many rows. */
const BLOCK_ROW_COUNT = 5000;

interface ReportSource {
  reader: DocumentReader;
  now: Date;
  /** Must drop its results when the summary's revision changes. Without it, every request is computed. */
  cache?: ReportCache;
}

type ReportComputations = {
  [Name in ReportName]: (request: ParsedRequest<Name>, context: ReportContext) => Promise<CallableResponse<Name>>;
};

const REPORT_COMPUTATIONS: ReportComputations = {
  getCashForecast: (_request, context) => context.readCached(['forecast'], () => readForecastReport(context)),
  getCollectionsReport: (_request, context) =>
    context.readCached(['collections'], () => readCollectionsReport(context)),
  getAgeingReport: async ({ asOfDate, rowRange }, context) =>
    sliceRows(await context.readCached(['ageing', asOfDate], () => readAgeingReport(context, asOfDate)), rowRange),
  getLedgerTotals: ({ filter }, context) =>
    context.readCached(['ledger', filter], () => readLedgerTotals(context, filter)),
  getRemindersReport: ({ dayCount }, context) => readRemindersReport(context, dayCount),
  listFigureRecords,
  exportLedger: ({ filter }, context) => readLedgerExport(context, filter),
  exportCustomerHealth: async (_request, context) => sliceRows({ rows: await readCustomerHealth(context) }, null),
};

export function isReportName(name: string): name is ReportName {
  return Object.keys(reportsApi).includes(name);
}

/** Answers a report's callable from the documents of `source`. The functions and the demo both call it. */
export async function computeReport<Name extends ReportName>(
  name: Name,
  data: unknown,
  source: ReportSource,
): Promise<CallableResponse<Name>> {
  const request = parseRequest<{ companyId: string }>(reportsApi[name].request, data);
  const context = await readContext(source, request.companyId);
  return REPORT_COMPUTATIONS[name](request as ParsedRequest<Name>, context);
}

async function readContext({ reader, now, cache }: ReportSource, companyId: string): Promise<ReportContext> {
  const [company, settings, rateTable] = await Promise.all([
    reader.getDocument(getCompanyPath(companyId)),
    reader.getDocument(getSingletonPath(companyId, 'settings')),
    reader.getDocument(getSingletonPath(companyId, 'rates')),
  ]);
  if (!company || !settings) throw new DomainError('company-not-found', `company ${companyId} does not exist`);

  const today = getDateInTimeZone(now, settings.timezone);
  return {
    reader,
    companyId,
    baseCurrency: company.baseCurrency,
    rates: rateTable?.rates ?? [],
    timezone: settings.timezone,
    today,
    readCached: (key, computeResult) => (cache ? cache([today, ...key], computeResult) : computeResult()),
  };
}

async function listFigureRecords(
  { figure, rowRange }: ParsedRequest<'listFigureRecords'>,
  context: ReportContext,
): Promise<FigureRecords> {
  if (!rowRange || !isFigureCacheable(figure)) return sliceRows(await readFigureRecords(context, figure), rowRange);

  const offsetInBlock = rowRange.offset % BLOCK_ROW_COUNT;
  const blockRange = { offset: rowRange.offset - offsetInBlock, limit: BLOCK_ROW_COUNT + rowRange.limit };
  const block = await context.readCached(['records', figure, blockRange], async () =>
    sliceRows(await readFigureRecords(context, figure), blockRange),
  );
  return sliceRows(block, { ...rowRange, offset: offsetInBlock });
}

function sliceRows<Table extends { rows: unknown[] }>(table: Table, rowRange: RowRange): Table {
  if (rowRange) return { ...table, rows: table.rows.slice(rowRange.offset, rowRange.offset + rowRange.limit) };
  assertExportable(table.rows.length);
  return table;
}
