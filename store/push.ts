import type { NotificationKind } from '@chukta/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PushPermission } from '@/services/notifications';

interface PushSettings {
  /** Set from the phone's first registration until its token has been released after a sign-out. */
  deviceId: string | null;
  mutedKinds: NotificationKind[];
  /** Whether the app has offered to turn notifications on. It does so once. */
  hasOffered: boolean;
}

export const usePushSettings = create<PushSettings>()(
  persist((): PushSettings => ({ deviceId: null, mutedKinds: [], hasOffered: false }), {
    name: 'chukta/push',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Null until the phone has answered, and always on the web. */
export const usePushPermission = create<{ permission: PushPermission | null }>(() => ({ permission: null }));
