import { DEFAULT_SETTINGS, getDateInTimeZone } from '@chukta/core';

import { createSampleRecords } from '@/demo/sample-records';

import { BackendClient } from './backend-client';

export const TEST_LOGINS = { Owner: 'owner@example.com' };

export async function seedBackend(host: string): Promise<void> {
  const client = new BackendClient(host);
  await client.signIn(TEST_LOGINS.Owner);
  const pairing = await client.pairDevice(await client.registerCompany('Meridian Traders'));
  await client.sendRecords(pairing, createSampleRecords(getDateInTimeZone(new Date(), DEFAULT_SETTINGS.timezone)));
}
