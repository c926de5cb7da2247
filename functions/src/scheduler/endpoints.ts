import { onSchedule } from 'firebase-functions/scheduler';

import type { Dependencies } from '../runtime/dependencies';
import { FUNCTION_OPTIONS } from '../runtime/transport';
import { runScheduledJobs } from './run-scheduled-jobs';

export function createSchedulerEndpoints(getDependencies: () => Dependencies): Record<string, unknown> {
  return {
    // Every time zone's offset is a multiple of 15 minutes, so this meets 09:00 in each.
    runScheduler: onSchedule({ ...FUNCTION_OPTIONS, schedule: '*/15 * * * *', timeZone: 'UTC' }, () =>
      runScheduledJobs(getDependencies()),
    ),
  };
}
