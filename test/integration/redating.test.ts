import { range, uniq } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { runScheduledJobs } from '@/functions/src/scheduler/run-scheduled-jobs';

import { createOperationCounts, withOperationCounts } from '../support/counted-database';
import { crashRequest } from '../support/interruptions';
import { buildSyncCustomer, buildSyncInvoice } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

/** One more than a transaction redates. */
const CUSTOMER_REFS = range(31).map((index) => `c${index}`);
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  await company.ingestBatch({
    customers: CUSTOMER_REFS.map((externalRef) => buildSyncCustomer({ externalRef, name: externalRef })),
    invoices: CUSTOMER_REFS.map((customerRef) =>
      buildSyncInvoice({ customerRef, number: customerRef, date: '2026-11-01', dueDate: undefined }),
    ),
  });
});

function saveCreditDays() {
  return company.callFunction('saveFollowupSettings', {
    requestId: 'credit-days',
    settings: { defaultCreditDays: 45 },
  });
}

async function listDueDates() {
  return uniq((await company.listDocuments('invoices')).map(({ dueDate }) => dueDate));
}

it('redates every invoice without a due date of its own', async () => {
  await saveCreditDays();

  expect(await listDueDates()).toEqual(['2026-12-16']);
});

it('reads no account for a repeat of a finished request', async () => {
  await saveCreditDays();
  const counts = createOperationCounts();
  const { dependencies } = company.server;
  dependencies.database = withOperationCounts(dependencies.database, counts);

  await saveCreditDays();

  expect([...counts.readCustomerIds]).toEqual([]);
});

describe('a redating that crashed', () => {
  beforeEach(() => crashRequest(company, saveCreditDays));

  it('is finished by its retry', async () => {
    await saveCreditDays();

    expect(await listDueDates()).toEqual(['2026-12-16']);
  });

  it('is finished by the scheduler', async () => {
    await runScheduledJobs(company.server.dependencies);

    expect(await listDueDates()).toEqual(['2026-12-16']);
  });
});
