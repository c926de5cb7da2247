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

  it('sends nothing', async () => {
    const { runCommand, writeFile, requests } = await setUpPairedConnector();

    await runCommand(['preview', writeFile('sales.xml', salesXml)]);

    expect(requests).toEqual([]);
  });

  it('reads only the XML files directly in a directory', async () => {
    const { runCommand, writeFile } = await setUpConnector();
    writeFile('books/Sales.XML', salesXml);
    writeFile('books/desktop.ini', '[ViewState]');
    writeFile('books/old/receipts.xml', buildCollectionXml([buildReceiptXml()]));

    const { outputLines } = await runCommand(['preview', 'books']);

    expect(JSON.parse(outputLines.join('\n'))).toMatchObject({ invoices: [{ amount: 5000 }], payments: [] });
  });

  it.each([
    ['missing.xml', 'missing.xml does not exist'],
    ['.', 'holds no XML file'],
  ])('explains the path "%s"', async (inputPath, expected) => {
    const { runCommand } = await setUpConnector();

    expect(await runCommand(['preview', inputPath])).toEqual({
      exitCode: 1,
      outputLines: [],
      errorLines: [expect.stringContaining(expected)],
    });
  });
});
