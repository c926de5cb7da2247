import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { idSchema } from './fields';

export const channelSchema = z.enum(['Email', 'WhatsApp', 'SMS', 'Call']);
export type Channel = z.infer<typeof channelSchema>;

/** In order of preference. */
export const CHANNELS = channelSchema.options;

export const reminderSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  customerId: idSchema,
  customerName: z.string(),
  /** Null when the message covers several invoices. */
  invoiceId: idSchema.nullable(),
  /** Null when `invoiceId` is. */
  invoiceNumber: z.string().nullable(),
  /** Every invoice that the message covers. */
  invoiceIds: z.array(idSchema),
  channel: channelSchema,
  templateId: idSchema,
  /** The contact that delivery chose. */
  contactId: idSchema.nullable(),
  kind: z.enum(['Auto', 'Manual']),
  status: z.enum(['Queued', 'Sent', 'Delivered', 'Failed', 'Skipped']),
  providerId: z.string().nullable(),
  /** The cause of a Failed or Skipped status. */
  error: z
    .enum([
      'refused-temporarily',
      'refused-permanently',
      'outcome-unknown',
      'channel-fault',
      'undelivered',
      'nothing-owed',
      'no-contact',
      'weekly-cap-reached',
    ])
    .nullable(),
  /** The provider's status or error code for a failed delivery. */
  errorDetail: z.string().nullable(),
  sentBy: idSchema.nullable(),
  retryOfId: idSchema.nullable(),
  /** The reminder that retries this one. */
  retryId: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** When a delivery attempt took the reminder. No second attempt follows. */
  claimedAt: instantSchema.nullable(),
  /** When the scheduler next acts on it: to deliver it, to expire its claim, or to retry it. */
  checkAt: instantSchema.nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderError = NonNullable<Reminder['error']>;
