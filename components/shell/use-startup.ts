import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePushTokenRelease } from '@/components/notifications/use-push-token-release';
import { deleteUserCache } from '@/db/open-user-scope';
import { useNativeTheme } from '@/hooks/use-theme';
import { reportError } from '@/services/crash-reports';
import { useServices } from '@/services/services';
import { deleteSharedFiles } from '@/services/share-file';
import { useDemo } from '@/store/demo';
import { usePreferences } from '@/store/preferences';
import { usePushSettings } from '@/store/push';
import { setSessionUser, useSession } from '@/store/session';

import { usePreferredLanguage } from './use-preferred-language';

const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Feather.font };

/** The server can end a session too. The outbox and its key then stay, so that unsent items outlast a new sign-in. */
function handleUserChange(userId: string | null): void {
  const previousUserId = useSession.getState().userId;
  setSessionUser(userId);
  if (previousUserId !== null && previousUserId !== userId) {
    deleteUserCache(previousUserId).then(deleteSharedFiles).catch(reportError);
  }
}

/** Loads the fonts, session and language, and starts the app-wide listeners. Returns true once screens can render. */
export function useStartup(): boolean {
  const { authenticator, watchConnection } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isDemo = useDemo((demo) => demo.isOpen);
  const [isRestored, setIsRestored] = useState(false);
  const isLanguageReady = usePreferredLanguage(isRestored);

  useEffect(() => {
    void Promise.allSettled([
      useSession.persist.rehydrate(),
      usePreferences.persist.rehydrate(),
      usePushSettings.persist.rehydrate(),
    ]).then(() => setIsRestored(true));
  }, []);
  useEffect(() => (isRestored ? authenticator.watchUserId(handleUserChange) : undefined), [authenticator, isRestored]);
  useEffect(
    () => watchConnection((isOnline) => onlineManager.setOnline(isOnline || isDemo)),
    [watchConnection, isDemo],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
  usePushTokenRelease(isRestored);
  useNativeTheme();

  return isRestored && isLanguageReady && (areFontsLoaded || fontError !== null);
}
