import { hashKey, type Query, type QueryClient } from '@tanstack/react-query';
import { limitAsync, orderBy, sumBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { reportError } from '@/services/crash-reports';

import type { Unsubscribe } from './data-source';
import type { EncryptedStore } from './encrypted-store';

/** Raise it when a cached document's shape changes. Entries of another version are dropped and read again. */
const CACHE_FORMAT_VERSION = 1;

// Android's AsyncStorage holds 6 MB and reads at most 2 MB an entry; browsers hold about 5 MB. The outbox needs the rest.
const MAX_TOTAL_BYTE_COUNT = 2_000_000;
const MAX_ENTRY_COUNT = 400;
const MAX_PAGE_COUNT = 8;

const cacheEntrySchema = z.object({
  formatVersion: z.literal(CACHE_FORMAT_VERSION),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});

const pagesSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

interface IndexEntry {
  /** Random, because a query key can hold search text and storage keys are not encrypted. */
  id: string;
  byteCount: number;
  updatedAt: number;
}

/** Mirrors each query's data to its own entry of `store`, and evicts the oldest entries past the size bound. */
export class QueryPersister {
  private readonly entriesByQueryHash = new Map<string, IndexEntry>();
  private readonly runExclusively = limitAsync((task: () => Promise<void>) => task(), 1);

  constructor(
    private readonly queryClient: QueryClient,
    private readonly store: EncryptedStore,
  ) {}

  async restoreQueries(): Promise<void> {
    const droppedIds: string[] = [];
    const storedEntries = (await this.store.readEntries()).map((stored) => ({
      ...stored,
      entry: cacheEntrySchema.safeParse(stored.value).data,
    }));

    for (const { id, byteCount, entry } of orderBy(storedEntries, [({ entry }) => entry?.updatedAt ?? 0], ['desc'])) {
      // Two browser tabs can each store the same query; the newer entry wins.
      if (!entry || this.entriesByQueryHash.has(hashKey(entry.queryKey))) {
        droppedIds.push(id);
        continue;
      }
      this.entriesByQueryHash.set(hashKey(entry.queryKey), { id, byteCount, updatedAt: entry.updatedAt });
      this.queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
    }
    await this.queryClient.invalidateQueries({ refetchType: 'none' });
    await this.store.deleteEntries(droppedIds);
  }

  startMirroring(): Unsubscribe {
    return this.queryClient.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      // A transient read would only evict entries that are needed offline.
      if (query.gcTime === 0) return;
      if (event.type === 'removed') this.runInOrder(() => this.deleteEntry(query.queryHash));
      if (event.type === 'updated' && event.action.type === 'success') this.runInOrder(() => this.writeEntry(query));
    });
  }

  /** A failed write costs only the offline copy, so it is reported and not thrown. */
  private runInOrder(task: () => Promise<void>): void {
    this.runExclusively(task).catch(reportError);
  }

  private async writeEntry({ queryKey, queryHash, state }: Query): Promise<void> {
    const id = this.entriesByQueryHash.get(queryHash)?.id ?? randomUUID();
    const updatedAt = state.dataUpdatedAt;
    const entry = { formatVersion: CACHE_FORMAT_VERSION, queryKey, data: truncatePages(state.data), updatedAt };
    this.entriesByQueryHash.set(queryHash, { id, byteCount: await this.store.writeEntry(id, entry), updatedAt });
    await this.evictEntries();
  }

  /** Queries that a mounted screen shows go last, because a cold start needs them. */
  private async evictEntries(): Promise<void> {
    if (!this.exceedsBound()) return;
    const isObserved = (queryHash: string): boolean =>
      Boolean(this.queryClient.getQueryCache().get(queryHash)?.getObserversCount());
    const candidates = [...this.entriesByQueryHash].map(([queryHash, { updatedAt }]) => ({
      queryHash,
      updatedAt,
      rank: Number(isObserved(queryHash)),
    }));
    for (const { queryHash } of orderBy(candidates, ['rank', 'updatedAt'], ['asc'])) {
      if (!this.exceedsBound()) return;
      await this.deleteEntry(queryHash);
    }
  }

  private exceedsBound(): boolean {
    const entries = [...this.entriesByQueryHash.values()];
    return entries.length > MAX_ENTRY_COUNT || sumBy(entries, ({ byteCount }) => byteCount) > MAX_TOTAL_BYTE_COUNT;
  }

  private async deleteEntry(queryHash: string): Promise<void> {
    const entry = this.entriesByQueryHash.get(queryHash);
    this.entriesByQueryHash.delete(queryHash);
    if (entry) await this.store.deleteEntries([entry.id]);
  }
}

function truncatePages(data: unknown): unknown {
  const paged = pagesSchema.safeParse(data).data;
  return paged
    ? { pages: paged.pages.slice(0, MAX_PAGE_COUNT), pageParams: paged.pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
}
