// Stores one JSON value that can exceed a document as a collection of its parts.
import { gunzipSync, gzipSync } from 'node:zlib';

import { range, sortBy } from 'es-toolkit';

import type { Reader, Transaction } from '../runtime/database';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_LENGTH = 900_000;

/** A part of the value's gzipped JSON, in base64. */
interface JsonChunk {
  index: number;
  data: string;
}

/** Returns null when the collection at `path` holds no value. */
export async function loadChunkedJson(reader: Reader, path: string): Promise<unknown> {
  const chunks = sortBy(await reader.listDocuments<JsonChunk>({ path }), ['index']);
  if (chunks.length === 0) return null;
  return JSON.parse(gunzipSync(Buffer.from(chunks.map(({ data }) => data).join(''), 'base64')).toString());
}

/** A null `value` deletes the stored one. It reads, so it must precede the transaction's other writes. */
export async function saveChunkedJson(transaction: Transaction, path: string, value: object | null): Promise<void> {
  const storedChunks = await transaction.listDocuments({ path });
  const text = value ? gzipSync(JSON.stringify(value)).toString('base64') : '';
  const parts = range(0, text.length, CHUNK_LENGTH).map((start) => text.slice(start, start + CHUNK_LENGTH));

  for (const [index, data] of parts.entries()) transaction.setDocument<JsonChunk>(`${path}/${index}`, { index, data });
  for (const index of range(parts.length, storedChunks.length)) transaction.deleteDocument(`${path}/${index}`);
}
