import type { QueryFilters } from '@tanstack/react-query';

/** Every cached read has this key. It starts with a Firestore path, which tells whose data it holds. */
export type QueryKey = readonly [
  path: string,
  kind: 'document' | 'list' | 'pages' | 'live' | 'computed',
  variant?: unknown,
];

export function createCompanyFilter(companyId: string): QueryFilters {
  return { predicate: ({ queryKey }) => getKeyCompanyId(queryKey) === companyId };
}

/** Returns the ID of the company whose data `queryKey` holds, or null for a user's own data. */
export function getKeyCompanyId(queryKey: readonly unknown[]): string | null {
  return /^companies\/([^/]+)/.exec(String(queryKey[0]))?.[1] ?? null;
}
