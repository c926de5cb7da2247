import type { ConnectorProblem } from '@chukta/core';

import { SourceError, UnpairedError, type ConnectorError } from '../connector-error';
import { formatCount } from '../format-count';
import type { PairedCompany } from '../sync/sync-service';
import type { Progress } from '../sync/sync-status';
import type { Badge } from './layout';

/** Work that ends sooner would only make the window flicker. */
const MIN_PROGRESS_DURATION_MS = 1500;

const PROBLEM_TITLES: Record<ConnectorProblem, string> = {
  'tally-unreachable': 'Can’t find Tally',
  'tally-busy': 'Tally is busy',
  'company-not-open': 'Company not open',
  'company-split': 'Has a new year started?',
  'books-unreadable': 'Something in the books can’t be read',
  'directory-unreadable': 'The folder can’t be opened',
  'file-unreadable': 'A file can’t be read',
};

export function getErrorTitle(error: ConnectorError): string {
  if (error instanceof SourceError) return PROBLEM_TITLES[error.problem];
  if (error instanceof UnpairedError) return 'No longer paired';
  return error.isTemporary ? 'Can’t reach Chukta. Nothing is lost' : 'Syncing has stopped';
}

export function getVisibleProgress({ status }: PairedCompany, now: Date): Progress | null {
  const { progress, isFirstSync } = status;
  if (!progress?.totalCount) return null;
  return isFirstSync || now.getTime() - progress.startTime.getTime() >= MIN_PROGRESS_DURATION_MS ? progress : null;
}

export function getBadge(company: PairedCompany, now: Date): Badge {
  const { pairing, status } = company;
  if (!pairing.source) return { label: 'Not set up', tone: 'warning' };
  if (pairing.isPaused) return { label: 'Paused', tone: 'neutral' };
  if (status.error?.isTemporary) return { label: 'Offline', tone: 'warning' };
  if (status.error) return { label: 'Error', tone: 'danger' };
  if (getVisibleProgress(company, now)) return { label: 'Syncing', tone: 'info' };
  if (pairing.source.kind === 'Directory') return { label: 'Watching', tone: 'primary' };
  return status.lastSyncTime ? { label: 'Online', tone: 'primary' } : { label: 'Starting', tone: 'info' };
}

export function describeProgress({ phase, doneCount, totalCount }: Progress): string {
  const doneText = doneCount.toLocaleString('en-IN');
  return phase === 'Reading'
    ? `${doneText} of ${formatCount(totalCount, 'voucher')} read from Tally`
    : `${doneText} of ${formatCount(totalCount, 'part')} sent to Chukta`;
}

export function describeTimeLeft({ doneCount, totalCount, startTime }: Progress, now: Date): string {
  if (doneCount === 0) return '';
  const elapsedSeconds = (now.getTime() - startTime.getTime()) / 1000;
  const seconds = Math.max(1, (elapsedSeconds * (totalCount - doneCount)) / doneCount);
  const duration =
    seconds > 50 ? formatCount(Math.round(seconds / 60), 'minute') : `${Math.ceil(seconds / 10) * 10} seconds`;
  return `About ${duration} left`;
}

/** Adds the date to a time before today. */
export function formatClockTime(time: Date, now: Date): string {
  const isToday = time.toDateString() === now.toDateString();
  return time.toLocaleString('en-IN', { timeStyle: 'short', dateStyle: isToday ? undefined : 'medium' });
}
