import {
  createCustomerRecordsQuery,
  getCollectionPath,
  getDocumentPath,
  hasUserData,
  toRetainedCustomer,
  type AccountChange,
  type Customer,
  type CustomerInput,
  type SyncPlan,
} from '@chukta/core';
import { compact, difference, partition } from 'es-toolkit';

import type { Reader } from '../runtime/database';
import { createReplacement, isAdoption } from './successions';

/**
 * Returns `plan` without the deletions of customers that would lose what users entered. Such a customer loses only
 * its records. An adopted customer is left to its adoption, and a Manual one does not belong to the books.
 */
export async function retainCustomers(reader: Reader, companyId: string, plan: SyncPlan): Promise<SyncPlan> {
  const adoptedIds = plan.successions.filter(isAdoption).map(({ formerId }) => formerId);
  const deletedIds = plan.changes.filter(isCustomerDeletion).map(({ id }) => id);
  const customers = await reader.getDocuments(
    difference(deletedIds, adoptedIds).map((id) => getDocumentPath(companyId, 'customers', id)),
  );
  const [manualCustomers, syncedCustomers] = partition(customers, ({ source }) => source === 'Manual');
  const retained = compact(await Promise.all(syncedCustomers.map((customer) => findRetainedRecord(reader, customer))));

  const exemptIds = new Set([...adoptedIds, ...[...manualCustomers, ...retained].map(({ id }) => id)]);
  const replacements = await Promise.all(retained.map(({ id }) => createReplacement(reader, companyId, id)));
  return {
    changes: [
      ...plan.changes.filter((change) => !(isCustomerDeletion(change) && exemptIds.has(change.id))),
      ...retained.map((record): AccountChange => ({ collection: 'customers', id: record.id, record })),
    ],
    successions: [...plan.successions, ...replacements],
  };
}

function isCustomerDeletion({ collection, record }: AccountChange): boolean {
  return collection === 'customers' && record === null;
}

async function findRetainedRecord(reader: Reader, customer: Customer): Promise<CustomerInput | null> {
  const { id, companyId, normalizedName } = customer;
  const [contacts, notes] = await Promise.all([
    reader.listDocuments(createCustomerRecordsQuery(companyId, 'contacts', id)),
    reader.listDocuments({
      path: getCollectionPath(companyId, 'notes'),
      filters: [['customerId', '==', id]],
      limit: 1,
    }),
  ]);
  if (!hasUserData(customer, contacts, notes)) return null;

  const namesakes = await reader.listDocuments({
    path: getCollectionPath(companyId, 'customers'),
    filters: [['normalizedName', '==', normalizedName]],
  });
  return toRetainedCustomer(customer, namesakes);
}
