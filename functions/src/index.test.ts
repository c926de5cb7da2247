import { expect, it, vi } from 'vitest';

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

it('names a setting that is missing', () => {
  expect(() => parseConfig({})).toThrow(/CHUKTA_CONFIG is invalid\. smtpUrl/);
});
