import { MEMBERSHIPS_PATH, USERS_PATH } from '@chukta/core';

import type { TestServer } from './test-server';

export function readLatestCode(server: TestServer): string {
  return server.messages.at(-1)!.text.match(/\b\d{6}\b/)![0];
}

/** Signs in with an e-mailed code and returns the user's ID. */
export async function signInUser(server: TestServer, email: string): Promise<string> {
  await server.callFunction('requestCode', { email });
  await server.callFunction('verifyCode', { identifier: email, code: readLatestCode(server) });
  const [user] = await server.dependencies.database.listDocuments({
    path: USERS_PATH,
    filters: [['email', '==', email.toLowerCase()]],
  });
  return user!.id;
}

export function listMemberships(server: TestServer, field: 'userId' | 'invitedEmail', value: string) {
  return server.dependencies.database.listDocuments({ path: MEMBERSHIPS_PATH, filters: [[field, '==', value]] });
}
