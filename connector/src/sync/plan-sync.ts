import { SYNC_COLLECTIONS, type SyncDeletion, type SyncRecords } from '@chukta/core';
import { concatRecords } from '@chukta/importers';

import type { SentItem, SentState } from '../state/sent-state';
import { createCompactCopy } from './compact-copy';

/** An item as the books hold it now. */
export interface BookItem {
  item: SentItem;
  records: SyncRecords;
}

interface SyncPlan {
  records: SyncRecords<SyncDeletion>;
  /** What the server holds after `records`. */
  items: SentState['items'];
}

export function createBookItem(records: SyncRecords, fields: Omit<SentItem, 'refs'> = {}): BookItem {
  const copy = createCompactCopy({ records, item: { refs: {}, ...fields } });
  // Listed from the copy, the refs share its strings.
  copy.item.refs = listRefs(copy.records);
  return copy;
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

  const changedRecords: SyncRecords[] = [];
  for (const [key, { item, records }] of readItems) {
    const sentItem = sentItems[key];
    items[key] = item;
    if (item.hash !== undefined && item.hash === sentItem?.hash) continue;
    changedRecords.push(records);
    if (sentItem) replacedItems.push(sentItem);
  }
  return { records: addDeletions(concatRecords(changedRecords), replacedItems), items };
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
