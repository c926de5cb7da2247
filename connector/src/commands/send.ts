import { countSyncRecords, type RejectedRecord } from '@chukta/core';
import { keepTallyMasters } from '@chukta/importers';

import { ConnectorError } from '../connector-error';
import type { ConnectorDependencies } from '../dependencies';
import { readBooks, resolveFilePaths } from '../read-books';
import { loadPairings, selectPairing, type PairingFilter } from '../state/pairings';
import { getStateForSource } from '../state/sent-state';
import { describeAccepted, describeRejections } from '../sync/describe-records';
import { Outbox } from '../sync/outbox';
import { planFileUpdate } from '../sync/plan-file-update';
import { toBooksOptions, type FileOptions } from './file-options';

export interface SendOptions extends FileOptions, PairingFilter {
  complete?: boolean;
}

export async function sendFiles(
  paths: string[],
  options: SendOptions,
  dependencies: ConnectorDependencies,
): Promise<void> {
  const isComplete = options.complete ?? false;
  const pairing = selectPairing(await loadPairings(dependencies.configDirectory), options);
  if (pairing.source) {
    throw new ConnectorError(`${pairing.companyName} already syncs by itself. To send files instead, unpair it first.`);
  }
  const outbox = await Outbox.open(pairing, dependencies);
  const state = getStateForSource(outbox.state, null);

  const history = isComplete ? { ...state.history, tally: keepTallyMasters(state.history.tally) } : state.history;
  const booksOptions = { ...toBooksOptions(options), history, shouldSettleUnlisted: isComplete };
  const books = readBooks(resolveFilePaths(paths, dependencies), booksOptions, dependencies.getNow());
  const update = planFileUpdate(books, state, isComplete);
  if (countSyncRecords(update.records) === 0) {
    throw new ConnectorError('The files hold no customers and no sales. Export the masters and the Day Book too.');
  }
  await outbox.enqueueUpdate(update);
  const rejected = await deliverBatches(outbox, dependencies);

  dependencies.writeOutput(describeAccepted(update.records, rejected, pairing.companyName));
  for (const note of books.notes) dependencies.writeError(note);
  if (rejected.length > 0) {
    throw new ConnectorError(`Records not accepted: ${rejected.length}. Correct them, export and send again.`);
  }
}

/** Prints each batch's rejections at once, so that a later failure does not hide them. */
async function deliverBatches(outbox: Outbox, { writeOutput }: ConnectorDependencies): Promise<RejectedRecord[]> {
  const allRejected: RejectedRecord[] = [];
  let isPartlySent = false;
  try {
    for await (const { batch, rejected } of outbox.deliverBatches()) {
      isPartlySent = true;
      for (const line of describeRejections(batch, rejected)) writeOutput(line);
      allRejected.push(...rejected);
    }
  } catch (error) {
    if (!isPartlySent || !(error instanceof ConnectorError)) throw error;
    throw new ConnectorError(
      `${error.message} Only a part was sent, so automatic reminders wait until you send again.`,
    );
  }
  return allRejected;
}
