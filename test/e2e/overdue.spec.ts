import { expect } from '@playwright/test';
import { range } from 'es-toolkit';

import {
  createEmail,
  getButton,
  getRelativeDate,
  getText,
  openReminderSheet,
  openTab,
  syncOverdueInvoice,
  test,
} from '../support/browser-fixtures';
import { buildSyncCustomer, buildSyncInvoice } from '../support/sync-builders';

test('a swipe opens the reminder sheet', async ({ page, owner }) => {
  await syncOverdueInvoice(owner);
  await openTab(page, 'Overdue');

  await page.getByTestId('overdue-row').hover({ position: { x: 240, y: 20 } });
  const { y } = (await page.getByTestId('overdue-row').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(80, y + 20, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('dialog', { name: 'Remind Kaveri Hardware' })).toBeVisible();
});

test('scrolling loads the later pages', async ({ page, owner }) => {
  const invoices = range(1, 61).map((daysLate) =>
    buildSyncInvoice({ number: `INV-${daysLate}`, dueDate: getRelativeDate(-daysLate) }),
  );
  await owner.sendRecords({ customers: [buildSyncCustomer()], invoices });
  await openTab(page, 'Overdue');
  await page.getByTestId('overdue-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getText(page, '1 day late')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a refused e-mail shows as Failed on its row', async ({ page, owner }) => {
  await syncOverdueInvoice(owner, createEmail('bounce'));
  await openTab(page, 'Overdue');

  await openReminderSheet(page);
  await getButton(page, 'Send e-mail').click();

  await expect(page.getByTestId('overdue-row')).toContainText('Failed');
});
