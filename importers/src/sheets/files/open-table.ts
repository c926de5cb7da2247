import { ImportError } from '../../import-error';
import { assertRowCount, listValues } from '../cells';
import { listColumnNames } from '../column-names';
import { isDateLike } from '../dates';
import { findColumns, findTable, type Table } from '../table';
import { parseCsv } from './csv';
import { createNotSpreadsheetError, decodeText } from './file-format';
import { parseWorkbook } from './workbook';

const SAMPLE_ROW_COUNT = 200;
const DATA_COLUMN_NAMES = (['date', 'email', 'mobile', 'phone'] as const).flatMap((field) =>
  listColumnNames('Invoices', field),
);

export interface OpenedTable {
  table: Table;
  /** Null for a workbook. */
  delimiter: string | null;
  unreadSheetNames: string[];
}

/** Returns the table of a CSV file, or of a workbook's first sheet that has dates or contacts. */
export function openTable(bytes: Uint8Array, format: 'Workbook' | 'Text', maxRowCount = Infinity): OpenedTable {
  const opened = format === 'Workbook' ? openWorkbook(bytes, maxRowCount) : openText(bytes, maxRowCount);
  if (!opened) {
    throw new ImportError(
      'no-invoices',
      'The file lists no invoices. Export a report with a row for each invoice, such as Invoice List or Open Invoices ' +
        'in QuickBooks, Invoices in Zoho Books or Xero, Sale Report in Vyapar, or Bills Receivable in Tally, Busy or Marg.',
    );
  }
  assertRowCount(opened.table.rows.length, maxRowCount, 0);
  return opened;
}

function openText(bytes: Uint8Array, maxRowCount: number): OpenedTable | null {
  const { rows, delimiter } = parseCsv(decodeText(bytes), maxRowCount);
  if (rows.length === 0) throw new ImportError('file-empty', 'The file is empty. Export it again.');
  const table = findTable(rows);
  if (!table || !holdsData(table)) return null;

  for (const row of table.rows) if (row.cells.slice(table.headers.length).some(Boolean)) row.isShifted = true;
  return { table, delimiter, unreadSheetNames: [] };
}

function openWorkbook(bytes: Uint8Array, maxRowCount: number): OpenedTable | null {
  let hasSheet = false;
  for (const { rows, otherNames } of parseWorkbook(bytes, maxRowCount)) {
    hasSheet = true;
    const table = findTable(rows);
    if (table && holdsData(table)) return { table, delimiter: null, unreadSheetNames: otherNames };
  }
  if (!hasSheet) throw createNotSpreadsheetError();
  return null;
}

/** A summary by customer has neither dates nor contacts, so no mapping could make it importable. */
function holdsData(table: Table): boolean {
  if (table.rows.length === 0) return false;
  const dataCells = table.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(listValues)
    .filter(({ length }) => length > 1)
    .flat();
  return (
    findColumns(table, DATA_COLUMN_NAMES).length > 0 ||
    dataCells.some((cell) => isDateLike(cell) || /@|^\+?[\d -]{10,}$/.test(String(cell)))
  );
}
