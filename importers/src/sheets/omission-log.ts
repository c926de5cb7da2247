import {
  isRejectedRow,
  normalizeInvoiceNumber,
  type OmissionCause,
  type OmittedRow,
  type SheetField,
  type SheetLayout,
} from '@chukta/core';

import { listValues, type SheetRow } from './cells';
import { LineError, type Line } from './line';

const MAX_EXCERPT_LENGTH = 80;
const EXCERPT_FIELDS: SheetField[] = ['customer', 'number'];

/** Collects every row under the header that gives no record, with its cause. */
export class OmissionLog {
  /** The normalized numbers of the rejected rows. Any cell of a shifted row may be its number. */
  readonly rejectedNumbers = new Set<string>();
  private readonly omittedRows: OmittedRow[] = [];

  constructor(private readonly layout: SheetLayout) {}

  addRow(row: SheetRow, cause: OmissionCause, field?: SheetField): void {
    const { columns, mapping } = this.layout;
    const columnIndex = (field && mapping.columns[field]) ?? -1;
    const keyValues = EXCERPT_FIELDS.flatMap((keyField) => row.cells[mapping.columns[keyField] ?? -1] || []);
    const omittedRow = {
      rowNumber: row.rowNumber,
      cause,
      excerpt: (keyValues.length > 0 ? keyValues : listValues(row)).join(' · ').slice(0, MAX_EXCERPT_LENGTH),
      column: columns[columnIndex]?.header ?? field ?? '',
      value: String(row.cells[columnIndex] ?? '').slice(0, MAX_EXCERPT_LENGTH),
    };
    this.omittedRows.push(omittedRow);

    const numbers = cause === 'cells-shifted' ? row.cells : [row.cells[mapping.columns.number ?? -1]];
    if (isRejectedRow(omittedRow))
      for (const number of numbers) this.rejectedNumbers.add(normalizeInvoiceNumber(String(number)));
  }

  /** Returns the result of `parseLines`, or logs all of `lines` and returns null when it throws a LineError. */
  tryLines<T>(lines: Line[], parseLines: () => T): T | null {
    try {
      return parseLines();
    } catch (error) {
      if (!(error instanceof LineError)) throw error;
      for (const line of lines) {
        if (line === error.line || !error.field) this.addRow(line.row, error.reason, error.field);
        else this.addRow(line.row, 'line-rejected');
      }
      return null;
    }
  }

  listRows(): OmittedRow[] {
    return [...this.omittedRows].sort((first, second) => (first.rowNumber ?? 0) - (second.rowNumber ?? 0));
  }
}
