import { createClaim, getDocumentPath } from '@chukta/core';
import { sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { TEST_NUMBERS } from '../fakes/received-message';
import { allowWhatsapp, CUSTOMER_ID, runJobsAt, sendAndDeliver, syncDebtor } from '../support/followup-company';
import { buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';
import { startTestServer } from '../support/test-server';

const NOON = '2027-01-08T12:00+05:30';
let company: TestCompany;

async function startCompany(mobile: string, config = {}) {
  company = await createTestCompany({}, await startTestServer(config));
  await syncDebtor(company, { contacts: [{ kind: 'Mobile', value: mobile }] });
}

async function sendSms(mobile: string, config = {}) {
  await startCompany(mobile, config);
  return sendAndDeliver(company, 'SMS');
}

async function listReminders() {
  return sortBy(await company.listDocuments('reminders'), ['createdAt']);
}

describe('a temporary refusal', () => {
  it('is retried once', async () => {
    const reminderId = await sendSms(TEST_NUMBERS.throttled);

    for (const hour of [12, 13, 14]) await runJobsAt(company, `2027-01-08T${hour}:00+05:30`);

    expect(await listReminders()).toMatchObject([
      { status: 'Failed', error: 'refused-temporarily' },
      { status: 'Failed', retryOfId: reminderId, checkAt: null },
    ]);
  });

  it('waits out quiet hours', async () => {
    await sendSms(TEST_NUMBERS.throttled);

    await runJobsAt(company, '2027-01-08T21:00+05:30');

    expect(await listReminders()).toMatchObject([{ checkAt: '2027-01-09T03:30:00.000Z' }]);
  });

  it('waits while the customer is held', async () => {
    await sendSms(TEST_NUMBERS.throttled);
    await company.callFunction('setAutomationPaused', { customerId: CUSTOMER_ID, automationPaused: true });

    await runJobsAt(company, NOON);

    expect(await listReminders()).toMatchObject([{ checkAt: '2027-01-08T07:30:00.000Z' }]);
  });

  it('is not retried after payment', async () => {
    await sendSms(TEST_NUMBERS.throttled);
    await company.ingestBatch({ payments: [buildSyncPayment()] });

    await runJobsAt(company, NOON);

    expect(await listReminders()).toMatchObject([{ checkAt: null }]);
  });

  it('is not retried after the user has sent the reminder again', async () => {
    await sendSms(TEST_NUMBERS.throttled);
    company.server.advanceClock(60);

    const { reminderId } = await company.callFunction('sendReminder', { customerId: CUSTOMER_ID });

    expect(await listReminders()).toMatchObject([{ retryId: reminderId, checkAt: null }, { status: 'Queued' }]);
  });

  it('is not retried after the user has sent the reminder from their phone', async () => {
    await sendSms(TEST_NUMBERS.throttled);
    company.server.advanceClock(60);
    const invoiceIds = (await company.listDocuments('invoices')).map(({ id }) => id);

    await company.callFunction('recordPhoneReminder', { customerId: CUSTOMER_ID, channel: 'SMS', invoiceIds });

    expect(await listReminders()).toMatchObject([{ checkAt: null }, { status: 'Sent' }]);
  });

  it('is recognized in WhatsApp’s throttling code', async () => {
    await startCompany(TEST_NUMBERS.throttled);
    await allowWhatsapp(company, TEST_NUMBERS.throttled);

    await sendAndDeliver(company, 'WhatsApp');

    expect(await listReminders()).toMatchObject([{ error: 'refused-temporarily' }]);
  });
});

it.each([
  ['a permanent refusal', TEST_NUMBERS.refused, {}, 'refused-permanently'],
  ['a timeout', TEST_NUMBERS.timeout, { providerTimeoutSeconds: 1 }, 'outcome-unknown'],
])('leaves the retry of %s to the user', async (_description, mobile, config, error) => {
  await sendSms(mobile, config);

  await runJobsAt(company, NOON);

  expect(await listReminders()).toMatchObject([{ status: 'Failed', error, retryId: null }]);
});

it.each([
  ['a permanent refusal', TEST_NUMBERS.refused, true],
  ['a temporary refusal', TEST_NUMBERS.throttled, undefined],
])('after %s to %s leaves isUndeliverable %s', async (_description, mobile, expectedFlag) => {
  await sendSms(mobile);

  expect((await company.listDocuments('contacts')).map(({ isUndeliverable }) => isUndeliverable)).toEqual([
    expectedFlag,
  ]);
});

it('refuses a user’s second retry', async () => {
  const reminderId = await sendSms(TEST_NUMBERS.refused);
  await company.callFunction('retryReminder', { reminderId });

  await expect(company.callFunction('retryReminder', { reminderId })).rejects.toMatchObject({
    reason: 'retry-unavailable',
  });
});

it('fails a claim that is older than 15 minutes without sending again', async () => {
  await startCompany('+919876543210');
  const { reminderId } = await company.callFunction('sendReminder', { customerId: CUSTOMER_ID });
  await company.server.dependencies.database.runTransaction(async (transaction) =>
    transaction.updateDocument(getDocumentPath(company.id, 'reminders', reminderId), createClaim(company.server.now)),
  );

  await runJobsAt(company, NOON);

  expect(await listReminders()).toMatchObject([{ status: 'Failed', error: 'outcome-unknown' }]);
});
