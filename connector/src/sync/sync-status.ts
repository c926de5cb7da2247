import type { ConnectorError } from '../connector-error';

const MAX_ACTIVITY_COUNT = 20;
const MAX_DETAIL_COUNT = 200;

export interface Activity {
  title: string;
  time: Date;
  /** A warning's lines. Empty for a success. */
  details: string[];
}

export interface Progress {
  phase: 'Reading' | 'Sending';
  doneCount: number;
  totalCount: number;
  startTime: Date;
}

/** What the window shows of one company's sync. */
export class SyncStatus {
  lastSyncTime: Date | null = null;
  error: ConnectorError | null = null;
  progress: Progress | null = null;
  isFirstSync = false;
  /** Newest first. */
  activities: Activity[] = [];

  constructor(private readonly getNow: () => Date) {}

  addActivity(title: string, details: string[] = []): void {
    const activity = { title, details: details.slice(0, MAX_DETAIL_COUNT), time: this.getNow() };
    this.activities = [activity, ...this.activities].slice(0, MAX_ACTIVITY_COUNT);
  }

  /** Adds nothing without `details`, or when the same warning is already listed. */
  addWarning(title: string, details: string[]): void {
    const isListed = this.activities.some((activity) => activity.title === title && activity.details[0] === details[0]);
    if (details.length > 0 && !isListed) this.addActivity(title, details);
  }

  startPhase(phase: Progress['phase'], totalCount: number): Progress {
    this.progress = { phase, doneCount: 0, totalCount, startTime: this.getNow() };
    return this.progress;
  }
}
