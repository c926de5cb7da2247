import { describe, expect, it } from 'vitest';

import { buildBill, buildLedgerXml, buildLine, buildSaleXml, CUSTOMER } from '@/test/support/tally-builders';
import { MASTERS, readRows, readVoucher } from '@/test/support/tally-reader';

describe('a debit', () => {
  it('in a sale is a Sale numbered by its bill', () => {
    const { invoices } = readRows([...MASTERS, buildSaleXml({ GUID: 'v1' }, { BILLCREDITPERIOD: '30 Days' })]);

    expect(invoices).toEqual([
      {
        externalRef: 'v1/0/0',
        customerRef: CUSTOMER,
        kind: 'Sale',
        number: 'INV-1',
        date: '2026-06-01',
        dueDate: '2026-07-01',
        amount: 5000,
      },
    ]);
  });

  it.each([
    ['Sales', 'Revenue', 'Sale', '7'],
    ['Payment', 'Current A/c', 'Reversal', 'Payment 7'],
    ['Journal', 'Current A/c', 'Reversal', 'Journal 7'],
    ['Debit Note', 'Interest', 'Adjustment', 'Debit Note 7'],
  ])('without a bill, in a %s that credits %s, is a %s numbered "%s"', (typeName, creditedLedger, kind, number) => {
    const { invoices } = readVoucher(typeName, buildLine(CUSTOMER, -300), buildLine(creditedLedger, 300));

    expect(invoices).toMatchObject([{ kind, number, amount: 300 }]);
  });

  it.each([
    ['30 Days', '2026-05-01'],
    ['', '2026-04-01'],
  ])('against a bill with the period "%s" keeps its due date', (creditPeriod, dueDate) => {
    const bill = buildBill('INV-1', -5000, {
      BILLTYPE: 'Agst Ref',
      BILLDATE: '20260401',
      BILLCREDITPERIOD: creditPeriod,
    });

    const { invoices } = readVoucher('Payment', buildLine(CUSTOMER, -5000, bill), buildLine('Current A/c', 5000));

    expect(invoices).toMatchObject([{ number: 'INV-1', date: '2026-06-01', dueDate }]);
  });

  it.each([
    ['10 Days', '2026-06-11'],
    [undefined, undefined],
  ])("without a period takes the ledger's period %s", (creditPeriod, expected) => {
    const { invoices } = readRows([buildLedgerXml(CUSTOMER, { BILLCREDITPERIOD: creditPeriod }), buildSaleXml()]);

    expect(invoices.map(({ dueDate }) => dueDate)).toEqual([expected]);
  });

  it('in a foreign currency keeps both amounts', () => {
    const { invoices, ledger } = readVoucher('Sales', buildLine(CUSTOMER, '-$100.00 @ ₹ 83/$ = -₹ 8300.00'));

    expect([...invoices, ...ledger]).toMatchObject([
      { amount: 100, currency: 'USD', amountBase: 8300 },
      { debit: 8300 },
    ]);
  });
});
