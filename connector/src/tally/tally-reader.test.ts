import { beforeEach, describe, expect, it } from 'vitest';

import { CUSTOMER } from '@/test/support/tally-builders';
import { setUpSyncedTally } from '@/test/support/tally-sync';

let sync: Awaited<ReturnType<typeof setUpSyncedTally>>;

beforeEach(async () => {
  sync = await setUpSyncedTally();
});

async function syncBalance(name = CUSTOMER) {
  await sync.runCycle();
  const { balance, closingBalance } = sync.store.getBalances()[name];
  expect(closingBalance).toBe(balance);
  return balance;
}

describe('a change in Tally', () => {
  it('sends only the new receipt and its customer’s balance', async () => {
    sync.addReceipt();

    await sync.runCycle();

    const body = { customers: [{ closingBalance: 3000 }], invoices: [], payments: [{ amount: 2000 }] };
    expect(sync.requests).toMatchObject([{ body }]);
  });

  it('asks Tally for vouchers twice after a new receipt', async () => {
    sync.addReceipt();

    await sync.runCycle();

    expect(sync.tallyRequests.filter((request) => request.includes('<TYPE>Voucher<'))).toHaveLength(2);
  });

  it.each([
    [{ amount: 4500 }, 4500],
    [{ isCancelled: true }, 0],
    [{ isOptional: true }, 0],
  ])('follows the edit %j', async (edit, expected) => {
    sync.books.saveVoucher({ ...sync.sale, ...edit });

    expect(await syncBalance()).toBe(expected);
  });

  it('finds a deletion beside a new voucher', async () => {
    sync.books.deleteVoucher(sync.sale);
    sync.addReceipt();

    expect(await syncBalance()).toBe(-2000);
  });

  it('moves a voucher to another party', async () => {
    sync.books.saveVoucher({ ...sync.sale, partyGuid: sync.books.addLedger({ name: 'Nila Stores' }).guid });

    expect([await syncBalance(), await syncBalance('Nila Stores')]).toEqual([0, 5000]);
  });

  it('renames a customer without sending its invoices again', async () => {
    sync.books.saveLedger({ ...sync.customer, name: 'कावेरी हार्डवेयर' });

    await sync.runCycle();

    const customers = [{ externalRef: sync.customer.guid, name: 'कावेरी हार्डवेयर' }];
    expect(sync.requests).toMatchObject([{ body: { customers, invoices: [] } }]);
  });

  it('redates invoices when the ledger’s credit period changes', async () => {
    sync.books.saveLedger({ ...sync.customer, creditPeriod: '15 Days' });

    await sync.runCycle();

    expect(sync.store.listRecords('invoices')).toMatchObject([{ dueDate: '2026-11-16' }]);
  });

  it('withholds a post-dated receipt until its date', async () => {
    sync.addReceipt({ date: '2027-01-09', isPostDated: true });
    const balanceBefore = await syncBalance();

    sync.clock.now = new Date('2027-01-09T00:01');

    expect([balanceBefore, await syncBalance()]).toEqual([5000, 3000]);
  });

  it('lists the customers whose mobile number cannot be read', async () => {
    sync.books.saveLedger({ ...sync.customer, mobile: '98765' });

    await sync.runCycle();

    const warning = { title: '1 mobile number couldn’t be read', details: [CUSTOMER] };
    expect(sync.status.activities).toContainEqual(expect.objectContaining(warning));
  });
});

describe('a restored backup', () => {
  beforeEach(async () => {
    const restoreBackup = sync.books.createBackup();
    sync.addReceipt();
    await sync.runCycle();
    restoreBackup();
  });

  it('removes what the backup lacks', async () => {
    expect(await syncBalance()).toBe(5000);
  });

  it('is found when a later voucher reuses a GUID and an ALTERID', async () => {
    sync.addReceipt({ amount: 700 });
    sync.restartConnector();

    expect(await syncBalance()).toBe(4300);
  });
});

describe('a year-end split', () => {
  function splitYear() {
    const newBooks = sync.books.splitYear('Acme Books 2', '2027-01-01');
    sync.tally.companies.push(newBooks);
    return newBooks;
  }

  it('stops the sync until the user chooses the books', async () => {
    splitYear();

    await expect(sync.runCycle()).rejects.toMatchObject({ problem: 'company-split' });
  });

  it('lets the user stay with the earlier books', async () => {
    splitYear();
    sync.addReceipt();

    await sync.chooseBooks(sync.books);

    expect(await syncBalance()).toBe(3000);
  });

  it('keeps the earlier year’s invoice in place of its opening bill', async () => {
    await sync.chooseBooks(splitYear());

    await sync.runCycle();

    expect(sync.store.listRecords('invoices')).toMatchObject([{ kind: 'Sale', number: 'INV-1' }]);
  });

  it('follows a correction of the new opening balance', async () => {
    const newBooks = splitYear();
    newBooks.saveLedger({ ...sync.customer, openingBills: [{ name: 'INV-1', date: '2026-11-01', amount: 4200 }] });

    await sync.chooseBooks(newBooks);

    expect(await syncBalance()).toBe(4200);
  });
});

describe('a closed company', () => {
  it.each(['Company', 'Group', 'Ledger', 'Voucher'])('deletes nothing when it closes at a %s request', async (type) => {
    sync.restartConnector();
    sync.tally.onRequest = (request) => (sync.books.isOpen &&= !request.includes(`<TYPE>${type}<`));

    await sync.runCycle().catch(() => undefined);

    expect(sync.requests).toMatchObject([{ url: '/reportConnectorProblem', body: { problem: 'company-not-open' } }]);
  });
});
