import {
  AGEING_BUCKETS,
  formatMoneyList,
  getCurrencyPrefix,
  getSharePercent,
  getTurnover,
  PAID_AFTER_REMINDER_DAY_COUNT,
  reminderTallySchema,
  toBaseTotal,
  toDecimal,
  type AgeingReport,
  type CalendarMonth,
  type CollectionsReport,
  type CustomerHealth,
  type ForecastReport,
  type LedgerExport,
  type MonthlyDaysToPay,
  type ProjectedWeek,
  type RemindersReport,
  type ReportRecord,
  type Sums,
  type Totals,
} from '@chukta/core';
import { sumBy } from 'es-toolkit';

import { i18n } from '@/locales/i18n';

import type { CsvRows } from './csv';
import { describeBucket, describeRecordKind, formatMonth } from './labels';

const { t } = i18n;

function addCurrency(names: string[], currency: string): string[] {
  return names.map((name) => t('reports.columns.inCurrency', { name, currency: getCurrencyPrefix(currency).trim() }));
}

export function tabulateSales(totals: Totals, months: CalendarMonth[], currency: string): CsvRows {
  const amountHeadings = addCurrency([t('reports.sales.sales'), t('reports.sales.collected')], currency);
  const unconvertedHeadings = [t('reports.columns.unconvertedSales'), t('reports.columns.unconvertedCollected')];
  const rows = months.map((month) => {
    const { sales, collected } = getTurnover(totals, [month]);
    const unconverted = [sales.unconverted, collected.unconverted].map(formatMoneyList);
    return [formatMonth(month), toDecimal(sales.amount), toDecimal(collected.amount), ...unconverted];
  });
  return [[t('reports.columns.month'), ...amountHeadings, ...unconvertedHeadings], ...rows];
}

export function tabulateAgeing({ total, rows }: AgeingReport, currency: string): CsvRows {
  const amountHeadings = addCurrency([...AGEING_BUCKETS.map(describeBucket), t('reports.columns.total')], currency);
  return [
    [t('reports.ledger.customer'), ...amountHeadings, t('common.notConverted')],
    ...[...rows, { ...total, name: t('reports.columns.total') }].map(({ name, buckets, amount, unconverted }) => {
      const amounts = [...AGEING_BUCKETS.map((bucket) => buckets[bucket]), amount];
      return [name, ...amounts.map(toDecimal), formatMoneyList(unconverted)];
    }),
  ];
}

export function tabulateLedger({ rows, balances }: LedgerExport): CsvRows {
  const tabulateBalance = (name: string, sums: Sums = {}): CsvRows =>
    Object.entries(sums).map(([currency, balance]) => {
      const amounts = [Math.max(balance, 0), Math.max(-balance, 0)];
      return [null, null, null, name, ...amounts.map(toDecimal), currency];
    });
  const textHeadings = [t('reports.ledger.customer'), t('reports.ledger.voucherType'), t('reports.columns.narration')];
  const amountHeadings = [t('reports.ledger.debit'), t('reports.ledger.credit'), t('reports.columns.currency')];
  return [
    [t('reports.columns.date'), ...textHeadings, ...amountHeadings],
    ...tabulateBalance(t('reports.ledger.opening'), balances?.opening),
    ...rows.map(({ date, customerName, voucherType, narration, debit, credit, currency }) => {
      return [date, customerName, voucherType, narration, toDecimal(debit), toDecimal(credit), currency];
    }),
    ...tabulateBalance(t('reports.ledger.closing'), balances?.closing),
  ];
}

export function tabulateProjection(weeks: ProjectedWeek[], currency: string): CsvRows {
  const amountHeadings = addCurrency([t('reports.columns.projected'), t('reports.columns.expectedEarlier')], currency);
  return [
    [t('reports.columns.weekStart'), ...amountHeadings],
    ...weeks.map(({ startDate, amount, lateAmount }) => [startDate, toDecimal(amount), toDecimal(lateAmount)]),
  ];
}

