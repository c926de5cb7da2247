import type { Amount, SheetField, SheetKind, SheetMapping } from '@chukta/core';
import { sum, sumBy } from 'es-toolkit';

import type { Entry, EntryKind, LineGroup } from './entry';
import { LineError, type Line } from './line';
import { classifyType, isCancelled, type LineType } from './line-types';

export const MAX_NAME_LENGTH = 200;
export const MAX_NUMBER_LENGTH = 100;

export function isCancelledLine(line: Line): boolean {
  return isCancelled(`${line.getText('status')} ${line.getText('type')}`);
}

/** `paymentSign` is the sign with which the sheet writes money received. */
export function parseEntry(lines: LineGroup, mapping: SheetMapping, paymentSign: number): Entry {
  const sheetKind = mapping.kind;
  const [line] = lines;
  if (lines.some(({ row }) => row.isShifted)) throw new LineError(line, 'cells-shifted');
  const customerName = line.getText('customer', MAX_NAME_LENGTH) || line.rejectValue('customer');
  const date = line.getDate('date') ?? line.rejectValue('date');
  const writtenAmount =
    sumLines(lines, mapping) ?? (isCancelledLine(line) ? 0 : line.rejectValue(getAmountField(mapping)));
  const debit = sheetKind === 'Payments' ? -paymentSign * writtenAmount : writtenAmount;

  const number = line.getText('number', MAX_NUMBER_LENGTH);
  // Marg marks an entry on account by the first character of its number.
  const isOnAccount = sheetKind === 'Outstanding' && /^(?:[*#]|on account$|$)/i.test(number);
  const entryKind = classifyEntry(sheetKind, isOnAccount ? 'Adjustment' : classifyType(line.getText('type')), debit);
  if (number === '' && sheetKind === 'Invoices' && entryKind.side === 'Debit') line.rejectValue('number');
  return { ...entryKind, lines, customerName, number, date, amount: Math.abs(writtenAmount) };
}

function getAmountField({ kind, columns }: SheetMapping): SheetField {
  if (kind === 'Outstanding') return 'balance';
  return (['amount', 'lineAmount', 'debit'] as const).find((field) => columns[field] !== undefined) ?? 'balance';
}

/** Returns debit minus credit. The columns decide the side, whatever Dr or Cr their cells carry. */
function getPostedAmount(line: Line): Amount {
  return Math.abs(line.getAmount('debit') ?? 0) - Math.abs(line.getAmount('credit') ?? 0);
}

function sumLines(lines: LineGroup, { kind: sheetKind, columns }: SheetMapping): Amount | null {
  const [line] = lines;
  if (sheetKind === 'Vouchers')
    return (line.values.debit ?? line.values.credit) === undefined ? null : sumBy(lines, getPostedAmount);
  if (sheetKind === 'Outstanding') return getBillAmount(line);

  if ((columns.amount ?? columns.lineAmount) === undefined) return line.getAmount('balance');

  const totals = lines.flatMap((each) => each.getAmount('amount') ?? []);
  if (totals.length === 0) return sumItems(lines);
  // A payment's rows either repeat its amount beside the part applied to each invoice, or give only the parts.
  if (line.values.invoiceNumber !== undefined && line.values.appliedAmount === undefined) return sum(totals);
  if (new Set(totals).size > 1) throw new LineError(line, 'row-conflict');
  return totals[0] ?? null;
}

function sumItems(lines: LineGroup): Amount | null {
  const amounts = lines.flatMap((line) => line.getAmount('lineAmount') ?? []);
  return amounts.length > 0 ? sum(amounts) : null;
}

/** A credit counts with what is left of it. A bill debited again can have more pending than it opened with. */
function getBillAmount(line: Line): Amount | null {
  const balance = line.getAmount('balance');
  return balance === null || balance < 0 ? balance : Math.max(balance, line.getAmount('amount') ?? 0);
}

function classifyEntry(sheetKind: SheetKind, type: LineType | null, debit: Amount): EntryKind {
  const isMoney = type === 'Receipt' || type === 'Payment' || (sheetKind === 'Payments' && type !== 'CreditNote');
  if (isCredit(sheetKind, type, debit)) {
    if (sheetKind === 'Outstanding') return { side: 'Credit', kind: 'Adjustment' };
    if (isMoney) return { side: 'Credit', kind: 'Receipt' };
    const isAdjustment = type === 'Adjustment' || (sheetKind === 'Vouchers' && type !== 'CreditNote');
    return { side: 'Credit', kind: isAdjustment ? 'Adjustment' : 'CreditNote' };
  }
  if (isMoney) return { side: 'Debit', kind: 'Reversal' };
  return {
    side: 'Debit',
    kind: type === 'Sale' || (type === null && sheetKind !== 'Vouchers') ? 'Sale' : 'Adjustment',
  };
}

/** An invoice list may write its credit notes and receipts as positive amounts. */
function isCredit(sheetKind: SheetKind, type: LineType | null, debit: Amount): boolean {
  if (sheetKind === 'Payments') return debit <= 0;
  return debit < 0 || (sheetKind === 'Invoices' && (type === 'CreditNote' || type === 'Receipt' || type === 'Payment'));
}
