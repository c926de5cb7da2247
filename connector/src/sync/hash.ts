import { createHash } from 'node:crypto';

const HASH_BYTE_COUNT = 9;

export function hashValue(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest().toString('base64url', 0, HASH_BYTE_COUNT);
}
