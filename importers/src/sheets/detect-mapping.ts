import { FIELDS_BY_SHEET_KIND, type SheetField, type SheetKind, type SheetMapping } from '@chukta/core';
import { omit } from 'es-toolkit';

import { listColumnNames, PAYMENT_NUMBER_NAMES } from './column-names';
import { classifyType } from './line-types';
import { findColumns, isColumnEmpty, type Table } from './table';

type Columns = SheetMapping['columns'];

const OUTSTANDING_TITLE_PATTERN = /bills receivable|outstanding|aged receivable|age?ing detail|open invoices/i;
const OUTSTANDING_HEADERS = ['Pending Amount', 'Overdue by days', 'Cumulative Total'];

export function detectKind(table: Table): SheetKind {
  const hasField = (field: SheetField): boolean => hasHeader(table, listColumnNames('Invoices', field));
  if (hasField('debit') && hasField('credit')) return 'Vouchers';
  if (isPaymentList(table)) return 'Payments';
  if (!hasField('date') && !hasField('amount') && (hasField('email') || hasField('mobile') || hasField('phone')))
    return 'Contacts';
  return isOutstandingReport(table) ? 'Outstanding' : 'Invoices';
}

function hasHeader(table: Table, names: string[]): boolean {
  return findColumns(table, names).length > 0;
}

function listDistinctTexts({ rows }: Table, columnIndex = -1): string[] {
  return [...new Set(rows.map(({ cells }) => String(cells[columnIndex] ?? '')))].filter(Boolean);
}

function isPaymentList(table: Table): boolean {
  const { type, date } = matchColumns(table, 'Invoices');
  const types = listDistinctTexts(table, type).map(classifyType);
  if (types.includes('Sale')) return false;
  return (
    types.includes('Receipt') ||
    hasHeader(table, [...PAYMENT_NUMBER_NAMES, ...listColumnNames('Payments', 'appliedAmount')]) ||
    (date === undefined && hasHeader(table, listColumnNames('Payments', 'date')))
  );
}

/** Such a report lists every open bill and no paid one. */
function isOutstandingReport(table: Table): boolean {
  const { balance, paidAmount, paidDate, status } = matchColumns(table, 'Invoices');
  if (OUTSTANDING_TITLE_PATTERN.test(table.title))
    return balance !== undefined || (paidAmount ?? paidDate ?? status) === undefined;
  return (
    hasHeader(table, OUTSTANDING_HEADERS) &&
    !listDistinctTexts(table, balance).some((text) => /^0([.,]0+)?$/.test(text))
  );
}

export function detectColumns(table: Table, kind: SheetKind): Columns {
  const columns = matchColumns(table, kind);
  if (kind === 'Invoices') return chooseInvoiceAmount(table, columns);
  // Xero's aged report gives the balance as the `Total` of its ageing columns.
  if (kind === 'Outstanding' && columns.balance === undefined) return moveColumn(columns, 'amount', 'balance');
  return kind === 'Payments' ? adaptVyaparColumns(table, columns) : columns;
}

function matchColumns(table: Table, kind: SheetKind): Columns {
  const columns: Columns = {};
  for (const field of FIELDS_BY_SHEET_KIND[kind]) {
    const indexes = findColumns(table, listColumnNames(kind, field)).filter(
      (index) => !Object.values(columns).includes(index),
    );
    const columnIndex = indexes.find((index) => !isColumnEmpty(table, index)) ?? indexes[0];
    if (columnIndex !== undefined) columns[field] = columnIndex;
  }
  return columns;
}

function moveColumn(columns: Columns, source: SheetField, target: SheetField): Columns {
  const { [source]: columnIndex, ...otherColumns } = columns;
  return columnIndex === undefined ? columns : { ...otherColumns, [target]: columnIndex };
}

/** A total makes line amounts unnecessary, and a bare `Amount` beside an item is the line's. */
function chooseInvoiceAmount(table: Table, columns: Columns): Columns {
  if (columns.amount === undefined) return columns;
  const isLineAmount =
    columns.item !== undefined &&
    columns.balance === undefined &&
    findColumns(table, ['Amount']).includes(columns.amount);
  return isLineAmount ? moveColumn(columns, 'amount', 'lineAmount') : omit(columns, ['lineAmount']);
}

/** Vyapar's `Reference No` is the receipt's own number, which as a reference would match an unrelated invoice. */
function adaptVyaparColumns(table: Table, columns: Columns): Columns {
  const isVyapar = findColumns(table, ['Reference No', 'Party Name', 'Received']).length === 3;
  if (!isVyapar || columns.number !== undefined) return columns;
  const [unusedAmount] = findColumns(table, ['Balance']);
  return { ...moveColumn(columns, 'reference', 'number'), ...(unusedAmount !== undefined && { unusedAmount }) };
}
