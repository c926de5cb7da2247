import { groupBy, mapValues, orderBy, sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { AGEING_BUCKETS, AGEING_RANGES, getDaysLate, isInRange, type AgeingBucket } from '../accounts/ageing';
import { getOverview, sumValues } from '../accounts/overview';
import type { CalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import { sumsSchema, type Totals } from '../entities/summary';
import { prorateAmount } from '../money/amounts';
import { sumAmountsByCurrency } from './currency-sums';
import { readOpenItems } from './open-items';
import type { ReportContext } from './report-context';

const agedBalanceSchema = z.object({
  /** The sum of `buckets`, in the base currency. */
  amount: z.int(),
  buckets: z.record(z.enum(AGEING_BUCKETS), z.int()),
  unconverted: sumsSchema,
});
export type AgedBalance = z.infer<typeof agedBalanceSchema>;

const customerAgeingSchema = agedBalanceSchema.extend({ id: z.string(), name: z.string() });
export type CustomerAgeing = z.infer<typeof customerAgeingSchema>;

export const ageingReportSchema = z.object({
  total: agedBalanceSchema.extend({ unallocated: z.int() }),
  /** The customers who owe, the largest balance first. */
  rows: z.array(customerAgeingSchema),
});
export type AgeingReport = z.infer<typeof ageingReportSchema>;

/** Returns the current ageing of a company or a customer from its totals. */
export function getAgedBalance(totals: Totals, today: CalendarDate): AgedBalance {
  const { receivable, ageing } = getOverview(totals, today);
  return { amount: receivable.amount, buckets: ageing, unconverted: receivable.unconverted };
}

export function isInBucket(invoice: Invoice, bucket: AgeingBucket, date: CalendarDate): boolean {
  return isInRange(getDaysLate(invoice, date), AGEING_RANGES[bucket]);
}

export function ageInvoices(invoices: Invoice[], date: CalendarDate): AgedBalance {
  const buckets = mapValues(AGEING_RANGES, (_range, bucket) =>
    sumBy(invoices, (invoice) => (isInBucket(invoice, bucket, date) ? (invoice.balanceBase ?? 0) : 0)),
  );
  const unconvertedInvoices = invoices.filter(({ balanceBase }) => balanceBase === null);
  const unconverted = sumAmountsByCurrency(unconvertedInvoices, ({ balance }) => balance);
  return { amount: sumValues(buckets), buckets, unconverted };
}

export async function readAgeingReport(context: ReportContext, asOfDate: CalendarDate | null): Promise<AgeingReport> {
  const date = asOfDate ?? context.today;
  const { invoices, payments } = await readOpenItems(context, asOfDate);
  const invoicesByCustomerId = groupBy(invoices, ({ customerId }) => customerId);
  const rows = uniqBy(invoices, ({ customerId }) => customerId).map(({ customerId, customerName }) => ({
    id: customerId,
    name: customerName,
    ...ageInvoices(invoicesByCustomerId[customerId] ?? [], date),
  }));
  const unallocated = sumBy(payments, (payment) =>
    prorateAmount(payment.amountBase ?? 0, payment.unallocated, payment.amount),
  );
  return {
    total: { ...ageInvoices(invoices, date), unallocated },
    rows: orderBy(rows, ['amount', 'id'], ['desc', 'desc']),
  };
}
