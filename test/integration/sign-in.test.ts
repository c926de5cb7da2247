import { USERS_PATH } from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { startTestServer, type TestServer } from '../support/test-server';
import { readLatestCode } from '../support/test-users';

const EMAIL = 'owner@example.com';
let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});

async function requestCode(email = EMAIL) {
  await server.callFunction('requestCode', { email });
  return readLatestCode(server);
}

function verifyCode(code: string, identifier = EMAIL) {
  return server.callFunction('verifyCode', { identifier, code });
}

/** Returns the refusal of a code that differs from `code`. */
function submitWrongCode(code: string) {
  return verifyCode(code === '000000' ? '111111' : '000000').catch((error) => error);
}

async function submitWrongCodes(code: string, count: number) {
  for (let index = 0; index < count; index++) await submitWrongCode(code);
}

describe('verifyCode', () => {
  it('returns a token for the e-mailed code', async () => {
    expect(await verifyCode(await requestCode())).toEqual({ token: expect.stringMatching(/^ey/) });
  });

  it('signs in the same user whatever the address’s letter case', async () => {
    await verifyCode(await requestCode());
    server.advanceClock(30);
    await verifyCode(await requestCode('Owner@Example.com'), ' OWNER@example.com');

    expect(await server.dependencies.database.listDocuments({ path: USERS_PATH })).toMatchObject([{ email: EMAIL }]);
  });

  it('says how many tries are left after a wrong code', async () => {
    expect(await submitWrongCode(await requestCode())).toMatchObject({
      reason: 'code-incorrect',
      parameters: { count: 4 },
    });
  });

  it('refuses a code that was used', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'code-expired' });
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    server.advanceClock(600);

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'code-expired' });
  });

  it('refuses the right code after 5 failures', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 5);

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'identifier-locked', parameters: { minutes: 15 } });
  });

  it('carries failures over to a new code', async () => {
    await submitWrongCodes(await requestCode(), 4);
    server.advanceClock(30);

    expect(await submitWrongCode(await requestCode())).toMatchObject({ reason: 'identifier-locked' });
  });

  it('counts guesses that arrive at once', async () => {
    const code = await requestCode();

    const refusals = await Promise.all(range(7).map(() => submitWrongCode(code)));

    expect(refusals.filter(({ reason }) => reason === 'identifier-locked')).toHaveLength(3);
  });

  it('accepts a new code 15 minutes after the lock', async () => {
    await submitWrongCodes(await requestCode(), 5);
    server.advanceClock(900);

    expect(await verifyCode(await requestCode())).toHaveProperty('token');
  });
});

describe('requestCode', () => {
  it('stores the code only as a hash', async () => {
    const code = await requestCode();

    const [challenge] = await server.dependencies.database.listDocuments<object>({ path: 'signInChallenges' });

    expect(Object.values(challenge!)).not.toContain(code);
  });

  it('refuses a locked identifier', async () => {
    await submitWrongCodes(await requestCode(), 5);
    server.advanceClock(60);

    await expect(requestCode()).rejects.toMatchObject({ reason: 'identifier-locked' });
  });

  it('refuses a second code within 30 seconds', async () => {
    await requestCode();
    server.advanceClock(29);

    await expect(requestCode()).rejects.toMatchObject({ reason: 'code-requested-too-soon' });
  });

  it('refuses an identifier’s sixth code in an hour', async () => {
    for (let index = 0; index < 5; index++) {
      await requestCode();
      server.advanceClock(30);
    }

    await expect(requestCode()).rejects.toMatchObject({ reason: 'rate-limited', parameters: { limit: 5 } });
  });

  it('reports a code that the mail server refused', async () => {
    await expect(requestCode('bounce@example.com')).rejects.toMatchObject({ reason: 'code-not-delivered' });
  });
});

describe('by mobile number', () => {
  const phone = '+919876543210';

  it('signs in with the code from an SMS', async () => {
    await server.callFunction('requestCode', { phone });

    await verifyCode(server.messages.find(({ channel }) => channel === 'SMS')!.text.match(/\d{6}/)![0], phone);

    expect(await server.dependencies.database.listDocuments({ path: USERS_PATH })).toMatchObject([
      { phone, email: null },
    ]);
  });

  it('is refused without an SMS channel', async () => {
    server = await startTestServer({ sms: undefined });

    await expect(server.callFunction('requestCode', { phone })).rejects.toMatchObject({
      reason: 'mobile-sign-in-unavailable',
    });
  });
});
