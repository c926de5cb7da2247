import {
  DomainError,
  getImportProgressPath,
  getSingletonPath,
  planCustomerImport,
  type CustomerImport,
  type ImportRules,
} from '@chukta/core';
import { partition, sumBy } from 'es-toolkit';

import { applyAccountChanges } from '../accounts/apply-account-changes';
import { lockCompany } from '../companies/company-state';
import { defineCompanyCallable } from '../runtime/callable';
import type { Dependencies } from '../runtime/dependencies';
import { saveImportState } from './import-state';
import { countImportItems, groupCustomerImports, MAX_TRANSACTION_EDIT_COUNT, prepareImport } from './prepare-import';

/** Leaves the largest account time to finish within the function's timeout. */
const CALL_BUDGET_MS = 180_000;

/** Every step writes only what still differs, so a repeated or interrupted call needs no request receipt. */
export const importFiles = defineCompanyCallable('importFiles', 'administer', async (request, dependencies) => {
  const { companyId, importId, cursor } = request;
  const { database, getNow } = dependencies;
  const deadline = getNow().getTime() + CALL_BUDGET_MS;
  const { customerImports, rules, sheet, nextState } = await prepareImport(request, dependencies);
  if (sheet?.layout.question) {
    throw new DomainError('invalid-request', `mapping leaves the question ${sheet.layout.question.topic} open`);
  }

  const [done, remaining] = partition(customerImports, ({ customer }) => cursor !== null && customer.id <= cursor);
  const progress = {
    importId,
    doneCount: sumBy(done, countImportItems),
    totalCount: sumBy(customerImports, countImportItems),
  };
  // A contact list neither holds reminders nor shows that the balances are current.
  const hasFigures = customerImports.some(({ invoices, payments }) => invoices.length + payments.length > 0);
  const activityPath = getSingletonPath(companyId, 'activity');

  for (const group of groupCustomerImports(remaining)) {
    await database.runTransaction(async (transaction) => {
      await lockCompany(transaction, companyId);
      transaction.setDocument(getImportProgressPath(companyId), progress);
      if (hasFigures) transaction.updateDocument(activityPath, { isImporting: true });
    });
    await importGroup(dependencies, companyId, group, rules);
    progress.doneCount += sumBy(group, countImportItems);
    if (getNow().getTime() > deadline) return { cursor: group.at(-1)?.customer.id ?? cursor };
  }

  await database.runTransaction(async (transaction) => {
    await lockCompany(transaction, companyId);
    await saveImportState(transaction, companyId, nextState);
    if (hasFigures)
      transaction.updateDocument(activityPath, { isImporting: false, lastImportAt: getNow().toISOString() });
  });
  return { cursor: null };
});

/** Plans under the company's lock, and again for as long as the edits exceed one transaction. */
async function importGroup(
  dependencies: Dependencies,
  companyId: string,
  group: CustomerImport[],
  rules: ImportRules,
): Promise<void> {
  let editCount = Infinity;
  while (editCount > MAX_TRANSACTION_EDIT_COUNT) {
    const [rejection] = await applyAccountChanges(
      dependencies,
      { companyId },
      {
        customerIds: group.map(({ customer }) => customer.id),
        planEdit(accounts, context) {
          const accountsById = new Map(accounts.map((account) => [account.customer.id, account]));
          const edits = group.flatMap(
            (file) => planCustomerImport(file, accountsById.get(file.customer.id) ?? null, rules, context).edits,
          );
          editCount = edits.length;
          const changes = edits.slice(0, MAX_TRANSACTION_EDIT_COUNT).flat();
          return { changes, shouldMatch: changes.some(({ collection }) => collection !== 'contacts') };
        },
      },
    );
    if (rejection) throw new DomainError(rejection.reason, `the import of ${rejection.change.id} is rejected`);
  }
}
