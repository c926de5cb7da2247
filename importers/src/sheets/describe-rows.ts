import { isRejectedRow, type OmissionCause, type OmittedRow, type SheetQuestion } from '@chukta/core';
import { groupBy, partition } from 'es-toolkit';

const CAUSE_TEXTS: Record<OmissionCause, string> = {
  heading: 'headings',
  total: 'totals',
  draft: 'drafts',
  cancelled: 'cancelled',
  'not-receivable': 'not a customer’s invoice or payment',
  duplicate: 'repeats of an earlier row',
  'no-contact': 'without a contact',
  'value-missing': 'is empty',
  'value-too-long': 'is too long',
  'date-invalid': 'is not a date',
  'date-in-future': 'is in the future',
  'amount-invalid': 'is not an amount',
  'currency-invalid': 'is not a 3-letter currency code',
  'contact-invalid': 'is not an e-mail address or a mobile number',
  'balance-exceeds-amount': 'is more than the invoice’s total',
  'balance-unknown': 'does not say how much is paid',
  'cells-shifted': 'it has more cells than the header',
  'row-conflict': 'another row has the same number and date with another total',
  'line-rejected': 'another row of the same invoice or payment has a fault',
  'customer-synced': 'the customer comes from a live sync',
  'customer-unknown': 'no spreadsheet has named this customer yet',
  'account-too-large': 'the customer has too many invoices and payments',
};

/** Returns a line for each rejected row and one for each cause of skipped rows, for the connector's output. */
export function describeOmittedRows(omittedRows: OmittedRow[]): string[] {
  const [rejectedRows, skippedRows] = partition(omittedRows, isRejectedRow);
  const skippedGroups = Object.entries(groupBy(skippedRows, ({ cause }) => CAUSE_TEXTS[cause]));
  return [
    ...rejectedRows.map(
      ({ rowNumber, cause, column, value }) =>
        `Row ${rowNumber} is left out: ${[column, value && `"${value}"`, CAUSE_TEXTS[cause]].filter(Boolean).join(' ')}.`,
    ),
    ...skippedGroups.map(([causeText, rows]) => `Rows skipped as ${causeText}: ${rows.length}.`),
  ];
}

export function describeQuestion(question: SheetQuestion): string {
  if (question.topic === 'dateOrder') {
    return `The date ${question.example} can be read day first or month first. Add --date-order day or --date-order month.`;
  }
  if (question.topic === 'decimalMark') {
    return `The amount ${question.example} can be read in two ways. Add --decimal-mark point or --decimal-mark comma.`;
  }
  const { field, emptyHeader } = question;
  const cause = emptyHeader === null ? `No column gives the ${field}.` : `The column "${emptyHeader}" is empty.`;
  return `${cause} Export the file with the ${field}, or name its column with --column ${field}=<header>.`;
}
