import { toHundredths } from '@chukta/core';
import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildBill, buildLedgerXml, buildLine, buildVoucherXml, CUSTOMER } from '@/test/support/tally-builders';
import { MASTERS, readRows, readVoucher } from '@/test/support/tally-reader';

describe('a credit', () => {
  it.each([
    ['Receipt', 'Receipt'],
    ['Credit Note', 'CreditNote'],
    ['Journal', 'Adjustment'],
  ])('in a %s is a payment of the kind %s', (typeName, kind) => {
    const { payments } = readVoucher(typeName, buildLine('Current A/c', -400), buildLine(CUSTOMER, 400));

    expect(payments).toMatchObject([{ kind, amount: 400 }]);
  });

  it.each(['Agst Ref', 'Advance', 'New Ref'])('names its bill of the type %s', (billType) => {
    const line = buildLine(CUSTOMER, 400, buildBill('B-1', 400, { BILLTYPE: billType }));

    expect(readVoucher('Receipt', line).payments).toMatchObject([{ invoiceRefs: [{ number: 'B-1', amount: 400 }] }]);
  });

  it('counts on each line of the same customer', () => {
    const { payments } = readVoucher(
      'Receipt',
      buildLine(CUSTOMER, 100),
      buildLine(CUSTOMER, 200),
      buildLine('Current A/c', -300),
    );

    expect(payments).toMatchObject([
      { externalRef: 'Receipt/0/0', amount: 100 },
      { externalRef: 'Receipt/1/0', amount: 200 },
    ]);
  });

  it('has the cheque number as its reference', () => {
    const bankLine = { ...buildLine('Current A/c', -400), 'BANKALLOCATIONS.LIST': [{ INSTRUMENTNUMBER: '004512' }] };

    expect(readVoucher('Receipt', buildLine(CUSTOMER, 400), bankLine).payments).toMatchObject([
      { reference: '004512' },
    ]);
  });

  it('in a receipt is an Adjustment for the tax deducted', () => {
    const credit = buildLine(CUSTOMER, 100_000, buildBill('INV-1', 100_000));

    const { payments } = readVoucher('Receipt', credit, buildLine('Current A/c', -90_000), buildLine('TDS', -10_000));

    expect(payments).toMatchObject([
      { kind: 'Receipt', amount: 90_000, invoiceRefs: [{ number: 'INV-1', amount: 90_000 }] },
      { kind: 'Adjustment', amount: 10_000, invoiceRefs: [{ number: 'INV-1', amount: 10_000 }] },
    ]);
  });

  it('is split so that the Receipts sum to the money received', () => {
    const creditsArbitrary = fc.array(fc.integer({ min: 1, max: 999_99 }), { minLength: 1, maxLength: 5 });

    fc.assert(
      fc.property(creditsArbitrary, fc.nat(), (credits, seed) => {
        const received = seed % (sum(credits) + 1);
        const debits = [buildLine('Current A/c', -received / 100), buildLine('TDS', (received - sum(credits)) / 100)];
        const lines = [...credits.map((credit) => buildLine(CUSTOMER, credit / 100)), ...debits];
        const taxLedger = buildLedgerXml('TDS', { PARENT: 'Current Assets' });

        const { payments } = readRows([...MASTERS, taxLedger, buildVoucherXml('Receipt', lines)]);

        expect(sumBy(payments, ({ kind, amount }) => (kind === 'Receipt' ? toHundredths(amount) : 0))).toBe(received);
      }),
    );
  });
});
