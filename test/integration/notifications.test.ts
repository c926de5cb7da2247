import {
  getMembershipId,
  getNotificationsPath,
  getPushDevicePath,
  getPushDevicesPath,
  type PushDevice,
  type SyncMessage,
} from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { pushNotification } from '@/functions/src/notifications/push-notification';
import { deleteEarlierRegistrations } from '@/functions/src/notifications/registrations';
import { createHashedId } from '@/functions/src/runtime/hashing';

import { TEST_TOKENS } from '../fakes/push';
import { TEST_NUMBERS } from '../fakes/received-message';
import { CUSTOMER_ID, runJobsAt, sendAndDeliver, syncDebtor } from '../support/followup-company';
import { buildSyncCustomer, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, OWNER_ID, storeProfile, type TestCompany } from '../support/test-company';

const PLATFORMS = ['android', 'ios'] as const;
const BANK_FIELDS = { accountName: 'Meridian', accountNumber: '50100123456789', bankCode: 'TEST0001234' };
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
});

/** The token defaults to `userId`. */
function registerDevice(userId: string, fields: Partial<PushDevice> = {}) {
  const { dependencies, now } = company.server;
  const device: PushDevice = {
    id: 'phone',
    userId,
    platform: 'android',
    token: userId,
    language: 'en',
    mutedKinds: [],
    registeredAt: now.toISOString(),
    ...fields,
  };
  return dependencies.database.runTransaction(async (transaction) =>
    transaction.setDocument(getPushDevicePath(device), device),
  );
}

function listDevices(userId: string) {
  return company.server.dependencies.database.listDocuments({ path: getPushDevicesPath(userId) });
}

function syncReceipts(externalRefs: string[], fields: Partial<SyncMessage> = {}) {
  const payments = externalRefs.map((externalRef) => buildSyncPayment({ externalRef, amount: 100 }));
  return company.ingestBatch({ customers: [buildSyncCustomer()], payments, ...fields });
}

function listNotifications() {
  return company.server.dependencies.database.listDocuments({ path: getNotificationsPath(company.id) });
}

async function listEvents() {
  return (await listNotifications()).map(({ event }) => event);
}

/** Does the trigger's work for every notification, and returns every push message so far. */
async function runPushTriggers() {
  for (const { id } of await listNotifications()) await pushNotification(company.server.dependencies, company.id, id);
  return company.server.messages.filter(({ channel }) => channel === 'Push');
}

async function sendFailingReminder(mobile = TEST_NUMBERS.refused) {
  await syncDebtor(company, { contacts: [{ kind: 'Mobile', value: mobile }] });
  await sendAndDeliver(company, 'SMS');
}

describe('a first sync', () => {
  it('reports no payment from any of its batches', async () => {
    await syncReceipts(['p1'], { hasMore: true });
    await syncReceipts(['p2']);

    expect(await listEvents()).toEqual([]);
  });

  it('is still the first after a heartbeat', async () => {
    await company.ingestBatch({});

    await syncReceipts(['p1']);

    expect(await listEvents()).toEqual([]);
  });
});

describe('a later sync', () => {
  beforeEach(async () => {
    await syncDebtor(company);
  });

  it('reports a new receipt', async () => {
    await syncReceipts(['p1']);

    expect(await listEvents()).toMatchObject([
      { kind: 'PaymentReceived', payments: [{ customerName: 'Kaveri Hardware', amount: 100_00 }] },
    ]);
  });

  it('reports the receipts of all its batches once', async () => {
    await syncReceipts(range(11).map(String), { hasMore: true });
    await syncReceipts(['last']);

    expect(await listEvents()).toMatchObject([{ paymentCount: 12, payments: { length: 10 } }]);
  });

  it('does not report a receipt that is sent again', async () => {
    await syncReceipts(['p1']);

    await syncReceipts(['p1']);

    expect(await listEvents()).toHaveLength(1);
  });

  it.each([
    ['a credit note', { kind: 'CreditNote' }],
    ['last year’s receipt', { date: '2026-01-08' }],
    ['a rejected receipt', { customerRef: 'unknown' }],
  ] as const)('does not report %s', async (_description, fields) => {
    await company.ingestBatch({ payments: [buildSyncPayment(fields)] });

    expect(await listEvents()).toEqual([]);
  });

  it.each([{ origin: 'File' }, { replacesAccounts: true }] as const)(
    'counts as a first sync with %j',
    async (fields) => {
      await syncReceipts(['p1'], fields);

      expect(await listEvents()).toEqual([]);
    },
  );

  it('answers without calling a push provider', async () => {
    await registerDevice(OWNER_ID);

    await syncReceipts(['p1']);

    expect(company.server.messages).toEqual([]);
  });
});

