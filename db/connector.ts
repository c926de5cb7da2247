import type { CallableResponse } from '@chukta/core';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAction, type Action } from '@/hooks/use-action';
import { useIsOnline } from '@/hooks/use-is-online';

import { callOnline } from './commands';
import { useCompany } from './company-scope';
import { useUserScope } from './user-scope';

export type PairingCode = CallableResponse<'pairConnector'>;

export function useUnpairConnector(): () => Promise<unknown> {
  const { server } = useUserScope();
  const { companyId } = useCompany();
  return () => callOnline(server, 'unpairConnector', { companyId });
}

/** Requests a code on mount, or on the first connection. The code is a secret, so it stays out of the cache. */
export function usePairingCode(): { code: PairingCode | null; regenerate: Action } {
  const { server } = useUserScope();
  const { companyId } = useCompany();
  const isOnline = useIsOnline();
  const [code, setCode] = useState<PairingCode | null>(null);

  const regenerate = useAction(async () => setCode(await callOnline(server, 'pairConnector', { companyId })), 'inline');
  const requestFirstCode = useEffectEvent(() => code ?? regenerate.start());
  useEffect(() => {
    if (isOnline) requestFirstCode();
  }, [isOnline]);

  return { code, regenerate };
}
