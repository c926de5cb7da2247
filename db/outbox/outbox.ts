import { isEqual, limitAsync, omit, sortBy } from 'es-toolkit';
import { createStore } from 'zustand';

import type { EncryptedStore } from '../encrypted-store';
import { isOutboxItem, OUTBOX_FORMAT_VERSION, type OutboxItem } from './outbox-item';

type NewItem = Pick<OutboxItem, 'name' | 'request' | 'label'>;

/** The stored queue of sends and edits. Storage is the source of truth, because browser tabs share it. */
export class Outbox {
  readonly state = createStore<{ items: OutboxItem[] }>(() => ({ items: [] }));
  private readonly runInOrder = limitAsync(<T>(task: () => Promise<T>) => task(), 1);

  constructor(private readonly store: Pick<EncryptedStore, 'listIds' | 'readEntry' | 'writeEntry' | 'deleteEntries'>) {}

  /** Returns the stored items. It decrypts only those that `state` lacks, and `changedId`. */
  loadItems(changedId?: string): Promise<OutboxItem[]> {
    return this.runInOrder(() => this.refreshState(changedId));
  }

  /** Stores `newItem` and returns it, or returns the waiting item that it repeats. */
  addItem(newItem: NewItem): Promise<OutboxItem> {
    return this.runInOrder(async () => {
      const items = await this.refreshState();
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
      this.state.setState({ items: [...items, item] });
      return item;
    });
  }

  updateItem(id: string, fields: Partial<Pick<OutboxItem, 'failure' | 'request'>>): Promise<void> {
    return this.changeItem(id, async (items) => {
      const item = items.find((candidate) => candidate.id === id);
      if (item) await this.store.writeEntry(id, { ...item, ...fields });
    });
  }

  removeItem(id: string): Promise<void> {
    return this.changeItem(id, () => this.store.deleteEntries([id]));
  }

  private changeItem<T>(id: string, change: (items: OutboxItem[]) => Promise<T>): Promise<T> {
    return this.runInOrder(async () => {
      const result = await change(await this.refreshState());
      await this.refreshState(id);
      return result;
    });
  }

  /** An entry that cannot be read stays in storage: it may be from a later release. */
  private async refreshState(changedId?: string): Promise<OutboxItem[]> {
    const previousItems = this.state.getState().items;
    const unchangedItems = new Map(previousItems.filter(({ id }) => id !== changedId).map((item) => [item.id, item]));
    const ids = await this.store.listIds();
    const values = await Promise.all(
      ids.map(async (id) => unchangedItems.get(id) ?? (await this.store.readEntry(id)).value),
    );

    const items = sortBy(values.filter(isOutboxItem), ['sequence', 'createdAt']);
    if (!isEqual(items, previousItems)) this.state.setState({ items });
    return items;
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
