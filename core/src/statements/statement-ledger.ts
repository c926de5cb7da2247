import { getCurrentBalances } from '../accounts/overview';
import { addToSums } from '../accounts/totals';
import { attachRunningBalances, listBalanceChanges, type BalancedEntry } from '../bookkeeping/running-balance';
import type { CalendarDate } from '../dates/calendar-date';
import type { LedgerEntry } from '../entities/ledger-entry';
import type { Sums } from '../entities/summary';
import { getCollectionPath, getSingletonPath } from '../storage/paths';
import { createCustomerRecordsQuery } from '../storage/queries';
import type { DocumentReader, Filter } from '../storage/query';
import type { StatementSubject } from './read-statement';

/** Older entries are part of `openingBalances`. */
const MAX_LEDGER_LINE_COUNT = 2000;

export interface StatementLedger {
  /** What the customer owed before the first of `lines`. */
  openingBalances: Sums;
  /** Oldest first. */
  lines: BalancedEntry[];
}

/** Reads the ledger from `startDate`, with the running balances that the customer's screen in the app shows. */
export async function readStatementLedger(
  reader: DocumentReader,
  { company, customer }: StatementSubject,
  startDate?: CalendarDate | null,
): Promise<StatementLedger> {
  const { id: companyId, baseCurrency } = company;
  const filters: Filter<LedgerEntry>[] = [['customerId', '==', customer.id]];
  if (startDate) filters.push(['date', '>=', startDate]);
  const path = getCollectionPath(companyId, 'ledgerEntries');
  const [entries, rateTable] = await Promise.all([
    reader.listDocuments({ path, filters, orderBy: [['date', 'desc']], limit: MAX_LEDGER_LINE_COUNT }),
    reader.getDocument(getSingletonPath(companyId, 'rates')),
  ]);
  const allocations = entries.some(({ currency }) => currency !== baseCurrency)
    ? await reader.listDocuments(createCustomerRecordsQuery(companyId, 'allocations', customer.id))
    : [];

  const context = { baseCurrency, rates: rateTable?.rates ?? [] };
  const lines = attachRunningBalances({ customer, entries, allocations }, context).reverse();
  const [firstLine] = lines;
  if (!firstLine) return { openingBalances: getCurrentBalances(customer, baseCurrency), lines };

  const openingBalances = { ...firstLine.balances };
  for (const [currency, amount] of listBalanceChanges(firstLine, allocations, context)) {
    addToSums(openingBalances, currency, -amount);
  }
  return { openingBalances, lines };
}
