import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/db/data-source';

export function watchConnection(listener: (isOnline: boolean) => void): Unsubscribe {
  // By default NetInfo polls a Google address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  if (Platform.OS !== 'web') return unsubscribe;

  // In Chromium NetInfo listens only to `navigator.connection`, which does not report every reconnection.
  const controller = new AbortController();
  for (const type of ['online', 'offline']) {
    window.addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
  }
  return () => {
    controller.abort();
    unsubscribe();
  };
}
