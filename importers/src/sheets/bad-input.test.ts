import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { buildCsv, buildWorkbook, readSheets } from '@/test/support/sheet-reader';

import { assertNoQuestion } from '../read-files';

const HEADER = 'Customer,Invoice No,Date,Amount,Balance';
const VALID_ROW = 'Kaveri Hardware,INV-1,25/11/2026,1000.00,1000';
const COMPOUND_FILE_START = Buffer.from('d0cf11e0a1b11ae1', 'hex');

describe('a refused file', () => {
  it.each([
    ['file-empty', Buffer.from(' \n')],
    ['no-invoices', Buffer.from(HEADER)],
    ['not-a-spreadsheet', Buffer.from('%PDF-1.7')],
    ['not-a-spreadsheet', Buffer.from('<html><table></table></html>')],
    ['not-a-spreadsheet', zipSync({ 'word/document.xml': Buffer.from('<document/>') })],
    ['workbook-binary', COMPOUND_FILE_START],
    ['workbook-protected', Buffer.concat([COMPOUND_FILE_START, Buffer.from('EncryptedPackage', 'utf16le')])],
    ['encoding-invalid', Buffer.from(`${HEADER}\nCafé,1,25/11/2026,5,5`, 'latin1')],
    ['spreadsheet-damaged', Buffer.from(`${HEADER}\n"${VALID_ROW}\n${VALID_ROW}`)],
  ])('has the reason %s', (reason, bytes) => {
    expect(() => readSheets({ name: 'export.xls', bytes })).toThrow(expect.objectContaining({ reason }));
  });

  it('is a workbook that was cut short', async () => {
    const { name, bytes } = await buildWorkbook({ Data: [HEADER.split(','), VALID_ROW.split(',')] });

    expect(() => readSheets({ name, bytes: bytes.slice(0, 2000) })).toThrow('damaged or incomplete');
  });

  it('has one row more than the limit', () => {
    expect(() => readSheets(buildCsv(HEADER, VALID_ROW, VALID_ROW), { maxRowCount: 1 })).toThrow('more than 1 rows');
  });
});

describe('an omitted row', () => {
  it.each([
    ['value-missing', ',INV-2,26/11/2026,500,500'],
    ['value-missing', 'Lotus Interiors,,26/11/2026,500,500'],
    ['value-missing', 'Lotus Interiors,INV-2,,500,500'],
    ['value-missing', 'Lotus Interiors,INV-2,26/11/2026,,500'],
    ['date-invalid', 'Lotus Interiors,INV-2,31/11/2026,500,500'],
    ['amount-invalid', 'Lotus Interiors,INV-2,26/11/2026,#REF!,500'],
    ['balance-exceeds-amount', 'Lotus Interiors,INV-2,26/11/2026,500,501'],
    ['cells-shifted', 'Lotus Interiors,INV-2,26/11/2026,1,500,500'],
    ['value-too-long', `${'L'.repeat(201)},INV-2,26/11/2026,500,500`],
    ['date-in-future', 'Kaveri Hardware,CN-1,26/11/2027,-500,'],
    ['duplicate', VALID_ROW],
  ])('is listed as %s while the rest is read', (cause, row) => {
    const { omissions, balances } = readSheets(buildCsv(HEADER, VALID_ROW, row));

    expect({ omissions, balances }).toEqual({ omissions: [`3 ${cause}`], balances: { 'INV-1': 1000_00 } });
  });

  it('is named in the notes with its column and value', () => {
    const { notes } = readSheets(buildCsv(HEADER, VALID_ROW, 'Lotus Interiors,INV-2,soon,500,500'));

    expect(notes).toEqual(['export.csv: Row 3 is left out: Date "soon" is not a date.']);
  });

  it('takes the other lines of its invoice with it', () => {
    const file = buildCsv(
      'Customer,Invoice No,Date,Item,Amount',
      'Lotus Interiors,7,25/11/2026,Paint,40',
      ',7,,Discount,ten',
    );

    expect(readSheets(file).omissions).toEqual(['2 line-rejected', '3 amount-invalid']);
  });

  it('gives no items to the invoice before it when its cells are shifted', () => {
    const file = buildCsv(
      'Customer,Invoice No,Date,Item,Amount',
      'Kaveri Hardware,6,25/11/2026,Taps,10',
      'Lotus, Pune,7,25/11/2026,Paint,40',
      ',,,Labour,50',
    );

    expect(readSheets(file).balances).toEqual({ 6: 10_00 });
  });

  it('is each of two that give one invoice different totals', () => {
    const file = buildCsv(HEADER, VALID_ROW, 'Kaveri Hardware,INV-1,25/11/2026,1200,1000');

    expect(readSheets(file).omissions).toEqual(['2 row-conflict', '3 row-conflict']);
  });

  it('is a partly paid invoice without a balance', () => {
    const file = buildCsv('Customer,Invoice No,Date,Amount,Status', 'Lotus Interiors,7,25/11/2026,40,Partially Paid');

    expect(readSheets(file).omissions).toEqual(['2 balance-unknown']);
  });
});

describe('a question', () => {
  const ambiguousFile = buildCsv(HEADER, 'Kaveri Hardware,INV-1,03/04/2026,1000,1000');

  it('is asked, and no record given, when the dates fit both orders', () => {
    expect(readSheets(ambiguousFile)).toMatchObject({
      question: { topic: 'dateOrder', dates: { DayFirst: '2026-04-03', MonthFirst: '2026-03-04' } },
      bills: [],
    });
  });

  it('names its command-line option', () => {
    expect(() => assertNoQuestion(readSheets(ambiguousFile))).toThrow(/03\/04\/2026.*--date-order/);
  });

  it('is not asked again for a file with the same headers', () => {
    const { history } = readSheets(ambiguousFile, { mapping: { dateOrder: 'MonthFirst' } });

    const { records } = readSheets(buildCsv(HEADER, 'Kaveri Hardware,INV-2,05/06/2026,10,10'), { history });

    expect(records.invoices).toMatchObject([{ date: '2026-05-06' }]);
  });

  it('gives way to a file whose own dates decide', () => {
    const file = buildCsv(HEADER, VALID_ROW, 'Kaveri Hardware,INV-2,03/04/2026,10,10');

    expect(readSheets(file, { mapping: { dateOrder: 'MonthFirst' } }).records.invoices[1]?.date).toBe('2026-04-03');
  });

  it('is asked for 1.250 between semicolons', () => {
    const file = buildCsv('Customer;Invoice No;Date;Amount', 'Kaveri Hardware;1;25.11.2026;1.250');

    expect(readSheets(file).question).toEqual({ topic: 'decimalMark', example: '1.250' });
  });

  it('about unknown headers is answered by naming the columns', () => {
    const file = buildCsv('ग्राहक,बिल,तारीख,रकम', 'Kaveri Hardware,7,25/11/2026,40');

    const { bills } = readSheets(file, {
      headersByField: { customer: 'ग्राहक', number: 'बिल', date: 'तारीख', amount: 'रकम' },
    });

    expect(bills).toEqual(['Kaveri Hardware 7 2026-11-25 2026-11-25 40 40']);
  });
});
