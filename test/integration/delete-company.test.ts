import { DomainError, getCompanyPath } from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeEach, expect, it, vi } from 'vitest';

import { finishDeletion } from '@/functions/src/companies/deletion-jobs';
import { runScheduledJobs } from '@/functions/src/scheduler/run-scheduled-jobs';

import { populateCompany } from '../support/populated-company';
import { findDocumentsWith } from '../support/scan-database';
import { buildSyncCustomer } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';
import type { TestServer } from '../support/test-server';

let company: TestCompany;
let server: TestServer;

beforeEach(async () => {
  company = await createTestCompany();
  server = company.server;
});

function requestDeletion(typedName = 'Meridian Traders') {
  return company.callFunction('deleteCompany', { typedName });
}

async function deleteCompany() {
  await requestDeletion();
  await finishDeletion(server.dependencies, company.id);
}

it('refuses another name', () =>
  expect(requestDeletion('Meridian')).rejects.toMatchObject({ reason: 'company-name-mismatch' }));

it('ends a member’s access before the job has run', async () => {
  const userId = await company.addMember('Viewer');

  await requestDeletion();

  await expect(company.callFunction('getCashForecast', {}, userId)).rejects.toMatchObject({
    reason: 'permission-denied',
  });
});

it('ends the connector’s token before the job has run', async () => {
  await requestDeletion();

  await expect(company.ingestBatch({})).rejects.toMatchObject({ reason: 'unauthenticated' });
});

it('leaves no document of the company', async () => {
  await populateCompany(company);
  expect(await findDocumentsWith(server, company.id)).toHaveProperty([
    `${getCompanyPath(company.id)}/secrets/accountNumber`,
  ]);

  await deleteCompany();

  expect(await findDocumentsWith(server, company.id)).toEqual({});
});

it('leaves a second company whole', async () => {
  const second = await createTestCompany({}, server);
  await populateCompany(second);
  const expected = await findDocumentsWith(server, second.id);

  await deleteCompany();

  expect(await findDocumentsWith(server, second.id)).toEqual(expected);
});

it('leaves nothing when it happens between two transactions of a sync', async () => {
  const { database } = server.dependencies;
  const { runTransaction } = database;
  vi.spyOn(database, 'runTransaction').mockImplementationOnce((run) => runTransaction(run).finally(deleteCompany));
  const customers = range(70).map((index) =>
    buildSyncCustomer({ externalRef: `c${index}`, name: `Customer ${index}` }),
  );

  await expect(company.ingestBatch({ customers })).rejects.toThrow(DomainError);

  expect(await findDocumentsWith(server, company.id)).toEqual({});
});

it('leaves nothing when it races with a sync', async () => {
  const syncs = range(3).map((index) =>
    company.ingestBatch({ customers: [buildSyncCustomer({ externalRef: `c${index}` })] }),
  );

  await Promise.all([deleteCompany(), Promise.allSettled(syncs)]);

  expect(await findDocumentsWith(server, company.id)).toEqual({});
});

it('is finished by the scheduler after the job has crashed', async () => {
  await company.ingestBatch({ customers: [buildSyncCustomer()] });
  vi.spyOn(server.dependencies.database, 'deleteTree').mockRejectedValueOnce(new Error('simulated crash'));
  await expect(deleteCompany()).rejects.toThrow('simulated crash');

  await runScheduledJobs(server.dependencies);

  expect(await findDocumentsWith(server, company.id)).toEqual({});
});
