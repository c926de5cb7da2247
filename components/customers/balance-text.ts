import { formatMoneyList, type OpenBalance, type Totals } from '@chukta/core';

// Both list unconverted amounts beside the base-currency one, and are empty when there is no amount.

export function formatOpenBalance({ amount, unconverted }: OpenBalance, baseCurrency: string): string {
  return formatMoneyList({ [baseCurrency]: amount, ...unconverted });
}

export function formatUnassigned({ unallocated, unconvertedCreditByCurrency }: Totals, baseCurrency: string): string {
  return formatMoneyList({ [baseCurrency]: unallocated, ...unconvertedCreditByCurrency });
}
