import { createCustomerRecordsQuery, getDocumentPath, type AccountChange, type LedgerEntry } from '@chukta/core';
import { compact, difference, uniq } from 'es-toolkit';

import type { Reader } from '../runtime/database';
import { diffDocuments, type DocumentDiff } from './document-diff';

/** Returns the ledger entries that `changes` alter, and those that go with a deleted customer. */
export async function diffLedgerEntries(
  reader: Reader,
  companyId: string,
  changes: AccountChange[],
  customerIds: { before: string[]; after: string[] },
): Promise<DocumentDiff<LedgerEntry>[]> {
  const ledgerChanges = changes.filter((change) => change.collection === 'ledgerEntries');
  const deletedCustomerIds = difference(customerIds.before, customerIds.after);
  const newCustomerIds = new Set<unknown>(difference(customerIds.after, customerIds.before));
  // No stored entry can equal one of a new customer, so a first sync writes its entries without reading them.
  const comparedChanges = ledgerChanges.filter(({ record }) => !newCustomerIds.has(record?.customerId));

  const storedEntries = await Promise.all([
    reader.getDocuments(uniq(comparedChanges.map(({ id }) => getDocumentPath(companyId, 'ledgerEntries', id)))),
    ...deletedCustomerIds.map((id) => reader.listDocuments(createCustomerRecordsQuery(companyId, 'ledgerEntries', id))),
  ]);
  return diffDocuments(
    companyId,
    'ledgerEntries',
    storedEntries.flat(),
    compact(ledgerChanges.map(({ record }) => record)),
  );
}
