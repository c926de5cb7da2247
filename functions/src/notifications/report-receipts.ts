import {
  addReceiptsToEvent,
  belongsToFirstSync,
  countSyncRecords,
  getCompanyPath,
  getDateInTimeZone,
  getDocumentPath,
  listRecentReceiptRefs,
  type DocumentPath,
  type Payment,
  type SyncMessage,
  type SyncReceipts,
  type ValidatedRecords,
} from '@chukta/core';
import { difference, uniq } from 'es-toolkit';

import type { Reader, Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { createHashedId } from '../runtime/hashing';
import { addNotification } from './add-notification';

function getSyncReceiptsPath(companyId: string): DocumentPath<SyncReceipts> {
  return `${getCompanyPath(companyId)}/notificationState/syncReceipts`;
}

function loadPayments(reader: Reader, companyId: string, paymentIds: string[]): Promise<Payment[]> {
  return reader.getDocuments(paymentIds.map((id) => getDocumentPath(companyId, 'payments', id)));
}

/** Call before the batch is applied. Returns the IDs of its recent receipts that are not stored; none on a first sync. */
export async function findNewReceiptIds(
  { database, getNow }: Dependencies,
  message: SyncMessage,
  { payments }: ValidatedRecords['records'],
): Promise<string[]> {
  const receiptIds = uniq(listRecentReceiptRefs(payments, getDateInTimeZone(getNow(), 'UTC'))).map(createHashedId);
  if (receiptIds.length === 0) return [];
  if (belongsToFirstSync(message, await database.getDocument(getSyncReceiptsPath(message.companyId)))) return [];

  const storedIds = (await loadPayments(database, message.companyId, receiptIds)).map(({ id }) => id);
  return difference(receiptIds, storedIds);
}

/**
 * Call after the batch is applied. Collects its new receipts, and adds one notification with the sync's last batch.
 * It reads and then writes, so it lies between the reads and the writes of `transaction`.
 */
export async function reportReceipts(
  transaction: Transaction,
  message: SyncMessage,
  newReceiptIds: string[],
  now: Date,
): Promise<void> {
  const { companyId, batchId, origin, hasMore } = message;
  const path = getSyncReceiptsPath(companyId);
  const latest = await transaction.getDocument(path);
  const isHeartbeat = countSyncRecords(message) === 0 && !latest?.hasMore;
  if (isHeartbeat) return;

  // A receipt that the batch rejected is not stored, and so is not counted.
  const event = addReceiptsToEvent(latest?.event ?? null, await loadPayments(transaction, companyId, newReceiptIds));
  const isFirstSync = belongsToFirstSync(message, latest);
  transaction.setDocument(path, { origin, hasMore, isFirstSync, event: hasMore ? event : null });
  if (event && !hasMore) addNotification(transaction, { companyId, key: batchId, event }, now);
}
