export type ImportErrorReason =
  | 'file-too-large'
  | 'too-many-rows'
  | 'not-a-spreadsheet'
  | 'workbook-binary'
  | 'workbook-protected'
  | 'spreadsheet-damaged'
  | 'no-invoices'
  | 'question-unanswered'
  | 'file-empty'
  | 'encoding-invalid'
  | 'format-unknown'
  | 'xml-truncated'
  | 'xml-invalid'
  | 'value-invalid'
  | 'tally-error'
  | 'company-not-open'
  | 'company-not-listed'
  | 'company-ambiguous'
  | 'report-ambiguous'
  | 'voucher-type-unknown'
  | 'vouchers-missing';

/** A refusal of the input. `message` is one line for the user, with the cause and the remedy. */
export class ImportError extends Error {
  override readonly name = 'ImportError';

  constructor(
    readonly reason: ImportErrorReason,
    message: string,
  ) {
    super(message);
  }
}

/** Runs `operation`, and prefixes the message of its ImportError with `location`, such as a file's name. */
export function locateErrors<T>(location: string, operation: () => T): T {
  try {
    return operation();
  } catch (error) {
    throw error instanceof ImportError ? new ImportError(error.reason, `${location}: ${error.message}`) : error;
  }
}
