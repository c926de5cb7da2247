import { orderBy } from 'es-toolkit';

import type { ExchangeRate } from '../entities/rates';
import { DomainError } from '../errors';

/** Keeps the one document that holds a company's rates well within Firestore's 1 MiB. */
const MAX_RATE_COUNT = 5000;

/** A currency has one rate for each date. */
export function getRateId({ currency, date }: Omit<ExchangeRate, 'rate'>): string {
  return `${currency}_${date}`;
}

export function omitRate<T extends ExchangeRate>(rates: T[], key: Omit<ExchangeRate, 'rate'>): T[] {
  return rates.filter((rate) => getRateId(rate) !== getRateId(key));
}

/** Returns `rates` with the given one, newest first. */
export function upsertRate(
  rates: ExchangeRate[],
  { currency, date, rate }: ExchangeRate,
  baseCurrency: string,
): ExchangeRate[] {
  if (currency === baseCurrency) {
    throw new DomainError('exchange-rate-for-base', `currency ${currency} is the company's baseCurrency`);
  }
  const otherRates = omitRate(rates, { currency, date });
  if (otherRates.length >= MAX_RATE_COUNT) {
    throw new DomainError('exchange-rate-limit', `rates.length is at its limit of ${MAX_RATE_COUNT}`, {
      limit: MAX_RATE_COUNT,
    });
  }
  return orderBy([...otherRates, { currency, date, rate }], ['date', 'currency'], ['desc', 'asc']);
}
