import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { buildRefusal, setUpConnector, setUpPairedConnector } from '@/test/support/tally-connector';

function readPairingsFile(configDirectory: string) {
  return readFileSync(path.join(configDirectory, 'pairings.json'), 'utf8');
}

describe('pair', () => {
  it('redeems a code typed in two groups', async () => {
    const { runCommand, requests } = await setUpConnector();

    const result = await runCommand(['pair', 'abcd', '2345']);

    expect(requests).toEqual([
      { url: '/redeemPairingCode', body: { pairingCode: 'ABCD2345', deviceName: 'Accounts PC' } },
    ]);
    expect(result).toEqual({ exitCode: 0, outputLines: ['Paired with Acme Traders.'], errorLines: [] });
  });

  it('keeps one pairing for each company', async () => {
    const { runCommand, configDirectory, serverUrl } = await setUpPairedConnector();

    await runCommand(['pair', 'WXYZ6789', '--server', `${serverUrl}/`], { defaultServerUrl: undefined });

    expect(JSON.parse(readPairingsFile(configDirectory))).toEqual({
      formatVersion: 1,
      pairings: [{ companyId: 'acme', companyName: 'Acme Traders', deviceToken: 'token-acme', serverUrl }],
    });
  });

  it.skipIf(process.platform === 'win32')('lets only the user read the token', async () => {
    const { configDirectory } = await setUpPairedConnector();

    expect(statSync(path.join(configDirectory, 'pairings.json')).mode & 0o777).toBe(0o600);
  });

  it.each([
    [400, 'pairing-code-incorrect', /incorrect\. Check it/],
    [400, 'pairing-code-expired', /expired\. Get a new code/],
    [400, 'pairing-code-used', /already been used\. Get a new code/],
    [429, 'rate-limited', /too many attempts.*Wait an hour/],
  ])('explains %i %s in one line', async (status, reason, expected) => {
    const { runCommand, replies } = await setUpConnector();
    replies.push(buildRefusal(status, reason));

    expect(await runCommand(['pair', 'ABCD2345'])).toMatchObject({
      exitCode: 1,
      errorLines: [expect.stringMatching(expected)],
    });
  });

  it('explains an answer from something other than Chukta', async () => {
    const { runCommand, replies } = await setUpConnector();
    replies.push({ status: 200, body: 'Welcome' });

    expect((await runCommand(['pair', 'ABCD2345'])).errorLines).toEqual([
      expect.stringContaining('Check the server address'),
    ]);
  });

  it('asks for the server address when none is set', async () => {
    const { runCommand } = await setUpConnector();

    const { errorLines } = await runCommand(['pair', 'ABCD2345'], { defaultServerUrl: undefined });

    expect(errorLines).toEqual([expect.stringContaining('CHUKTA_SERVER_URL')]);
  });

  it.each([
    ['{"formatVersion":1,"pair', 'is damaged'],
    ['{"formatVersion":2}', 'newer connector'],
  ])('keeps the code and the state file %s', async (content, expected) => {
    const { runCommand, requests, writeFile, configDirectory } = await setUpConnector();
    writeFile('config/pairings.json', content);

    const { errorLines } = await runCommand(['pair', 'ABCD2345']);

    expect(errorLines).toEqual([expect.stringContaining(expected)]);
    expect([requests, readPairingsFile(configDirectory)]).toEqual([[], content]);
  });
});
