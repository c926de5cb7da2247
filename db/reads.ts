import { getCursor, type Cursor, type DocumentPath, type Query } from '@chukta/core';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';

import type { DataSource } from './data-source';
import type { Loadable, PagedLoadable } from './loadable';
import type { QueryKey } from './query-keys';
import { useUserScope } from './user-scope';

// These reads are cached, and refreshed when the company's revision or the date changes and after each command.

const PAGE_SIZE = 25;

interface PagedQueryOptions<T> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: Cursor | null }) => Promise<T[]>;
  initialPageParam: Cursor | null;
  getNextPageParam: (lastPage: T[]) => Cursor | null;
}

export function useLoadable<T>(
  result: Pick<UseQueryResult, 'isError' | 'dataUpdatedAt' | 'refetch'>,
  data: T | undefined,
): Loadable<T> {
  const isOnline = useIsOnline();
  return {
    data,
    hasFailed: result.isError || !isOnline,
    updatedAt: result.dataUpdatedAt,
    // An offline refetch would wait for the connection, and a pull-to-refresh spinner with it.
    refresh: () => (isOnline ? result.refetch() : Promise.resolve()),
  };
}

export function usePagedLoadable<T>(result: UseInfiniteQueryResult, rows: T[] | undefined): PagedLoadable<T> {
  return {
    ...useLoadable(result, rows),
    hasNextPage: result.hasNextPage,
    isLoadingNextPage: result.isFetchingNextPage,
    loadNextPage() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}

/** Caches the result of `loadData` under `queryKey`. A null `loadData` reads nothing. */
export function useCachedRead<T>(queryKey: QueryKey, loadData: (() => Promise<T>) | null): Loadable<T> {
  const result = useQuery({ queryKey, queryFn: loadData ?? skipToken }, useUserScope().queryClient);
  return useLoadable(result, result.data);
}

/** Like `useCachedRead`, but the result is never stored on the device, and is dropped when the component unmounts. */
export function useTransientRead<T>(queryKey: QueryKey, loadData: (() => Promise<T>) | null): Loadable<T> {
  const result = useQuery({ queryKey, queryFn: loadData ?? skipToken, gcTime: 0 }, useUserScope().queryClient);
  return useLoadable(result, result.data);
}

export function getDocumentKey<T>(path: DocumentPath<T>): QueryKey {
  return [path, 'document'];
}

export function useDocument<T>(path: DocumentPath<T>): Loadable<T | null> {
  const { dataSource } = useUserScope();
  return useCachedRead(getDocumentKey(path), () => dataSource.getDocument(path));
}

export function getListKey<T>(query: Query<T>): QueryKey {
  return [query.path, 'list', query];
}

export function useDocuments<T>(query: Query<T>, { isEnabled = true } = {}): Loadable<T[]> {
  const { dataSource } = useUserScope();
  return useCachedRead(getListKey(query), isEnabled ? () => dataSource.listDocuments(query) : null);
}

/** A query that holds today's date needs a `cacheKey` without it, or its cached pages would be lost at midnight. */
export function createPagedOptions<T extends { id: string }>(
  dataSource: DataSource,
  query: Query<T>,
  cacheKey: unknown = query,
): PagedQueryOptions<T> {
  return {
    queryKey: [query.path, 'pages', cacheKey],
    queryFn: ({ pageParam }) =>
      dataSource.listDocuments({ ...query, limit: PAGE_SIZE, startAfter: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam(lastPage) {
      const lastDocument = lastPage[PAGE_SIZE - 1];
      return lastDocument ? getCursor(query, lastDocument) : null;
    },
  };
}

export function usePagedDocuments<T extends { id: string }>(
  query: Query<T>,
  { cacheKey, isEnabled = true }: { cacheKey?: unknown; isEnabled?: boolean } = {},
): PagedLoadable<T> {
  const { dataSource, queryClient } = useUserScope();
  const result = useInfiniteQuery(
    { ...createPagedOptions(dataSource, query, cacheKey), enabled: isEnabled },
    queryClient,
  );
  // A document that moved between two page reads can be in both.
  const documents = useMemo(() => result.data && uniqBy(result.data.pages.flat(), ({ id }) => id), [result.data]);

  return usePagedLoadable(result, documents);
}
