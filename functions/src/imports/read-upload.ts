import {
  DomainError,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type ImportsErrorReason,
  type UploadedFile,
} from '@chukta/core';
import { ImportError, readFiles, type FilesResult, type ImportErrorReason, type ReadOptions } from '@chukta/importers';
import { sumBy } from 'es-toolkit';

/** Any other refusal reaches the user in the reader's own words, which name the voucher or the row. */
const REASONS_BY_READER_REASON: Partial<Record<ImportErrorReason, ImportsErrorReason>> = {
  'file-too-large': 'import-too-large',
  'too-many-rows': 'import-too-many-rows',
  'file-empty': 'import-file-empty',
  'not-a-spreadsheet': 'import-format-unknown',
  'workbook-binary': 'import-workbook-binary',
  'workbook-protected': 'import-workbook-protected',
  'no-invoices': 'import-no-invoices',
};

/** Reads one spreadsheet, or any number of Tally XML files. */
export function readUpload(uploads: UploadedFile[], options: ReadOptions): FilesResult {
  const files = uploads.map(({ name, base64 }) => ({ name, bytes: Buffer.from(base64, 'base64') }));
  const byteCount = sumBy(files, ({ bytes }) => bytes.length);
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new DomainError(
      'import-too-large',
      `the files have ${byteCount} bytes; the limit is ${MAX_IMPORT_BYTE_COUNT}`,
    );
  }
  if (files.length > 1 && !files.every(({ name }) => /\.xml$/i.test(name))) {
    throw new DomainError('import-several-spreadsheets', `${files.length} files were sent and not all are XML`);
  }

  try {
    return readFiles(files, { ...options, maxRowCount: MAX_IMPORT_ROW_COUNT });
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    const reason = REASONS_BY_READER_REASON[error.reason] ?? 'import-refused';
    throw new DomainError(reason, `the reader refused the files with reason ${error.reason}`, {
      detail: error.message,
    });
  }
}
