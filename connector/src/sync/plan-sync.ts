import {
  createEmptySyncRecords,
  SYNC_COLLECTIONS,
  type SyncCollection,
  type SyncDeletion,
  type SyncRecords,
} from '@chukta/core';

import type { SentItem, SentState } from '../state/sent-state';
import { createCompactCopy } from './compact-copy';

/** An item as the books hold it now. */
export interface BookItem {
  item: SentItem;
  /** The item's `SyncRecords`. As text they take less memory, and a first sync holds those of every voucher. */
  recordsJson: string;
}

interface SyncPlan {
  records: SyncRecords<SyncDeletion>;
  /** What the server holds after `records`. */
  items: SentState['items'];
}

export function createBookItem(records: SyncRecords, fields: Omit<SentItem, 'refs'> = {}): BookItem {
  return { item: createCompactCopy({ refs: listRefs(records), ...fields }), recordsJson: JSON.stringify(records) };
}

/**
 * Returns the records of the `readItems` that changed, with a deletion for each record that is no longer given.
 * An item of `sentItems` that was not read keeps its records when `isRetained` says so.
 */
export function planSync(
  readItems: Map<string, BookItem>,
  sentItems: SentState['items'],
  isRetained: (key: string, item: SentItem) => boolean,
): SyncPlan {
  const items: SentState['items'] = {};
  const replacedItems: SentItem[] = [];
  for (const [key, item] of Object.entries(sentItems)) {
    if (readItems.has(key)) continue;
    if (!item.isObsolete && isRetained(key, item)) items[key] = item;
    else replacedItems.push(item);
  }

  const records = createEmptySyncRecords();
  for (const [key, { item, recordsJson }] of readItems) {
    const sentItem = sentItems[key];
    items[key] = item;
    if (item.hash !== undefined && item.hash === sentItem?.hash) continue;
    appendRecords(records, JSON.parse(recordsJson) as SyncRecords);
    if (sentItem) replacedItems.push(sentItem);
  }
  return { records: addDeletions(records, replacedItems), items };
}

function appendRecords(target: Record<SyncCollection, unknown[]>, records: SyncRecords): void {
  for (const collection of SYNC_COLLECTIONS) {
    for (const record of records[collection]) target[collection].push(record);
  }
}

function listRefs(records: SyncRecords): SentItem['refs'] {
  const refs: SentItem['refs'] = {};
  for (const collection of SYNC_COLLECTIONS) {
    if (records[collection].length > 0) refs[collection] = records[collection].map(({ externalRef }) => externalRef);
  }
  return refs;
}

function addDeletions(records: SyncRecords<SyncDeletion>, replacedItems: SentItem[]): SyncRecords<SyncDeletion> {
  for (const collection of SYNC_COLLECTIONS) {
    const deletedRefs = new Set(replacedItems.flatMap(({ refs }) => refs[collection] ?? []));
    for (const { externalRef } of records[collection]) deletedRefs.delete(externalRef);
    for (const externalRef of deletedRefs) records[collection].push({ externalRef, deleted: true });
  }
  return records;
}
