import { getMembershipId, type MemberRole } from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTestCompany, OWNER_ID, storeProfile, type TestCompany } from '../support/test-company';
import { listMemberships, signInUser } from '../support/test-users';

const EMAIL = 'invitee@example.com';
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
});

function inviteMember(email = EMAIL, role: MemberRole = 'Collector') {
  return company.callFunction('inviteMember', { email, role });
}

function listInviteeMemberships(email = EMAIL) {
  return listMemberships(company.server, 'invitedEmail', email);
}

async function getInviteeMembershipId() {
  return (await listInviteeMemberships())[0]!.id;
}

describe('inviteMember', () => {
  it('e-mails the inviter, the company and the role', async () => {
    await inviteMember();

    expect(company.server.messages).toMatchObject([
      {
        to: EMAIL,
        text: expect.stringContaining('owner@example.com invited you to Meridian Traders on Chukta as a Collector.'),
      },
    ]);
  });

  it('keeps the inviter’s name as text in the e-mail', async () => {
    await storeProfile(company.server, OWNER_ID, { name: '<b>Accounts</b>' });

    await inviteMember();

    expect(company.server.messages[0]!.html).toContain('&lt;b&gt;Accounts&lt;/b&gt;');
  });

  it('activates the invitation at sign-in, whatever the address’s letter case', async () => {
    await inviteMember('Invitee@Example.com');

    const userId = await signInUser(company.server, 'INVITEE@example.com');

    expect(await listInviteeMemberships()).toMatchObject([
      { id: getMembershipId(company.id, userId), userId, role: 'Collector', status: 'Active' },
    ]);
  });

  it('gives an existing user the company at once', async () => {
    const userId = await signInUser(company.server, EMAIL);

    await inviteMember();

    expect(await listInviteeMemberships()).toMatchObject([{ userId, status: 'Active' }]);
  });

  it('replaces an open invitation to the same address', async () => {
    await inviteMember(EMAIL, 'Collector');
    await inviteMember(EMAIL, 'Viewer');

    expect(await listInviteeMemberships()).toMatchObject([{ role: 'Viewer', status: 'Invited' }]);
  });

  it('sends one e-mail for a repeated requestId', async () => {
    const request = { requestId: 'same', email: EMAIL, role: 'Viewer' } as const;

    await company.callFunction('inviteMember', request);
    await company.callFunction('inviteMember', request);

    expect(company.server.messages).toHaveLength(1);
  });

  it('refuses the Owner’s own address', () =>
    expect(inviteMember('owner@example.com')).rejects.toMatchObject({ reason: 'already-member' }));

  it('refuses the role Owner', () =>
    expect(inviteMember(EMAIL, 'Owner' as MemberRole)).rejects.toMatchObject({ reason: 'invalid-request' }));

  it('keeps the invitation when its e-mail is refused, and says so', async () => {
    await expect(inviteMember('bounce@example.com')).rejects.toMatchObject({ reason: 'invitation-not-delivered' });

    expect(await listInviteeMemberships('bounce@example.com')).toMatchObject([{ status: 'Invited' }]);
  });

  it('refuses the 51st person', async () => {
    await company.server.dependencies.database.runTransaction(async (transaction) => {
      for (const index of range(49)) {
        transaction.setDocument<object>(`memberships/${index}`, { companyId: company.id, status: 'Invited' });
      }
    });

    await expect(inviteMember()).rejects.toMatchObject({ reason: 'team-full', parameters: { limit: 50 } });
  });
});

describe('resendInvitation', () => {
  let membershipId: string;

  beforeEach(async () => {
    await inviteMember();
    membershipId = await getInviteeMembershipId();
  });

  it('sends the e-mail again', async () => {
    await company.callFunction('resendInvitation', { membershipId });

    expect(company.server.messages).toMatchObject([{ to: EMAIL }, { to: EMAIL }]);
  });

  it('refuses the 21st e-mail of an hour', async () => {
    for (let count = 1; count < 20; count++) await company.callFunction('resendInvitation', { membershipId });

    await expect(inviteMember('other@example.com')).rejects.toMatchObject({ reason: 'rate-limited' });
  });
});

describe('changeMemberRole', () => {
  it('applies to the member’s next request', async () => {
    const userId = await company.addMember('Collector');

    await company.callFunction('changeMemberRole', {
      membershipId: getMembershipId(company.id, userId),
      role: 'Viewer',
    });

    await expect(company.callFunction('sendReminder', { customerId: 'any' }, userId)).rejects.toMatchObject({
      reason: 'permission-denied',
    });
  });
});

describe('removeMember', () => {
  it('cancels an invitation, so that signing in grants nothing', async () => {
    await inviteMember();

    await company.callFunction('removeMember', { membershipId: await getInviteeMembershipId() });
    await signInUser(company.server, EMAIL);

    expect(await listInviteeMemberships()).toEqual([]);
  });

  describe('of an active member', () => {
    beforeEach(async () => {
      await inviteMember();
      await signInUser(company.server, EMAIL);
      await company.callFunction('removeMember', { membershipId: await getInviteeMembershipId() });
    });

    it('is not undone by signing in again', async () => {
      company.server.advanceClock(30);

      await signInUser(company.server, EMAIL);

      expect(await listInviteeMemberships()).toMatchObject([{ status: 'Removed' }]);
    });

    it('is undone by a new invitation', async () => {
      await inviteMember(EMAIL, 'Viewer');

      expect(await listInviteeMemberships()).toMatchObject([{ status: 'Active', role: 'Viewer' }]);
    });
  });
});

it.each(['changeMemberRole', 'removeMember'] as const)('%s refuses the Owner’s membership', async (name) => {
  const fields = { membershipId: getMembershipId(company.id, OWNER_ID), role: 'Viewer' };

  await expect(company.callFunction(name, fields)).rejects.toMatchObject({ reason: 'owner-immutable' });
});
