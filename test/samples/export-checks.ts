import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { sumValues } from '@chukta/core';
import { assertNoQuestion } from '@chukta/importers';

import { readSheets } from '../support/sheet-reader';
import type { SampleCheck } from './sample-check';

function readSample(filePath: string) {
  return readSheets({ name: filePath, bytes: readFileSync(filePath) });
}

export const EXPORT_CHECKS: SampleCheck[] = [
  {
    sample: 'ibm-accounts-receivable.csv',
    description: '100 customers and 2,466 invoices worth 147,703.18, all settled',
    verifySample(filePath) {
      const { records, totals } = readSample(filePath);
      assert.deepEqual(
        [
          totals.customerCount,
          records.invoices.length,
          sumValues(totals.salesByMonth),
          totals.owingCustomerCount,
          totals.unallocated,
        ],
        [100, 2466, 147_703_18, 0, 0],
      );
    },
  },
  {
    sample: 'ibm-accounts-receivable.csv',
    description: 'dates are month first',
    verifySample: (filePath) => assert.equal(readSample(filePath).records.invoices[0]?.date, '2013-01-02'),
  },
  {
    sample: 'quickbooks-import-sample.csv',
    description: 'line items add up to three invoices',
    verifySample: (filePath) =>
      assert.deepEqual(
        readSample(filePath).records.invoices.map(({ amount }) => amount),
        [90, 240, 60],
      ),
  },
  {
    sample: 'quickbooks-ageing-summary.xlsx',
    description: 'refused, with the report to export',
    verifySample: (filePath) => assert.throws(() => readSample(filePath), /lists no invoices.*Invoice List/),
  },
  {
    sample: 'zoho-billing-import-sample.csv',
    description: 'asks for the amount column',
    verifySample: (filePath) =>
      assert.throws(() => assertNoQuestion(readSample(filePath)), /No column gives the amount/),
  },
  {
    sample: 'xero-import-template.csv',
    description: 'names the empty Total column',
    verifySample: (filePath) => assert.throws(() => assertNoQuestion(readSample(filePath)), /"Total" is empty/),
  },
];
