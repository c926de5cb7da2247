import { describe, expect, it } from 'vitest';

import {
  buildLedgerXml,
  buildLine,
  buildReceiptXml,
  buildReportXml,
  buildSaleXml,
  buildVoucherXml,
  CUSTOMER,
} from '@/test/support/tally-builders';
import { setUpPairedConnector } from '@/test/support/tally-connector';

const SALE_DELETION = { externalRef: 'Sales/0/0', deleted: true };
const REPORT_BILL_DELETION = { externalRef: `${CUSTOMER}/report/2026-06-01/INV-1`, deleted: true };
const CANCELLED_SALE = buildSaleXml({ ISCANCELLED: 'Yes', 'ALLLEDGERENTRIES.LIST': [{}] });
const SALE_CSV = `Customer Name,Invoice Number,Invoice Date,Total\n${CUSTOMER},INV-1,2026-06-01,5000`;
const OUTAGE = Array(4).fill('disconnect');

describe('a second send', () => {
  it.each([
    ['cancelled', CANCELLED_SALE],
    ['optional', buildSaleXml({ ISOPTIONAL: 'Yes' })],
  ])('deletes the records of a voucher that is now %s', async (_state, voucher) => {
    const { sendRows, requests } = await setUpPairedConnector();
    await sendRows([buildSaleXml()]);

    await sendRows([voucher]);

    expect(requests[1].body).toMatchObject({
      invoices: [SALE_DELETION],
      ledger: [{ externalRef: 'Sales/0', deleted: true }],
    });
  });

  it('deletes the record of a line that an edit removed', async () => {
    const { sendRows, requests } = await setUpPairedConnector();
    await sendRows([
      buildLedgerXml(),
      buildVoucherXml('Journal', [buildLine(CUSTOMER, 100), buildLine(CUSTOMER, 200)]),
    ]);

    await sendRows([buildVoucherXml('Journal', [buildLine(CUSTOMER, 200)])]);

    expect(requests[1].body.payments).toMatchObject([
      { externalRef: 'Journal/0/0', amount: 200 },
      { externalRef: 'Journal/1/0', deleted: true },
    ]);
  });

  it('keeps a voucher that the files lack, and says so', async () => {
    const { sendRows, requests } = await setUpPairedConnector();
    await sendRows([buildSaleXml()]);

    const { errorLines } = await sendRows([buildReceiptXml({ DATE: '20260601' })]);

    expect(requests[1].body.invoices).toEqual([]);
    expect(errorLines).toContainEqual(expect.stringContaining('not in these files: 1'));
  });

  it('deletes a voucher that complete books lack', async () => {
    const { sendRows, requests } = await setUpPairedConnector();
    await sendRows([buildSaleXml(), buildReceiptXml()]);

    await sendRows([buildReceiptXml()], '--complete');

    expect(requests[1].body).toMatchObject({ invoices: [SALE_DELETION], payments: [{ amount: 2000 }] });
  });

  it('deletes a bill that a newer report lacks, and keeps its customer', async () => {
    const { runCommand, writeFile, requests } = await setUpPairedConnector();
    await runCommand(['send', writeFile('bills.xml', buildReportXml())]);

    await runCommand(['send', writeFile('bills.xml', buildReportXml([{ BILLPARTY: 'Nila Stores' }]))]);

    expect(requests[1].body).toMatchObject({
      customers: [{ name: CUSTOMER }, { name: 'Nila Stores' }],
      invoices: [{ customerRef: 'Nila Stores' }, REPORT_BILL_DELETION],
    });
  });

  it("replaces a report's bill by its voucher", async () => {
    const { runCommand, writeFile, sendRows, requests } = await setUpPairedConnector();
    await runCommand(['send', writeFile('bills.xml', buildReportXml())]);

    await sendRows([buildSaleXml()]);

    expect(requests[1].body.invoices).toMatchObject([{ kind: 'Sale' }, REPORT_BILL_DELETION]);
  });

  it('deletes an invoice that a spreadsheet gives under a corrected date', async () => {
    const { runCommand, writeFile, store } = await setUpPairedConnector();
    const csv = `${SALE_CSV}\n${CUSTOMER},INV-0,2026-05-20,100`;
    await runCommand(['send', writeFile('sales.csv', csv)]);

    await runCommand(['send', writeFile('sales.csv', csv.replace('2026-06-01', '2026-06-03'))]);

    expect(store.listRecords('invoices')).toMatchObject([{ date: '2026-05-20' }, { date: '2026-06-03' }]);
  });

  it('refuses a spreadsheet that repeats a customer of Tally XML', async () => {
    const { runCommand, writeFile, sendRows } = await setUpPairedConnector();
    await sendRows([buildSaleXml()]);

    const { errorLines } = await runCommand(['send', writeFile('sales.csv', SALE_CSV)]);

    expect(errorLines).toEqual([expect.stringContaining('would count twice')]);
  });

  it('changes from Tally XML to a complete spreadsheet', async () => {
    const { runCommand, writeFile, sendRows, requests } = await setUpPairedConnector();
    await sendRows([buildSaleXml()]);

    await runCommand(['send', writeFile('sales.csv', SALE_CSV), '--complete']);

    expect(requests[1].body.invoices).toMatchObject([{ number: 'INV-1' }, SALE_DELETION]);
  });

  it('deletes what an unanswered send may have stored', async () => {
    const { sendRows, requests, replies } = await setUpPairedConnector();
    replies.push(...OUTAGE);
    await sendRows([buildSaleXml()]);

    await sendRows([CANCELLED_SALE]);

    expect(requests.at(-1).body.invoices).toEqual([SALE_DELETION]);
  });

  it('repeats a deletion that was not confirmed', async () => {
    const { sendRows, requests, replies } = await setUpPairedConnector();
    await sendRows([buildSaleXml()]);
    replies.push(...OUTAGE);
    await sendRows([CANCELLED_SALE]);

    await sendRows([CANCELLED_SALE]);

    expect(requests[5].body.invoices).toEqual([SALE_DELETION]);
  });

  it('knows what was sent before the company was paired again', async () => {
    const { runCommand, sendRows, requests } = await setUpPairedConnector();
    await sendRows([buildSaleXml()]);
    await runCommand(['pair', 'WXYZ6789']);

    await sendRows([CANCELLED_SALE]);

    expect(requests[2].body.invoices).toEqual([SALE_DELETION]);
  });
});
