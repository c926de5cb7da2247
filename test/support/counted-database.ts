import { sumDocuments } from '@chukta/core';

import type { DocumentWrite } from '@/functions/src/accounts/document-diff';
import type { Database, Reader, Transaction } from '@/functions/src/runtime/database';

export interface OperationCounts {
  readCount: number;
  /** The `customerId` of every document read that has one. */
  readCustomerIds: Set<string>;
  /** The collection of each written or deleted document. */
  writtenCollections: string[];
}

export function createOperationCounts(): OperationCounts {
  return { readCount: 0, readCustomerIds: new Set(), writtenCollections: [] };
}

export function getCollectionName(documentPath: string): string {
  return documentPath.split('/').at(-2)!;
}

/**
 * Adds to `counts` the operations that Firestore would bill: one read for each document, for an empty query, and for
 * each 1,000 index entries of an aggregation.
 */
export function withOperationCounts(database: Database, counts: OperationCounts): Database {
  const counted: Database = {
    ...countReads(database, counts),
    async listGroupDocuments(query) {
      const results = await database.listGroupDocuments(query);
      counts.readCount += Math.max(results.length, 1);
      return results;
    },
    async runAggregation(query, fields) {
      const sums = await sumDocuments(database, query, fields);
      counts.readCount += Math.max(Math.ceil(sums.documentCount / 1000), 1);
      return sums;
    },
    runTransaction: (run) => database.runTransaction((transaction) => run(countReads(transaction, counts))),
  };
  return withCommitListener(counted, (writes) => {
    for (const { path } of writes) counts.writtenCollections.push(getCollectionName(path));
  });
}

/** Calls `onCommit` with the writes of each transaction that has committed. */
export function withCommitListener(database: Database, onCommit: (writes: DocumentWrite[]) => void): Database {
  return {
    ...database,
    async runTransaction(run) {
      let writes: DocumentWrite[] = [];
      const result = await database.runTransaction((transaction) => run(recordWrites(transaction, (writes = []))));
      onCommit(writes);
      return result;
    },
  };
}

function countReads<Source extends Reader>(source: Source, counts: OperationCounts): Source {
  function countDocuments<T>(documents: T[], readCount: number): T[] {
    counts.readCount += readCount;
    for (const { customerId } of documents as { customerId?: string }[]) {
      if (customerId) counts.readCustomerIds.add(customerId);
    }
    return documents;
  }

  const reader: Reader = {
    getDocument: async (path) => (await reader.getDocuments([path]))[0] ?? null,
    getDocuments: async (paths) => countDocuments(await source.getDocuments(paths), paths.length),
    async listDocuments(query) {
      const documents = await source.listDocuments(query);
      return countDocuments(documents, Math.max(documents.length, 1));
    },
  };
  return { ...source, ...reader };
}

function recordWrites(transaction: Transaction, writes: DocumentWrite[]): Transaction {
  return {
    ...transaction,
    setDocument(path, document) {
      writes.push({ type: 'set', path, fields: document as Record<string, unknown> });
      transaction.setDocument(path, document);
    },
    createDocument(path, document) {
      writes.push({ type: 'create', path, fields: document as Record<string, unknown> });
      transaction.createDocument(path, document);
    },
    updateDocument(path, fields) {
      writes.push({ type: 'update', path, fields });
      transaction.updateDocument(path, fields);
    },
    deleteDocument(path) {
      writes.push({ type: 'delete', path });
      transaction.deleteDocument(path);
    },
  };
}
