import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { openUserScope } from '@/db/open-user-scope';
import { UserScopeContext, type UserScope } from '@/db/user-scope';
import { useServices } from '@/services/services';
import { useSession } from '@/store/session';

import { BackgroundWork } from './BackgroundWork';

/** Provides the signed-in user's scope, or null while there is none or it is being restored. */
export function UserScopeProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const userId = useSession((session) => session.userId);
  const [result, setResult] = useState<UserScope | Error | null>(null);

  useEffect(() => {
    if (!userId) return;
    let isCurrent = true;
    void openUserScope(services, userId)
      .catch((cause: unknown) => new Error('the device storage of the signed-in user cannot be opened', { cause }))
      .then((opened) => isCurrent && setResult(opened));
    return () => {
      isCurrent = false;
      setResult(null);
    };
  }, [services, userId]);

  if (result instanceof Error) throw result;
  const scope = result?.userId === userId ? result : null;
  return (
    <UserScopeContext value={scope}>
      {scope && <BackgroundWork />}
      {children}
    </UserScopeContext>
  );
}
