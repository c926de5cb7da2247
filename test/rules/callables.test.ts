import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';

import { DomainError, getMembershipId, type CallableName, type CompanyCallableName, type Role } from '@chukta/core';
import { mapValues, pickBy, uniq } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { callables } from '@/functions/src/callables';

import { COMPANY_CALLABLES, PUBLIC_CALLABLES, USER_CALLABLES, type RecordIds } from '../support/callable-table';
import { listCollectionPaths } from '../support/collections';
import { INVITED_USER_ID, populateCompany } from '../support/populated-company';
import { scanDatabase } from '../support/scan-database';
import { createTestCompany, OWNER_ID, storeProfile, type TestCompany } from '../support/test-company';
import { startTestServer, type TestServer } from '../support/test-server';

const COMPANY_CALLABLE_NAMES = Object.keys(COMPANY_CALLABLES) as CompanyCallableName[];

/** Returns `accepted`, or the reason of the refusal. */
async function getOutcome(server: TestServer, name: string, request: object, userId: string | null): Promise<string> {
  try {
    await callables[name as CallableName](request, server.createContext(userId));
    return 'accepted';
  } catch (error) {
    if (error instanceof DomainError) return error.reason;
    throw error;
  }
}

it('has a row for every callable', () => {
  const names = [...PUBLIC_CALLABLES, ...Object.keys(USER_CALLABLES), ...COMPANY_CALLABLE_NAMES];

  expect(names.sort()).toEqual(Object.keys(callables).sort());
});

describe('the company callables', () => {
  let company: TestCompany;
  let ids: RecordIds;

  beforeEach(async () => {
    company = await createTestCompany();
    ids = await populateCompany(company);
  });

  function callRow(name: CompanyCallableName, userId: string | null, recordIds = ids) {
    const request = {
      ...COMPANY_CALLABLES[name].buildFields(recordIds),
      companyId: company.id,
      requestId: randomUUID(),
    };
    return getOutcome(company.server, name, request, userId);
  }

  async function callEveryRow(userId: string | null) {
    const outcomes: Record<string, string> = {};
    for (const name of COMPANY_CALLABLE_NAMES) outcomes[name] = await callRow(name, userId);
    return outcomes;
  }

  async function addRemovedMember() {
    const userId = await company.addMember('Collector');
    await company.callFunction('removeMember', { membershipId: getMembershipId(company.id, userId) });
    return userId;
  }

  async function addOtherOwner() {
    await storeProfile(company.server, 'other');
    await company.server.callFunction('registerCompany', USER_CALLABLES.registerCompany, 'other');
    return 'other';
  }

  it.each<Role>(['Owner', 'Collector', 'Viewer'])('accept the role %s only where its row lists it', async (role) => {
    const userId = role === 'Owner' ? OWNER_ID : await company.addMember(role);

    expect(await callEveryRow(userId)).toEqual(
      mapValues(COMPANY_CALLABLES, ({ roles }) => (roles.includes(role) ? 'accepted' : 'permission-denied')),
    );
  });

  it.each([
    ['an invited user', () => INVITED_USER_ID, 'permission-denied'],
    ['a removed member', addRemovedMember, 'permission-denied'],
    ['another company’s Owner', addOtherOwner, 'permission-denied'],
    ['a signed-out caller', () => null, 'unauthenticated'],
  ])('all refuse %s', async (_description, getUserId, expectedReason) => {
    expect(await callEveryRow(await getUserId())).toEqual(mapValues(COMPANY_CALLABLES, () => expectedReason));
  });

  it('refuse each ID from another company, even one with the same Owner', async () => {
    const foreignIds = await populateCompany(await createTestCompany({}, company.server));

    const outcomes: Record<string, string> = {};
    for (const [field, foreignId] of Object.entries(foreignIds)) {
      const mixedIds = { ...ids, [field]: foreignId };
      const names = COMPANY_CALLABLE_NAMES.filter((name) =>
        JSON.stringify(COMPANY_CALLABLES[name].buildFields(mixedIds)).includes(foreignId),
      );
      for (const name of names) outcomes[`${name} ${field}`] = await callRow(name, OWNER_ID, mixedIds);
    }

    expect(outcomes).toHaveProperty('sendReminder customerId', 'customer-not-found');
    expect(pickBy(outcomes, (outcome) => outcome === 'accepted')).toEqual({});
  });

  it('write only to the collections that the rules table covers', async () => {
    const documentPaths: string[] = [];
    for (const name of COMPANY_CALLABLE_NAMES) {
      await callRow(name, OWNER_ID);
      documentPaths.push(...Object.keys(await scanDatabase(company.server)));
    }

    expect(listCollectionPaths(company.id)).toEqual(expect.arrayContaining(uniq(documentPaths.map(posix.dirname))));
  });
});

describe('the user callables', () => {
  let server: TestServer;

  beforeEach(async () => {
    server = await startTestServer();
  });

  it.each(Object.entries(USER_CALLABLES))('%s refuses a signed-out caller', async (name, request) => {
    expect(await getOutcome(server, name, request, null)).toBe('unauthenticated');
  });

  it.each(Object.entries(USER_CALLABLES))('%s creates nothing for a deleted user’s ID token', async (name, request) => {
    await getOutcome(server, name, request, 'deleted');

    expect(await scanDatabase(server)).toEqual({});
  });
});
