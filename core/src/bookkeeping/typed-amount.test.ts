import { expect, it } from 'vitest';

import { formatTypedAmount, typedAmountSchema, typedRateSchema } from './typed-amount';

it.each([
  ['10,000', 10_000_00],
  ['1,00,000.50', 1_00_000_50],
  ['1,000,000', 1_000_000_00],
  [' 19.99 ', 19_99],
  ['.5', 50],
  ['0', 0],
])('reads the amount "%s" as %i hundredths', (text, expected) => {
  expect(typedAmountSchema.parse(text)).toBe(expected);
});

it.each([
  ['', 'amount-invalid'],
  ['.', 'amount-invalid'],
  ['1e3', 'amount-invalid'],
  ['10,50', 'amount-invalid'],
  ['-5', 'amount-negative'],
  ['1.005', 'amount-too-precise'],
  ['9'.repeat(20), 'amount-too-large'],
])('refuses the amount "%s" with %s', (text, reason) => {
  expect(typedAmountSchema.safeParse(text).error?.issues[0]?.message).toBe(reason);
});

it('writes an amount with its currency’s grouping', () => {
  expect(formatTypedAmount(1_00_000_50, 'INR')).toBe('1,00,000.50');
});

it('keeps a rate’s decimals', () => {
  expect(typedRateSchema.parse('83.2575')).toBe(83.2575);
});

it.each(['', '0', '-83'])('refuses the rate "%s"', (text) => {
  expect(typedRateSchema.safeParse(text).error?.issues[0]?.message).toBe('exchange-rate-invalid');
});
