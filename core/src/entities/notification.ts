import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { amountSchema, currencySchema } from '../money/amounts';
import { idSchema } from './fields';

export const notificationKindSchema = z.enum([
  'PaymentReceived',
  'ReminderFailed',
  'PromiseMissed',
  'ConnectorStale',
  'BankDetailChanged',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const customerFields = { customerId: idSchema, customerName: z.string() };

const notificationEventSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('PaymentReceived'),
    /** The number of new receipts in the sync. `payments` lists only the first few. */
    paymentCount: z.int().positive(),
    payments: z.array(
      z.object({ id: idSchema, customerName: z.string(), amount: amountSchema, currency: currencySchema }),
    ),
  }),
  z.object({
    kind: z.literal('ReminderFailed'),
    ...customerFields,
    /** Null when the reminder covers several invoices. */
    invoiceId: idSchema.nullable(),
  }),
  z.object({ kind: z.literal('PromiseMissed'), ...customerFields }),
  z.object({ kind: z.literal('ConnectorStale'), deviceName: z.string() }),
  z.object({ kind: z.literal('BankDetailChanged'), lastFourDigits: z.string() }),
]);
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

/** An entry of the company's list in the app. Its creation also sends a push message. */
export const companyNotificationSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  createdAt: instantSchema,
  event: notificationEventSchema,
});
export type CompanyNotification = z.infer<typeof companyNotificationSchema>;
