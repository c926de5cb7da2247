import { getDocumentPath, type Reminder } from '@chukta/core';

import type { Dependencies } from '../runtime/dependencies';
import { readLinkToken } from './signed-links';

/** Returns null for an invalid `token` or a deleted reminder. */
export async function loadLinkedReminder(
  { config, database }: Dependencies,
  purpose: 'reportDelivery' | 'answerCall',
  token: unknown,
): Promise<Reminder | null> {
  const target = readLinkToken(config, purpose, token);
  return target && database.getDocument(getDocumentPath(target.companyId, 'reminders', target.id));
}
