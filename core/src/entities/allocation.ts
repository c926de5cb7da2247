import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { amountSchema } from '../money/amounts';
import { idSchema } from './fields';

export const allocationSchema = z.object({
  id: z.string(),
  customerId: idSchema,
  paymentId: idSchema,
  invoiceId: idSchema,
  invoiceNumber: z.string(),
  /** What it takes from the payment, in the payment's currency. */
  amount: amountSchema,
  /** What it takes from the invoice's `balance`, in the invoice's currency. */
  invoiceAmount: amountSchema,
  /** What it takes from the invoice's `balanceBase`; null while the invoice is unconverted. */
  invoiceAmountBase: amountSchema.nullable(),
  /** The converted foreign invoice's `amountBase / amount`, from which both amounts above were derived. */
  invoiceRate: z.number().nullish(),
  /** The later of the payment's and the invoice's dates. */
  date: calendarDateSchema,
  method: z.enum(['Auto', 'Manual']),
  rule: z.enum(['Reference', 'ExactAmount', 'OldestFirst', 'Advance', 'Assigned']),
  /** A locked Auto allocation stays as a Manual one does. */
  isLocked: z.boolean(),
});
export type Allocation = z.infer<typeof allocationSchema>;

/** A payment and an invoice share at most one allocation. */
export function getAllocationId(paymentId: string, invoiceId: string): string {
  return `${paymentId}_${invoiceId}`;
}
