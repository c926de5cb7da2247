import { describe, expect, it } from 'vitest';

import { formatCompactMoney, formatExactMoney, formatMoney } from './format';

describe('formatMoney', () => {
  it.each([
    [18_94_250_00, 'INR', '₹18,94,250'],
    [99_99_99_999_99, 'INR', '₹99,99,99,999.99'],
    [-500_50, 'INR', '−₹500.50'],
    [1_250_000_00, 'USD', 'USD 1,250,000'],
  ])('formats %i %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });
});

describe('formatExactMoney', () => {
  it('shows decimals that are zero', () => {
    expect(formatExactMoney(2400_00, 'USD')).toBe('USD 2,400.00');
  });
});

describe('formatCompactMoney', () => {
  const suffixes = { thousand: 'K', lakh: 'L', crore: 'Cr', million: 'M', billion: 'B' };

  it.each([
    [0, 'INR', '₹0'],
    [950_00, 'INR', '₹950'],
    [8_40_000_00, 'INR', '₹8.4L'],
    [99_990_00, 'INR', '₹1L'],
    [2_50_00_000_00, 'INR', '₹2.5Cr'],
    [1_200_000_00, 'USD', 'USD 1.2M'],
  ])('formats %i %s as %s', (amount, currency, expected) => {
    expect(formatCompactMoney(amount, currency, suffixes)).toBe(expected);
  });
});
