import { SYNC_COLLECTIONS, type SyncDeletion, type SyncRecords } from '@chukta/core';
import { concatRecords } from '@chukta/importers';
import { union } from 'es-toolkit';

import type { RecordRefs, RefsBySource } from './state/sent-state';

interface SyncPlan {
  records: SyncRecords<SyncDeletion>;
  /** What the server may hold at any point of the send. */
  refsWhileSending: RefsBySource;
  refsAfterSending: RefsBySource;
}

/**
 * Adds a deletion for each record of `sentRefs` that its source no longer gives.
 * A source that `recordsBySource` lacks keeps its records, unless `isComplete`.
 */
export function planSync(
  recordsBySource: Map<string, SyncRecords>,
  sentRefs: RefsBySource,
  isComplete: boolean,
): SyncPlan {
  const records: SyncRecords<SyncDeletion> = concatRecords([...recordsBySource.values()]);
  const replacedRefs = Object.entries(sentRefs)
    .filter(([source]) => isComplete || recordsBySource.has(source))
    .map(([, refs]) => refs);
  for (const collection of SYNC_COLLECTIONS) {
    const currentRefs = new Set(records[collection].map(({ externalRef }) => externalRef));
    for (const externalRef of replacedRefs.flatMap((refs) => refs[collection] ?? [])) {
      if (!currentRefs.has(externalRef)) records[collection].push({ externalRef, deleted: true });
    }
  }

  const refsWhileSending = { ...sentRefs };
  const refsAfterSending = isComplete ? {} : { ...sentRefs };
  for (const [source, sourceRecords] of recordsBySource) {
    refsWhileSending[source] = addRefs(sentRefs[source] ?? {}, sourceRecords);
    refsAfterSending[source] = addRefs({}, sourceRecords);
  }
  return { records, refsWhileSending, refsAfterSending };
}

function addRefs(refs: RecordRefs, records: SyncRecords): RecordRefs {
  const result = { ...refs };
  for (const collection of SYNC_COLLECTIONS) {
    const addedRefs = records[collection].map(({ externalRef }) => externalRef);
    if (addedRefs.length > 0) result[collection] = union(refs[collection] ?? [], addedRefs);
  }
  return result;
}
