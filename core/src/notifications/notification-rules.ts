import { millisecondsInMinute } from 'date-fns/constants';

import { hasPermission, type Permission, type Role } from '../entities/membership';
import { notificationKindSchema, type CompanyNotification, type NotificationKind } from '../entities/notification';
import type { Reminder } from '../entities/reminder';

/** A push message goes to the members who can act on it. */
const PERMISSIONS_BY_KIND: Record<NotificationKind, Permission> = {
  PaymentReceived: 'read',
  ReminderFailed: 'collect',
  PromiseMissed: 'collect',
  ConnectorStale: 'administer',
  BankDetailChanged: 'administer',
};

/** One daily run can produce hundreds of these. */
const THROTTLED_KINDS: NotificationKind[] = ['ReminderFailed', 'PromiseMissed'];
const THROTTLE_INTERVAL_MS = 15 * millisecondsInMinute;

export function listPushedKinds(role: Role): NotificationKind[] {
  return notificationKindSchema.options.filter((kind) => hasPermission(role, PERMISSIONS_BY_KIND[kind]));
}

/** Of a company's notifications with the same key, only one is pushed. */
export function getPushKey({ id, createdAt, event }: CompanyNotification): string {
  if (!THROTTLED_KINDS.includes(event.kind)) return id;
  return `${event.kind}-${Math.floor(Date.parse(createdAt) / THROTTLE_INTERVAL_MS)}`;
}

/** A failure whose automatic retry is scheduled needs nothing from a user. If the retry fails, that is reported. */
export function shouldReportFailure(before: Reminder, after: Reminder): boolean {
  return before.status !== 'Failed' && after.status === 'Failed' && after.checkAt === null;
}
