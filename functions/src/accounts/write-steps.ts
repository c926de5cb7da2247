import {
  addTotals,
  createEmptyTotals,
  getSingletonPath,
  subtractTotals,
  type Customer,
  type Summary,
} from '@chukta/core';
import { chunk, isEqual } from 'es-toolkit';

import type { Transaction } from '../runtime/database';
import { writeDiff, type DocumentDiff } from './document-diff';
import type { WritePlan } from './plan-writes';

/** About 3 kB for each record with its index entries keeps a transaction under Firestore's 10 MiB. */
export const MAX_STEP_RECORD_COUNT = 3000;

/** The writes of one transaction. */
export type WriteStep = Pick<WritePlan, 'customers' | 'records'>;

/**
 * Returns one step, unless the plan is too large for a transaction. Then the first step marks the customers
 * `isReconciling` and leaves their totals, and the last one moves the totals and clears the mark.
 */
export function splitIntoSteps({ customers, records }: WritePlan): [WriteStep, ...WriteStep[]] {
  const [firstRecords = [], ...laterRecords] = chunk(records, MAX_STEP_RECORD_COUNT);
  if (laterRecords.length === 0) return [{ customers, records }];

  return [
    { customers: customers.map((diff) => ({ ...diff, after: markReconciling(diff) })), records: firstRecords },
    ...laterRecords.map((stepRecords) => ({ customers: [], records: stepRecords })),
    { customers: customers.map((diff) => ({ ...diff, before: markReconciling(diff) })), records: [] },
  ];
}

function markReconciling({ before, after }: DocumentDiff<Customer>): Customer | null {
  const customer = after ?? before;
  return (
    customer && { ...customer, totals: before?.totals ?? createEmptyTotals(), isReconciling: true, isDeleting: !after }
  );
}

/** Writes `step`, adds its customers' differences to `summary`, and returns the summary's new revision. */
export function writeStep(transaction: Transaction, companyId: string, summary: Summary, step: WriteStep): number {
  const changedCustomers = step.customers.filter(({ before, after }) => !isEqual(before, after));
  const diffs = [...changedCustomers, ...step.records];
  if (diffs.length === 0) return summary.revision;

  let { totals } = summary;
  for (const { before, after } of changedCustomers) {
    if (before) totals = subtractTotals(totals, before.totals);
    if (after) totals = addTotals(totals, after.totals);
  }
  for (const diff of diffs) writeDiff(transaction, diff);
  const revision = summary.revision + 1;
  transaction.setDocument(getSingletonPath(companyId, 'summary'), { revision, totals });
  return revision;
}
