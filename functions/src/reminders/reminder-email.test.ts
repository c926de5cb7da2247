import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildReminderEmail } from './reminder-email';

it('sums the invoices after the first 100 in one line', async () => {
  const invoices = range(1, 104).map((index) => ({
    number: `INV-${index}`,
    dueDate: '2026-12-01',
    balance: 10_00,
    currency: 'INR',
  }));
  const content = {
    channel: 'Email',
    language: 'en',
    templateBody: '{amount}',
    companyName: 'Meridian',
    customerName: 'Kaveri',
    invoices,
    bank: null,
  } as const;

  const { text } = await buildReminderEmail(content, { to: 'accounts@example.com' }, 'https://example.com/unsubscribe');

  expect(text).toContain('INV-100, due 1 Dec 2026: ₹10.00\nand 3 more: ₹30.00\nTotal: ₹1,030.00');
});
