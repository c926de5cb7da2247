import {
  createCarryover,
  findRestoration,
  getCompanyPath,
  getSingletonPath,
  MAX_IN_VALUE_COUNT,
  planRestoration,
  type AccountChange,
  type Carryover,
  type Connector,
  type SyncPlan,
} from '@chukta/core';
import { chunk } from 'es-toolkit';

import { applyAccountChanges } from '../accounts/apply-account-changes';
import { loadAccounts } from '../accounts/load-accounts';
import { loadChunkedJson, saveChunkedJson } from '../companies/chunked-json';
import { lockCompany } from '../companies/company-state';
import type { Database, Reader } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';

export interface BatchTarget {
  companyId: string;
  /** Identifies the batch. The document exists once the batch is applied. */
  receiptPath: string;
}

/** Exists from the batch that replaces an account until the first batch after that sync. */
interface StoredCarryovers {
  /** Of the batch that wrote them last. */
  receiptPath: string;
  carryovers: Carryover[];
}

/** Adds the carryovers of `plan` to those of its sync and returns them all. Call it before `plan` is applied. */
export async function saveCarryovers(database: Database, target: BatchTarget, plan: SyncPlan): Promise<Carryover[]> {
  const { companyId, receiptPath } = target;
  const path = `${getCompanyPath(companyId)}/carryovers`;
  const added = await createCarryovers(database, companyId, plan);
  if (added.length === 0 && !(await loadChunkedJson(database, path))) return [];

  return database.runTransaction(async (transaction) => {
    await lockCompany(transaction, companyId);
    if (await transaction.getDocument(receiptPath)) return [];
    const connector = await transaction.getDocument(getSingletonPath(companyId, 'connector'));
    const stored = (await loadChunkedJson(transaction, path)) as StoredCarryovers | null;

    const isSameSync = stored && (stored.receiptPath === receiptPath || isSyncUnfinished(connector));
    const carryovers = isSameSync ? [...stored.carryovers, ...added] : added;
    await saveChunkedJson(transaction, path, carryovers.length > 0 ? { receiptPath, carryovers } : null);
    return carryovers;
  });
}

/** Call it after `batchChanges` are applied, and before the batch's receipt is written, so that a retry repeats it. */
export async function restoreCarryovers(
  dependencies: Dependencies,
  target: BatchTarget,
  carryovers: Carryover[],
  batchChanges: AccountChange[],
): Promise<void> {
  for (const carryover of carryovers) {
    const restoration = findRestoration(carryover, batchChanges);
    if (!restoration) continue;
    await applyAccountChanges(dependencies, target, {
      customerIds: [carryover.customerId],
      planEdit: ([account]) => (account ? planRestoration(account, restoration) : { shouldMatch: false }),
    });
  }
}

async function createCarryovers(reader: Reader, companyId: string, plan: SyncPlan): Promise<Carryover[]> {
  const carryovers: Carryover[] = [];
  for (const successions of chunk(plan.successions, MAX_IN_VALUE_COUNT)) {
    const formerIds = successions.map(({ formerId }) => formerId);
    const accounts = await loadAccounts(reader, companyId, formerIds);
    for (const { customerId, formerId } of successions) {
      const former = accounts.find(({ customer }) => customer.id === formerId);
      const carryover = former && createCarryover(former, customerId, plan.changes);
      if (carryover) carryovers.push(carryover);
    }
  }
  return carryovers;
}

/** Unpairing during a sync clears both `isSyncing` and `lastSyncAt`. */
function isSyncUnfinished(connector: Connector | null): boolean {
  return !connector?.lastSyncAt || connector.isSyncing;
}
