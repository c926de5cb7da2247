import { describe, expect, it } from 'vitest';

import { buildCompanyXml, buildLedgerXml, buildSaleXml, CUSTOMER } from '@/test/support/tally-builders';
import { readRows } from '@/test/support/tally-reader';

function readLedger(fields: Parameters<typeof buildLedgerXml>[1]) {
  return readRows([buildCompanyXml('Acme'), buildLedgerXml(CUSTOMER, fields)]);
}

describe('a customer', () => {
  it.each([
    [{ CLOSINGBALANCE: '-700.00', CURRENCYNAME: '₹' }, 700],
    [{ CLOSINGBALANCE: '250.50' }, -250.5],
    [{ CLOSINGBALANCE: '' }, 0],
    [{}, undefined],
    [{ CLOSINGBALANCE: '-8300.00', CURRENCYNAME: '$' }, undefined],
    [{ CLOSINGBALANCE: '-$100.00 @ ₹ 83/$ = -₹ 8300.00' }, undefined],
  ])('with %o has the closing balance %s', (fields, expected) => {
    expect(readLedger(fields).customers.map(({ closingBalance }) => closingBalance)).toEqual([expected]);
  });

  it.each([
    [{ EMAIL: 'A@example.com; b@example.com', EMAILCC: 'a@example.com' }, ['a@example.com', 'b@example.com']],
    [{ LEDGERMOBILE: '098765-43210 / 9876500000' }, ['+919876543210', '+919876500000']],
    [{ LEDGERMOBILE: '202 555 0143', LEDGERCOUNTRYISDCODE: '+1' }, ['+12025550143']],
    [{ 'CONTACTDETAILS.LIST': [{ PHONENUMBER: '9876543210', COUNTRYISDCODE: '+91' }] }, ['+919876543210']],
    [{ LEDGERPHONE: '022-23456789, 9876543210' }, ['+919876543210']],
    [{ EMAIL: 'none', LEDGERMOBILE: '123' }, []],
  ])('with %j has the contacts %j', (fields, expected) => {
    expect(readLedger(fields).customers[0].contacts).toMatchObject(expected.map((value) => ({ value })));
  });

  it('states no contacts when the reply did not fetch them', () => {
    expect(readLedger({}).customers[0].contacts).toBeUndefined();
  });
});

describe('an opening balance', () => {
  const bills = [{ NAME: 'OLD-1', BILLDATE: '20260210', BILLCREDITPERIOD: '1 Months', OPENINGBALANCE: '-600.00' }];

  it('gives its bills, and the rest dated at the start of the books', () => {
    const { invoices } = readLedger({ OPENINGBALANCE: '-1000.00', 'BILLALLOCATIONS.LIST': bills });

    expect(invoices).toMatchObject([
      { kind: 'Opening', number: 'OLD-1', date: '2026-02-10', dueDate: '2026-03-10', amount: 600 },
      { kind: 'Opening', number: 'Opening balance', date: '2026-04-01', amount: 400 },
    ]);
  });

  it('below its bills gives an Adjustment for the difference', () => {
    const { payments } = readLedger({ OPENINGBALANCE: '-500.00', 'BILLALLOCATIONS.LIST': bills });

    expect(payments).toMatchObject([{ kind: 'Adjustment', amount: 100 }]);
  });

  it('gives a ledger entry for each part', () => {
    const { ledger } = readLedger({ OPENINGBALANCE: '-500.00', 'BILLALLOCATIONS.LIST': bills });

    expect(ledger).toMatchObject([{ debit: 600 }, { credit: 100 }]);
  });

  it("follows a bill's sign and not its advance flag", () => {
    const advance = { NAME: 'ADV-1', ISADVANCE: 'No', OPENINGBALANCE: '300.00' };

    const { payments } = readLedger({ OPENINGBALANCE: '300.00', 'BILLALLOCATIONS.LIST': [advance] });

    expect(payments).toMatchObject([{ amount: 300, invoiceRefs: [{ number: 'ADV-1' }] }]);
  });

  it('is dated at the first voucher when no file lists the company', () => {
    const { invoices } = readRows([
      buildLedgerXml(CUSTOMER, { OPENINGBALANCE: '-90' }),
      buildSaleXml({ DATE: '20260405' }),
    ]);

    expect(invoices).toContainEqual(expect.objectContaining({ kind: 'Opening', date: '2026-04-05' }));
  });
});
