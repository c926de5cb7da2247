import { normalizeName, type OmissionCause, type SheetMapping } from '@chukta/core';

import type { LineGroup } from './entry';
import type { Line } from './line';
import { classifyType, isCashParty, isDraft } from './line-types';
import type { OmissionLog } from './omission-log';

const KEY_FIELDS = ['customer', 'type', 'status', 'number', 'date'] as const;

/** Returns the lines of each invoice and payment. `knownNames` are the normalized names of earlier customers. */
export function groupLines(
  lines: Line[],
  mapping: SheetMapping,
  knownNames: Iterable<string>,
  log: OmissionLog,
): LineGroup[] {
  const isReceivable = createReceivableFilter(lines, mapping, knownNames);
  const hasItemRows = (mapping.columns.item ?? mapping.columns.lineAmount) !== undefined || mapping.kind === 'Vouchers';
  const groups = new Map<unknown, LineGroup>();
  const checkRepeated = createRepeatCheck();

  for (const line of lines) {
    const cause = findSkipCause(line, isReceivable);
    const key = getGroupKey(line);
    const group = groups.get(key);
    if (cause) log.addRow(line.row, cause);
    else if (!group) groups.set(key, [line]);
    // Two items of one invoice can be alike.
    else if (!hasItemRows && checkRepeated(line, group[0])) log.addRow(line.row, 'duplicate');
    else group.push(line);
  }
  // The instalments of a bill share its number and date, but each has its own due date.
  return mapping.kind === 'Outstanding' ? [...groups.values()].flat().map((line) => [line]) : [...groups.values()];
}

/** The returned function remembers each line, and tells whether its group already had an equal one. */
function createRepeatCheck(): (line: Line, firstLine: Line) => boolean {
  const seenTexts = new Set<string>();
  const getRowText = ({ values, row }: Line): string => [values.customer, ...row.cells].join('\t');
  return (line, firstLine) => {
    const isRepeated = seenTexts.add(getRowText(firstLine)).has(getRowText(line));
    seenTexts.add(getRowText(line));
    return isRepeated;
  };
}

function findSkipCause(line: Line, isReceivable: (line: Line) => boolean): OmissionCause | null {
  if (line.row.isShifted) return null;
  const name = line.getText('customer');
  // Tally writes this in place of the party of a cancelled voucher.
  if (/^\(cancelled ?\)$/i.test(name)) return 'cancelled';
  if (isDraft(line.getText('status'))) return 'draft';
  return isCashParty(name) || !isReceivable(line) ? 'not-receivable' : null;
}

/** A day book names every kind of ledger. Its customers are the parties of its sales, receipts and credit notes. */
function createReceivableFilter(
  lines: Line[],
  { kind, columns }: SheetMapping,
  knownNames: Iterable<string>,
): (line: Line) => boolean {
  const getType = (line: Line): string => classifyType(line.getText('type')) ?? '';
  if (kind !== 'Vouchers') return (line) => getType(line) !== 'Other';
  if (columns.account !== undefined)
    return (line) => /receivable|debtors/i.test(line.getText('account')) && line.getText('customer') !== '';

  const getName = (line: Line): string => normalizeName(line.getText('customer'));
  const partyLines = lines.filter(
    (line) => !line.isContinuation && ['Sale', 'Receipt', 'CreditNote'].includes(getType(line)),
  );
  const names = new Set([...knownNames, ...partyLines.map(getName)]);
  return (line) =>
    names.has(getName(line)) && (getType(line) !== 'Other' || /^purchases?$/i.test(line.getText('type')));
}

/** Two receipts without a number can be alike, so such a line is its own key. */
function getGroupKey(line: Line): unknown {
  const key = normalizeName(KEY_FIELDS.map((field) => line.getText(field)).join('|'));
  if (line.getText('number') !== '') return key;
  return line.values.appliedAmount === undefined
    ? line
    : `${key}|${line.getText('reference')}|${line.getText('amount')}`;
}
