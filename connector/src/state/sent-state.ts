import path from 'node:path';

import { SYNC_COLLECTIONS } from '@chukta/core';
import { createEmptyTallyHistory, tallyHistorySchema } from '@chukta/importers';
import { z } from 'zod';

import { readStateFile, writeStateFile } from './state-file';

const recordRefsSchema = z.partialRecord(z.enum(SYNC_COLLECTIONS), z.array(z.string()));
export type RecordRefs = z.infer<typeof recordRefsSchema>;

/** The `externalRef`s sent for each source, such as a voucher. */
export type RefsBySource = Record<string, RecordRefs>;

/** What this computer has sent to one company. It outlasts a pairing, so pairing again loses nothing. */
const sentStateSchema = z.object({ history: tallyHistorySchema, refsBySource: z.record(z.string(), recordRefsSchema) });
type SentState = z.infer<typeof sentStateSchema>;

function getFilePath(configDirectory: string, companyId: string): string {
  return path.join(configDirectory, `sent-${companyId}.json`);
}

export async function loadSentState(configDirectory: string, companyId: string): Promise<SentState> {
  const state = await readStateFile(getFilePath(configDirectory, companyId), sentStateSchema);
  return state ?? { history: createEmptyTallyHistory(), refsBySource: {} };
}

export function saveSentState(configDirectory: string, companyId: string, state: SentState): Promise<void> {
  return writeStateFile(getFilePath(configDirectory, companyId), state);
}
