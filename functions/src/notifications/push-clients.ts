import { ApnsClient, Host } from 'apns2';
import type { App } from 'firebase-admin/app';
import { getMessaging, type Messaging } from 'firebase-admin/messaging';

import type { Config } from '../runtime/config';

export interface PushClients {
  fcm: Pick<Messaging, 'send'>;
  /** Undefined when the deployment has no APNs key. */
  apns: Pick<ApnsClient, 'send'> | undefined;
}

/** Returns the clients that reach Google and Apple. Only the production entry point calls it. */
export function createPushClients(app: App, { apns }: Config): PushClients {
  return {
    fcm: getMessaging(app),
    apns:
      apns &&
      new ApnsClient({
        team: apns.teamId,
        keyId: apns.keyId,
        signingKey: apns.privateKey,
        defaultTopic: apns.bundleId,
        host: Host[apns.environment],
        // A function instance gets no CPU between calls, so it cannot keep a connection alive.
        keepAlive: false,
      }),
  };
}
