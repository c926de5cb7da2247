import { composeMessage, joinMessageParts, MESSAGE_WORDINGS } from '@chukta/core';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { runAccountTransaction } from '../accounts/write-log';
import { loadMessage } from '../reminders/load-message';
import { readMessageLanguage } from '../reminders/message-language';
import type { Dependencies } from '../runtime/dependencies';
import { fillPlaceholders } from './gateway';
import { loadLinkedReminder } from './linked-reminder';
import { FORBIDDEN_RESPONSE, type WebhookRequest, type WebhookResponse } from './webhook';

/** The speech can hold the account number, so its link expires. */
const LINK_LIFETIME_MINUTES = 60;

/** Returns the speech document that a voice gateway fetches once the customer has answered. */
export async function answerCall({ query }: WebhookRequest, dependencies: Dependencies): Promise<WebhookResponse> {
  const answer = dependencies.config.voice?.answer;
  const reminder = await loadLinkedReminder(dependencies, 'answerCall', query.token);
  if (!answer || reminder?.channel !== 'Call' || !reminder.claimedAt) return FORBIDDEN_RESPONSE;
  if (differenceInMinutes(dependencies.getNow(), reminder.claimedAt) >= LINK_LIFETIME_MINUTES)
    return FORBIDDEN_RESPONSE;

  const message = await runAccountTransaction(dependencies.database, reminder.companyId, (transaction) =>
    loadMessage(transaction, dependencies, reminder),
  );
  const language = await readMessageLanguage(dependencies.database, reminder.companyId);
  const text =
    'skipCause' in message
      ? MESSAGE_WORDINGS[language].spoken.withdrawn
      : joinMessageParts(composeMessage(message.content).parts);
  const document = fillPlaceholders(answer.bodyTemplate, { text, language });
  return {
    status: 200,
    contentType: answer.contentType,
    body: typeof document === 'string' ? document : JSON.stringify(document),
  };
}
