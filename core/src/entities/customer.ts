import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { amountSchema } from '../money/amounts';
import { gradeSchema } from './customer-score';
import { idSchema, nameSchema } from './fields';
import { channelSchema } from './reminder';
import { totalsSchema } from './summary';

/** What a sync or a user states about a customer. `reconcileAccount` derives the other fields. */
const customerInputSchema = z.object({
  id: idSchema,
  externalRef: z.string().nullable(),
  name: nameSchema,
  /** The books own a Sync customer's invoices and payments; users own a Manual one's. */
  source: z.enum(['Sync', 'Manual']),
  /** How the customer arrived: by a live sync, in a file that the connector sent, by an import in the app, or typed. */
  origin: z.enum(['Live', 'File', 'Import', 'Entry']),
  /** The balance in the books, negative for a credit. Null when the books did not state it. */
  closingBalance: z.int().nullable(),
});
export type CustomerInput = z.infer<typeof customerInputSchema>;

export const customerSchema = customerInputSchema.extend({
  companyId: idSchema,
  automationPaused: z.boolean(),
  /** The channel of the customer's latest reminder. */
  lastChannel: channelSchema.optional(),
  normalizedName: z.string(),
  searchTerms: z.array(z.string()),
  hasContact: z.boolean(),
  /** The sum of open balances in the base currency. Unallocated credit is in `totals`. */
  balance: amountSchema,
  oldestDueDate: calendarDateSchema.nullable(),
  grade: gradeSchema.nullable(),
  /** The median days late of the latest paid invoices. Null without enough history to compare them with. */
  recentDaysLate: z.int().nullable(),
  /** How far `recentDaysLate` exceeds the median of the invoices paid before; negative when it is lower. */
  slowdownDays: z.int().nullable(),
  /** This customer's share of the company's summary. */
  totals: totalsSchema,
  /** True while a change too large for one transaction is partly written. */
  isReconciling: z.boolean(),
  /** True when that change is the customer's deletion. */
  isDeleting: z.boolean(),
});
export type Customer = z.infer<typeof customerSchema>;
