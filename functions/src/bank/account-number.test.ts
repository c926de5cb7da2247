import { expect, it } from 'vitest';

import { decryptAccountNumber, encryptAccountNumber } from './account-number';

const firstKeys = { 1: Buffer.alloc(32, 1).toString('base64') };
const rotatedKeys = { ...firstKeys, 2: Buffer.alloc(32, 2).toString('base64') };

it('encrypts with the highest key version', () => {
  expect(encryptAccountNumber('123456789', 'company', rotatedKeys).keyVersion).toBe(2);
});

it('decrypts a number from before a rotation', () => {
  const encrypted = encryptAccountNumber('123456789', 'company', firstKeys);

  expect(decryptAccountNumber(encrypted, 'company', rotatedKeys)).toBe('123456789');
});

it('refuses another company’s ciphertext', () => {
  const encrypted = encryptAccountNumber('123456789', 'company', firstKeys);

  expect(() => decryptAccountNumber(encrypted, 'other', firstKeys)).toThrow('unable to authenticate');
});
