import { expect } from '@playwright/test';

import { BackendClient } from '@/dev/backend-client';

import { createEmail, getButton, syncOverdueInvoice, test } from '../support/browser-fixtures';

test('Hindi chosen in Settings survives a reload and leaves an English reminder in English', async ({
  page,
  owner,
}) => {
  const customerAddress = await syncOverdueInvoice(owner);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await page.getByRole('heading', { name: 'सेटिंग' }).waitFor();

  await page.goto('/overdue');
  await getButton(page, /INV-1 की याद दिलाएँ$/).click();
  const previewText = await page.getByText(/^Dear Kaveri Hardware/).innerText();
  await getButton(page, 'ईमेल भेजें').click();

  await expect
    .poll(() => new BackendClient().listMessages(customerAddress))
    .toMatchObject([{ text: expect.stringContaining(previewText) }]);
});

test.describe('on a Hindi device', () => {
  test.use({ locale: 'hi-IN' });

  test('a new user’s company writes to its customers in Hindi', async ({ page }) => {
    const email = createEmail();
    await page.goto('/sign-up');
    await page.getByRole('textbox').fill(email);
    await getButton(page, 'कोड भेजें').click();
    await page.getByLabel('कोड (OTP)').waitFor();
    await page.getByLabel('कोड (OTP)').fill(await new BackendClient().readCode(email));
    await page.getByLabel('कंपनी का नाम').fill('मेरिडियन ट्रेडर्स');
    await getButton(page, 'कंपनी बनाएँ').click();
    await getButton(page, 'बाद में करें').click();

    await page.goto('/follow-ups');

    await expect(getButton(page, /^मैसेज की भाषा/)).toContainText('हिन्दी');
  });
});
