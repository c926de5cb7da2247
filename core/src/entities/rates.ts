import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { currencySchema } from '../money/amounts';

export const exchangeRateSchema = z.object({
  currency: currencySchema,
  date: calendarDateSchema,
  /** Units of the base currency for one unit of `currency`. */
  rate: z.number().positive(),
});
export type ExchangeRate = z.infer<typeof exchangeRateSchema>;

export interface RateTable {
  rates: ExchangeRate[];
}
