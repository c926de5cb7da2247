import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { idSchema } from './fields';
import { channelSchema } from './reminder';

export const MIN_OFFSET_DAYS = -30;
const MAX_OFFSET_DAYS = 120;

export const followupStepSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  /** Days from an invoice's due date; negative before it. */
  offsetDays: z.int('offset-invalid').min(MIN_OFFSET_DAYS, 'offset-invalid').max(MAX_OFFSET_DAYS, 'offset-invalid'),
  channel: channelSchema,
  templateId: idSchema,
  enabled: z.boolean(),
});
export type FollowupStep = z.infer<typeof followupStepSchema>;

/** What an invoice records of a step, as it was when it last fired, on `date`. */
export const firedStepSchema = followupStepSchema
  .pick({ id: true, offsetDays: true, channel: true })
  .extend({ date: calendarDateSchema });
export type FiredStep = z.infer<typeof firedStepSchema>;
