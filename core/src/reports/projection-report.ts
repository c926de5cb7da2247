import { keyBy } from 'es-toolkit';

import { getProjectedWeekIndex, projectInvoice, PROJECTION_DAY_COUNT } from '../accounts/projection';
import { addDays, type CalendarDate } from '../dates/calendar-date';
import { getCollectionPath } from '../storage/paths';
import type { ReportPeriod } from './periods';
import { readOpenInvoices } from './read-records';
import type { ReportContext } from './report-context';
import { toReportRecord, type ReportRecord } from './report-record';

/** The last week has 6 days. */
export function getProjectedWeekPeriod(weekIndex: number, today: CalendarDate): ReportPeriod {
  const endOffset = Math.min(7 * weekIndex + 6, PROJECTION_DAY_COUNT - 1);
  return { startDate: addDays(today, 7 * weekIndex), endDate: addDays(today, endOffset) };
}

/** Reads the invoices projected in the week at `weekIndex`, or in any week when it is null. */
export async function readProjectedRecords(context: ReportContext, weekIndex: number | null): Promise<ReportRecord[]> {
  const [invoices, scores] = await Promise.all([
    readOpenInvoices(context),
    context.reader.listDocuments({ path: getCollectionPath(context.companyId, 'customerScores') }),
  ]);
  const scoresByCustomerId = keyBy(scores, ({ customerId }) => customerId);

  return invoices.flatMap((invoice) => {
    const score = scoresByCustomerId[invoice.customerId];
    if (!score || invoice.balanceBase === null) return [];
    const projection = projectInvoice(invoice, score);
    const projectedIndex = getProjectedWeekIndex(projection.date, context.today);
    const isIncluded = weekIndex === null ? projectedIndex !== null : projectedIndex === weekIndex;
    return isIncluded ? [{ ...toReportRecord(invoice, context.baseCurrency), ...projection }] : [];
  });
}
