import { z } from 'zod';

import { emailSchema } from '../contacts/addresses';
import { instantSchema } from '../dates/time-zone';
import { idSchema } from './fields';

/** Active members and open invitations together. */
export const MAX_TEAM_SIZE = 50;

/** A company has one Owner, the user who created it. */
export const memberRoleSchema = z.enum(['Collector', 'Viewer']);
export type MemberRole = z.infer<typeof memberRoleSchema>;

export const membershipSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  /** Null while `status` is Invited. */
  userId: idSchema.nullable(),
  role: z.enum(['Owner', ...memberRoleSchema.options]),
  status: z.enum(['Invited', 'Active', 'Removed']),
  /** Null for the Owner. */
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
