import { z } from 'zod';

import { emailSchema } from '../contacts/addresses';
import { timeZoneSchema } from '../dates/time-zone';

const timeOfDaySchema = z.iso.time({ precision: -1, error: 'time-invalid' });

export const settingsSchema = z.object({
  timezone: timeZoneSchema,
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
  maxRemindersPerWeek: z.int().min(1).max(21),
  /** The credit period of an invoice that has no due date of its own. */
  defaultCreditDays: z.int().min(0).max(365),
  replyTo: emailSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  timezone: 'Asia/Kolkata',
  quietStart: '20:00',
  quietEnd: '09:00',
  maxRemindersPerWeek: 3,
  defaultCreditDays: 0,
  replyTo: null,
};
