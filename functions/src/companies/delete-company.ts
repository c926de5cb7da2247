import { DomainError, getSingletonPath, matchesCompanyName, MEMBERSHIPS_PATH } from '@chukta/core';
import { compact } from 'es-toolkit';

import { getCredentialsPath, getDeviceTokenPath, getPairingCodePath } from '../connector/credentials';
import { defineCompanyCallable } from '../runtime/callable';
import type { Transaction } from '../runtime/database';
import { getMembershipPathById } from '../team/invitations';
import { lockCompany, readCompanyState } from './company-state';
import { createDeletionJob } from './deletion-jobs';

export const deleteCompany = defineCompanyCallable('deleteCompany', 'administer', async (request, context) => {
  const { companyId, typedName } = request;
  const now = context.getNow();

  const { company } = await readCompanyState(context.database, companyId, now);
  if (!matchesCompanyName(company, typedName)) {
    throw new DomainError('company-name-mismatch', `typedName is not the name of company ${companyId}`);
  }
  await context.database.runTransaction((transaction) => startCompanyDeletions(transaction, [companyId], now));
  return {};
});

/** Ends all access to the companies and leaves their data to a job each. It reads, so call it before any write. */
export async function startCompanyDeletions(transaction: Transaction, companyIds: string[], now: Date): Promise<void> {
  const accessPaths = await Promise.all(companyIds.map((companyId) => listAccessPaths(transaction, companyId)));

  for (const path of accessPaths.flat()) transaction.deleteDocument(path);
  for (const companyId of companyIds) createDeletionJob(transaction, 'Company', companyId, now);
}

/** A reader needs a membership, the connector its token, and every writer the summary. */
async function listAccessPaths(transaction: Transaction, companyId: string): Promise<string[]> {
  await lockCompany(transaction, companyId);
  const [memberships, credentials] = await Promise.all([
    transaction.listDocuments({ path: MEMBERSHIPS_PATH, filters: [['companyId', '==', companyId]] }),
    transaction.getDocument(getCredentialsPath(companyId)),
  ]);

  return compact([
    getSingletonPath(companyId, 'summary'),
    ...memberships.map(({ id }) => getMembershipPathById(id)),
    getCredentialsPath(companyId),
    credentials?.pairingCodeHash && getPairingCodePath(credentials.pairingCodeHash),
    credentials?.deviceTokenHash && getDeviceTokenPath(credentials.deviceTokenHash),
  ]);
}
