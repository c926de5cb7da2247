import { describe, expect, it } from 'vitest';

import { createHashedId } from '@/functions/src/runtime/hashing';

import { buildInvoiceFields, buildPaymentFields } from '../support/account-edits';
import { buildSyncCustomer, buildSyncInvoice, buildSyncLedgerEntry, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany } from '../support/test-company';

const customerId = 'customer';
const syncRecords = {
  customers: [buildSyncCustomer()],
  invoices: [buildSyncInvoice()],
  payments: [buildSyncPayment()],
};
const syncedIds = {
  customerId: createHashedId('c1'),
  invoiceId: createHashedId('INV-1'),
  paymentId: createHashedId('p1'),
};

async function createCompanyWithInvoice(fields = buildInvoiceFields()) {
  const company = await createTestCompany();
  await company.callFunction('saveCustomer', { customerId, name: 'Lotus Interiors' });
  await company.callFunction('saveInvoice', fields);
  return company;
}

async function createSyncedCompany() {
  const company = await createTestCompany();
  await company.ingestBatch(syncRecords);
  return company;
}

describe('manual entry', () => {
  it('keeps one ledger line for each record through an edit', async () => {
    const company = await createCompanyWithInvoice();
    await company.callFunction('savePayment', buildPaymentFields({ kind: 'CreditNote', amount: 200_00 }));

    await company.callFunction('saveInvoice', buildInvoiceFields({ amount: 900_00, isEdit: true }));

    expect(await company.listDocuments('ledgerEntries')).toMatchObject([
      { voucherType: 'Sales', debit: 900_00, credit: 0 },
      { voucherType: 'Credit Note', debit: 0, credit: 200_00 },
    ]);
  });

  it('takes a void invoice out of the totals and the ledger', async () => {
    const company = await createCompanyWithInvoice();

    await company.callFunction('voidInvoice', { customerId, invoiceId: 'INV-1' });

    expect((await company.getSingleton('summary')).totals.balanceByDueDate).toEqual({});
    expect(await company.listDocuments('ledgerEntries')).toMatchObject([{ debit: 0 }]);
  });

  it('reopens the invoice of a deleted payment', async () => {
    const company = await createCompanyWithInvoice();
    await company.callFunction('savePayment', buildPaymentFields());

    await company.callFunction('removePayment', { customerId, paymentId: 'payment' });

    expect(await company.listDocuments('invoices')).toMatchObject([{ status: 'Open' }]);
    expect(await company.listDocuments('ledgerEntries')).toMatchObject([{ id: 'INV-1' }]);
  });

  it('records when a payment was last entered', async () => {
    const company = await createCompanyWithInvoice();

    await company.callFunction('savePayment', buildPaymentFields());

    expect((await company.getSingleton('activity')).lastPaymentEnteredAt).toBe(company.server.now.toISOString());
  });

  it('refuses the ID of a synced ledger entry', async () => {
    const company = await createCompanyWithInvoice();
    await company.ingestBatch({
      customers: [buildSyncCustomer()],
      ledger: [buildSyncLedgerEntry({ externalRef: 'entry' })],
    });

    const saving = company.callFunction('savePayment', buildPaymentFields({ paymentId: createHashedId('entry') }));

    await expect(saving).rejects.toMatchObject({ reason: 'invalid-request' });
  });

  it('deletes a customer with its records', async () => {
    const company = await createCompanyWithInvoice();
    await company.callFunction('savePayment', buildPaymentFields());

    await company.callFunction('removeCustomer', { customerId });

    for (const name of ['customers', 'invoices', 'payments', 'allocations', 'ledgerEntries'] as const) {
      expect(await company.listDocuments(name)).toEqual([]);
    }
  });

  it.each([
    [{ amount: -1 }, 'amount: amount-negative'],
    [{ amount: 100.5 }, 'amount: amount-invalid'],
    [{ dueDate: '2026-11-30' }, 'dueDate: due-before-date'],
    [{ invoiceId: 'second' }, 'already has number INV-1'],
  ])('refuses an invoice with %o', async (fields, message) => {
    const company = await createCompanyWithInvoice();

    await expect(company.callFunction('saveInvoice', buildInvoiceFields(fields))).rejects.toThrow(message);
  });

  it.each([
    ['Email', 'accounts@', 'email-invalid'],
    ['Mobile', '98765', 'mobile-invalid'],
  ] as const)('refuses the %s contact %s', async (kind, value, message) => {
    const company = await createCompanyWithInvoice();
    const fields = { customerId, address: { kind, value }, primary: true, whatsappOptIn: false };

    await expect(company.callFunction('saveContact', fields)).rejects.toThrow(message);
  });

  it('refuses a Viewer', async () => {
    const company = await createCompanyWithInvoice();

    const saving = company.callFunction('savePayment', buildPaymentFields(), await company.addMember('Viewer'));

    await expect(saving).rejects.toMatchObject({ reason: 'permission-denied' });
  });
});

