import {
  getCursor,
  getIdDirection,
  type Cursor,
  type DocumentPath,
  type FieldValue,
  type Filter,
  type Query,
} from '@chukta/core';

import type { DataSource, Observer, Unsubscribe } from '@/db/data-source';

type StoredDocument = Record<string, unknown> & { id: string };

/** Answers queries from documents in memory, as Firestore would. */
export class MemorySource implements DataSource {
  private readonly documentsByPath = new Map<string, unknown>();
  private readonly listeners = new Set<() => void>();

  /** A null document is deleted. */
  setDocuments(entries: [path: string, document: object | null][]): void {
    for (const [path, document] of entries) {
      if (document) this.documentsByPath.set(path, document);
      else this.documentsByPath.delete(path);
    }
    for (const listener of this.listeners) listener();
  }

  getDocument = <T>(path: DocumentPath<T>): Promise<T | null> => Promise.resolve(this.findDocument(path));

  listDocuments = <T>(query: Query<T>): Promise<T[]> => Promise.resolve(this.runQuery(query));

  watchDocument = <T>(path: DocumentPath<T>, observer: Observer<T | null>): Unsubscribe =>
    this.addListener(() => observer.onData(this.findDocument(path)));

  watchDocuments = <T>(query: Query<T>, observer: Observer<T[]>): Unsubscribe =>
    this.addListener(() => observer.onData(this.runQuery(query)));

  private addListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    listener();
    return () => this.listeners.delete(listener);
  }

  private findDocument<T>(path: DocumentPath<T>): T | null {
    return (this.documentsByPath.get(path) as T | undefined) ?? null;
  }

  private runQuery<T>(typedQuery: Query<T>): T[] {
    const query = typedQuery as unknown as Query<StoredDocument>;
    const { path, filters = [], startAfter, limit } = query;
    return [...this.documentsByPath]
      .filter(([documentPath]) => documentPath.slice(0, documentPath.lastIndexOf('/')) === path)
      .map(([, document]) => document as StoredDocument)
      .filter((document) => filters.every((filter) => matchesFilter(document, filter)))
      .filter((document) => !startAfter || compareCursors(query, getCursor(query, document), startAfter) > 0)
      .sort((first, second) => compareCursors(query, getCursor(query, first), getCursor(query, second)))
      .slice(0, limit) as T[];
  }
}

function matchesFilter(document: StoredDocument, [field, operator, operand]: Filter<StoredDocument>): boolean {
  const value = document[field] as FieldValue;
  if (operator === 'in') return operand.includes(value);
  if (operator === 'array-contains') return (document[field] as FieldValue[]).includes(operand);
  if (operator === '==') return value === operand;
  if (typeof value !== typeof operand) return false;

  const order = compareValues(value, operand);
  return { '<': order < 0, '<=': order <= 0, '>': order > 0, '>=': order >= 0 }[operator];
}

/** Null sorts first, as in Firestore. */
function compareValues(first: FieldValue = null, second: FieldValue = null): number {
  if (first === second) return 0;
  return first === null || (second !== null && first < second) ? -1 : 1;
}

function compareCursors(query: Query<StoredDocument>, first: Cursor, second: Cursor): number {
  const directions = [...(query.orderBy ?? []).map(([, direction]) => direction), getIdDirection(query)];
  const orders = directions.map(
    (direction, index) => compareValues(first[index], second[index]) * (direction === 'asc' ? 1 : -1),
  );
  return orders.find((order) => order !== 0) ?? 0;
}
