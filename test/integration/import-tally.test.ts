import { describe, expect, it } from 'vitest';

import { buildExportXml, buildLedgerXml, buildReceiptXml, buildSaleXml } from '../support/tally-builders';
import { buildUpload, createCompanyWith, importFile } from './fixtures/imports';

const buildTallyFile = (...rows: string[]) => buildUpload('tally.xml', buildExportXml(rows));

describe('Tally XML', () => {
  it('is read with the masters of an earlier import', async () => {
    const company = await createCompanyWith(buildTallyFile(buildLedgerXml(undefined, { GUID: 'c1' })));

    await importFile(company, buildTallyFile(buildSaleXml(), buildReceiptXml()));

    expect(await company.listDocuments('customers')).toMatchObject([{ source: 'Manual', balance: 3000_00 }]);
  });

  it('withdraws a voucher that has since been cancelled', async () => {
    const company = await createCompanyWith(buildTallyFile(buildLedgerXml(), buildSaleXml()));

    await importFile(company, buildTallyFile(buildSaleXml({ ISCANCELLED: 'Yes' })));

    expect(await company.listDocuments('customers')).toMatchObject([{ balance: 0 }]);
  });

  it('stores a closing balance only while the vouchers differ from it', async () => {
    const ledger = buildLedgerXml(undefined, { CLOSINGBALANCE: '-3000' });
    const company = await createCompanyWith(buildTallyFile(ledger, buildSaleXml()));
    const [incomplete] = await company.listDocuments('customers');

    await importFile(company, buildTallyFile(ledger, buildReceiptXml()));

    expect([incomplete, ...(await company.listDocuments('customers'))]).toMatchObject([
      { closingBalance: 3000_00 },
      { closingBalance: null },
    ]);
  });
});
