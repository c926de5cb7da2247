import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { idSchema } from './fields';
import { languageSchema } from './language';
import { notificationKindSchema } from './notification';

/** A phone that receives a user's push messages. The app writes it, and `firestore.rules` lists these fields. */
export const pushDeviceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  platform: z.enum(['android', 'ios']),
  /** An FCM registration token on Android, and an APNs device token on iOS. */
  token: z.string(),
  language: languageSchema,
  mutedKinds: z.array(notificationKindSchema),
  /** By the phone's clock, so it orders only the registrations of one phone. */
  registeredAt: instantSchema,
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;
