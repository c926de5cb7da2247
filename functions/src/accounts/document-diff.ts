import { getDocumentPath, type CompanyCollections } from '@chukta/core';
import { isEqual, pickBy } from 'es-toolkit';

import type { Transaction } from '../runtime/database';

type Fields = Record<string, unknown>;

/** A document's state on both sides of a write. Null means that it does not exist. */
export interface DocumentDiff<T extends Fields = Fields> {
  path: string;
  before: T | null;
  after: T | null;
}

export type DocumentWrite =
  { type: 'create' | 'set' | 'update'; path: string; fields: Fields } | { type: 'delete'; path: string };

/** Returns the documents of one collection that are added, changed or deleted between `before` and `after`. */
export function diffDocuments<Name extends keyof CompanyCollections>(
  companyId: string,
  name: Name,
  before: CompanyCollections[Name][],
  after: CompanyCollections[Name][],
): DocumentDiff<CompanyCollections[Name]>[] {
  const beforeById = new Map(before.map((document) => [document.id, document]));
  const afterById = new Map(after.map((document) => [document.id, document]));
  return [...new Set([...beforeById.keys(), ...afterById.keys()])]
    .filter((id) => !isEqual(beforeById.get(id), afterById.get(id)))
    .map((id) => ({
      path: getDocumentPath(companyId, name, id),
      before: beforeById.get(id) ?? null,
      after: afterById.get(id) ?? null,
    }));
}

/** An update writes only the fields that differ, so that another writer's fields survive. */
export function toWrite({ path, before, after }: DocumentDiff): DocumentWrite {
  if (!after) return { type: 'delete', path };
  if (!before) return { type: 'set', path, fields: after };
  return { type: 'update', path, fields: pickBy(after, (value, field) => !isEqual(value, before[field])) };
}

/** Like `toWrite`, but an added document fails the commit if it exists. */
export function toCheckedWrite(diff: DocumentDiff): DocumentWrite {
  const write = toWrite(diff);
  return write.type === 'set' ? { ...write, type: 'create' } : write;
}

export function applyWrite(transaction: Transaction, write: DocumentWrite): void {
  if (write.type === 'delete') transaction.deleteDocument(write.path);
  else if (write.type === 'create') transaction.createDocument(write.path, write.fields);
  else if (write.type === 'set') transaction.setDocument(write.path, write.fields);
  else transaction.updateDocument(write.path, write.fields);
}
