import {
  countSyncRecords,
  DomainError,
  getCompanyPath,
  getReadTime,
  getSingletonPath,
  MAX_BATCH_BYTE_COUNT,
  MAX_BATCH_RECORD_COUNT,
  mergeRejections,
  parseRequest,
  syncMessageSchema,
  validateSyncRecords,
  type DocumentPath,
  type SyncMessage,
  type SyncResult,
  type ValidatedRecords,
} from '@chukta/core';

import { applySyncRecords } from '../accounts/apply-sync-records';
import { lockCompany } from '../companies/company-state';
import { findNewReceiptIds, reportReceipts } from '../notifications/report-receipts';
import { RECEIPT_RETENTION_DAYS } from '../runtime/command';
import type { Dependencies } from '../runtime/dependencies';
import { getExpiry, type Expiring } from '../runtime/expiry';
import { createHashedId } from '../runtime/hashing';
import type { JsonRequest } from '../runtime/transport';
import { authenticateDevice } from './credentials';
import { extendDeadline } from './mark-stale-connectors';

export async function ingestBatch(request: JsonRequest, dependencies: Dependencies): Promise<SyncResult> {
  const companyId = await authenticateDevice(dependencies.database, request.bearerToken);
  const message = parseMessage(request, companyId);
  if (await dependencies.database.getDocument(getBatchReceiptPath(message))) {
    return { duplicate: true, acceptedCount: 0, rejected: [] };
  }

  const { records, rejected: invalid } = validateSyncRecords(message);
  const newReceiptIds = await findNewReceiptIds(dependencies, message, records);
  const unapplied = await applySyncRecords(
    dependencies,
    {
      companyId,
      receiptPath: getBatchReceiptPath(message),
      source: 'Sync',
      origin: message.origin,
      replacesAccounts: message.replacesAccounts,
    },
    records,
  );
  const rejected = [...invalid, ...unapplied];
  await recordBatch(dependencies, message, { records, rejected }, newReceiptIds);
  return { duplicate: false, acceptedCount: countSyncRecords(message) - rejected.length, rejected };
}

function parseMessage({ body, byteCount }: JsonRequest, companyId: string): SyncMessage {
  if (byteCount > MAX_BATCH_BYTE_COUNT) {
    throw new DomainError('batch-too-large', `the batch has ${byteCount} bytes; the limit is ${MAX_BATCH_BYTE_COUNT}`);
  }
  const message = parseRequest(syncMessageSchema, body);
  if (message.companyId !== companyId) {
    throw new DomainError('permission-denied', `the device token is not paired with companyId ${message.companyId}`);
  }
  const recordCount = countSyncRecords(message);
  if (recordCount > MAX_BATCH_RECORD_COUNT) {
    throw new DomainError(
      'batch-too-large',
      `the batch has ${recordCount} records; the limit is ${MAX_BATCH_RECORD_COUNT}`,
    );
  }
  return message;
}

function getBatchReceiptPath({ companyId, batchId }: SyncMessage): DocumentPath<Expiring> {
  return `${getCompanyPath(companyId)}/batchReceipts/${createHashedId(batchId)}`;
}

/** Runs after the batch's last group has committed, so that a retry after a crash finishes the batch. */
async function recordBatch(
  { database, getNow }: Dependencies,
  message: SyncMessage,
  outcome: ValidatedRecords,
  newReceiptIds: string[],
): Promise<void> {
  const now = getNow();
  const readTime = getReadTime(message, now);
  const connectorPath = getSingletonPath(message.companyId, 'connector');

  await database.runTransaction(async (transaction) => {
    await lockCompany(transaction, message.companyId);
    const [receipt, connector] = await Promise.all([
      transaction.getDocument(getBatchReceiptPath(message)),
      transaction.getDocument(connectorPath),
    ]);
    if (receipt) return;
    await reportReceipts(transaction, message, newReceiptIds, now);

    transaction.setDocument(getBatchReceiptPath(message), getExpiry(now, RECEIPT_RETENTION_DAYS));
    extendDeadline(transaction, message.companyId, readTime);
    transaction.updateDocument(connectorPath, {
      status: 'Online',
      lastSyncAt: readTime.toISOString(),
      lastError: null,
      isSyncing: message.hasMore,
      rejectedRecords: mergeRejections(connector?.rejectedRecords ?? [], outcome),
    });
  });
}
