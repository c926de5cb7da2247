import type { SentState } from '../state/sent-state';
import type { SyncUpdate } from './outbox';
import type { SyncStatus } from './sync-status';

export interface ReadContext {
  state: SentState;
  status: SyncStatus;
  signal: AbortSignal;
}

/** Where a company's books come from. */
export interface SourceReader {
  /** True when a read that finds no change proves that the server's figures are current. */
  readonly isLive: boolean;
  /** Returns what changed since `context.state`, or null. Throws a SourceError when the books cannot be read. */
  readUpdate(context: ReadContext): Promise<SyncUpdate | null> | SyncUpdate | null;
  /** Makes the next read compare everything, whatever it remembers. */
  requestRescan(): void;
}
