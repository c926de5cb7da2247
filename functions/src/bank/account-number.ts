import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { DomainError, getCompanyPath, getSingletonPath, type BankAccount, type DocumentPath } from '@chukta/core';

import type { Config } from '../runtime/config';
import type { Reader } from '../runtime/database';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The binary fields are in base64. */
interface EncryptedNumber {
  keyVersion: number;
  iv: string;
  ciphertext: string;
  tag: string;
}

type EncryptionKeys = Config['encryptionKeys'];

export function getEncryptedNumberPath(companyId: string): DocumentPath<EncryptedNumber> {
  return `${getCompanyPath(companyId)}/secrets/accountNumber`;
}

function getKey(keys: EncryptionKeys, keyVersion: number): Buffer {
  const key = keys[keyVersion];
  if (!key) throw new Error(`encryptionKeys has no version ${keyVersion}`);
  return Buffer.from(key, 'base64');
}

/** Uses the highest key version. `companyId` is authenticated, so the result decrypts for no other company. */
export function encryptAccountNumber(accountNumber: string, companyId: string, keys: EncryptionKeys): EncryptedNumber {
  const keyVersion = Math.max(...Object.keys(keys).map(Number));
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, getKey(keys, keyVersion), iv).setAAD(Buffer.from(companyId));
  const ciphertext = Buffer.concat([cipher.update(accountNumber), cipher.final()]).toString('base64');
  return { keyVersion, iv: iv.toString('base64'), ciphertext, tag: cipher.getAuthTag().toString('base64') };
}

export function decryptAccountNumber(encrypted: EncryptedNumber, companyId: string, keys: EncryptionKeys): string {
  const iv = Buffer.from(encrypted.iv, 'base64');
  const decipher = createDecipheriv(ALGORITHM, getKey(keys, encrypted.keyVersion), iv, {
    authTagLength: TAG_BYTE_COUNT,
  })
    .setAAD(Buffer.from(companyId))
    .setAuthTag(Buffer.from(encrypted.tag, 'base64'));
  return Buffer.concat([decipher.update(encrypted.ciphertext, 'base64'), decipher.final()]).toString();
}

export async function loadBankAccount(
  reader: Reader,
  companyId: string,
  keys: EncryptionKeys,
): Promise<Required<BankAccount> | null> {
  const [detail, encrypted] = await Promise.all([
    reader.getDocument(getSingletonPath(companyId, 'bankDetail')),
    reader.getDocument(getEncryptedNumberPath(companyId)),
  ]);
  return detail && encrypted && { ...detail, accountNumber: decryptAccountNumber(encrypted, companyId, keys) };
}

/** Refuses `texts` that would store `accountNumber` unencrypted. */
export function assertNumberAbsent(accountNumber: string, texts: (string | null)[]): void {
  if (texts.some((text) => text?.replace(/[\s-]/g, '').toUpperCase().includes(accountNumber))) {
    throw new DomainError('account-number-exposed', 'a field that is stored as plain text holds accountNumber');
  }
}
