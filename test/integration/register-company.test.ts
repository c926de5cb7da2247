import { COMPANIES_PATH, getMembershipPath } from '@chukta/core';
import { expect, it } from 'vitest';

import { startTestServer } from '../support/test-server';

const request = { requestId: 'request', name: 'Meridian Traders' };

it('makes the caller the company’s Owner', async () => {
  const server = await startTestServer();

  const { companyId } = await server.callFunction('registerCompany', request, 'user');

  expect(await server.dependencies.database.getDocument(getMembershipPath(companyId, 'user'))).toMatchObject({
    role: 'Owner',
    status: 'Active',
  });
});

it('creates one company for a repeated request', async () => {
  const server = await startTestServer();

  await server.callFunction('registerCompany', request, 'user');
  await server.callFunction('registerCompany', request, 'user');

  expect(await server.dependencies.database.listDocuments({ path: COMPANIES_PATH })).toMatchObject([
    { baseCurrency: 'INR' },
  ]);
});

it('refuses a caller who is signed out', async () => {
  const server = await startTestServer();

  await expect(server.callFunction('registerCompany', request)).rejects.toMatchObject({ reason: 'unauthenticated' });
});
