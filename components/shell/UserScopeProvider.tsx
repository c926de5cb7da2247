import { Fragment, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { openUserScope } from '@/db/open-user-scope';
import { UserScopeContext, type UserScope } from '@/db/user-scope';
import { useServices } from '@/services/services';
import { useDemo } from '@/store/demo';
import { useSession } from '@/store/session';

import { AccessWatcher } from './AccessWatcher';
import { BackgroundWork } from './BackgroundWork';

/**
 * Provides the signed-in user's scope, or null while there is none or it is being restored. An open demo takes its
 * position, and the user's background work pauses until the demo closes.
 */
export function UserScopeProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const userId = useSession((session) => session.userId);
  const demoScope = useDemo((demo) => demo.scope);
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
  const scope = demoScope ?? (result?.userId === userId ? result : null);
  return (
    <UserScopeContext value={scope}>
      {scope && (
        <Fragment key={scope.userId}>
          <BackgroundWork />
          {!scope.isDemo && <AccessWatcher />}
        </Fragment>
      )}
      {children}
    </UserScopeContext>
  );
}
