import { getCompanyPath, getUserPath, type CollectionPath, type DocumentPath, type Instant } from '@chukta/core';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

import type { Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';

/** Exists from the commit that ends access to a company or a user until the last of their data is gone. */
interface DeletionJob {
  /** The ID of the company or the user. */
  id: string;
  kind: 'Company' | 'User';
  createdAt: Instant;
}

export const DELETION_JOBS_PATH: CollectionPath<DeletionJob> = 'deletionJobs';

/** The collections outside `companies/{companyId}` whose documents belong to a company. */
const TOP_LEVEL_COMPANY_COLLECTIONS: CollectionPath<{ companyId: string }>[] = ['connectorDeadlines'];

function getJobPath(jobId: string): DocumentPath<DeletionJob> {
  return `${DELETION_JOBS_PATH}/${jobId}`;
}

export function createDeletionJob(transaction: Transaction, kind: DeletionJob['kind'], id: string, now: Date): void {
  transaction.setDocument(getJobPath(id), { id, kind, createdAt: now.toISOString() });
}

/** Each step is idempotent and the job is deleted last, so another run finishes one that crashed. */
export async function finishDeletion({ auth, database }: Dependencies, jobId: string): Promise<void> {
  const job = await database.getDocument(getJobPath(jobId));
  if (!job) return;

  if (job.kind === 'Company') {
    for (const path of TOP_LEVEL_COMPANY_COLLECTIONS) {
      await database.deleteDocuments({ path, filters: [['companyId', '==', job.id]] });
    }
    await database.deleteTree(getCompanyPath(job.id));
  } else {
    await database.deleteTree(getUserPath(job.id));
    await deleteAuthUser(auth, job.id);
  }
  await database.deleteTree(getJobPath(jobId));
}

async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
