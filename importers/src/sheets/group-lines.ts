import { normalizeName, type OmissionCause, type SheetKind, type SheetMapping } from '@chukta/core';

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
  const seenRows = new Set<string>();

  for (const line of lines) {
    // Two items, or two receipts without a number, can be alike.
    const rowText =
      hasItemRows || line.getText('number') === '' ? null : [line.values.customer, ...line.row.cells].join('\t');
    const cause = findSkipCause(line, isReceivable) ?? (rowText && seenRows.has(rowText) ? 'duplicate' : null);
    if (cause) {
      log.addRow(line.row, cause);
      continue;
    }
    if (rowText) seenRows.add(rowText);

    const key = getGroupKey(line, mapping.kind);
    const group = groups.get(key);
    if (group) group.push(line);
    else groups.set(key, [line]);
  }
  return [...groups.values()];
}

function findSkipCause(line: Line, isReceivable: (line: Line) => boolean): OmissionCause | null {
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

/** A line that stands alone is its own key. */
function getGroupKey(line: Line, kind: SheetKind): unknown {
  const key = normalizeName(KEY_FIELDS.map((field) => line.getText(field)).join('|'));
  if (line.getText('number') !== '') return kind === 'Outstanding' ? line : key;
  return line.values.appliedAmount === undefined
    ? line
    : `${key}|${line.getText('reference')}|${line.getText('amount')}`;
}
