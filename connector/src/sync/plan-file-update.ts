import { getSheetCustomerRef } from '@chukta/importers';

import { ConnectorError } from '../connector-error';
import type { Books } from '../read-books';
import type { SentState } from '../state/sent-state';
import type { SyncUpdate } from './outbox';
import { createBookItem, planSync } from './plan-sync';

/** What was sent earlier and is not in `books` stays, unless `isComplete`. */
export function planFileUpdate(books: Books, state: SentState, isComplete: boolean): SyncUpdate {
  const readItems = new Map([...books.recordsBySource].map(([key, records]) => [key, createBookItem(records)]));
  const { records, items } = planSync(readItems, state.items, () => !isComplete);
  const nextState = { ...state, items, history: books.history };
  assertSingleFileKind(nextState);
  return { origin: 'File', records, state: nextState };
}

/** Tally XML and spreadsheets key their records differently, so a customer in both would owe each bill twice. */
function assertSingleFileKind({ items, history }: SentState): void {
  const customerRefs = new Set(Object.values(items).flatMap(({ refs }) => refs.customers ?? []));
  const repeatedLedger = history.tally.ledgers.find(
    ({ externalRef, name }) => customerRefs.has(externalRef) && customerRefs.has(getSheetCustomerRef(name)),
  );
  if (!repeatedLedger) return;
  throw new ConnectorError(
    `"${repeatedLedger.name}" comes from both Tally XML and a spreadsheet, so its bills would count twice. ` +
      'Keep to one kind of file. To change the kind, send all of the books once with "send --complete".',
  );
}
