import { COMPANIES_PATH, getMembershipPath } from '@chukta/core';
import { beforeEach, expect, it } from 'vitest';

import { storeProfile } from '../support/test-company';
import { startTestServer, type TestServer } from '../support/test-server';

const request = { requestId: 'request', name: 'Meridian Traders' };
let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  await storeProfile(server, 'user');
});

it('makes the caller the company’s Owner', async () => {
  const { companyId } = await server.callFunction('registerCompany', request, 'user');

  expect(await server.dependencies.database.getDocument(getMembershipPath(companyId, 'user'))).toMatchObject({
    role: 'Owner',
    status: 'Active',
  });
});

it('creates one company for a repeated request', async () => {
  await server.callFunction('registerCompany', request, 'user');
  await server.callFunction('registerCompany', request, 'user');

  expect(await server.dependencies.database.listDocuments({ path: COMPANIES_PATH })).toMatchObject([
    { baseCurrency: 'INR' },
  ]);
});

it('refuses a caller who is signed out', async () => {
  await expect(server.callFunction('registerCompany', request)).rejects.toMatchObject({ reason: 'unauthenticated' });
});
