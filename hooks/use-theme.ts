import { memoize } from 'es-toolkit';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';
import { usePreferences } from '@/store/preferences';

export function useIsDarkTheme(): boolean {
  const systemScheme = useColorScheme();
  const theme = usePreferences((preferences) => preferences.theme);
  return (theme === 'system' ? systemScheme : theme) === 'dark';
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
