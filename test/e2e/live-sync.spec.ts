import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { getFunctionsUrl, LOOPBACK_HOST } from '@/dev/addresses';

import { TallyFake } from '../fakes/tally';
import { FakeBooks } from '../fakes/tally-books';
import { getButton, getRelativeDate, getText, openTab, test as baseTest } from '../support/browser-fixtures';
import { BundledConnector } from '../support/tally-bundle';

const test = baseTest.extend<{ desktop: { books: FakeBooks; windowUrl: string } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async desktop({}, use) {
    const books = new FakeBooks('Meridian Traders 2026-27', getRelativeDate(-60));
    const tally = await new TallyFake([books]).startServer();
    const connector = new BundledConnector(getFunctionsUrl(LOOPBACK_HOST), tally.port);
    await connector.startProcess();
    await use({ books, windowUrl: connector.url });
    await connector.removeConnector();
    await tally.stopServer();
  },
});

test('the app follows Tally after a pairing in the connector’s window', async ({ page, context, owner, desktop }) => {
  const { books, windowUrl } = desktop;
  const bill = { partyGuid: books.addLedger({ name: 'Kaveri Hardware' }).guid, billName: 'INV-1', amount: 5000 };
  books.addVoucher({ ...bill, type: 'Sales', date: getRelativeDate(-10) });

  await test.step('pair in the window', async () => {
    const { pairingCode } = await owner.client.callFunction('pairConnector', { companyId: owner.companyId });
    const windowPage = await context.newPage();
    await windowPage.goto(windowUrl);
    await windowPage.getByLabel('Pairing code').fill(pairingCode);
    await getButton(windowPage, 'Pair').click();
    await windowPage.getByRole('radio', { name: books.name }).check();
    await getButton(windowPage, 'Start syncing').click();
    await expect(windowPage.getByRole('status')).toHaveText('Online');
    expect((await new AxeBuilder({ page: windowPage }).analyze()).violations).toEqual([]);
    await windowPage.close();
  });

  await test.step('a receipt takes the invoice off Overdue', async () => {
    await openTab(page, 'Overdue');
    await expect(page.getByTestId('overdue-row')).toContainText('₹5,000');
    books.addVoucher({ ...bill, type: 'Receipt', date: getRelativeDate(-1) });
    await expect(page.getByTestId('overdue-row')).toHaveCount(0);
  });

  await test.step('a closed company shows with its cause', async () => {
    books.isOpen = false;
    await page.goto('/connect');
    await expect(getText(page, /^Company not open/)).toBeVisible();
  });

  await test.step('the Owner unpairs', async () => {
    await getButton(page, 'Unpair').click();
    await expect(getText(page, /^That computer stops syncing/)).toBeVisible();
    await getButton(page, 'Unpair').last().click();
    await expect(getText(page, 'Pairing code')).toBeVisible();
  });
});
