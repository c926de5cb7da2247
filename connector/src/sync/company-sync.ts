import { randomUUID } from 'node:crypto';

import { createEmptySyncRecords, type ConnectorProblem } from '@chukta/core';

import { SourceError } from '../connector-error';
import type { ConnectorDependencies } from '../dependencies';
import { formatCount } from '../format-count';
import { ingestBatch, reportProblem } from '../server/client';
import type { Pairing, Source } from '../state/pairings';
import { getStateForSource } from '../state/sent-state';
import { describeChanges, describeRejections } from './describe-records';
import { hashValue } from './hash';
import { Outbox } from './outbox';
import type { SourceReader } from './source-reader';
import type { SyncStatus } from './sync-status';

const HEARTBEAT_INTERVAL_MS = 6 * 60_000;

/** Carries one company's changes from its source to the server. */
export class CompanySync {
  private outbox: Outbox | undefined;
  private nextHeartbeatTime = 0;
  private reportedProblem: ConnectorProblem | null = null;
  private pendingSummary = 'Waiting changes sent';

  constructor(
    private readonly pairing: Pairing & { source: Source },
    private readonly reader: SourceReader,
    private readonly status: SyncStatus,
    private readonly dependencies: ConnectorDependencies,
  ) {}

  requestFullSync(): void {
    this.reader.requestRescan();
    this.nextHeartbeatTime = 0;
  }

  /** Delivers what an earlier cycle left, then reads the source and delivers what changed. */
  async runCycle(signal: AbortSignal): Promise<void> {
    try {
      this.outbox ??= await Outbox.open(this.pairing, this.dependencies);
      await this.deliverBatches(this.outbox, signal);
      await this.enqueueChanges(this.outbox, signal);
      await this.deliverBatches(this.outbox, signal);
      if (this.reader.isLive) await this.confirmCurrent();
    } catch (error) {
      if (error instanceof SourceError && error.problem !== this.reportedProblem) {
        this.nextHeartbeatTime = 0;
        await reportProblem(this.pairing, error.problem, this.dependencies);
        this.reportedProblem = error.problem;
      }
      throw error;
    } finally {
      this.status.progress = null;
    }
  }

  private async enqueueChanges(outbox: Outbox, signal: AbortSignal): Promise<void> {
    const { deviceToken, source } = this.pairing;
    const sourceKey = source.kind === 'Tally' ? hashValue([deviceToken, source.guid]) : null;
    const state = getStateForSource(outbox.state, sourceKey);
    this.status.isFirstSync = source.kind === 'Tally' && state.tally === null;

    const update = await this.reader.readUpdate({ state, status: this.status, signal });
    if (!update) return;
    try {
      await outbox.enqueueUpdate(update);
    } catch (error) {
      // The reader takes its update as stored.
      this.reader.requestRescan();
      throw error;
    }
    this.pendingSummary = describeChanges(update.records);
  }

  private async deliverBatches(outbox: Outbox, signal: AbortSignal): Promise<void> {
    const progress = this.status.startPhase('Sending', outbox.state.pendingBatchIds.length);
    for await (const { batch, readTime, rejected } of outbox.deliverBatches()) {
      progress.doneCount += 1;
      this.recordDelivery(readTime);
      this.status.addWarning(`${formatCount(rejected.length, 'record')} left out`, describeRejections(batch, rejected));
      signal.throwIfAborted();
    }
    if (progress.doneCount > 0) this.status.addActivity(this.pendingSummary);
  }

  /** A heartbeat is a batch without records. */
  private async confirmCurrent(): Promise<void> {
    const now = this.dependencies.getNow();
    if (now.getTime() >= this.nextHeartbeatTime) {
      const envelope = { companyId: this.pairing.companyId, batchId: randomUUID(), sentAt: now.toISOString() };
      const message = { ...envelope, origin: 'Live' as const, hasMore: false, ...createEmptySyncRecords() };
      await ingestBatch(this.pairing, message, this.dependencies);
      this.recordDelivery(now);
    }
    this.status.lastSyncTime = now;
  }

  private recordDelivery(readTime: Date): void {
    this.status.lastSyncTime = readTime;
    this.status.error = null;
    this.nextHeartbeatTime = readTime.getTime() + HEARTBEAT_INTERVAL_MS;
    this.reportedProblem = null;
  }
}
