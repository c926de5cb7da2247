import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { getDaysToPay } from '../accounts/score';
import { addDays, type CalendarDate, type CalendarMonth } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import type { Totals } from '../entities/summary';
import type { Amount } from '../money/amounts';
import { ageInvoices, type AgedBalance } from './ageing-report';
import { getOpenItemsAsOf } from './open-items';
import { getTrailingPeriod, isInPeriod, listMonthsUpTo, reportPeriodSchema, type ReportPeriod } from './periods';
import { readHistoryAfter, readRecordsAfter, type AccountRecords } from './read-records';
import type { ReportContext } from './report-context';
import { toReportRecord, type ReportRecord } from './report-record';

export const COLLECTION_PERIOD_DAY_COUNT = 90;

const collectionMetricsSchema = z.object({
  period: reportPeriodSchema,
  sales: z.int(),
  /** At the end of the period. */
  receivable: z.int(),
  /** The opening receivable and the period's invoices, less what is open and not yet due at its end. */
  collectible: z.int(),
  /** The part of `collectible` that was settled in the period. */
  settled: z.int(),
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
  const { today } = context;
  const records = await readRecordsAfter(context, addDays(today, -2 * COLLECTION_PERIOD_DAY_COUNT));
  return {
    current: computeMetrics(records, today),
    previous: computeMetrics(records, addDays(today, -COLLECTION_PERIOD_DAY_COUNT)),
  };
}

export async function readPaidRecords(context: ReportContext, period: ReportPeriod): Promise<ReportRecord[]> {
  const { history } = await readHistoryAfter(context, addDays(period.startDate, -1));
  return history
    .filter(({ paidDate }) => isInPeriod(paidDate, period))
    .map((invoice) => ({
      ...toReportRecord(invoice, context.baseCurrency),
      date: invoice.paidDate,
      daysToPay: getDaysToPay(invoice),
    }));
}

function computeMetrics(records: AccountRecords, endDate: CalendarDate): CollectionMetrics {
  const period = getTrailingPeriod(endDate, COLLECTION_PERIOD_DAY_COUNT);
  const getBalanceAsOf = (date: CalendarDate): AgedBalance =>
    ageInvoices(getOpenItemsAsOf(records, date).invoices, date);
  const opening = getBalanceAsOf(addDays(period.startDate, -1));
  const closing = getBalanceAsOf(endDate);

  const invoices = records.invoices.filter(({ date }) => isInPeriod(date, period));
  const creditNotes = records.payments.filter(({ kind, date }) => kind === 'CreditNote' && isInPeriod(date, period));
  const sales = sumBaseAmounts(invoices.filter(({ kind }) => kind === 'Sale')) - sumBaseAmounts(creditNotes);
  const collectible = opening.amount + sumBaseAmounts(invoices) - closing.buckets.notDue;
  const settled = opening.amount + sumBaseAmounts(invoices) - closing.amount;
  return {
    period,
    sales,
    receivable: closing.amount,
    collectible,
    settled,
    daysSalesOutstanding: sales > 0 ? Math.round((closing.amount / sales) * COLLECTION_PERIOD_DAY_COUNT) : null,
    effectivenessIndex: collectible > 0 ? Math.round((100 * settled) / collectible) : null,
  };
}

function sumBaseAmounts(records: (Invoice | Payment)[]): Amount {
  return sumBy(records, ({ amountBase }) => amountBase ?? 0);
}