describe('a synced customer', () => {
  it.each(['saveInvoice', 'voidInvoice', 'savePayment', 'removePayment', 'removeCustomer'] as const)(
    'refuses %s',
    async (name) => {
      const company = await createSyncedCompany();
      const fields = name === 'savePayment' ? buildPaymentFields() : buildInvoiceFields();

      await expect(company.callFunction(name, { ...fields, ...syncedIds })).rejects.toMatchObject({
        reason: 'customer-synced',
      });
    },
  );

  it('does not lose an invoice to a Manual customer that saves under its ID', async () => {
    const company = await createSyncedCompany();
    await company.callFunction('saveCustomer', { customerId, name: 'Lotus Interiors' });

    const saving = company.callFunction('saveInvoice', buildInvoiceFields({ invoiceId: syncedIds.invoiceId }));

    await expect(saving).rejects.toThrow('does not belong to customer');
  });

  it('stays paused through a sync', async () => {
    const company = await createSyncedCompany();
    await company.callFunction('setAutomationPaused', { ...syncedIds, automationPaused: true });

    await company.ingestBatch(syncRecords);

    expect(await company.listDocuments('customers')).toMatchObject([{ automationPaused: true }]);
  });

  it('keeps an undo through a sync', async () => {
    const company = await createSyncedCompany();
    await company.callFunction('undoAllocation', syncedIds);

    await company.ingestBatch(syncRecords);

    expect(await company.listDocuments('payments')).toMatchObject([{ matchMode: 'Manual', unallocated: 5000_00 }]);
  });
});

it('applies a credit note once when two phones assign it at the same time', async () => {
  const company = await createCompanyWithInvoice();
  await company.callFunction('savePayment', buildPaymentFields({ kind: 'CreditNote', amount: 500_00 }));
  await company.callFunction('undoAllocation', { paymentId: 'payment', invoiceId: 'INV-1' });
  const fields = { paymentId: 'payment', assignments: [{ invoiceId: 'INV-1', amount: 500_00 }] };

  const results = await Promise.allSettled([
    company.callFunction('assignPayment', fields),
    company.callFunction('assignPayment', fields),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await company.listDocuments('invoices')).toMatchObject([{ balance: 500_00 }]);
});

describe('an exchange rate', () => {
  const dollarInvoice = buildInvoiceFields({ currency: 'USD', amount: 100_00, date: '2026-12-08' });
  const rate = { currency: 'USD', date: '2026-12-01', rate: 83 };

  it.each([
    ['2026-11-30', null],
    ['2026-12-01', 8300_00],
    ['2026-12-08', 8300_00],
    ['2026-12-09', null],
  ])('dated %s gives an invoice of 8 December the base amount %s', async (date, amountBase) => {
    const company = await createCompanyWithInvoice(dollarInvoice);

    await company.callFunction('saveRate', { ...rate, date });

    expect(await company.listDocuments('invoices')).toMatchObject([{ amountBase }]);
  });

  it('leaves its invoices unconverted when it is deleted', async () => {
    const company = await createCompanyWithInvoice(dollarInvoice);
    await company.callFunction('saveRate', rate);

    await company.callFunction('removeRate', rate);

    expect((await company.getSingleton('summary')).totals.unconvertedBalances).toEqual({
      USD: { '2026-12-31': 100_00 },
    });
  });

  it('is refused from a Collector', async () => {
    const company = await createTestCompany();

    const saving = company.callFunction('saveRate', rate, await company.addMember('Collector'));

    await expect(saving).rejects.toMatchObject({ reason: 'permission-denied' });
  });
});