/** A forecast by due dates has no range. */
export function tabulateForecast({ method, days }: ForecastReport, currency: string): CsvRows {
  const amountNames = [t('reports.columns.expectedSoFar'), t('reports.columns.low'), t('reports.columns.high')];
  const rows = [
    [t('reports.columns.date'), ...addCurrency(amountNames, currency)],
    ...days.map((day) => [day.date, ...[day.amount, day.lowAmount, day.highAmount].map(toDecimal)]),
  ];
  return method === 'history' ? rows : rows.map((row) => row.slice(0, 2));
}

export function tabulateHealth(customers: CustomerHealth[], currency: string): CsvRows {
  const receivable = sumBy(customers, ({ balance }) => balance);
  const balanceHeadings = [...addCurrency([t('reports.columns.balance')], currency), t('reports.columns.share')];
  const trendHeadings = [t('reports.columns.recentDaysLate'), t('reports.columns.slowdown')];
  return [
    [t('reports.ledger.customer'), t('reports.columns.grade'), ...balanceHeadings, ...trendHeadings],
    ...customers.map(({ name, grade, balance, recentDaysLate, slowdownDays }) => {
      return [name, grade, toDecimal(balance), getSharePercent(balance, receivable), recentDaysLate, slowdownDays];
    }),
  ];
}

export function tabulateDaysToPay(months: MonthlyDaysToPay[]): CsvRows {
  return [
    [t('reports.columns.month'), t('reports.records.titles.paid'), t('reports.collections.daysToPay')],
    ...months.map(({ month, invoiceCount, daysToPay }) => [formatMonth(month), invoiceCount, daysToPay]),
  ];
}

export function tabulateCollectionMetrics({ previous, current }: CollectionsReport, currency: string): CsvRows {
  const periodHeadings = [t('reports.ledger.startDate'), t('reports.ledger.endDate')];
  const dsoHeadings = addCurrency([t('reports.sales.sales'), t('reports.columns.balance')], currency);
  const indexHeadings = addCurrency([t('reports.columns.collectible'), t('reports.columns.settled')], currency);
  const metricHeadings = [t('reports.collections.dso'), t('reports.collections.effectiveness')];
  return [
    [...periodHeadings, ...dsoHeadings, ...indexHeadings, ...metricHeadings],
    ...[previous, current].map(({ period, daysSalesOutstanding, effectivenessIndex, ...metrics }) => {
      const amounts = [metrics.sales, metrics.receivable, metrics.collectible, metrics.settled].map(toDecimal);
      return [period.startDate, period.endDate, ...amounts, daysSalesOutstanding, effectivenessIndex];
    }),
  ];
}

export function tabulateReminders({ channels }: RemindersReport, currency: string): CsvRows {
  const countHeadings = reminderTallySchema.options.map((tally) => t(`reports.reminders.tallies.${tally}`));
  const paidName = t('reports.reminders.paidAfter', { count: PAID_AFTER_REMINDER_DAY_COUNT });
  return [
    [t('reports.columns.type'), ...countHeadings, ...addCurrency([paidName], currency), t('common.notConverted')],
    ...channels.map(({ channel, sent, delivered, failed, paidByCurrency }) => {
      const { amount, unconverted } = toBaseTotal(paidByCurrency, currency);
      const name = t(`reminders.channels.${channel}`);
      return [name, sent, delivered, failed, toDecimal(amount), formatMoneyList(unconverted)];
    }),
  ];
}

export function tabulateRecords(records: ReportRecord[]): CsvRows {
  const textHeadings = [t('reports.ledger.customer'), t('reports.columns.type'), t('reports.columns.reference')];
  return [
    [t('reports.columns.date'), ...textHeadings, t('reports.columns.amount'), t('reports.columns.currency')],
    ...records.map(({ date, customerName, kind, reference, amount, currency }) => {
      const amountCells = amount === null ? [null, null] : [toDecimal(amount), currency];
      return [date, customerName, describeRecordKind(kind), reference, ...amountCells];
    }),
  ];
}
