import type { DocumentPath } from '@chukta/core';
import { compact, noop } from 'es-toolkit';

import { MemorySource } from '@/demo/memory-source';
import type { DocumentDiff } from '@/functions/src/accounts/document-diff';
import type { Database, Reader } from '@/functions/src/runtime/database';

import { withCommitListener } from './counted-database';
import { DocumentMirror } from './document-mirror';

/**
 * Keeps the documents of `database` in memory, for an account that would take the emulator minutes.
 * It has no isolation between concurrent transactions, and its collection group queries find nothing.
 */
export function withMemoryStorage(database: Database, onCommit: (diffs: DocumentDiff[]) => void): Database {
  const source = new MemorySource();
  const mirror = new DocumentMirror();
  const reader: Reader = {
    getDocument: source.getDocument,
    getDocuments: async <T>(paths: DocumentPath<T>[]) => compact(await Promise.all(paths.map(source.getDocument))),
    listDocuments: source.listDocuments,
  };
  const transaction = {
    ...reader,
    createDocument: noop,
    setDocument: noop,
    updateDocument: noop,
    deleteDocument: noop,
  };

  return withCommitListener({ ...database, ...reader, runTransaction: (run) => run(transaction) }, (writes) => {
    const diffs = mirror.applyWrites(writes);
    source.setDocuments(diffs.map(({ path, after }) => [path, after]));
    onCommit(diffs);
  });
}
