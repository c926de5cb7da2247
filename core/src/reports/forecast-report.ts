import { differenceBy, orderBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { addDays, calendarDateSchema, type CalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import { sumsSchema } from '../entities/summary';
import {
  FORECAST_HISTORY_DAY_COUNT,
  forecastCashFlow,
  type CashFlowForecast,
  type InvoiceForecast,
} from '../forecast/forecast-cash-flow';
import { getExpectedAmount } from '../forecast/likely-range';
import { ageInvoices } from './ageing-report';
import { readOpenInvoices, readPaymentHistory } from './read-records';
import type { ReportContext } from './report-context';
import { toBalanceRecord, toReportRecord, type ReportRecord } from './report-record';

const HORIZON_DAY_COUNTS = [30, 60, 90];
const LARGEST_PAYMENT_COUNT = 5;

const expectedPaymentSchema = z.object({
  invoiceId: z.string(),
  customerName: z.string(),
  balance: z.int(),
  /** The probability of payment within the horizon. */
  probability: z.number(),
  /** The median date of payment, given that it comes within the horizon. */
  date: calendarDateSchema,
});
type ExpectedPayment = z.infer<typeof expectedPaymentSchema>;

const forecastHorizonSchema = z.object({
  dayCount: z.int(),
  endDate: calendarDateSchema,
  /** Ordered by balance × probability. */
  largestPayments: z.array(expectedPaymentSchema),
});
export type ForecastHorizon = z.infer<typeof forecastHorizonSchema>;

/** The expected receipts from tomorrow up to `date`, their 80% range, and the open balance that is due by then. */
const forecastDaySchema = z.object({
  date: calendarDateSchema,
  amount: z.int(),
  lowAmount: z.int(),
  highAmount: z.int(),
  dueAmount: z.int(),
});

export const forecastReportSchema = z.object({
  method: z.enum(['history', 'dueDates']),
  invoiceCount: z.int(),
  days: z.array(forecastDaySchema),
  horizons: z.array(forecastHorizonSchema),
  /** Open balances that the forecast leaves out, by currency. */
  unconverted: sumsSchema,
});
export type ForecastReport = z.infer<typeof forecastReportSchema>;

export async function readForecastReport(context: ReportContext): Promise<ForecastReport> {
  const { today } = context;
  const { method, cumulativeRanges, invoiceForecasts, openInvoices } = await readForecast(context);
  return {
    method,
    invoiceCount: invoiceForecasts.length,
    days: cumulativeRanges.map((range, index) => {
      const date = addDays(today, index + 1);
      const dueAmount = sumBy(invoiceForecasts, ({ invoice, balance }) => (invoice.dueDate <= date ? balance : 0));
      return { date, ...range, dueAmount };
    }),
    horizons: HORIZON_DAY_COUNTS.map((dayCount) => getHorizon(invoiceForecasts, dayCount, today)),
    unconverted: ageInvoices(openInvoices, today).unconverted,
  };
}

/** Reads what each invoice adds to the forecast of the next `dayCount` days. */
export async function readForecastRecords(context: ReportContext, dayCount: number): Promise<ReportRecord[]> {
  const { invoiceForecasts } = await readForecast(context);
  return invoiceForecasts.flatMap((forecast) => {
    const payment = getExpectedPayment(forecast, dayCount, context.today);
    const amount = getExpectedAmount(payment);
    return amount > 0
      ? [{ ...toReportRecord(forecast.invoice, context.baseCurrency), date: payment.date, amount }]
      : [];
  });
}

/** Reads the invoices behind the `dueAmount` of `endDate`. */
export async function readDueRecords(context: ReportContext, endDate: CalendarDate): Promise<ReportRecord[]> {
  const { baseCurrency, today } = context;
  const invoices = await readOpenInvoices(context, [['dueDate', '<=', endDate]]);
  return invoices.filter(({ date }) => date <= today).map((invoice) => toBalanceRecord(invoice, baseCurrency));
}

/** The model learns from payment history alone, so that a credit note or a write-off is not taken for cash. */
async function readForecast(context: ReportContext): Promise<CashFlowForecast<Invoice> & { openInvoices: Invoice[] }> {
  const { today } = context;
  const [invoices, history] = await Promise.all([
    readOpenInvoices(context),
    readPaymentHistory(context, addDays(today, 1 - FORECAST_HISTORY_DAY_COUNT)),
  ]);
  // An invoice that is paid between the two queries is in both results.
  const openInvoices = differenceBy(invoices, history, ({ id }) => id);
  return { ...forecastCashFlow([...openInvoices, ...history], today), openInvoices };
}

function getHorizon(forecasts: InvoiceForecast<Invoice>[], dayCount: number, today: CalendarDate): ForecastHorizon {
  const endDate = addDays(today, dayCount);
  const payments = forecasts
    .map((forecast) => getExpectedPayment(forecast, dayCount, today))
    .filter((payment) => getExpectedAmount(payment) > 0);
  return {
    dayCount,
    endDate,
    largestPayments: orderBy(payments, [getExpectedAmount], ['desc']).slice(0, LARGEST_PAYMENT_COUNT),
  };
}

function getExpectedPayment(
  { invoice, balance, paidProbabilities }: InvoiceForecast<Invoice>,
  dayCount: number,
  today: CalendarDate,
): ExpectedPayment {
  const probability = paidProbabilities[dayCount - 1] ?? 0;
  const medianIndex = paidProbabilities.findIndex((paidProbability) => paidProbability >= probability / 2);
  const date = addDays(today, medianIndex + 1);
  return { invoiceId: invoice.id, customerName: invoice.customerName, balance, probability, date };
}
