import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { getDaysToPay } from '../accounts/score';
import { addDays, type CalendarDate, type CalendarMonth } from '../dates/calendar-date';
import type { Payment } from '../entities/payment';
import { sumsSchema, type Totals } from '../entities/summary';
import { ageInvoices, type AgedBalance } from './ageing-report';
import { toBaseTotal } from './currency-sums';
import { getOpenInvoicesAsOf, readInvoiceRecordsAfter, type InvoiceRecords } from './past-balances';
import { getTrailingPeriod, isInPeriod, listMonthsUpTo, reportPeriodSchema, type ReportPeriod } from './periods';
import { readPaymentHistory, readRecordsOfKind } from './read-records';
import type { ReportContext } from './report-context';
import { sumRecords, toReportRecord, type ReportRecord } from './report-record';

export const COLLECTION_PERIOD_DAY_COUNT = 90;

const collectionMetricsSchema = z.object({
  period: reportPeriodSchema,
  sales: z.int(),
  unconvertedSales: sumsSchema,
  /** At the end of the period. */
  receivable: z.int(),
  unconvertedReceivable: sumsSchema,
  /** What was settled in the period, less reversals. Never below zero. */
  settled: z.int(),
  /** `settled`, and what is overdue at the end of the period. */
  collectible: z.int(),
  /** Null without sales in the period. */
  daysSalesOutstanding: z.int().nullable(),
  /** `settled` as a percentage of `collectible`. Null when nothing was collectible. */
  effectivenessIndex: z.int().nullable(),
});
type CollectionMetrics = z.infer<typeof collectionMetricsSchema>;

export const collectionsReportSchema = z.object({
  current: collectionMetricsSchema,
  previous: collectionMetricsSchema,
});
export type CollectionsReport = z.infer<typeof collectionsReportSchema>;

export interface MonthlyDaysToPay {
  month: CalendarMonth;
  invoiceCount: number;
  /** The mean days from invoice to payment, over the invoices paid in `month`. Null without any. */
  daysToPay: number | null;
}

/** Returns at most 12 months, oldest first, that end with the latest month in which an invoice was paid. */
export function listMonthlyDaysToPay({ paidCountByMonth, daysToPayByMonth }: Totals): MonthlyDaysToPay[] {
  const paidMonths = Object.keys(paidCountByMonth).sort();
  const firstMonth = paidMonths.at(0);
  const lastMonth = paidMonths.at(-1);
  if (!firstMonth || !lastMonth) return [];

  return listMonthsUpTo(lastMonth, 12)
    .filter((month) => month >= firstMonth)
    .map((month) => {
      const invoiceCount = paidCountByMonth[month] ?? 0;
      const daysToPay = invoiceCount > 0 ? Math.round((daysToPayByMonth[month] ?? 0) / invoiceCount) : null;
      return { month, invoiceCount, daysToPay };
    });
}

export async function readCollectionsReport(context: ReportContext): Promise<CollectionsReport> {
  const { baseCurrency, today } = context;
  const bothPeriods = getTrailingPeriod(today, 2 * COLLECTION_PERIOD_DAY_COUNT);
  const [invoiceRecords, creditNotes] = await Promise.all([
    readInvoiceRecordsAfter(context, addDays(bothPeriods.startDate, -1)),
    readRecordsOfKind(context, 'payments', 'CreditNote', bothPeriods),
  ]);
  const records = { ...invoiceRecords, creditNotes };
  return {
    current: computeMetrics(records, today, baseCurrency),
    previous: computeMetrics(records, addDays(today, -COLLECTION_PERIOD_DAY_COUNT), baseCurrency),
  };
}

export async function readPaidRecords(context: ReportContext, period: ReportPeriod): Promise<ReportRecord[]> {
  const history = await readPaymentHistory(context, period.startDate, period.endDate);
  return history.map((invoice) => ({
    ...toReportRecord(invoice, context.baseCurrency),
    date: invoice.paidDate,
    daysToPay: getDaysToPay(invoice),
  }));
}

function computeMetrics(
  records: InvoiceRecords & { creditNotes: Payment[] },
  endDate: CalendarDate,
  baseCurrency: string,
): CollectionMetrics {
  const period = getTrailingPeriod(endDate, COLLECTION_PERIOD_DAY_COUNT);
  const getBalanceAsOf = (date: CalendarDate): AgedBalance => ageInvoices(getOpenInvoicesAsOf(records, date), date);
  const opening = getBalanceAsOf(addDays(period.startDate, -1));
  const closing = getBalanceAsOf(endDate);

  const invoices = records.invoices.filter(({ date }) => isInPeriod(date, period));
  const creditNotes = records.creditNotes.filter(({ date }) => isInPeriod(date, period));
  const salesByCurrency = sumRecords([
    ...invoices.filter(({ kind }) => kind === 'Sale').map((sale) => toReportRecord(sale, baseCurrency)),
    ...creditNotes.map((creditNote) => toReportRecord(creditNote, baseCurrency, -1)),
  ]);
  const sales = toBaseTotal(salesByCurrency, baseCurrency);

  // A Reversal is no new debt: it takes back a settlement, which may be one of an earlier period.
  const invoiced = sumBy(invoices, ({ kind, amountBase }) => (kind === 'Reversal' ? 0 : (amountBase ?? 0)));
  const settled = Math.max(opening.amount + invoiced - closing.amount, 0);
  const collectible = settled + closing.amount - closing.buckets.notDue;
  return {
    period,
    sales: sales.amount,
    unconvertedSales: sales.unconverted,
    receivable: closing.amount,
    unconvertedReceivable: closing.unconverted,
    settled,
    collectible,
    daysSalesOutstanding:
      sales.amount > 0 ? Math.round((closing.amount / sales.amount) * COLLECTION_PERIOD_DAY_COUNT) : null,
    effectivenessIndex: collectible > 0 ? Math.round((100 * settled) / collectible) : null,
  };
}
