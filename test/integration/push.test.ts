import { getMembershipId, getPushDevicePath, getPushDevicesPath, type PushDevice } from '@chukta/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { pushNotification } from '@/functions/src/notifications/push-notification';
import { deleteEarlierRegistrations } from '@/functions/src/notifications/registrations';
import { createHashedId } from '@/functions/src/runtime/hashing';

import { TEST_TOKENS } from '../fakes/push';
import { sendAndDeliver, syncDebtor } from '../support/followup-company';
import { createTestCompany, OWNER_ID, type TestCompany } from '../support/test-company';
import { listEvents, listNotifications, sendFailingReminder, syncReceipts } from './fixtures/notifications';

const PLATFORMS = ['android', 'ios'] as const;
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

/** Does the trigger's work for every notification, and returns every push message so far. */
async function runPushTriggers() {
  for (const { id } of await listNotifications(company))
    await pushNotification(company.server.dependencies, company.id, id);
  return company.server.messages.filter(({ channel }) => channel === 'Push');
}

it('answers a sync without calling a push provider', async () => {
  await syncDebtor(company);
  await registerDevice(OWNER_ID);

  await syncReceipts(company, ['p1']);

  expect(company.server.messages).toEqual([]);
});

describe('a push message', () => {
  beforeEach(async () => {
    await syncDebtor(company);
    await syncReceipts(company, ['p1']);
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

    await sendFailingReminder(company);

    expect(await runPushTriggers()).toMatchObject([{ to: 'collector', fields: { screen: 'invoice' } }]);
  });

  it('shares one push message with the others of its quarter hour', async () => {
    await registerDevice(OWNER_ID);

    await sendFailingReminder(company);
    await syncDebtor(company, { contacts: [{ kind: 'Email', value: 'bounce@example.com' }] });
    await sendAndDeliver(company, 'Email');

    expect(await listEvents(company)).toHaveLength(2);
    expect(await runPushTriggers()).toHaveLength(1);
  });
});

it('pushes a change of bank details to the Owner alone', async () => {
  const bankFields = { accountName: 'Meridian', accountNumber: '50100123456789', bankCode: 'TEST0001234' };
  await registerDevice(OWNER_ID);
  await registerDevice(await company.addMember('Collector'));

  await company.callFunction('saveBankDetail', bankFields);

  expect(await runPushTriggers()).toMatchObject([{ to: OWNER_ID, subject: 'Bank details changed' }]);
});
