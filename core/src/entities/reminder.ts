import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { idSchema } from './fields';

export const channelSchema = z.enum(['Email', 'WhatsApp', 'SMS', 'Call']);
export type Channel = z.infer<typeof channelSchema>;

/** In order of preference. */
export const CHANNELS = channelSchema.options;

/** The channels on which a member can send from their own phone, without a gateway. */
export const phoneChannelSchema = channelSchema.extract(['WhatsApp', 'SMS']);
export type PhoneChannel = z.infer<typeof phoneChannelSchema>;

/** Each listed invoice costs a write and two index entries in the reminder's transaction. */
export const MAX_LISTED_INVOICE_COUNT = 200;

export const reminderSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  customerId: idSchema,
  customerName: z.string(),
  /** Null when the message covers several invoices. */
  invoiceId: idSchema.nullable(),
  /** Null when `invoiceId` is. */
  invoiceNumber: z.string().nullable(),
  /** The covered invoices that show the reminder, up to `MAX_LISTED_INVOICE_COUNT`. */
  invoiceIds: z.array(idSchema),
  /** The other invoices that the message covers. This field has no index. */
  unlistedInvoiceIds: z.array(idSchema).optional(),
  channel: channelSchema,
  templateId: idSchema,
  /** The contact that delivery chose. */
  contactId: idSchema.nullable(),
  kind: z.enum(['Auto', 'Manual']),
  /** A member sent it from their own phone. It is stored as Sent, so no delivery follows. */
  isFromPhone: z.boolean().optional(),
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
      'held-too-long',
    ])
    .nullable(),
  /** The provider's status or error code for a failed delivery. */
  errorDetail: z.string().nullable(),
  sentBy: idSchema.nullable(),
  /** How the member in `sentBy` was named at the time. */
  sentByName: z.string().optional(),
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
