import type { CompanyCollections } from '@chukta/core';
import { sumBy } from 'es-toolkit';

import type { DocumentDiff, DocumentWrite } from '@/functions/src/accounts/document-diff';
import { getWriteSize } from '@/functions/src/runtime/storage-size';

import { getCollectionName } from './counted-database';

/** The documents that a series of writes leaves. It must receive every write from an empty database on. */
export class DocumentMirror {
  readonly documentsByPath = new Map<string, Record<string, unknown>>();

  applyWrites(writes: DocumentWrite[]): DocumentDiff[] {
    return writes.map((write) => {
      const { path } = write;
      const before = this.documentsByPath.get(path) ?? null;
      const after = write.type === 'delete' ? null : { ...(write.type === 'update' && before), ...write.fields };
      if (after) this.documentsByPath.set(path, after);
      else this.documentsByPath.delete(path);
      return { path, before, after };
    });
  }

  /** Returns the documents in the order of their creation. */
  listDocuments<Name extends keyof CompanyCollections>(name: Name): CompanyCollections[Name][] {
    return [...this.documentsByPath]
      .filter(([path]) => getCollectionName(path) === name)
      .map(([, document]) => document as CompanyCollections[Name]);
  }
}

export function getTransactionSize(diffs: DocumentDiff[]): number {
  return sumBy(diffs, ({ path, before, after }) => getWriteSize(path, before, after));
}
