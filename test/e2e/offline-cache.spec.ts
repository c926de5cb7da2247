import { expect } from '@playwright/test';

import { PORTS } from '@/dev/addresses';

import {
  createOwner,
  getButton,
  getText,
  openTab,
  submitCredentials,
  syncOverdueInvoice,
  test,
} from '../support/browser-fixtures';

test.beforeEach(async ({ page, owner }) => {
  await syncOverdueInvoice(owner);
  await openTab(page, 'Overdue');
  await expect(page.getByTestId('overdue-row')).toContainText('Kaveri Hardware');
  await openTab(page, 'Home');
});

test('keeps the cached figures when Firestore is unreachable after a reload', async ({ page }) => {
  await page.route(
    ({ port }) => port !== String(PORTS.app),
    (route) => route.abort(),
  );

  await page.reload();

  await expect(getText(page, /^Couldn’t refresh · last updated/)).toBeVisible();
  await expect(page.getByTestId('receivable-card')).toContainText('₹5,000');
});

test('stores no customer name in clear', async ({ page }) => {
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));

  expect(storedText).toContain('/cache/');
  expect(storedText).not.toContain('Kaveri');
});

test('shows a second user nothing of the first', async ({ page }) => {
  const secondOwner = await createOwner('Second Company');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await getButton(page, 'Sign in').click();
  await submitCredentials(page, secondOwner.email);

  await expect(getText(page, 'Second Company')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Kaveri|Meridian|₹5,000/);
});
