import { mapValues, pickBy, sumBy, uniq } from 'es-toolkit';

import { getMonth, type CalendarDate, type CalendarMonth } from '../dates/calendar-date';
import type { Sums, Totals } from '../entities/summary';
import type { BaseTotal } from './currency-sums';
import { getYearStartMonth, listMonthsUpTo, shiftMonth, type ReportPeriod, type YearType } from './periods';
import { readRecordsOfKind } from './read-records';
import type { ReportContext } from './report-context';
import { toReportRecord, type ReportRecord } from './report-record';

/** Sales are Sale invoices less credit notes; collections are receipts less reversals. */
const TURNOVER_TERMS = {
  sales: { invoiceKind: 'Sale', invoiceSign: 1, paymentKind: 'CreditNote', paymentSign: -1 },
  collected: { invoiceKind: 'Reversal', invoiceSign: -1, paymentKind: 'Receipt', paymentSign: 1 },
} as const;

export interface Turnover {
  sales: BaseTotal;
  collected: BaseTotal;
}

export function getTurnover(totals: Totals, months: CalendarMonth[]): Turnover {
  const sumMonths = (sumsByMonth: Sums): number => sumBy(months, (month) => sumsByMonth[month] ?? 0);
  const sumUnconverted = (sums: Record<string, Sums>): Sums =>
    pickBy(mapValues(sums, sumMonths), (amount) => amount !== 0) as Sums;
  return {
    sales: { amount: sumMonths(totals.salesByMonth), unconverted: sumUnconverted(totals.unconvertedSales) },
    collected: {
      amount: sumMonths(totals.collectedByMonth),
      unconverted: sumUnconverted(totals.unconvertedCollections),
    },
  };
}

/** Returns the first month of each year that has sales or collections, the latest first. */
export function listTurnoverYears(totals: Totals, yearType: YearType): CalendarMonth[] {
  const startMonths = listTurnoverMonths(totals).map((month) => getYearStartMonth(month, yearType));
  return uniq(startMonths).sort().reverse();
}

/** Returns the months of the year from `startMonth`, without the future ones that have no turnover. */
export function listYearMonths(totals: Totals, startMonth: CalendarMonth, today: CalendarDate): CalendarMonth[] {
  const turnoverMonths = listTurnoverMonths(totals);
  return listMonthsUpTo(shiftMonth(startMonth, 11), 12).filter(
    (month) => month <= getMonth(today) || turnoverMonths.includes(month),
  );
}

/** Returns the 6 months up to the latest finished one with turnover, or else up to the first one with turnover. */
export function listRecentSalesMonths(totals: Totals, today: CalendarDate): CalendarMonth[] {
  const months = listTurnoverMonths(totals).sort();
  const lastMonth = months.filter((month) => month < getMonth(today)).at(-1) ?? months[0];
  return lastMonth ? listMonthsUpTo(lastMonth, 6) : [];
}

/** Returns the percent change in sales from the month before `month`, or null when that month had none. */
export function getSalesChangePercent({ salesByMonth }: Totals, month: CalendarMonth): number | null {
  const previousSales = salesByMonth[shiftMonth(month, -1)] ?? 0;
  return previousSales > 0 ? Math.round((100 * (salesByMonth[month] ?? 0)) / previousSales) - 100 : null;
}

export async function readTurnoverRecords(
  context: ReportContext,
  type: keyof Turnover,
  period: ReportPeriod,
): Promise<ReportRecord[]> {
  const { baseCurrency } = context;
  const { invoiceKind, invoiceSign, paymentKind, paymentSign } = TURNOVER_TERMS[type];
  const [invoices, payments] = await Promise.all([
    readRecordsOfKind(context, 'invoices', invoiceKind, period),
    readRecordsOfKind(context, 'payments', paymentKind, period),
  ]);
  return [
    ...invoices.filter(({ isVoid }) => !isVoid).map((invoice) => toReportRecord(invoice, baseCurrency, invoiceSign)),
    ...payments.map((payment) => toReportRecord(payment, baseCurrency, paymentSign)),
  ];
}

function listTurnoverMonths(totals: Totals): CalendarMonth[] {
  const unconvertedSums = [...Object.values(totals.unconvertedSales), ...Object.values(totals.unconvertedCollections)];
  return [totals.salesByMonth, totals.collectedByMonth, ...unconvertedSums].flatMap((sums) => Object.keys(sums));
}
