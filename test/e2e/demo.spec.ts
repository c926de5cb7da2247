import { expect } from '@playwright/test';

import { getButton, getText, openTab, test } from '../support/browser-fixtures';

test('the demo previews a reminder and computes a report without a request', async ({ page }) => {
  await page.goto('/welcome', { waitUntil: 'networkidle' });
  await getButton(page, 'Explore demo').waitFor();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await getButton(page, 'Explore demo').click();
  await openTab(page, 'Overdue');
  await getButton(page, /^Remind/)
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('Demo Traders');
  await getButton(page, 'Close').click();
  await openTab(page, 'Reports');
  await getButton(page, /^Cash forecast/).click();
  await expect(getText(page, /^Expected by/)).toBeVisible();

  expect(requestedUrls).toEqual([]);
});
