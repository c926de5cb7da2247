import {
  addTotals,
  getSingletonPath,
  packGroups,
  subtractTotals,
  type Customer,
  type Summary,
  type Totals,
} from '@chukta/core';
import { isEqual, partition, sumBy } from 'es-toolkit';

import type { Transaction } from '../runtime/database';
import { getWriteSize } from '../runtime/storage-size';
import { applyWrite, toCheckedWrite, toWrite, type DocumentDiff, type DocumentWrite } from './document-diff';
import type { WritePlan } from './plan-writes';

/** The rest of a transaction is for the summary, the receipt and the write log. */
const STEP_SHARE = 0.8;
/** The write log keeps a step in one document, whose limit is 1 MiB. */
const MAX_STEP_JSON_BYTE_COUNT = 900_000;

/** The writes of one transaction. */
export interface WriteStep {
  writes: DocumentWrite[];
  /** The summary's new totals. Only a plan's last step has them. */
  totals?: Totals;
}

/**
 * Returns one step, unless the plan is too large for a transaction. Then the first step only marks the customers
 * `isReconciling`, and the last one clears the mark.
 */
export function splitIntoSteps(
  { customers, records, isOptimistic }: WritePlan,
  summary: Summary,
  maxTransactionByteCount: number,
): [WriteStep, ...WriteStep[]] {
  const getSizeShare = ({ path, before, after }: DocumentDiff): number =>
    getWriteSize(path, before, after) / (maxTransactionByteCount * STEP_SHARE);
  const changedCustomers = customers.filter(hasChanged);
  const totals = addDifferences(summary.totals, changedCustomers);
  const diffs = [...changedCustomers, ...records];
  if (sumBy(diffs, getSizeShare) <= 1) return [{ writes: diffs.map(isOptimistic ? toCheckedWrite : toWrite), totals }];

  const marks = customers.map((diff) => ({ ...diff, after: markReconciling(diff) })).filter(hasChanged);
  const [storedMarks, newMarks] = partition(marks, ({ before }) => before !== null);
  const unmarks = customers.map((diff) => ({ ...diff, before: markReconciling(diff) }));
  const groups = packGroups<DocumentDiff>([...newMarks, ...records, ...unmarks], {
    getGroupKey: (diff) => diff,
    getWeight: (diff) => Math.max(getSizeShare(diff), getJsonShare(diff)),
    maxWeight: 1,
  });
  return [
    { writes: storedMarks.map(toWrite) },
    ...groups.map((group) => ({ writes: group.map(toWrite), ...(group === groups.at(-1) && { totals }) })),
  ];
}

function hasChanged({ before, after }: DocumentDiff): boolean {
  return !isEqual(before, after);
}

function getJsonShare(diff: DocumentDiff): number {
  return Buffer.byteLength(JSON.stringify(toWrite(diff))) / MAX_STEP_JSON_BYTE_COUNT;
}

function markReconciling({ before, after }: DocumentDiff<Customer>): Customer | null {
  const customer = before ?? after;
  return customer && { ...customer, isReconciling: true };
}

function addDifferences(initialTotals: Totals, customers: DocumentDiff<Customer>[]): Totals {
  let totals = initialTotals;
  for (const { before, after } of customers) {
    if (before) totals = subtractTotals(totals, before.totals);
    if (after) totals = addTotals(totals, after.totals);
  }
  return totals;
}

export function writeStep(transaction: Transaction, companyId: string, summary: Summary, step: WriteStep): void {
  if (step.writes.length === 0) return;
  for (const write of step.writes) applyWrite(transaction, write);
  transaction.setDocument(getSingletonPath(companyId, 'summary'), {
    revision: summary.revision + 1,
    totals: step.totals ?? summary.totals,
  });
}
