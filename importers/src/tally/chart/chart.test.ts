import { describe, expect, it } from 'vitest';

import {
  buildBill,
  buildGroupXml,
  buildLedgerXml,
  buildLine,
  buildReceiptXml,
  buildSaleXml,
  buildVoucherTypeXml,
  buildVoucherXml,
  CUSTOMER,
} from '@/test/support/tally-builders';
import { readRows } from '@/test/support/tally-reader';

function listCustomerNames(rows: string[]) {
  return readRows(rows).customers.map(({ name }) => name);
}

describe('with masters', () => {
  it('finds a customer at any depth under a renamed Sundry Debtors', () => {
    const groups = [
      buildGroupXml('Pune', 'West'),
      buildGroupXml('West', 'Buyers'),
      buildGroupXml('Buyers', 'Current Assets', 'Sundry Debtors'),
    ];

    expect(listCustomerNames([...groups, buildLedgerXml(CUSTOMER, { PARENT: 'Pune' })])).toEqual([CUSTOMER]);
  });

  it('reads a ledger that has the name of its group', () => {
    expect(listCustomerNames([buildGroupXml('X', 'Sundry Debtors'), buildLedgerXml('X', { PARENT: 'X' })])).toEqual([
      'X',
    ]);
  });

  it('leaves out a ledger whose groups form a cycle', () => {
    const rows = [buildGroupXml('A', 'B'), buildGroupXml('B', 'A'), buildLedgerXml(CUSTOMER, { PARENT: 'A' })];

    expect(listCustomerNames(rows)).toEqual([]);
  });

  it.each(['KAVERI HARDWARE', 'Kaveri\u00A0Hardware'])('finds the ledger "%s" from a voucher', (name) => {
    expect(listCustomerNames([buildLedgerXml(name), buildSaleXml()])).toEqual([name]);
  });

  it('leaves out a supplier that also buys', () => {
    expect(listCustomerNames([buildLedgerXml(CUSTOMER, { PARENT: 'Sundry Creditors' }), buildSaleXml()])).toEqual([]);
  });

  it('follows a voucher type to a renamed built-in one', () => {
    const types = [buildVoucherTypeXml('Counter', 'GST Bill'), buildVoucherTypeXml('GST Bill', 'GST Bill', 'Sales')];

    expect(readRows([...types, buildSaleXml({ VOUCHERTYPENAME: 'Counter' })]).invoices).toMatchObject([
      { kind: 'Sale' },
    ]);
  });

  it("trusts a voucher type's parent over its name", () => {
    const rows = [
      buildLedgerXml(),
      buildVoucherTypeXml('Web Sale', 'Sales Order'),
      buildSaleXml({ VOUCHERTYPENAME: 'Web Sale' }),
    ];

    expect(readRows(rows).invoices).toEqual([]);
  });
});

describe('without masters', () => {
  function buildSaleToXml(partyName: string, ...bills: ReturnType<typeof buildBill>[]) {
    return buildVoucherXml('Sales', [buildLine(partyName, -100, ...bills)], { PARTYLEDGERNAME: partyName });
  }

  it("takes a sale's party as a customer", () => {
    expect(listCustomerNames([buildSaleToXml('Nila Stores ')])).toEqual(['Nila Stores']);
  });

  it('takes the ledger debited with a bill when the sale names no party', () => {
    expect(listCustomerNames([buildSaleXml({ PARTYLEDGERNAME: undefined })])).toEqual([CUSTOMER]);
  });

  it('does not take cash as a customer', () => {
    expect(listCustomerNames([buildSaleToXml('Cash')])).toEqual([]);
  });

  it('does not take the ledger that a receipt debits as a customer', () => {
    const receipt = buildVoucherXml('Receipt', [buildLine('Interest', 50), buildLine('Current A/c', -50)]);

    expect(listCustomerNames([buildSaleToXml('Current A/c'), receipt])).toEqual([]);
  });

  it('takes a party with bills as a customer, whatever its name', () => {
    expect(listCustomerNames([buildSaleToXml('Town Cash & Carry', buildBill('1', -100))])).toEqual([
      'Town Cash & Carry',
    ]);
  });

  it('lists the ledgers that it leaves out', () => {
    expect(readRows([buildReceiptXml()]).notes).toEqual([expect.stringMatching(/left out.*"Kaveri Hardware", "Cash"/)]);
  });

  it.each([
    ['GST Tax Invoice', ['Sale']],
    ['Proforma Invoice', []],
  ])('reads the voucher type "%s" by its name', (typeName, expected) => {
    const { invoices } = readRows([buildLedgerXml(), buildSaleXml({ VOUCHERTYPENAME: typeName })]);

    expect(invoices.map(({ kind }) => kind)).toEqual(expected);
  });

  it('refuses to debit a customer by a voucher type that its name does not explain', () => {
    const rows = [buildSaleXml(), buildSaleXml({ GUID: 'v2', VOUCHERTYPENAME: 'SO' })];

    expect(() => readRows(rows)).toThrow('The voucher type "SO" could be a bill or only an order');
  });
});
