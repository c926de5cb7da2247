import type { CalendarDate } from '@chukta/core';
import { createChart, createKnownLedger, type Chart, type KnownLedger } from '@chukta/importers';

import type { BookItem } from '../sync/plan-sync';
import type { ReadContext } from '../sync/source-reader';
import { createVoucherItem, isCurrent } from './book-items';
import type { CompanyReader, Masters } from './company-reader';
import type { OpenCompany } from './find-company';
import { planVoucherPages, type VoucherVersion } from './voucher-pages';

/** The books at the end of a read, without the vouchers. */
export interface Snapshot {
  company: OpenCompany;
  today: CalendarDate;
  masters: Masters;
  /** With their closing balances. */
  customers: KnownLedger[];
}

export interface Changes extends Snapshot {
  /** The vouchers that were read, by GUID. */
  voucherItems: Map<string, BookItem>;
  /** The GUID of every voucher in the books. Null when none can have been deleted. */
  allGuids: Set<string> | null;
}

interface ReadOptions extends ReadContext {
  /** The previous read. Without it, all masters are read and the versions of all vouchers are compared. */
  previous: Snapshot | null;
  /** True when an unchanged `alterId` does not prove an unchanged voucher, as after a restore. */
  rereadsAll: boolean;
  /** Receives each voucher that is read, so that an interrupted read continues where it stopped. */
  cache: Map<string, BookItem>;
}

export async function readChanges(reader: CompanyReader, options: ReadOptions): Promise<Changes> {
  const { previous } = options;
  const masters = previous
    ? await reader.updateMasters(previous.masters, previous.company.masterCounter)
    : await reader.readMasters();
  // The contact fields were requested, so a ledger without them has none.
  const ledgers = masters.ledgers.map((ledger) => createKnownLedger({ ...ledger, contacts: ledger.contacts ?? [] }));
  const chart = createChart({ ...masters, ledgers, vouchers: [], reportBills: [] });

  const savedVersions = previous && (await reader.listSavedVersions(previous.company.voucherCounter));
  const isPartial =
    savedVersions !== null && (masters === previous?.masters || !hasOutdatedVoucher(reader, chart, options));
  const versions = isPartial ? savedVersions : await reader.listAllVersions();
  const voucherItems = await readOutdatedVouchers(reader, versions, chart, options);

  const customers = chart.ledgers.filter(({ isCustomer }) => isCustomer);
  const knownBalances = isPartial ? listUnchangedBalances(customers, voucherItems, options) : new Map<string, string>();
  const unknownRefs = customers.map(({ externalRef }) => externalRef).filter((ref) => !knownBalances.has(ref));
  const balances = new Map([...knownBalances, ...(await reader.readClosingBalances(unknownRefs))]);
  return {
    company: reader.company,
    today: reader.today,
    masters,
    customers: customers.map((customer) => ({ ...customer, closingBalance: balances.get(customer.externalRef) })),
    voucherItems,
    allGuids: isPartial ? null : new Set(versions.map(({ guid }) => guid)),
  };
}

/** Returns whether a change to the masters affects a voucher that was sent. */
function hasOutdatedVoucher({ company }: CompanyReader, chart: Chart, { state }: ReadOptions): boolean {
  return Object.entries(state.items).some(([guid, item]) => {
    const { voucher, date = '' } = item;
    return voucher && date >= company.booksFrom && !isCurrent(item, { guid, date, alterId: voucher.alterId }, chart);
  });
}

async function readOutdatedVouchers(
  reader: CompanyReader,
  versions: VoucherVersion[],
  chart: Chart,
  { state, status, rereadsAll, cache }: ReadOptions,
): Promise<Map<string, BookItem>> {
  const outdated = versions.filter((version) => rereadsAll || !isCurrent(state.items[version.guid], version, chart));
  const unread = new Set(outdated.filter((version) => !isCurrent(cache.get(version.guid)?.item, version, chart)));
  const progress = status.startPhase('Reading', unread.size);
  for (const page of planVoucherPages(versions, unread)) {
    const vouchers = await reader.readVouchers(page);
    for (const voucher of vouchers) cache.set(voucher.guid, createVoucherItem(voucher, chart, reader.today));
    progress.doneCount = Math.min(progress.doneCount + vouchers.length, unread.size);
  }

  const items = new Map<string, BookItem>();
  for (const { guid } of outdated) {
    const item = cache.get(guid);
    if (item) items.set(guid, item);
  }
  return items;
}

/** Returns the previous closing balance of each customer whose ledger and vouchers are as they were. */
function listUnchangedBalances(
  customers: KnownLedger[],
  voucherItems: Map<string, BookItem>,
  { previous, state }: ReadOptions,
): Map<string, string> {
  const alterIds = new Map(customers.map(({ externalRef, alterId }) => [externalRef, alterId]));
  const unchanged = previous?.customers.filter(({ externalRef, alterId }) => alterIds.get(externalRef) === alterId);
  const balances = new Map(unchanged?.map(({ externalRef, closingBalance = '' }) => [externalRef, closingBalance]));
  for (const [guid, { item }] of voucherItems) {
    const touched = [...(item.balances ?? []), ...(state.items[guid]?.balances ?? [])];
    for (const [customerRef] of touched) balances.delete(customerRef);
  }
  return balances;
}
