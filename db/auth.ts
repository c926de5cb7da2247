import { create } from 'zustand';

import type { Services } from '@/services/services';

import { callOnline } from './commands';

/** Kept in memory and not in the route, so that the address stays out of the browser's history. */
export const usePendingSignIn = create<{ identifier: string | null }>(() => ({ identifier: null }));

export async function requestSignInCode({ server }: Services, identifier: string): Promise<void> {
  await callOnline(server, 'requestCode', identifier.includes('@') ? { email: identifier } : { phone: identifier });
  usePendingSignIn.setState({ identifier });
}

export async function signInWithCode(
  { server, authenticator }: Services,
  identifier: string,
  code: string,
): Promise<void> {
  const { token } = await callOnline(server, 'verifyCode', { identifier, code });
  await authenticator.signIn(token);
}
