import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { releasePushToken } from '@/services/notifications';
import { usePushSettings } from '@/store/push';
import { useSession } from '@/store/session';

/**
 * Invalidates the token of a phone that is signed out. A session that ended offline, or that the server ended, has
 * left its device document behind. A failure is tried again when the connection changes and at the next start.
 */
export function usePushTokenRelease(isSessionRestored: boolean): void {
  const isSignedOut = useSession((session) => session.userId === null);
  const hasToken = usePushSettings((settings) => settings.deviceId !== null);
  const isOnline = useIsOnline();
  const shouldRelease = isSessionRestored && isSignedOut && hasToken;

  useEffect(() => {
    if (!shouldRelease) return;
    usePushSettings.setState({ mutedKinds: [] });
    releasePushToken().then(() => usePushSettings.setState({ deviceId: null }), noop);
  }, [shouldRelease, isOnline]);
}
