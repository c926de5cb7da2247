import { gunzipSync, gzipSync } from 'node:zlib';

import { getCompanyPath, type CollectionPath } from '@chukta/core';
import { createEmptyImportHistory, importHistorySchema } from '@chukta/importers';
import { range, sortBy } from 'es-toolkit';
import { z } from 'zod';

import type { Reader, Transaction } from '../runtime/database';

/** A Firestore document holds at most 1 MiB. */
const CHUNK_LENGTH = 900_000;

const importStateSchema = z.object({
  formatVersion: z.literal(1),
  /** The company's own documents take the place of the history's customers and invoices. */
  history: importHistorySchema.omit({ customers: true, invoices: true }),
  /** What each Tally voucher gave, which a later file may withdraw. */
  recordsByTallySource: z.record(z.string(), z.array(z.object({ customerName: z.string(), externalRef: z.string() }))),
});
export type ImportState = z.infer<typeof importStateSchema>;

/** A part of the state's gzipped JSON, in base64. */
interface StateChunk {
  index: number;
  data: string;
}

function getChunksPath(companyId: string): CollectionPath<StateChunk> {
  return `${getCompanyPath(companyId)}/importState`;
}

export async function loadImportState(reader: Reader, companyId: string): Promise<ImportState> {
  const chunks = sortBy(await reader.listDocuments({ path: getChunksPath(companyId) }), ['index']);
  if (chunks.length === 0) return { formatVersion: 1, history: createEmptyImportHistory(), recordsByTallySource: {} };
  const json = gunzipSync(Buffer.from(chunks.map(({ data }) => data).join(''), 'base64')).toString();
  return importStateSchema.parse(JSON.parse(json));
}

/** Reads, so it must precede the transaction's other writes. */
export async function saveImportState(transaction: Transaction, companyId: string, state: ImportState): Promise<void> {
  const path = getChunksPath(companyId);
  const storedChunks = await transaction.listDocuments({ path });
  const text = gzipSync(JSON.stringify(state)).toString('base64');
  const parts = range(0, text.length, CHUNK_LENGTH).map((start) => text.slice(start, start + CHUNK_LENGTH));

  for (const [index, data] of parts.entries()) transaction.setDocument<StateChunk>(`${path}/${index}`, { index, data });
  for (const index of range(parts.length, storedChunks.length)) transaction.deleteDocument(`${path}/${index}`);
}
