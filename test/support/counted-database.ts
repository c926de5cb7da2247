import type { Database, Reader, Transaction } from '@/functions/src/runtime/database';

export interface OperationCounts {
  readCount: number;
  /** The collection of each written or deleted document. */
  writtenCollections: string[];
}

/** Adds to `counts` the operations that Firestore would bill: one read for each document, and for an empty query. */
export function withOperationCounts(database: Database, counts: OperationCounts): Database {
  return {
    ...countReads(database, counts),
    async listGroupDocuments(query) {
      const results = await database.listGroupDocuments(query);
      counts.readCount += Math.max(results.length, 1);
      return results;
    },
    runTransaction: (run) =>
      database.runTransaction((transaction) => run(countWrites(countReads(transaction, counts), counts))),
  };
}

function countReads<Source extends Reader>(source: Source, counts: OperationCounts): Source {
  const reader: Reader = {
    getDocument(path) {
      counts.readCount += 1;
      return source.getDocument(path);
    },
    getDocuments(paths) {
      counts.readCount += paths.length;
      return source.getDocuments(paths);
    },
    async listDocuments(query) {
      const documents = await source.listDocuments(query);
      counts.readCount += Math.max(documents.length, 1);
      return documents;
    },
  };
  return { ...source, ...reader };
}

function countWrites(transaction: Transaction, counts: OperationCounts): Transaction {
  function recordPath<Path extends string>(path: Path): Path {
    counts.writtenCollections.push(path.split('/').at(-2) ?? '');
    return path;
  }
  return {
    ...transaction,
    setDocument: (path, document) => transaction.setDocument(recordPath(path), document),
    updateDocument: (path, fields) => transaction.updateDocument(recordPath(path), fields),
    deleteDocument: (path) => transaction.deleteDocument(recordPath(path)),
  };
}
