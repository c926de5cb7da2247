import type { SheetField, SheetMapping } from '@chukta/core';
import { pick } from 'es-toolkit';

import { parseNumber } from './amounts';
import { listValues, type Cell, type SheetRow } from './cells';
import { countKnownHeaders, normalizeHeader } from './column-names';
import { convertSerialDate, isDateLike } from './dates';
import { Line, type LineValues, type ValueFormat } from './line';
import type { OmissionLog } from './omission-log';
import type { Table } from './table';

const TOTAL_PATTERN =
  /^(?:(?:grand|sub|party|net|page)[ -]?)?totals?(?: for .*|\W*)$|^(?:opening|closing) balance\W*$/i;
const PAGE_MARK_PATTERN = /^(?:page(?: no)?\W*\d|continued|contd\b)/i;
const AMOUNT_FIELDS: SheetField[] = ['amount', 'lineAmount', 'balance', 'appliedAmount', 'debit', 'credit'];
const INHERITED_FIELDS: SheetField[] = ['customer', 'number', 'date', 'type', 'status'];

type RowRole = 'first-line' | 'continuation' | 'party' | 'total' | 'heading';

/** What the rows above say about the next one. */
interface Position {
  table: Table;
  mapping: SheetMapping;
  isGrouped: boolean;
  partyName?: Cell;
  firstLineValues?: LineValues;
}

interface SheetLines {
  lines: Line[];
  /** The rows that head a customer's bills in a grouped report. */
  partyLines: Line[];
}

export function getLineValues({ cells }: SheetRow, columns: SheetMapping['columns']): LineValues {
  const values: LineValues = {};
  for (const [field, columnIndex] of Object.entries(columns)) {
    const cell = cells[columnIndex] ?? '';
    if (cell !== '') values[field as SheetField] = cell;
  }
  return values;
}

/** Separates the data rows from totals and headings, and completes each from its party row or its first line. */
export function listLines(table: Table, mapping: SheetMapping, format: ValueFormat, log: OmissionLog): SheetLines {
  const position: Position = { table, mapping, isGrouped: hasPartyRows(table, mapping) };
  const lines: Line[] = [];
  const partyLines: Line[] = [];

  for (const row of table.rows) {
    const values = getLineValues(row, mapping.columns);
    const role = classifyRow(row, values, position);
    if (role === 'first-line') {
      values.customer ??= position.partyName;
      position.firstLineValues = values;
      lines.push(new Line(row, values, format));
    } else if (role === 'continuation') {
      lines.push(new Line(row, { ...pick(position.firstLineValues ?? {}, INHERITED_FIELDS), ...values }, format, true));
    } else if (role === 'party') {
      position.partyName = findPartyName(row, mapping);
      position.firstLineValues = undefined;
      partyLines.push(new Line(row, { ...values, customer: position.partyName }, format));
    } else {
      log.addRow(row, role);
    }
  }
  return { lines, partyLines };
}

function classifyRow(row: SheetRow, values: LineValues, position: Position): RowRole {
  const { table, mapping, isGrouped, partyName, firstLineValues } = position;
  if (hasDate(values)) return 'first-line';
  if (isTotalRow(row, partyName)) return 'total';

  const hasAmount = AMOUNT_FIELDS.some((field) => /\d/.test(String(values[field] ?? '')));
  if (!hasAmount && isHeaderRow(row, table)) return 'heading';
  if (firstLineValues && continuesDocument(values, firstLineValues, mapping)) return 'continuation';

  // A bill whose date is missing or unreadable stays a line, so that it is rejected with that cause.
  const billSigns = [hasAmount, values.number, values.dueDate, !isGrouped && values.customer];
  if (row.isShifted || billSigns.filter(Boolean).length > 1) return 'first-line';
  if (isGrouped && findPartyName(row, mapping) !== undefined) return 'party';
  return hasAmount ? 'total' : 'heading';
}

function hasDate({ date }: LineValues): boolean {
  return date !== undefined && (isDateLike(date) || convertSerialDate(Number(date)) !== null);
}

/** In a grouped report, most bills name no customer of their own. */
function hasPartyRows({ rows }: Table, { kind, columns }: SheetMapping): boolean {
  if (kind === 'Vouchers') return false;
  const bills = rows
    .slice(0, 200)
    .map((row) => getLineValues(row, columns))
    .filter(hasDate);
  return bills.filter(({ customer }) => customer === undefined).length > bills.length / 2;
}

/** A customer may be called `Total Solutions`, so `Total <name>` counts only under that name's party row. */
function isTotalRow(row: SheetRow, partyName: Cell = ''): boolean {
  const partyTotals = [`total ${partyName}`, `${partyName} total`].map(normalizeHeader);
  return listValues(row).some(
    (cell) => TOTAL_PATTERN.test(String(cell)) || partyTotals.includes(normalizeHeader(cell)),
  );
}

/** Printed reports repeat the header on each page. */
export function isHeaderRow({ cells }: SheetRow, { headers }: Table): boolean {
  return countKnownHeaders(cells) > 1 || cells.join() === headers.join();
}

function continuesDocument(values: LineValues, firstLineValues: LineValues, { kind }: SheetMapping): boolean {
  if (values.date !== undefined) return false;
  if (kind === 'Vouchers')
    return (
      (values.customer ?? values.account) !== undefined &&
      (values.number ?? firstLineValues.number) === firstLineValues.number
    );
  if (values.customer !== undefined && values.customer !== firstLineValues.customer) return false;
  if (values.number !== undefined) return values.number === firstLineValues.number;
  // An unlabelled total has a quantity too, but names no item.
  return values.invoiceNumber !== undefined || /\p{L}/u.test(String(values.item ?? ''));
}

/** Without a customer column, the name is in the row's first cell that is neither a number nor a page mark. */
function findPartyName(row: SheetRow, { columns }: SheetMapping): Cell | undefined {
  const cells = columns.customer === undefined ? row.cells : [row.cells[columns.customer] ?? ''];
  return cells.find(
    (cell) =>
      /\p{L}/u.test(String(cell)) &&
      !PAGE_MARK_PATTERN.test(String(cell)) &&
      (parseNumber(cell, 'Point') ?? parseNumber(cell, 'Comma')) === null,
  );
}
