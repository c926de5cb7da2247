import { addDays, getLaterDate, type CalendarDate } from '@chukta/core';
import type { TallyDocument, TallyLedger, TallyVoucher } from '@chukta/importers';
import { chunk, clamp, compact, uniqBy } from 'es-toolkit';

import { createClosedCompanyError, type OpenCompany } from './find-company';
import {
  createAlterIdCondition,
  createDateCondition,
  createGuidCondition,
  type Bounds,
  type CollectionRequest,
} from './requests';
import type { TallyClient } from './tally-client';
import type { VoucherPage, VoucherVersion } from './voucher-pages';

const CATEGORY_FIELDS = ['NAME', 'PARENT', 'RESERVEDNAME', 'ALTERID'];
const BALANCE_FIELDS = ['NAME', 'GUID', 'CLOSINGBALANCE'];
const LEDGER_FIELDS = [
  ...['NAME', 'GUID', 'ALTERID', 'PARENT', 'CURRENCYNAME', 'BILLCREDITPERIOD', 'OPENINGBALANCE'],
  ...['EMAIL', 'EMAILCC', 'LEDGERMOBILE', 'LEDGERPHONE', 'LEDGERCOUNTRYISDCODE', 'CONTACTDETAILS.*'],
  ...['NAME', 'BILLDATE', 'BILLCREDITPERIOD', 'OPENINGBALANCE'].map((field) => `BILLALLOCATIONS.${field}`),
];
const VERSION_FIELDS = ['GUID', 'ALTERID', 'DATE'];
const VOUCHER_FIELDS = [
  ...VERSION_FIELDS,
  ...['VOUCHERTYPENAME', 'VOUCHERNUMBER', 'REFERENCE', 'NARRATION', 'ISCANCELLED', 'ISOPTIONAL'],
  // Naming the fields of the bill allocations one by one can give wrong bill types.
  'ALLLEDGERENTRIES.*',
];

const RECENT_DAY_COUNT = 45;
const MAX_SCAN_DAY_COUNT = 31;
const TARGET_SCAN_ROW_COUNT = 1000;
const MAX_BALANCE_LEDGER_COUNT = 25;

export type Masters = Pick<TallyDocument, 'groups' | 'voucherTypes' | 'ledgers'>;

/** Reads one company's books up to `today`. A later voucher is not seen until its date. */
export class CompanyReader {
  constructor(
    private readonly client: TallyClient,
    readonly company: OpenCompany,
    readonly today: CalendarDate,
    private readonly signal: AbortSignal,
  ) {}

  async readMasters(): Promise<Masters> {
    const { groups } = await this.exportRows({ type: 'Group', fields: CATEGORY_FIELDS });
    const { voucherTypes } = await this.exportRows({ type: 'VoucherType', fields: CATEGORY_FIELDS });
    const ledgers = await this.readLedgers(LEDGER_FIELDS, []);
    // Every company has built-in masters of each kind, but a closed one answers with no rows and no error.
    const isEmpty = [groups, voucherTypes, ledgers].some((rows) => rows.length === 0);
    if (isEmpty) throw createClosedCompanyError(this.company.name);
    return { groups, voucherTypes, ledgers };
  }

  /** Reads only the ledgers saved since `masterCounter`, when they account for every step of the counter. */
  async updateMasters(masters: Masters, masterCounter: number): Promise<Masters> {
    const changeCount = this.company.masterCounter - masterCounter;
    if (changeCount === 0) return masters;
    const condition = createAlterIdCondition([masterCounter + 1, this.company.masterCounter]);
    const ledgers = await this.readLedgers(LEDGER_FIELDS, [condition]);
    if (ledgers.length !== changeCount) return this.readMasters();
    return { ...masters, ledgers: uniqBy([...ledgers, ...masters.ledgers], ({ guid }) => guid) };
  }

  /** Returns the balances as Tally writes them, by ledger GUID. */
  async readClosingBalances(guids: string[]): Promise<Map<string, string>> {
    const balances = new Map<string, string>();
    for (const pageGuids of chunk(guids, MAX_BALANCE_LEDGER_COUNT)) {
      const ledgers = await this.readLedgers(BALANCE_FIELDS, [createGuidCondition(pageGuids)]);
      if (ledgers.length === 0) throw createClosedCompanyError(this.company.name);
      for (const { guid = '', closingBalance = '' } of ledgers) balances.set(guid, closingBalance);
    }
    return balances;
  }

  /** Lists every voucher. Each request's period is sized by the number of rows in the one before. */
  async listAllVersions(): Promise<VoucherVersion[]> {
    const pages: VoucherVersion[][] = [];
    let firstDate = this.company.booksFrom;
    let dayCount = 7;
    while (firstDate <= this.today) {
      const endDate = addDays(firstDate, dayCount - 1);
      const versions = await this.listVersions({ period: [firstDate, endDate < this.today ? endDate : this.today] });
      pages.push(versions);
      firstDate = addDays(endDate, 1);
      dayCount = clamp(Math.floor((dayCount * TARGET_SCAN_ROW_COUNT) / versions.length), 1, MAX_SCAN_DAY_COUNT);
    }
    return pages.flat();
  }

  /**
   * Lists the recent vouchers saved since `voucherCounter`. Returns null unless they account for every step of the
   * counter, because another step may be an older voucher or a deletion, which leaves no row.
   */
  async listSavedVersions(voucherCounter: number): Promise<VoucherVersion[] | null> {
    const changeCount = this.company.voucherCounter - voucherCounter;
    if (changeCount === 0) return [];
    if (changeCount > TARGET_SCAN_ROW_COUNT) return null;
    const versions = await this.listVersions({
      period: [getLaterDate(this.company.booksFrom, addDays(this.today, -RECENT_DAY_COUNT)), this.today],
      alterIds: [voucherCounter + 1, this.company.voucherCounter],
    });
    return versions.length === changeCount ? versions : null;
  }

  async readVouchers({ period, alterIds }: VoucherPage, fields = VOUCHER_FIELDS): Promise<TallyVoucher[]> {
    const conditions = compact([createDateCondition(period), alterIds && createAlterIdCondition(alterIds)]);
    const { vouchers } = await this.exportRows({ type: 'Voucher', fields, period, conditions });
    if (vouchers.length === 0) await this.assertCompanyOpen();
    return vouchers;
  }

  private async listVersions(page: VoucherPage): Promise<VoucherVersion[]> {
    const vouchers = await this.readVouchers(page, VERSION_FIELDS);
    return vouchers.map(({ guid, alterId, date }) => ({ guid, alterId, date }));
  }

  private async readLedgers(fields: string[], conditions: string[]): Promise<TallyLedger[]> {
    const period: Bounds<CalendarDate> = [this.company.booksFrom, this.today];
    const { ledgers } = await this.exportRows({ type: 'Ledger', fields, period, conditions });
    return ledgers;
  }

  private async assertCompanyOpen(): Promise<void> {
    const companies = await this.client.listCompanies();
    if (!companies.some(({ name }) => name === this.company.name)) throw createClosedCompanyError(this.company.name);
  }

  private exportRows(request: CollectionRequest): Promise<TallyDocument> {
    this.signal.throwIfAborted();
    return this.client.exportCollection({ ...request, companyName: this.company.name });
  }
}
