import { randomUUID } from 'node:crypto';

import type { PairingResponse } from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeAll, expect, it } from 'vitest';

import { BackendClient } from '@/dev/backend-client';

import { buildSyncInvoice } from '../support/sync-builders';

const client = new BackendClient();
let pairing: PairingResponse;

beforeAll(async () => {
  await client.signIn(`${randomUUID()}@example.com`);
  pairing = await client.pairDevice(await client.registerCompany('Meridian Traders'));
});

async function postBatch(fields: object, deviceToken = pairing.deviceToken) {
  const message = { companyId: pairing.companyId, batchId: randomUUID(), sentAt: new Date().toISOString(), ...fields };
  const response = await client.postRequest('ingestBatch', message, deviceToken);
  return { status: response.status, message: (await response.json()).error.message };
}

it('answers 401 to a bad token', async () => {
  expect(await postBatch({}, 'wrong')).toEqual({ status: 401, message: expect.stringContaining('token') });
});

it.each([
  [400, 'a bad envelope', { sentAt: 'yesterday' }, 'sentAt'],
  [403, 'another company’s ID', { companyId: 'other' }, 'companyId other'],
  [413, '2,001 records', { invoices: range(2001).map(() => buildSyncInvoice()) }, 'the limit is 2000'],
  [413, 'more than 5 MB', { ledger: ['x'.repeat(5_000_001)] }, 'the limit is 5000000'],
])('answers %i to %s', async (status, _description, fields, cause) => {
  expect(await postBatch(fields)).toEqual({ status, message: expect.stringContaining(cause) });
});
