import path from 'node:path';

import { SYNC_COLLECTIONS } from '@chukta/core';
import { createEmptyImportHistory, importHistorySchema } from '@chukta/importers';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { readStateFile, writeStateFile } from './state-file';

/** What is remembered of one item of the books, such as a voucher, a customer or its opening balance. */
const sentItemSchema = z.object({
  /** The `externalRef` of each record that the item gave. */
  refs: z.partialRecord(z.enum(SYNC_COLLECTIONS), z.array(z.string())),
  /** A hash of those records. An item without one is sent whenever it is read. */
  hash: z.string().optional(),
  /** True for an item of an earlier source. */
  isObsolete: z.boolean().optional(),
  date: z.string().optional(),
  /** The `externalRef` of each customer that the item touches, with its debit less its credit in hundredths. */
  balances: z.array(z.tuple([z.string(), z.number()])).optional(),
  voucher: z
    .object({ alterId: z.number(), typeName: z.string(), ledgerNames: z.array(z.string()), chartHash: z.string() })
    .optional(),
});
export type SentItem = z.infer<typeof sentItemSchema>;

/** What one company holds once `pendingBatchIds` are delivered. It outlasts a pairing. */
const sentStateSchema = z.object({
  items: z.record(z.string(), sentItemSchema),
  pendingBatchIds: z.array(z.string()),
  /** A hash of the pairing and the Tally company that `items` were read under. Null for files. */
  sourceKey: z.string().nullable(),
  history: importHistorySchema,
  /** The size and modification time of each file read from a watched directory, by path. */
  fileVersions: z.record(z.string(), z.string()),
  /** Tally's change counters at the last read, and the customers that then differed from their closing balance. */
  tally: z
    .object({ voucherCounter: z.number(), masterCounter: z.number(), unbalancedRefs: z.array(z.string()) })
    .nullable(),
});
export type SentState = z.infer<typeof sentStateSchema>;

function createEmptySentState(): SentState {
  const history = createEmptyImportHistory();
  return { items: {}, pendingBatchIds: [], sourceKey: null, history, fileVersions: {}, tally: null };
}

/** Under a new `sourceKey` everything is sent again. Only the refs stay, to delete what the new source lacks. */
export function getStateForSource(state: SentState, sourceKey: string | null): SentState {
  if (state.sourceKey === sourceKey) return state;
  const items = mapValues(state.items, ({ refs }) => ({ refs, isObsolete: true }));
  return { ...createEmptySentState(), sourceKey, items };
}

function getFilePath(configDirectory: string, companyId: string): string {
  return path.join(configDirectory, `sent-${companyId}.json`);
}

export async function loadSentState(configDirectory: string, companyId: string): Promise<SentState> {
  return (await readStateFile(getFilePath(configDirectory, companyId), sentStateSchema)) ?? createEmptySentState();
}

export function saveSentState(configDirectory: string, companyId: string, state: SentState): Promise<void> {
  return writeStateFile(getFilePath(configDirectory, companyId), state);
}
