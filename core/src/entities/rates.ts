import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { currencySchema } from '../money/amounts';

const MIN_RATE = 0.000001;
const MAX_RATE = 100_000;

export const exchangeRateSchema = z.object({
  currency: currencySchema,
  date: calendarDateSchema,
  /** Units of the base currency for one unit of `currency`. */
  rate: z.number('exchange-rate-invalid').min(MIN_RATE, 'exchange-rate-invalid').max(MAX_RATE, 'exchange-rate-invalid'),
});
export type ExchangeRate = z.infer<typeof exchangeRateSchema>;

export interface RateTable {
  rates: ExchangeRate[];
}
