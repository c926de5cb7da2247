import { keyBy } from 'es-toolkit';

import { getProjectedWeekIndex, projectInvoice } from '../accounts/projection';
import { getCollectionPath } from '../storage/paths';
import { readOpenInvoices } from './read-records';
import type { ReportContext } from './report-context';
import { toReportRecord, type ReportRecord } from './report-record';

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
