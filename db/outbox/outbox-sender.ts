import { DomainError, type CallableRequest, type CommandName, type ErrorReason } from '@chukta/core';
import { onlineManager } from '@tanstack/react-query';

import { runWithTabLock } from '@/services/browser-tabs';
import { reportError } from '@/services/crash-reports';
import type { Server } from '@/services/services';

import type { Unsubscribe } from '../data-source';
import type { Outbox } from './outbox';
import type { OutboxItem, OutboxRequests } from './outbox-item';
import { findNextItem } from './send-order';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Any other reason is a refusal, which fails the item at once. A token that could not be renewed is not one. */
const MAX_ATTEMPT_COUNTS: Partial<Record<ErrorReason, number>> = {
  unavailable: Infinity,
  unauthenticated: 5,
  'server-error': 5,
};

/** Sends the outbox's waiting items one at a time, in order, while the device is online. */
export class OutboxSender {
  private isStarted = false;
  private isSending = false;
  private failedAttemptCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly outbox: Outbox,
    private readonly server: Server,
    /** Awaited before the item is removed, so that a screen shows the result before it stops showing the item. */
    private readonly onApplied: (item: OutboxItem) => Promise<unknown>,
  ) {}

  startSending(): Unsubscribe {
    this.isStarted = true;
    const subscriptions = [
      this.outbox.state.subscribe(() => this.sendItems()),
      onlineManager.subscribe(() => this.sendItems()),
    ];
    this.sendItems();

    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  private sendItems(): void {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    runWithTabLock('chukta/outbox', () => this.drainOutbox()).catch(reportError);
  }

  private async drainOutbox(): Promise<void> {
    try {
      while (this.isStarted && onlineManager.isOnline()) {
        await this.outbox.loadItems();
        // `state` is read in the tick that clears `isSending`, so an item cannot arrive unnoticed in between.
        const item = findNextItem(this.outbox.state.getState().items);
        if (!item) return;
        if (!(await this.attemptItem(item))) return this.scheduleRetry();
        this.failedAttemptCount = 0;
      }
    } finally {
      this.isSending = false;
    }
  }

  /** Returns false when the item must be tried again. */
  private async attemptItem(item: OutboxItem): Promise<boolean> {
    try {
      await this.sendRequest(item);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      this.failedAttemptCount += 1;
      if (this.failedAttemptCount < (MAX_ATTEMPT_COUNTS[error.reason] ?? 1)) return false;
      await this.outbox.updateItem(item.id, { failure: { reason: error.reason, parameters: error.parameters } });
      return true;
    }
    await this.onApplied(item);
    await this.outbox.removeItem(item.id);
    return true;
  }

  private sendRequest({ name, request }: OutboxItem): Promise<unknown> {
    if (name !== 'updateDocument') return this.server.callFunction(name, request as CallableRequest<CommandName>);
    const { path, fields } = request as OutboxRequests['updateDocument'];
    return this.server.updateDocument(path, fields);
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (this.failedAttemptCount - 1), MAX_RETRY_DELAY_MS);
    if (this.isStarted) this.retryTimer = setTimeout(() => this.sendItems(), delayMs);
  }
}
