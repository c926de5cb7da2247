import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/**
 * Returns the ref for a screen's outer view. In a browser, the keyboard's focus moves to the `main` part of the screen
 * in front, and cannot reach the screens that stay mounted behind it.
 */
export function useScreenFocus(): RefObject<View | null> {
  const isFocused = useIsFocused();
  const screenRef = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const screen = screenRef.current as unknown as HTMLElement;
    screen.inert = !isFocused;
    if (isFocused && !screen.contains(document.activeElement)) screen.querySelector('main')?.focus();
  }, [isFocused]);

  return screenRef;
}
