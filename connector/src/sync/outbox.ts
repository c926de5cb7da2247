import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import {
  splitIntoBatches,
  syncMessageSchema,
  type RejectedRecord,
  type SyncDeletion,
  type SyncMessage,
  type SyncRecords,
} from '@chukta/core';

import type { ConnectorDependencies } from '../dependencies';
import { ingestBatch } from '../server/client';
import type { Pairing } from '../state/pairings';
import { loadSentState, saveSentState, type SentState } from '../state/sent-state';
import { readStateFile, writeStateFile } from '../state/state-file';

export interface SyncUpdate extends Pick<SyncMessage, 'origin' | 'replacesAccounts' | 'readAt'> {
  records: SyncRecords<SyncDeletion>;
  /** The state that holds once `records` are delivered. */
  state: SentState;
}

interface Delivery {
  batch: SyncRecords<SyncDeletion>;
  readTime: Date;
  rejected: RejectedRecord[];
}

/**
 * One company's state and its undelivered batches. The batches are written first and the state that lists them last,
 * so a crash leaves the whole update or none of it. A batch's file is removed once the server has confirmed it.
 */
export class Outbox {
  private constructor(
    private readonly pairing: Pairing,
    private readonly dependencies: ConnectorDependencies,
    public state: SentState,
  ) {}

  static async open(pairing: Pairing, dependencies: ConnectorDependencies): Promise<Outbox> {
    return new Outbox(pairing, dependencies, await loadSentState(dependencies.configDirectory, pairing.companyId));
  }

  private get directory(): string {
    return path.join(this.dependencies.configDirectory, `outbox-${this.pairing.companyId}`);
  }

  async enqueueUpdate({ records, state, ...options }: SyncUpdate): Promise<void> {
    const { companyId } = this.pairing;
    const sentAt = this.dependencies.getNow().toISOString();
    const pendingBatchIds = [...this.state.pendingBatchIds];
    // A crash can leave files that no state lists.
    if (pendingBatchIds.length === 0) await rm(this.directory, { recursive: true, force: true });

    const batches = splitIntoBatches(records);
    for (const [index, batch] of batches.entries()) {
      const batchId = randomUUID();
      const hasMore = index < batches.length - 1;
      const message: SyncMessage = { companyId, batchId, sentAt, readAt: sentAt, hasMore, ...options, ...batch };
      await writeStateFile(this.getBatchPath(batchId), message);
      pendingBatchIds.push(batchId);
    }
    const nextState = { ...state, pendingBatchIds };
    await saveSentState(this.dependencies.configDirectory, companyId, nextState);
    this.state = nextState;
  }

  /** Sends the pending batches in order, and yields after each. */
  async *deliverBatches(): AsyncGenerator<Delivery> {
    for (const batchId of [...this.state.pendingBatchIds]) {
      const message = await readStateFile(this.getBatchPath(batchId), syncMessageSchema);
      const sentAt = this.dependencies.getNow().toISOString();
      const result = message && (await ingestBatch(this.pairing, { ...message, sentAt }, this.dependencies));
      await rm(this.getBatchPath(batchId), { force: true });
      this.state.pendingBatchIds.shift();
      if (!result) continue;
      const readTime = new Date(message.readAt ?? sentAt);
      yield { batch: message as SyncRecords<SyncDeletion>, readTime, rejected: result.rejected };
    }
  }

  private getBatchPath(batchId: string): string {
    return path.join(this.directory, `${batchId}.json`);
  }
}
