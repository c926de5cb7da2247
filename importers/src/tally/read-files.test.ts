import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildCollectionXml,
  buildCompanyXml,
  buildExportXml,
  buildGroupXml,
  buildLedgerXml,
  buildReceiptXml,
  buildReportXml,
  buildSaleXml,
  CUSTOMER,
} from '@/test/support/tally-builders';
import { readDocuments, readRows } from '@/test/support/tally-reader';

describe('several files', () => {
  it('give the same records in any order', () => {
    const documents = [
      buildCollectionXml([buildCompanyXml('Acme')]),
      buildCollectionXml([buildGroupXml('Local', 'Sundry Debtors')]),
      buildExportXml([buildLedgerXml(CUSTOMER, { GUID: 'c1', PARENT: 'Local', OPENINGBALANCE: '-90' })]),
      buildExportXml([buildSaleXml({ ALTERID: '9', DATE: '20260501' })]),
      buildExportXml([buildSaleXml({ ALTERID: ' 10' }), buildReceiptXml()]),
      buildReportXml(),
    ];

    fc.assert(
      fc.property(fc.shuffledSubarray(documents, { minLength: documents.length }), (shuffledDocuments) => {
        const { invoices, payments } = readDocuments(shuffledDocuments);

        expect(sortBy([...invoices, ...payments], ['date'])).toMatchObject([
          { customerRef: 'c1', date: '2026-04-01', amount: 90 },
          { customerRef: 'c1', date: '2026-06-01', amount: 5000 },
          { customerRef: 'c1', date: '2026-07-01', amount: 2000 },
        ]);
      }),
    );
  });

  it('merge the fields of a repeated ledger', () => {
    const documents = [{ GUID: 'c1' }, { CLOSINGBALANCE: '-40' }].map((fields) =>
      buildCollectionXml([buildLedgerXml(CUSTOMER, fields)]),
    );

    expect(readDocuments(documents).customers).toEqual([{ externalRef: 'c1', name: CUSTOMER, closingBalance: 40 }]);
  });

  it.each([buildCollectionXml([]), buildReportXml([])])('are refused when one has no rows %#', (emptyDocument) => {
    const documents = [buildCollectionXml([buildLedgerXml()]), emptyDocument];

    expect(() => readDocuments(documents)).toThrow('file-1.xml: The export is empty: the company was not open');
  });
});

describe('two companies with one GUID', () => {
  const rows = [
    buildCompanyXml('A &  B', { COMPANYNUMBER: ' 10001', BOOKSFROM: '20250401' }),
    buildCompanyXml('A &  B 2026', { COMPANYNUMBER: ' 10002', BOOKSFROM: '20260401' }),
    buildLedgerXml(CUSTOMER, { GUID: 'company-000000c1', OPENINGBALANCE: '-90' }),
  ];

  it.each([
    ['A &  B', '2025-04-01'],
    ['10002', '2026-04-01'],
  ])('are told apart by "%s"', (company, date) => {
    expect(readRows(rows, { company }).invoices).toMatchObject([{ date }]);
  });

  it('need a choice', () => {
    expect(() => readRows(rows)).toThrow('several Tally companies: "A &  B" (10001), "A &  B 2026" (10002)');
  });

  it('do not stand in for a company that is not listed', () => {
    expect(() => readRows(rows, { company: 'C' })).toThrow('The files list no Tally company "C"');
  });
});

describe('a later read', () => {
  it('knows the customer of a file that has only receipts', () => {
    const { history } = readRows([buildLedgerXml(CUSTOMER, { GUID: 'c1' })]);

    expect(readRows([buildReceiptXml()], { history }).payments).toMatchObject([{ customerRef: 'c1', amount: 2000 }]);
  });

  it('keeps the ref of a customer first read without a GUID', () => {
    const { history } = readRows([buildSaleXml()]);

    expect(readRows([buildLedgerXml(CUSTOMER, { GUID: 'c1' })], { history }).customers).toMatchObject([
      { externalRef: CUSTOMER },
    ]);
  });

  it('follows a renamed ledger, also from vouchers with its former name', () => {
    const { history } = readRows([buildLedgerXml(CUSTOMER, { GUID: 'c1' })]);

    const records = readRows([buildLedgerXml('Kaveri LLP', { GUID: 'c1' }), buildSaleXml()], { history });

    expect(records).toMatchObject({ customers: [{ name: 'Kaveri LLP' }], invoices: [{ customerRef: 'c1' }] });
  });

  it('tells a new ledger from the renamed one whose name it took', () => {
    const { history } = readRows([buildLedgerXml(CUSTOMER, { GUID: 'c1' })]);
    const ledgers = [buildLedgerXml(CUSTOMER, { GUID: 'c2' }), buildLedgerXml('Kaveri (old)', { GUID: 'c1' })];

    expect(readRows([...ledgers, buildSaleXml()], { history }).invoices).toMatchObject([{ customerRef: 'c2' }]);
  });

  it('drops a closing balance that a new voucher has outdated', () => {
    const { history } = readRows([buildLedgerXml(CUSTOMER, { CLOSINGBALANCE: '-5000' }), buildSaleXml()]);

    expect(readRows([buildReceiptXml()], { history }).customers[0].closingBalance).toBeUndefined();
  });

  it.each([
    ['the company', buildCompanyXml('Acme', { BOOKSFROM: '20260401' })],
    ['only a voucher', buildReceiptXml()],
  ])("does not count last year's sale again as an opening balance, given %s", (_evidence, row) => {
    const { history } = readRows([
      buildLedgerXml(CUSTOMER, { OPENINGBALANCE: '0' }),
      buildSaleXml({ DATE: '20260301' }),
    ]);

    expect(readRows([buildLedgerXml(CUSTOMER, { OPENINGBALANCE: '-5000' }), row], { history }).invoices).toEqual([]);
  });

  it('takes a corrected opening balance that comes with all vouchers', () => {
    const { history } = readRows([buildLedgerXml(CUSTOMER, { OPENINGBALANCE: '-90' }), buildReceiptXml()]);

    const { invoices } = readRows([buildLedgerXml(CUSTOMER, { OPENINGBALANCE: '-70' }), buildReceiptXml()], {
      history,
    });

    expect(invoices).toMatchObject([{ amount: 70 }]);
  });

  it('refuses a new customer whose earlier receipt was left out', () => {
    const { history } = readRows([buildReceiptXml()]);

    expect(() => readRows([buildSaleXml()], { history })).toThrow('Add the vouchers from 1 Jul 2026 onwards');
  });

  it('takes a new customer together with the receipt that was left out', () => {
    const { history } = readRows([buildReceiptXml()]);

    expect(readRows([buildSaleXml(), buildReceiptXml()], { history }).payments).toMatchObject([{ amount: 2000 }]);
  });
});
