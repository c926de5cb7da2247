// Sizes in bytes, by the formulas of https://cloud.google.com/firestore/docs/storage-size.
import { isEqual, isPlainObject, memoize, sum, sumBy } from 'es-toolkit';

import indexFile from '../../../firestore.indexes.json';

const MAX_INDEXED_VALUE_SIZE = 1500;

type Fields = Record<string, unknown>;

interface IndexMode {
  order?: string;
  arrayConfig?: string;
  queryScope?: string;
}

interface Index {
  queryScope?: string;
  fields: (IndexMode & { fieldPath: string })[];
}

const AUTOMATIC_MODES: IndexMode[] = [{ order: 'ASCENDING' }, { order: 'DESCENDING' }, { arrayConfig: 'CONTAINS' }];

const getIndexConfig = memoize((collection: string) => ({
  compositeIndexes: indexFile.indexes.filter(({ collectionGroup }) => collectionGroup === collection),
  modesByField: new Map<string, IndexMode[]>(
    indexFile.fieldOverrides
      .filter(({ collectionGroup }) => collectionGroup === collection)
      .map(({ fieldPath, indexes }) => [fieldPath, indexes]),
  ),
}));

/** Returns what a write counts toward its transaction's size: the document, and each index entry removed or added. */
export function getWriteSize(path: string, before: Fields | null, after: Fields | null): number {
  const segments = path.split('/');
  const nameSizes = { document: getNameSize(path), parent: getNameSize(segments.slice(0, -2).join('/')) };
  const isChanged = ({ fields }: Index): boolean =>
    !before ||
    !after ||
    fields.some(({ fieldPath }) => !isEqual(getField(before, fieldPath), getField(after, fieldPath)));

  const versions = [before, after].filter((version) => version !== null);
  const entriesSize = sumBy(versions, (version) =>
    sumBy(listIndexes(segments.at(-2) ?? '', version).filter(isChanged), (index) =>
      getEntriesSize(version, index, getEntryOverhead(nameSizes, index)),
    ),
  );
  return nameSizes.document + Math.max(0, ...versions.map(getValueSize)) + entriesSize;
}

function getValueSize(value: unknown): number {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (typeof value === 'number' || value instanceof Date) return 8;
  if (typeof value !== 'object' || value === null) return 1;
  if (value instanceof Uint8Array) return value.length;
  if (Array.isArray(value)) return sumBy(value, getValueSize);
  return getValueSize(Object.keys(value)) + getValueSize(Object.values(value)) + 32;
}

function getNameSize(path: string): number {
  return getValueSize(path) + 16;
}

function getField(document: Fields | null, fieldPath: string): unknown {
  if (!fieldPath.includes('.')) return document?.[fieldPath];
  return fieldPath.split('.').reduce<unknown>((map, name) => (map as Fields | null | undefined)?.[name], document);
}

function listIndexes(collection: string, document: Fields): Index[] {
  const { compositeIndexes, modesByField } = getIndexConfig(collection);

  function listFieldIndexes(map: Fields, prefix: string, inheritedModes: IndexMode[]): Index[] {
    const indexes: Index[] = [];
    for (const name of Object.keys(map)) {
      const fieldPath = prefix + name;
      const modes = modesByField.get(fieldPath) ?? inheritedModes;
      for (const mode of modes)
        indexes.push({ queryScope: mode.queryScope, fields: [{ fieldPath, arrayConfig: mode.arrayConfig }] });
      if (isPlainObject(map[name])) indexes.push(...listFieldIndexes(map[name], `${fieldPath}.`, modes));
    }
    return indexes;
  }
  return [...compositeIndexes, ...listFieldIndexes(document, '', modesByField.get('*') ?? AUTOMATIC_MODES)];
}

/** An `array-contains` index has an entry for each element. A document that lacks an indexed field has none. */
function getEntriesSize(document: Fields, { fields }: Index, overhead: number): number {
  let scalarsSize = overhead;
  let elementSizes = [0];
  for (const { fieldPath, arrayConfig } of fields) {
    const value = getField(document, fieldPath);
    if (value === undefined) return 0;
    if (arrayConfig) elementSizes = Array.isArray(value) ? value.map(getIndexedSize) : [];
    else scalarsSize += getIndexedSize(value);
  }
  return elementSizes.length * scalarsSize + sum(elementSizes);
}

function getIndexedSize(value: unknown): number {
  return Math.min(getValueSize(value), MAX_INDEXED_VALUE_SIZE);
}

function getEntryOverhead(nameSizes: { document: number; parent: number }, { queryScope, fields }: Index): number {
  const fieldNameSize = fields.length === 1 ? getValueSize(fields[0]?.fieldPath) : 0;
  if (queryScope === 'COLLECTION_GROUP') return nameSizes.document + fieldNameSize + (fields.length === 1 ? 48 : 32);
  return nameSizes.document + nameSizes.parent + fieldNameSize + 32;
}
