// A change of `defaultCreditDays` redates every account, which takes a large company minutes. Its progress is stored,
// so the command's retry, the scheduler and the daily run each continue where the last attempt stopped.
import { getCollectionPath, getCompanyPath, MAX_IN_VALUE_COUNT, type DocumentPath } from '@chukta/core';
import { isEqual } from 'es-toolkit';

import { lockCompany } from '../companies/company-state';
import type { Command } from '../runtime/command';
import type { Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { reconcileCustomers } from './reconcile-customers';

/** Exists only while an account may have due dates from an earlier setting. */
interface RedatingJob {
  requestId: string;
  /** The customers up to this ID are redated. Empty at the start. */
  lastCustomerId: string;
}

function getJobPath(companyId: string): DocumentPath<RedatingJob> {
  return `${getCompanyPath(companyId)}/redatingJobs/current`;
}

export function startRedating(transaction: Transaction, { companyId, requestId }: Command): void {
  transaction.setDocument(getJobPath(companyId), { requestId, lastCustomerId: '' });
}

export async function finishRedating(dependencies: Dependencies, companyId: string): Promise<void> {
  const { database } = dependencies;
  const path = getJobPath(companyId);
  const job = await database.getDocument(path);
  if (!job) return;

  const customers = await database.listDocuments({
    path: getCollectionPath(companyId, 'customers'),
    filters: [['id', '>', job.lastCustomerId]],
    orderBy: [['id', 'asc']],
    limit: MAX_IN_VALUE_COUNT,
  });
  const customerIds = customers.map(({ id }) => id);
  await reconcileCustomers(dependencies, companyId, customerIds);

  await database.runTransaction(async (transaction) => {
    await lockCompany(transaction, companyId);
    // Another attempt has advanced the job, or a later change has restarted it.
    if (!isEqual(await transaction.getDocument(path), job)) return;
    const lastCustomerId = customerIds[MAX_IN_VALUE_COUNT - 1];
    if (lastCustomerId) transaction.updateDocument(path, { lastCustomerId });
    else transaction.deleteDocument(path);
  });
  await finishRedating(dependencies, companyId);
}
