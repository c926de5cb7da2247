import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { amountSchema, currencySchema } from '../money/amounts';
import { createRequiredTextSchema, idSchema } from './fields';
import { firedStepSchema } from './followup-step';
import { MAX_NOTE_LENGTH } from './note';
import { reminderSchema } from './reminder';

export const invoiceKindSchema = z.enum(['Sale', 'Opening', 'Adjustment', 'Reversal']);
export const invoiceNumberSchema = createRequiredTextSchema(100);

export const disputeSchema = z.object({ reason: createRequiredTextSchema(MAX_NOTE_LENGTH), date: calendarDateSchema });
export type Dispute = z.infer<typeof disputeSchema>;

/** What a sync or a user states about an invoice. `reconcileAccount` derives the other fields. */
const invoiceInputSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  externalRef: z.string().nullable(),
  kind: invoiceKindSchema,
  number: invoiceNumberSchema,
  date: calendarDateSchema,
  dueDate: calendarDateSchema,
  /** When true, `dueDate` follows the company's `defaultCreditDays`. */
  isDueDateDefault: z.boolean(),
  amount: amountSchema,
  currency: currencySchema,
  /** The base-currency amount that the books state, which no exchange rate overrides. */
  bookedAmountBase: amountSchema.nullable(),
  isVoid: z.boolean(),
  /** What a file showed as unpaid on `date`. `sameDayPaymentIds` are that day's payments entered by hand before it. */
  statedBalance: z
    .object({ amount: amountSchema, date: calendarDateSchema, sameDayPaymentIds: z.array(idSchema) })
    .optional(),
});
export type InvoiceInput = z.infer<typeof invoiceInputSchema>;

export const invoiceSchema = invoiceInputSchema.extend({
  companyId: idSchema,
  customerName: z.string(),
  /** Null while the invoice is unconverted, as is `balanceBase`. */
  amountBase: amountSchema.nullable(),
  balance: amountSchema,
  balanceBase: amountSchema.nullable(),
  status: z.enum(['Open', 'PartPaid', 'Paid', 'Void']),
  /** `balance > 0`, stored so that a query can combine it with a range of due dates. */
  isOpen: z.boolean(),
  paidDate: calendarDateSchema.nullable(),
  /** The date on which payment history counts it as paid. Stored, so that a report needs no payment or allocation. */
  historyDate: calendarDateSchema.nullish(),
  lastReminder: reminderSchema.pick({ id: true, status: true, createdAt: true }).optional(),
  firedSteps: z.array(firedStepSchema).optional(),
  /** Null once it is resolved. */
  dispute: disputeSchema.nullish(),
});
export type Invoice = z.infer<typeof invoiceSchema>;
