import { z } from 'zod';

import { idSchema } from '../entities/fields';
import { channelSchema } from '../entities/reminder';
import { commandSchema } from './endpoint';

export const remindersApi = {
  sendReminder: {
    request: commandSchema.extend({
      customerId: idSchema,
      /** Without it, the message covers all of the customer's overdue invoices. */
      invoiceId: idSchema.nullish(),
      channel: channelSchema.nullish(),
      overrideCap: z.boolean().nullish(),
    }),
    response: z.object({ reminderId: idSchema }),
  },
};

export type RemindersErrorReason =
  'nothing-owed' | 'no-contact' | 'channel-unavailable' | 'weekly-cap-reached' | 'daily-limit-reached';
