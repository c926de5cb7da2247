import { notificationKindSchema, PUSH_TEXTS, type Language, type PushDevice } from '@chukta/core';
import { noop } from 'es-toolkit';
import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/db/data-source';

export const IS_PUSH_SUPPORTED = Platform.OS !== 'web';
export const PUSH_PLATFORM: PushDevice['platform'] = Platform.OS === 'ios' ? 'ios' : 'android';

/** Only the phone's settings can change `denied`. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

/** The `require` behind the platform check keeps the package out of the web bundle. */
function loadNotifications(): typeof Notifications {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  if (Platform.OS !== 'web') return require('expo-notifications') as typeof Notifications;
  throw new Error('expo-notifications is not available when Platform.OS is web');
}

function toPushPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export async function getPushPermission(): Promise<PushPermission> {
  return toPushPermission(await loadNotifications().getPermissionsAsync());
}

export async function requestPushPermission(): Promise<PushPermission> {
  return toPushPermission(
    await loadNotifications().requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

/** Makes a message show while the app is open too, and gives each kind an Android channel named in `language`. */
export async function configurePresentation(language: Language): Promise<void> {
  const { AndroidImportance, setNotificationChannelAsync, setNotificationHandler } = loadNotifications();
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
  });
  if (Platform.OS !== 'android') return;
  for (const kind of notificationKindSchema.options) {
    await setNotificationChannelAsync(kind, {
      name: PUSH_TEXTS[kind][language].title,
      importance: AndroidImportance.DEFAULT,
    });
  }
}

/** Reports the phone's token and each later one, possibly more than once. Without a connection it may report none. */
export function watchPushToken(listener: (token: string) => void): Unsubscribe {
  const subscription = loadNotifications().addPushTokenListener(({ data }) => listener(String(data)));
  // A phone without Google Play services has no token. It still has the list in the app.
  loadNotifications()
    .getDevicePushTokenAsync()
    .then(({ data }) => listener(String(data)), noop);
  return () => subscription.remove();
}

/** Removes the app's delivered messages and invalidates the phone's token. On Android that needs a connection. */
export async function releasePushToken(): Promise<void> {
  await loadNotifications().dismissAllNotificationsAsync();
  await loadNotifications().unregisterForNotificationsAsync();
}

/** Reports the data of each tapped message, starting with the last one unless `clearLastTap` has been called since. */
export function watchTaps(listener: (data: unknown) => void): Unsubscribe {
  const lastResponse = loadNotifications().getLastNotificationResponse();
  if (lastResponse) listener(lastResponse.notification.request.content.data);
  const subscription = loadNotifications().addNotificationResponseReceivedListener(({ notification }) =>
    listener(notification.request.content.data),
  );
  return () => subscription.remove();
}

export function clearLastTap(): void {
  loadNotifications().clearLastNotificationResponse();
}
