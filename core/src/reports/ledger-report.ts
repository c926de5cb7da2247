import { groupBy, sortBy, sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { getMonth } from '../dates/calendar-date';
import { idSchema } from '../entities/fields';
import { ledgerEntrySchema, type LedgerEntry } from '../entities/ledger-entry';
import { sumsSchema } from '../entities/summary';
import { getCollectionPath } from '../storage/paths';
import type { Filter, Query } from '../storage/query';
import { sumAmountsByCurrency } from './currency-sums';
import { convertEntries, getPeriodBalances } from './ledger-balances';
import { isInPeriod, reportPeriodSchema } from './periods';
import { readCustomer } from './read-records';
import type { ReportContext } from './report-context';
import { assertExportable, MAX_EXPORT_ROW_COUNT } from './row-limit';

/** A null field lets every entry through. */
export const ledgerFilterSchema = z.object({
  customerId: idSchema.nullable(),
  period: reportPeriodSchema.nullable(),
  voucherType: z.string().max(1000).nullable(),
});
export type LedgerFilter = z.infer<typeof ledgerFilterSchema>;

export const ledgerTotalsSchema = z.object({
  entryCount: z.int(),
  debitByCurrency: sumsSchema,
  creditByCurrency: sumsSchema,
  /** The months that have entries in the base currency, oldest first. */
  months: z.array(z.object({ month: z.string(), debit: z.int(), credit: z.int() })),
  /** The voucher types of the customer and the period, whichever one the filter names. */
  voucherTypes: z.array(z.string()),
  /** What the customer owed, by currency, whichever voucher type the filter names. Null without a customer. */
  balances: z.object({ opening: sumsSchema, closing: sumsSchema }).nullable(),
});
export type LedgerTotals = z.infer<typeof ledgerTotalsSchema>;

const ledgerExportRowSchema = ledgerEntrySchema
  .pick({ date: true, voucherType: true, narration: true, debit: true, credit: true, currency: true })
  .extend({ customerName: z.string().nullable() });

export const ledgerExportSchema = z.object({
  /** Oldest first. */
  rows: z.array(ledgerExportRowSchema),
  /** Also null for one voucher type, whose rows would not lead from the opening to the closing balance. */
  balances: ledgerTotalsSchema.shape.balances,
});
export type LedgerExport = z.infer<typeof ledgerExportSchema>;

/** Lists ledger entries, newest first. */
export function createLedgerReportQuery(companyId: string, filter: LedgerFilter): Query<LedgerEntry> {
  const { customerId, period, voucherType } = filter;
  const filters: Filter<LedgerEntry>[] = [];
  if (customerId !== null) filters.push(['customerId', '==', customerId]);
  if (voucherType !== null) filters.push(['voucherType', '==', voucherType]);
  if (period) filters.push(['date', '>=', period.startDate], ['date', '<=', period.endDate]);
  return { path: getCollectionPath(companyId, 'ledgerEntries'), filters, orderBy: [['date', 'desc']] };
}

export async function readLedgerTotals(context: ReportContext, filter: LedgerFilter): Promise<LedgerTotals> {
  const { customerId, period, voucherType } = filter;
  const { reader, companyId, baseCurrency } = context;
  const customer = customerId === null ? null : await readCustomer(context, customerId);

  // A customer's balances need the entries after the period too.
  const queryFilter = { customerId, period: customer ? null : period, voucherType: null };
  const entries = await reader.listDocuments(createLedgerReportQuery(companyId, queryFilter));
  const convertedEntries = await convertEntries(context, entries);
  const matchesPeriod = ({ date }: LedgerEntry): boolean => !period || isInPeriod(date, period);
  const matchesFilter = (entry: LedgerEntry): boolean =>
    matchesPeriod(entry) && (voucherType === null || entry.voucherType === voucherType);
  const totalledEntries = convertedEntries.filter(matchesFilter);

  return {
    entryCount: entries.filter(matchesFilter).length,
    debitByCurrency: sumAmountsByCurrency(totalledEntries, ({ debit }) => debit),
    creditByCurrency: sumAmountsByCurrency(totalledEntries, ({ credit }) => credit),
    months: sumByMonth(totalledEntries.filter(({ currency }) => currency === baseCurrency)),
    voucherTypes: uniq(entries.filter(matchesPeriod).map((entry) => entry.voucherType)).sort(),
    balances: customer && getPeriodBalances({ customer, convertedEntries }, period, baseCurrency),
  };
}

export async function readLedgerExport(context: ReportContext, filter: LedgerFilter): Promise<LedgerExport> {
  const { reader, companyId } = context;
  const customers =
    filter.customerId === null
      ? await reader.listDocuments({ path: getCollectionPath(companyId, 'customers') })
      : [await readCustomer(context, filter.customerId)];
  const query = { ...createLedgerReportQuery(companyId, filter), limit: MAX_EXPORT_ROW_COUNT + 1 };
  const entries = await reader.listDocuments(query);
  assertExportable(entries.length);

  const namesById = new Map<string | null, string>(customers.map(({ id, name }) => [id, name]));
  const rows = entries.reverse().map(({ customerId, date, voucherType, narration, debit, credit, currency }) => {
    const customerName = namesById.get(customerId) ?? null;
    return { date, customerName, voucherType, narration, debit, credit, currency };
  });
  const hasBalances = filter.customerId !== null && filter.voucherType === null;
  return { rows, balances: hasBalances ? (await readLedgerTotals(context, filter)).balances : null };
}

function sumByMonth(entries: LedgerEntry[]): LedgerTotals['months'] {
  const months = Object.entries(groupBy(entries, ({ date }) => getMonth(date))).map(([month, monthEntries]) => ({
    month,
    debit: sumBy(monthEntries, ({ debit }) => debit),
    credit: sumBy(monthEntries, ({ credit }) => credit),
  }));
  return sortBy(months, ['month']);
}
