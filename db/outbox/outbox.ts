import { isEqual, Mutex, omit, sortBy } from 'es-toolkit';
import { createStore } from 'zustand';

import type { EncryptedStore } from '../encrypted-store';
import { isOutboxItem, OUTBOX_FORMAT_VERSION, type OutboxItem } from './outbox-item';

type NewItem = Pick<OutboxItem, 'name' | 'request' | 'label'>;

/** The stored queue of sends and edits. Storage is the source of truth, because browser tabs share it. */
export class Outbox {
  readonly state = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  private readonly mutex = new Mutex();

  constructor(private readonly store: Pick<EncryptedStore, 'readEntries' | 'writeEntry' | 'deleteEntries'>) {}

  /** An entry that cannot be read stays in storage: it may be from a later release. */
  loadItems(): Promise<OutboxItem[]> {
    return this.changeItems((items) => Promise.resolve(items));
  }

  /** Stores `newItem` and returns it, or returns the waiting item that it repeats. */
  addItem(newItem: NewItem): Promise<OutboxItem> {
    return this.changeItems(async (items) => {
      const repeatedItem = findRepeatedItem(items, newItem);
      if (repeatedItem) return repeatedItem;

      const item: OutboxItem = {
        ...newItem,
        formatVersion: OUTBOX_FORMAT_VERSION,
        id: newItem.request.requestId,
        sequence: (items.at(-1)?.sequence ?? 0) + 1,
        createdAt: new Date().toISOString(),
        failure: null,
      };
      await this.store.writeEntry(item.id, item);
      return item;
    });
  }

  updateItem(id: string, fields: Partial<Pick<OutboxItem, 'failure' | 'request'>>): Promise<void> {
    return this.changeItems(async (items) => {
      const item = items.find((candidate) => candidate.id === id);
      if (item) await this.store.writeEntry(id, { ...item, ...fields });
    });
  }

  removeItem(id: string): Promise<void> {
    return this.changeItems(() => this.store.deleteEntries([id]));
  }

  private async changeItems<T>(change: (items: OutboxItem[]) => Promise<T>): Promise<T> {
    await this.mutex.acquire();
    try {
      const result = await change(await this.readItems());
      const items = await this.readItems();
      if (!isEqual(items, this.state.getState().items)) this.state.setState({ items });
      return result;
    } finally {
      this.mutex.release();
    }
  }

  private async readItems(): Promise<OutboxItem[]> {
    const entries = await this.store.readEntries();
    return sortBy(entries.map(({ value }) => value).filter(isOutboxItem), ['sequence', 'createdAt']);
  }
}

/** An edit repeats only the latest item, since one in between may have changed the record. A send repeats any. */
function findRepeatedItem(items: OutboxItem[], { name, request }: NewItem): OutboxItem | undefined {
  const toContent = (fields: NewItem['request']): string => JSON.stringify(omit(fields, ['requestId']));
  const candidates = name === 'sendReminder' ? items : items.slice(-1);
  return candidates.find(
    (item) => !item.failure && item.name === name && toContent(item.request) === toContent(request),
  );
}
