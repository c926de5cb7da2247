import { formatCompactMoney, formatExactMoney, formatMoney, type Amount } from '@chukta/core';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/db/company-scope';

type MoneyFormats = Record<'formatAmount' | 'formatCompactAmount' | 'formatExactAmount', (amount: Amount) => string>;

/** Returns the formatters of amounts in the company's base currency. */
export function useMoneyFormats(): MoneyFormats {
  const { baseCurrency } = useCompany().company;
  const unitSuffixes = useTranslation().t('formats.moneyUnits', { returnObjects: true });
  return {
    formatAmount: (amount) => formatMoney(amount, baseCurrency),
    formatCompactAmount: (amount) => formatCompactMoney(amount, baseCurrency, unitSuffixes),
    formatExactAmount: (amount) => formatExactMoney(amount, baseCurrency),
  };
}
