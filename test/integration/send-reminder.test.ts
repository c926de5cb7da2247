import { beforeEach, describe, expect, it } from 'vitest';

import { deliverReminder } from '@/functions/src/reminders/deliver-reminder';
import { createHashedId } from '@/functions/src/runtime/hashing';

import { buildSyncCustomer, buildSyncInvoice, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

const target = { customerId: createHashedId('c1'), invoiceId: createHashedId('INV-1') };
let company: TestCompany;

function buildCustomerWithEmail(value: string, name = 'Kaveri Hardware') {
  return buildSyncCustomer({ name, contacts: [{ kind: 'Email', value }] });
}

async function queueReminder(fields = {}) {
  const { reminderId } = await company.callFunction('sendReminder', { ...target, ...fields });
  return reminderId;
}

function runDelivery(reminderId: string) {
  return deliverReminder(company.server.dependencies, company.id, reminderId);
}

beforeEach(async () => {
  company = await createTestCompany();
  await company.ingestBatch({
    customers: [buildCustomerWithEmail('accounts@example.com')],
    invoices: [buildSyncInvoice()],
  });
});

describe('sendReminder', () => {
  it('queues one reminder for a repeated requestId', async () => {
    await queueReminder({ requestId: 'same' });
    await queueReminder({ requestId: 'same' });

    expect(await company.listDocuments('reminders')).toMatchObject([
      { status: 'Queued', kind: 'Manual', sentBy: 'owner' },
    ]);
  });

  it('refuses a paid invoice', async () => {
    await company.ingestBatch({ payments: [buildSyncPayment()] });

    await expect(queueReminder()).rejects.toMatchObject({ reason: 'nothing-owed' });
  });

  it('refuses another customer’s invoice', async () => {
    await company.ingestBatch({ customers: [buildSyncCustomer({ externalRef: 'c2' })] });

    await expect(queueReminder({ customerId: createHashedId('c2') })).rejects.toMatchObject({
      reason: 'invoice-not-found',
    });
  });

  it('refuses a customer without a contact', async () => {
    await company.ingestBatch({ customers: [buildSyncCustomer({ contacts: [] })] });

    await expect(queueReminder()).rejects.toMatchObject({ reason: 'no-contact' });
  });

  it('refuses a Viewer', async () => {
    const viewerId = await company.addMember('Viewer');

    await expect(company.callFunction('sendReminder', target, viewerId)).rejects.toMatchObject({
      reason: 'permission-denied',
    });
  });
});

it('queues one of two simultaneous sends for the week’s last reminder', async () => {
  for (let index = 0; index < 2; index++) await queueReminder();

  await Promise.allSettled([queueReminder(), queueReminder()]);

  expect(await company.listDocuments('reminders')).toHaveLength(3);
});

describe('with 3 reminders this week', () => {
  beforeEach(async () => {
    for (let index = 0; index < 3; index++) await queueReminder();
  });

  it('refuses a fourth', async () => {
    await expect(queueReminder()).rejects.toMatchObject({ reason: 'weekly-cap-reached' });
  });

  it('queues a fourth with overrideCap', async () => {
    await queueReminder({ overrideCap: true });

    expect(await company.listDocuments('reminders')).toHaveLength(4);
  });
});

describe('delivery', () => {
  it('asks for the balance at the time of delivery', async () => {
    const reminderId = await queueReminder();
    await company.ingestBatch({ payments: [buildSyncPayment({ amount: 2000 })] });

    await runDelivery(reminderId);

    const balance = expect.stringContaining('₹3,000.00');
    expect(company.server.messages).toMatchObject([{ to: 'accounts@example.com', text: balance, html: balance }]);
  });

  it('records Sent on the invoice', async () => {
    await runDelivery(await queueReminder());

    expect(await company.listDocuments('invoices')).toMatchObject([{ lastReminder: { status: 'Sent' } }]);
  });

  it('sends once when the trigger runs twice', async () => {
    const reminderId = await queueReminder();

    await Promise.all([runDelivery(reminderId), runDelivery(reminderId)]);

    expect(company.server.messages).toHaveLength(1);
  });

  it('skips a reminder whose invoice was paid after it was queued', async () => {
    const reminderId = await queueReminder();
    await company.ingestBatch({ payments: [buildSyncPayment()] });

    await runDelivery(reminderId);

    expect(await company.listDocuments('reminders')).toMatchObject([{ status: 'Skipped', error: 'nothing-owed' }]);
  });

  it.each([
    ['bounce@example.com', 'refused-permanently'],
    ['busy@example.com', 'refused-temporarily'],
  ])('fails a reminder to %s as %s', async (address, error) => {
    await company.ingestBatch({ customers: [buildCustomerWithEmail(address)] });

    await runDelivery(await queueReminder());

    expect(await company.listDocuments('reminders')).toMatchObject([{ status: 'Failed', error }]);
  });

  it('keeps markup in a customer’s name as text', async () => {
    await company.ingestBatch({ customers: [buildCustomerWithEmail('accounts@example.com', '<b>A & B</b>')] });

    await runDelivery(await queueReminder());

    expect(company.server.messages[0]?.html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
  });
});
