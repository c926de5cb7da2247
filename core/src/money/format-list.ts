import type { Amount } from './amounts';
import { formatExactMoney } from './format';

/** Formats one amount for each currency, with both decimals: `₹500.00 + USD 90.00`. Without any it gives zero. */
export function formatExactMoneyList(amountsByCurrency: Record<string, Amount>, baseCurrency: string): string {
  const texts = Object.entries(amountsByCurrency).flatMap(([currency, amount]) =>
    amount === 0 ? [] : formatExactMoney(amount, currency),
  );
  return texts.join(' + ') || formatExactMoney(0, baseCurrency);
}
