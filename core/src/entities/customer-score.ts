import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { idSchema } from './fields';

export const gradeSchema = z.enum(['A', 'B', 'C', 'D']);
export type Grade = z.infer<typeof gradeSchema>;

export const customerScoreSchema = z.object({
  /** Equals `customerId`. */
  id: idSchema,
  customerId: idSchema,
  paidInvoiceCount: z.int(),
  probabilityToPay: z.int().min(0).max(100),
  /** Null without a paid invoice. */
  avgDaysToPay: z.number().nullable(),
  /** Negative for early payment; 0 without enough history. */
  avgDaysLate: z.number(),
  /** The fraction of the balance that is more than 90 days late. */
  over90Share: z.number().min(0).max(1),
  /** Null without enough history. */
  grade: gradeSchema.nullable(),
  computedAt: calendarDateSchema,
  /** The date on which another open invoice passes 90 days late and so outdates this score. */
  rescoreDate: calendarDateSchema.nullable(),
});
export type CustomerScore = z.infer<typeof customerScoreSchema>;
