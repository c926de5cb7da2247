import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { amountSchema, currencySchema } from '../money/amounts';
import { idSchema } from './fields';

export const ledgerEntrySchema = z.object({
  id: idSchema,
  companyId: idSchema,
  /** Null for a cash sale. */
  customerId: idSchema.nullable(),
  externalRef: z.string().nullable(),
  date: calendarDateSchema,
  voucherType: z.string(),
  debit: amountSchema,
  credit: amountSchema,
  /** The currency of `debit` and `credit`. A synced entry is always in the base currency. */
  currency: currencySchema,
  narration: z.string(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
