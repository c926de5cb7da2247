import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createRandom, createRandomEditor, getExpectedBalances } from '@/test/support/tally-random-edits';
import { setUpTallySync, TODAY } from '@/test/support/tally-sync';

import { ConnectorError } from '../connector-error';

const STEP_COUNT = 24;

it.each(range(8))('ends equal to the books after the random edits and faults of seed %i', async (seed) => {
  const sync = await setUpTallySync();
  const getRandom = createRandom(seed);
  let { books } = sync;
  let editBooks = createRandomEditor(books, TODAY, getRandom);
  const splitStep = getRandom(STEP_COUNT);

  for (const step of range(STEP_COUNT)) {
    if (step === splitStep) {
      books = books.splitYear('Acme Books 2', '2026-12-01');
      sync.tally.companies.push(books);
      await sync.chooseBooks(books);
      editBooks = createRandomEditor(books, TODAY, getRandom);
    }
    range(1 + getRandom(4)).forEach(editBooks);

    const termination = new AbortController();
    const faults = [
      () => termination.abort(),
      () => (books.isOpen = false),
      () => sync.replies.push(...Array(4).fill(getRandom(2) ? 'disconnect' : 'lost-response')),
      editBooks,
    ];
    sync.tally.onRequest = () => faults[getRandom(40)]?.();
    await sync.runCycle(termination.signal).catch((error) => {
      if (!termination.signal.aborted) expect(error).toBeInstanceOf(ConnectorError);
    });

    sync.tally.onRequest = () => undefined;
    sync.replies.length = 0;
    books.isOpen = true;
    if (termination.signal.aborted || getRandom(5) === 0) sync.restartConnector();
  }
  await sync.runCycle();

  expect(sync.store.getBalances()).toEqual(getExpectedBalances(books, TODAY));
});
