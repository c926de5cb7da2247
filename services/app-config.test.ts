import appConfig from '@/app.config';

import { readAppConfig } from './app-config';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

function runPlugins(extra: Record<string, string>) {
  for (const plugin of appConfig.plugins) {
    if (typeof plugin === 'function') plugin({ name: 'Chukta', slug: 'chukta', extra });
  }
}

afterEach(() => jest.restoreAllMocks());

describe.each(['CHUKTA_FIREBASE_API_KEY', 'CHUKTA_FIREBASE_PROJECT_ID'])('without %s', (name) => {
  const extra = { CHUKTA_FIREBASE_API_KEY: 'key', CHUKTA_FIREBASE_PROJECT_ID: 'project', [name]: '' };

  it('fails a production build', () => {
    jest.replaceProperty(process.env, 'NODE_ENV', 'production');

    expect(() => runPlugins(extra)).toThrow(name);
  });

  it('allows a development build', () => {
    jest.replaceProperty(process.env, 'NODE_ENV', 'development');

    expect(() => runPlugins(extra)).not.toThrow();
  });

  it('names it at start', () => {
    expect(readAppConfig).toThrow(name);
  });
});
