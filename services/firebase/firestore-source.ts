import { getIdDirection, type DocumentPath, type Query } from '@chukta/core';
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

import { watchServerData } from './watch-server-data';

// Without this, a listener is not told when the server confirms a snapshot that came from the cache.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

export function createFirestoreSource(firestore: Firestore): DataSource {
  return {
    getDocument: async (path) => toDocument(await getDocFromServer(doc(firestore, path))),
    listDocuments: async (query) => toDocuments(await getDocsFromServer(buildQuery(firestore, query))),

    watchDocument: <T>(path: DocumentPath<T>, observer: Observer<T | null>) =>
      watchServerData(observer, (onUpdate) =>
        onSnapshot(doc(firestore, path), LISTENER_OPTIONS, {
          next: (snapshot) =>
            onUpdate({
              data: toDocument(snapshot),
              isCached: snapshot.metadata.fromCache,
              isEmpty: !snapshot.exists(),
            }),
          error: observer.onError,
        }),
      ),

    watchDocuments: <T>(query: Query<T>, observer: Observer<T[]>) =>
      watchServerData(observer, (onUpdate) =>
        onSnapshot(buildQuery(firestore, query), LISTENER_OPTIONS, {
          next: (snapshot) =>
            onUpdate({ data: toDocuments(snapshot), isCached: snapshot.metadata.fromCache, isEmpty: snapshot.empty }),
          error: observer.onError,
        }),
      ),
  };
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
