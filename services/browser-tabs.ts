import { noop } from 'es-toolkit';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/db/data-source';

/** Reports each AsyncStorage key that another browser tab writes or deletes. A phone has no other tab. */
export function watchStorageKeys(listener: (key: string) => void): Unsubscribe {
  if (Platform.OS !== 'web') return noop;

  const controller = new AbortController();
  window.addEventListener('storage', ({ key }) => key !== null && listener(key), { signal: controller.signal });
  return () => controller.abort();
}

/** Runs `task` once no other browser tab holds the lock `lockName`. */
export async function runWithTabLock(lockName: string, task: () => Promise<void>): Promise<void> {
  await (Platform.OS === 'web' ? navigator.locks.request(lockName, task) : task());
}
