import { z } from 'zod';

import { idSchema } from '../entities/fields';
import type { LedgerEntry } from '../entities/ledger-entry';
import { getCollectionPath } from '../storage/paths';
import type { Filter, Query } from '../storage/query';
import { reportPeriodSchema } from './periods';

/** A null field lets every entry through. */
export const ledgerFilterSchema = z.object({
  customerId: idSchema.nullable(),
  period: reportPeriodSchema.refine(({ startDate, endDate }) => startDate <= endDate, 'date-out-of-range').nullable(),
  voucherType: z.string().max(1000).nullable(),
});
export type LedgerFilter = z.infer<typeof ledgerFilterSchema>;

/** Lists ledger entries, newest first. */
export function createLedgerReportQuery(
  companyId: string,
  { customerId, period, voucherType }: Partial<LedgerFilter>,
  otherFilters: Filter<LedgerEntry>[] = [],
): Query<LedgerEntry> {
  const filters = [...otherFilters];
  if (customerId) filters.push(['customerId', '==', customerId]);
  if (voucherType) filters.push(['voucherType', '==', voucherType]);
  if (period) filters.push(['date', '>=', period.startDate], ['date', '<=', period.endDate]);
  return { path: getCollectionPath(companyId, 'ledgerEntries'), filters, orderBy: [['date', 'desc']] };
}
