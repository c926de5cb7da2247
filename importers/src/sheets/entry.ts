import {
  normalizeInvoiceNumber,
  normalizeName,
  REPORT_CREDIT_LABEL,
  type Amount,
  type CalendarDate,
  type Invoice,
  type Payment,
  type SheetKind,
} from '@chukta/core';

import type { Line } from './line';

/** Whether an entry raises or lowers what the customer owes, and as what. */
export type EntryKind = { side: 'Debit'; kind: Invoice['kind'] } | { side: 'Credit'; kind: Payment['kind'] };

/** The lines of one invoice or payment. */
export type LineGroup = [Line, ...Line[]];

/** One invoice or payment of a sheet. */
export type Entry = EntryKind & {
  lines: LineGroup;
  customerName: string;
  number: string;
  date: CalendarDate;
  amount: Amount;
};

export function getCustomerRef(name: string): string {
  return `Customer|${normalizeName(name)}`;
}

/** Entries without a number are told apart by their amount. */
export function getEntryKey(entry: Entry, sheetKind: SheetKind): string {
  const { customerName, number, date, amount } = entry;
  return [
    chooseKeyLabel(entry, sheetKind),
    normalizeName(customerName),
    normalizeInvoiceNumber(number) || `=${amount}`,
    date,
  ].join('|');
}

function chooseKeyLabel({ side, kind }: EntryKind, sheetKind: SheetKind): string {
  if (sheetKind === 'Outstanding' && side === 'Credit') return REPORT_CREDIT_LABEL;
  return kind === 'Adjustment' ? side : kind;
}
