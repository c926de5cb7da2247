import { z } from 'zod';

import { MAX_ACCOUNT_RECORD_COUNT } from '../accounts/account-changes';
import { calendarDateSchema } from '../dates/calendar-date';
import { idSchema } from '../entities/fields';
import { phoneChannelSchema } from '../entities/reminder';
import { commandSchema, companyRequestSchema, emptyResponseSchema } from './endpoint';

export const STATEMENT_LINK_LIFETIME_DAYS = 30;

const customerRequestSchema = companyRequestSchema.extend({ customerId: idSchema });

export const statementsApi = {
  getStatementPdf: {
    request: customerRequestSchema.extend({
      /** The first day of the ledger section. Without it, the ledger starts at its first entry. */
      startDate: calendarDateSchema.nullish(),
    }),
    response: z.object({ base64: z.string() }),
  },
  revokeStatementLinks: { request: commandSchema.extend({ customerId: idSchema }), response: emptyResponseSchema },
  /** Not a command, because a request receipt would store the statement link in `text`. */
  draftPhoneReminder: {
    request: customerRequestSchema.extend({
      /** Without it, the message covers all of the customer's overdue invoices. */
      invoiceId: idSchema.nullish(),
      channel: phoneChannelSchema,
      overrideCap: z.boolean().nullish(),
    }),
    response: z.object({
      channel: phoneChannelSchema,
      mobile: z.string(),
      text: z.string(),
      invoiceIds: z.array(idSchema),
    }),
  },
  recordPhoneReminder: {
    request: commandSchema.extend({
      customerId: idSchema,
      channel: phoneChannelSchema,
      invoiceIds: z.array(idSchema).min(1).max(MAX_ACCOUNT_RECORD_COUNT),
    }),
    response: z.object({ reminderId: idSchema }),
  },
};

export type StatementsErrorReason = 'messaging-app-unavailable';
