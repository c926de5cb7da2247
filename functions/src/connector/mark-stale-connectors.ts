import { getSingletonPath, type CollectionPath, type DocumentPath, type Instant } from '@chukta/core';
import { addHours } from 'date-fns/addHours';

import { addNotification } from '../notifications/add-notification';
import type { Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';

const STALE_AFTER_HOURS = 24;

interface ConnectorDeadline {
  companyId: string;
  staleAt: Instant;
}

/** A top-level collection, so that one query finds the connectors that are due among all companies. */
const DEADLINES_PATH: CollectionPath<ConnectorDeadline> = 'connectorDeadlines';

function getDeadlinePath(companyId: string): DocumentPath<ConnectorDeadline> {
  return `${DEADLINES_PATH}/${companyId}`;
}

export function extendDeadline(transaction: Transaction, companyId: string, syncedAt: Date): void {
  const staleAt = addHours(syncedAt, STALE_AFTER_HOURS).toISOString();
  transaction.setDocument(getDeadlinePath(companyId), { companyId, staleAt });
}

export function deleteDeadline(transaction: Transaction, companyId: string): void {
  transaction.deleteDocument(getDeadlinePath(companyId));
}

/** Sets each connector without a sync for 24 hours to Stale. */
export async function markStaleConnectors({ database, getNow }: Dependencies): Promise<void> {
  const now = getNow().toISOString();
  const deadlines = await database.listDocuments({ path: DEADLINES_PATH, filters: [['staleAt', '<=', now]] });
  for (const { companyId } of deadlines) {
    await database.runTransaction((transaction) => markStale(transaction, companyId, now));
  }
}

async function markStale(transaction: Transaction, companyId: string, now: Instant): Promise<void> {
  // The summary is the company's lock. A company that is being deleted has none, and must not stop the others.
  const summary = await transaction.getDocument(getSingletonPath(companyId, 'summary'));
  const deadline = await transaction.getDocument(getDeadlinePath(companyId));
  if (!summary || !deadline || deadline.staleAt > now) return;
  const connector = await transaction.getDocument(getSingletonPath(companyId, 'connector'));

  deleteDeadline(transaction, companyId);
  transaction.updateDocument(getSingletonPath(companyId, 'connector'), { status: 'Stale' });
  // An unpaired connector has no `deviceName`, and nobody expects it to sync.
  if (connector?.deviceName) {
    const event = { kind: 'ConnectorStale', deviceName: connector.deviceName } as const;
    addNotification(transaction, { companyId, key: deadline.staleAt, event }, new Date(now));
  }
}
