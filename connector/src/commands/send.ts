import { randomUUID } from 'node:crypto';

import { splitIntoBatches, type RejectedRecord, type SyncDeletion, type SyncRecords } from '@chukta/core';
import { keepTallyMasters } from '@chukta/importers';

import { ConnectorError } from '../connector-error';
import type { ConnectorDependencies } from '../dependencies';
import { planSync } from '../plan-sync';
import { readBooks } from '../read-books';
import { ingestBatch } from '../server/client';
import { loadPairings, selectPairing, type Pairing, type PairingFilter } from '../state/pairings';
import { loadSentState, saveSentState } from '../state/sent-state';
import type { PreviewOptions } from './preview';
import { describeAccepted, describeRejections } from './send-report';

export interface SendOptions extends PreviewOptions, PairingFilter {
  complete?: boolean;
}

export async function sendFiles(
  paths: string[],
  options: SendOptions,
  dependencies: ConnectorDependencies,
): Promise<void> {
  const { configDirectory } = dependencies;
  const isComplete = options.complete ?? false;
  const pairing = selectPairing(await loadPairings(configDirectory), options);
  const state = await loadSentState(configDirectory, pairing.companyId);

  const history = isComplete ? keepTallyMasters(state.history) : state.history;
  const books = readBooks(paths, { company: options.tallyCompany, history }, dependencies);
  const plan = planSync(books.recordsBySource, state.refsBySource, isComplete);
  const batches = splitIntoBatches(plan.records);
  if (batches.length === 0) {
    throw new ConnectorError('The files hold no customers and no sales. Export the masters and the Day Book too.');
  }

  // An interrupted send may have stored any of its records, so their refs are saved before the first batch.
  await saveSentState(configDirectory, pairing.companyId, { ...state, refsBySource: plan.refsWhileSending });
  const rejected = await sendBatches(batches, pairing, dependencies);
  await saveSentState(configDirectory, pairing.companyId, {
    history: books.history,
    refsBySource: plan.refsAfterSending,
  });

  dependencies.writeOutput(describeAccepted(plan.records, rejected, pairing.companyName));
  for (const note of books.notes) dependencies.writeError(note);
  if (rejected.length > 0) {
    throw new ConnectorError(`Records not accepted: ${rejected.length}. Correct them in Tally, export and send again.`);
  }
}

/** Sends one batch at a time, and prints its rejections at once, so that a later failure does not hide them. */
async function sendBatches(
  batches: SyncRecords<SyncDeletion>[],
  pairing: Pairing,
  dependencies: ConnectorDependencies,
): Promise<RejectedRecord[]> {
  const allRejected: RejectedRecord[] = [];
  for (const [index, batch] of batches.entries()) {
    const message = {
      companyId: pairing.companyId,
      batchId: randomUUID(),
      sentAt: dependencies.getNow().toISOString(),
      origin: 'File' as const,
      hasMore: index < batches.length - 1,
      ...batch,
    };
    const { rejected } = await ingestBatch(pairing, message, dependencies);
    for (const line of describeRejections(batch, rejected)) dependencies.writeOutput(line);
    allRejected.push(...rejected);
  }
  return allRejected;
}
