import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { amountSchema, currencySchema } from '../money/amounts';
import { idSchema } from './fields';
import { invoiceNumberSchema } from './invoice';

export const paymentKindSchema = z.enum(['Receipt', 'CreditNote', 'Adjustment']);
export const paymentReferenceSchema = z.string().trim().max(1000, 'too-long');

/** What a sync or a user states about a payment. `reconcileAccount` derives the other fields. */
const paymentInputSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  externalRef: z.string().nullable(),
  kind: paymentKindSchema,
  date: calendarDateSchema,
  amount: amountSchema,
  currency: currencySchema,
  /** The base-currency amount that the books state, which no exchange rate overrides. */
  bookedAmountBase: amountSchema.nullable(),
  reference: paymentReferenceSchema.nullable(),
  /** The invoices that the books name. A null `amount` means as much as the invoice needs. */
  invoiceRefs: z.array(z.object({ number: invoiceNumberSchema, amount: amountSchema.nullable() })),
  /** The part that a file showed as applied to no invoice, so that no `statedBalance` includes it. */
  unusedAmount: amountSchema.optional(),
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;

export const paymentSchema = paymentInputSchema.extend({
  companyId: idSchema,
  customerName: z.string(),
  /** Matching skips a Manual payment. */
  matchMode: z.enum(['Auto', 'Manual']),
  /** Null while the payment is unconverted. */
  amountBase: amountSchema.nullable(),
  unallocated: amountSchema,
  /** `unallocated > 0`, stored so that a query can combine it with an order by date. */
  isUnmatched: z.boolean(),
});
export type Payment = z.infer<typeof paymentSchema>;
