import { DomainError } from '@chukta/core';

import type { Observer, Unsubscribe } from '@/db/data-source';

/** A cached snapshot that the server confirms sooner, as after a reconnection, is no failure. */
const CONFIRMATION_TIMEOUT_MS = 5000;

interface Update<T> {
  data: T;
  /** True when the Firestore client answered from its memory. It also does so when it loses the server. */
  isCached: boolean;
  isEmpty: boolean;
}

/** Passes only the server's data to `observer`, and reports `unavailable` when the client is left with its cache. */
export function watchServerData<T>(
  observer: Observer<T>,
  subscribe: (onUpdate: (update: Update<T>) => void) => Unsubscribe,
): Unsubscribe {
  let hasServerAnswered = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const reportOffline = (): void => observer.onError(new DomainError('unavailable', 'the Firestore client is offline'));

  const unsubscribe = subscribe(({ data, isCached, isEmpty }) => {
    clearTimeout(timer);
    if (!isCached) {
      hasServerAnswered = true;
      observer.onData(data);
    } else if (isEmpty && !hasServerAnswered) {
      // A listener starts with an empty cached snapshot only when the client is already offline.
      reportOffline();
    } else {
      timer = setTimeout(reportOffline, CONFIRMATION_TIMEOUT_MS);
    }
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
