import { groupBy, mapValues, orderBy, sumBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { AGEING_BUCKETS, AGEING_RANGES, getDaysLate, isInRange, type AgeingBucket } from '../accounts/ageing';
import { getOverview, sumValues } from '../accounts/overview';
import type { CalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import { sumsSchema, type Totals } from '../entities/summary';
import { DomainError } from '../errors';
import { getCollectionPath, getSingletonPath } from '../storage/paths';
import { sumAmountsByCurrency } from './currency-sums';
import { getOpenInvoicesAsOf, readInvoiceRecordsAfter, readUnallocatedAsOf } from './past-balances';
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

/** A null `asOfDate` gives the current balances, which count post-dated records as Home does. */
export async function readAgeingReport(context: ReportContext, asOfDate: CalendarDate | null): Promise<AgeingReport> {
  const { total, rows } = await (asOfDate ? readPastAgeing(context, asOfDate) : readCurrentAgeing(context));
  return { total, rows: orderBy(rows, ['amount', 'id'], ['desc', 'desc']) };
}

async function readCurrentAgeing({ reader, companyId, today }: ReportContext): Promise<AgeingReport> {
  const [summary, debtors] = await Promise.all([
    reader.getDocument(getSingletonPath(companyId, 'summary')),
    // `oldestDueDate` is null without an open invoice. A filter on `balance` would miss unconverted invoices.
    reader.listDocuments({ path: getCollectionPath(companyId, 'customers'), filters: [['oldestDueDate', '>', '']] }),
  ]);
  if (!summary) throw new DomainError('company-not-found', `company ${companyId} has no summary`);
  return {
    total: { ...getAgedBalance(summary.totals, today), unallocated: summary.totals.unallocated },
    rows: debtors.map(({ id, name, totals }) => ({ id, name, ...getAgedBalance(totals, today) })),
  };
}

async function readPastAgeing(context: ReportContext, date: CalendarDate): Promise<AgeingReport> {
  const records = await readInvoiceRecordsAfter(context, date);
  const unallocated = await readUnallocatedAsOf(context, date, records.allocations);
  const invoices = getOpenInvoicesAsOf(records, date);
  const invoicesByCustomerId = groupBy(invoices, ({ customerId }) => customerId);
  const rows = uniqBy(invoices, ({ customerId }) => customerId).map(({ customerId, customerName }) => ({
    id: customerId,
    name: customerName,
    ...ageInvoices(invoicesByCustomerId[customerId] ?? [], date),
  }));
  return { total: { ...ageInvoices(invoices, date), unallocated }, rows };
}
