import type { Language } from '@chukta/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

interface Preferences {
  theme: (typeof THEME_CHOICES)[number];
  /** Null follows the device. */
  language: Language | null;
  isAppLockEnabled: boolean;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', language: null, isAppLockEnabled: false }), {
    name: 'chukta/preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
