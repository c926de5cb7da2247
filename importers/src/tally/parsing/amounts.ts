import { toHundredths, type Amount } from '@chukta/core';

import { ImportError } from '../../import-error';

/** Signed as in Tally: negative is a debit and positive a credit. */
export interface TallyAmount {
  /** In the currency of `symbol`. */
  value: Amount;
  /** Null for the company's base currency. */
  symbol: string | null;
  baseValue: Amount;
}

const MONEY_PATTERN = /^(-?)([\p{L}\p{M}\p{Sc}?]{1,8}\.?)?(-?)(\d+(?:\.\d+)?)$/u;
const RUPEE_PATTERN = /^(I?₹|₨|Rs\.?|INR|\?)$/i;
const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;
const SYMBOLS_BY_CURRENCY = {
  USD: ['$', 'US$'],
  EUR: ['€', 'EURO'],
  GBP: ['£'],
  JPY: ['¥'],
  AUD: ['A$', 'AU$'],
  CAD: ['C$', 'CA$'],
  SGD: ['S$', 'SG$'],
  HKD: ['HK$'],
  NZD: ['NZ$'],
  AED: ['DHS', 'DHS.'],
  BDT: ['৳'],
};

/** Reads `-10000.00` or `-$100.00 @ ₹ 86/$ = -₹ 8600.00`. An empty `text` is zero. */
export function parseAmount(text: string): TallyAmount {
  if (text === '') return { value: 0, symbol: null, baseValue: 0 };
  const parts = text.split(/[@=]/);
  const money = parseMoney(parts[0]);
  if (money && parts.length === 1 && !isForeignSymbol(money.symbol)) {
    return { value: money.value, symbol: null, baseValue: money.value };
  }
  const baseMoney = parseMoney(parts.at(-1));
  if (money?.symbol && baseMoney && text.includes('=')) return { ...money, baseValue: baseMoney.value };
  throw new ImportError('value-invalid', `"${text}" is not an amount as Tally writes it. Export the file again.`);
}

function parseMoney(text = ''): { value: Amount; symbol: string } | null {
  const match = MONEY_PATTERN.exec(text.replace(/\s/g, ''));
  if (!match) return null;
  const [, leadingSign, symbol = '', innerSign, digits] = match;
  return { value: toHundredths(leadingSign || innerSign ? -Number(digits) : Number(digits)), symbol };
}

export function isForeignSymbol(symbol: string): boolean {
  return symbol !== '' && !RUPEE_PATTERN.test(symbol);
}

export function getCurrencyCode(symbol: string): string {
  if (RUPEE_PATTERN.test(symbol)) return 'INR';
  const upperCaseSymbol = symbol.toUpperCase();
  const entry = Object.entries(SYMBOLS_BY_CURRENCY).find(([, symbols]) => symbols.includes(upperCaseSymbol));
  if (entry) return entry[0];
  if (CURRENCY_CODE_PATTERN.test(upperCaseSymbol)) return upperCaseSymbol;
  throw new ImportError(
    'value-invalid',
    `The currency "${symbol}" is unknown. In Tally, change its symbol to its three-letter code, such as USD.`,
  );
}

/** An exchange difference has a `baseValue` alone, which then gives the side. */
export function isDebit({ value, baseValue }: TallyAmount): boolean {
  return (value || baseValue) < 0;
}

export function isCredit({ value, baseValue }: TallyAmount): boolean {
  return (value || baseValue) > 0;
}

/** Returns what `parts` leave of `total`; in the base currency when their currencies differ. */
export function getRemainder(total: TallyAmount, parts: TallyAmount[]): TallyAmount {
  const baseValue = parts.reduce((remainder, part) => remainder - part.baseValue, total.baseValue);
  if (parts.some(({ symbol }) => symbol !== total.symbol)) return { value: baseValue, symbol: null, baseValue };
  const value = parts.reduce((remainder, part) => remainder - part.value, total.value);
  return { value, symbol: total.symbol, baseValue };
}
