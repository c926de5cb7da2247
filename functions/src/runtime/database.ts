import { getIdDirection, type DocumentPath, type DocumentReader, type DocumentSums, type Query } from '@chukta/core';
import {
  AggregateField,
  FieldPath,
  GrpcStatus,
  type Firestore,
  type Query as FirestoreQuery,
  type QueryDocumentSnapshot,
  type Transaction as FirestoreTransaction,
} from 'firebase-admin/firestore';

const MAX_TRANSACTION_ATTEMPT_COUNT = 10;
const MAX_TRANSACTION_BYTE_COUNT = 10 * 2 ** 20;

export interface Reader extends DocumentReader {
  /** Returns the documents that exist, in the order of `paths`. */
  getDocuments<T>(paths: DocumentPath<T>[]): Promise<T[]>;
}

/** Firestore requires every read of a transaction to precede its first write. */
export interface Transaction extends Reader {
  setDocument<T extends object>(path: DocumentPath<T>, document: NoInfer<T>): void;
  /** Fails the commit, with an error that `isAlreadyExistsError` recognizes, when the document exists. */
  createDocument<T extends object>(path: DocumentPath<T>, document: NoInfer<T>): void;
  /** Replaces the given top-level fields of an existing document. */
  updateDocument<T extends object>(path: DocumentPath<T>, fields: Partial<NoInfer<T>>): void;
  deleteDocument(path: string): void;
}

/** Firestore, addressed by the typed paths and queries of `@chukta/core`. */
export interface Database extends Reader {
  /** The limit on the documents and index entries that one transaction modifies. */
  maxTransactionByteCount: number;
  runTransaction<T>(run: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** Runs `query` over the collection named `query.path` in every company. */
  listGroupDocuments<T>(query: Query<T>): Promise<{ companyId: string; document: T }[]>;
  /** Deletes the document at `path` and every document below it. Not atomic. */
  deleteTree(path: string): Promise<void>;
  /** Deletes every document that `query` matches. Not atomic. */
  deleteDocuments<T>(query: Query<T>): Promise<void>;
}

export function createDatabase(firestore: Firestore): Database {
  return {
    ...createReader(firestore, null),
    maxTransactionByteCount: MAX_TRANSACTION_BYTE_COUNT,
    async listGroupDocuments<T>(query: Query<T>) {
      const { docs } = await buildQuery(firestore.collectionGroup(query.path), query).get();
      return docs.map((snapshot) => ({
        companyId: snapshot.ref.parent.parent?.id ?? '',
        document: snapshot.data() as T,
      }));
    },
    async runAggregation<T, Name extends string>(query: Query<T>, fields: Name[]) {
      const sums = Object.fromEntries(fields.map((field) => [field, AggregateField.sum(field)]));
      const snapshot = await buildQuery(firestore.collection(query.path), query)
        .aggregate({ ...sums, documentCount: AggregateField.count() })
        .get();
      return snapshot.data() as DocumentSums<Name>;
    },
    deleteTree: (path) => firestore.recursiveDelete(firestore.doc(path)),
    async deleteDocuments(query) {
      const { docs } = await buildQuery(firestore.collection(query.path), query).select().get();
      await Promise.all(docs.map(({ ref }) => ref.delete()));
    },
    runTransaction: (run) =>
      firestore.runTransaction((transaction) => run(createTransaction(firestore, transaction)), {
        maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT,
      }),
  };
}

export function isAlreadyExistsError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}

function createTransaction(firestore: Firestore, transaction: FirestoreTransaction): Transaction {
  return {
    ...createReader(firestore, transaction),
    setDocument: (path, document) => transaction.set(firestore.doc(path), document),
    createDocument: (path, document) => transaction.create(firestore.doc(path), document),
    updateDocument: (path, fields: object) => transaction.update(firestore.doc(path), fields),
    deleteDocument: (path) => transaction.delete(firestore.doc(path)),
  };
}

function createReader(firestore: Firestore, transaction: FirestoreTransaction | null): Reader {
  async function getDocuments<T>(paths: DocumentPath<T>[]): Promise<T[]> {
    if (paths.length === 0) return [];
    const snapshots = await (transaction ?? firestore).getAll(...paths.map((path) => firestore.doc(path)));
    return snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.data() as T);
  }

  async function listDocuments<T>(query: Query<T>): Promise<T[]> {
    const firestoreQuery = buildQuery(firestore.collection(query.path), query);
    if (transaction) return (await transaction.get(firestoreQuery)).docs.map((snapshot) => snapshot.data() as T);

    // A snapshot takes several times the memory of its data, so a report's scan keeps none.
    const documents: T[] = [];
    for await (const snapshot of firestoreQuery.stream() as unknown as AsyncIterable<QueryDocumentSnapshot<T>>) {
      documents.push(snapshot.data());
    }
    return documents;
  }

  return { getDocuments, listDocuments, getDocument: async (path) => (await getDocuments([path]))[0] ?? null };
}

function buildQuery<T>(collection: FirestoreQuery, query: Query<T>): FirestoreQuery {
  let result = collection;
  for (const [field, operator, value] of query.filters ?? []) result = result.where(field, operator, value);
  for (const [field, direction] of query.orderBy ?? []) result = result.orderBy(field, direction);
  if (query.startAfter)
    result = result.orderBy(FieldPath.documentId(), getIdDirection(query)).startAfter(...query.startAfter);
  return query.limit ? result.limit(query.limit) : result;
}
