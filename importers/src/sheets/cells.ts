import { ImportError } from '../import-error';

/** A trimmed text, or the value of a workbook's numeric cell. A date cell is its `YYYY-MM-DD` text. */
export type Cell = string | number;

/** A row with at least one value. */
export interface SheetRow {
  rowNumber: number;
  cells: Cell[];
  /** True when an unquoted delimiter inside a value has moved the later cells into other columns. */
  isShifted?: boolean;
}

/** The rows in which the header is looked for. */
export const MAX_TITLE_ROW_COUNT = 50;

/** Also drops a whole number's `.0`, and the apostrophe or `="…"` with which exports mark a value as text. */
export function cleanText(text: string): string {
  return text
    .replace(/[\u200B\u200E\u200F]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^(\d+)\.0$/, '$1')
    .replace(/^'(?=[\d=+@-])|^="(.*)"$/, '$1');
}

export function listValues({ cells }: SheetRow): Cell[] {
  return cells.filter((cell) => cell !== '');
}

/** While a file is being parsed, `rowCount` may include `allowance` title rows. */
export function assertRowCount(rowCount: number, maxRowCount: number, allowance = MAX_TITLE_ROW_COUNT): void {
  if (rowCount <= maxRowCount + allowance) return;
  throw new ImportError('too-many-rows', `The file has more than ${maxRowCount} rows. Export a shorter period.`);
}
