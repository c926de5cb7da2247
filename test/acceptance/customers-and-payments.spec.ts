import { expect } from '@playwright/test';

import { createOwner, getButton, getRelativeDate, getText, openTab, signIn, test } from '../support/browser-fixtures';
import { buildSyncCustomer, buildSyncInvoice, buildSyncPayment } from '../support/sync-builders';

test('a typed invoice of 10,000 due yesterday is on Overdue, 1 day late', async ({ page }) => {
  await signIn(page, (await createOwner()).email);
  await getButton(page, 'Add customer').click();
  await page.getByLabel('Customer name').fill('Lotus Interiors');
  await getButton(page, 'Save customer').click();

  await getButton(page, 'Add invoice').click();
  await page.getByLabel('Invoice number').fill('INV-1');
  await page.getByLabel('Amount', { exact: true }).fill('10,000');
  await page.getByLabel('Due date').fill(getRelativeDate(-1));
  await getButton(page, 'Save invoice').click();
  await getButton(page, /^INV-1/).waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Overdue');

  await expect(page.getByTestId('overdue-row')).toContainText('Lotus Interiors₹10,0001 day lateINV-1');
});

test('undoing an automatic match reopens the invoice and leaves the payment unallocated', async ({ page, owner }) => {
  await owner.sendRecords({
    customers: [buildSyncCustomer()],
    invoices: [buildSyncInvoice({ date: getRelativeDate(-40), dueDate: getRelativeDate(-10) })],
    payments: [buildSyncPayment({ date: getRelativeDate(-2) })],
  });
  await openTab(page, 'Payments');
  await page.getByRole('radio', { name: 'Matched', exact: true }).click();
  await getButton(page, /^Kaveri Hardware/).click();
  await expect(getText(page, 'Matched by amount')).toBeVisible();

  await getButton(page, 'Undo match of ₹5,000 to INV-1').click();
  await getButton(page, 'Undo match').click();

  await expect(page.getByTestId('payment-card')).toContainText('₹5,000 not yet assigned');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Unmatched (1)' })).toBeVisible();
  await openTab(page, 'Overdue');
  await expect(page.getByTestId('overdue-row')).toContainText('₹5,000');
});

test('a customer with 2 paid invoices shows Not enough history', async ({ page, owner }) => {
  await owner.sendRecords({
    customers: [buildSyncCustomer()],
    invoices: [buildSyncInvoice(), buildSyncInvoice({ number: 'INV-2' })],
    payments: [buildSyncPayment({ amount: 10_000 })],
  });

  await openTab(page, 'Customers');
  await getButton(page, /^Kaveri Hardware/).click();

  await expect(getText(page, 'Not enough history')).toBeVisible();
  await expect(getText(page, '2 are paid so far')).toBeVisible();
});
