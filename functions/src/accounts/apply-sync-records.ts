import {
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
  type SyncRecords,
} from '@chukta/core';
import { remove } from 'es-toolkit';

import { readCompanyState } from '../companies/company-state';
import { findSuccessions, moveHistory } from '../connector/successions';
import type { Reader } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { createHashedId } from '../runtime/hashing';
import { applyAccountChanges, type WriteTarget } from './apply-account-changes';
import type { AccountUpdate } from './plan-writes';

const MAX_GROUP_CUSTOMER_COUNT = 2 * MAX_IN_VALUE_COUNT;

/** Applies validated records, a group of customers at a time, and returns those that were rejected. */
export async function applySyncRecords(
  dependencies: Dependencies,
  target: Omit<WriteTarget, 'requestId'> &
    Pick<SyncContext, 'source' | 'origin'> &
    Pick<SyncMessage, 'replacesAccounts'>,
  records: SyncRecords<SyncDeletion>,
): Promise<RejectedRecord[]> {
  const { database, getNow } = dependencies;
  const { company } = await readCompanyState(database, target.companyId, getNow());
  const allChanges = toAccountChanges(records, {
    ...target,
    baseCurrency: company.baseCurrency,
    createId: createHashedId,
  });

  const pendingSuccessions = await findSuccessions(database, target, allChanges);
  await moveHistory(database, company.id, pendingSuccessions);

  const rejected: RejectedChange[] = [];
  for (const changes of await groupByCustomer(database, company.id, allChanges)) {
    const customerIds = new Set(changes.map(getChangeCustomerId));
    const successions = remove(pendingSuccessions, ({ customerId }) => customerIds.has(customerId));
    const update: AccountUpdate = {
      customerIds: successions.map(({ formerId }) => formerId),
      planEdit: (accounts) => ({
        changes: planSuccessions(changes, {
          successions,
          accounts,
          batchChanges: allChanges,
        }),
        shouldMatch: true,
      }),
    };
    rejected.push(...(await applyAccountChanges(dependencies, target, update)));
  }
  return rejected.flatMap(toRejectedRecord);
}

/** A deletion names no customer, so its record is read to keep it in one transaction with the record that replaces it. */
async function groupByCustomer(
  reader: Reader,
  companyId: string,
  changes: AccountChange[],
): Promise<AccountChange[][]> {
  const deletedPaths = changes.flatMap(
    ({ collection, id, record }): DocumentPath<{ id: string; customerId: string | null }>[] =>
      record || collection === 'customers' ? [] : [getDocumentPath(companyId, collection, id)],
  );
  const deletedRecords = await reader.getDocuments(deletedPaths);
  const customerIdsByRecordId = new Map(deletedRecords.map(({ id, customerId }) => [id, customerId]));

  return packGroups(changes, {
    getGroupKey: (change) => getChangeCustomerId(change) ?? customerIdsByRecordId.get(change.id) ?? null,
    getWeight: () => 1,
    maxWeight: MAX_BATCH_RECORD_COUNT,
    maxGroupCount: MAX_GROUP_CUSTOMER_COUNT,
  });
}

function toRejectedRecord({ change, reason }: RejectedChange): RejectedRecord[] {
  if (change.collection === 'contacts') return [];
  const collection = change.collection === 'ledgerEntries' ? 'ledger' : change.collection;
  return [{ collection, externalRef: change.record?.externalRef ?? null, reason: `customerRef: ${reason}` }];
}
