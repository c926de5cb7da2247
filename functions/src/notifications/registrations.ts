import { getPushDevicePath, type PushDevice } from '@chukta/core';
import { sortBy } from 'es-toolkit';

import type { Database } from '../runtime/database';

/** Leaves `token` to its latest registration, so that a phone gets only the messages of the user who signed in last. */
export async function deleteEarlierRegistrations(database: Database, token: string): Promise<void> {
  const entries = await database.listGroupDocuments<PushDevice>({ path: 'devices', filters: [['token', '==', token]] });
  const devices = entries.map(({ document }) => document);
  for (const device of sortBy(devices, ['registeredAt']).slice(0, -1)) await deleteRegistration(database, device);
}

/** Deletes `device`, unless its phone has registered again since it was read. */
export function deleteRegistration(database: Database, device: PushDevice): Promise<void> {
  const path = getPushDevicePath(device);
  return database.runTransaction(async (transaction) => {
    const stored = await transaction.getDocument(path);
    if (stored?.registeredAt === device.registeredAt) transaction.deleteDocument(path);
  });
}
