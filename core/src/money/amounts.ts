import { z } from 'zod';

/** An integer count of hundredths of a currency unit. */
export type Amount = number;

/** One hundred billion units, which keeps a company's sums within `Number.MAX_SAFE_INTEGER`. */
export const MAX_AMOUNT = 100_000_000_000_00;

export const amountSchema = z.int('amount-invalid').min(0, 'amount-negative').max(MAX_AMOUNT, 'amount-too-large');

export const currencySchema = z
  .string('currency-invalid')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'currency-invalid');

export function toHundredths(decimal: number): Amount {
  // Adding 0 turns -0 into 0, which Firestore would store as a double.
  return Math.round(decimal * 100) + 0;
}

export function toDecimal(amount: Amount): number {
  return amount / 100;
}

/** Returns `amount × numerator / denominator`, rounded to a hundredth. */
export function prorateAmount(amount: Amount, numerator: number, denominator: number): Amount {
  return numerator === denominator ? amount : Math.round((amount * numerator) / denominator);
}
