import type { DecimalMark } from '@chukta/core';

import type { Cell } from './cells';

const DECORATION_PATTERN = /[₹$€£]|\b(?:rs\.?|inr)|\/-$|[\s'’]/gi;
const SIGN_PATTERN = /^(?<prefix>\(-\)|[-−+(]?)(?<digits>[\d.,]+)(?<suffix>[-)]?)(?<side>[dc]r\.?)?$/i;

/** Groups of two or three digits cover Indian and Western grouping; the last group always has three. */
const NUMBER_FORMATS = {
  Point: { pattern: /^(?:\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.\d+)?$/, groupMark: ',' },
  Comma: { pattern: /^(?:\d*|[1-9]\d{0,2}(?:\.\d{2,3})*\.\d{3})(?:,\d+)?$/, groupMark: '.' },
};

/** Returns the signed value of `cell`, in which `Cr` and parentheses mean negative; null when it is not a number. */
export function parseNumber(cell: Cell, decimalMark: DecimalMark): number | null {
  if (typeof cell === 'number') return Number.isFinite(cell) ? cell : null;

  const {
    prefix = '',
    digits = '',
    suffix = '',
    side = '',
  } = SIGN_PATTERN.exec(cell.replace(DECORATION_PATTERN, ''))?.groups ?? {};
  const { pattern, groupMark } = NUMBER_FORMATS[decimalMark];
  if (digits === '' || !pattern.test(digits)) return null;

  const magnitude = Number(digits.replaceAll(groupMark, '').replace(',', '.'));
  return /[-−(c]/i.test(prefix + suffix + side) ? -magnitude : magnitude;
}
