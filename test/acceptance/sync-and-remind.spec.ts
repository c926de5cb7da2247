import { expect } from '@playwright/test';

import { createHashedId } from '@/functions/src/runtime/hashing';

import {
  createOwner,
  getButton,
  getRelativeDate,
  getText,
  openReminderSheet,
  openTab,
  queueReminderOffline,
  signIn,
  syncOverdueInvoice,
  test,
} from '../support/browser-fixtures';
import { buildSyncCustomer, buildSyncInvoice, buildSyncPayment } from '../support/sync-builders';

test('an empty company shows zero totals with Connect and Add customer', async ({ page }) => {
  await signIn(page, (await createOwner()).email);

  await expect(page.getByTestId('receivable-card')).toHaveText('Total receivable₹0₹0 overdue');
  await expect(getText(page, 'Link your accounting data or add customers')).toBeVisible();
  await expect(getButton(page, /^(Connect|Add customer)$/)).toHaveCount(2);
});

test('a batch of 3 invoices that is posted twice leaves 3 invoices', async ({ page, owner }) => {
  const invoices = ['INV-1', 'INV-2', 'INV-3'].map((number) =>
    buildSyncInvoice({ number, dueDate: getRelativeDate(-10) }),
  );
  const batch = {
    companyId: owner.companyId,
    batchId: 'same',
    sentAt: new Date().toISOString(),
    customers: [buildSyncCustomer()],
    invoices,
  };

  await owner.client.postRequest('ingestBatch', batch, owner.pairing.deviceToken);
  const secondResponse = await owner.client.postRequest('ingestBatch', batch, owner.pairing.deviceToken);

  expect(await secondResponse.json()).toMatchObject({ duplicate: true });
  await openTab(page, 'Overdue');
  await expect(page.getByTestId('overdue-row')).toHaveCount(3);
});

test('a synced payment of the full amount makes the invoice Paid and takes it off Overdue', async ({ page, owner }) => {
  await syncOverdueInvoice(owner);
  await openTab(page, 'Overdue');
  await expect(page.getByTestId('overdue-row')).toContainText('₹5,000');

  await owner.sendRecords({ payments: [buildSyncPayment({ amount: 5000, date: getRelativeDate(0) })] });

  await expect(getText(page, 'Nothing is overdue')).toBeVisible();
  await page.goto(`/invoices/${createHashedId('INV-1')}`);
  await expect(page.getByRole('main')).toContainText('StatusPaid');
});

test('a reminder moves from Queued to Sent and appears in the history', async ({ page, owner }) => {
  await syncOverdueInvoice(owner);
  const row = page.getByTestId('overdue-row');
  await page.route('**/sendReminder', async (route) => {
    await expect(row).toContainText('Queued');
    await route.continue();
  });
  await openTab(page, 'Overdue');

  await openReminderSheet(page);
  await getButton(page, 'Send e-mail').click();

  await expect(row).toContainText('Sent today');
  await expect(page.getByRole('dialog')).toBeHidden();
  await openReminderSheet(page);
  await expect(page.getByRole('dialog')).toContainText(/Reminders for this invoice.*Sent/);
});

test('a reminder made offline is queued and sent when the connection returns', async ({ page, context, owner }) => {
  const address = await syncOverdueInvoice(owner);
  await queueReminderOffline(page);
  await expect(page.getByTestId('overdue-row')).toContainText('Queued');

  await context.setOffline(false);

  await expect
    .poll(() => owner.client.listMessages(address))
    .toMatchObject([{ text: expect.stringContaining('₹5,000.00') }]);
});
