import { noop } from 'es-toolkit';

/** The result of a read. After a failed refresh, `data` keeps its last value. */
export interface Loadable<T> {
  data: T | undefined;
  /** True when the latest read failed or the device is offline. */
  hasFailed: boolean;
  /** When `data` was read, in milliseconds since the epoch. */
  updatedAt: number;
  refresh: () => Promise<unknown>;
}

export interface PagedLoadable<T> extends Loadable<T[]> {
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
}

/** Gives a list that is read whole the interface of a paged one. A paged `loadable` stays as it is. */
export function toPagedLoadable<T>(loadable: Loadable<T[]>): PagedLoadable<T> {
  return { hasNextPage: false, isLoadingNextPage: false, loadNextPage: noop, ...loadable };
}

export function mapLoadable<T, Result>(loadable: Loadable<T>, mapData: (data: T) => Result): Loadable<Result> {
  return { ...loadable, data: loadable.data === undefined ? undefined : mapData(loadable.data) };
}

/** Returns one loadable whose `data` is defined once that of each of `loadables` is. */
export function combineLoadables<T extends object>(loadables: { [Key in keyof T]: Loadable<T[Key]> }): Loadable<T> {
  const entries = Object.entries<Loadable<unknown>>(loadables);
  const isLoaded = entries.every(([, { data }]) => data !== undefined);
  return {
    data: isLoaded ? (Object.fromEntries(entries.map(([key, { data }]) => [key, data])) as T) : undefined,
    hasFailed: entries.some(([, { hasFailed }]) => hasFailed),
    updatedAt: Math.min(...entries.map(([, { updatedAt }]) => updatedAt)),
    refresh: () => Promise.all(entries.map(([, { refresh }]) => refresh())),
  };
}
