import { expect } from '@playwright/test';

import { getButton, inviteMember, openTab, signIn, syncOverdueInvoice, test } from '../support/browser-fixtures';

test('a role change and a removal reach the member’s open screen', async ({ page, owner, browser }) => {
  await syncOverdueInvoice(owner);
  const email = await inviteMember(page, 'Collector');
  const memberPage = await browser.newPage();
  await signIn(memberPage, email);
  await openTab(memberPage, 'Overdue');
  await expect(getButton(memberPage, /about INV-1$/)).toBeVisible();

  await getButton(page, `${email}, Collector`).click();
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await expect(getButton(memberPage, /about INV-1$/)).toHaveCount(0);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, `${email}, Viewer`).click();
  await getButton(page, 'Remove from team').click();
  await page.getByLabel('Remove this member?').getByRole('button', { name: 'Remove from team' }).click();
  await expect(getButton(memberPage, 'Create company')).toBeVisible();
  await memberPage.close();
});
