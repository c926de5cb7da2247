import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reportError } from '@/services/crash-reports';
import { getPushPermission, requestPushPermission } from '@/services/notifications';
import { usePushPermission, usePushSettings } from '@/store/push';

/** Shows the system's prompt. */
export async function enablePush(): Promise<void> {
  usePushSettings.setState({ hasOffered: true });
  usePushPermission.setState({ permission: await requestPushPermission() });
}

function refreshPermission(): void {
  getPushPermission().then((permission) => usePushPermission.setState({ permission }), reportError);
}

/** Keeps `usePushPermission` current, also after a visit to the phone's settings. */
export function usePermissionRefresh(): void {
  useEffect(() => {
    refreshPermission();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refreshPermission());
    return () => subscription.remove();
  }, []);
}
