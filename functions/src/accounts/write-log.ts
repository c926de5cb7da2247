// A write-ahead log makes a change atomic that is too large for one transaction. The first transaction stores the
// later steps, and whoever takes the company's lock next writes them before anything else.
import { gunzipSync, gzipSync } from 'node:zlib';

import { getCompanyPath, type DocumentPath, type Summary } from '@chukta/core';

import { lockCompany } from '../companies/company-state';
import type { Database, Transaction } from '../runtime/database';
import { writeStep, type WriteStep } from './write-steps';

/** Exists only while a step is unwritten. */
interface LogHead {
  nextIndex: number;
  stepCount: number;
}

interface LoggedStep {
  compressedJson: Uint8Array;
}

function getHeadPath(companyId: string): DocumentPath<LogHead> {
  return `${getCompanyPath(companyId)}/writeLog/head`;
}

function getStepPath(companyId: string, index: number): DocumentPath<LoggedStep> {
  return `${getCompanyPath(companyId)}/writeLog/${index}`;
}

/** Runs `run` under the company's lock, at a moment when no account is partly written. */
export async function runAccountTransaction<T>(
  database: Database,
  companyId: string,
  run: (transaction: Transaction, summary: Summary) => Promise<T>,
): Promise<T> {
  const outcome = await database.runTransaction(async (transaction) => {
    const summary = await lockCompany(transaction, companyId);
    const head = await transaction.getDocument(getHeadPath(companyId));
    if (!head) return { result: await run(transaction, summary) };
    await writeNextStep(transaction, companyId, summary, head);
    return null;
  });
  return outcome ? outcome.result : runAccountTransaction(database, companyId, run);
}

/** Call it inside `runAccountTransaction`, and `flushWriteLog` after the commit. */
export function logSteps(transaction: Transaction, companyId: string, steps: WriteStep[]): void {
  if (steps.length === 0) return;
  transaction.setDocument(getHeadPath(companyId), { nextIndex: 0, stepCount: steps.length });
  for (const [index, step] of steps.entries()) {
    transaction.setDocument(getStepPath(companyId, index), { compressedJson: gzipSync(JSON.stringify(step)) });
  }
}

export function flushWriteLog(database: Database, companyId: string): Promise<void> {
  return runAccountTransaction(database, companyId, () => Promise.resolve());
}

async function writeNextStep(
  transaction: Transaction,
  companyId: string,
  summary: Summary,
  { nextIndex, stepCount }: LogHead,
): Promise<void> {
  const path = getStepPath(companyId, nextIndex);
  const loggedStep = await transaction.getDocument(path);
  if (!loggedStep) throw new Error(`the write log has nextIndex ${nextIndex}, but ${path} does not exist`);

  writeStep(transaction, companyId, summary, JSON.parse(gunzipSync(loggedStep.compressedJson).toString()) as WriteStep);
  transaction.deleteDocument(path);
  if (nextIndex + 1 === stepCount) transaction.deleteDocument(getHeadPath(companyId));
  else transaction.updateDocument(getHeadPath(companyId), { nextIndex: nextIndex + 1 });
}
