import { expect, it } from 'vitest';

import { buildCsv, buildWorkbook, readSheets } from '@/test/support/sheet-reader';

import { parseNumber } from './amounts';
import { parseDate } from './dates';

const ROWS = [
  ['Customer', 'Invoice No', 'Date', 'Due Date', 'Amount', 'Balance', 'Status'],
  ['Café Kaveri', 'INV-1', '25/11/2026', '05/12/2026', '1250.50', '250.50', 'Partial'],
  ['Lotus Interiors', 'INV-2', '01/12/2026', '31/12/2026', '900.00', '', 'Paid'],
];
const joinRows = (delimiter: string, rows = ROWS) => rows.map((cells) => cells.join(delimiter)).join('\n');
const TEXT = joinRows(',');
const expectedRecords = readSheets(buildCsv(TEXT)).records;

it('reads the plain file', () => {
  expect(readSheets(buildCsv(TEXT)).bills).toEqual([
    'Café Kaveri INV-1 2026-11-25 2026-12-05 1250.5 250.5',
    'Lotus Interiors INV-2 2026-12-01 2026-12-31 900 0',
  ]);
});

it.each([
  ['semicolons and decimal commas', joinRows(';').replaceAll('.', ',')],
  ['tabs', joinRows('\t')],
  ['a BOM', `\uFEFF${TEXT}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['other letter case', TEXT.replace(/^.*|Paid/g, (text) => text.toUpperCase())],
  ['padded cells', joinRows(' ,\u00A0 ')],
  ['cells padded with NUL', joinRows('\0,')],
  ['empty rows', `\n${TEXT.replaceAll('\n', '\n\n,,,,,,\n')}\n`],
  ['a title above the header', `Meridian Traders, Pune\nSales; all\n\n${joinRows('\t')}`],
  ['a header repeated on each page', joinRows(',', [...ROWS.slice(0, 2), ROWS[0]!, ROWS[2]!])],
  [
    'columns in another order',
    joinRows(
      ',',
      ROWS.map((cells) => [...cells].reverse()),
    ),
  ],
])('gives the same records with %s', (_variant, content) => {
  expect(readSheets({ name: 'export.csv', bytes: Buffer.from(content) }).records).toEqual(expectedRecords);
});

it('gives the same records from the second sheet of a workbook', async () => {
  expect(readSheets(await buildWorkbook({ Cover: [['Sales']], Data: ROWS })).records).toEqual(expectedRecords);
});

it.each([
  ['1,23,456.78', 123456.78],
  ['123,456.78', 123456.78],
  ['₹ 1,500', 1500],
  ['Rs. 1,500/-', 1500],
  ['-$175,804.25', -175804.25],
  ['(250.00)', -250],
  ['250.00-', -250],
  ['12,500.00 Dr', 12500],
  ['12,500.00 Cr', -12500],
  ['12,34', null],
  ['3.3E+18', null],
  ['12 boxes', null],
])('reads the amount %s', (text, expected) => {
  expect(parseNumber(text, 'Point')).toBe(expected);
});

it.each([
  '2026-09-02',
  '2026/9/2',
  '02/09/2026',
  '2.9.26',
  '02-Sep-26',
  '2nd September 2026',
  'Sept 2, 2026',
  '2026-09-02T23:30:00Z',
  '02/09/2026 11:30 PM',
  '20260902',
  46267,
])('reads the date %s', (cell) => {
  expect(parseDate(cell, 'DayFirst')).toBe('2026-09-02');
});

it.each(['31/02/2026', '02-Foo-26', '1/1/1900', 'soon'])('reads no date from %s', (text) => {
  expect(parseDate(text, 'DayFirst')).toBeNull();
});
