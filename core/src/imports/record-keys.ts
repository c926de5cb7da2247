import type { CalendarDate } from '../dates/calendar-date';

/** Starts the key of a credit that an outstanding report lists. The next report replaces all of a customer's. */
export const REPORT_CREDIT_LABEL = 'OnAccount';

/** A spreadsheet record's `externalRef` is `<label>|<customer>|<number>|<date>`. Any other has no label. */
export function getKeyLabel(externalRef: string | null): string | null {
  return /^(\w+)\|/.exec(externalRef ?? '')?.[1] ?? null;
}

/** Separates the date from the key of a numbered record. Null for any other key, and for a repeat of one. */
export function splitNumberedKey(externalRef: string | null): { prefix: string; date: CalendarDate } | null {
  const [, prefix, date] = /^(.+\|[^=|][^|]*)\|(\d{4}-\d\d-\d\d)$/.exec(externalRef ?? '') ?? [];
  return prefix && date ? { prefix, date } : null;
}

export function isReportCredit({ externalRef }: { externalRef: string | null }): boolean {
  return getKeyLabel(externalRef) === REPORT_CREDIT_LABEL;
}
