import { maxBy, median } from 'es-toolkit';
import Papa from 'papaparse';

import { ImportError } from '../../import-error';
import { assertRowCount, cleanText, MAX_TITLE_ROW_COUNT, type SheetRow } from '../cells';
import { countKnownHeaders } from '../column-names';

const DELIMITERS = [',', ';', '\t', '|'];

export function parseCsv(text: string, maxRowCount: number): { rows: SheetRow[]; delimiter: string } {
  const lines = text.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(lines);
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(lines, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber += 1;
      // After an unbalanced quote, the parser takes the following rows for one cell.
      if (errors.length > 0) {
        const message = `Row ${rowNumber} has a quotation mark that is not closed. Export the file again.`;
        throw new ImportError('spreadsheet-damaged', message);
      }
      const cells = data.map(cleanText);
      if (cells.some((cell) => cell !== '')) rows.push({ rowNumber, cells });
      assertRowCount(rows.length, maxRowCount);
    },
  });
  return { rows, delimiter };
}

/** Papa Parse's own guess fails under title rows, so the delimiter is the one that reveals a known header. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, 100_000), { delimiter, skipEmptyLines: true });
    const rows = data.slice(0, MAX_TITLE_ROW_COUNT);
    const headerCount = Math.max(...rows.map(countKnownHeaders));
    return { delimiter, headerCount, columnCount: median(rows.map(({ length }) => length)) };
  });
  const recognized = candidates.filter(({ headerCount }) => headerCount > 1);
  const best =
    maxBy(recognized, ({ headerCount }) => headerCount) ?? maxBy(candidates, ({ columnCount }) => columnCount);
  return best?.delimiter ?? ',';
}
