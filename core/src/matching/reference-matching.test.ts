import { describe, expect, it } from 'vitest';

import { buildAccount, buildInvoice, buildPayment, getBalancesById } from '@/test/support/builders';

import { InvoiceNumberIndex } from './invoice-number-index';

function findNumbers(numbers: string[], text: string) {
  const { invoices } = buildAccount({ invoices: numbers.map((number) => buildInvoice({ id: number })) });
  return new InvoiceNumberIndex(invoices).findNumbers(text);
}

describe('finding invoice numbers in a reference', () => {
  it.each([
    ['INV-1', 'paid inv-1.'],
    ['INV-1', 'NEFT/INV-1/HDFC'],
    ['INV-1', 'INV-7,INV-1'],
    ['MT/26-27/041', 'against MT/26-27/041 (part)'],
    ['Bill 12', 'for bill  12'],
    ['12', 'invoice #12'],
  ])('finds %s in "%s"', (number, text) => {
    expect(findNumbers([number], text)).toEqual([number.toLowerCase()]);
  });

  it.each([
    ['INV-1', 'INV-10'],
    ['INV-1', 'INV-1-A'],
    ['12', 'cheque of 12-03-2026'],
    ['12', 'cheque of 12/03/2026'],
    ['12', 'Rs 12,000'],
    ['12', 'Rs 12.50'],
  ])('does not find %s in "%s"', (number, text) => {
    expect(findNumbers([number], text)).toEqual([]);
  });

  it('prefers the longer of two overlapping numbers', () => {
    expect(findNumbers(['12', 'A/12'], 'A/12')).toEqual(['a/12']);
  });
});

describe('matching by reference', () => {
  const invoices = [buildInvoice({ id: 'A', date: '2026-11-01' }), buildInvoice({ id: 'B', date: '2026-12-01' })];

  it('prefers the named invoice to an older one of the same amount', () => {
    const account = buildAccount({ invoices, payments: [buildPayment({ reference: 'for B' })] });

    expect(account.allocations).toMatchObject([{ invoiceId: 'B', rule: 'Reference' }]);
  });

  it('allocates the amounts that invoiceRefs state', () => {
    const invoiceRefs = [
      { number: 'B', amount: 700_00 },
      { number: 'A', amount: 300_00 },
    ];

    const account = buildAccount({ invoices, payments: [buildPayment({ invoiceRefs })] });

    expect(getBalancesById(account)).toEqual({ A: 700_00, B: 300_00 });
  });

  it('runs for every payment before an earlier unnamed payment takes the invoice', () => {
    const payments = [
      buildPayment({ id: 'unnamed', date: '2026-12-10' }),
      buildPayment({ id: 'named', reference: 'A' }),
    ];

    const account = buildAccount({ invoices, payments });

    expect(account.allocations.map(({ id }) => id)).toEqual(['named_A', 'unnamed_B']);
  });

  it('takes the newest invoice up to the payment’s date when a number repeats', () => {
    const account = buildAccount({
      invoices: [
        buildInvoice({ id: 'lastYear', number: '1', date: '2025-04-01' }),
        buildInvoice({ id: 'thisYear', number: '1', date: '2026-04-01' }),
        buildInvoice({ id: 'nextYear', number: '1', date: '2027-04-01' }),
      ],
      payments: [buildPayment({ reference: '1' })],
    });

    expect(account.allocations).toMatchObject([{ invoiceId: 'thisYear' }]);
  });

  it('passes a credit note that names a paid invoice on to an open one', () => {
    const account = buildAccount({
      invoices: [buildInvoice({ id: 'A' }), buildInvoice({ id: 'B', amount: 500_00 })],
      payments: [
        buildPayment({ date: '2026-12-20', reference: 'A' }),
        buildPayment({ id: 'creditNote', kind: 'CreditNote', amount: 200_00, reference: 'A' }),
      ],
    });

    expect(getBalancesById(account)).toEqual({ A: 0, B: 300_00 });
  });
});
