import { memoize } from 'es-toolkit';

import { toDecimal, type Amount } from './amounts';

const INDIAN_UNITS = [
  { size: 1_00_00_000, name: 'crore' },
  { size: 1_00_000, name: 'lakh' },
  { size: 1_000, name: 'thousand' },
] as const;
const WESTERN_UNITS = [
  { size: 1_000_000_000, name: 'billion' },
  { size: 1_000_000, name: 'million' },
  { size: 1_000, name: 'thousand' },
] as const;

/** What one language writes for each unit of a large number. */
export type UnitLabels = Record<'thousand' | 'lakh' | 'crore' | 'million' | 'billion', string>;

/** Returns the largest unit that `value` reaches, of those in which `currency` is counted. */
export function findNumberUnit(value: number, currency: string): { size: number; name: keyof UnitLabels } | undefined {
  return (currency === 'INR' ? INDIAN_UNITS : WESTERN_UNITS).find(({ size }) => value >= size);
}

const getNumberFormat = memoize(
  (currency: string) =>
    new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en-US', {
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    }),
);

/** Other currencies show their ISO code, because `$` alone names a dozen of them. */
export function getCurrencyPrefix(currency: string): string {
  return currency === 'INR' ? '₹' : `${currency} `;
}

function addSignAndCurrency(digits: string, amount: Amount, currency: string): string {
  return `${amount < 0 ? '−' : ''}${getCurrencyPrefix(currency)}${digits}`;
}

/** Formats with both decimals, for ledgers and messages: `₹1,42,500.00`. */
export function formatExactMoney(amount: Amount, currency: string): string {
  return addSignAndCurrency(getNumberFormat(currency).format(toDecimal(Math.abs(amount))), amount, currency);
}

/** Formats with decimals only when they are not zero: `₹1,42,500`. */
export function formatMoney(amount: Amount, currency: string): string {
  return formatExactMoney(amount, currency).replace(/\.00$/, '');
}

/** Formats for charts: `₹8.4L`. Hermes on iOS lacks `Intl`'s compact notation. */
export function formatCompactMoney(amount: Amount, currency: string, suffixes: UnitLabels): string {
  const magnitude = Number(toDecimal(Math.abs(amount)).toPrecision(3));
  const unit = findNumberUnit(magnitude, currency);
  const digits = unit
    ? `${Number((magnitude / unit.size).toFixed(1))}${suffixes[unit.name]}`
    : `${Math.round(magnitude)}`;
  return addSignAndCurrency(digits, amount, currency);
}

/** Formats one amount for each currency: `USD 2,400 + EUR 90`. Empty when there is none. */
export function formatMoneyList(amountsByCurrency: Record<string, Amount>): string {
  return Object.entries(amountsByCurrency)
    .filter(([, amount]) => amount !== 0)
    .map(([currency, amount]) => formatMoney(amount, currency))
    .join(' + ');
}