describe('a push message', () => {
  beforeEach(async () => {
    await syncDebtor(company);
    await syncReceipts(['p1']);
  });

  it.each(PLATFORMS)('to %s holds the record’s ID, and no name or amount', async (platform) => {
    await registerDevice(OWNER_ID, { platform });

    expect(await runPushTriggers()).toEqual([
      {
        channel: 'Push',
        to: OWNER_ID,
        subject: 'Payment received',
        text: 'Open Chukta to see who paid.',
        fields: { companyId: company.id, screen: 'payment', recordId: createHashedId('p1') },
      },
    ]);
  });

  it('is in the device’s language', async () => {
    await registerDevice(OWNER_ID, { language: 'hi' });

    expect(await runPushTriggers()).toMatchObject([{ subject: 'भुगतान मिला' }]);
  });

  it('is sent once when its trigger runs twice', async () => {
    await registerDevice(OWNER_ID);
    await runPushTriggers();

    expect(await runPushTriggers()).toHaveLength(1);
  });

  it('skips a device that has muted its kind', async () => {
    await registerDevice(OWNER_ID, { mutedKinds: ['PaymentReceived'] });

    expect(await runPushTriggers()).toEqual([]);
  });

  it('skips a removed member', async () => {
    const userId = await company.addMember('Collector');
    await registerDevice(userId);

    await company.callFunction('removeMember', { membershipId: getMembershipId(company.id, userId) });

    expect(await runPushTriggers()).toEqual([]);
  });

  it('reaches the other phones when one fails', async () => {
    await registerDevice(OWNER_ID, { token: TEST_TOKENS.unavailable });
    await registerDevice(await company.addMember('Viewer'));

    expect(await runPushTriggers()).toMatchObject([{ to: 'viewer' }]);
  });

  it.each(PLATFORMS)('deletes an %s device whose token is unregistered', async (platform) => {
    await registerDevice(OWNER_ID, { platform, token: TEST_TOKENS.unregistered });

    await runPushTriggers();

    expect(await listDevices(OWNER_ID)).toEqual([]);
  });

  it.each(PLATFORMS)('keeps an %s device through an outage', async (platform) => {
    await registerDevice(OWNER_ID, { platform, token: TEST_TOKENS.unavailable });

    await runPushTriggers();

    expect(await listDevices(OWNER_ID)).toHaveLength(1);
  });
});

it('leaves a phone to the user who registered it last', async () => {
  await registerDevice(OWNER_ID, { token: 'shared' });
  company.server.advanceClock(60);
  await registerDevice('next', { token: 'shared' });

  await deleteEarlierRegistrations(company.server.dependencies.database, 'shared');

  expect([...(await listDevices(OWNER_ID)), ...(await listDevices('next'))]).toMatchObject([{ userId: 'next' }]);
});

describe('a failed reminder', () => {
  it('is pushed to a Collector and not to a Viewer', async () => {
    await registerDevice(await company.addMember('Collector'));
    await registerDevice(await company.addMember('Viewer'));

    await sendFailingReminder();

    expect(await runPushTriggers()).toMatchObject([{ to: 'collector', fields: { screen: 'invoice' } }]);
  });

  it('is not reported while its automatic retry is waiting', async () => {
    await sendFailingReminder(TEST_NUMBERS.throttled);

    expect(await listEvents()).toEqual([]);
  });

  it('shares one push message with the others of its quarter hour', async () => {
    await registerDevice(OWNER_ID);

    await sendFailingReminder();
    await syncDebtor(company, { contacts: [{ kind: 'Email', value: 'bounce@example.com' }] });
    await sendAndDeliver(company, 'Email');

    expect(await listEvents()).toHaveLength(2);
    expect(await runPushTriggers()).toHaveLength(1);
  });
});

it('reports a missed promise once', async () => {
  await syncDebtor(company);
  const promise = { date: '2027-01-09', amount: 5000_00, currency: 'INR' };
  await company.callFunction('addNote', {
    customerId: CUSTOMER_ID,
    noteId: 'note',
    kind: 'Promise',
    text: '',
    promise,
  });

  await runJobsAt(company, '2027-01-11T04:00:00Z');
  await runJobsAt(company, '2027-01-12T04:00:00Z');

  expect((await listEvents()).filter(({ kind }) => kind === 'PromiseMissed')).toMatchObject([
    { customerId: CUSTOMER_ID },
  ]);
});

describe('a connector without a sync for a day', () => {
  it('is reported once', async () => {
    await syncDebtor(company);

    await runJobsAt(company, '2027-01-09T07:00:00Z');
    await runJobsAt(company, '2027-01-10T07:00:00Z');

    expect(await listEvents()).toEqual([{ kind: 'ConnectorStale', deviceName: 'ACCOUNTS-PC' }]);
  });

  it('is not reported after the Owner has unpaired it', async () => {
    await syncDebtor(company);
    await company.callFunction('unpairConnector', {});

    await runJobsAt(company, '2027-01-09T07:00:00Z');

    expect(await listEvents()).toEqual([]);
  });
});

describe('a change of bank details', () => {
  it('is sent by SMS to an Owner who has only a mobile number', async () => {
    await storeProfile(company.server, OWNER_ID, { email: null, phone: '+919812345678' });

    await company.callFunction('saveBankDetail', BANK_FIELDS);

    expect(company.server.messages).toMatchObject([
      { channel: 'SMS', to: '+919812345678', text: expect.stringContaining('account ending 6789.') },
    ]);
  });

  it('is saved although the gateway refuses the SMS', async () => {
    await storeProfile(company.server, OWNER_ID, { email: null, phone: TEST_NUMBERS.refused });

    await company.callFunction('saveBankDetail', BANK_FIELDS);

    expect(await company.getSingleton('bankDetail')).toMatchObject({ lastFourDigits: '6789' });
  });

  it('is pushed to the Owner alone', async () => {
    await registerDevice(OWNER_ID);
    await registerDevice(await company.addMember('Collector'));

    await company.callFunction('saveBankDetail', BANK_FIELDS);

    expect(await runPushTriggers()).toMatchObject([{ to: OWNER_ID, subject: 'Bank details changed' }]);
  });
});
