import { isBalancingAdjustment } from '@chukta/core';
import { range, sumBy } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { buildSyncCustomer } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';
import {
  buildInvoiceList,
  createCompanyWith,
  createCompanyWithTypedCustomer,
  importFile,
  invoiceList,
  paymentList,
  previewFile,
  readBalances,
} from './fixtures/imports';

const DAY_SECONDS = 86_400;

function enterPayment(company: TestCompany, date: string) {
  return company.callFunction('savePayment', {
    customerId: 'typed',
    paymentId: 'typed',
    kind: 'Receipt',
    date,
    amount: 300_00,
    currency: 'INR',
    reference: '',
  });
}

describe('a known invoice number under another date', () => {
  const redatedRow = 'Kaveri Hardware,INV-1,2026-12-03,1000,600';

  it('is the same invoice when the file spans the earlier date', async () => {
    const company = await createCompanyWith(invoiceList);

    await importFile(company, buildInvoiceList('Kaveri Hardware,INV-0,2026-11-20,50,50', redatedRow));

    expect(await company.listDocuments('customers')).toMatchObject([{ balance: 650_00 }]);
  });

  it('is another invoice in the file of a later period', async () => {
    const company = await createCompanyWith(invoiceList);

    await importFile(company, buildInvoiceList(redatedRow));

    expect(await company.listDocuments('customers')).toMatchObject([{ balance: 1200_00 }]);
  });
});

describe('an import', () => {
  it.each(['previewImport', 'importFiles'] as const)('refuses %s to a Collector', async (name) => {
    const company = await createTestCompany();
    const request = { importId: 'import', files: [invoiceList] };

    await expect(company.callFunction(name, request, await company.addMember('Collector'))).rejects.toMatchObject({
      reason: 'permission-denied',
    });
  });

  it('creates Manual customers at the balances of the file', async () => {
    const company = await createCompanyWith(invoiceList);

    expect(await company.listDocuments('customers')).toMatchObject([
      { source: 'Manual', origin: 'Import', balance: 600_00 },
    ]);
  });

  it('changes nothing when repeated after a later payment', async () => {
    const company = await createCompanyWithTypedCustomer();
    await importFile(company, invoiceList);
    company.server.advanceClock(2 * DAY_SECONDS);
    await enterPayment(company, '2027-01-09');
    const summary = await company.getSingleton('summary');

    await importFile(company, invoiceList);

    expect(await company.getSingleton('summary')).toEqual(summary);
    expect(await readBalances(company)).toEqual({ 'INV-1': 300_00 });
  });

  it.each([
    [['balances', 'payments']],
    [['payments', 'balances']],
    [['balances', 'typed']],
    [['typed', 'balances', 'payments']],
    [['balances', 'typed', 'payments', 'payments']],
  ])('counts a payment once in the order %j', async (steps) => {
    const company = await createCompanyWithTypedCustomer();

    for (const step of steps) {
      if (step === 'typed') await enterPayment(company, '2026-12-19');
      else await importFile(company, step === 'balances' ? invoiceList : paymentList);
    }

    const payments = await company.listDocuments('payments');
    expect(await readBalances(company)).toEqual({ 'INV-1': 600_00 });
    expect(payments.filter(isBalancingAdjustment)).toMatchObject([{ amount: 100_00 }]);
    expect(sumBy(await company.listDocuments('ledgerEntries'), ({ debit, credit }) => debit - credit)).toBe(600_00);
  });

  it('does not add an invoice that was entered by hand', async () => {
    const company = await createCompanyWithTypedCustomer();
    await company.callFunction('saveInvoice', {
      customerId: 'typed',
      invoiceId: 'typed',
      kind: 'Sale',
      number: 'inv-1',
      date: '2026-12-02',
      dueDate: '2026-12-31',
      amount: 1000_00,
      currency: 'INR',
    });

    await importFile(company, invoiceList);

    expect(await company.listDocuments('invoices')).toMatchObject([
      { id: 'typed', dueDate: '2026-12-31', balance: 600_00 },
    ]);
  });

  it('removes an invoice that a later file shows as cancelled', async () => {
    const company = await createCompanyWith(invoiceList);

    await importFile(company, buildInvoiceList('Kaveri Hardware,INV-1,2026-12-01,1000,1000,Void'));

    expect([await readBalances(company), await company.listDocuments('ledgerEntries')]).toEqual([{}, []]);
  });

  it('rejects the rows of a synced customer', async () => {
    const company = await createTestCompany();
    await company.ingestBatch({ customers: [buildSyncCustomer()] });

    await importFile(company, invoiceList);

    expect((await previewFile(company, invoiceList)).omittedRows).toMatchObject([
      { rowNumber: 2, cause: 'customer-synced' },
    ]);
    expect(await readBalances(company)).toEqual({});
  });

  it('writes an account larger than one transaction', async () => {
    const company = await createCompanyWith(
      buildInvoiceList(...range(1010).map((index) => `Kaveri Hardware,${index},2026-12-01,10,10`)),
    );

    expect(await company.listDocuments('customers')).toMatchObject([{ balance: 10_100_00 }]);
  });

  it('holds reminders when its time runs out, until a call with the cursor finishes it', async () => {
    const company = await createTestCompany();
    const file = buildInvoiceList(...range(61).map((index) => `Customer ${index},${index},2026-12-01,10,10`));
    const clock = vi.spyOn(company.server.dependencies, 'getNow').mockReturnValueOnce(new Date('2027-01-08T05:00:00Z'));

    const { cursor } = await importFile(company, file);
    const interrupted = await company.getSingleton('activity');
    clock.mockRestore();
    await importFile(company, file, { cursor });

    expect(interrupted).toMatchObject({ isImporting: true, lastImportAt: null });
    expect(await company.getSingleton('activity')).toMatchObject({
      isImporting: false,
      lastImportAt: '2027-01-08T06:00:00.000Z',
    });
    expect((await company.getSingleton('summary')).totals.customerCount).toBe(61);
  });
});
