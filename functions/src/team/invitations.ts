import {
  getMembershipId,
  getMembershipPath,
  MEMBERSHIPS_PATH,
  type DocumentPath,
  type Membership,
  type User,
} from '@chukta/core';

import type { Transaction } from '../runtime/database';

export function getMembershipPathById(membershipId: string): DocumentPath<Membership> {
  return `${MEMBERSHIPS_PATH}/${membershipId}`;
}

/** Turns each invitation to `user.email` into an Active membership. It reads, so call it before any write. */
export async function activateInvitations(transaction: Transaction, user: User): Promise<void> {
  if (user.email === null) return;
  const invitations = await transaction.listDocuments({
    path: MEMBERSHIPS_PATH,
    filters: [
      ['invitedEmail', '==', user.email],
      ['status', '==', 'Invited'],
    ],
  });
  const memberships = await transaction.getDocuments(
    invitations.map(({ companyId }) => getMembershipPath(companyId, user.id)),
  );

  for (const invitation of invitations) {
    const id = getMembershipId(invitation.companyId, user.id);
    transaction.deleteDocument(getMembershipPathById(invitation.id));
    // An Owner who signed up by mobile number can have invited their own address.
    if (memberships.some((membership) => membership.id === id && membership.status === 'Active')) continue;
    transaction.setDocument(getMembershipPathById(id), { ...invitation, id, userId: user.id, status: 'Active' });
  }
}
