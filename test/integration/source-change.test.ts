import { beforeEach, describe, expect, it } from 'vitest';

import { buildSyncCustomer, buildSyncInvoice, buildSyncLedgerEntry } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

const EMAIL = { kind: 'Email', value: 'accounts@example.com' } as const;
let company: TestCompany;
let customerId: string;

beforeEach(async () => {
  company = await createTestCompany();
  await company.ingestBatch({
    origin: 'File',
    customers: [buildSyncCustomer({ contacts: [EMAIL] })],
    invoices: [buildSyncInvoice()],
    ledger: [buildSyncLedgerEntry()],
  });
  [{ id: customerId }] = await company.listDocuments('customers');
});

function syncLiveCustomer(externalRef = 'guid', contacts: unknown[] = []) {
  return company.ingestBatch({
    customers: [buildSyncCustomer({ externalRef, name: 'KAVERI  Hardware', contacts })],
    invoices: [buildSyncInvoice({ externalRef: 'live', customerRef: externalRef, amount: 4000 })],
  });
}

describe('a live customer that a file gave first', () => {
  it.each(['guid', 'c1'])('replaces the file’s records under the externalRef %s', async (externalRef) => {
    await syncLiveCustomer(externalRef);

    expect((await company.getSingleton('summary')).totals.balanceByDueDate).toEqual({ '2026-12-01': 4000_00 });
    expect(await company.listDocuments('ledgerEntries')).toEqual([]);
  });

  it('keeps the pause', async () => {
    await company.callFunction('setAutomationPaused', { customerId, automationPaused: true });

    await syncLiveCustomer();

    expect(await company.listDocuments('customers')).toMatchObject([{ origin: 'Live', automationPaused: true }]);
  });

  it('keeps a contact that the books lack, also after the next sync', async () => {
    await syncLiveCustomer();
    await syncLiveCustomer();

    const [{ id }] = await company.listDocuments('customers');
    expect(await company.listDocuments('contacts')).toMatchObject([{ ...EMAIL, customerId: id }]);
  });

  it('keeps the contact ID that unsubscribe links name', async () => {
    const [{ id }] = await company.listDocuments('contacts');

    await syncLiveCustomer('guid', [EMAIL]);
    await syncLiveCustomer('guid', [EMAIL]);

    expect(await company.listDocuments('contacts')).toMatchObject([{ id }]);
  });

  it('does not restore an address that a user corrected', async () => {
    const address = { ...EMAIL, value: 'ravi@example.com' };
    await company.callFunction('saveContact', {
      customerId,
      address,
      previousValue: EMAIL.value,
      whatsappOptIn: false,
      primary: true,
    });

    await syncLiveCustomer('guid', [EMAIL]);

    expect((await company.listDocuments('contacts')).filter(({ isRemoved }) => !isRemoved)).toMatchObject([address]);
  });

  it('keeps an invoice’s last reminder', async () => {
    const { reminderId } = await company.callFunction('sendReminder', { customerId });

    await syncLiveCustomer();

    expect(await company.listDocuments('invoices')).toMatchObject([{ lastReminder: { id: reminderId } }]);
  });

  it('keeps a dispute', async () => {
    const [{ id: invoiceId }] = await company.listDocuments('invoices');
    await company.callFunction('disputeInvoice', { customerId, invoiceId, reason: 'Short delivery' });

    await syncLiveCustomer();

    expect(await company.listDocuments('invoices')).toMatchObject([{ dispute: { reason: 'Short delivery' } }]);
  });

  it('keeps the reminder history', async () => {
    await company.callFunction('sendReminder', { customerId });

    await syncLiveCustomer();

    const [{ id }] = await company.listDocuments('customers');
    expect(await company.listDocuments('reminders')).toMatchObject([{ customerId: id }]);
  });
});

it.each([
  ['a live sync to a spreadsheet', { origin: 'Live' }, { origin: 'File', externalRef: 'Customer|kaveri' }],
  ['Tally XML to a spreadsheet', { origin: 'File' }, { origin: 'File', externalRef: 'Customer|kaveri' }],
  [
    'one Tally company to another',
    { origin: 'Live', booksId: 'old' },
    { origin: 'Live', externalRef: 'new', booksId: 'new' },
  ],
])('keeps a customer’s pause in a change from %s', async (_change, formerSource, nextSource) => {
  const syncCustomer = ({ origin, ...fields }) =>
    company.ingestBatch({
      origin,
      replacesAccounts: origin === 'Live',
      customers: [buildSyncCustomer(fields)],
    });
  await syncCustomer(formerSource);
  await company.callFunction('setAutomationPaused', { customerId, automationPaused: true });

  await syncCustomer(nextSource);

  expect(await company.listDocuments('customers')).toMatchObject([{ ...nextSource, automationPaused: true }]);
});

it('keeps two customers of one name in the same books apart', async () => {
  for (const externalRef of ['first', 'second']) {
    await company.ingestBatch({
      replacesAccounts: true,
      customers: [buildSyncCustomer({ externalRef, booksId: 'books' })],
    });
  }

  expect(await company.listDocuments('customers')).toHaveLength(2);
});

it('keeps two live customers of one name apart', async () => {
  await syncLiveCustomer('first');
  await syncLiveCustomer('second');

  expect(await company.listDocuments('customers')).toHaveLength(2);
});

it('deletes the records that a batch with replacesAccounts lacks', async () => {
  await syncLiveCustomer('c1');

  await company.ingestBatch({
    replacesAccounts: true,
    customers: [buildSyncCustomer()],
    invoices: [buildSyncInvoice({ number: 'INV-9' })],
  });

  expect(await company.listDocuments('invoices')).toMatchObject([{ number: 'INV-9' }]);
});
