import { sumBy } from 'es-toolkit';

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

/** The count of a query's documents, and the sum of each of the fields `Name` over them. */
export type DocumentSums<Name extends string> = Record<Name | 'documentCount', number>;

/** What the functions' database, the app's Firestore source and the demo have in common. */
export interface DocumentReader {
  getDocument<T>(path: DocumentPath<T>): Promise<T | null>;
  listDocuments<T>(query: Query<T>): Promise<T[]>;
  /** Sums without reading the documents. Only the functions' database has it, so call it through `sumDocuments`. */
  runAggregation?<T, Name extends Field<T>>(query: Query<T>, fields: Name[]): Promise<DocumentSums<Name>>;
}

/** Firestore sums from the query's index, so `query.orderBy` must end with `fields`. */
export async function sumDocuments<T, Name extends Field<T>>(
  reader: DocumentReader,
  query: Query<T>,
  fields: Name[],
): Promise<DocumentSums<Name>> {
  if (reader.runAggregation) return reader.runAggregation(query, fields);

  const documents = await reader.listDocuments(query);
  const sums = fields.map((field) => [field, sumBy(documents, (document) => Number(document[field]))]);
  return { ...Object.fromEntries(sums), documentCount: documents.length } as DocumentSums<Name>;
}

export function getIdDirection<T>(query: Query<T>): 'asc' | 'desc' {
  return query.orderBy?.at(-1)?.[1] ?? 'asc';
}

/** Returns the `startAfter` value of the page that follows `document`. */
export function getCursor<T extends { id: string }>(query: Query<T>, document: T): Cursor {
  return [...(query.orderBy ?? []).map(([field]) => document[field] as FieldValue), document.id];
}
