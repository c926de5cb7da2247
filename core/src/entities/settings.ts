import { z } from 'zod';

import { emailSchema } from '../contacts/addresses';
import { timeZoneSchema } from '../dates/time-zone';

const timeOfDaySchema = z.iso.time({ precision: -1, error: 'time-invalid' });

export const settingsSchema = z.object({
  timezone: timeZoneSchema,
  /** Equal to `quietEnd` when there are no quiet hours. */
  quietStart: timeOfDaySchema,
  quietEnd: timeOfDaySchema,
  maxRemindersPerWeek: z.int('weekly-cap-invalid').min(1, 'weekly-cap-invalid').max(21, 'weekly-cap-invalid'),
  /** The credit period of an invoice that has no due date of its own. */
  defaultCreditDays: z.int('credit-days-invalid').min(0, 'credit-days-invalid').max(365, 'credit-days-invalid'),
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
