import { expect, type Page } from '@playwright/test';

import {
  getButton,
  openReminderSheet,
  openTab,
  queueReminderOffline,
  syncOverdueInvoice,
  test,
  type Owner,
} from '../support/browser-fixtures';

let address: string;

test.beforeEach(async ({ owner }) => {
  address = await syncOverdueInvoice(owner);
});

/** Waits until the outbox is empty, after which no further request can follow, and then counts. */
async function expectOneMessage(page: Page, owner: Owner) {
  await expect(page.getByTestId('overdue-row')).toContainText('Sent today');
  await page.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes('/outbox/')));
  await expect(page.getByRole('dialog')).toBeHidden();
  await openReminderSheet(page);
  await expect(page.getByRole('dialog')).toContainText('1 of 3 reminders used');
  expect(await owner.client.listMessages(address)).toHaveLength(1);
}

test('sends one message after a restart while queued', async ({ page, context, owner }) => {
  await queueReminderOffline(page);
  await page.close();
  await context.setOffline(false);

  const restartedPage = await context.newPage();
  await restartedPage.goto('/overdue');

  await expectOneMessage(restartedPage, owner);
});

test('sends one message after a lost response to a send that succeeded', async ({ page, owner }) => {
  await page.route(
    '**/sendReminder',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openTab(page, 'Overdue');
  await openReminderSheet(page);

  await getButton(page, 'Send e-mail').click();

  await expectOneMessage(page, owner);
});

test('sends one message after a double tap', async ({ page, owner }) => {
  await openTab(page, 'Overdue');
  await openReminderSheet(page);

  await getButton(page, 'Send e-mail').dblclick();

  await expectOneMessage(page, owner);
});

test('sends one message with two tabs open', async ({ page, context, owner }) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/overdue');
  await secondPage.getByTestId('overdue-row').waitFor();
  await queueReminderOffline(page);

  await context.setOffline(false);

  await expectOneMessage(secondPage, owner);
});
