import { beforeEach, describe, expect, it } from 'vitest';

import { createHashedId } from '@/functions/src/runtime/hashing';

import { CUSTOMER_ID } from '../support/followup-company';
import { buildSyncCustomer, buildSyncInvoice, buildSyncLedgerEntry, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

const DELETION = { externalRef: 'c1', deleted: true };
const EMAIL = { kind: 'Email', value: 'accounts@example.com' } as const;
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  await company.ingestBatch({
    origin: 'File',
    customers: [buildSyncCustomer({ closingBalance: 3000 })],
    invoices: [buildSyncInvoice()],
    payments: [buildSyncPayment({ amount: 2000 })],
    ledger: [buildSyncLedgerEntry()],
  });
});

function enterContact(customerId = CUSTOMER_ID) {
  const contact = { address: EMAIL, whatsappOptIn: false, primary: true };
  return company.callFunction('saveContact', { customerId, ...contact });
}

function enterNote() {
  return company.callFunction('addNote', { customerId: CUSTOMER_ID, noteId: 'note', kind: 'Note', text: 'Call at 4' });
}

function pauseAutomation() {
  return company.callFunction('setAutomationPaused', { customerId: CUSTOMER_ID, automationPaused: true });
}

function enterInvoice() {
  return company.callFunction('saveInvoice', {
    customerId: CUSTOMER_ID,
    invoiceId: 'typed',
    kind: 'Sale',
    number: 'T-1',
    date: '2027-01-04',
    dueDate: '2027-01-04',
    amount: 700_00,
    currency: 'INR',
  });
}

it.each([
  ['a contact', enterContact],
  ['a note', enterNote],
  ['a pause', pauseAutomation],
])('keeps a deleted customer as a Manual one when a user entered %s', async (_description, enterData) => {
  await enterData();

  await company.ingestBatch({ customers: [DELETION] });

  expect(await company.listDocuments('customers')).toMatchObject([
    { id: CUSTOMER_ID, source: 'Manual', balance: 0, closingBalance: null },
  ]);
});

describe('a customer with an entered contact that the new source lacks', () => {
  beforeEach(async () => {
    await enterContact();
    await company.ingestBatch({ replacesAccounts: true, customers: [DELETION] });
  });

  it('keeps the contact', async () => {
    expect(await company.listDocuments('contacts')).toMatchObject([{ ...EMAIL, customerId: CUSTOMER_ID }]);
  });

  it('loses every record of the books', async () => {
    const names = ['invoices', 'payments', 'allocations', 'ledgerEntries'] as const;

    expect((await Promise.all(names.map((name) => company.listDocuments(name)))).flat()).toEqual([]);
  });

  it('can be deleted by a user', async () => {
    await company.callFunction('removeCustomer', { customerId: CUSTOMER_ID });

    expect(await company.listDocuments('customers')).toEqual([]);
  });

  it('keeps a typed invoice when the deletion is sent again', async () => {
    await enterInvoice();

    await company.ingestBatch({ customers: [DELETION] });

    expect(await company.listDocuments('invoices')).toMatchObject([{ number: 'T-1' }]);
  });

  it('has only the records of the books once they hold it again', async () => {
    await enterInvoice();

    await company.ingestBatch({ customers: [buildSyncCustomer()], invoices: [buildSyncInvoice()] });

    expect(await company.listDocuments('customers')).toMatchObject([{ source: 'Sync', balance: 5000_00 }]);
  });
});

describe('a deleted customer that a user gives the name of a synced one', () => {
  const successorId = createHashedId('guid');
  const syncSuccessor = () =>
    company.ingestBatch({
      customers: [buildSyncCustomer({ externalRef: 'guid', name: 'Kaveri & Sons' }), DELETION],
      invoices: [buildSyncInvoice({ externalRef: 'live', customerRef: 'guid' })],
    });

  async function renameAndSync() {
    await company.callFunction('saveCustomer', { customerId: CUSTOMER_ID, name: 'Kaveri & Sons', isEdit: true });
    await syncSuccessor();
  }

  function enterPromise(customerId: string, date: string) {
    const promise = { date, amount: 1000_00, currency: 'INR' };
    return company.callFunction('addNote', { customerId, noteId: customerId, kind: 'Promise', text: '', promise });
  }

  beforeEach(async () => {
    await enterContact();
    await enterPromise(CUSTOMER_ID, '2027-01-10');
    await syncSuccessor();
  });

  it.each(['contacts', 'notes'] as const)('passes its %s to that one', async (name) => {
    await renameAndSync();

    expect(await company.listDocuments(name)).toMatchObject([{ customerId: successorId }]);
  });

  it('leaves that one its own promise', async () => {
    await enterPromise(successorId, '2027-01-20');

    await renameAndSync();

    expect(await company.listDocuments('customers')).toMatchObject([
      { promise: { date: '2027-01-20' }, promiseStatus: 'Open' },
    ]);
  });

  it('does not restore an address that a user removed from that one', async () => {
    await enterContact(successorId);
    await company.callFunction('removeContact', { customerId: successorId, value: EMAIL.value });

    await renameAndSync();

    expect(await company.listDocuments('contacts')).toMatchObject([{ isRemoved: true }]);
  });
});

it('gives a deleted customer’s contact to no namesake in the same books', async () => {
  const namesakeBatch = { origin: 'File', customers: [buildSyncCustomer({ externalRef: 'c2' })] } as const;
  await company.ingestBatch(namesakeBatch);
  await enterContact();
  await company.ingestBatch({ origin: 'File', customers: [DELETION] });

  await company.ingestBatch(namesakeBatch);

  expect(await company.listDocuments('contacts')).toMatchObject([{ customerId: CUSTOMER_ID }]);
});

it('leaves only the successor when one batch deletes and adopts a customer', async () => {
  await enterNote();

  await company.ingestBatch({ customers: [DELETION, buildSyncCustomer({ externalRef: 'guid' })] });

  expect(await company.listDocuments('customers')).toMatchObject([{ externalRef: 'guid' }]);
});
