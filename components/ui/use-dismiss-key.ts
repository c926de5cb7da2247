import { pull } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Only the last one acts, as with `BackHandler`, so that one key closes one of several nested sheets. */
const escapeListeners: ((event: KeyboardEvent) => void)[] = [];

function watchEscapeKey(onEscape: () => void): () => void {
  function handleKey({ key }: KeyboardEvent): void {
    if (key === 'Escape' && escapeListeners.at(-1) === handleKey) onEscape();
  }
  escapeListeners.push(handleKey);
  window.addEventListener('keydown', handleKey, { capture: true });

  return () => {
    pull(escapeListeners, [handleKey]);
    window.removeEventListener('keydown', handleKey, { capture: true });
  };
}

/** Calls `onDismiss` on Android's back button, and on the Escape key in a browser. */
export function useDismissKey(onDismiss: () => void, isEnabled = true): void {
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isEnabled) return undefined;
    if (Platform.OS === 'web') return watchEscapeKey(() => handleDismiss());

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
