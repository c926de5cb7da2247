import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import type { Authenticator } from '../services';
import type { FirebaseClient } from './client';
import { throwDomainError } from './errors';

export function createAuthenticator({ auth }: FirebaseClient): Authenticator {
  return {
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwDomainError);
    },
    signOut: () => signOut(auth),
    watchUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
