import { createEmptySyncRecords, toHundredths, type Amount, type CalendarDate, type SyncRecords } from '@chukta/core';
import {
  mapCustomer,
  mapOpening,
  mapOpeningDifference,
  mapVoucher,
  type Chart,
  type KnownLedger,
  type TallyVoucher,
} from '@chukta/importers';

import type { SentItem } from '../state/sent-state';
import { hashValue } from '../sync/hash';
import { createBookItem, type BookItem } from '../sync/plan-sync';
import type { OpenCompany } from './find-company';
import type { VoucherVersion } from './voucher-pages';

export function createVoucherItem(voucher: TallyVoucher, chart: Chart, today: CalendarDate): BookItem {
  const { alterId, typeName } = voucher;
  const ledgerNames = voucher.lines.map(({ ledgerName }) => ledgerName);
  const chartHash = hashChart(chart, typeName, ledgerNames);
  return createDatedItem(mapVoucher(voucher, chart, today), voucher.date, {
    alterId,
    typeName,
    ledgerNames,
    chartHash,
  });
}

/** A change to a master leaves the `alterId` of its vouchers, but can change their records. */
export function isCurrent(item: SentItem | undefined, version: VoucherVersion, chart: Chart): boolean {
  if (item?.voucher?.alterId !== version.alterId || item.date !== version.date) return false;
  return item.voucher.chartHash === hashChart(chart, item.voucher.typeName, item.voucher.ledgerNames);
}

/** Hashes all that `mapVoucher` reads from `chart`. */
function hashChart(chart: Chart, typeName: string, ledgerNames: string[]): string {
  const roles = ledgerNames.map((name) => {
    const customer = chart.findCustomer(name);
    return customer ? [customer.externalRef, customer.creditPeriod ?? ''] : chart.isCashOrBank(name);
  });
  return hashValue([chart.getVoucherKind(typeName), roles]);
}

/** After a year-end split, the earlier year's items are no longer in the books, but stay as history. */
export function isFromEarlierYear({ date }: SentItem, booksFrom: CalendarDate): boolean {
  return date !== undefined && date < booksFrom;
}

/** Returns the item of each customer and of its opening balance, by key. */
export function createCustomerItems(
  customers: KnownLedger[],
  { guid, booksFrom }: OpenCompany,
  sentItems: SentItem[],
): [string, BookItem][] {
  const carriedBalances = sumBalances(sentItems.filter((item) => isFromEarlierYear(item, booksFrom)));
  return customers.flatMap((customer): [string, BookItem][] => {
    const carriedBalance = carriedBalances.get(customer.externalRef);
    const openingRecords =
      carriedBalance === undefined
        ? mapOpening(customer, booksFrom)
        : mapOpeningDifference(customer, booksFrom, carriedBalance);
    const records = {
      ...createEmptySyncRecords(),
      customers: [{ ...mapCustomer(customer), booksId: guid || undefined }],
    };
    return [
      [`customer/${customer.externalRef}`, createBookItem(records, { hash: hashValue(records) })],
      [`opening/${booksFrom}/${customer.externalRef}`, createDatedItem(openingRecords, booksFrom)],
    ];
  });
}

/** Returns the `customers` whose closing balance differs from the sum of `items`. */
export function listUnbalancedCustomers(customers: KnownLedger[], items: SentItem[]): KnownLedger[] {
  const balances = sumBalances(items);
  return customers.filter((customer) => {
    const { externalRef, closingBalance } = mapCustomer(customer);
    return typeof closingBalance === 'number' && toHundredths(closingBalance) !== (balances.get(externalRef) ?? 0);
  });
}

/** The server deletes a customer with all of its records, so an earlier year no longer carries a balance for it. */
export function omitCustomers(item: SentItem, deletedRefs: Set<string>): SentItem {
  return { ...item, balances: item.balances?.filter(([customerRef]) => !deletedRefs.has(customerRef)) };
}

function createDatedItem(records: SyncRecords, date: CalendarDate, voucher?: SentItem['voucher']): BookItem {
  const balances = records.ledger
    .filter(({ customerRef }) => customerRef)
    .map(({ customerRef, debit, credit }): [string, Amount] => [
      customerRef ?? '',
      toHundredths(debit) - toHundredths(credit),
    ]);
  return createBookItem(records, { hash: hashValue(records), date, balances, voucher });
}

function sumBalances(items: SentItem[]): Map<string, Amount> {
  const totals = new Map<string, Amount>();
  for (const { balances = [] } of items) {
    for (const [customerRef, amount] of balances) totals.set(customerRef, (totals.get(customerRef) ?? 0) + amount);
  }
  return totals;
}
