import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { instantSchema } from '../dates/time-zone';
import { amountSchema } from '../money/amounts';
import { gradeSchema } from './customer-score';
import { idSchema, nameSchema } from './fields';
import { callOutcomeSchema } from './note';
import { paymentPromiseSchema, promiseStatusSchema } from './payment-promise';
import { channelSchema, reminderSchema } from './reminder';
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
  /** Identifies the company in the accounting software that a Live customer comes from. */
  booksId: z.string().optional(),
  /** The balance in the books, negative for a credit. Null when the books did not state it. */
  closingBalance: z.int().nullable(),
});
export type CustomerInput = z.infer<typeof customerInputSchema>;

const lastReminderSchema = reminderSchema
  .pick({ id: true, channel: true, createdAt: true })
  .extend({ hasFailed: z.boolean() });

/** What the team's calls, notes and reminders leave on a customer. */
const chaseStateSchema = z.object({
  lastCall: z.object({ outcome: callOutcomeSchema, createdAt: instantSchema }),
  lastManualReminder: lastReminderSchema,
  lastAutoReminder: lastReminderSchema,
  /** The latest promise. Its status is a field of its own so that a query can filter by it. */
  promise: paymentPromiseSchema,
  promiseStatus: promiseStatusSchema,
  hasMissedEarlierPromise: z.boolean(),
  /** The last day of the hold that follows "Says already paid". */
  saysPaidUntil: calendarDateSchema.nullable(),
  /** True from a query on the statement page until a member adds a note. */
  hasOpenQuery: z.boolean(),
  /** The date of the latest daily run in which the daily message limit held the customer. */
  dailyLimitDate: calendarDateSchema,
});
export const CHASE_STATE_FIELDS = chaseStateSchema.keyof().options;

export const customerSchema = customerInputSchema.extend({
  ...chaseStateSchema.partial().shape,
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
  /** The disputed open invoices' share of `totals`. Null without any. */
  disputedTotals: totalsSchema.nullable(),
  /** True while a change too large for one transaction is partly written. */
  isReconciling: z.boolean(),
});
export type Customer = z.infer<typeof customerSchema>;
