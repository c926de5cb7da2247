import {
  canStartRun,
  getCollectionPath,
  getCompanyPath,
  getNextRunAt,
  type CalendarDate,
  type DocumentPath,
  type Instant,
} from '@chukta/core';
import { addMinutes } from 'date-fns/addMinutes';

import { reconcileCustomers } from '../accounts/reconcile-customers';
import { finishRedating } from '../accounts/redating';
import { markMissedPromises } from '../chasing/mark-missed-promises';
import { lockCompany, readCompanyState } from '../companies/company-state';
import { freezeClock, type Dependencies } from '../runtime/dependencies';
import { getExpiry, type Expiring } from '../runtime/expiry';
import { sendFollowups } from './send-followups';

/** Longer than a function's timeout, so that the first attempt has ended. */
const RESUME_DELAY_MINUTES = 10;
const RUN_RETENTION_DAYS = 30;

export interface DailyRun extends Expiring {
  companyId: string;
  date: CalendarDate;
  startedAt: Instant;
  /** When the scheduler takes over. Null once the run has finished. */
  resumeAt: Instant | null;
}

function getRunPath(companyId: string, date: CalendarDate): DocumentPath<DailyRun> {
  return `${getCompanyPath(companyId)}/dailyRuns/${date}`;
}

/** Creates today's run, whose trigger executes it, and moves `nextRunAt` on. A run missed until quiet hours is dropped. */
export function startDailyRun({ database, getNow }: Dependencies, companyId: string): Promise<void> {
  const now = getNow();
  return database.runTransaction(async (transaction) => {
    await lockCompany(transaction, companyId);
    const { settings, today } = await readCompanyState(transaction, companyId, now);
    const path = getRunPath(companyId, today);

    if (canStartRun(now, settings) && !(await transaction.getDocument(path))) {
      transaction.setDocument(path, {
        companyId,
        date: today,
        startedAt: now.toISOString(),
        resumeAt: addMinutes(now, RESUME_DELAY_MINUTES).toISOString(),
        ...getExpiry(now, RUN_RETENTION_DAYS),
      });
    }
    transaction.updateDocument(getCompanyPath(companyId), { nextRunAt: getNextRunAt(now, settings) });
  });
}

/** Executes a new run as of the instant at which it was started. */
export async function executeDailyRun(
  dependencies: Dependencies,
  companyId: string,
  date: CalendarDate,
): Promise<void> {
  const run = await dependencies.database.getDocument(getRunPath(companyId, date));
  if (run?.resumeAt) await finishDailyRun(freezeClock(dependencies, new Date(run.startedAt)), run);
}

/** A run that is resumed in quiet hours or on a later date sends nothing; the next run catches up. */
export async function finishDailyRun(dependencies: Dependencies, { companyId, date }: DailyRun): Promise<void> {
  const { database } = dependencies;
  const now = dependencies.getNow();
  const { settings, today } = await readCompanyState(database, companyId, now);
  await finishRedating(dependencies, companyId);
  await markMissedPromises(dependencies, companyId, today);
  if (today === date && canStartRun(now, settings)) await sendFollowups(dependencies, companyId);

  const outdatedScores = await database.listDocuments({
    path: getCollectionPath(companyId, 'customerScores'),
    filters: [['rescoreDate', '<=', today]],
  });
  await reconcileCustomers(
    dependencies,
    companyId,
    outdatedScores.map(({ customerId }) => customerId),
  );

  await database.runTransaction(async (transaction) => {
    await lockCompany(transaction, companyId);
    transaction.updateDocument(getRunPath(companyId, date), { resumeAt: null });
  });
}
