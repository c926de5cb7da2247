import { describe, expect, it } from 'vitest';

import { parseServerUrl } from './server-url';

describe('parseServerUrl', () => {
  it.each(['https://api.example.com', 'http://127.0.0.1:5001/a/b', 'http://localhost:5001', 'http://[::1]:5001'])(
    'accepts %s',
    (address) => {
      expect(parseServerUrl(`${address}/`)).toBe(address);
    },
  );

  it.each(['http://example.com', 'http://192.0.2.1:5001', 'http://127.0.0.1.example.com'])(
    'refuses plain HTTP to %s',
    (address) => {
      expect(() => parseServerUrl(address)).toThrow('is not encrypted');
    },
  );

  it.each(['example.com', 'localhost:5001'])('refuses %s, which has no scheme', (address) => {
    expect(() => parseServerUrl(address)).toThrow('is not a server address');
  });
});
