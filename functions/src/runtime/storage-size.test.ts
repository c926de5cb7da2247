import { expect, it } from 'vitest';

import { getWriteSize } from './storage-size';

// Firestore's documentation gives 44 bytes for this name, and 109 for an index entry on `done`.
const TASK_PATH = 'users/jeff/tasks/my_task_id';

it('adds an ascending and a descending entry to a new document', () => {
  expect(getWriteSize(TASK_PATH, null, { done: false })).toBe(44 + 6 + 32 + 2 * 109);
});

it('counts a deletion as much as a creation', () => {
  expect(getWriteSize(TASK_PATH, { done: false }, null)).toBe(300);
});

it('counts the old and the new entries of a changed field, and none of the others', () => {
  const task = { type: 'Personal', done: false, priority: 1, description: 'Learn Cloud Firestore' };

  expect(getWriteSize(TASK_PATH, task, { ...task, done: true })).toBe(147 + 4 * 109);
});

it('counts an entry for each element of an array', () => {
  const growth =
    getWriteSize(TASK_PATH, null, { done: [true, false] }) - getWriteSize(TASK_PATH, null, { done: [true] });

  expect(growth).toBe(109 + 3);
});

it('counts no entry in a collection that firestore.indexes.json exempts', () => {
  expect(getWriteSize('companies/c/singletons/summary', null, { totals: { count: 1 } })).toBe(132);
});

it('counts the composite indexes of firestore.indexes.json', () => {
  const path = 'companies/c/allocations/a';
  const growth =
    getWriteSize(path, null, { date: 'd', paymentId: 'p' }) - getWriteSize(path, null, { date: 'd', unindexed: 'p' });

  expect(growth).toBe(42 + 28 + 4 + 32);
});
