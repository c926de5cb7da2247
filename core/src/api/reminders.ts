import { z } from 'zod';

import { MAX_SELECTED_INVOICE_COUNT } from '../chasing/remind-many';
import { channelSetupSchema } from '../entities/channel-setup';
import { idSchema } from '../entities/fields';
import { channelSchema } from '../entities/reminder';
import { commandSchema } from './endpoint';

const sendCommandSchema = commandSchema.extend({ overrideCap: z.boolean().nullish() });
const queuedResponseSchema = z.object({ reminderId: idSchema });

export const remindersApi = {
  sendReminder: {
    request: sendCommandSchema.extend({
      customerId: idSchema,
      /** Without it, the message covers all of the customer's overdue invoices. */
      invoiceId: idSchema.nullish(),
      /** Narrows those overdue invoices to a selection. */
      invoiceIds: z.array(idSchema).min(1).max(MAX_SELECTED_INVOICE_COUNT).nullish(),
      channel: channelSchema.nullish(),
    }),
    response: queuedResponseSchema,
  },
  retryReminder: { request: sendCommandSchema.extend({ reminderId: idSchema }), response: queuedResponseSchema },
  listChannels: { request: z.object({}), response: channelSetupSchema },
};

export type RemindersErrorReason =
  | 'nothing-owed'
  | 'no-contact'
  | 'channel-unavailable'
  | 'weekly-cap-reached'
  | 'daily-limit-reached'
  | 'retry-unavailable';
