import type { CalendarDate } from '../dates/calendar-date';
import { normalizeInvoiceNumber } from '../matching/invoice-number-index';

/** What decides how a sheet's records combine with earlier ones. */
export interface SheetFacts {
  /** The day on which the sheet's balances were true. */
  fileDate: CalendarDate;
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
