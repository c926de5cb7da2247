import type { PushDevice } from '@chukta/core';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import type { Dependencies } from '../runtime/dependencies';
import { FUNCTION_OPTIONS } from '../runtime/transport';
import { pushNotification } from './push-notification';
import { deleteEarlierRegistrations } from './registrations';

export function createNotificationsEndpoints(getDependencies: () => Dependencies): Record<string, unknown> {
  return {
    pushNotification: onDocumentCreated(
      { ...FUNCTION_OPTIONS, document: 'companies/{companyId}/notifications/{notificationId}', retry: true },
      ({ params }) => pushNotification(getDependencies(), params.companyId, params.notificationId),
    ),
    deleteEarlierRegistrations: onDocumentWritten(
      { ...FUNCTION_OPTIONS, document: 'users/{userId}/devices/{deviceId}', retry: true },
      async ({ data }) => {
        const device = data?.after.data() as PushDevice | undefined;
        if (device) await deleteEarlierRegistrations(getDependencies().database, device.token);
      },
    ),
  };
}
