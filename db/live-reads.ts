import type { DocumentPath, Query } from '@chukta/core';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DataSource, Observer, Unsubscribe } from './data-source';
import type { Loadable } from './loadable';
import type { QueryKey } from './query-keys';
import { useCachedRead } from './reads';
import { useUserScope } from './user-scope';

// These reads are cached too, and follow the server for as long as the component is mounted.

function useLiveRead<T>(
  queryKey: QueryKey,
  subscribe: (dataSource: DataSource, observer: Observer<T>) => Unsubscribe,
): Loadable<T> {
  const { dataSource, queryClient } = useUserScope();
  const cached = useCachedRead<T>(queryKey, null);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  const startListener = useEffectEvent(() =>
    subscribe(dataSource, {
      onData(data) {
        queryClient.setQueryData(queryKey, data);
        setHasFailed(false);
      },
      onError: () => setHasFailed(true),
    }),
  );
  const queryHash = hashKey(queryKey);
  useEffect(() => startListener(), [queryHash, attemptCount]);

  return {
    ...cached,
    hasFailed: hasFailed || cached.hasFailed,
    refresh() {
      if (hasFailed) setAttemptCount(attemptCount + 1);
      return Promise.resolve();
    },
  };
}

export function useLiveDocument<T>(path: DocumentPath<T>): Loadable<T | null> {
  return useLiveRead([path, 'live'], (dataSource, observer) => dataSource.watchDocument(path, observer));
}

export function getLiveListKey<T>(query: Query<T>): QueryKey {
  return [query.path, 'live', query];
}

export function useLiveDocuments<T>(query: Query<T>): Loadable<T[]> {
  return useLiveRead(getLiveListKey(query), (dataSource, observer) => dataSource.watchDocuments(query, observer));
}
