import { getCompanyPath, getDocumentPath, getSingletonPath } from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { sendFollowups } from '@/functions/src/followups/send-followups';
import { runScheduledJobs } from '@/functions/src/scheduler/run-scheduled-jobs';

import { CUSTOMER_ID, enableEmailStep, runJobsAt, sendAndDeliver, syncDebtor } from '../support/followup-company';
import { buildSyncInvoice, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

const FIRST_RUN_AT = '2027-01-09T09:00+05:30';
const NEXT_CHECK_AT = '2027-01-09T09:15+05:30';
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  await syncDebtor(company);
  await enableEmailStep(company);
});

function runFollowups() {
  return sendFollowups(company.server.dependencies, company.id);
}

/** No trigger fires here, so the scheduler's next call delivers what the run queued. */
async function runAndDeliver() {
  await runJobsAt(company, FIRST_RUN_AT);
  await runJobsAt(company, NEXT_CHECK_AT);
  return company.server.messages.map(({ text }) => text);
}

describe('a run', () => {
  it('creates one reminder when it runs twice at once and then again', async () => {
    await Promise.all([runFollowups(), runFollowups()]);
    await runFollowups();

    expect(await company.listDocuments('reminders')).toMatchObject([{ kind: 'Auto', status: 'Queued' }]);
  });

  it('sends one message after a first sync of 40 old invoices', async () => {
    await company.ingestBatch({ invoices: range(2, 41).map((index) => buildSyncInvoice({ number: `INV-${index}` })) });

    expect(await runAndDeliver()).toEqual([expect.stringMatching(/₹2,00,000\.00 .* and 38 more/)]);
  });

  it('asks for what is left after a credit note that names a paid invoice', async () => {
    const invoiceRefs = [{ number: 'INV-1' }];
    await company.ingestBatch({
      invoices: [buildSyncInvoice({ number: 'INV-2', amount: 500 })],
      payments: [
        buildSyncPayment({ invoiceRefs }),
        buildSyncPayment({ externalRef: 'p2', kind: 'CreditNote', date: '2026-12-21', amount: 200, invoiceRefs }),
      ],
    });

    expect(await runAndDeliver()).toEqual([expect.stringContaining('₹300.00 is outstanding on invoice INV-2')]);
  });

  it('states a foreign invoice in its own currency', async () => {
    await company.ingestBatch({ invoices: [buildSyncInvoice({ amount: 2400, currency: 'USD', amountBase: 199_200 })] });

    expect(await runAndDeliver()).toEqual([expect.stringContaining('USD 2,400.00')]);
  });

  it('uses the step’s template', async () => {
    await company.callFunction('saveTemplate', {
      template: { id: 'own', name: 'Own', channel: 'Email', body: 'Kindly clear {amount}.' },
    });
    await enableEmailStep(company, 3, 'own');

    expect(await runAndDeliver()).toEqual([expect.stringContaining('Kindly clear ₹5,000.00.\n\nMeridian Traders')]);
  });

  it('does not repeat in the next week a step that the cap skipped', async () => {
    await company.callFunction('saveFollowupSettings', { settings: { maxRemindersPerWeek: 1 } });
    await sendAndDeliver(company);
    await runJobsAt(company, FIRST_RUN_AT);

    await runJobsAt(company, '2027-01-11T09:00+05:30');

    const reminders = await company.listDocuments('reminders');
    expect(reminders.filter(({ kind }) => kind === 'Auto')).toMatchObject([
      { status: 'Skipped', error: 'weekly-cap-reached' },
    ]);
  });

  it('fires the step once a hold has ended', async () => {
    await company.callFunction('setAutomationPaused', { customerId: CUSTOMER_ID, automationPaused: true });
    await runJobsAt(company, FIRST_RUN_AT);
    await company.callFunction('setAutomationPaused', { customerId: CUSTOMER_ID, automationPaused: false });

    await runJobsAt(company, '2027-01-10T09:00+05:30');

    expect(await company.listDocuments('reminders')).toMatchObject([{ createdAt: '2027-01-10T03:30:00.000Z' }]);
  });

  it('holds the customers past the daily limit until the next run', async () => {
    company.server.dependencies.config.dailyMessageLimit = 1;
    await sendAndDeliver(company);
    await runFollowups();

    await runJobsAt(company, FIRST_RUN_AT);

    const reminders = await company.listDocuments('reminders');
    expect(reminders.filter(({ kind }) => kind === 'Auto')).toMatchObject([{ createdAt: '2027-01-09T03:30:00.000Z' }]);
  });

  it('does not fire again after a sync changes the invoice', async () => {
    await runFollowups();
    await company.ingestBatch({ invoices: [buildSyncInvoice({ amount: 6000 })] });

    await runFollowups();

    expect(await company.listDocuments('reminders')).toHaveLength(1);
  });
});

describe('the scheduler', () => {
  it.each([
    ['before 09:00', '2027-01-09T08:45+05:30'],
    ['in quiet hours after an outage', '2027-01-09T22:00+05:30'],
  ])('starts no run %s', async (_description, now) => {
    await runJobsAt(company, now);

    expect(await company.listDocuments('reminders')).toEqual([]);
  });

  it('counts days in the company’s time zone', async () => {
    company.server.now = new Date('2027-07-26T00:00Z');
    await company.callFunction('saveFollowupSettings', { settings: { timezone: 'Australia/Sydney' } });
    await company.ingestBatch({ invoices: [buildSyncInvoice({ dueDate: '2027-07-24' })] });

    await runJobsAt(company, '2027-07-26T23:00Z');

    expect(await company.listDocuments('reminders')).toHaveLength(1);
  });

  it('resumes a run whose trigger was lost', async () => {
    for (const now of [FIRST_RUN_AT, NEXT_CHECK_AT]) {
      company.server.now = new Date(now);
      await runScheduledJobs(company.server.dependencies);
    }

    expect(await company.listDocuments('reminders')).toHaveLength(1);
  });

  it('keeps a company’s run whole when another’s fails', async () => {
    const brokenCompany = await createTestCompany({}, company.server);
    await company.server.dependencies.database.runTransaction(async (transaction) => {
      transaction.updateDocument(getSingletonPath(brokenCompany.id, 'settings'), { timezone: 'Invalid/Zone' });
      transaction.updateDocument(getCompanyPath(brokenCompany.id), { nextRunAt: '2027-01-01T00:00:00.000Z' });
    });

    expect(await runAndDeliver()).toHaveLength(1);
  });

  it('sets a connector to Stale after 24 hours', async () => {
    await runJobsAt(company, '2027-01-09T11:30+05:30');

    expect(await company.getSingleton('connector')).toMatchObject({ status: 'Stale' });
  });

  it('finishes an interrupted reconciliation', async () => {
    await company.server.dependencies.database.runTransaction(async (transaction) =>
      transaction.updateDocument(getDocumentPath(company.id, 'customers', CUSTOMER_ID), { isReconciling: true }),
    );

    await runScheduledJobs(company.server.dependencies);

    expect(await company.listDocuments('customers')).toMatchObject([{ isReconciling: false }]);
  });

  it('rescores a customer whose invoice has passed 90 days', async () => {
    await runJobsAt(company, '2027-03-02T09:00+05:30');

    expect(await company.listDocuments('customerScores')).toMatchObject([{ over90Share: 1 }]);
  });
});
