import { getUserPath, STORAGE_FORMAT_VERSION, USERS_PATH, type User } from '@chukta/core';

import { definePublicCallable } from '../runtime/callable';
import type { Dependencies } from '../runtime/dependencies';
import { createRandomId } from '../runtime/hashing';
import { activateInvitations } from '../team/invitations';
import { consumeCode } from './one-time-code';

export const verifyCode = definePublicCallable('verifyCode', async ({ identifier, code }, context) => {
  await consumeCode(context, identifier, code, 'sign-in');
  const user = await findOrCreateUser(context, identifier);
  return { token: await context.auth.createCustomToken(user.id) };
});

/** Only a new user can have open invitations, because `inviteMember` activates an existing user's at once. */
function findOrCreateUser({ database, getNow }: Dependencies, identifier: string): Promise<User> {
  const field = identifier.includes('@') ? 'email' : 'phone';

  return database.runTransaction(async (transaction) => {
    const [existingUser] = await transaction.listDocuments({ path: USERS_PATH, filters: [[field, '==', identifier]] });
    if (existingUser) return existingUser;

    const user: User = {
      id: createRandomId(),
      formatVersion: STORAGE_FORMAT_VERSION,
      email: null,
      phone: null,
      [field]: identifier,
      name: '',
      createdAt: getNow().toISOString(),
    };
    await activateInvitations(transaction, user);
    transaction.setDocument(getUserPath(user.id), user);
    return user;
  });
}
