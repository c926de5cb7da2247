import { groupBy, memoize, range } from 'es-toolkit';

import { addDays, type CalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import type { Amount } from '../money/amounts';
import { toDayNumber, type DayNumber } from './day-number';
import { fitCompanyHazard, fitCustomerHazard, type Hazard, type Observation } from './hazard';
import { getLikelyRange, type LikelyRange } from './likely-range';

export const FORECAST_DAY_COUNT = 91;
export const FORECAST_HISTORY_DAY_COUNT = 365;
/** With less history than this, the forecast uses due dates. */
export const MIN_FORECAST_HISTORY = { dayCount: 30, paidInvoiceCount: 20 };

export type ForecastInvoice = Pick<
  Invoice,
  'customerId' | 'date' | 'dueDate' | 'paidDate' | 'amountBase' | 'balanceBase'
>;

export interface InvoiceForecast<T> {
  invoice: T;
  balance: Amount;
  /** For each day from tomorrow, the probability that the invoice is paid by the end of it. */
  paidProbabilities: number[];
}

export interface CashFlowForecast<T> {
  method: 'history' | 'dueDates';
  /** The expected receipts of each day from tomorrow. */
  dailyAmounts: Amount[];
  /** For each day from tomorrow, the expected receipts up to the end of it. */
  cumulativeRanges: LikelyRange[];
  invoiceForecasts: InvoiceForecast<T>[];
}

/** Forecasts the receipts from the converted invoices issued by `today`. docs/reports.md describes the method. */
export function forecastCashFlow<T extends ForecastInvoice>(invoices: T[], today: CalendarDate): CashFlowForecast<T> {
  const historyStartDate = addDays(today, 1 - FORECAST_HISTORY_DAY_COUNT);
  const recentInvoices = invoices
    .filter(({ date, amountBase }) => date <= today && Boolean(amountBase))
    .filter(({ paidDate }) => paidDate === null || paidDate >= historyStartDate);
  const method = hasEnoughHistory(recentInvoices, today) ? 'history' : 'dueDates';
  const getHazard = method === 'history' ? fitHazards(recentInvoices, today) : () => getDueDateHazard;

  const invoiceForecasts = recentInvoices
    .filter(({ paidDate }) => paidDate === null)
    .map((invoice) => forecastInvoice(invoice, getHazard(invoice.customerId), today));
  const cumulativeRanges = listCumulativeRanges(invoiceForecasts);
  const dailyAmounts = cumulativeRanges.map(({ amount }, index) => amount - (cumulativeRanges[index - 1]?.amount ?? 0));
  return { method, dailyAmounts, cumulativeRanges, invoiceForecasts };
}

function hasEnoughHistory(invoices: ForecastInvoice[], today: CalendarDate): boolean {
  const paidDates = invoices.flatMap(({ paidDate }) => (paidDate !== null && paidDate <= today ? [paidDate] : []));
  const latestFirstDate = addDays(today, -MIN_FORECAST_HISTORY.dayCount);
  return paidDates.length >= MIN_FORECAST_HISTORY.paidInvoiceCount && paidDates.some((date) => date <= latestFirstDate);
}

/** Each invoice is paid on its due date, and an overdue one at once. */
function getDueDateHazard(day: DayNumber, dueDay: DayNumber): number {
  return day >= dueDay ? 1 : 0;
}

function fitHazards(invoices: ForecastInvoice[], today: CalendarDate): (customerId: string) => Hazard {
  const observations = invoices.map((invoice) => ({
    customerId: invoice.customerId,
    ...observeInvoice(invoice, today),
  }));
  const observationsByCustomerId = groupBy(observations, ({ customerId }) => customerId);
  const companyHazard = fitCompanyHazard(observations);
  return memoize((customerId: string) => fitCustomerHazard(observationsByCustomerId[customerId] ?? [], companyHazard));
}

function observeInvoice({ date, dueDate, paidDate, amountBase }: ForecastInvoice, today: CalendarDate): Observation {
  // A post-dated cheque gives an invoice a `paidDate` that has not come yet.
  const isPaid = paidDate !== null && paidDate <= today;
  return {
    amount: amountBase ?? 0,
    dueDay: toDayNumber(dueDate),
    firstDay: Math.max(toDayNumber(date), toDayNumber(today) - FORECAST_HISTORY_DAY_COUNT) + 1,
    lastDay: toDayNumber(isPaid ? paidDate : today),
    isPaid,
  };
}

function forecastInvoice<T extends ForecastInvoice>(
  invoice: T,
  hazard: Hazard,
  today: CalendarDate,
): InvoiceForecast<T> {
  const firstDay = toDayNumber(today) + 1;
  const dueDay = toDayNumber(invoice.dueDate);
  const paidProbabilities = [];
  let survival = 1;
  for (const day of range(firstDay, firstDay + FORECAST_DAY_COUNT)) {
    survival *= 1 - hazard(day, dueDay);
    paidProbabilities.push(1 - survival);
  }
  return { invoice, balance: invoice.balanceBase ?? 0, paidProbabilities };
}

function listCumulativeRanges(forecasts: InvoiceForecast<ForecastInvoice>[]): LikelyRange[] {
  const customerGroups = Object.values(groupBy(forecasts, ({ invoice }) => invoice.customerId));
  return range(FORECAST_DAY_COUNT).map((dayIndex) =>
    getLikelyRange(
      customerGroups.map((group) =>
        group.map(({ balance, paidProbabilities }) => ({ balance, probability: paidProbabilities[dayIndex] ?? 0 })),
      ),
    ),
  );
}
