import { getUserPath } from '@chukta/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { resumeDeletions } from '@/functions/src/companies/resume-deletions';

import { findDocumentsWith } from '../support/scan-database';
import { createTestCompany, OWNER_ID, storeProfile, type TestCompany } from '../support/test-company';
import type { TestServer } from '../support/test-server';
import { listMemberships, readLatestCode, signInUser } from '../support/test-users';

let company: TestCompany;
let server: TestServer;

beforeEach(async () => {
  company = await createTestCompany();
  server = company.server;
});

describe('verifyEmail', () => {
  const EMAIL = 'field@example.com';
  const USER_ID = 'mobile';

  beforeEach(() => storeProfile(server, USER_ID, { email: null, phone: '+919876543210' }));

  async function requestEmailCode(email = EMAIL) {
    await server.callFunction('requestEmailCode', { email }, USER_ID);
    return readLatestCode(server);
  }

  function verifyEmail(code: string, email = EMAIL) {
    return server.callFunction('verifyEmail', { email, code }, USER_ID);
  }

  it('lets a mobile user sign in with the address', async () => {
    await verifyEmail(await requestEmailCode());
    server.advanceClock(30);

    expect(await signInUser(server, EMAIL)).toBe(USER_ID);
  });

  it('activates the invitations to the address', async () => {
    await company.callFunction('inviteMember', { email: EMAIL, role: 'Viewer' });

    await verifyEmail(await requestEmailCode());

    expect(await listMemberships(server, 'userId', USER_ID)).toMatchObject([
      { companyId: company.id, status: 'Active' },
    ]);
  });

  it('keeps the role of an Owner who invited their own address', async () => {
    const { companyId } = await server.callFunction(
      'registerCompany',
      { requestId: 'register', name: 'Nila' },
      USER_ID,
    );
    await server.callFunction(
      'inviteMember',
      { requestId: 'invite', companyId, email: EMAIL, role: 'Viewer' },
      USER_ID,
    );

    await verifyEmail(await requestEmailCode());

    expect(await listMemberships(server, 'userId', USER_ID)).toMatchObject([{ role: 'Owner' }]);
  });

  it('refuses another user’s address', async () => {
    const code = await requestEmailCode('owner@example.com');

    await expect(verifyEmail(code, 'owner@example.com')).rejects.toMatchObject({ reason: 'email-in-use' });
  });

  it('does not replace a verified address', () =>
    expect(server.callFunction('requestEmailCode', { email: EMAIL }, OWNER_ID)).rejects.toMatchObject({
      reason: 'email-already-verified',
    }));

  it('refuses a sign-in code', async () => {
    await server.callFunction('requestCode', { email: EMAIL });

    await expect(verifyEmail(readLatestCode(server))).rejects.toMatchObject({ reason: 'code-incorrect' });
  });

  it('issues a code that does not sign in', async () => {
    const request = { identifier: EMAIL, code: await requestEmailCode() };

    await expect(server.callFunction('verifyCode', request)).rejects.toMatchObject({ reason: 'code-incorrect' });
  });
});

describe('deleteAccount', () => {
  async function deleteAccount(userId = OWNER_ID, ownedCompanyIds = [company.id]) {
    await server.callFunction('requestDeletionCode', {}, userId);
    await server.callFunction('deleteAccount', { code: readLatestCode(server), ownedCompanyIds }, userId);
    await resumeDeletions(server.dependencies);
  }

  it('says in the e-mail what the code is for', async () => {
    await server.callFunction('requestDeletionCode', {}, OWNER_ID);

    expect(server.messages.at(-1)?.text).toContain('permanently delete your Chukta account');
  });

  it('removes the Auth user', async () => {
    await server.dependencies.auth.createUser({ uid: OWNER_ID });

    await deleteAccount();

    await expect(server.dependencies.auth.getUser(OWNER_ID)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('leaves no document that names the user', async () => {
    await deleteAccount();

    expect(await findDocumentsWith(server, OWNER_ID)).toEqual({});
  });

  it('deletes every company that the user owns', async () => {
    const second = await createTestCompany({}, server);

    await deleteAccount(OWNER_ID, [company.id, second.id]);

    expect(await findDocumentsWith(server, 'compan')).toEqual({});
  });

  it('takes only the membership from a company that the user has joined', async () => {
    const expected = await findDocumentsWith(server, company.id);

    await deleteAccount(await company.addMember('Collector'), []);

    expect(await findDocumentsWith(server, company.id)).toEqual(expected);
  });

  it('deletes nothing when an owned company was not listed', async () => {
    await expect(deleteAccount(OWNER_ID, [])).rejects.toMatchObject({ reason: 'owned-companies-changed' });

    expect(await server.dependencies.database.getDocument(getUserPath(OWNER_ID))).not.toBeNull();
  });

  it('refuses a sign-in code', async () => {
    await server.callFunction('requestCode', { email: 'owner@example.com' });
    const request = { code: readLatestCode(server), ownedCompanyIds: [company.id] };

    await expect(server.callFunction('deleteAccount', request, OWNER_ID)).rejects.toMatchObject({
      reason: 'code-incorrect',
    });
  });

  it('frees the address for a new account', async () => {
    await deleteAccount();
    server.advanceClock(30);

    expect(await signInUser(server, 'owner@example.com')).not.toBe(OWNER_ID);
  });
});
