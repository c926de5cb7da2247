// A company's ledger is too large to read, so its totals come from the database's indexes.
import { sumBy } from 'es-toolkit';

import type { LedgerEntry } from '../entities/ledger-entry';
import { sumDocuments, type Query } from '../storage/query';
import { convertEntries } from './ledger-conversion';
import { createLedgerReportQuery, type LedgerFilter } from './ledger-filter';
import { splitByMonth, type ReportPeriod } from './periods';
import type { ReportContext } from './report-context';

/** Each type costs one query. */
const MAX_VOUCHER_TYPE_COUNT = 100;

/** The amounts of one entry, or their sums over several entries in the month of `date`. */
export type LedgerAmounts = Pick<LedgerEntry, 'date' | 'currency' | 'debit' | 'credit'>;

type MonthSums = LedgerAmounts & { documentCount: number };

/** Foreign entries are read one by one, because each has its own exchange rate. */
export async function sumCompanyLedger(
  context: ReportContext,
  filter: LedgerFilter,
): Promise<{ entryCount: number; amounts: LedgerAmounts[] }> {
  const [monthSums, ...foreignEntryLists] = await Promise.all([
    sumBaseEntriesByMonth(context, filter),
    context.reader.listDocuments(createCurrencyQuery(context, filter, '<')),
    context.reader.listDocuments(createCurrencyQuery(context, filter, '>')),
  ]);
  const foreignEntries = foreignEntryLists.flat();
  return {
    entryCount: sumBy(monthSums, ({ documentCount }) => documentCount) + foreignEntries.length,
    amounts: [...monthSums, ...(await convertEntries(context, foreignEntries))],
  };
}

/** Reads the distinct voucher types of `period` in ascending order, each as the first one after the previous. */
export async function readVoucherTypes(
  { reader, companyId }: ReportContext,
  period: ReportPeriod | null,
): Promise<string[]> {
  const voucherTypes: string[] = [];
  while (voucherTypes.length < MAX_VOUCHER_TYPE_COUNT) {
    const [entry] = await reader.listDocuments({
      ...createLedgerReportQuery(companyId, { period }, [['voucherType', '>', voucherTypes.at(-1) ?? '']]),
      orderBy: [
        ['voucherType', 'asc'],
        ['date', 'desc'],
      ],
      limit: 1,
    });
    if (!entry) break;
    voucherTypes.push(entry.voucherType);
  }
  return voucherTypes;
}

async function sumBaseEntriesByMonth(context: ReportContext, filter: LedgerFilter): Promise<MonthSums[]> {
  const { reader, companyId, baseCurrency } = context;
  const [[firstEntry], [lastEntry]] = await Promise.all([
    reader.listDocuments({ ...createCurrencyQuery(context, filter, '=='), limit: 1 }),
    reader.listDocuments({ ...createLedgerReportQuery(companyId, filter), limit: 1 }),
  ]);
  if (!firstEntry || !lastEntry) return [];

  const monthSums = await Promise.all(
    splitByMonth({ startDate: firstEntry.date, endDate: lastEntry.date }).map(async (period) => {
      const query = createCurrencyQuery(context, { ...filter, period }, '==');
      const sums = await sumDocuments(reader, query, ['credit', 'debit']);
      return { ...sums, date: period.startDate, currency: baseCurrency };
    }),
  );
  return monthSums.filter(({ documentCount }) => documentCount > 0);
}

/** Lists the entries whose currency compares to the base currency by `operator`, each currency's oldest first. */
function createCurrencyQuery(
  { companyId, baseCurrency }: ReportContext,
  filter: LedgerFilter,
  operator: '<' | '==' | '>',
): Query<LedgerEntry> {
  const orderFields: (keyof LedgerEntry)[] = ['date', 'credit', 'debit'];
  if (operator !== '==') orderFields.unshift('currency');
  return {
    ...createLedgerReportQuery(companyId, filter, [['currency', operator, baseCurrency]]),
    orderBy: orderFields.map((field) => [field, 'asc']),
  };
}
