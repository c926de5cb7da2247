import { emailSchema } from '../contacts/addresses';
import { idSchema } from '../entities/fields';
import { memberRoleSchema } from '../entities/membership';
import { commandSchema, emptyResponseSchema } from './endpoint';

const membershipCommandSchema = commandSchema.extend({ membershipId: idSchema });

export const teamApi = {
  inviteMember: {
    request: commandSchema.extend({ email: emailSchema, role: memberRoleSchema }),
    response: emptyResponseSchema,
  },
  resendInvitation: { request: membershipCommandSchema, response: emptyResponseSchema },
  changeMemberRole: {
    request: membershipCommandSchema.extend({ role: memberRoleSchema }),
    response: emptyResponseSchema,
  },
  /** Also cancels an invitation. */
  removeMember: { request: membershipCommandSchema, response: emptyResponseSchema },
};

export type TeamErrorReason =
  'already-member' | 'member-not-found' | 'owner-immutable' | 'team-full' | 'invitation-not-delivered';
