import { getNotificationTarget, PUSH_TEXTS, type CompanyNotification, type PushDevice } from '@chukta/core';
import { ApnsError, Notification as ApnsNotification, Errors as ApnsReasons } from 'apns2';
import type { Message as FcmMessage } from 'firebase-admin/messaging';

import type { PushClients } from './push-clients';

/** Throws the provider's error unless the message was accepted. */
export async function sendPush(
  { fcm, apns }: PushClients,
  device: PushDevice,
  notification: CompanyNotification,
): Promise<void> {
  if (device.platform === 'android') await fcm.send(buildFcmMessage(device, notification));
  else if (apns) await apns.send(buildApnsNotification(device, notification));
  else throw new Error('CHUKTA_CONFIG has no apns, which platform ios requires');
}

export function isUnregisteredError(error: unknown): boolean {
  if (error instanceof ApnsError) return error.reason === ApnsReasons.unregistered;
  return error instanceof Error && 'code' in error && error.code === 'messaging/registration-token-not-registered';
}

/** The app creates one Android channel for each kind, with the kind as its ID. */
function buildFcmMessage({ token, language }: PushDevice, notification: CompanyNotification): FcmMessage {
  const { kind } = notification.event;
  return {
    token,
    notification: PUSH_TEXTS[kind][language],
    data: getNotificationTarget(notification),
    android: { priority: 'high', notification: { channelId: kind } },
  };
}

/** On iOS, expo-notifications reads a remote notification's data from the payload's `body` key. */
function buildApnsNotification({ token, language }: PushDevice, notification: CompanyNotification): ApnsNotification {
  const { kind } = notification.event;
  return new ApnsNotification(token, {
    alert: PUSH_TEXTS[kind][language],
    data: { body: getNotificationTarget(notification) },
    sound: 'default',
    threadId: kind,
  });
}
