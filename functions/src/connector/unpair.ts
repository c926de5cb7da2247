import { getSingletonPath } from '@chukta/core';

import { lockCompany } from '../companies/company-state';
import { defineCompanyCallable } from '../runtime/callable';
import type { Database } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import type { JsonRequest } from '../runtime/transport';
import { authenticateDevice, getCredentialsPath, getDeviceTokenPath } from './credentials';
import { deleteDeadline } from './mark-stale-connectors';

/** The Owner ends the pairing in the app. */
export const unpairConnector = defineCompanyCallable(
  'unpairConnector',
  'administer',
  async ({ companyId }, context) => {
    await endPairing(context.database, companyId);
    return {};
  },
);

/** The device ends its own pairing. */
export async function unpairDevice({ bearerToken }: JsonRequest, { database }: Dependencies): Promise<object> {
  await endPairing(database, await authenticateDevice(database, bearerToken));
  return {};
}

function endPairing(database: Database, companyId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await lockCompany(transaction, companyId);
    const credentials = await transaction.getDocument(getCredentialsPath(companyId));
    const connector = await transaction.getDocument(getSingletonPath(companyId, 'connector'));
    if (!credentials?.deviceTokenHash) return;

    // An unfinished sync can lack payments. Without `lastSyncAt`, reminders to synced customers stay on hold.
    const lastSyncAt = connector?.isSyncing ? null : (connector?.lastSyncAt ?? null);
    deleteDeadline(transaction, companyId);
    transaction.deleteDocument(getDeviceTokenPath(credentials.deviceTokenHash));
    transaction.updateDocument(getCredentialsPath(companyId), { deviceTokenHash: null });
    transaction.updateDocument(getSingletonPath(companyId, 'connector'), {
      status: lastSyncAt ? 'Stale' : 'Never',
      lastSyncAt,
      deviceName: null,
      pairedAt: null,
      lastError: null,
      isSyncing: false,
    });
  });
}
