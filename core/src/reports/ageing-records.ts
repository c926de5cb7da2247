import { AGEING_RANGES, type AgeingBucket } from '../accounts/ageing';
import { addDays, type CalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import type { Filter } from '../storage/query';
import { isInBucket } from './ageing-report';
import { getOpenInvoicesAsOf, readCustomerInvoiceRecords, readInvoiceRecordsAfter } from './past-balances';
import { readCustomer, readOpenInvoices } from './read-records';
import type { ReportContext } from './report-context';
import { toBalanceRecord, type ReportRecord } from './report-record';

/** An absent field does not narrow the invoices. */
interface AgeingScope {
  bucket?: AgeingBucket | null;
  customerId?: string | null;
}

/** Reads the invoices behind a figure of the ageing report. A null `asOfDate` gives the current ones. */
export async function readAgeingRecords(
  context: ReportContext,
  scope: AgeingScope,
  asOfDate: CalendarDate | null,
): Promise<ReportRecord[]> {
  if (scope.customerId) await readCustomer(context, scope.customerId);
  const invoices = await (asOfDate ? readPastInvoices(context, scope, asOfDate) : readCurrentInvoices(context, scope));
  return invoices.map((invoice) => toBalanceRecord(invoice, context.baseCurrency));
}

function readCurrentInvoices(context: ReportContext, { bucket, customerId }: AgeingScope): Promise<Invoice[]> {
  const filters: Filter<Invoice>[] = [];
  if (customerId) filters.push(['customerId', '==', customerId]);
  if (bucket) {
    const { minDaysLate, maxDaysLate } = AGEING_RANGES[bucket];
    if (Number.isFinite(minDaysLate)) filters.push(['dueDate', '<=', addDays(context.today, -minDaysLate)]);
    if (Number.isFinite(maxDaysLate)) filters.push(['dueDate', '>=', addDays(context.today, -maxDaysLate)]);
  }
  return readOpenInvoices(context, filters);
}

async function readPastInvoices(
  context: ReportContext,
  { bucket, customerId }: AgeingScope,
  asOfDate: CalendarDate,
): Promise<Invoice[]> {
  const records = customerId
    ? await readCustomerInvoiceRecords(context, customerId)
    : await readInvoiceRecordsAfter(context, asOfDate);
  return getOpenInvoicesAsOf(records, asOfDate).filter((invoice) => !bucket || isInBucket(invoice, bucket, asOfDate));
}
