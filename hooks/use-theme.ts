import { memoize } from 'es-toolkit';
import { useEffect } from 'react';
import { Appearance, Platform, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';
import { usePreferences } from '@/store/preferences';

// With `useColorScheme`, each component in a browser keeps its own copy, and some miss a change that others see.
const useSystemTheme = create<{ isDark: boolean }>((setState) => {
  Appearance.addChangeListener(({ colorScheme }) => setState({ isDark: colorScheme === 'dark' }));
  return { isDark: Appearance.getColorScheme() === 'dark' };
});

export function useIsDarkTheme(): boolean {
  const systemTheme = useSystemTheme();
  const theme = usePreferences((preferences) => preferences.theme);
  return theme === 'system' ? systemTheme.isDark : theme === 'dark';
}

/** Makes what the phone draws itself, such as the keyboard and the date picker, follow the chosen theme. */
export function useNativeTheme(): void {
  const theme = usePreferences((preferences) => preferences.theme);
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives a style sheet for the present theme. Each theme's sheet is built once. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(buildStyles: (colors: Colors) => T): () => T {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
