import Papa from 'papaparse';

/** Papa Parse's own pattern misses a formula that holds a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** The first row holds the headings. An amount is a number, so that a spreadsheet can add it up. */
export type CsvRows = (string | number | null)[][];

/** Excel reads UTF-8 only after a byte order mark. Text that would run as a formula gets a leading apostrophe. */
export function formatCsv(rows: CsvRows): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
