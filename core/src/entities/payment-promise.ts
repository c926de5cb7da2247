import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { amountSchema, currencySchema } from '../money/amounts';
import { idSchema } from './fields';

/** The customer will pay `amount` on or before `date`. */
export const promiseTermsSchema = z.object({
  date: calendarDateSchema,
  amount: amountSchema.min(1, 'promise-amount-zero'),
  currency: currencySchema,
});
export type PromiseTerms = z.infer<typeof promiseTermsSchema>;

export const paymentPromiseSchema = promiseTermsSchema.extend({
  /** The note that recorded it. */
  noteId: idSchema,
  createdDate: calendarDateSchema,
  /** The recent payments that were already stored on `createdDate`. They do not count toward the promise. */
  baselineAmount: z.int(),
  paidAmount: amountSchema,
});
export type PaymentPromise = z.infer<typeof paymentPromiseSchema>;

export const promiseStatusSchema = z.enum(['Open', 'Kept', 'Missed', 'PaidLate', 'Cancelled']);
export type PromiseStatus = z.infer<typeof promiseStatusSchema>;
