import { z } from 'zod';

import { emailSchema } from '../contacts/addresses';
import { timeZoneSchema } from '../dates/time-zone';
import { amountSchema } from '../money/amounts';
import { languageSchema } from './language';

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
  /** Of everything that a customer reads or hears, whatever the language of a member's app. */
  messageLanguage: languageSchema,
  /** The interval at which the schedule's last step repeats. Null when it does not. */
  repeatDays: z.int('repeat-days-invalid').min(1, 'repeat-days-invalid').max(90, 'repeat-days-invalid').nullable(),
  /** In the base currency. Automation, the worklist and Remind many leave out a smaller total. */
  minChaseAmount: amountSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  timezone: 'Asia/Kolkata',
  quietStart: '20:00',
  quietEnd: '09:00',
  maxRemindersPerWeek: 3,
  defaultCreditDays: 0,
  replyTo: null,
  messageLanguage: 'en',
  repeatDays: null,
  minChaseAmount: 0,
};
