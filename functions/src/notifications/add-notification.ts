import { getNotificationPath, type NotificationEvent } from '@chukta/core';

import type { Transaction } from '../runtime/database';
import { getExpiry } from '../runtime/expiry';
import { createHashedId } from '../runtime/hashing';

export const NOTIFICATION_RETENTION_DAYS = 30;

interface NewNotification {
  companyId: string;
  /** Identifies the occurrence among those of its kind. Adding the same one again sends no second push message. */
  key: string;
  event: NotificationEvent;
}

/** Stores a notification, which the trigger on its document pushes. It only writes; the caller holds the company's lock. */
export function addNotification(transaction: Transaction, { companyId, key, event }: NewNotification, now: Date): void {
  const id = createHashedId(`${event.kind}/${key}`);
  transaction.setDocument(getNotificationPath(companyId, id), {
    id,
    companyId,
    createdAt: now.toISOString(),
    event,
    ...getExpiry(now, NOTIFICATION_RETENTION_DAYS),
  });
}
