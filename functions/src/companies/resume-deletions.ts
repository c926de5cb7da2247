import type { Dependencies } from '../runtime/dependencies';
import { DELETION_JOBS_PATH, finishDeletion } from './deletion-jobs';

const MAX_JOB_COUNT_PER_RUN = 20;

/** For the scheduler: finishes the deletions whose trigger crashed or never ran. One that fails stops no other. */
export async function resumeDeletions(dependencies: Dependencies): Promise<void> {
  const jobs = await dependencies.database.listDocuments({
    path: DELETION_JOBS_PATH,
    orderBy: [['createdAt', 'asc']],
    limit: MAX_JOB_COUNT_PER_RUN,
  });

  const errors: unknown[] = [];
  for (const { id } of jobs) await finishDeletion(dependencies, id).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} of ${jobs.length} deletion jobs failed`);
}
