import { DomainError, getUserPath, USERS_PATH, type User } from '@chukta/core';

import { deliverCode } from '../auth/deliver-code';
import { consumeCode } from '../auth/one-time-code';
import { defineUserCallable } from '../runtime/callable';
import type { Reader } from '../runtime/database';
import { activateInvitations } from '../team/invitations';
import { requireProfile } from './require-profile';

export const requestEmailCode = defineUserCallable('requestEmailCode', async ({ email }, context) => {
  await requireProfileWithoutEmail(context.database, context.userId);
  await deliverCode(context, email, 'verify-email');
  return {};
});

export const verifyEmail = defineUserCallable('verifyEmail', async ({ email, code }, context) => {
  await requireProfileWithoutEmail(context.database, context.userId);
  // The code is checked first, so that only the holder of an address learns whether it has an account.
  await consumeCode(context, email, code, 'verify-email');

  await context.database.runTransaction(async (transaction) => {
    const user = await requireProfileWithoutEmail(transaction, context.userId);
    const [otherUser] = await transaction.listDocuments({ path: USERS_PATH, filters: [['email', '==', email]] });
    if (otherUser) throw new DomainError('email-in-use', 'another user has verified email');

    await activateInvitations(transaction, { ...user, email });
    transaction.updateDocument(getUserPath(user.id), { email });
  });
  return {};
});

/** Replacing an address would let anyone with an unlocked phone lock its user out. */
async function requireProfileWithoutEmail(reader: Reader, userId: string): Promise<User> {
  const user = await requireProfile(reader, userId);
  if (user.email !== null) throw new DomainError('email-already-verified', `user ${userId} already has an email`);
  return user;
}
