import type { Query } from '@chukta/core';

import type { Database } from '@/functions/src/runtime/database';

import { assertIndexed } from './index-check';

function checkQueries<Source extends Pick<Database, 'listDocuments'>>(source: Source): Source {
  return {
    ...source,
    async listDocuments<T>(query: Query<T>) {
      assertIndexed(query);
      return source.listDocuments(query);
    },
  };
}

export function withIndexCheck(database: Database): Database {
  return {
    ...checkQueries(database),
    async listGroupDocuments(query) {
      assertIndexed(query, 'COLLECTION_GROUP');
      return database.listGroupDocuments(query);
    },
    runTransaction: (run) => database.runTransaction((transaction) => run(checkQueries(transaction))),
  };
}
