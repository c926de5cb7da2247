import type { CalendarDate } from '../dates/calendar-date';

interface DatedRecord {
  id: string;
  externalRef: string | null;
  date: CalendarDate;
}

/** Orders by date, then by `externalRef` or ID. It compares code units, so that no locale changes a match. */
export function compareOldestFirst(first: DatedRecord, second: DatedRecord): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  const firstKey = first.externalRef ?? first.id;
  const secondKey = second.externalRef ?? second.id;
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

export function sortOldestFirst<T extends DatedRecord>(records: T[]): T[] {
  return [...records].sort(compareOldestFirst);
}

/** Returns how many of `records`, which must be sorted oldest first, are dated up to `date`. It bisects. */
export function countDatedUpTo(records: DatedRecord[], date: CalendarDate): number {
  let lowIndex = 0;
  let highIndex = records.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((records[middleIndex] as DatedRecord).date <= date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
