import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onDismiss` on Android's back button, and on the Escape key in a browser. */
export function useDismissKey(onDismiss: () => void): void {
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (Platform.OS === 'web') {
      const controller = new AbortController();
      window.addEventListener('keydown', ({ key }) => key === 'Escape' && handleDismiss(), {
        signal: controller.signal,
        capture: true,
      });
      return () => controller.abort();
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleDismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
