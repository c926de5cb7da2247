import { describe, expect, it } from 'vitest';

import { composePhoneMessage, type MessageContent } from './compose-message';
import { getDraftUrl } from './phone-draft';
import { joinMessageParts } from './template';

it.each([
  ['WhatsApp', 'ios', 'https://wa.me/919876543210?text=A%20%26%20B%0A%E2%82%B95'],
  ['SMS', 'android', 'sms:+919876543210?body=A%20%26%20B%0A%E2%82%B95'],
  ['SMS', 'ios', 'sms:+919876543210&body=A%20%26%20B%0A%E2%82%B95'],
] as const)('encodes a draft for %s on %s', (channel, platform, expectedUrl) => {
  expect(getDraftUrl({ channel, mobile: '+919876543210', text: 'A & B\n₹5' }, platform)).toBe(expectedUrl);
});

describe('composePhoneMessage', () => {
  const content: MessageContent = {
    language: 'en',
    channel: 'SMS',
    templateBody: '{amount} is due.\nPay to {bank}.',
    companyName: 'Meridian Traders',
    customerName: 'Kaveri Hardware',
    invoices: [{ number: 'INV-1', dueDate: '2026-12-01', balance: 500_00, currency: 'INR' }],
    bank: {
      accountName: 'Meridian',
      accountNumber: '50200012344821',
      lastFourDigits: '4821',
      bankCode: 'HDFC0001234',
      note: null,
    },
    statementUrl: 'https://example.com/s',
  };

  it('links to the statement in place of the account', () => {
    expect(joinMessageParts(composePhoneMessage(content))).toBe(
      'Rs. 500.00 is due.\nPay to the account shown in your statement.\n\nMeridian Traders\n\nYour statement: https://example.com/s',
    );
  });

  it('mentions no account when the company has none', () => {
    expect(joinMessageParts(composePhoneMessage({ ...content, bank: null }))).toBe(
      'Rs. 500.00 is due.\n\nMeridian Traders\n\nYour statement: https://example.com/s',
    );
  });
});
