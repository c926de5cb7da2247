import { maxBy } from 'es-toolkit';

import { addDays, countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import type { ExchangeRate } from '../entities/rates';
import type { Amount } from './amounts';

export const MAX_RATE_AGE_DAYS = 7;

interface ConvertibleRecord {
  date: CalendarDate;
  amount: Amount;
  currency: string;
  bookedAmountBase: Amount | null;
}

/** Returns `record.amount` in `baseCurrency`, or null when neither the books nor `rates` cover `record.date`. */
export function convertToBase(record: ConvertibleRecord, baseCurrency: string, rates: ExchangeRate[]): Amount | null {
  // A base amount on a record of 0 foreign units is an exchange difference, which the customer does not owe.
  if (record.currency === baseCurrency || record.amount === 0) return record.amount;
  if (record.bookedAmountBase !== null) return record.bookedAmountBase;

  const earliestDate = addDays(record.date, -MAX_RATE_AGE_DAYS);
  const coveringRates = rates.filter(
    ({ currency, date }) => currency === record.currency && date >= earliestDate && date <= record.date,
  );
  const latestRate = maxBy(coveringRates, ({ date }) => countDaysBetween(earliestDate, date));
  return latestRate ? Math.round(record.amount * latestRate.rate) : null;
}
