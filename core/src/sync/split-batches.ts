import { MAX_BATCH_BYTE_COUNT, MAX_BATCH_RECORD_COUNT } from './message';
import { packGroups } from './pack-groups';
import {
  createEmptySyncRecords,
  SYNC_COLLECTIONS,
  type SyncCollection,
  type SyncDeletion,
  type SyncRecords,
} from './records';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const ENVELOPE_BYTE_COUNT = 10_000;
const BYTES_PER_RECORD_SLOT = (MAX_BATCH_BYTE_COUNT - ENVELOPE_BYTE_COUNT) / MAX_BATCH_RECORD_COUNT;

interface BatchEntry {
  collection: SyncCollection;
  record: { externalRef: string; customerRef?: string | null };
}

/** Splits `records` into batches within the sync limits. Each customer travels with its records, ahead of them. */
export function splitIntoBatches(records: SyncRecords<SyncDeletion>): SyncRecords<SyncDeletion>[] {
  const entries = SYNC_COLLECTIONS.flatMap((collection) =>
    records[collection].map((record): BatchEntry => ({ collection, record })),
  );
  const batches = packGroups(entries, {
    getGroupKey: ({ collection, record }) => (collection === 'customers' ? record.externalRef : record.customerRef),
    getWeight: countRecordSlots,
    maxWeight: MAX_BATCH_RECORD_COUNT,
  });
  return batches.map(toSyncRecords);
}

/** An unusually long record takes several of a batch's slots, so that the record limit also enforces the byte limit. */
function countRecordSlots({ record }: BatchEntry): number {
  return Math.ceil((JSON.stringify(record).length * MAX_UTF8_BYTES_PER_CODE_UNIT) / BYTES_PER_RECORD_SLOT);
}

function toSyncRecords(entries: BatchEntry[]): SyncRecords<SyncDeletion> {
  const batch = createEmptySyncRecords<SyncDeletion>();
  for (const { collection, record } of entries) (batch[collection] as BatchEntry['record'][]).push(record);
  return batch;
}
