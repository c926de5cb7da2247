import { createClaim, getDocumentPath, getSingletonPath, type DeliveryOutcome, type Reminder } from '@chukta/core';

import { DeliveryError } from '../channels/delivery-error';
import type { Dependencies } from '../runtime/dependencies';
import { loadMessage } from './load-message';
import { recordOutcome } from './write-reminder';

/** Delivers a Queued reminder. A trigger can run more than once, so only the run that claims the reminder sends it. */
export async function deliverReminder(
  dependencies: Dependencies,
  companyId: string,
  reminderId: string,
): Promise<void> {
  const { database, getNow } = dependencies;
  const path = getDocumentPath(companyId, 'reminders', reminderId);
  // A company without a summary is being deleted.
  if (!(await database.getDocument(getSingletonPath(companyId, 'summary')))) return;

  const claimed = await database.runTransaction(async (transaction) => {
    const reminder = await transaction.getDocument(path);
    if (reminder?.status !== 'Queued' || reminder.claimedAt) return null;
    transaction.updateDocument(path, createClaim(getNow()));
    return reminder;
  });
  if (claimed) await recordOutcome(dependencies, claimed, await sendMessage(dependencies, claimed));
}

async function sendMessage(dependencies: Dependencies, reminder: Reminder): Promise<DeliveryOutcome> {
  const message = await loadMessage(dependencies, reminder);
  if ('skipCause' in message) return { status: 'Skipped', error: message.skipCause };
  const sendToProvider = dependencies.senders[reminder.channel];
  if (!sendToProvider) {
    return { status: 'Failed', error: 'channel-fault', errorDetail: `channel ${reminder.channel} is not configured` };
  }

  const contactId = message.recipient.id;
  try {
    return { status: 'Sent', contactId, providerId: await sendToProvider(message) };
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    return { status: 'Failed', contactId, error: error.reason, errorDetail: error.message };
  }
}
