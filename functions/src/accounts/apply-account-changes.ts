import { DomainError, type RejectedChange } from '@chukta/core';

import { getReceiptPath, writeReceipt } from '../runtime/command';
import type { Dependencies } from '../runtime/dependencies';
import { loadAccountContext } from './load-accounts';
import { planWrites, type AccountUpdate } from './plan-writes';
import { flushWriteLog, logSteps, runAccountTransaction } from './write-log';
import { splitIntoSteps, writeStep } from './write-steps';

/**
 * The one write path for customers, contacts, invoices, payments, allocations and ledger entries.
 * With a `requestId` the update is a user's command: it is applied once, and wholly or not at all.
 */
export async function applyAccountChanges(
  { database, getNow }: Dependencies,
  { companyId, requestId }: { companyId: string; requestId?: string },
  update: AccountUpdate,
): Promise<RejectedChange[]> {
  const now = getNow();

  const outcome = await runAccountTransaction(database, companyId, async (transaction, summary) => {
    if (requestId && (await transaction.getDocument(getReceiptPath({ companyId, requestId })))) return null;

    const plan = await planWrites(transaction, await loadAccountContext(transaction, companyId, now), update);
    if (requestId) {
      assertNoRejection(plan.rejected);
      writeReceipt(transaction, { companyId, requestId }, {}, now);
    }
    const [firstStep, ...laterSteps] = splitIntoSteps(plan, summary, database.maxTransactionByteCount);
    writeStep(transaction, companyId, summary, firstStep);
    logSteps(transaction, companyId, laterSteps);
    return { rejected: plan.rejected, isLogged: laterSteps.length > 0 };
  });

  if (outcome?.isLogged) await flushWriteLog(database, companyId);
  return outcome?.rejected ?? [];
}

function assertNoRejection([rejection]: RejectedChange[]): void {
  if (!rejection) return;
  const { reason, change } = rejection;
  throw new DomainError(reason, `${change.collection}/${change.id} is rejected with reason ${reason}`);
}
