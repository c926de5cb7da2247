import { describe, expect, it } from 'vitest';

import { buildCollectionXml, buildReceiptXml, buildSaleXml, CUSTOMER } from '@/test/support/tally-builders';
import { setUpConnector, setUpPairedConnector } from '@/test/support/tally-connector';

describe('preview', () => {
  const salesXml = buildCollectionXml([buildSaleXml()]);

  it('prints one JSON object, and its notes apart from it', async () => {
    const { runCommand, writeFile } = await setUpConnector();

    const { outputLines, errorLines } = await runCommand(['preview', writeFile('sales.xml', salesXml)]);

    expect(JSON.parse(outputLines.join('\n'))).toEqual({
      customers: [{ externalRef: CUSTOMER, name: CUSTOMER }],
      invoices: [expect.objectContaining({ number: 'INV-1' })],
      payments: [],
      ledger: [expect.objectContaining({ debit: 5000 })],
    });
    expect(errorLines).toContainEqual(expect.stringMatching(/left out.*"Sales"/));
  });

  it.each([
    ['day', '2026-04-03'],
    ['month', '2026-03-04'],
  ])('reads a CSV file with --date-order %s', async (dateOrder, expected) => {
    const { runCommand, writeFile } = await setUpConnector();
    const filePath = writeFile(
      'sales.csv',
      'Customer Name,Invoice Number,Invoice Date,Total\nNila Stores,7,03/04/2026,90',
    );

    const { outputLines } = await runCommand(['preview', filePath, '--date-order', dateOrder]);

    expect(JSON.parse(outputLines.join('\n')).invoices).toMatchObject([{ date: expected, amount: 90 }]);
  });

  it('sends nothing', async () => {
    const { runCommand, writeFile, requests } = await setUpPairedConnector();

    await runCommand(['preview', writeFile('sales.xml', salesXml)]);

    expect(requests).toEqual([]);
  });

  it('reads only the exports directly in a directory', async () => {
    const { runCommand, writeFile } = await setUpConnector();
    writeFile('books/Sales.XML', salesXml);
    writeFile('books/desktop.ini', '[ViewState]');
    writeFile('books/old/receipts.xml', buildCollectionXml([buildReceiptXml()]));

    const { outputLines } = await runCommand(['preview', 'books']);

    expect(JSON.parse(outputLines.join('\n'))).toMatchObject({ invoices: [{ amount: 5000 }], payments: [] });
  });

  it.each([
    ['missing.xml', 'missing.xml does not exist'],
    ['.', 'holds no XML, CSV or XLSX file'],
  ])('explains the path "%s"', async (inputPath, expected) => {
    const { runCommand } = await setUpConnector();

    expect(await runCommand(['preview', inputPath])).toEqual({
      exitCode: 1,
      outputLines: [],
      errorLines: [expect.stringContaining(expected)],
    });
  });
});
