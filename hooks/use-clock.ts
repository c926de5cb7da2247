import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Returns `selectValue(now)`, checked every `intervalMs` and on return to the app. The component renders again only
 * when that value changes.
 */
export function useClock<T extends string | number | boolean>(selectValue: (now: Date) => T, intervalMs: number): T {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, intervalMs);
      const subscription = AppState.addEventListener('change', onChange);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(new Date()));
}

/** Returns the time until `deadlineMs` as `m:ss`, or null once it has passed. */
export function useCountdown(deadlineMs: number): string | null {
  const seconds = useClock((now) => Math.max(0, Math.ceil((deadlineMs - now.getTime()) / 1000)), 500);
  return seconds > 0 ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` : null;
}
