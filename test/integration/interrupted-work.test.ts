import { beforeEach, describe, expect, it } from 'vitest';

import { CUSTOMER_ID, enableEmailStep, runJobsAt, syncDebtor } from '../support/followup-company';
import { buildSyncInvoice } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  await syncDebtor(company);
});

describe('an attempt at a batch that stalls until its retry and the next batch have finished', () => {
  const batch = { batchId: 'stalled', hasMore: true, invoices: [buildSyncInvoice({ amount: 100 })] };

  beforeEach(async () => {
    const { database } = company.server.dependencies;
    const { runTransaction } = database;
    database.runTransaction = async (run) => {
      database.runTransaction = runTransaction;
      await company.ingestBatch(batch);
      await company.ingestBatch({ invoices: [buildSyncInvoice({ amount: 200 })] });
      return runTransaction(run);
    };
    await company.ingestBatch(batch);
  });

  it('leaves the next batch’s records', async () => {
    expect(await company.listDocuments('invoices')).toMatchObject([{ amount: 200_00 }]);
  });

  it('leaves the sync finished', async () => {
    expect(await company.getSingleton('connector')).toMatchObject({ isSyncing: false });
  });
});

it('skips a reminder whose trigger was lost once its customer has been on hold for a week', async () => {
  await enableEmailStep(company);
  await runJobsAt(company, '2027-01-09T09:00+05:30');
  await company.callFunction('setAutomationPaused', { customerId: CUSTOMER_ID, automationPaused: true });

  await runJobsAt(company, '2027-01-16T10:00+05:30');

  expect(await company.listDocuments('reminders')).toMatchObject([{ status: 'Skipped', error: 'held-too-long' }]);
});
