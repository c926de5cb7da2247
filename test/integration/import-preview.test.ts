import { describe, expect, it } from 'vitest';

import { createTestCompany } from '../support/test-company';
import { buildInvoiceList, buildUpload, importFile, invoiceList, paymentList, previewFile } from './fixtures/imports';

describe('the preview', () => {
  it('gives the counts and totals, and writes nothing', async () => {
    const company = await createTestCompany();

    const { effects } = await previewFile(company, invoiceList);

    expect(effects).toMatchObject({
      newCustomerCount: 1,
      invoices: { count: 1, amountsByCurrency: { INR: 1000_00 } },
      receivableChange: 600_00,
    });
    expect(await company.listDocuments('customers')).toEqual([]);
  });

  it.each([
    ['import-too-large', [buildUpload('large.csv', 'x'.repeat(10_000_001))]],
    ['import-too-many-rows', [buildInvoiceList('a\n'.repeat(100_100))]],
    ['import-no-invoices', [buildUpload('summary.csv', 'Customer,Total', 'Kaveri Hardware,600')]],
    ['import-several-spreadsheets', [invoiceList, paymentList]],
  ])('refuses with %s', async (reason, files) => {
    const company = await createTestCompany();

    await expect(company.callFunction('previewImport', { files })).rejects.toMatchObject({ reason });
  });

  it('uses the mapping of the last import with the same headers', async () => {
    const company = await createTestCompany();
    const buildFile = (row: string) => buildUpload('own.csv', 'Who,Which,When,How much', row);
    const columns = { customer: 0, number: 1, date: 2, amount: 3 };
    await importFile(company, buildFile('Kaveri Hardware,1,2026-12-01,50'), { mapping: { columns } });

    const { layout } = await previewFile(company, buildFile('Lotus Interiors,2,2026-12-02,70'));

    expect(layout).toMatchObject({ mapping: { columns }, question: null });
  });
});
