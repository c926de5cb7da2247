import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { unsubscribe } from '@/functions/src/channels/unsubscribe';
import { handleStatementRequest } from '@/functions/src/statements/statement-page';

import { allowWhatsapp, CUSTOMER_ID, sendAndDeliver, syncDebtor } from '../support/followup-company';
import { findStatementUrl } from '../support/statement-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

const NAMES_AND_CODES = /Meridian Traders|Kaveri Hardware|accounts@example\.com|Chukta|INV|PIN/g;
let company: TestCompany;

function listEnglishWords(html: string) {
  const text = html.replace(/<style>.*<\/style>|<[^>]*>/gs, ' ').replace(NAMES_AND_CODES, '');
  return text.match(/[a-z]+/gi) ?? [];
}

function buildPageRequest({ searchParams }: URL) {
  return { method: 'GET', query: Object.fromEntries(searchParams), headers: {}, body: {} };
}

async function sendEmail() {
  await sendAndDeliver(company, 'Email');
  return company.server.messages.at(-1)!;
}

function saveLanguage(messageLanguage: 'en' | 'hi') {
  return company.callFunction('saveFollowupSettings', { settings: { messageLanguage } });
}

afterEach(() => vi.restoreAllMocks());

describe('a company created in Hindi', () => {
  beforeEach(async () => {
    company = await createTestCompany({ messageLanguage: 'hi' });
    await syncDebtor(company);
  });

  it.each([
    ['Email', '₹5,000.00'],
    ['WhatsApp', '₹5,000.00'],
    ['SMS', '₹5,000.00'],
    ['Call', '5 हज़ार रुपये'],
  ] as const)('sends Hindi on %s', async (channel, expectedAmount) => {
    await allowWhatsapp(company);

    await sendAndDeliver(company, channel);

    expect(company.server.messages[0]?.text).toContain(
      `इनवॉइस INV-1 पर ${expectedAmount} का भुगतान बकाया है। देय तारीख 1 दिसंबर 2026 थी।`,
    );
  });

  it('names the Hindi version of WhatsApp’s approved template', async () => {
    const { template } = company.server.dependencies.config.whatsapp!;
    template.hindi = { ...template, language: 'hi' };
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    await allowWhatsapp(company);

    await sendAndDeliver(company, 'WhatsApp');

    expect(fetchSpy.mock.lastCall?.[1]?.body).toContain('"code":"hi"');
  });

  it('has no English in an e-mail', async () => {
    const { subject, html } = await sendEmail();

    expect(listEnglishWords(`${subject} ${html}`)).toEqual([]);
  });

  it('has no English on the statement page', async () => {
    const url = findStatementUrl((await sendEmail()).text);

    const { body } = await handleStatementRequest(buildPageRequest(url), company.server.dependencies);

    expect(body).toContain('₹5,000.00 ओवरड्यू है।');
    expect(listEnglishWords(body)).toEqual([]);
  });

  it('has no English on the unsubscribe page', async () => {
    const url = new URL(/http\S+\/unsubscribe\S+/.exec((await sendEmail()).text)![0]);

    const { body } = await unsubscribe(buildPageRequest(url), company.server.dependencies);

    expect(listEnglishWords(body)).toEqual([]);
  });

  it('embeds the Devanagari font in a PDF', async () => {
    const { base64 } = await company.callFunction('getStatementPdf', { customerId: CUSTOMER_ID });

    expect(atob(base64)).toContain('NotoSansDevanagari');
  });
});

describe('a change of language', () => {
  beforeEach(async () => {
    company = await createTestCompany();
    await syncDebtor(company);
  });

  it('translates the default templates', async () => {
    await saveLanguage('hi');

    expect((await sendEmail()).text).toContain('नमस्ते Kaveri Hardware');
  });

  it('keeps an edited template', async () => {
    const template = { id: 'email-gentle', name: 'Polite', channel: 'Email', body: 'Kindly pay {amount}.' } as const;
    await company.callFunction('saveTemplate', { template });

    await saveLanguage('hi');

    expect((await sendEmail()).text).toContain('Kindly pay ₹5,000.00.');
  });

  it('restores the English templates when it is reversed', async () => {
    const englishTemplates = await company.listDocuments('templates');
    await saveLanguage('hi');

    await saveLanguage('en');

    expect(await company.listDocuments('templates')).toEqual(englishTemplates);
  });
});
