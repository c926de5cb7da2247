import { noop, retry } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { savePushDevice } from '@/db/device';
import { useUserScope } from '@/db/user-scope';
import { useIsOnline } from '@/hooks/use-is-online';
import { reportError } from '@/services/crash-reports';
import { configurePresentation, PUSH_PLATFORM, watchPushToken } from '@/services/notifications';
import { useLanguage } from '@/store/language';
import { usePushPermission, usePushSettings } from '@/store/push';

const RETRY_DELAY_MS = 60_000;

/** Keeps the user's device document equal to this phone's token, language and choices, once push is permitted. */
export function useDeviceRegistration(): void {
  const scope = useUserScope();
  const language = useLanguage();
  const mutedKinds = usePushSettings((settings) => settings.mutedKinds);
  const { permission } = usePushPermission();
  const canRegister = useIsOnline() && permission === 'granted';
  const [token, setToken] = useState<string | null>(null);

  useEffect(() => {
    configurePresentation(language).catch(reportError);
  }, [language]);

  useEffect(() => (canRegister ? watchPushToken(setToken) : undefined), [canRegister]);

  useEffect(() => {
    if (!canRegister || !token) return;
    const controller = new AbortController();
    const fields = { platform: PUSH_PLATFORM, token, language, mutedKinds };
    // `retry` rejects only once it has been aborted.
    retry(() => savePushDevice(scope, fields), { delay: RETRY_DELAY_MS, signal: controller.signal }).catch(noop);
    return () => controller.abort();
  }, [scope, canRegister, token, language, mutedKinds]);
}
