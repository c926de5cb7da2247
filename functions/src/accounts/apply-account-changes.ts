import { DomainError, type RejectedChange } from '@chukta/core';

import { getReceiptPath, writeReceipt } from '../runtime/command';
import type { Dependencies } from '../runtime/dependencies';
import { loadAccountContext } from './load-accounts';
import { planWrites, type AccountUpdate } from './plan-writes';
import { flushWriteLog, logSteps, runAccountTransaction } from './write-log';
import { splitIntoSteps, writeStep } from './write-steps';

export interface WriteTarget {
  companyId: string;
  /** Makes the update a user's command, which is applied once, and wholly or not at all. */
  requestId?: string;
  /** Drops the update once this document exists, so that an attempt that outlives its retry undoes no later change. */
  receiptPath?: string;
}

/** The one write path for customers, contacts, invoices, payments, allocations and ledger entries. */
export async function applyAccountChanges(
  { database, getNow }: Dependencies,
  { companyId, requestId, ...target }: WriteTarget,
  update: AccountUpdate,
): Promise<RejectedChange[]> {
  const now = getNow();
  const receiptPath = requestId ? getReceiptPath({ companyId, requestId }) : target.receiptPath;

  const outcome = await runAccountTransaction(database, companyId, async (transaction, summary) => {
    if (receiptPath && (await transaction.getDocument(receiptPath))) return null;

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
