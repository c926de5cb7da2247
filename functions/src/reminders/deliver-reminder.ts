import {
  createClaim,
  getDocumentPath,
  getSingletonPath,
  needsStatementLink,
  type DeliveryOutcome,
  type Reminder,
} from '@chukta/core';

import { runAccountTransaction } from '../accounts/write-log';
import { isChannelPaused, pauseChannel } from '../channels/channel-pause';
import { DeliveryError } from '../channels/delivery-error';
import type { Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { issueStatementLink } from '../statements/statement-links';
import { loadMessage, type LoadedMessage } from './load-message';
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

  const claimed = await runAccountTransaction(database, companyId, async (transaction) => {
    const reminder = await transaction.getDocument(path);
    if (reminder?.status !== 'Queued' || reminder.claimedAt) return null;
    // The scheduler offers an unclaimed reminder again.
    if (reminder.kind === 'Auto' && (await isChannelPaused(transaction, reminder.channel, getNow()))) return null;
    return { reminder, message: await claimReminder(transaction, dependencies, reminder) };
  });
  if (!claimed) return;
  await recordOutcome(
    dependencies,
    claimed.reminder,
    await sendMessage(dependencies, claimed.reminder, claimed.message),
  );
}

/** Loads the message in the claim's transaction, so that a failure to load it leaves the reminder for another run. */
async function claimReminder(
  transaction: Transaction,
  dependencies: Dependencies,
  reminder: Reminder,
): Promise<LoadedMessage> {
  const message = await loadMessage(transaction, dependencies, reminder);
  const path = getDocumentPath(reminder.companyId, 'reminders', reminder.id);
  transaction.updateDocument(path, createClaim(dependencies.getNow()));
  if ('skipCause' in message || !needsStatementLink(message.content)) return message;

  const statementUrl = issueStatementLink(transaction, dependencies, reminder);
  return { ...message, content: { ...message.content, statementUrl } };
}

async function sendMessage(
  dependencies: Dependencies,
  reminder: Reminder,
  message: LoadedMessage,
): Promise<DeliveryOutcome> {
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
    if (error.reason === 'channel-fault') await pauseChannel(dependencies, reminder.channel);
    return { status: 'Failed', contactId, error: error.reason, errorDetail: error.message };
  }
}
