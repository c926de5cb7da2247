import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';

const EFFECTS = {
  selection: selectionAsync,
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  failure: (): Promise<void> => notificationAsync(NotificationFeedbackType.Error),
};

/** A device without a vibrator rejects the call, which needs no handling. */
export function playHaptic(effect: keyof typeof EFFECTS): void {
  if (Platform.OS !== 'web') EFFECTS[effect]().catch(noop);
}
