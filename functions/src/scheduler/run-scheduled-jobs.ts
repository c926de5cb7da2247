import { COMPANIES_PATH, DomainError, type Customer, type Filter, type Reminder } from '@chukta/core';
import { chunk } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';

import { reconcileCustomers } from '../accounts/reconcile-customers';
import { finishRedating } from '../accounts/redating';
import { resumeDeletions } from '../companies/resume-deletions';
import { markStaleConnectors } from '../connector/mark-stale-connectors';
import { finishDailyRun, startDailyRun, type DailyRun } from '../followups/daily-run';
import { checkReminder } from '../reminders/check-reminder';
import type { Dependencies } from '../runtime/dependencies';

const CONCURRENT_TASK_COUNT = 10;

/** Does what is due. Each query returns only due documents, and a task that fails stays due for the next call. */
export async function runScheduledJobs(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  const instant = dependencies.getNow().toISOString();

  async function startDueRuns(): Promise<void> {
    const companies = await database.listDocuments({ path: COMPANIES_PATH, filters: [['nextRunAt', '<=', instant]] });
    await runTasks(companies, ({ id }) => startDailyRun(dependencies, id));
  }

  async function processGroup<T>(
    path: string,
    filters: Filter<T>[],
    processDocument: (entry: { companyId: string; document: T }) => Promise<void>,
  ): Promise<void> {
    await runTasks(await database.listGroupDocuments<T>({ path, filters }), processDocument);
  }

  const jobs = [
    startDueRuns,
    () => markStaleConnectors(dependencies),
    () =>
      processGroup<Reminder>('reminders', [['checkAt', '<=', instant]], ({ document }) =>
        checkReminder(dependencies, document),
      ),
    () =>
      processGroup<Customer>('customers', [['isReconciling', '==', true]], ({ companyId, document }) =>
        reconcileCustomers(dependencies, companyId, [document.id]),
      ),
    () =>
      processGroup<DailyRun>('dailyRuns', [['resumeAt', '<=', instant]], ({ document }) =>
        finishDailyRun(dependencies, document),
      ),
    () => resumeDeletions(dependencies),
    () => processGroup('redatingJobs', [], ({ companyId }) => finishRedating(dependencies, companyId)),
  ];
  for (const runJob of jobs) await runJob().catch(logFailure);
}

async function runTasks<T>(items: T[], runTask: (item: T) => Promise<void>): Promise<void> {
  for (const group of chunk(items, CONCURRENT_TASK_COUNT)) {
    await Promise.all(group.map((item) => runTask(item).catch(logFailure)));
  }
}

/** A company that is being deleted refuses its lock, which is no fault. */
function logFailure(error: unknown): void {
  if (!(error instanceof DomainError && error.reason === 'company-not-found')) logError(error);
}
