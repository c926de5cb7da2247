import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';

/** When users last brought the company's records up to date. Follow-ups to imported customers depend on it. */
export const activitySchema = z.object({
  lastImportAt: instantSchema.nullable(),
  lastPaymentEnteredAt: instantSchema.nullable(),
  /** True from an import's first write until it has finished. */
  isImporting: z.boolean(),
});
export type Activity = z.infer<typeof activitySchema>;

export const EMPTY_ACTIVITY: Activity = { lastImportAt: null, lastPaymentEnteredAt: null, isImporting: false };
