import { addDays } from '@chukta/core';
import { range } from 'es-toolkit';

import { FakeBooks } from './tally-books';

const DAY_COUNT = 240;

/** Books of `saleCount` sales over the last 240 days. Four in five are paid 35 days later, unless that is after `today`. */
export function createSampleBooks(customerNames: string[], saleCount: number, today: string): FakeBooks {
  const books = new FakeBooks('Sahyadri Supplies', addDays(today, -DAY_COUNT));
  const customers = customerNames.map((name, index) =>
    books.addLedger({ name, creditPeriod: '30 Days', email: `accounts${index + 1}@example.com` }),
  );
  for (const index of range(saleCount)) {
    const date = addDays(books.booksFrom, Math.floor((index * DAY_COUNT) / saleCount));
    const partyGuid = customers[index % customers.length]!.guid;
    const bill = { partyGuid, billName: `SS-${index + 1}`, amount: 4000 + ((index * 37) % 90) * 500 };
    books.addVoucher({ ...bill, type: 'Sales', date });
    const paymentDate = addDays(date, 35);
    if (index % 5 !== 0 && paymentDate <= today) books.addVoucher({ ...bill, type: 'Receipt', date: paymentDate });
  }
  return books;
}
