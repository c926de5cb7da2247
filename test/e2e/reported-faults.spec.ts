import { randomUUID } from 'node:crypto';

import type { SyncInvoice, SyncPayment } from '@chukta/core';
import { expect } from '@playwright/test';

import { BackendClient } from '@/dev/backend-client';

import {
  createEmail,
  getButton,
  getRelativeDate,
  getText,
  openReminderSheet,
  openTab,
  signIn,
  test,
  type Owner,
} from '../support/browser-fixtures';
import { buildSyncCustomer, buildSyncInvoice, buildSyncPayment, buildSyncRecords } from '../support/sync-builders';

/** Syncs a customer whose invoices are 10 days late and whose payments are from today, unless they say otherwise. */
function syncAccount(owner: Owner, name: string, invoices: Partial<SyncInvoice>[], payments: Partial<SyncPayment>[]) {
  const dates = { date: getRelativeDate(-40), dueDate: getRelativeDate(-10) };
  return owner.sendRecords({
    customers: [buildSyncCustomer({ externalRef: name, name, contacts: [{ kind: 'Email', value: createEmail() }] })],
    invoices: invoices.map((fields, index) =>
      buildSyncInvoice({ ...dates, externalRef: `${name}/i${index}`, customerRef: name, ...fields }),
    ),
    payments: payments.map((fields, index) =>
      buildSyncPayment({ date: getRelativeDate(0), externalRef: `${name}/p${index}`, customerRef: name, ...fields }),
    ),
  });
}

test('the screens show the right figures for bounces, tax, credit notes and currencies', async ({ page, owner }) => {
  const today = getRelativeDate(0);
  const receivableCard = page.getByTestId('receivable-card');
  const collectedCard = getText(page, 'Collected this month').locator('..');

  await test.step('a bounced cheque is owed with its charge and is not collected', async () => {
    const charge = { number: 'CHARGE', kind: 'Adjustment', amount: 300, date: today, dueDate: today } as const;
    await syncAccount(owner, 'Bounce', [{}, { kind: 'Reversal', date: today }, charge], [{}]);

    await expect(receivableCard).toContainText('₹5,300');
    await expect(collectedCard).toContainText('₹0');
  });

  await test.step('tax deducted at source settles an invoice and is not collected', async () => {
    await syncAccount(
      owner,
      'Tax',
      [{ amount: 100_000 }],
      [{ amount: 90_000 }, { kind: 'Adjustment', amount: 10_000 }],
    );

    await expect(collectedCard).toContainText('₹90,000');
    await expect(receivableCard).toContainText('₹5,300');
  });

  await test.step('a bounced cheque is late from its first due date', async () => {
    await openTab(page, 'Overdue');

    await expect(getButton(page, 'Bounce, INV-1, ₹5,000, 10 days late')).toBeVisible();
  });

  await test.step('a credit note that names a paid invoice lowers what a reminder asks for', async () => {
    const invoices = [
      { number: 'A', amount: 1000 },
      { number: 'B', amount: 500 },
    ];
    const creditNote = { kind: 'CreditNote' as const, amount: 200, invoiceRefs: [{ number: 'A', amount: 200 }] };
    await syncAccount(owner, 'Credit', invoices, [{ amount: 1000, reference: 'A' }, creditNote]);
    await openReminderSheet(page, 'B');

    await expect(page.getByRole('dialog')).toContainText('₹300.00');
    await getButton(page, 'Close').click();
  });

  await test.step('a dollar invoice paid at another rate is settled, and an open one is asked for in dollars', async () => {
    const invoices = [
      { number: 'PAID', currency: 'USD', amount: 100, amountBase: 8300 },
      { number: 'OPEN', currency: 'USD', amount: 2400 },
    ];
    await syncAccount(owner, 'Export', invoices, [{ currency: 'USD', amount: 100, amountBase: 8200 }]);

    await expect(getButton(page, /^Export, /)).toHaveText([/USD 2,400.*OPEN.*Not converted/]);
    await openReminderSheet(page, 'OPEN');
    await expect(page.getByRole('dialog', { name: 'Remind Export' })).toContainText('USD 2,400.00');
  });
});

test.describe('at UTC−3', () => {
  const timezone = 'America/Sao_Paulo';
  test.use({ timezoneId: timezone });

  test('an invoice keeps its due date and is not overdue late on that day', async ({ page }) => {
    const email = createEmail('owner');
    const client = new BackendClient();
    await client.signIn(email);
    const { companyId } = await client.callFunction('registerCompany', {
      requestId: randomUUID(),
      name: 'Meridian Traders',
      timezone,
    });
    const invoices = [buildSyncInvoice({ dueDate: '2026-11-20' })];
    await client.sendRecords(
      await client.pairDevice(companyId),
      buildSyncRecords({ customers: [buildSyncCustomer()], invoices }),
    );
    await page.clock.install({ time: '2026-11-20T22:30:00-03:00' });

    await signIn(page, email);
    await openTab(page, 'Customers');
    await getButton(page, /^Kaveri Hardware.*Nothing overdue/).click();

    await expect(getButton(page, 'INV-1, ₹5,000, Due 20 Nov 2026, Due today')).toBeVisible();
  });
});
