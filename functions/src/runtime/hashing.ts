import { createHmac, hash, randomBytes } from 'node:crypto';

const ID_BYTE_COUNT = 12;

export function createRandomId(): string {
  return randomBytes(ID_BYTE_COUNT).toString('hex');
}

/** Maps any text, such as an `externalRef` with slashes, to a document ID. */
export function createHashedId(text: string): string {
  return hashToken(text).slice(0, ID_BYTE_COUNT * 2);
}

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For a random token, which is too long to guess. A short code needs `signText`. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}

export function signText(text: string, signingKey: string): string {
  return createHmac('sha256', signingKey).update(text).digest('hex');
}
