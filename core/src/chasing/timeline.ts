import { orderBy } from 'es-toolkit';

import { formatInTimeZone } from '../dates/time-zone';
import type { Note } from '../entities/note';
import type { Payment } from '../entities/payment';
import type { Reminder } from '../entities/reminder';

export type TimelineRecord = Note | Reminder | Payment;

interface TimelineSource {
  /** The pages loaded so far, newest first. */
  records: TimelineRecord[];
  hasNextPage: boolean;
}

/** Merges paged lists, newest first. It ends where an unloaded page could hold a record, so that it has no gap. */
export function mergeTimeline(sources: TimelineSource[], timeZone: string): TimelineRecord[] {
  // A payment has no time of day. It sorts as its day's last event, because it usually answers the others.
  const getSortKey = (record: TimelineRecord): string =>
    'date' in record ? `${record.date} 24:00` : formatInTimeZone(record.createdAt, timeZone, 'yyyy-MM-dd HH:mm:ss.SSS');
  const boundaryKeys = sources.flatMap(({ records, hasNextPage }) =>
    hasNextPage ? records.slice(-1).map(getSortKey) : [],
  );
  const entries = sources
    .flatMap(({ records }) => records.map((record) => ({ record, sortKey: getSortKey(record) })))
    .filter(({ sortKey }) => boundaryKeys.every((boundaryKey) => sortKey >= boundaryKey));
  return orderBy(entries, ['sortKey'], ['desc']).map(({ record }) => record);
}
