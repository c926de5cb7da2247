import { randomUUID } from 'node:crypto';

import { DEFAULT_SETTINGS, getDateInTimeZone, memberRoleSchema, type Role } from '@chukta/core';

import { createSampleRecords } from '@/demo/sample-records';

import { BackendClient } from './backend-client';

export const TEST_LOGINS: Record<Role, string> = {
  Owner: 'owner@example.com',
  Collector: 'collector@example.com',
  Viewer: 'viewer@example.com',
};

export async function seedBackend(host: string): Promise<void> {
  const client = new BackendClient(host);
  await client.signIn(TEST_LOGINS.Owner);
  const companyId = await client.registerCompany('Meridian Traders');
  const today = getDateInTimeZone(new Date(), DEFAULT_SETTINGS.timezone);
  await client.sendRecords(await client.pairDevice(companyId), createSampleRecords(today));

  for (const role of memberRoleSchema.options) {
    await client.callFunction('inviteMember', { requestId: randomUUID(), companyId, email: TEST_LOGINS[role], role });
  }
}
