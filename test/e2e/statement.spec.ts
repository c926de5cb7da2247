import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createHashedId } from '@/functions/src/runtime/hashing';

import { createOwner, getButton, getRelativeDate, syncOverdueInvoice, test } from '../support/browser-fixtures';
import { findStatementUrl } from '../support/statement-builders';

const customerId = createHashedId('c1');

test('downloads a customer’s statement as a PDF', async ({ page, owner }) => {
  await syncOverdueInvoice(owner);
  await page.goto(`/customers/${customerId}`);
  await getButton(page, 'Statement').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Share PDF').click();

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-.*Statement for Kaveri Hardware/s);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a customer opens the e-mail’s private link and promises a date', async ({ page }) => {
    const owner = await createOwner();
    const email = await syncOverdueInvoice(owner);
    await owner.client.callFunction('sendReminder', { companyId: owner.companyId, requestId: 'send', customerId });
    await expect.poll(() => owner.client.listMessages(email)).toHaveLength(1);
    const [message] = await owner.client.listMessages(email);

    const response = await page.goto(findStatementUrl(message!.text).href);
    await page.getByLabel('I will pay ₹5,000.00 by').fill(getRelativeDate(5));
    await getButton(page, 'Confirm date').click();

    await expect(page.getByRole('status')).toContainText('We expect your payment by');
    expect(response!.headers()).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });
});
