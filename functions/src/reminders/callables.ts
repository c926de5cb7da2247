import { getChannelSetup } from '../channels/senders';
import { defineUserCallable } from '../runtime/callable';

export { retryReminder } from './retry-reminder';
export { sendReminder } from './send-reminder';

export const listChannels = defineUserCallable('listChannels', (_request, context) =>
  Promise.resolve(getChannelSetup(context)),
);
