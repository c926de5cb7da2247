import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { range } from 'es-toolkit';
import { afterEach, describe, expect, it } from 'vitest';

import { DATE_LOCALES } from '../dates/date-locales';
import type { ApprovedTemplate } from '../entities/channel-setup';
import { composeMessage, type MessageContent } from './compose-message';
import { listDefaultTemplates, translateTemplate } from './default-templates';
import { joinMessageParts, listPlaceholders } from './template';

const INVOICE = { number: 'INV-1', dueDate: '2026-12-01', balance: 1_42_500_50, currency: 'INR' };

function composeText(content: Partial<MessageContent>) {
  const { parts } = composeMessage({
    language: 'hi',
    channel: 'Email',
    templateBody: '',
    companyName: 'Meridian Traders',
    customerName: 'Kaveri Hardware',
    invoices: [INVOICE],
    bank: null,
    ...content,
  });
  return joinMessageParts(parts);
}

afterEach(() => setDefaultOptions({ locale: undefined }));

it('counts the unlisted invoices in Hindi', () => {
  const invoices = range(1, 6).map((index) => ({ ...INVOICE, number: `INV-${index}` }));

  expect(composeText({ templateBody: '{invoice}', invoices })).toContain('INV-1, INV-2 और 3 अन्य');
});

it('speaks an amount in Hindi', () => {
  expect(composeText({ channel: 'Call', templateBody: '{amount}' })).toContain('1 लाख 42 हज़ार 500 रुपये और 50 पैसे');
});

it.each(listDefaultTemplates('hi'))('adds no English to the Hindi template $id', ({ channel, body }) => {
  const text = composeText({
    channel,
    templateBody: body,
    companyName: 'मेरिडियन ट्रेडर्स',
    customerName: 'कावेरी हार्डवेयर',
    invoices: [{ ...INVOICE, number: '1' }],
    bank: { accountName: 'मेरिडियन', lastFourDigits: '4821', bankCode: '001234', note: null },
  });

  expect(text).not.toMatch(/[a-z]/i);
});

it('keeps an English date in an English message while the app is in Hindi', () => {
  setDefaultOptions({ locale: DATE_LOCALES.hi });

  expect(composeText({ language: 'en', templateBody: '{dueDate}' })).toContain('1 Dec 2026');
});

describe('approved wording', () => {
  const englishTemplate: ApprovedTemplate = { wording: 'Pay {{1}} by {{2}}.', parameters: ['company', 'dueDate'] };
  const hindi: ApprovedTemplate = { wording: '{{1}} तक {{2}} को भुगतान करें।', parameters: ['dueDate', 'company'] };

  it('takes the Hindi version', () => {
    expect(composeText({ approvedTemplate: { ...englishTemplate, hindi } })).toBe(
      '1 दिसंबर 2026 तक Meridian Traders को भुगतान करें।',
    );
  });

  it('stays English throughout without a Hindi version', () => {
    expect(composeText({ approvedTemplate: englishTemplate })).toBe('Pay Meridian Traders by 1 Dec 2026.');
  });
});

describe('default templates', () => {
  const englishTemplate = listDefaultTemplates('en')[1]!;

  it('have the same placeholders in both languages', () => {
    const expectedPlaceholders = listDefaultTemplates('en').map(({ body }) => listPlaceholders(body));

    expect(listDefaultTemplates('hi').map(({ body }) => listPlaceholders(body))).toEqual(expectedPlaceholders);
  });

  it('keep an edited body on a change of language', () => {
    expect(translateTemplate({ ...englishTemplate, body: 'Pay {amount}.' }, 'hi')).toEqual({
      name: 'विनम्र रिमाइंडर',
      body: 'Pay {amount}.',
    });
  });

  it('keep an edited name on a change of language', () => {
    expect(translateTemplate({ ...englishTemplate, name: 'Polite' }, 'hi')).toEqual({
      name: 'Polite',
      body: expect.stringContaining('नमस्ते {customer}'),
    });
  });
});
