import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export const IS_APP_LOCK_SUPPORTED = Platform.OS !== 'web';

export async function hasScreenLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Asks for a face or a fingerprint, with the passcode as fallback. */
export async function authenticateOwner(promptMessage: string): Promise<boolean> {
  // Removing the screen lock takes the passcode, and afterwards there is nothing left to ask for.
  if (!(await hasScreenLock())) return true;
  const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
  return success;
}

/** Android hides an app in the switcher only through the flag that also blocks screenshots. */
export function setAppSwitcherPrivacy(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios')
    return isEnabled ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
  return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
