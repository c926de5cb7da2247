import {
  carryInvoiceStates,
  getChangeCustomerId,
  getDocumentPath,
  MAX_BATCH_RECORD_COUNT,
  MAX_IN_VALUE_COUNT,
  packGroups,
  planSuccessions,
  toAccountChanges,
  type AccountChange,
  type DocumentPath,
  type RejectedChange,
  type RejectedRecord,
  type SyncContext,
  type SyncDeletion,
  type SyncMessage,
  type SyncPlan,
  type SyncRecords,
} from '@chukta/core';
import { compact, memoize, remove, union, uniq } from 'es-toolkit';

import { readCompanyState } from '../companies/company-state';
import { restoreCarryovers, saveCarryovers, type BatchTarget } from '../connector/carryovers';
import { retainCustomers } from '../connector/retain-customers';
import { findSuccessions, moveHistory } from '../connector/successions';
import type { Reader } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { createHashedId } from '../runtime/hashing';
import { applyAccountChanges } from './apply-account-changes';
import type { AccountUpdate } from './plan-writes';

const MAX_GROUP_CUSTOMER_COUNT = 2 * MAX_IN_VALUE_COUNT;

type SyncTarget = BatchTarget & Pick<SyncContext, 'source' | 'origin'> & Pick<SyncMessage, 'replacesAccounts'>;

interface ChangeGroup {
  customerIds: string[];
  changes: AccountChange[];
}

/** Applies validated records, a group of customers at a time, and returns those that were rejected. */
export async function applySyncRecords(
  dependencies: Dependencies,
  target: SyncTarget,
  records: SyncRecords<SyncDeletion>,
): Promise<RejectedRecord[]> {
  const { database } = dependencies;
  const plan = await planBatch(dependencies, target, records);
  await moveHistory(database, target.companyId, plan.successions);
  const carryovers = await saveCarryovers(database, target, plan);
  const earlierStates = carryovers.flatMap(({ invoiceStates }) => invoiceStates);

  const pendingSuccessions = [...plan.successions];
  const rejected: RejectedChange[] = [];
  for (const { customerIds, changes } of await groupByCustomer(database, target.companyId, plan.changes)) {
    const successions = remove(pendingSuccessions, ({ customerId }) => customerIds.includes(customerId));
    const formerIds = successions.map(({ formerId }) => formerId);
    const update: AccountUpdate = {
      customerIds: union(customerIds, formerIds),
      planEdit(accounts) {
        const context = { accounts, successions, earlierStates, batchChanges: plan.changes };
        return { changes: planSuccessions(carryInvoiceStates(changes, context), context), shouldMatch: true };
      },
    };
    rejected.push(...(await applyAccountChanges(dependencies, target, update)));
  }
  await restoreCarryovers(dependencies, target, carryovers, plan.changes);
  return rejected.flatMap(toRejectedRecord);
}

async function planBatch(
  { database, getNow }: Dependencies,
  target: SyncTarget,
  records: SyncRecords<SyncDeletion>,
): Promise<SyncPlan> {
  const { company } = await readCompanyState(database, target.companyId, getNow());
  const changes = toAccountChanges(records, {
    ...target,
    baseCurrency: company.baseCurrency,
    createId: memoize(createHashedId),
  });
  const successions = await findSuccessions(database, target, changes);
  return retainCustomers(database, company.id, { changes, successions });
}

/** A deletion names no customer, so its record is read to keep it in one transaction with the record that replaces it. */
async function groupByCustomer(reader: Reader, companyId: string, changes: AccountChange[]): Promise<ChangeGroup[]> {
  const deletedPaths = changes.flatMap(
    ({ collection, id, record }): DocumentPath<{ id: string; customerId: string | null }>[] =>
      record || collection === 'customers' ? [] : [getDocumentPath(companyId, collection, id)],
  );
  const deletedRecords = await reader.getDocuments(deletedPaths);
  const customerIdsByRecordId = new Map(deletedRecords.map(({ id, customerId }) => [id, customerId]));
  const getCustomerId = (change: AccountChange): string | null =>
    getChangeCustomerId(change) ?? customerIdsByRecordId.get(change.id) ?? null;

  const groups = packGroups(changes, {
    getGroupKey: getCustomerId,
    getWeight: () => 1,
    maxWeight: MAX_BATCH_RECORD_COUNT,
    maxGroupCount: MAX_GROUP_CUSTOMER_COUNT,
  });
  return groups.map((group) => ({ customerIds: uniq(compact(group.map(getCustomerId))), changes: group }));
}

function toRejectedRecord({ change, reason }: RejectedChange): RejectedRecord[] {
  if (change.collection === 'contacts') return [];
  const collection = change.collection === 'ledgerEntries' ? 'ledger' : change.collection;
  return [{ collection, externalRef: change.record?.externalRef ?? null, reason: `customerRef: ${reason}` }];
}
