import { toHundredths } from '@chukta/core';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildBill, buildLine, buildReceiptXml, buildSaleXml, CUSTOMER } from '@/test/support/tally-builders';
import { MASTERS, readRows, readVoucher } from '@/test/support/tally-reader';

describe('a voucher', () => {
  it('gives each of several customers its own record', () => {
    const { invoices, payments } = readVoucher('Journal', buildLine('Nila Stores', -50), buildLine(CUSTOMER, 50));

    expect([...invoices, ...payments].map(({ customerRef }) => customerRef)).toEqual(['Nila Stores', CUSTOMER]);
  });

  it('of a cash sale gives only a ledger entry without a customer', () => {
    const records = readVoucher('Sales', buildLine('Cash', -80), buildLine('Revenue', 80));

    expect(records).toMatchObject({ invoices: [], ledger: [{ customerRef: undefined, debit: 80, credit: 0 }] });
  });

  it.each([
    ['2026-06-30', 0],
    ['2026-07-01', 1],
  ])('post-dated to 1 July gives, on %s, %i payments', (today, expectedCount) => {
    const { payments } = readRows([...MASTERS, buildReceiptXml({ ISPOSTDATED: 'Yes' })], { today });

    expect(payments).toHaveLength(expectedCount);
  });

  it.each([
    { ISCANCELLED: 'Yes' },
    { ISOPTIONAL: 'Yes' },
    { ISDELETED: 'Yes' },
    { VOUCHERTYPENAME: 'Sales Order' },
    { VOUCHERTYPENAME: 'Delivery Note' },
    { VOUCHERTYPENAME: 'Memorandum' },
    { VOUCHERTYPENAME: 'Reversing Journal' },
  ])('with %o is a source without records', (fields) => {
    const { recordsBySource } = readRows([...MASTERS, buildSaleXml({ GUID: 'v1', ...fields })]);

    expect(recordsBySource.get('v1')).toEqual({ customers: [], invoices: [], payments: [], ledger: [] });
  });

  it('has its narration cut to the limit of a ledger entry', () => {
    expect(readRows([buildSaleXml({ NARRATION: 'x'.repeat(1500) })]).ledger[0].narration).toHaveLength(1000);
  });

  it('gives payments less invoices equal to its lines, whatever its bills sum to', () => {
    const amountArbitrary = fc.integer({ min: -999_99, max: 999_99 });
    const lineArbitrary = fc.record({ amount: amountArbitrary, bills: fc.array(amountArbitrary, { maxLength: 3 }) });
    const typeArbitrary = fc.constantFrom('Sales', 'Receipt', 'Credit Note', 'Journal');

    fc.assert(
      fc.property(typeArbitrary, fc.array(lineArbitrary, { maxLength: 4 }), (typeName, entries) => {
        const lines = entries.map(({ amount, bills }) =>
          buildLine(CUSTOMER, amount / 100, ...bills.map((bill) => buildBill('B-1', bill / 100))),
        );

        const { invoices, payments } = readVoucher(
          typeName,
          ...lines,
          buildLine('Current A/c', -90),
          buildLine('TDS', -7),
        );

        const sumAmounts = (records: { amount: number }[]) => sumBy(records, ({ amount }) => toHundredths(amount));
        expect(sumAmounts(payments) - sumAmounts(invoices)).toBe(sumBy(entries, ({ amount }) => amount));
      }),
    );
  });
});
