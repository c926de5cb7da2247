import { partition } from 'es-toolkit';

import { getCurrentBalances } from '../accounts/overview';
import { addToSums } from '../accounts/totals';
import { listBalanceChanges } from '../bookkeeping/running-balance';
import type { Allocation } from '../entities/allocation';
import type { Customer } from '../entities/customer';
import type { LedgerEntry } from '../entities/ledger-entry';
import type { Sums } from '../entities/summary';
import { getCollectionPath } from '../storage/paths';
import type { ReportPeriod } from './periods';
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

/** Counts back from the current balance, so the result equals the books even when their oldest entries are not synced. */
export function getPeriodBalances(
  { customer, convertedEntries }: { customer: Customer; convertedEntries: LedgerEntry[] },
  period: ReportPeriod | null,
  baseCurrency: string,
): { opening: Sums; closing: Sums } {
  function getBalancesWithout(entries: LedgerEntry[]): Sums {
    const balances = getCurrentBalances(customer, baseCurrency);
    for (const { currency, debit, credit } of entries) addToSums(balances, currency, credit - debit);
    return { [baseCurrency]: 0, ...balances };
  }

  return {
    opening: getBalancesWithout(convertedEntries.filter(({ date }) => !period || date >= period.startDate)),
    closing: getBalancesWithout(convertedEntries.filter(({ date }) => period && date > period.endDate)),
  };
}

function readAllocations({ reader, companyId }: ReportContext, paymentId: string): Promise<Allocation[]> {
  const path = getCollectionPath(companyId, 'allocations');
  return reader.listDocuments({ path, filters: [['paymentId', '==', paymentId]], orderBy: [['date', 'asc']] });
}
