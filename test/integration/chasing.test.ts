import { beforeEach, describe, expect, it } from 'vitest';

import { deliverReminder } from '@/functions/src/reminders/deliver-reminder';
import { createHashedId } from '@/functions/src/runtime/hashing';

import { CUSTOMER_ID, enableEmailStep, runJobsAt, syncDebtor } from '../support/followup-company';
import { buildSyncInvoice, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

const INVOICE = { customerId: CUSTOMER_ID, invoiceId: createHashedId('INV-1') };
const NOTE = { customerId: CUSTOMER_ID, noteId: 'note', kind: 'Note', text: 'Ask for the accountant' } as const;

let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  company.server.now = new Date('2027-01-08T06:00:00Z');
  await syncDebtor(company);
});

function addPromise(date: string, fields = {}) {
  const promise = { date, amount: 2000_00, currency: 'INR' };
  return company.callFunction('addNote', { ...NOTE, kind: 'Promise', promise, ...fields });
}

async function getCustomer(customerId = CUSTOMER_ID) {
  return (await company.listDocuments('customers')).find(({ id }) => id === customerId)!;
}

/** Syncs first, so that old data holds nothing. */
async function runDay(date: string) {
  company.server.now = new Date(`${date}T03:00:00Z`);
  await company.ingestBatch({});
  await runJobsAt(company, `${date}T03:30:00Z`);
}

async function listReminderDates() {
  return (await company.listDocuments('reminders')).map(({ createdAt }) => createdAt.slice(0, 10)).sort();
}

describe('notes', () => {
  it('records the author', async () => {
    await company.callFunction('addNote', NOTE, await company.addMember('Collector'));

    expect(await company.listDocuments('notes')).toMatchObject([
      { author: { userId: 'collector', name: 'collector' } },
    ]);
  });

  it.each([
    ['keeps the time of a note that waited offline', '2027-01-07T10:00:00.000Z', '2027-01-07T10:00:00.000Z'],
    ['dates no note in the future', '2027-03-01T10:00:00.000Z', '2027-01-08T06:00:00.000Z'],
  ])('%s', async (_description, createdAt, expected) => {
    await company.callFunction('addNote', { ...NOTE, createdAt });

    expect(await company.listDocuments('notes')).toMatchObject([{ createdAt: expected }]);
  });

  it('deletes them with their customer', async () => {
    await company.callFunction('saveCustomer', { customerId: 'lotus', name: 'Lotus Interiors' });
    await company.callFunction('addNote', { ...NOTE, customerId: 'lotus' });

    await company.callFunction('removeCustomer', { customerId: 'lotus' });

    expect(await company.listDocuments('notes')).toEqual([]);
  });

  it('never overwrites a note', async () => {
    await company.callFunction('addNote', NOTE);

    await company.callFunction('addNote', { ...NOTE, text: 'Rewritten' });

    expect(await company.listDocuments('notes')).toMatchObject([{ text: 'Ask for the accountant' }]);
  });
});

