import { getSingletonPath } from '@chukta/core';
import { onSnapshot, type Firestore } from 'firebase/firestore';

import { createFirestoreSource } from './firestore-source';

jest.mock('firebase/firestore', () => ({ doc: jest.fn(), onSnapshot: jest.fn(() => jest.fn()) }));
jest.useFakeTimers();

function startListener() {
  const observer = { onData: jest.fn(), onError: jest.fn() };
  const source = createFirestoreSource({} as Firestore);
  const unsubscribe = source.watchDocument(getSingletonPath('company', 'summary'), observer);
  const { next } = (onSnapshot as jest.Mock).mock.lastCall[2];
  const emitSnapshot = (origin: 'server' | 'cache', data?: object) =>
    next({ metadata: { fromCache: origin === 'cache' }, exists: () => Boolean(data), data: () => data });
  return { ...observer, emitSnapshot, unsubscribe };
}

it('reports a listener that has lost the server for 5 seconds', () => {
  const { emitSnapshot, onError } = startListener();
  emitSnapshot('server', { revision: 1 });

  emitSnapshot('cache', { revision: 1 });
  jest.advanceTimersByTime(5000);

  expect(onError.mock.calls).toMatchObject([[{ reason: 'unavailable' }]]);
});

it.each([{ revision: 1 }, undefined])('ignores a brief reconnection while the document is %j', (data) => {
  const { emitSnapshot, onError } = startListener();
  emitSnapshot('server', data);

  emitSnapshot('cache', data);
  jest.advanceTimersByTime(4000);
  emitSnapshot('server', data);
  jest.runAllTimers();

  expect(onError).not.toHaveBeenCalled();
});

it('reports an empty cache at once, and not as a missing document', () => {
  const { emitSnapshot, onData, onError } = startListener();

  emitSnapshot('cache');

  expect(onError).toHaveBeenCalledTimes(1);
  expect(onData).not.toHaveBeenCalled();
});

it('reports nothing after it is unsubscribed', () => {
  const { emitSnapshot, onError, unsubscribe } = startListener();
  emitSnapshot('cache', { revision: 1 });

  unsubscribe();
  jest.runAllTimers();

  expect(onError).not.toHaveBeenCalled();
});
