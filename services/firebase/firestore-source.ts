import { DomainError, getIdDirection, type DocumentPath, type Query } from '@chukta/core';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as createQuery,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query as FirestoreQuery,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { DataSource, Observer } from '@/db/data-source';

// Without this, a listener is not told when the server confirms a snapshot that came from the cache.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

export function createFirestoreSource(firestore: Firestore): DataSource {
  return {
    getDocument: async (path) => toDocument(await getDocFromServer(doc(firestore, path))),
    listDocuments: async (query) => toDocuments(await getDocsFromServer(buildQuery(firestore, query))),

    watchDocument: <T>(path: DocumentPath<T>, observer: Observer<T | null>) =>
      onSnapshot(doc(firestore, path), LISTENER_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) observer.onData(toDocument(snapshot));
          else if (!snapshot.exists()) reportOffline(observer);
        },
        error: observer.onError,
      }),

    watchDocuments: <T>(query: Query<T>, observer: Observer<T[]>) =>
      onSnapshot(buildQuery(firestore, query), LISTENER_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) observer.onData(toDocuments(snapshot));
          else if (snapshot.empty) reportOffline(observer);
        },
        error: observer.onError,
      }),
  };
}

/** An offline client answers from its empty memory cache. That answer says nothing about the data. */
function reportOffline<T>(observer: Observer<T>): void {
  observer.onError(new DomainError('unavailable', 'the Firestore client is offline'));
}

function toDocument<T>(snapshot: DocumentSnapshot): T | null {
  return (snapshot.data() as T | undefined) ?? null;
}

function toDocuments<T>({ docs }: QuerySnapshot): T[] {
  return docs.map((snapshot) => snapshot.data() as T);
}

function buildQuery<T>(firestore: Firestore, query: Query<T>): FirestoreQuery {
  return createQuery(
    collection(firestore, query.path),
    ...(query.filters ?? []).map(([field, operator, value]) => where(field, operator, value)),
    ...(query.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
    ...(query.startAfter ? [orderBy(documentId(), getIdDirection(query)), startAfter(...query.startAfter)] : []),
    ...(query.limit ? [limit(query.limit)] : []),
  );
}
