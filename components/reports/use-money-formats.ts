import { formatCompactMoney, formatExactMoney, formatMoney, type Amount } from '@chukta/core';

import { useCompany } from '@/db/company-scope';

type MoneyFormats = Record<'formatAmount' | 'formatCompactAmount' | 'formatExactAmount', (amount: Amount) => string>;

/** Returns the formatters of amounts in the company's base currency. */
export function useMoneyFormats(): MoneyFormats {
  const { baseCurrency } = useCompany().company;
  return {
    formatAmount: (amount) => formatMoney(amount, baseCurrency),
    formatCompactAmount: (amount) => formatCompactMoney(amount, baseCurrency),
    formatExactAmount: (amount) => formatExactMoney(amount, baseCurrency),
  };
}
