import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '../dates/calendar-date';
import { idSchema } from '../entities/fields';
import { invoiceKindSchema, invoiceNumberSchema } from '../entities/invoice';
import { paymentKindSchema, paymentReferenceSchema } from '../entities/payment';
import { exchangeRateSchema } from '../entities/rates';
import { amountSchema, currencySchema } from '../money/amounts';
import { customerCommandSchema, saveCommandSchema } from './customers';
import { commandSchema, emptyResponseSchema } from './endpoint';

const MAX_ASSIGNMENT_COUNT = 1000;

const moneyFieldsSchema = z.object({
  customerId: idSchema,
  date: calendarDateSchema,
  amount: amountSchema,
  currency: currencySchema,
});

/** What a user states about an invoice. The form and the server both add `dueDateCheck` to it. */
export const invoiceFieldsSchema = moneyFieldsSchema.extend({
  kind: invoiceKindSchema,
  number: invoiceNumberSchema,
  dueDate: calendarDateSchema,
});

export const dueDateCheck = z.refine<{ date: CalendarDate; dueDate: CalendarDate }>(
  ({ date, dueDate }) => dueDate >= date,
  {
    path: ['dueDate'],
    error: 'due-before-date',
    // It also runs beside another field's error, so that a form shows all of its errors at once.
    when: ({ value }) => invoiceFieldsSchema.pick({ date: true, dueDate: true }).safeParse(value).success,
  },
);

export const paymentFieldsSchema = moneyFieldsSchema.extend({
  kind: paymentKindSchema,
  reference: paymentReferenceSchema,
});

/** `amount` is in the payment's currency, and adds to what the payment already gives the invoice. */
const assignmentSchema = z.object({ invoiceId: idSchema, amount: amountSchema.min(1, 'amount-invalid') });
export type Assignment = z.infer<typeof assignmentSchema>;

const paymentCommandSchema = commandSchema.extend({ paymentId: idSchema });

export const bookkeepingApi = {
  saveInvoice: {
    request: saveCommandSchema.extend({ invoiceId: idSchema, ...invoiceFieldsSchema.shape }).check(dueDateCheck),
    response: emptyResponseSchema,
  },
  voidInvoice: { request: customerCommandSchema.extend({ invoiceId: idSchema }), response: emptyResponseSchema },
  savePayment: {
    request: saveCommandSchema.extend({
      paymentId: idSchema,
      ...paymentFieldsSchema.shape,
      /** The invoice that the payment settles first. */
      invoiceNumber: invoiceNumberSchema.optional(),
    }),
    response: emptyResponseSchema,
  },
  removePayment: { request: customerCommandSchema.extend({ paymentId: idSchema }), response: emptyResponseSchema },
  assignPayment: {
    request: paymentCommandSchema.extend({
      assignments: z
        .array(assignmentSchema)
        .min(1)
        .max(MAX_ASSIGNMENT_COUNT)
        .refine((items) => uniqBy(items, ({ invoiceId }) => invoiceId).length === items.length, 'invoiceId repeats'),
    }),
    response: emptyResponseSchema,
  },
  undoAllocation: { request: paymentCommandSchema.extend({ invoiceId: idSchema }), response: emptyResponseSchema },
  rematchPayment: { request: paymentCommandSchema, response: emptyResponseSchema },
  saveRate: { request: commandSchema.extend(exchangeRateSchema.shape), response: emptyResponseSchema },
  removeRate: {
    request: commandSchema.extend(exchangeRateSchema.omit({ rate: true }).shape),
    response: emptyResponseSchema,
  },
};

export type BookkeepingErrorReason =
  | 'due-before-date'
  | 'invoice-number-repeated'
  | 'invoice-void'
  | 'payment-not-found'
  | 'payment-derived'
  | 'allocation-not-found'
  | 'allocation-exceeds-balance'
  | 'allocation-exceeds-payment'
  | 'exchange-rate-invalid'
  | 'exchange-rate-for-base'
  | 'exchange-rate-limit';
