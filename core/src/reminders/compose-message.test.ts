import { expect, it } from 'vitest';

import { composeMessage, type MessageContent } from './compose-message';
import { joinMessageParts } from './template';

function buildInvoice(number: string, fields = {}) {
  return { number, dueDate: '2026-12-01', balance: 100_00, currency: 'INR', ...fields };
}

function composeBody(content: Partial<MessageContent>) {
  const defaults = {
    companyName: 'Meridian',
    customerName: 'Kaveri',
    invoices: [buildInvoice('INV-1')],
    bankText: null,
  };
  return joinMessageParts(composeMessage({ templateBody: '', ...defaults, ...content }));
}

it('fills every placeholder and signs with the company’s name', () => {
  const body = composeBody({ templateBody: '{customer}: {amount} on {invoice}, {dueDate}. {bank}', bankText: 'A/c 1' });

  expect(body).toBe('Kaveri: ₹100.00 on INV-1, 1 Dec 2026. A/c 1\n\nMeridian');
});

it('leaves out the line that holds {bank} when there are no bank details', () => {
  expect(composeBody({ templateBody: 'Hello\nPay to {bank}\nThanks' })).toBe('Hello\nThanks\n\nMeridian');
});

it('keeps a placeholder in a customer’s name as text', () => {
  expect(composeBody({ templateBody: '{customer}', customerName: '{amount} $& Co' })).toBe(
    '{amount} $& Co\n\nMeridian',
  );
});

it('names the two oldest of five invoices', () => {
  const invoices = [5, 4, 3, 2, 1].map((day) => buildInvoice(`INV-${day}`, { dueDate: `2026-12-0${day}` }));

  expect(composeBody({ templateBody: '{invoice}', invoices })).toBe('INV-1, INV-2 and 3 more\n\nMeridian');
});

it('states one total for each currency', () => {
  const invoices = [buildInvoice('A'), buildInvoice('B'), buildInvoice('C', { currency: 'USD', balance: 2400_00 })];

  expect(composeBody({ templateBody: '{amount}', invoices })).toBe('₹200.00 and USD 2,400.00\n\nMeridian');
});
