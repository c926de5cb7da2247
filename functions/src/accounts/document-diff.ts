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
export function writeDiff(transaction: Transaction, { path, before, after }: DocumentDiff): void {
  if (!after) transaction.deleteDocument(path);
  else if (!before) transaction.setDocument(path, after);
  else
    transaction.updateDocument(
      path,
      pickBy(after, (value, field) => !isEqual(value, before[field])),
    );
}
