import { expect } from '@playwright/test';

import {
  getButton,
  getText,
  inviteMember,
  openTab,
  signIn,
  syncOverdueInvoice,
  test,
} from '../support/browser-fixtures';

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
