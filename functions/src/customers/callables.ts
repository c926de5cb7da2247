import {
  getCollectionPath,
  getDocumentPath,
  planAutomationPause,
  planRemoveContact,
  planRemoveCustomer,
  planSaveContact,
  planSaveCustomer,
} from '@chukta/core';

import { applyAccountCommand } from '../accounts/apply-account-command';
import { defineCompanyCallable } from '../runtime/callable';
import { createRandomId } from '../runtime/hashing';
import { editAccount } from './edit-account';

export const saveCustomer = defineCompanyCallable('saveCustomer', 'collect', (request, context) =>
  applyAccountCommand(context, request, (account) => planSaveCustomer(request, account, createRandomId)),
);

export const removeCustomer = defineCompanyCallable('removeCustomer', 'collect', async (request, context) => {
  const { companyId, customerId } = request;
  await editAccount(context, request, planRemoveCustomer);
  // A repeated `requestId` removes nothing, and the customer may have been added again since.
  if (await context.database.getDocument(getDocumentPath(companyId, 'customers', customerId))) return {};
  await context.database.deleteDocuments({
    path: getCollectionPath(companyId, 'notes'),
    filters: [['customerId', '==', customerId]],
  });
  return {};
});

export const setAutomationPaused = defineCompanyCallable('setAutomationPaused', 'collect', (request, context) =>
  editAccount(context, request, planAutomationPause),
);

export const saveContact = defineCompanyCallable('saveContact', 'collect', (request, context) =>
  editAccount(context, request, (fields, account) => planSaveContact(fields, account, createRandomId)),
);

export const removeContact = defineCompanyCallable('removeContact', 'collect', (request, context) =>
  editAccount(context, request, planRemoveContact),
);
