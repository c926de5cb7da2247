import { DomainError, getUserPath, type User } from '@chukta/core';

import type { Reader } from '../runtime/database';

/** A deleted user's ID token stays valid for up to an hour, so the token alone does not show that the user exists. */
export async function requireProfile(reader: Reader, userId: string): Promise<User> {
  const user = await reader.getDocument(getUserPath(userId));
  if (!user) throw new DomainError('unauthenticated', `user ${userId} has no profile`);
  return user;
}
