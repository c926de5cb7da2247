import { assertRowCount, cleanText, type Cell, type SheetRow } from '../cells';
import { convertSerialDate } from '../dates';
import { readNumberFormats, type NumberFormat } from './number-formats';
import { visitPart, type Attributes } from './workbook-parts';

/** Zoho's widest export has 172. The limit keeps a stray cell far to the right from widening every row. */
const MAX_COLUMN_COUNT = 400;
const DAYS_FROM_1900_TO_1904_EPOCH = 1462;

interface Workbook {
  archive: Uint8Array;
  sharedStrings: string[];
  formats: NumberFormat[];
  serialDateOffset: number;
}

/** Yields the rows of each visible worksheet of an XLSX file, parsing each on demand. */
export function* parseWorkbook(
  archive: Uint8Array,
  maxRowCount: number,
): Generator<{ rows: SheetRow[]; otherNames: string[] }> {
  const partNamesById = new Map<string | undefined, string>();
  visitPart(archive, 'xl/_rels/workbook.xml.rels', {
    onOpen: (_name, { Id, Target = '' }) =>
      partNamesById.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`),
  });

  const sheets: { name: string; partName: string }[] = [];
  let serialDateOffset = 0;
  visitPart(archive, 'xl/workbook.xml', {
    onOpen(elementName, { name = '', state = 'visible', date1904, 'r:id': id }) {
      if (date1904 === '1' || date1904 === 'true') serialDateOffset = DAYS_FROM_1900_TO_1904_EPOCH;
      if (elementName === 'sheet' && state === 'visible') sheets.push({ name, partName: partNamesById.get(id) ?? '' });
    },
  });

  const workbook = {
    archive,
    serialDateOffset,
    sharedStrings: readSharedStrings(archive),
    formats: readNumberFormats(archive),
  };
  for (const { name, partName } of sheets) {
    const otherNames = sheets.map((sheet) => sheet.name).filter((otherName) => otherName !== name);
    yield { otherNames, rows: readRows(workbook, partName, maxRowCount) };
  }
}

function readSharedStrings(archive: Uint8Array): string[] {
  const strings: string[] = [];
  let runs: string[] = [];
  visitPart(archive, 'xl/sharedStrings.xml', {
    onClose(name, _attributes, text) {
      if (name === 't') runs.push(text);
      // A phonetic run repeats the text.
      if (name === 'rPh') runs.pop();
      if (name !== 'si') return;
      strings.push(decodeString(runs.join('')));
      runs = [];
    },
  });
  return strings;
}

function readRows(workbook: Workbook, partName: string, maxRowCount: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let row: SheetRow = { rowNumber: 0, cells: [] };
  let columnIndex = -1;
  let value = '';

  visitPart(workbook.archive, partName, {
    onOpen(name, { r: reference }) {
      if (name === 'row') {
        row = { rowNumber: Number(reference) || row.rowNumber + 1, cells: [] };
        columnIndex = -1;
      } else if (name === 'c') {
        columnIndex = reference ? getColumnIndex(reference) : columnIndex + 1;
        value = '';
      }
    },
    onClose(name, attributes, text) {
      if (name === 'v' || name === 't') {
        value += text;
      } else if (name === 'c' && value !== '' && columnIndex < MAX_COLUMN_COUNT) {
        while (row.cells.length < columnIndex) row.cells.push('');
        row.cells[columnIndex] = convertValue(value, attributes, workbook);
      } else if (name === 'row' && row.cells.some((cell) => cell !== '')) {
        rows.push(row);
        assertRowCount(rows.length, maxRowCount);
      }
    },
  });
  return rows;
}

/** Returns 0 for `A7` and 26 for `AA7`. */
function getColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (const letter of reference.replace(/\d+$/, '')) columnNumber = columnNumber * 26 + letter.charCodeAt(0) - 64;
  return columnNumber - 1;
}

function convertValue(value: string, { t: type = 'n', s: styleIndex = '0' }: Attributes, workbook: Workbook): Cell {
  if (type === 's') return workbook.sharedStrings[Number(value)] ?? '';
  if (type !== 'n') return decodeString(value);

  const number = Number(value);
  const format = workbook.formats[Number(styleIndex)];
  if (format === 'Date') return convertSerialDate(number + workbook.serialDateOffset) ?? number;
  if (format === 'Credit') return -Math.abs(number);
  return format === 'DebitWhenNegative' ? -number : number;
}

/** A workbook writes a control character, such as a carriage return, as `_x000D_`. */
function decodeString(text: string): string {
  return cleanText(text.replace(/_x00[01][\dA-F]_/g, ' '));
}
