import { isEqual, sortBy } from 'es-toolkit';

import { ImportError, locateErrors } from '../import-error';
import type { InputFile } from '../import-result';
import { isReceivable } from './parsing/bills';
import { parseTallyDocument, type TallyDocument } from './parsing/document';
import { getNameKey } from './parsing/masters';

/**
 * Parses `files` one at a time into one document, whatever their order. Of a row's versions the one with the highest
 * ALTERID is the latest, and among equals the one whose file's name sorts last. Masters keep all, oldest first.
 */
export function combineFiles(files: Iterable<InputFile>): TallyDocument {
  const parsedFiles = Array.from(files, ({ name, bytes }) => ({ name, ...locateErrors(name, () => parseFile(bytes)) }));
  const documents = sortBy(parsedFiles, ['name']);
  assertSingleReport(documents);

  function listVersions<Row extends { alterId: number }>(getRows: (document: TallyDocument) => Row[]): Row[] {
    return documents.flatMap(getRows).sort((first, second) => first.alterId - second.alterId);
  }

  const companies = documents.flatMap((document) => document.companies);
  const vouchers = listVersions((document) => document.vouchers);
  const reportBills = documents.flatMap((document) => document.reportBills);
  return {
    companies: keepLastVersions(companies, ({ name, number }) => `${number}/${name}`),
    groups: listVersions(({ groups }) => groups),
    voucherTypes: listVersions(({ voucherTypes }) => voucherTypes),
    ledgers: listVersions(({ ledgers }) => ledgers),
    vouchers: keepLastVersions(vouchers, ({ guid }) => guid),
    reportBills: keepLastVersions(reportBills, ({ partyName, date, name }) =>
      getNameKey(`${partyName}/${date}/${name}`),
    ),
  };
}

export function keepLastVersions<Row>(rows: Row[], getKey: (row: Row) => string): Row[] {
  return [...new Map(rows.map((row) => [getKey(row), row])).values()];
}

/** A report states no date, and an older one lists bills that have since been paid. */
function assertSingleReport(documents: (TallyDocument & { name: string })[]): void {
  const [first, ...others] = documents.filter(({ reportBills }) => reportBills.some(isReceivable));
  const second = others.find(({ reportBills }) => !isEqual(reportBills, first?.reportBills));
  if (!first || !second) return;
  const message = `${first.name} and ${second.name} are different Bills Receivable reports. Keep only the latest.`;
  throw new ImportError('report-ambiguous', message);
}

/** Tally answers for a closed company with no rows and no error, so an empty file must not pass as empty books. */
function parseFile(bytes: Uint8Array): TallyDocument {
  const document = parseTallyDocument(bytes);
  if (Object.values(document).some((rows: unknown[]) => rows.length > 0)) return document;
  throw new ImportError(
    'file-empty',
    'The export is empty: the company was not open in Tally, or the period has no entries. Export it again or leave it out.',
  );
}
