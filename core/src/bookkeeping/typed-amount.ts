import { z } from 'zod';

import { exchangeRateSchema } from '../entities/rates';
import { amountSchema, MAX_AMOUNT, toHundredths, type Amount } from '../money/amounts';
import { formatMoney, getCurrencyPrefix } from '../money/format';

// Indian and Western grouping both end in three digits, so a decimal comma (`10,50`) is refused, not read as 1050.
const DECIMAL_PATTERN = /^-?(?=.*\d)(\d*|\d{1,3}(,\d{2,3})*,\d{3})(\.\d*)?$/;

function parseDecimal(text: string): number {
  return Number(text.replaceAll(',', ''));
}

/** Reads a form's amount field, such as `1,00,000.50`, into hundredths. */
export const typedAmountSchema = z
  .string()
  .trim()
  .regex(DECIMAL_PATTERN, 'amount-invalid')
  .refine((text) => !/\.\d{3}/.test(text), 'amount-too-precise')
  .transform((text) => toHundredths(parseDecimal(text)))
  .pipe(z.number().max(MAX_AMOUNT, 'amount-too-large'))
  .pipe(amountSchema);

/** Reads a form's exchange rate field. */
export const typedRateSchema = z
  .string()
  .trim()
  .regex(DECIMAL_PATTERN, 'exchange-rate-invalid')
  .transform(parseDecimal)
  .pipe(exchangeRateSchema.shape.rate);

/** Returns the text of an amount field that holds `amount`. */
export function formatTypedAmount(amount: Amount, currency: string): string {
  return formatMoney(amount, currency).slice(getCurrencyPrefix(currency).length);
}
