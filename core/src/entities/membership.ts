import { z } from 'zod';

import { emailSchema } from '../contacts/addresses';
import { instantSchema } from '../dates/time-zone';
import { idSchema } from './fields';

export const membershipSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  /** Null while `status` is Invited. */
  userId: idSchema.nullable(),
  role: z.enum(['Owner', 'Collector', 'Viewer']),
  status: z.enum(['Invited', 'Active', 'Removed']),
  invitedEmail: emailSchema.nullable(),
  createdAt: instantSchema,
});
export type Membership = z.infer<typeof membershipSchema>;
export type Role = Membership['role'];

/** `collect` covers reminders, customers, manual records and matching; `administer` covers the company's set-up. */
export type Permission = 'read' | 'collect' | 'administer';

const PERMISSIONS_BY_ROLE: Record<Role, Permission[]> = {
  Owner: ['read', 'collect', 'administer'],
  Collector: ['read', 'collect'],
  Viewer: ['read'],
};

export function hasPermission(role: Role, permission: Permission): boolean {
  return PERMISSIONS_BY_ROLE[role].includes(permission);
}
