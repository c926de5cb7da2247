import { expect, type Page } from '@playwright/test';

import { getButton, openReminderSheet, syncOverdueInvoice, test } from '../support/browser-fixtures';

const SIDEBAR_LABELS = ['Home', 'Overdue', 'Customers', 'Payments', 'Reports', 'Settings'];
const REMIND_LABEL = 'Remind Kaveri Hardware about INV-1';

test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(async ({ page, owner }) => {
  await syncOverdueInvoice(owner);
  await getButton(page, 'Overdue').press('Enter');
  await page.getByRole('heading', { name: 'Overdue' }).waitFor();
  await getButton(page, REMIND_LABEL).waitFor();
});

/** Presses Tab `pressCount` times, and returns the label of each control that takes the focus. */
async function listFocusedLabels(page: Page, pressCount: number) {
  const labels = [];
  for (let index = 0; index < pressCount; index++) {
    await page.keyboard.press('Tab');
    labels.push(await page.evaluate(() => document.activeElement?.getAttribute('aria-label')));
  }
  return labels;
}

test('Tab goes from the sidebar through the screen in reading order', async ({ page }) => {
  await getButton(page, 'Home').focus();

  expect(await listFocusedLabels(page, 14)).toEqual([
    ...SIDEBAR_LABELS.slice(1),
    'Select invoices to remind',
    'Filter by customer',
    ...['All', '1–30', '31–60', '61–90', '90+'],
    'Kaveri Hardware, INV-1, ₹5,000, 10 days late',
    REMIND_LABEL,
  ]);
});

test('Tab never reaches a screen that was left', async ({ page }) => {
  expect(await listFocusedLabels(page, 40)).not.toContain('Add');
});

test('the first Tab after opening a screen goes to its own controls', async ({ page }) => {
  await getButton(page, /^Kaveri Hardware, INV-1/).press('Enter');
  await page.getByRole('heading', { name: 'INV-1' }).waitFor();

  expect(await listFocusedLabels(page, 1)).toEqual(['Back']);
});

test('the space bar chooses an option', async ({ page }) => {
  const option = page.getByRole('radio', { name: '31–60' });

  await option.press('Space');

  await expect(option).toBeChecked();
});

test('a dialog keeps the focus inside', async ({ page }) => {
  await openReminderSheet(page);
  await getButton(page, 'Send e-mail').waitFor();

  expect(await listFocusedLabels(page, 20)).not.toContain('Home');
});

test('Escape closes a dialog and returns the focus to its button', async ({ page }) => {
  await getButton(page, REMIND_LABEL).press('Enter');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(getButton(page, REMIND_LABEL)).toBeFocused();
});
