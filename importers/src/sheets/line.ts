import {
  MAX_AMOUNT,
  toHundredths,
  type Amount,
  type CalendarDate,
  type DecimalMark,
  type OmissionCause,
  type SheetField,
} from '@chukta/core';

import { parseNumber } from './amounts';
import type { Cell, SheetRow } from './cells';

const ZERO_PATTERN = /^(?:[-–—]|nil)$/i;
const PLACEHOLDER_PATTERN = /^(?:[-–—]*|n\/?a|nil|null|none)$/i;

export interface ValueFormat {
  /** Returns null when `text` is not a real date. */
  parseDate: (text: string) => CalendarDate | null;
  decimalMark: DecimalMark;
}

export type LineValues = Partial<Record<SheetField, Cell>>;

/** Leaves out `line`, and with it the other lines of its invoice or payment. */
export class LineError extends Error {
  override readonly name = 'LineError';

  constructor(
    readonly line: Line,
    readonly reason: OmissionCause,
    readonly field?: SheetField,
  ) {
    super(`row ${line.row.rowNumber} is omitted with cause ${reason}`);
  }
}

/** A data row by field, with the values that it takes from the rows above. A getter throws a LineError for a bad value. */
export class Line {
  constructor(
    readonly row: SheetRow,
    readonly values: LineValues,
    private readonly format: ValueFormat,
    readonly isContinuation = false,
  ) {}

  getText(field: SheetField, maxLength = Infinity): string {
    const text = String(this.values[field] ?? '');
    if (text.length > maxLength) throw new LineError(this, 'value-too-long', field);
    return PLACEHOLDER_PATTERN.test(text) ? '' : text;
  }

  getDate(field: SheetField): CalendarDate | null {
    const text = this.getText(field);
    if (text === '') return null;
    return this.format.parseDate(text) ?? this.rejectValue(field, 'date-invalid');
  }

  getNumber(field: SheetField): number | null {
    if (this.getText(field) === '') return null;
    return parseNumber(this.values[field] ?? '', this.format.decimalMark) ?? this.rejectValue(field, 'amount-invalid');
  }

  /** Negative for a credit. Accounting formats write zero as a dash or `Nil`. */
  getAmount(field: SheetField): Amount | null {
    if (ZERO_PATTERN.test(String(this.values[field]))) return 0;
    const number = this.getNumber(field);
    if (number === null) return null;
    const amount = toHundredths(number);
    return Math.abs(amount) <= MAX_AMOUNT ? amount : this.rejectValue(field, 'amount-invalid');
  }

  rejectValue(field: SheetField, cause: OmissionCause = 'value-missing'): never {
    throw new LineError(this, cause, field);
  }
}
