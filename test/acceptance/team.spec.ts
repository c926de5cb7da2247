import { expect, type Page } from '@playwright/test';

import {
  createEmail,
  getButton,
  getText,
  openTab,
  signIn,
  syncOverdueInvoice,
  test,
} from '../support/browser-fixtures';

/** Invites from Home, and ends on Team. Returns the invitee's address. */
async function inviteMember(page: Page, role: string): Promise<string> {
  const email = createEmail('member');
  await getButton(page, 'Settings').click();
  await getButton(page, /^Team/).click();
  await getButton(page, 'Invite member').click();
  await page.getByLabel('E-mail address').fill(email.toUpperCase());
  await page.getByRole('radio', { name: role }).click();
  await getButton(page, 'Send invitation').click();
  await getText(page, `Invitation sent to ${email}.`).waitFor();
  return email;
}

test('a Viewer sees Overdue without Remind', async ({ page, owner, browser }) => {
  await syncOverdueInvoice(owner);
  const viewerPage = await browser.newPage();

  await signIn(viewerPage, await inviteMember(page, 'Viewer'));
  await openTab(viewerPage, 'Overdue');

  await expect(getText(viewerPage, 'INV-1').last()).toBeVisible();
  await expect(getButton(viewerPage, /^Remind/)).toHaveCount(0);
  await viewerPage.close();
});

test('an invited Collector sees only that company after signing in', async ({ page, owner, browser }) => {
  await owner.client.registerCompany('Second Company');
  const collectorPage = await browser.newPage();

  await signIn(collectorPage, await inviteMember(page, 'Collector'));
  await getButton(collectorPage, 'Meridian Traders, switch company').click();

  await expect(getButton(collectorPage, 'Meridian Traders, Collector · open now')).toBeVisible();
  await expect(getButton(collectorPage, /, (Owner|Collector|Viewer)/)).toHaveCount(1);
  await collectorPage.close();
});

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
