import { describe, expect, it } from 'vitest';

import { buildUpload, createCompanyWith, importFile, previewFile, readBalances } from './fixtures/imports';

const buildReport = (...rows: string[]) => buildUpload('bills.csv', 'Party,Ref. No.,Date,Pending Amount', ...rows);

describe('a second outstanding report', () => {
  const firstReport = buildReport(
    'Kaveri Hardware,A,2026-11-01,1000',
    'Kaveri Hardware,ADV,2026-11-03,-600',
    'Lotus Interiors,B,2026-11-02,700',
  );
  const secondReport = buildReport('Kaveri Hardware,A,2026-11-01,400');

  it('offers the bill that it no longer lists', async () => {
    const { effects } = await previewFile(await createCompanyWith(firstReport), secondReport);

    expect(effects.unlistedInvoices).toMatchObject([{ customerName: 'Lotus Interiors', number: 'B', balance: 700_00 }]);
  });

  it.each([
    [true, 0],
    [false, 700_00],
  ])('with shouldSettleUnlisted %s leaves that bill at %d', async (shouldSettleUnlisted, expectedBalance) => {
    const company = await createCompanyWith(firstReport);

    await importFile(company, secondReport, { shouldSettleUnlisted });

    expect(await readBalances(company)).toEqual({ A: 400_00, B: expectedBalance });
  });

  it('removes the credit that has been used', async () => {
    const { effects } = await previewFile(await createCompanyWith(firstReport), secondReport);

    expect(effects).toMatchObject({ removedRecordCount: 1, unallocatedChange: -600_00 });
  });
});
