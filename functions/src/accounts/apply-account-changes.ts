import { DomainError, type RejectedChange } from '@chukta/core';

import { getReceiptPath, writeReceipt } from '../runtime/command';
import { isAlreadyExistsError } from '../runtime/database';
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

/**
 * The one write path for customers, contacts, invoices, payments, allocations and ledger entries.
 *
 * The records of new customers are nearly always new too, so the first attempt creates them without reading them.
 * Its commit fails when one has moved from another customer.
 */
export async function applyAccountChanges(
  dependencies: Dependencies,
  target: WriteTarget,
  update: AccountUpdate,
): Promise<RejectedChange[]> {
  try {
    return await commitUpdate(dependencies, { ...target, canBeOptimistic: true }, update);
  } catch (error) {
    if (!isAlreadyExistsError(error)) throw error;
    return commitUpdate(dependencies, { ...target, canBeOptimistic: false }, update);
  }
}

async function commitUpdate(
  { database, getNow }: Dependencies,
  { companyId, requestId, ...target }: WriteTarget & { canBeOptimistic: boolean },
  update: AccountUpdate,
): Promise<RejectedChange[]> {
  const now = getNow();
  const receiptPath = requestId ? getReceiptPath({ companyId, requestId }) : target.receiptPath;

  const outcome = await runAccountTransaction(database, companyId, async (transaction, summary) => {
    const [receipt, context] = await Promise.all([
      receiptPath ? transaction.getDocument(receiptPath) : null,
      loadAccountContext(transaction, companyId, now),
    ]);
    if (receipt) return null;

    let plan = await planWrites(transaction, context, update, target.canBeOptimistic);
    let steps = splitIntoSteps(plan, summary, database.maxTransactionByteCount);
    // A logged step must not fail later.
    if (plan.isOptimistic && steps.length > 1) {
      plan = await planWrites(transaction, context, update, false);
      steps = splitIntoSteps(plan, summary, database.maxTransactionByteCount);
    }

    if (requestId) {
      assertNoRejection(plan.rejected);
      writeReceipt(transaction, { companyId, requestId }, {}, now);
    }
    const [firstStep, ...laterSteps] = steps;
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
