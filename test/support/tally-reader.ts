import { concatRecords, readTallyFiles, type TallyReadOptions } from '@chukta/importers';

import { buildCollectionXml, buildLedgerXml, buildVoucherXml, type buildLine } from './tally-builders';

/** Reads each of `documents` as one file. */
export function readDocuments(documents: string[], options: Partial<TallyReadOptions> = {}) {
  const files = documents.map((xml, index) => ({ name: `file-${index}.xml`, bytes: Buffer.from(xml) }));
  const result = readTallyFiles(files, { today: '2027-01-08', ...options });
  return { ...result, ...concatRecords([...result.recordsBySource.values()]) };
}

export function readRows(rows: string[], options: Partial<TallyReadOptions> = {}) {
  return readDocuments([buildCollectionXml(rows)], options);
}

export const MASTERS = [
  buildLedgerXml(),
  buildLedgerXml('Nila Stores'),
  buildLedgerXml('Current A/c', { PARENT: 'Bank Accounts' }),
];

export function readVoucher(typeName: string, ...lines: ReturnType<typeof buildLine>[]) {
  return readRows([...MASTERS, buildVoucherXml(typeName, lines)]);
}
