import {
  addImportEffects,
  applyImportEdits,
  createEmptyImportEffects,
  getSingletonPath,
  planCustomerImport,
  summarizeOmittedRows,
  sumValues,
} from '@chukta/core';

import { loadAccounts } from '../accounts/load-accounts';
import { defineCompanyCallable } from '../runtime/callable';
import { createOmission, groupCustomerImports, prepareImport } from './prepare-import';

/** Plans the import as `importFiles` does and reconciles the result in memory. */
export const previewImport = defineCompanyCallable('previewImport', 'administer', async (request, dependencies) => {
  const { database } = dependencies;
  const { context, customerImports, rules, sheet, omittedRows, notes } = await prepareImport(request, dependencies);
  const effects = createEmptyImportEffects();

  for (const group of groupCustomerImports(customerImports)) {
    const accounts = await loadAccounts(
      database,
      request.companyId,
      group.map(({ customer }) => customer.id),
    );
    for (const file of group) {
      const before = accounts.find(({ customer }) => customer.id === file.customer.id) ?? null;
      const plan = planCustomerImport(file, before, rules, context);
      const after = applyImportEdits(before, plan.edits, context);
      if (after) addImportEffects(effects, { file, plan, before, after });
      if (plan.rejection) omittedRows.push(createOmission(plan.rejection, file.customer.name));
    }
  }

  const summary = await database.getDocument(getSingletonPath(request.companyId, 'summary'));
  return {
    layout: sheet?.layout ?? null,
    receivable: sumValues(summary?.totals.balanceByDueDate ?? {}),
    effects,
    ...summarizeOmittedRows(omittedRows),
    unreadSheetNames: sheet?.unreadSheetNames ?? [],
    notes,
  };
});
