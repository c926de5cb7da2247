import { onDocumentCreated } from 'firebase-functions/firestore';

import type { Dependencies } from '../runtime/dependencies';
import { FUNCTION_OPTIONS } from '../runtime/transport';
import { deliverReminder } from './deliver-reminder';

export function createRemindersEndpoints(getDependencies: () => Dependencies): Record<string, unknown> {
  return {
    deliverReminder: onDocumentCreated(
      { ...FUNCTION_OPTIONS, document: 'companies/{companyId}/reminders/{reminderId}', retry: true },
      ({ params }) => deliverReminder(getDependencies(), params.companyId, params.reminderId),
    ),
  };
}
