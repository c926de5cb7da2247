import type { PushPermission } from '@/services/notifications';

type Listener = (event: object) => void;

const tapListeners = new Set<Listener>();
const tokenListeners = new Set<Listener>();
let permission: PushPermission;
let token: string;
let lastResponse: object | null;

/** The permission starts as denied, so that the app makes no offer in the tests of other features. */
export function resetNotifications() {
  permission = 'denied';
  token = 'first-token';
  lastResponse = null;
  unregisterForNotificationsAsync.mockClear();
}

export function setPermission(value: PushPermission) {
  permission = value;
}

export function replaceToken(value: string) {
  token = value;
  for (const listener of tokenListeners) listener({ data: token });
}

export function tapNotification(data: object) {
  lastResponse = { notification: { request: { content: { data } } } };
  for (const listener of tapListeners) listener(lastResponse);
}

function addListener(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

// The rest is the part of expo-notifications that the app uses.

export const AndroidImportance = { DEFAULT: 5 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();
export const addPushTokenListener = (listener: Listener) => addListener(tokenListeners, listener);
export const addNotificationResponseReceivedListener = (listener: Listener) => addListener(tapListeners, listener);
export const getDevicePushTokenAsync = async () => ({ data: token });
export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export async function getPermissionsAsync() {
  return { granted: permission === 'granted', canAskAgain: permission !== 'denied' };
}

/** The user accepts the system's prompt. */
export function requestPermissionsAsync() {
  if (permission === 'requestable') permission = 'granted';
  return getPermissionsAsync();
}
