import type { Query } from '@chukta/core';
import { isEqual, uniq } from 'es-toolkit';

import indexFile from '../../firestore.indexes.json';

/** An index as a list of `<field> <mode>` terms. */
type Index = string[];

interface IndexMode {
  order?: string;
  arrayConfig?: string;
  queryScope?: string;
}

type QueryScope = 'COLLECTION' | 'COLLECTION_GROUP';

const DEFAULT_MODES: IndexMode[] = [{ order: 'ASCENDING' }, { order: 'DESCENDING' }, { arrayConfig: 'CONTAINS' }];

/** Throws where production Firestore would refuse `query` for lack of an index. The emulator never does. */
export function assertIndexed<T>(query: Query<T>, scope: QueryScope = 'COLLECTION'): void {
  const collection = query.path.split('/').at(-1) ?? '';
  const { equalityTerms, orderTerms } = listRequiredTerms(query);
  const requiredTerms = [...equalityTerms, ...orderTerms];
  if (requiredTerms.length === 0) return;

  // Firestore merges indexes that end in the query's order, so each equality filter needs only one of them.
  const prefixes = listIndexes(collection, scope, requiredTerms)
    .filter((index) => isEqual(index.slice(index.length - orderTerms.length), orderTerms))
    .map((index) => index.slice(0, index.length - orderTerms.length))
    .filter((prefix) => prefix.every((term) => equalityTerms.includes(term)));
  if (prefixes.length === 0 || !equalityTerms.every((term) => prefixes.flat().includes(term))) {
    throw new Error(`firestore.indexes.json lacks an index on ${collection}: ${requiredTerms.join(', ')}`);
  }
}

function listRequiredTerms<T>({ filters = [], orderBy = [] }: Query<T>): { equalityTerms: Index; orderTerms: Index } {
  const listFields = (...operators: string[]): string[] =>
    uniq(filters.filter(([, operator]) => operators.includes(operator)).map(([field]) => field));
  const toMode = (direction?: string): string => (direction === 'desc' ? 'DESCENDING' : 'ASCENDING');
  const unorderedRangeFields = listFields('<', '<=', '>', '>=').filter(
    (name) => !orderBy.some(([field]) => field === name),
  );

  return {
    equalityTerms: [
      ...listFields('==', 'in').map((field) => `${field} ASCENDING`),
      ...listFields('array-contains').map((field) => `${field} CONTAINS`),
    ],
    orderTerms: [
      ...orderBy.map(([field, direction]) => `${field} ${toMode(direction)}`),
      ...unorderedRangeFields.sort().map((field) => `${field} ${toMode(orderBy.at(-1)?.[1])}`),
    ],
  };
}

function listIndexes(collection: string, scope: QueryScope, terms: Index): Index[] {
  const toTerm = (field: string, mode: IndexMode): string => `${field} ${mode.order ?? mode.arrayConfig}`;
  const findOverride = (field: string): IndexMode[] | undefined =>
    indexFile.fieldOverrides.find((entry) => entry.collectionGroup === collection && entry.fieldPath === field)
      ?.indexes;
  const listModes = (field: string): IndexMode[] =>
    (findOverride(field) ?? findOverride('*') ?? DEFAULT_MODES).filter(
      ({ queryScope = 'COLLECTION' }) => queryScope === scope,
    );

  const compositeIndexes = indexFile.indexes
    .filter(({ collectionGroup, queryScope }) => collectionGroup === collection && queryScope === scope)
    .map(({ fields }) => fields.map((field) => toTerm(field.fieldPath, field)));
  const singleFieldIndexes = terms
    .map((term) => term.slice(0, term.indexOf(' ')))
    .flatMap((field) => listModes(field).map((mode) => [toTerm(field, mode)]));
  return [...compositeIndexes, ...singleFieldIndexes];
}
