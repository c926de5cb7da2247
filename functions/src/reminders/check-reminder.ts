import {
  DomainError,
  findHold,
  getDocumentPath,
  getNextRunAt,
  isInQuietHours,
  loadHoldSources,
  type Instant,
  type Reminder,
} from '@chukta/core';
import { addHours } from 'date-fns/addHours';
import { differenceInDays } from 'date-fns/differenceInDays';

import { lockCompany } from '../companies/company-state';
import type { Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { deliverReminder } from './deliver-reminder';
import { readSendState, type SendState } from './queue-reminder';
import { queueRetry } from './retry-reminder';
import { writeOutcome } from './write-reminder';

/** After this long on hold, a Queued reminder is Skipped and a retry is left to the user. */
const MAX_HOLD_DAYS = 7;

/** Acts on a reminder whose `checkAt` has passed: expires its claim, delivers it, or queues its automatic retry. */
export async function checkReminder(dependencies: Dependencies, { companyId, id }: Reminder): Promise<void> {
  const path = getDocumentPath(companyId, 'reminders', id);
  const now = dependencies.getNow();

  const shouldDeliver = await dependencies.database.runTransaction(async (transaction) => {
    await lockCompany(transaction, companyId);
    const reminder = await transaction.getDocument(path);
    if (!reminder?.checkAt || reminder.checkAt > now.toISOString()) return false;

    if (reminder.status === 'Failed') await retryWhenAllowed(transaction, dependencies, reminder);
    else if (reminder.claimedAt)
      await writeOutcome(transaction, reminder, { status: 'Failed', error: 'outcome-unknown' }, now);
    else if (differenceInDays(now, reminder.createdAt) >= MAX_HOLD_DAYS)
      await writeOutcome(transaction, reminder, { status: 'Skipped', error: 'held-too-long' }, now);
    else return releaseUnclaimed(transaction, dependencies, reminder);
    return false;
  });
  if (shouldDeliver) await deliverReminder(dependencies, companyId, id);
}

/** Returns whether the reminder may be delivered now, and postpones it otherwise. */
async function releaseUnclaimed(
  transaction: Transaction,
  dependencies: Dependencies,
  reminder: Reminder,
): Promise<boolean> {
  const customer = await transaction.getDocument(getDocumentPath(reminder.companyId, 'customers', reminder.customerId));
  // Delivery marks the reminder of a deleted customer Skipped.
  if (reminder.kind === 'Manual' || !customer) return true;

  const checkAt = await findPostponement(transaction, await readSendState(transaction, dependencies, reminder));
  if (checkAt) setCheckAt(transaction, reminder, checkAt);
  return checkAt === null;
}

async function retryWhenAllowed(transaction: Transaction, dependencies: Dependencies, failed: Reminder): Promise<void> {
  const now = dependencies.getNow();
  if (differenceInDays(now, failed.updatedAt) >= MAX_HOLD_DAYS) return setCheckAt(transaction, failed, null);

  try {
    const state = await readSendState(transaction, dependencies, failed);
    const checkAt = await findPostponement(transaction, state);
    if (checkAt) setCheckAt(transaction, failed, checkAt);
    else await queueRetry(transaction, state, failed);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    // The daily limit is a hold. After any other refusal the retry is left to the user.
    setCheckAt(transaction, failed, error.reason === 'daily-limit-reached' ? addHours(now, 1).toISOString() : null);
  }
}

/** Returns when to check again if quiet hours or a hold apply, or else null. */
async function findPostponement(transaction: Transaction, state: SendState): Promise<Instant | null> {
  const { company, settings, now } = state;
  if (isInQuietHours(now, settings)) return getNextRunAt(now, settings);
  const holdSources = await loadHoldSources(transaction, company.id);
  return findHold(state, { ...state, ...holdSources }) ? addHours(now, 1).toISOString() : null;
}

function setCheckAt(transaction: Transaction, { companyId, id }: Reminder, checkAt: Instant | null): void {
  transaction.updateDocument(getDocumentPath(companyId, 'reminders', id), { checkAt });
}
