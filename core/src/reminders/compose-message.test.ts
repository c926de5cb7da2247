import { expect, it } from 'vitest';

import { composeMessage, type MessageContent } from './compose-message';
import { joinMessageParts } from './template';

const BANK = { accountName: 'Meridian', lastFourDigits: '6789', bankCode: 'HDFC0001234', note: null };

function buildInvoice(number: string, fields = {}) {
  return { number, dueDate: '2026-12-01', balance: 100_00, currency: 'INR', ...fields };
}

function composeBody(content: Partial<MessageContent>) {
  const defaults = {
    companyName: 'Meridian',
    customerName: 'Kaveri',
    invoices: [buildInvoice('INV-1')],
    bank: null,
  };
  return joinMessageParts(
    composeMessage({ language: 'en', channel: 'Email', templateBody: '', ...defaults, ...content }).parts,
  );
}

it('fills every placeholder and signs with the company’s name', () => {
  const body = composeBody({ templateBody: '{customer}: {amount} on {invoice}, {dueDate}. {bank}', bank: BANK });

  expect(body).toBe('Kaveri: ₹100.00 on INV-1, 1 Dec 2026. Meridian, A/c ••••6789, IFSC HDFC0001234\n\nMeridian');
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

it('spells the account number in a call', () => {
  const body = composeBody({ channel: 'Call', templateBody: '{bank}', bank: { ...BANK, accountNumber: '456789' } });

  expect(body).toContain('account number 4 5 6 7 8 9');
});

it('fills approved wording, and shortens a name but not an amount', () => {
  const body = composeBody({
    channel: 'SMS',
    customerName: 'Kaveri Hardware',
    invoices: [buildInvoice('INV-1', { balance: 1_00_000_00 })],
    approvedTemplate: {
      wording: '{{1}} owes {{2}} to {{3}}',
      parameters: ['customer', 'amount', 'company'],
      maxParameterLength: 12,
    },
  });

  expect(body).toBe('Kaveri Ha... owes Rs. 1,00,000.00 to Meridian');
});
