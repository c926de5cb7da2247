import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, MAX_TABLE_WIDTH, SHORT_SCREEN_HEIGHT, WIDE_LAYOUT_WIDTH } from '@/constants/theme';

/** A wide window has a sidebar in place of the tab bar, tables in place of cards, and dialogs in place of sheets. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

/** Returns undefined outside the tabs. */
export function useTabBarHeight(): number | undefined {
  return useContext(BottomTabBarHeightContext);
}

export function useIsTabScreen(): boolean {
  return useTabBarHeight() !== undefined;
}

/** Returns the style that centers a screen's header, body and footer in one column. */
export function useContentColumn(): ViewStyle {
  return { alignSelf: 'center', width: '100%', maxWidth: useIsTabScreen() ? MAX_TABLE_WIDTH : MAX_CONTENT_WIDTH };
}

/** A tab's list has the room to show each row on one line, in columns. */
export function useIsTableLayout(): boolean {
  const isWide = useIsWideLayout();
  return useIsTabScreen() && isWide;
}
