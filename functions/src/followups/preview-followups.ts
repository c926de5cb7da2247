import { getNextRunAt, previewFollowups as computePreview } from '@chukta/core';

import { getChannelSetup } from '../channels/senders';
import { readCompanyState } from '../companies/company-state';
import { readMessageAllowance } from '../reminders/message-allowance';
import { defineCompanyCallable } from '../runtime/callable';
import { freezeClock } from '../runtime/dependencies';

export const previewFollowups = defineCompanyCallable('previewFollowups', 'read', async (request, context) => {
  const { database } = context;
  const now = context.getNow();
  const { company, settings } = await readCompanyState(database, request.companyId, now);
  const runDependencies = freezeClock(context, new Date(getNextRunAt(now, settings)));
  const { remainingMessageCount } = await database.runTransaction((transaction) =>
    readMessageAllowance(transaction, runDependencies, company.ownerId),
  );
  return computePreview(database, request, { now, channels: getChannelSetup(context).channels, remainingMessageCount });
});
