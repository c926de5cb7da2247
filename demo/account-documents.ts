import {
  addTotals,
  createEmptyTotals,
  getDocumentPath,
  getSingletonPath,
  type DocumentPath,
  type ReconciledAccount,
} from '@chukta/core';

export type DocumentEntry = [path: string, document: object];

/** Has the compiler check `document` against the type of `path`. */
export function createEntry<T extends object>(path: DocumentPath<T>, document: NoInfer<T>): DocumentEntry {
  return [path, document];
}

/** Returns the documents that the server would store for `accounts`, with the summary that they add up to. */
export function listAccountDocuments(companyId: string, accounts: ReconciledAccount[], revision = 1): DocumentEntry[] {
  const totals = accounts.map(({ customer }) => customer.totals).reduce(addTotals, createEmptyTotals());
  const entries: DocumentEntry[] = [[getSingletonPath(companyId, 'summary'), { revision, totals }]];

  for (const account of accounts) {
    entries.push([getDocumentPath(companyId, 'customers', account.customer.id), account.customer]);
    entries.push([getDocumentPath(companyId, 'customerScores', account.score.id), account.score]);
    for (const name of ['contacts', 'invoices', 'payments', 'allocations'] as const) {
      for (const record of account[name]) entries.push([getDocumentPath(companyId, name, record.id), record]);
    }
  }
  return entries;
}
