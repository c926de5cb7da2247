import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import { reportError } from '@/services/crash-reports';
import { authenticateOwner, IS_APP_LOCK_SUPPORTED, setAppSwitcherPrivacy } from '@/services/device-lock';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';

/** With the app lock on, locks on start and on leaving for the background, and asks to unlock on return. */
export function useAppLock(): { isLocked: boolean; requestUnlock: () => void } {
  const { t } = useTranslation();
  const isSignedIn = useSession((session) => session.userId !== null);
  const isEnabled =
    usePreferences((preferences) => preferences.isAppLockEnabled) && isSignedIn && IS_APP_LOCK_SUPPORTED;
  const [isLocked, setIsLocked] = useState(isEnabled);
  // The system's prompt itself moves the app out of the foreground, which must not lock or prompt again.
  const isPromptOpenRef = useRef(false);
  const isPromptDueRef = useRef(isEnabled);

  function requestUnlock(): void {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    isPromptDueRef.current = false;
    authenticateOwner(t('shell.unlockPrompt'))
      .then((isOwner) => setIsLocked(!isOwner), reportError)
      .finally(() => (isPromptOpenRef.current = false));
  }

  const handleAppState = useEffectEvent((state: string) => {
    if (state === 'active' && isPromptDueRef.current) requestUnlock();
    if (state !== 'background' || isPromptOpenRef.current) return;
    isPromptDueRef.current = true;
    // The keyboard would stay above the lock screen.
    Keyboard.dismiss();
    setIsLocked(true);
  });
  const promptOnStart = useEffectEvent(() => isPromptDueRef.current && requestUnlock());

  useEffect(() => {
    if (!isEnabled) return;
    promptOnStart();
    setAppSwitcherPrivacy(true).catch(reportError);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => {
      subscription.remove();
      setAppSwitcherPrivacy(false).catch(reportError);
    };
  }, [isEnabled]);

  return { isLocked: isLocked && isEnabled, requestUnlock };
}
