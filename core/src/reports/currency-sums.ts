import { omit } from 'es-toolkit';

import { addToSums } from '../accounts/totals';
import type { Sums } from '../entities/summary';
import type { Amount } from '../money/amounts';

export interface BaseTotal {
  /** In the base currency. */
  amount: Amount;
  /** Amounts without an exchange rate, by currency. They are not part of `amount`. */
  unconverted: Sums;
}

export function sumAmountsByCurrency<T extends { currency: string }>(items: T[], getAmount: (item: T) => Amount): Sums {
  const sums: Sums = {};
  for (const item of items) addToSums(sums, item.currency, getAmount(item));
  return sums;
}

export function toBaseTotal(amountsByCurrency: Sums, baseCurrency: string): BaseTotal {
  return { amount: amountsByCurrency[baseCurrency] ?? 0, unconverted: omit(amountsByCurrency, [baseCurrency]) };
}
