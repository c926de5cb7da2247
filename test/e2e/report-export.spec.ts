import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { getButton, getRelativeDate, openTab, test } from '../support/browser-fixtures';
import { buildSyncCustomer, buildSyncInvoice, buildSyncRecords } from '../support/sync-builders';

test('downloads the invoices behind the cash forecast as CSV', async ({ page, owner }) => {
  const dueDate = getRelativeDate(10);
  await owner.sendRecords(
    buildSyncRecords({
      customers: [buildSyncCustomer({ name: '=शर्मा ट्रेडर्स' })],
      invoices: [buildSyncInvoice({ date: getRelativeDate(-20), dueDate, amount: 1250.5 })],
    }),
  );
  await openTab(page, 'Reports');
  await getButton(page, /^Cash forecast/).click();
  await getButton(page, /^Due by then/).click();
  await page.getByText('1 record').waitFor();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export as CSV').click();

  expect((await readFile(await (await download).path(), 'utf8')).split('\r\n')).toEqual([
    '\uFEFFDate,Customer,Type,Number or reference,Amount,Currency',
    `${dueDate},"'=शर्मा ट्रेडर्स",Sale,INV-1,1250.5,INR`,
  ]);
});
