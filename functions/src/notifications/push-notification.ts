import {
  createTeamQuery,
  getCompanyPath,
  getNotificationPath,
  getPushDevicesPath,
  getPushKey,
  getSingletonPath,
  listPushedKinds,
  type CompanyNotification,
  type DocumentPath,
  type PushDevice,
} from '@chukta/core';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { compact, withTimeout } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';

import type { Reader } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { getExpiry, type Expiring } from '../runtime/expiry';
import { NOTIFICATION_RETENTION_DAYS } from './add-notification';
import { deleteRegistration } from './registrations';
import { isUnregisteredError, sendPush } from './send-push';

/** Pushes a notification to the members' phones, at most once. A failure for one phone affects no other. */
export async function pushNotification(
  dependencies: Dependencies,
  companyId: string,
  notificationId: string,
): Promise<void> {
  const notification = await dependencies.database.getDocument(getNotificationPath(companyId, notificationId));
  if (!notification) return;

  const devices = await listRecipientDevices(dependencies.database, notification);
  if (devices.length === 0 || !(await claimPush(dependencies, notification))) return;
  await Promise.all(devices.map((device) => pushToDevice(dependencies, device, notification)));
}

async function listRecipientDevices(reader: Reader, { companyId, event }: CompanyNotification): Promise<PushDevice[]> {
  const memberships = await reader.listDocuments(createTeamQuery(companyId));
  // An open invitation has no `userId`.
  const userIds = compact(
    memberships.filter(({ role }) => listPushedKinds(role).includes(event.kind)).map(({ userId }) => userId),
  );
  const deviceLists = await Promise.all(
    userIds.map((userId) => reader.listDocuments({ path: getPushDevicesPath(userId) })),
  );
  return deviceLists.flat().filter(({ mutedKinds }) => !mutedKinds.includes(event.kind));
}

function getPushReceiptPath(notification: CompanyNotification): DocumentPath<Expiring> {
  return `${getCompanyPath(notification.companyId)}/pushReceipts/${getPushKey(notification)}`;
}

/** Returns true to the first caller for each push key, unless the company is being deleted and so has no summary. */
function claimPush({ database, getNow }: Dependencies, notification: CompanyNotification): Promise<boolean> {
  const receiptPath = getPushReceiptPath(notification);
  return database.runTransaction(async (transaction) => {
    const summary = await transaction.getDocument(getSingletonPath(notification.companyId, 'summary'));
    if (!summary || (await transaction.getDocument(receiptPath))) return false;
    transaction.setDocument(receiptPath, getExpiry(getNow(), NOTIFICATION_RETENTION_DAYS));
    return true;
  });
}

async function pushToDevice(
  { config, database, pushClients }: Dependencies,
  device: PushDevice,
  notification: CompanyNotification,
): Promise<void> {
  try {
    await withTimeout(
      () => sendPush(pushClients, device, notification),
      secondsToMilliseconds(config.providerTimeoutSeconds),
    );
  } catch (error) {
    if (isUnregisteredError(error)) await deleteRegistration(database, device);
    else warn('A push message was not delivered.', { platform: device.platform, cause: String(error) });
  }
}
