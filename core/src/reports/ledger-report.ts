import { groupBy, sortBy, sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import { getMonth } from '../dates/calendar-date';
import type { Customer } from '../entities/customer';
import { ledgerEntrySchema, type LedgerEntry } from '../entities/ledger-entry';
import { sumsSchema } from '../entities/summary';
import { getCollectionPath } from '../storage/paths';
import { readVoucherTypes, sumCompanyLedger, type LedgerAmounts } from './company-ledger';
import { sumAmountsByCurrency } from './currency-sums';
import { readCustomerLedger } from './customer-ledger';
import { createLedgerReportQuery, type LedgerFilter } from './ledger-filter';
import type { ReportContext } from './report-context';
import { assertExportable, MAX_EXPORT_ROW_COUNT } from './row-limit';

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

export async function readLedgerTotals(context: ReportContext, filter: LedgerFilter): Promise<LedgerTotals> {
  const { customerId, period, voucherType } = filter;
  if (customerId) {
    const { entries, convertedEntries, balances } = await readCustomerLedger(context, customerId, period);
    return {
      ...sumAmounts(filterByVoucherType(convertedEntries, voucherType), context.baseCurrency),
      entryCount: filterByVoucherType(entries, voucherType).length,
      voucherTypes: uniq(entries.map((entry) => entry.voucherType)).sort(),
      balances,
    };
  }

  const [{ entryCount, amounts }, voucherTypes] = await Promise.all([
    sumCompanyLedger(context, filter),
    readVoucherTypes(context, period),
  ]);
  return { ...sumAmounts(amounts, context.baseCurrency), entryCount, voucherTypes, balances: null };
}

export async function readLedgerExport(context: ReportContext, filter: LedgerFilter): Promise<LedgerExport> {
  const { reader, companyId } = context;
  const { customerId, period, voucherType } = filter;
  if (customerId) {
    const { customer, entries, balances } = await readCustomerLedger(context, customerId, period);
    const rows = toExportRows(filterByVoucherType(entries, voucherType), [customer]);
    return { rows, balances: voucherType ? null : balances };
  }

  const [entries, customers] = await Promise.all([
    reader.listDocuments({ ...createLedgerReportQuery(companyId, filter), limit: MAX_EXPORT_ROW_COUNT + 1 }),
    reader.listDocuments({ path: getCollectionPath(companyId, 'customers') }),
  ]);
  return { rows: toExportRows(entries, customers), balances: null };
}

function filterByVoucherType(entries: LedgerEntry[], voucherType: string | null): LedgerEntry[] {
  return entries.filter((entry) => !voucherType || entry.voucherType === voucherType);
}

function toExportRows(newestEntries: LedgerEntry[], customers: Customer[]): LedgerExport['rows'] {
  assertExportable(newestEntries.length);
  const namesById = new Map<string | null, string>(customers.map(({ id, name }) => [id, name]));
  const rows = newestEntries.map(({ customerId, date, voucherType, narration, debit, credit, currency }) => {
    const customerName = namesById.get(customerId) ?? null;
    return { date, customerName, voucherType, narration, debit, credit, currency };
  });
  return rows.reverse();
}

function sumAmounts(
  amounts: LedgerAmounts[],
  baseCurrency: string,
): Pick<LedgerTotals, 'debitByCurrency' | 'creditByCurrency' | 'months'> {
  const baseAmounts = amounts.filter(({ currency }) => currency === baseCurrency);
  const months = Object.entries(groupBy(baseAmounts, ({ date }) => getMonth(date))).map(([month, monthAmounts]) => ({
    month,
    debit: sumBy(monthAmounts, ({ debit }) => debit),
    credit: sumBy(monthAmounts, ({ credit }) => credit),
  }));
  return {
    debitByCurrency: sumAmountsByCurrency(amounts, ({ debit }) => debit),
    creditByCurrency: sumAmountsByCurrency(amounts, ({ credit }) => credit),
    months: sortBy(months, ['month']),
  };
}
