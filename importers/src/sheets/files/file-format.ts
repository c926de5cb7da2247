import { ImportError } from '../../import-error';
import type { InputFile } from '../../import-result';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Tells the format from the bytes, since a file named `.xls` may hold any of them. Refuses what cannot be read. */
export function detectFileFormat({ name, bytes }: InputFile): 'Tally' | 'Workbook' | 'Text' {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const signature = buffer.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return 'Workbook';
  if (signature === COMPOUND_FILE_SIGNATURE) throw createCompoundFileError(buffer);

  const start = buffer.toString('latin1', 0, 2000).replaceAll('\0', '');
  if (/\.xml$/i.test(name) || /<(ENVELOPE|RESPONSE)[\s>]/.test(start)) return 'Tally';
  if (/^\W*(PDF-|PNG\r|.?JFIF)|^\W*<(\?xml|!doctype|html|table)/i.test(start)) throw createNotSpreadsheetError();
  return 'Text';
}

export function createNotSpreadsheetError(): ImportError {
  return new ImportError(
    'not-a-spreadsheet',
    'This is not an XLSX, CSV or Tally XML file. If it opens in Excel, save it from there as .xlsx.',
  );
}

/** Both an Excel 97–2003 workbook and an encrypted XLSX file are OLE compound files. */
function createCompoundFileError(buffer: Buffer): ImportError {
  return buffer.includes('EncryptedPackage', 0, 'utf16le')
    ? new ImportError(
        'workbook-protected',
        'The workbook has a password. Open it in Excel and save a copy without one.',
      )
    : new ImportError('workbook-binary', 'This is an old .xls workbook. Open it in Excel and save it as .xlsx or CSV.');
}

export function decodeText(bytes: Uint8Array): string {
  const encoding = { 0xff: 'utf-16le', 0xfe: 'utf-16be' }[bytes[0] ?? 0] ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      'encoding-invalid',
      'The file is not UTF-8 or UTF-16 text. Open it in Excel and save it as .xlsx or "CSV UTF-8".',
    );
  }
}
