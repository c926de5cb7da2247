import { beforeEach, expect, it } from 'vitest';

import { createTestCompany, redeemCode, type TestCompany } from '../support/test-company';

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
