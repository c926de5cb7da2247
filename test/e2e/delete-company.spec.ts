import { expect } from '@playwright/test';

import { getButton, test } from '../support/browser-fixtures';

test('deleting the open company moves the Owner to their other one', async ({ page, owner }) => {
  await owner.client.registerCompany('Second Company');
  await getButton(page, 'Settings').click();
  await getButton(page, /^Companies/).click();
  await getButton(page, 'Edit Meridian Traders').click();
  await getButton(page, /^Delete company/).click();

  await page.getByLabel('Type the company’s name to confirm').fill('Meridian Traders');
  await getButton(page, 'Delete company').click();

  await expect(getButton(page, 'Second Company, switch company')).toBeVisible();
});
