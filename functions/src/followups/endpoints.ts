import { onDocumentCreated } from 'firebase-functions/firestore';

import type { Dependencies } from '../runtime/dependencies';
import { FUNCTION_OPTIONS } from '../runtime/transport';
import { executeDailyRun } from './daily-run';

export function createFollowupsEndpoints(getDependencies: () => Dependencies): Record<string, unknown> {
  return {
    // It has no `retry`, which could fire in quiet hours. The scheduler resumes a failed run.
    executeDailyRun: onDocumentCreated(
      { ...FUNCTION_OPTIONS, document: 'companies/{companyId}/dailyRuns/{date}' },
      ({ params }) => executeDailyRun(getDependencies(), params.companyId, params.date),
    ),
  };
}
