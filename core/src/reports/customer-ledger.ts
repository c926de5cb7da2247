import { getCurrentBalances } from '../accounts/overview';
import { addToSums } from '../accounts/totals';
import type { Customer } from '../entities/customer';
import type { LedgerEntry } from '../entities/ledger-entry';
import type { Sums } from '../entities/summary';
import { convertEntries } from './ledger-conversion';
import { createLedgerReportQuery } from './ledger-filter';
import type { ReportPeriod } from './periods';
import { readCustomer } from './read-records';
import type { ReportContext } from './report-context';

interface CustomerLedger {
  customer: Customer;
  /** Newest first. */
  entries: LedgerEntry[];
  convertedEntries: LedgerEntry[];
  balances: { opening: Sums; closing: Sums };
}

/**
 * Reads the customer's entries in `period`. The balances count back from the current one, so they equal the books even
 * when their oldest entries are not synced.
 */
export async function readCustomerLedger(
  context: ReportContext,
  customerId: string,
  period: ReportPeriod | null,
): Promise<CustomerLedger> {
  const { reader, companyId, baseCurrency } = context;
  const query = createLedgerReportQuery(companyId, { customerId }, period ? [['date', '>=', period.startDate]] : []);
  const [customer, entries] = await Promise.all([readCustomer(context, customerId), reader.listDocuments(query)]);
  const convertedEntries = await convertEntries(context, entries);
  const isAfterPeriod = ({ date }: LedgerEntry): boolean => period !== null && date > period.endDate;

  return {
    customer,
    entries: entries.filter((entry) => !isAfterPeriod(entry)),
    convertedEntries: convertedEntries.filter((entry) => !isAfterPeriod(entry)),
    balances: {
      opening: getBalancesWithout(customer, convertedEntries, baseCurrency),
      closing: getBalancesWithout(customer, convertedEntries.filter(isAfterPeriod), baseCurrency),
    },
  };
}

function getBalancesWithout(customer: Customer, convertedEntries: LedgerEntry[], baseCurrency: string): Sums {
  const balances = getCurrentBalances(customer, baseCurrency);
  for (const { currency, debit, credit } of convertedEntries) addToSums(balances, currency, credit - debit);
  return { [baseCurrency]: 0, ...balances };
}
