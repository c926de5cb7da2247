import { partition } from 'es-toolkit';

import { listBalanceChanges } from '../bookkeeping/running-balance';
import type { Allocation } from '../entities/allocation';
import type { LedgerEntry } from '../entities/ledger-entry';
import { getCollectionPath } from '../storage/paths';
import type { ReportContext } from './report-context';

/** Converts foreign entries as the customer's own screen does. A foreign payment gives one entry for each allocation. */
export async function convertEntries(context: ReportContext, entries: LedgerEntry[]): Promise<LedgerEntry[]> {
  const [baseEntries, foreignEntries] = partition(entries, ({ currency }) => currency === context.baseCurrency);
  const convertedEntries = await Promise.all(
    foreignEntries.map(async (entry) => {
      const allocations = entry.credit > 0 ? await readAllocations(context, entry.id) : [];
      return listBalanceChanges(entry, allocations, context).map(([currency, amount]) => ({
        ...entry,
        currency,
        debit: Math.max(amount, 0),
        credit: Math.max(-amount, 0),
      }));
    }),
  );
  return [...baseEntries, ...convertedEntries.flat()];
}

function readAllocations({ reader, companyId }: ReportContext, paymentId: string): Promise<Allocation[]> {
  const path = getCollectionPath(companyId, 'allocations');
  return reader.listDocuments({ path, filters: [['paymentId', '==', paymentId]], orderBy: [['date', 'asc']] });
}
