import { DomainError, type MemberRole, type Membership } from '@chukta/core';

import type { Reader } from '../runtime/database';
import { getMembershipPathById } from './invitations';

interface Member extends Membership {
  role: MemberRole;
  invitedEmail: string;
}

/** Returns an active or invited member of `companyId` other than its Owner. */
export async function requireMember(
  reader: Reader,
  { companyId, membershipId }: { companyId: string; membershipId: string },
): Promise<Member> {
  const membership = await reader.getDocument(getMembershipPathById(membershipId));
  if (membership?.companyId !== companyId || membership.status === 'Removed') {
    throw new DomainError('member-not-found', `company ${companyId} has no membership ${membershipId}`);
  }
  const { role, invitedEmail } = membership;
  if (role === 'Owner' || invitedEmail === null) {
    throw new DomainError('owner-immutable', `membership ${membershipId} is the Owner's`);
  }
  return { ...membership, role, invitedEmail };
}
