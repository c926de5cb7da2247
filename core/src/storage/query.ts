import type { CollectionPath, DocumentPath } from './paths';

export type FieldValue = string | number | boolean | null;

type Field<T> = keyof T & string;

export type Filter<T> =
  | [field: Field<T>, operator: '==' | '<' | '<=' | '>' | '>=' | 'array-contains', value: FieldValue]
  | [field: Field<T>, operator: 'in', values: FieldValue[]];

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_VALUE_COUNT = 30;

/** The values of a document's `orderBy` fields, then its ID. */
export type Cursor = FieldValue[];

/**
 * A Firestore query as plain data, which serves as its own cache key and can be checked against the indexes.
 * Documents that tie on `orderBy` are ordered by ID, in the direction of the last field.
 */
export interface Query<T> {
  path: CollectionPath<T>;
  filters?: Filter<NoInfer<T>>[];
  orderBy?: [field: Field<NoInfer<T>>, direction: 'asc' | 'desc'][];
  startAfter?: Cursor;
  limit?: number;
}

/** What the functions' database, the app's Firestore source and the demo have in common. */
export interface DocumentReader {
  getDocument<T>(path: DocumentPath<T>): Promise<T | null>;
  listDocuments<T>(query: Query<T>): Promise<T[]>;
}

export function getIdDirection<T>(query: Query<T>): 'asc' | 'desc' {
  return query.orderBy?.at(-1)?.[1] ?? 'asc';
}

/** Returns the `startAfter` value of the page that follows `document`. */
export function getCursor<T extends { id: string }>(query: Query<T>, document: T): Cursor {
  return [...(query.orderBy ?? []).map(([field]) => document[field] as FieldValue), document.id];
}
