import '@/locales/i18n';

import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ui/ToastHost';
import { useColors, useIsDarkTheme } from '@/hooks/use-theme';

import { AppLock } from './AppLock';
import { useStartup } from './use-startup';
import { UserScopeProvider } from './UserScopeProvider';

void preventAutoHideAsync();

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const isReady = useStartup();
  const isDark = useIsDarkTheme();
  const { background } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <AppLock>
            <UserScopeProvider>{children}</UserScopeProvider>
            <ToastHost />
          </AppLock>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
