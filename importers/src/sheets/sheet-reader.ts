import { createHash } from 'node:crypto';

import { createEmptySyncRecords, type CalendarDate, type SyncRecords } from '@chukta/core';

import type { ImportHistory } from '../import-history';
import { concatRecords, type InputFile } from '../import-result';
import { normalizeHeader } from './column-names';
import { CustomerDirectory } from './customer-directory';
import { getCustomerRef } from './entry';
import { openTable } from './files/open-table';
import type { LayoutOptions } from './layout';
import { addLedgerEntries } from './ledger';
import { readSheet, type SheetResult } from './read-sheet';
import { SheetSources } from './sheet-sources';

export interface SheetReaderOptions extends LayoutOptions {
  today: CalendarDate;
  /** Takes an outstanding report as complete: the earlier bills and credits that it lacks are settled. */
  shouldSettleUnlisted?: boolean;
  /** The normalized names of the customers whose invoices and payments are rejected. */
  syncedNames?: ReadonlySet<string>;
  maxRowCount?: number;
}

export interface SheetReport extends Omit<SheetResult, 'recordsByKey'> {
  fileName: string;
  unreadSheetNames: string[];
}

type SheetHistory = Omit<ImportHistory, 'tally'>;

/** Reads a company's spreadsheets, oldest first. */
export class SheetReader {
  private readonly customers: CustomerDirectory;
  private readonly sources: SheetSources;
  private readonly mappingsByHeaderHash: SheetHistory['mappingsByHeaderHash'];
  private readonly datesByFileHash: SheetHistory['datesByFileHash'];

  constructor(
    history: SheetHistory,
    private readonly options: SheetReaderOptions,
  ) {
    this.customers = new CustomerDirectory(history.customers);
    this.sources = new SheetSources(history.invoices);
    this.mappingsByHeaderHash = { ...history.mappingsByHeaderHash };
    this.datesByFileHash = { ...history.datesByFileHash };
  }

  readFile({ name, bytes }: InputFile, format: 'Workbook' | 'Text'): SheetReport {
    const { options, customers } = this;
    const opened = openTable(bytes, format, options.maxRowCount);
    const fileDate = (this.datesByFileHash[hashContent(bytes)] ??= options.today);
    const headerHash = hashContent(opened.table.headers.map(normalizeHeader).join());
    const remembered = this.mappingsByHeaderHash[headerHash];
    // Another kind of sheet has other fields, so its columns are detected afresh.
    const isOtherKind = (options.mapping?.kind ?? remembered?.kind) !== remembered?.kind;
    const mapping = { ...(!isOtherKind && remembered), ...options.mapping };

    const { recordsByKey, ...result } = readSheet(opened, { ...options, mapping, fileDate, customers });
    const hasUserChoice = Object.keys({ ...options.mapping, ...options.headersByField }).length > 0;
    if (!result.layout.question) {
      if (hasUserChoice) this.mappingsByHeaderHash[headerHash] = result.layout.mapping;
      this.addRecords(recordsByKey, result.facts);
    }
    return { ...result, fileName: name, unreadSheetNames: opened.unreadSheetNames };
  }

  getRecordsBySource(): Map<string, SyncRecords> {
    const { recordsBySource } = this.sources;
    addLedgerEntries([...recordsBySource.values()]);
    for (const customer of this.customers.listRecords()) {
      recordsBySource.set(customer.externalRef, { ...createEmptySyncRecords(), customers: [customer] });
    }
    return recordsBySource;
  }

  getHistory(): SheetHistory {
    const { mappingsByHeaderHash, datesByFileHash } = this;
    return {
      mappingsByHeaderHash,
      datesByFileHash,
      customers: this.customers.listKnownCustomers(),
      invoices: this.sources.listInvoices(),
    };
  }

  private addRecords(recordsByKey: SheetResult['recordsByKey'], facts: SheetResult['facts']): void {
    const namesByRef = new Map(this.customers.listKnownCustomers().map(({ name }) => [getCustomerRef(name), name]));
    const isComplete = facts.isOutstandingReport && this.options.shouldSettleUnlisted;
    if (facts.isOutstandingReport) {
      const { invoices, payments } = concatRecords([...recordsByKey.values()]);
      const listedRefs = new Set([...invoices, ...payments].map(({ customerRef }) => customerRef));
      this.sources.clearReportCredits(isComplete ? namesByRef.keys() : listedRefs);
    }
    this.sources.addRecords(recordsByKey, facts);

    for (const { customerRef } of isComplete ? this.sources.settleUnlisted(recordsByKey, facts) : []) {
      const name = namesByRef.get(customerRef);
      if (name) this.customers.addCustomer(name, []);
    }
  }
}

function hashContent(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 24);
}
