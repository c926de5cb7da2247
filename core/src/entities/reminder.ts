import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { idSchema } from './fields';

export const channelSchema = z.enum(['Email', 'SMS', 'WhatsApp', 'Call']);
export type Channel = z.infer<typeof channelSchema>;

export const reminderSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  customerId: idSchema,
  customerName: z.string(),
  /** Null when the message covers several invoices. */
  invoiceId: idSchema.nullable(),
  /** Every invoice that the message covers. */
  invoiceIds: z.array(idSchema),
  channel: channelSchema,
  kind: z.enum(['Auto', 'Manual']),
  status: z.enum(['Queued', 'Sent', 'Delivered', 'Failed', 'Skipped']),
  providerId: z.string().nullable(),
  /** The cause of a Failed or Skipped status. */
  error: z
    .enum(['refused-temporarily', 'refused-permanently', 'outcome-unknown', 'nothing-owed', 'no-contact'])
    .nullable(),
  /** The provider's own answer to a failed delivery. */
  errorDetail: z.string().nullable(),
  sentBy: idSchema.nullable(),
  retryOfId: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** When a delivery attempt took the reminder. No second attempt follows. */
  claimedAt: instantSchema.nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderError = NonNullable<Reminder['error']>;
