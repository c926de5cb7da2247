import { isBalancingAdjustment, type CallableRequest } from '@chukta/core';
import { range, sumBy } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { buildSyncCustomer } from '../support/sync-builders';
import { buildExportXml, buildLedgerXml, buildReceiptXml, buildSaleXml } from '../support/tally-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

const DAY_SECONDS = 86_400;

function buildUpload(name: string, ...lines: string[]) {
  return { name, base64: Buffer.from(lines.join('\n')).toString('base64') };
}

const buildInvoiceList = (...rows: string[]) =>
  buildUpload('invoices.csv', 'Customer,Invoice No,Date,Amount,Balance,Status', ...rows);
const buildReport = (...rows: string[]) => buildUpload('bills.csv', 'Party,Ref. No.,Date,Pending Amount', ...rows);
const buildTallyFile = (...rows: string[]) => buildUpload('tally.xml', buildExportXml(rows));

const invoiceList = buildInvoiceList('Kaveri Hardware,INV-1,2026-12-01,1000,600');
const paymentList = buildUpload('payments.csv', 'Customer,Payment Date,Amount', 'Kaveri Hardware,2026-12-20,300');
const contactList = buildUpload('contacts.csv', 'Customer,Email,Mobile,Owes', 'KAVERI  hardware,,98765 43210,0');

function importFile(
  company: TestCompany,
  file: ReturnType<typeof buildUpload>,
  fields: Partial<CallableRequest<'importFiles'>> = {},
) {
  return company.callFunction('importFiles', { importId: 'import', files: [file], ...fields });
}

function previewFile(company: TestCompany, file: ReturnType<typeof buildUpload>) {
  return company.callFunction('previewImport', { files: [file] });
}

async function createCompanyWith(file: ReturnType<typeof buildUpload>) {
  const company = await createTestCompany();
  await importFile(company, file);
  return company;
}

async function createCompanyWithTypedCustomer() {
  const company = await createTestCompany();
  await company.callFunction('saveCustomer', { customerId: 'typed', name: 'kaveri hardware' });
  return company;
}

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

async function readBalances(company: TestCompany) {
  return Object.fromEntries((await company.listDocuments('invoices')).map(({ number, balance }) => [number, balance]));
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
    ['balances', 'payments'],
    ['payments', 'balances'],
    ['balances', 'typed'],
    ['typed', 'balances', 'payments'],
    ['balances', 'typed', 'payments', 'payments'],
  ])('counts a payment once in the order %s, %s', async (...steps) => {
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

describe('a contact list', () => {
  it('gives a synced customer a contact that the next sync keeps', async () => {
    const company = await createTestCompany();
    const batch = { customers: [buildSyncCustomer({ contacts: [] })] };
    await company.ingestBatch(batch);

    await importFile(company, contactList);
    await company.ingestBatch(batch);

    expect(await company.listDocuments('contacts')).toMatchObject([{ value: '+919876543210', primary: true }]);
    expect(await company.listDocuments('customers')).toMatchObject([{ name: 'Kaveri Hardware', source: 'Sync' }]);
  });

  it('does not restore a contact that a user removed', async () => {
    const company = await createCompanyWithTypedCustomer();
    await importFile(company, contactList);
    await company.callFunction('removeContact', { customerId: 'typed', value: '+919876543210' });

    await importFile(company, contactList);

    expect(await company.listDocuments('customers')).toMatchObject([{ hasContact: false }]);
  });

  it('rejects a name that is no customer', async () => {
    const { omittedRows } = await previewFile(await createTestCompany(), contactList);

    expect(omittedRows).toMatchObject([{ cause: 'customer-unknown' }]);
  });
});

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
