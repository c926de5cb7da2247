import { concatRecords, readFiles, type InputFile, type ReadOptions } from '@chukta/importers';
import { Workbook } from 'exceljs';

import { reconcileRecords } from '../samples/sample-check';

/** A workbook cell: a plain value, or a value with its number format. */
export type WorkbookCell = string | number | null | [value: number | Date, numberFormat: string];

export function buildCsv(...lines: string[]): InputFile {
  return { name: 'export.csv', bytes: Buffer.from(lines.join('\n')) };
}

export async function buildWorkbook(rowsBySheetName: Record<string, WorkbookCell[][]>): Promise<InputFile> {
  const workbook = new Workbook();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    const sheet = workbook.addWorksheet(name);
    for (const cells of rows) {
      const row = sheet.addRow(cells.map((cell) => (Array.isArray(cell) ? cell[0] : cell)));
      cells.forEach((cell, index) => Array.isArray(cell) && (row.getCell(index + 1).numFmt = cell[1]));
    }
  }
  return { name: 'export.xlsx', bytes: new Uint8Array(await workbook.xlsx.writeBuffer()) };
}

/** Reads `files` and reconciles their records as the server would in an empty company. Describes the last sheet. */
export function readSheets(files: InputFile | InputFile[], options: Partial<ReadOptions> = {}) {
  const result = readFiles([files].flat(), { today: '2027-01-08', ...options });
  const records = concatRecords([...result.recordsBySource.values()]);
  const { invoices, totals } = reconcileRecords(records);
  const { layout, omittedRows } = result.sheets.at(-1)!;
  return {
    ...result,
    ...layout,
    records,
    totals,
    omittedRows,
    omissions: omittedRows.map(({ rowNumber, cause }) => `${rowNumber} ${cause}`),
    balances: Object.fromEntries(invoices.map(({ number, balance }) => [number, balance])),
    /** `<customer> <number> <date> <due date> <amount> <balance>`, with decimal amounts. */
    bills: invoices.map((invoice) =>
      [
        invoice.customerName,
        invoice.number,
        invoice.date,
        invoice.dueDate,
        invoice.amount / 100,
        invoice.balance / 100,
      ].join(' '),
    ),
  };
}
