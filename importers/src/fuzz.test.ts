import { countSyncRecords } from '@chukta/core';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { corruptBytes, replaceParts } from '@/test/support/fuzz-input';
import { buildWorkbook } from '@/test/support/sheet-reader';
import {
  buildBill,
  buildCompanyXml,
  buildExportXml,
  buildGroupXml,
  buildLedgerXml,
  buildReceiptXml,
  buildReportXml,
  buildSaleXml,
  buildVoucherTypeXml,
  CUSTOMER,
} from '@/test/support/tally-builders';

import { ImportError } from './import-error';
import { concatRecords } from './import-result';
import { readFiles } from './read-files';

const XML_VALUE_PATTERN = /(?<=>)[^<>\r]+(?=<)|(?<==")[^"]+/g;
const XML_TAG_PATTERN = /<[^>]+>/g;

const BOOKS_XML = buildExportXml([
  buildCompanyXml('Sahyadri Supplies'),
  buildGroupXml('Retail', 'Sundry Debtors'),
  buildVoucherTypeXml('GST Sales', 'Sales'),
  buildLedgerXml(CUSTOMER, {
    PARENT: 'Retail',
    EMAIL: 'accounts@example.com',
    LEDGERMOBILE: '9876543210',
    OPENINGBALANCE: '-700.00',
    'BILLALLOCATIONS.LIST': [buildBill('OLD-1', -700, { BILLDATE: '20260301', OPENINGBALANCE: '-700' })],
  }),
  buildSaleXml({ VOUCHERTYPENAME: 'GST Sales', NARRATION: 'Pipes' }, { BILLCREDITPERIOD: '30 Days' }),
  buildReceiptXml(),
]);
const REPORT_XML = buildReportXml([{}, { BILLREF: 'ADV-1', BILLCL: '500.00' }]);

const INVOICES_CSV = [
  'Customer Name,Invoice Number,Invoice Date,Due Date,Amount,Balance,Currency,Status,Email',
  'Kaveri Hardware,INV-1,25/11/2026,25/12/2026,1000.00,400,INR,Open,accounts@example.com',
  'Orchid Pharma,INV-2,26/11/2026,26/12/2026,20.50,0,USD,Paid,orchid@example.com',
].join('\n');
const PAYMENTS_CSV = [
  'Customer Name,Payment Number,Payment Date,Amount,Invoice Number,Unused Amount',
  'Kaveri Hardware,P-1,28/11/2026,600.00,INV-1,0',
].join('\n');

function readRecordCount(bytes: Uint8Array) {
  const { recordsBySource } = readFiles([{ name: 'export', bytes }], { today: '2027-01-08' });
  return countSyncRecords(concatRecords([...recordsBySource.values()]));
}

function assertResultOrNamedError(arbitrary: fc.Arbitrary<Uint8Array | string>) {
  fc.assert(
    fc.property(arbitrary, (input) => {
      try {
        readRecordCount(Buffer.from(input));
      } catch (error) {
        if (!(error instanceof ImportError)) throw error;
      }
    }),
  );
}

describe.each([
  ['Tally books', BOOKS_XML, XML_VALUE_PATTERN, XML_TAG_PATTERN],
  ['a Tally report', REPORT_XML, XML_VALUE_PATTERN, XML_TAG_PATTERN],
  ['an invoice list', INVOICES_CSV, /[^,\n]+/g, /[,\n]/g],
  ['a payment list', PAYMENTS_CSV, /[^,\n]+/g, /[,\n]/g],
])('reading %s', (_name, text, valuePattern, syntaxPattern) => {
  it('gives records before it is changed', () => {
    expect(readRecordCount(Buffer.from(text))).toBeGreaterThan(1);
  });

  it('gives a result or a named error for any values', () => {
    assertResultOrNamedError(replaceParts(text, valuePattern));
  });

  it('gives a result or a named error for any syntax', () => {
    assertResultOrNamedError(replaceParts(text, syntaxPattern));
  });

  it.each(['utf8', 'utf16le'] as const)('gives a result or a named error for corrupt %s', (encoding) => {
    assertResultOrNamedError(corruptBytes(Buffer.from(`\ufeff${text}`, encoding)));
  });
});

describe('reading a workbook', async () => {
  const { bytes } = await buildWorkbook({
    Data: [
      ['Customer', 'Invoice No', 'Date', 'Amount'],
      ['Kaveri Hardware', 17, [46_351, 'dd/mm/yyyy'], [1000.5, '#,##0.00']],
    ],
  });
  const parts = unzipSync(bytes);

  it('gives a result or a named error for a corrupt archive', () => {
    assertResultOrNamedError(corruptBytes(bytes));
  });

  it.each(['worksheets/sheet1.xml', 'sharedStrings.xml', 'styles.xml', 'workbook.xml', '_rels/workbook.xml.rels'])(
    'gives a result or a named error for any %s',
    (name) => {
      const text = strFromU8(parts[`xl/${name}`]!);
      const textArbitrary = fc.oneof(replaceParts(text, XML_VALUE_PATTERN), replaceParts(text, XML_TAG_PATTERN));

      assertResultOrNamedError(
        textArbitrary.map((part) => zipSync({ ...parts, [`xl/${name}`]: strToU8(part) }, { level: 0 })),
      );
    },
  );
});