describe('promises', () => {
  it('holds automation through the promised date', async () => {
    await enableEmailStep(company);
    await addPromise('2027-01-10');

    for (const date of ['2027-01-09', '2027-01-10', '2027-01-11']) await runDay(date);

    expect(await listReminderDates()).toEqual(['2027-01-11']);
  });

  it('marks it Missed in the daily run while follow-ups are off', async () => {
    await addPromise('2027-01-08');

    await runDay('2027-01-09');

    expect((await getCustomer()).promiseStatus).toBe('Missed');
  });

  it('marks it Kept when the payment syncs', async () => {
    await addPromise('2027-01-10');

    await company.ingestBatch({ payments: [buildSyncPayment({ date: '2027-01-08', amount: 2000 })] });

    expect((await getCustomer()).promiseStatus).toBe('Kept');
  });

  it('marks it Kept when the payment is typed', async () => {
    const record = { customerId: 'lotus', date: '2027-01-08', currency: 'INR' };
    await company.callFunction('saveCustomer', { customerId: 'lotus', name: 'Lotus Interiors' });
    await company.callFunction('saveInvoice', {
      ...record,
      invoiceId: 'sale',
      kind: 'Sale',
      number: 'L-1',
      dueDate: '2027-01-08',
      amount: 9000_00,
    });
    await addPromise('2027-01-10', { customerId: 'lotus' });

    await company.callFunction('savePayment', {
      ...record,
      paymentId: 'receipt',
      kind: 'Receipt',
      reference: '',
      amount: 2000_00,
    });

    expect((await getCustomer('lotus')).promiseStatus).toBe('Kept');
  });

  it('marks it Kept when it waited offline until after the payment', async () => {
    await company.ingestBatch({ payments: [buildSyncPayment({ date: '2027-01-07', amount: 2000 })] });

    await addPromise('2027-01-07', { createdAt: '2027-01-06T06:00:00.000Z' });

    expect((await getCustomer()).promiseStatus).toBe('Kept');
  });

  it('leaves a replaced promise’s status on its note', async () => {
    await addPromise('2027-01-07', { noteId: 'first', createdAt: '2027-01-06T06:00:00.000Z' });

    await addPromise('2027-01-15', { noteId: 'second' });

    expect((await company.listDocuments('notes'))[0]).toMatchObject({ id: 'first', promiseStatus: 'Missed' });
  });

  it('withdraws a promise that waited offline until after a teammate’s later one', async () => {
    await addPromise('2027-01-15', { noteId: 'later' });

    await addPromise('2027-01-07', { noteId: 'earlier', createdAt: '2027-01-06T06:00:00.000Z' });

    expect(await getCustomer()).toMatchObject({ promise: { noteId: 'later' }, promiseStatus: 'Open' });
    expect((await company.listDocuments('notes'))[0]).toMatchObject({ id: 'earlier', promiseStatus: 'Cancelled' });
  });

  it.each(['2027-01-07', '2027-04-09'])('refuses the date %s', async (date) => {
    await expect(addPromise(date)).rejects.toMatchObject({ reason: 'promise-date-invalid' });
  });
});

describe('disputes', () => {
  const disputeInvoice = () =>
    company.callFunction('disputeInvoice', { ...INVOICE, reason: 'Short supply', requestId: 'dispute' });

  it('leaves the totals as they are', async () => {
    const { totals } = await company.getSingleton('summary');

    await disputeInvoice();

    expect((await company.getSingleton('summary')).totals).toEqual(totals);
  });

  it('writes one note for a repeated request', async () => {
    await disputeInvoice();
    await disputeInvoice();

    expect(await company.listDocuments('notes')).toMatchObject([
      { kind: 'Dispute', invoiceNumber: 'INV-1', text: 'Short supply' },
    ]);
  });

  it('refuses a reminder for the invoice, also after a sync has changed it', async () => {
    await disputeInvoice();
    await company.ingestBatch({ invoices: [buildSyncInvoice({ amount: 4500 })] });

    await expect(company.callFunction('sendReminder', INVOICE)).rejects.toMatchObject({ reason: 'invoice-disputed' });
  });

  it('leaves the invoice out of a reminder for everything overdue', async () => {
    await company.ingestBatch({ invoices: [buildSyncInvoice({ number: 'INV-2' })] });
    await disputeInvoice();

    await company.callFunction('sendReminder', { customerId: CUSTOMER_ID });

    expect(await company.listDocuments('reminders')).toMatchObject([{ invoiceIds: [createHashedId('INV-2')] }]);
  });

  it('skips a reminder that was queued before the dispute', async () => {
    const { reminderId } = await company.callFunction('sendReminder', INVOICE);
    await disputeInvoice();

    await deliverReminder(company.server.dependencies, company.id, reminderId);

    expect(await company.listDocuments('reminders')).toMatchObject([{ status: 'Skipped' }]);
  });

  it('sends the held step once it is resolved', async () => {
    await enableEmailStep(company);
    await disputeInvoice();
    await runDay('2027-01-09');

    await company.callFunction('resolveDispute', INVOICE);
    await runDay('2027-01-10');

    expect(await listReminderDates()).toEqual(['2027-01-10']);
  });
});

it('repeats the last step every 7 days', async () => {
  await enableEmailStep(company, 30);
  await company.callFunction('saveFollowupSettings', { settings: { repeatDays: 7 } });

  for (const date of ['2027-01-09', '2027-01-15', '2027-01-16', '2027-01-17', '2027-01-23']) await runDay(date);

  expect(await listReminderDates()).toEqual(['2027-01-09', '2027-01-16', '2027-01-23']);
});

it('limits a reminder to the selected invoices', async () => {
  await company.ingestBatch({ invoices: [buildSyncInvoice({ number: 'INV-3' })] });

  await company.callFunction('sendReminder', { customerId: CUSTOMER_ID, invoiceIds: [INVOICE.invoiceId] });

  expect(await company.listDocuments('reminders')).toMatchObject([{ invoiceNumber: 'INV-1' }]);
});
