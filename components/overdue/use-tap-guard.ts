import { useRef } from 'react';
import type { PointerEvent } from 'react-native';

const MAX_TAP_DISTANCE = 10;

interface TapHandlers {
  onPointerDown: (event: PointerEvent) => void;
  onPointerUp: (event: PointerEvent) => void;
  onPress: () => void;
}

/** Returns handlers that call `onTap` unless the pointer moved sideways. A browser ends a mouse swipe with a click. */
export function useTapGuard(onTap: () => void): TapHandlers {
  const startXRef = useRef(0);
  const isSwipeRef = useRef(false);

  return {
    onPointerDown({ nativeEvent }) {
      startXRef.current = nativeEvent.pageX;
    },
    onPointerUp({ nativeEvent }) {
      isSwipeRef.current = Math.abs(nativeEvent.pageX - startXRef.current) > MAX_TAP_DISTANCE;
    },
    onPress() {
      if (!isSwipeRef.current) onTap();
      isSwipeRef.current = false;
    },
  };
}
