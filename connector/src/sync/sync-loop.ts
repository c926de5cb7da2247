import { ConnectorError, UnpairedError } from '../connector-error';
import type { ConnectorDependencies } from '../dependencies';
import type { CompanySync } from './company-sync';
import type { SyncStatus } from './sync-status';

/** With a poll every 2 s, the longest delay is about a minute. */
const MAX_BACKOFF_FACTOR = 32;

/** Runs a company's cycles one after another, from its creation until `stopLoop`. Each failure doubles the delay. */
export class SyncLoop {
  private readonly abortController = new AbortController();
  private readonly completion: Promise<void>;
  private endDelay: (() => void) | undefined;

  constructor(
    private readonly sync: CompanySync,
    private readonly status: SyncStatus,
    private readonly dependencies: ConnectorDependencies,
  ) {
    this.completion = this.runCycles(this.abortController.signal);
  }

  syncNow(): void {
    this.status.addActivity('Full check started');
    this.sync.requestFullSync();
    this.endDelay?.();
  }

  /** Resolves when the request in progress has ended. */
  stopLoop(): Promise<void> {
    this.abortController.abort();
    this.endDelay?.();
    return this.completion;
  }

  private async runCycles(signal: AbortSignal): Promise<void> {
    let backoffFactor = 1;
    while (!signal.aborted) {
      try {
        await this.sync.runCycle(signal);
        this.status.error = null;
        backoffFactor = 1;
      } catch (error) {
        if (signal.aborted) return;
        this.status.error = this.toConnectorError(error);
        if (error instanceof UnpairedError) return;
        backoffFactor = Math.min(backoffFactor * 2, MAX_BACKOFF_FACTOR);
      }
      if (!signal.aborted) await this.waitForDelay(this.dependencies.pollIntervalMs * backoffFactor);
    }
  }

  private waitForDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, delayMs);
      this.endDelay = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  private toConnectorError(error: unknown): ConnectorError {
    if (error instanceof ConnectorError) return error;
    this.dependencies.writeError(error instanceof Error ? (error.stack ?? error.message) : String(error));
    return new ConnectorError('Something unexpected went wrong. If this goes on, restart the connector.');
  }
}
