import type { Books } from '../read-books';
import type { SentState } from '../state/sent-state';
import type { SyncUpdate } from './outbox';
import { createBookItem, planSync } from './plan-sync';

/** What was sent earlier and is not in `books` stays, unless `isComplete`. */
export function planFileUpdate(books: Books, state: SentState, isComplete: boolean): SyncUpdate {
  const readItems = new Map([...books.recordsBySource].map(([key, records]) => [key, createBookItem(records)]));
  const { records, items } = planSync(readItems, state.items, () => !isComplete);
  return { origin: 'File', records, state: { ...state, items, history: books.history } };
}
