import { countDaysBetween, type CalendarDate } from '../dates/calendar-date';
import { normalizeInvoiceNumber } from '../matching/invoice-number-index';
import { splitNumberedKey } from './record-keys';

/** Numbers start again each financial year, so a record that is further off is another one. */
const MAX_REDATING_DAYS = 60;

/** What decides how a sheet's records combine with earlier ones. */
export interface SheetFacts {
  /** The day on which the sheet's balances were true. */
  fileDate: CalendarDate;
  /** The first and the last date of the sheet's records. Absent without any. */
  period?: { firstDate: CalendarDate; lastDate: CalendarDate };
  isOutstandingReport: boolean;
  /** False when an invoice's amount is only what is pending of it. */
  hasInvoiceTotals: boolean;
  /** The normalized numbers of the rejected rows. */
  rejectedNumbers: ReadonlySet<string>;
}

interface EarlierInvoice {
  number: string;
  date: CalendarDate;
  statedBalance?: { amount: number; date: CalendarDate } | null;
}

/** Whether an outstanding report that gave no record for `invoice` thereby says that it is now paid. */
export function isUnlisted({ number, date, statedBalance }: EarlierInvoice, facts: SheetFacts): boolean {
  return (
    facts.isOutstandingReport &&
    statedBalance?.amount !== 0 &&
    date <= facts.fileDate &&
    (statedBalance?.date ?? date) <= facts.fileDate &&
    !facts.rejectedNumbers.has(normalizeInvoiceNumber(number))
  );
}

/**
 * Whether the sheet's new key `externalRef` corrects the date of `earlierRef`, which the sheet lacks. Only a sheet
 * whose period holds the earlier date shows that the earlier record is gone. An outstanding report also lacks paid ones.
 */
export function isRedated(earlierRef: string | null, externalRef: string | null, facts: SheetFacts): boolean {
  const { period, isOutstandingReport } = facts;
  const [earlier, current] = [splitNumberedKey(earlierRef), splitNumberedKey(externalRef)];
  if (isOutstandingReport || !period || !earlier || earlier.prefix !== current?.prefix) return false;
  const isInPeriod = earlier.date >= period.firstDate && earlier.date <= period.lastDate;
  return isInPeriod && Math.abs(countDaysBetween(earlier.date, current.date)) <= MAX_REDATING_DAYS;
}
