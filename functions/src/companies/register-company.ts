import {
  createEmptyTotals,
  DEFAULT_SETTINGS,
  EMPTY_ACTIVITY,
  getCompanyPath,
  getMembershipId,
  getMembershipPath,
  getNextRunAt,
  getSingletonPath,
  listDefaultFollowupDocuments,
  STORAGE_FORMAT_VERSION,
  UNPAIRED_CONNECTOR,
} from '@chukta/core';

import { requireProfile } from '../profile/require-profile';
import { defineUserCallable } from '../runtime/callable';
import { createHashedId } from '../runtime/hashing';

export const registerCompany = defineUserCallable('registerCompany', async (request, { database, getNow, userId }) => {
  // The ID follows from the request, so a retry finds the company that the first attempt created.
  const companyId = createHashedId(`${userId}/${request.requestId}`);
  const createdAt = getNow().toISOString();

  await database.runTransaction(async (transaction) => {
    if (await transaction.getDocument(getCompanyPath(companyId))) return;
    const user = await requireProfile(transaction, userId);
    const { timezone, messageLanguage } = request;
    const settings = { ...DEFAULT_SETTINGS, timezone, messageLanguage, replyTo: user.email };

    transaction.setDocument(getCompanyPath(companyId), {
      id: companyId,
      formatVersion: STORAGE_FORMAT_VERSION,
      ownerId: userId,
      name: request.name,
      taxId: request.taxId || null,
      baseCurrency: request.baseCurrency,
      createdAt,
      nextRunAt: getNextRunAt(getNow(), settings),
    });
    transaction.setDocument(getMembershipPath(companyId, userId), {
      id: getMembershipId(companyId, userId),
      companyId,
      userId,
      role: 'Owner',
      status: 'Active',
      invitedEmail: null,
      createdAt,
    });
    transaction.setDocument(getSingletonPath(companyId, 'settings'), settings);
    transaction.setDocument(getSingletonPath(companyId, 'summary'), { revision: 0, totals: createEmptyTotals() });
    transaction.setDocument(getSingletonPath(companyId, 'connector'), UNPAIRED_CONNECTOR);
    transaction.setDocument(getSingletonPath(companyId, 'rates'), { rates: [] });
    transaction.setDocument(getSingletonPath(companyId, 'activity'), EMPTY_ACTIVITY);
    for (const [path, document] of listDefaultFollowupDocuments(companyId, messageLanguage)) {
      transaction.setDocument(path, document);
    }
  });
  return { companyId };
});
