import { DomainError, getSignUpIdentifier, getUserPath, MEMBERSHIPS_PATH } from '@chukta/core';
import { difference } from 'es-toolkit';

import { deliverCode } from '../auth/deliver-code';
import { consumeCode } from '../auth/one-time-code';
import { startCompanyDeletions } from '../companies/delete-company';
import { createDeletionJob } from '../companies/deletion-jobs';
import { defineUserCallable } from '../runtime/callable';
import { getMembershipPathById } from '../team/invitations';
import { requireProfile } from './require-profile';

export const requestDeletionCode = defineUserCallable('requestDeletionCode', async (_request, context) => {
  const identifier = getSignUpIdentifier(await requireProfile(context.database, context.userId));
  await deliverCode(context, identifier, 'delete-account');
  return {};
});

export const deleteAccount = defineUserCallable('deleteAccount', async ({ code, ownedCompanyIds }, context) => {
  const { database, userId } = context;
  const now = context.getNow();
  await consumeCode(context, getSignUpIdentifier(await requireProfile(database, userId)), code, 'delete-account');

  await database.runTransaction(async (transaction) => {
    const memberships = await transaction.listDocuments({
      path: MEMBERSHIPS_PATH,
      filters: [['userId', '==', userId]],
    });
    const companyIds = memberships.filter(({ role }) => role === 'Owner').map(({ companyId }) => companyId);
    const unlistedIds = difference(companyIds, ownedCompanyIds);
    if (unlistedIds.length > 0) {
      throw new DomainError('owned-companies-changed', `ownedCompanyIds lacks ${unlistedIds.join(', ')}`);
    }

    await startCompanyDeletions(transaction, companyIds, now);
    for (const { id } of memberships) transaction.deleteDocument(getMembershipPathById(id));
    transaction.deleteDocument(getUserPath(userId));
    createDeletionJob(transaction, 'User', userId, now);
  });
  return {};
});
