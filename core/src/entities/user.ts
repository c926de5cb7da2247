import { z } from 'zod';

import { emailSchema, mobileSchema } from '../contacts/addresses';
import { instantSchema } from '../dates/time-zone';
import { idSchema } from './fields';

export const userSchema = z.object({
  id: idSchema,
  formatVersion: z.int(),
  /** Verified by a one-time code, as is `phone`. */
  email: emailSchema.nullable(),
  phone: mobileSchema.nullable(),
  name: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
