import { InvalidArgumentError, Option, type Command } from 'commander';

import type { BooksOptions } from '../read-books';

const DATE_ORDERS = { day: 'DayFirst', month: 'MonthFirst' } as const;
const DECIMAL_MARKS = { point: 'Point', comma: 'Comma' } as const;

export interface FileOptions {
  tallyCompany?: string;
  dateOrder?: keyof typeof DATE_ORDERS;
  decimalMark?: keyof typeof DECIMAL_MARKS;
  /** Headers by field. */
  column?: Record<string, string>;
}

/** Adds the argument and the options that `preview` and `send` share. */
export function addFileOptions(command: Command): Command {
  return command
    .argument('<files...>', 'Tally XML, CSV or XLSX files, or directories that hold them')
    .option('--tally-company <name>', 'the Tally company, when the files fit several')
    .addOption(new Option('--date-order <first>', 'what comes first in a date').choices(Object.keys(DATE_ORDERS)))
    .addOption(new Option('--decimal-mark <mark>', 'the decimal mark of amounts').choices(Object.keys(DECIMAL_MARKS)))
    .option('--column <field=header>', 'the column that holds a field; repeat it for each', addColumn);
}

export function toBooksOptions({ tallyCompany, dateOrder, decimalMark, column }: FileOptions): BooksOptions {
  const mapping = {
    ...(dateOrder && { dateOrder: DATE_ORDERS[dateOrder] }),
    ...(decimalMark && { decimalMark: DECIMAL_MARKS[decimalMark] }),
  };
  return { company: tallyCompany, mapping, headersByField: column };
}

function addColumn(text: string, headersByField: FileOptions['column']): FileOptions['column'] {
  const [, field, header] = /^(\w+)=(.+)$/.exec(text) ?? [];
  if (!field || !header) throw new InvalidArgumentError('Write it as amount="Item Price".');
  return { ...headersByField, [field]: header };
}
