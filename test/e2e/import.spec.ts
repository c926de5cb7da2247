import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { createOwner, getButton, getRelativeDate, getText, signIn, test } from '../support/browser-fixtures';

async function importCsv(page: Page, text: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a file').click()]);
  await chooser.setFiles({ name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await getButton(page, /^Import$/).click();
}

test('an imported invoice list fills the overdue list', async ({ page }) => {
  await signIn(page, (await createOwner()).email);
  await page.goto('/import');

  await importCsv(page, `Party,Bill No,Date,Amount,Balance\nLotus Interiors,INV-9,${getRelativeDate(-12)},9000,7250`);
  await getButton(page, 'See who’s overdue').click();

  await expect(page.getByTestId('overdue-row')).toContainText(/Lotus Interiors.*₹7,250/);
});

test('the downloaded list of customers without a contact can be filled in and imported', async ({ page, owner }) => {
  await owner.sendRecords({ customers: [{ externalRef: 'c1', name: '=Lotus, Pune' }] });
  await page.goto('/import');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Customers without a contact/).click(),
  ]);
  const list = await readFile(await download.path(), 'utf8');

  await importCsv(page, list.replace(',,,', ',lotus@example.com,,'));

  await expect(getText(page, '1 contact was added.')).toBeVisible();
});
