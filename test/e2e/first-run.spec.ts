import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { BackendClient } from '@/dev/backend-client';

import {
  createEmail,
  getButton,
  getText,
  openReminderSheet,
  openTab,
  submitCredentials,
  test,
} from '../support/browser-fixtures';
import { buildCollectionXml, buildLedgerXml, buildReceiptXml, buildSaleXml } from '../support/tally-builders';

function runConnector(...args: string[]) {
  const env = { ...process.env, CHUKTA_CONFIG_DIRECTORY: test.info().outputPath('connector') };
  return promisify(execFile)('npm', ['run', '-s', 'connector', '--', ...args], { env });
}

test('a new user gets from Tally files to a delivered reminder', async ({ page }) => {
  const booksFile = test.info().outputPath('books.xml');
  const customerAddress = createEmail('accounts');
  await writeFile(booksFile, buildCollectionXml([buildLedgerXml(), buildSaleXml(), buildReceiptXml()]), 'utf16le');

  await test.step('sign up and create a company', async () => {
    await page.goto('/');
    await getButton(page, 'Sign up').click();
    await submitCredentials(page, createEmail());
    await page.getByLabel('Company name').fill('Meridian Traders');
    await getButton(page, 'Create company').click();
  });

  await test.step('pair the connector and send the files', async () => {
    await runConnector('pair', await getText(page, /^[A-Z\d]{4} [A-Z\d]{4}$/).innerText());
    await getButton(page, 'Go to Home').click();
    await runConnector('send', booksFile);
    await expect(page.getByTestId('receivable-card')).toContainText('₹3,000');
  });

  await test.step('add the missing contact and remind', async () => {
    await openTab(page, 'Overdue');
    await openReminderSheet(page);
    await page.getByRole('dialog').getByRole('textbox').first().fill(customerAddress);
    await getButton(page, 'Save and continue').click();
    await getButton(page, 'Send e-mail').click();
  });

  await expect
    .poll(() => new BackendClient().listMessages(customerAddress))
    .toMatchObject([{ text: expect.stringContaining('₹3,000.00') }]);
});
