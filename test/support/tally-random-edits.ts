import { addDays, countDaysBetween } from '@chukta/core';
import fc from 'fast-check';

import type { FakeBooks } from '../fakes/tally-books';

/** Returns a function that gives the next whole number below `limit` of the sequence for `seed`. */
export function createRandom(seed: number) {
  const values = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 });
  let index = 0;
  return (limit: number) => values[index++ % values.length] % limit;
}

/** Returns a function that makes one random change to `books`, of any kind that Tally's user can make. */
export function createRandomEditor(books: FakeBooks, today: string, getRandom: (limit: number) => number) {
  const pickItem = <T>(items: T[]) => items[getRandom(items.length)];
  const pickParty = () => pickItem([...books.ledgers.values()].filter(({ parent }) => parent.startsWith('Sundry')));
  const pickDate = () => addDays(books.booksFrom, getRandom(countDaysBetween(books.booksFrom, today) + 10));
  const pickAmount = () => 100 * (1 + getRandom(90));
  const pickVoucher = () => pickItem([...books.vouchers.values()]) ?? addVoucher();
  let restoreBackup = books.createBackup();

  function addVoucher() {
    const type = pickItem(['Sales', 'Receipt'] as const);
    const billName = pickItem(['', 'A', 'B', 'C']);
    return books.addVoucher({ type, billName, date: pickDate(), partyGuid: pickParty().guid, amount: pickAmount() });
  }

  const edits = [
    ...Array(6).fill(addVoucher),
    () => books.saveVoucher({ ...pickVoucher(), amount: pickAmount() }),
    () => books.saveVoucher({ ...pickVoucher(), date: pickDate() }),
    () => books.saveVoucher({ ...pickVoucher(), partyGuid: pickParty().guid }),
    () => books.saveVoucher({ ...pickVoucher(), isCancelled: true }),
    () => books.deleteVoucher(pickVoucher()),
    () => books.addLedger({ name: `Party ${books.masterCounter}` }),
    () => books.saveLedger({ ...pickParty(), name: `Renamed ${books.masterCounter}` }),
    () =>
      books.saveLedger({ ...pickParty(), parent: pickItem(['Sundry Debtors', 'Sundry Debtors', 'Sundry Creditors']) }),
    () => books.saveLedger({ ...pickParty(), openingBills: [{ name: 'O', date: '2026-03-01', amount: pickAmount() }] }),
    () => (restoreBackup = books.createBackup()),
    () => restoreBackup(),
  ];
  return () => void pickItem(edits)();
}

/** Returns the closing balance of each debtor by name, in the form of `RecordStore.getBalances`. */
export function getExpectedBalances(books: FakeBooks, today: string) {
  const debtors = [...books.ledgers.values()].filter(({ parent }) => parent === 'Sundry Debtors');
  return Object.fromEntries(
    debtors.map((ledger) => {
      const balance = books.getClosingBalance(ledger, today);
      return [ledger.name, { balance, closingBalance: balance }];
    }),
  );
}
