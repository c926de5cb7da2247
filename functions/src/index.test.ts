import { describe, expect, it, vi } from 'vitest';

import { METADATA_ENVIRONMENT } from '@/dev/addresses';

import { parseConfig } from './runtime/config';

it('gives every deployed function the configuration secret', async () => {
  for (const [name, value] of Object.entries({ ...METADATA_ENVIRONMENT, GCLOUD_PROJECT: 'demo-unit' }))
    vi.stubEnv(name, value);
  const { default: functions } = await import('./index');

  const secretLists = Object.values(functions).map(({ __endpoint }) =>
    JSON.stringify(__endpoint.secretEnvironmentVariables),
  );

  expect(new Set(secretLists)).toEqual(new Set(['[{"key":"CHUKTA_CONFIG"}]']));
});

describe('the configuration', () => {
  const requiredSettings = {
    smtpUrl: 'smtps://user:password@smtp.example.com:465',
    mailFrom: 'reminders@example.com',
    functionsUrl: 'https://functions.example.com',
    appUrl: 'https://app.example.com',
    signingKey: 'k'.repeat(32),
    encryptionKeys: { 1: Buffer.alloc(32).toString('base64') },
  };

  it.each(Object.keys(requiredSettings))('names %s among the missing settings', (name) => {
    expect(() => parseConfig({})).toThrow(name);
  });

  it('refuses a misspelled setting', () => {
    expect(() => parseConfig({ ...requiredSettings, whatsApp: {} })).toThrow('whatsApp');
  });

  it.each(['functionsUrl', 'appUrl'] as const)('removes a trailing slash from %s', (name) => {
    expect(parseConfig({ ...requiredSettings, [name]: 'https://example.com/' })[name]).toBe('https://example.com');
  });
});
