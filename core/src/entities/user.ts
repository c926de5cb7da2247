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
  /** Empty until the user enters one. */
  name: z.string().trim().max(200, 'too-long'),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** Returns the address or number that `user` signed up with. Only an e-mail address can be added later. */
export function getSignUpIdentifier(user: User): string {
  const identifier = user.phone ?? user.email;
  if (identifier === null) throw new Error(`user ${user.id} has neither phone nor email`);
  return identifier;
}
