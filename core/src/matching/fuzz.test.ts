import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildAccount, buildInvoice, buildPayment } from '@/test/support/builders';
import { hostileTextArbitrary } from '@/test/support/fuzz-input';

function createTextArbitrary(maxLength: number) {
  const partArbitrary = fc.oneof(hostileTextArbitrary, fc.constantFrom('INV', '1', '12', '-', '/', '.', ' ', 'İ', 'क़'));
  return fc.array(partArbitrary).map((parts) => parts.join('').slice(0, maxLength));
}

it('allocates the whole payment for any numbers and any reference', () => {
  fc.assert(
    fc.property(
      fc.array(createTextArbitrary(100), { minLength: 2 }),
      createTextArbitrary(1000),
      (numbers, reference) => {
        const invoices = numbers.map((number, index) =>
          buildInvoice({ id: `invoice-${index}`, number, kind: index % 2 ? 'Reversal' : 'Sale' }),
        );

        const { allocations } = buildAccount({ invoices, payments: [buildPayment({ amount: 1500_00, reference })] });

        expect(sumBy(allocations, ({ amount }) => amount)).toBe(1500_00);
      },
    ),
  );
});

it('finds a number of any form between spaces, whatever text surrounds it', () => {
  fc.assert(
    fc.property(createTextArbitrary(90), createTextArbitrary(400), (suffix, text) => {
      const number = `A${suffix}`;
      const payments = [buildPayment({ reference: `${text} ${number} ${text}` })];

      const { allocations } = buildAccount({ invoices: [buildInvoice({ number })], payments });

      expect(allocations).toMatchObject([{ rule: 'Reference' }]);
    }),
  );
});

it('matches the largest account when every invoice has the same number', () => {
  const invoices = range(10_000).map((index) =>
    buildInvoice({ id: `invoice-${index}`, number: '1', kind: index % 2 ? 'Reversal' : 'Sale' }),
  );
  const payments = range(10_000).map((index) => buildPayment({ id: `payment-${index}`, reference: '1 '.repeat(20) }));

  const { allocations } = buildAccount({ invoices, payments });

  expect(allocations.filter(({ rule }) => rule === 'Reference')).toHaveLength(10_000);
});
