import {
  createEmptySyncRecords,
  normalizeName,
  type CalendarDate,
  type OmittedRow,
  type SheetFacts,
  type SheetLayout,
  type SyncRecords,
} from '@chukta/core';

import { parseNumber } from './amounts';
import type { CustomerDirectory } from './customer-directory';
import { getEntryKey, type Entry } from './entry';
import type { OpenedTable } from './files/open-table';
import { groupLines } from './group-lines';
import { resolveLayout, type LayoutOptions } from './layout';
import { Line, LineError, type ValueFormat } from './line';
import { getLineValues, isHeaderRow, listLines } from './list-lines';
import { OmissionLog } from './omission-log';
import { isCancelledLine, MAX_NAME_LENGTH, parseEntry } from './parse-entry';
import type { Table } from './table';
import { listEntryRefs, toEntryRecords } from './to-records';

interface SheetOptions extends LayoutOptions {
  today: CalendarDate;
  /** The day on which the file's balances were true. */
  fileDate: CalendarDate;
  /** Receives the sheet's customers. */
  customers: CustomerDirectory;
  syncedNames?: ReadonlySet<string>;
}

interface SheetRecords {
  /** The records of each invoice and payment, by its key. A cancelled one has none. */
  recordsByKey: Map<string, SyncRecords>;
  /** The records that an earlier file may have given for rows that are now cancelled. */
  cancelledRecords: { customerName: string; externalRef: string }[];
}

export interface SheetResult extends SheetRecords {
  layout: SheetLayout;
  facts: SheetFacts;
  omittedRows: OmittedRow[];
}

interface ReadContext extends SheetOptions {
  layout: SheetLayout;
  format: ValueFormat;
  log: OmissionLog;
}

export function readSheet({ table, delimiter }: OpenedTable, options: SheetOptions): SheetResult {
  const { layout, format } = resolveLayout(table, delimiter, options);
  const log = new OmissionLog(layout);
  const context = { ...options, layout, format, log };
  const result: SheetRecords = { recordsByKey: new Map(), cancelledRecords: [] };
  const { kind, columns } = layout.mapping;

  if (!layout.question) {
    if (kind === 'Contacts') readContacts(table, context);
    else readEntries(table, context, result);
  }
  const facts = {
    fileDate: options.fileDate,
    period: getPeriod(result),
    isOutstandingReport: kind === 'Outstanding' && result.recordsByKey.size > 0,
    hasInvoiceTotals: (columns.amount ?? columns.lineAmount ?? columns.debit) !== undefined,
    rejectedNumbers: log.rejectedNumbers,
  };
  return { ...result, layout, facts, omittedRows: log.listRows() };
}

function getPeriod({ recordsByKey }: SheetRecords): SheetFacts['period'] {
  const records = [...recordsByKey.values()].flatMap(({ invoices, payments }) => invoices[0] ?? payments[0] ?? []);
  const dates = [...new Set(records.map(({ date }) => date))].sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  return firstDate && lastDate ? { firstDate, lastDate } : undefined;
}

function readContacts(table: Table, { layout, format, log, customers }: ReadContext): void {
  const knownNames = new Set(customers.listNames());
  for (const row of table.rows) {
    const line = new Line(row, getLineValues(row, layout.mapping.columns), format);
    log.tryLines([line], () => {
      if (row.isShifted) throw new LineError(line, 'cells-shifted');
      if (isHeaderRow(row, table)) throw new LineError(line, 'heading');
      const filledFields = (['email', 'mobile', 'phone'] as const).filter((field) => line.getText(field) !== '');
      if (filledFields.length === 0) throw new LineError(line, 'no-contact');
      const name = line.getText('customer', MAX_NAME_LENGTH) || line.rejectValue('customer');
      if (!knownNames.has(normalizeName(name))) throw new LineError(line, 'customer-unknown');

      const contacts = customers.parseContacts(line);
      if (contacts.length > 0) customers.addCustomer(name, contacts);
      // A landline in the phone column is no fault when the row has another contact.
      const invalidField = filledFields.find((field) =>
        field === 'phone' ? contacts.length === 0 : !contacts.some(({ kind }) => kind.toLowerCase() === field),
      );
      if (invalidField) line.rejectValue(invalidField, 'contact-invalid');
    });
  }
}

function readEntries(table: Table, context: ReadContext, result: SheetRecords): void {
  const {
    layout: { mapping },
    format,
    log,
    customers,
  } = context;
  const { lines, partyLines } = listLines(table, mapping, format, log);
  const paymentSign = mapping.kind === 'Payments' ? getUsualSign(lines, format) : 1;
  const createKey = createKeyGenerator();

  for (const group of groupLines(lines, mapping, customers.listNames(), log)) {
    log.tryLines(group, () => {
      const entry = parseEntry(group, mapping, paymentSign);
      const key = getEntryKey(entry, mapping.kind);
      if (isCancelledLine(group[0])) cancelEntry(entry, key, result);
      else addEntry(entry, createKey(key), context, result);
    });
  }
  for (const line of mapping.kind === 'Outstanding' ? partyLines : []) {
    const balance = log.tryLines([line], () => line.getAmount('balance'));
    if (balance !== null) customers.setClosingBalance(line.getText('customer'), balance);
  }
}

function addEntry(entry: Entry, key: string, context: ReadContext, { recordsByKey }: SheetRecords): void {
  const { today, fileDate, customers, syncedNames } = context;
  const [line] = entry.lines;
  if (syncedNames?.has(normalizeName(entry.customerName))) throw new LineError(line, 'customer-synced');
  if (entry.side === 'Credit' && entry.date > today) line.rejectValue('date', 'date-in-future');

  recordsByKey.set(key, toEntryRecords(entry, key, fileDate));
  customers.addCustomer(entry.customerName, customers.parseContacts(line));
}

/** A number can be cancelled and issued again, so a valid row with the same key stands. */
function cancelEntry(
  { lines, customerName }: Entry,
  key: string,
  { recordsByKey, cancelledRecords }: SheetRecords,
): never {
  if (!recordsByKey.has(key)) recordsByKey.set(key, createEmptySyncRecords());
  cancelledRecords.push(...listEntryRefs(key).map((externalRef) => ({ customerName, externalRef })));
  throw new LineError(lines[0], 'cancelled');
}

/** Numbers the repeats of a key, such as two equal receipts on one day or the instalments of one bill. */
function createKeyGenerator(): (key: string) => string {
  const countsByKey = new Map<string, number>();
  return (key) => {
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return count === 1 ? key : `${key}|${count}`;
  };
}

function getUsualSign(lines: Line[], { decimalMark }: ValueFormat): number {
  const negativeLines = lines.filter(({ values }) => (parseNumber(values.amount ?? '', decimalMark) ?? 0) < 0);
  return negativeLines.length > lines.length / 2 ? -1 : 1;
}
