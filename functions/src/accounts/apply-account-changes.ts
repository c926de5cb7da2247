import { DomainError, type RejectedChange } from '@chukta/core';
import { compact } from 'es-toolkit';

import { lockCompany } from '../companies/company-state';
import { getReceiptPath, writeReceipt } from '../runtime/command';
import type { Dependencies } from '../runtime/dependencies';
import { loadAccountContext } from './load-accounts';
import { planWrites, type AccountUpdate, type WritePlan } from './plan-writes';
import { splitIntoSteps, writeStep, type WriteStep } from './write-steps';

interface UnfinishedWrite {
  plan: WritePlan;
  remainingSteps: WriteStep[];
  revision: number;
}

/**
 * The one write path for customers, contacts, invoices, payments, allocations and ledger entries.
 * With a `requestId` the update is a user's command: it is applied once, and wholly or not at all.
 */
export async function applyAccountChanges(
  dependencies: Dependencies,
  { companyId, requestId }: { companyId: string; requestId?: string },
  update: AccountUpdate,
): Promise<RejectedChange[]> {
  const now = dependencies.getNow();

  const write = await dependencies.database.runTransaction(async (transaction): Promise<UnfinishedWrite | null> => {
    const summary = await lockCompany(transaction, companyId);
    if (requestId && (await transaction.getDocument(getReceiptPath({ companyId, requestId })))) return null;

    const plan = await planWrites(transaction, await loadAccountContext(transaction, companyId, now), update);
    if (requestId) {
      assertNoRejection(plan.rejected);
      writeReceipt(transaction, { companyId, requestId }, {}, now);
    }
    const [firstStep, ...remainingSteps] = splitIntoSteps(plan);
    return { plan, remainingSteps, revision: writeStep(transaction, companyId, summary, firstStep) };
  });
  if (!write) return [];

  await writeRemainingSteps(dependencies, companyId, write);
  return write.plan.rejected;
}

function assertNoRejection([rejection]: RejectedChange[]): void {
  if (!rejection) return;
  const { reason, change } = rejection;
  throw new DomainError(reason, `${change.collection}/${change.id} is rejected with reason ${reason}`);
}

/** When another writer has raised the revision between two steps, the plan is outdated and is made again. */
async function writeRemainingSteps(
  dependencies: Dependencies,
  companyId: string,
  write: UnfinishedWrite,
): Promise<void> {
  let expectedRevision = write.revision;
  for (const step of write.remainingSteps) {
    const revision = await dependencies.database.runTransaction(async (transaction) => {
      const summary = await lockCompany(transaction, companyId);
      return summary.revision === expectedRevision ? writeStep(transaction, companyId, summary, step) : null;
    });
    if (revision === null) {
      const customerIds = compact(write.plan.customers.map(({ before, after }) => (after ?? before)?.id));
      await applyAccountChanges(dependencies, { companyId }, { customerIds, planEdit: () => ({ shouldMatch: true }) });
      return;
    }
    expectedRevision = revision;
  }
}
