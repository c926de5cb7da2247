import type { PushText } from '@chukta/core';
import { ApnsError, Errors, type Notification } from 'apns2';
import type { TokenMessage } from 'firebase-admin/messaging';

import type { PushClients } from '@/functions/src/notifications/push-clients';

import type { ReceivedMessage } from './received-message';

/** Both providers refuse these tokens. */
export const TEST_TOKENS = { unregistered: 'unregistered-token', unavailable: 'unavailable-token' };

const FCM_ERROR_CODES = {
  [TEST_TOKENS.unregistered]: 'messaging/registration-token-not-registered',
  [TEST_TOKENS.unavailable]: 'messaging/server-unavailable',
};

const APNS_REFUSALS = {
  [TEST_TOKENS.unregistered]: { statusCode: 410, reason: Errors.unregistered },
  [TEST_TOKENS.unavailable]: { statusCode: 503, reason: Errors.serviceUnavailable },
};

/**
 * Stands in for the FCM and APNs clients, by their types and documented errors. It opens no connection.
 * A message's `fields` are the data that expo-notifications would hand to the app.
 */
export function createPushFake(onMessage: (message: ReceivedMessage) => unknown): PushClients {
  async function sendFcmMessage({ token, notification, data }: TokenMessage) {
    const code = FCM_ERROR_CODES[token];
    if (code) throw Object.assign(new Error(code), { code });

    const { title, body } = notification as PushText;
    await onMessage({ channel: 'Push', to: token, subject: title, text: body, fields: data });
    return 'projects/demo/messages/1';
  }

  async function sendApnsNotification(notification: Notification) {
    const refusal = APNS_REFUSALS[notification.deviceToken];
    if (refusal) throw new ApnsError({ ...refusal, notification, response: { reason: refusal.reason, timestamp: 0 } });

    const payload = notification.buildApnsOptions();
    const { title, body } = payload.aps.alert as PushText;
    const fields = payload.body as Record<string, string>;
    await onMessage({ channel: 'Push', to: notification.deviceToken, subject: title, text: body, fields });
    return notification;
  }

  return { fcm: { send: sendFcmMessage }, apns: { send: sendApnsNotification } };
}
