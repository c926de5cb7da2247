import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  FIELDS_BY_SHEET_KIND,
  sheetFieldSchema,
  type SheetField,
  type SheetLayout,
  type SheetMapping,
  type SheetQuestion,
} from '@chukta/core';
import { maxBy, memoize, pick } from 'es-toolkit';

import { ImportError } from '../import-error';
import { parseNumber } from './amounts';
import { listValues, MAX_TITLE_ROW_COUNT, type Cell } from './cells';
import { parseDate } from './dates';
import { detectColumns, detectKind } from './detect-mapping';
import type { ValueFormat } from './line';
import { findColumns, isColumnEmpty, type Table } from './table';

const DATE_FIELDS: SheetField[] = ['date', 'dueDate', 'paidDate'];
const NUMBER_FIELDS: SheetField[] = [
  'amount',
  'lineAmount',
  'balance',
  'paidAmount',
  'appliedAmount',
  'withheldAmount',
  'unusedAmount',
  'debit',
  'credit',
  'exchangeRate',
];

/** Each entry lists fields of which one is enough. Party rows can stand in for a customer column. */
const REQUIRED_FIELDS: Record<SheetMapping['kind'], [SheetField, ...SheetField[]][]> = {
  Invoices: [['date'], ['number'], ['amount', 'lineAmount', 'balance']],
  Outstanding: [['date'], ['number'], ['balance']],
  Payments: [['date'], ['amount']],
  Vouchers: [['customer'], ['date'], ['type'], ['debit', 'credit']],
  Contacts: [['customer'], ['email', 'mobile', 'phone']],
};

export interface LayoutOptions {
  /** What the user chose. The rest is detected. */
  mapping?: Partial<SheetMapping>;
  /** Columns chosen by their header, as a command line gives them. */
  headersByField?: Partial<Record<SheetField, string>>;
}

/** Decides how to read `table`, or what to ask first. `delimiter` is null for a workbook. */
export function resolveLayout(
  table: Table,
  delimiter: string | null,
  { mapping = {}, headersByField = {} }: LayoutOptions,
): { layout: SheetLayout; format: ValueFormat } {
  const kind = mapping.kind ?? detectKind(table);
  const chosenColumns = { ...(mapping.columns ?? detectColumns(table, kind)), ...locateHeaders(table, headersByField) };
  const columns = pick(chosenColumns, FIELDS_BY_SHEET_KIND[kind]);
  const listCells = (fields: SheetField[]): Cell[] =>
    listDistinctCells(
      table,
      fields.flatMap((field) => columns[field] ?? []),
    );

  const dates = compareReadings(listCells(DATE_FIELDS), DATE_ORDERS, parseDate);
  const numbers = compareReadings(listCells(NUMBER_FIELDS), DECIMAL_MARKS, parseNumber);
  // Decimal commas come with semicolons, so elsewhere `1,250` is grouped unless another value shows otherwise.
  const ambiguousNumber = delimiter === ';' ? numbers.ambiguousText : null;
  const dateOrder = dates.ambiguousText ? (mapping.dateOrder ?? null) : null;
  const decimalMark = ambiguousNumber ? (mapping.decimalMark ?? null) : null;

  let question = findColumnQuestion(table, kind, columns);
  if (dates.ambiguousText && !dateOrder) question ??= createDateQuestion(dates.ambiguousText);
  if (ambiguousNumber && !decimalMark) question ??= { topic: 'decimalMark', example: ambiguousNumber };
  return {
    layout: { columns: describeColumns(table), mapping: { kind, columns, dateOrder, decimalMark }, question },
    format: {
      parseDate: memoize((text: string) => parseDate(text, dateOrder ?? dates.reading)),
      decimalMark: decimalMark ?? numbers.reading,
    },
  };
}

function locateHeaders(
  table: Table,
  headersByField: NonNullable<LayoutOptions['headersByField']>,
): SheetMapping['columns'] {
  const entries = Object.entries(headersByField).map(([field, header]): [string, number] => {
    if (!sheetFieldSchema.safeParse(field).success) {
      throw new ImportError(
        'value-invalid',
        `"${field}" is not a field. Use one of: ${sheetFieldSchema.options.join(', ')}.`,
      );
    }
    const [columnIndex] = findColumns(table, [header]);
    if (columnIndex === undefined) throw new ImportError('value-invalid', `The file has no column "${header}".`);
    return [field, columnIndex];
  });
  return Object.fromEntries(entries);
}

function listDistinctCells({ rows }: Table, columnIndexes: number[]): Cell[] {
  return [...new Set(columnIndexes.flatMap((index) => rows.map(({ cells }) => cells[index] ?? '')))];
}

/**
 * Returns the reading that fits more of `cells`, and a cell that differs between the two when the other cells
 * do not agree on one reading.
 */
function compareReadings<const Reading>(
  cells: Cell[],
  [usual, other]: readonly [Reading, Reading],
  parseCell: (cell: Cell, reading: Reading) => unknown,
): { reading: Reading; ambiguousText: string | null } {
  let usualOnlyCount = 0;
  let otherOnlyCount = 0;
  let ambiguousText: string | null = null;
  for (const cell of cells) {
    const [usualValue, otherValue] = [parseCell(cell, usual), parseCell(cell, other)];
    if (usualValue === otherValue) continue;
    if (otherValue === null) usualOnlyCount += 1;
    else if (usualValue === null) otherOnlyCount += 1;
    else ambiguousText ??= String(cell);
  }
  const isDecided = usualOnlyCount > 0 !== otherOnlyCount > 0;
  return { reading: otherOnlyCount > usualOnlyCount ? other : usual, ambiguousText: isDecided ? null : ambiguousText };
}

function createDateQuestion(example: string): SheetQuestion {
  const dates = { DayFirst: parseDate(example, 'DayFirst') ?? '', MonthFirst: parseDate(example, 'MonthFirst') ?? '' };
  return { topic: 'dateOrder', example, dates };
}

function findColumnQuestion(
  table: Table,
  kind: SheetMapping['kind'],
  columns: SheetMapping['columns'],
): SheetQuestion | null {
  const hasPartyRows = table.rows.slice(0, 2).some((row) => listValues(row).length <= 2);
  const required: [SheetField, ...SheetField[]][] = hasPartyRows
    ? REQUIRED_FIELDS[kind]
    : [['customer'], ...REQUIRED_FIELDS[kind]];
  const [field] =
    required.find((fields) => fields.every((option) => isColumnEmpty(table, columns[option] ?? -1))) ?? [];
  return field ? { topic: 'column', field, emptyHeader: table.headers[columns[field] ?? -1] ?? null } : null;
}

function describeColumns({ headers, rows }: Table): SheetLayout['columns'] {
  const fullestRow = maxBy(rows.slice(0, MAX_TITLE_ROW_COUNT), (row) => listValues(row).length);
  return headers.map((header, index) => ({ header, example: String(fullestRow?.cells[index] ?? '').slice(0, 40) }));
}
