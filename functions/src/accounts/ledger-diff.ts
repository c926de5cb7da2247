import { createCustomerRecordsQuery, getDocumentPath, type AccountChange, type LedgerEntry } from '@chukta/core';
import { compact, uniq } from 'es-toolkit';

import type { Reader } from '../runtime/database';
import { diffDocuments, type DocumentDiff } from './document-diff';

/** Returns the ledger entries that `changes` alter, and those that go with a deleted customer. */
export async function diffLedgerEntries(
  reader: Reader,
  companyId: string,
  changes: AccountChange[],
  deletedCustomerIds: string[],
): Promise<DocumentDiff<LedgerEntry>[]> {
  const ledgerChanges = changes.filter((change) => change.collection === 'ledgerEntries');
  const storedEntries = await Promise.all([
    reader.getDocuments(uniq(ledgerChanges.map(({ id }) => getDocumentPath(companyId, 'ledgerEntries', id)))),
    ...deletedCustomerIds.map((id) => reader.listDocuments(createCustomerRecordsQuery(companyId, 'ledgerEntries', id))),
  ]);
  return diffDocuments(
    companyId,
    'ledgerEntries',
    storedEntries.flat(),
    compact(ledgerChanges.map(({ record }) => record)),
  );
}
