import type { DocumentPath, DocumentReader, Query } from '@chukta/core';

export type Unsubscribe = () => void;

export interface Observer<T> {
  onData: (data: T) => void;
  onError: (error: unknown) => void;
}

/** What screens read through. A source that cannot reach its data fails; it never answers with an empty result. */
export interface DataSource extends DocumentReader {
  watchDocument<T>(path: DocumentPath<T>, observer: Observer<T | null>): Unsubscribe;
  watchDocuments<T>(query: Query<T>, observer: Observer<T[]>): Unsubscribe;
}
