import { describe, expect, it } from 'vitest';

import { convertToBase } from './conversion';

const invoice = { date: '2026-12-10', amount: 100_00, currency: 'USD', bookedAmountBase: null };

function buildRate(date: string, rate: number) {
  return { currency: 'USD', date, rate };
}

describe('convertToBase', () => {
  it('prefers the amount in the books to a rate', () => {
    expect(convertToBase({ ...invoice, bookedAmountBase: 8300_00 }, 'INR', [buildRate('2026-12-10', 90)])).toBe(
      8300_00,
    );
  });

  it('takes the latest rate up to the invoice date', () => {
    const rates = [buildRate('2026-12-09', 84), buildRate('2026-12-05', 83), buildRate('2026-12-11', 85)];

    expect(convertToBase(invoice, 'INR', rates)).toBe(8400_00);
  });

  it('takes a rate that is 7 days old', () => {
    expect(convertToBase(invoice, 'INR', [buildRate('2026-12-03', 83)])).toBe(8300_00);
  });

  it('returns null when the only rate is 8 days old', () => {
    expect(convertToBase(invoice, 'INR', [buildRate('2026-12-02', 83)])).toBeNull();
  });
});
