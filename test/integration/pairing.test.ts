import { beforeEach, describe, expect, it } from 'vitest';

import { markStaleConnectors } from '@/functions/src/connector/mark-stale-connectors';
import { reportConnectorProblem } from '@/functions/src/connector/report-problem';
import { unpairDevice } from '@/functions/src/connector/unpair';

import { buildJsonRequest, createTestCompany, redeemCode, type TestCompany } from '../support/test-company';

let company: TestCompany;
let pairingCode: string;

beforeEach(async () => {
  company = await createTestCompany();
  ({ pairingCode } = await company.callFunction('pairConnector', {}));
});

it('accepts the code in lower case with a space', async () => {
  const typedCode = `${pairingCode.slice(0, 4)} ${pairingCode.slice(4)}`.toLowerCase();

  expect(await redeemCode(company.server, typedCode)).toMatchObject({
    companyId: company.id,
    companyName: 'Meridian Traders',
  });
});

it('refuses a code that was used', async () => {
  await redeemCode(company.server, pairingCode);

  await expect(redeemCode(company.server, pairingCode)).rejects.toMatchObject({ reason: 'pairing-code-used' });
});

it('refuses a code after 15 minutes', async () => {
  company.server.advanceClock(900);

  await expect(redeemCode(company.server, pairingCode)).rejects.toMatchObject({ reason: 'pairing-code-expired' });
});

it('refuses a code that a newer one replaced', async () => {
  await company.callFunction('pairConnector', {});

  await expect(redeemCode(company.server, pairingCode)).rejects.toMatchObject({ reason: 'pairing-code-incorrect' });
});

it('keeps the paired device working while a new code waits', async () => {
  expect(await company.ingestBatch({})).toMatchObject({ duplicate: false });
});

it('ends the previous device’s token', async () => {
  await redeemCode(company.server, pairingCode);

  await expect(company.ingestBatch({})).rejects.toMatchObject({ reason: 'unauthenticated' });
});

it('refuses an address after 20 wrong codes', async () => {
  for (let index = 0; index < 20; index++) await redeemCode(company.server, '00000000').catch(() => undefined);

  await expect(redeemCode(company.server, pairingCode)).rejects.toMatchObject({ reason: 'rate-limited' });
});

describe('unpairing', () => {
  it('ends the token when the Owner unpairs', async () => {
    await company.callFunction('unpairConnector', {});

    await expect(company.ingestBatch({})).rejects.toMatchObject({ reason: 'unauthenticated' });
  });

  it.each([
    [false, { status: 'Stale', lastSyncAt: '2027-01-08T06:00:00.000Z' }],
    [true, { status: 'Never', lastSyncAt: null }],
  ])('counts only a finished sync (hasMore %s)', async (hasMore, expected) => {
    await company.ingestBatch({ hasMore });

    await company.callFunction('unpairConnector', {});

    expect(await company.getSingleton('connector')).toMatchObject({ ...expected, isSyncing: false });
  });

  it('is refused to a Collector', async () => {
    const unpairing = company.callFunction('unpairConnector', {}, await company.addMember('Collector'));

    await expect(unpairing).rejects.toMatchObject({ reason: 'permission-denied' });
  });

  it('shows in the app when the device unpairs', async () => {
    await unpairDevice(buildJsonRequest({}, company.deviceToken), company.server.dependencies);

    expect(await company.getSingleton('connector')).toMatchObject({ deviceName: null, pairedAt: null });
  });
});

describe('the status', () => {
  it('is Error with the reported cause, which is not a sync', async () => {
    const request = buildJsonRequest({ problem: 'company-not-open' }, company.deviceToken);

    await reportConnectorProblem(request, company.server.dependencies);

    expect(await company.getSingleton('connector')).toMatchObject({
      status: 'Error',
      lastError: 'company-not-open',
      lastSyncAt: null,
    });
  });

  it('dates a delayed batch by its read, whatever the sender’s clock says', async () => {
    await company.ingestBatch({ readAt: '2020-01-01T08:00:00Z', sentAt: '2020-01-01T10:00:00Z' });

    expect((await company.getSingleton('connector')).lastSyncAt).toBe('2027-01-08T04:00:00.000Z');
  });

  it.each([
    ['Online', 23],
    ['Stale', 24],
  ])('is %s after %i hours without a sync', async (expected, hourCount) => {
    await company.ingestBatch({});
    company.server.advanceClock(hourCount * 3600);

    await markStaleConnectors(company.server.dependencies);

    expect((await company.getSingleton('connector')).status).toBe(expected);
  });
});
