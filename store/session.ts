import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { clearDemo } from './demo';

interface Session {
  /** A copy of Firebase Auth's user, which a cold start can read without waiting for a request. */
  userId: string | null;
  activeCompanyId: string | null;
}

export const useSession = create<Session>()(
  persist((): Session => ({ userId: null, activeCompanyId: null }), {
    name: 'chukta/session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setSessionUser(userId: string | null): void {
  if (userId === useSession.getState().userId) return;
  useSession.setState({ userId, activeCompanyId: null });
  clearDemo();
}

export function selectCompany(companyId: string): void {
  useSession.setState({ activeCompanyId: companyId });
}
