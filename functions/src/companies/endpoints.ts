import { onDocumentCreated } from 'firebase-functions/firestore';

import type { Dependencies } from '../runtime/dependencies';
import { FUNCTION_OPTIONS } from '../runtime/transport';
import { finishDeletion } from './deletion-jobs';

export function createCompaniesEndpoints(getDependencies: () => Dependencies): Record<string, unknown> {
  return {
    finishDeletion: onDocumentCreated(
      { ...FUNCTION_OPTIONS, document: 'deletionJobs/{jobId}', retry: true },
      ({ params }) => finishDeletion(getDependencies(), params.jobId),
    ),
  };
}
