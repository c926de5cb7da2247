import { range, uniq } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import { afterEach, expect, it, vi } from 'vitest';

import { buildCustomer, buildInvoice, buildPayment } from '@/test/support/builders';
import { buildStatement } from '@/test/support/statement-builders';

import { renderStatementPdf } from './statement-pdf';

const twoPageInvoices = range(40).map((index) => buildInvoice({ id: `INV-${index}` }));

afterEach(() => vi.restoreAllMocks());

/** A PDF stores glyph IDs, so the text is taken from the calls that draw it. */
async function renderPdf(draft: Parameters<typeof buildStatement>[0]) {
  const drawText = vi.spyOn(PDFDocument.prototype, 'text');
  const bank = { accountName: 'Meridian', lastFourDigits: '4821', bankCode: 'HDFC0001234', note: null };
  const ledger = { openingBalances: {}, lines: [] };
  const bytes = await renderStatementPdf({ statement: buildStatement(draft), ledger, bank });
  return { source: bytes.toString('latin1'), texts: drawText.mock.calls.map(([text]) => text) };
}

it('states what is overdue', async () => {
  expect((await renderPdf({ invoices: [buildInvoice()] })).texts).toContain('₹1,000.00 is overdue.');
});

it('shows the last four digits of the account number', async () => {
  expect((await renderPdf({})).texts).toContain('••••4821');
});

it.each([
  ['Devanagari', 'श्री लक्ष्मी किराना'],
  ['Bengali', 'শ্রী লক্ষ্মী ভাণ্ডার'],
  ['Gujarati', 'શ્રી કૃષ્ણ ટ્રેડર્સ'],
  ['Gurmukhi', 'ਪੰਜਾਬ ਟ੍ਰੇਡਰਜ਼'],
  ['Kannada', 'ಶ್ರೀ ಲಕ್ಷ್ಮೀ ಟ್ರೇಡರ್ಸ್'],
  ['Malayalam', 'ശ്രീ കൃഷ്ണ ട്രേഡേഴ്സ്'],
  ['Oriya', 'ଶ୍ରୀ ଜଗନ୍ନାଥ ଟ୍ରେଡର୍ସ'],
  ['Tamil', 'ஸ்ரீ முருகன் டிரேடர்ஸ்'],
  ['Telugu', 'శ్రీ లక్ష్మీ ట్రేడర్స్'],
])('embeds the %s font for a name in that script', async (script, name) => {
  const { source } = await renderPdf({ customer: buildCustomer({ name: `${name} Stores` }) });

  expect(source).toContain(`NotoSans${script}-SemiBold`);
});

it('embeds no font of a script that the statement does not use', async () => {
  expect((await renderPdf({})).source).not.toContain('NotoSans');
});

it('keeps an amount that is wider than its column on one line', async () => {
  const { texts } = await renderPdf({ invoices: [buildInvoice({ currency: 'USD', amount: 999_999_999_99 })] });

  expect(uniq(texts.filter((text) => text.includes('999')))).toEqual([
    'USD 999,999,999.99',
    'USD 999,999,999.99 is overdue.',
  ]);
});

it('gives each currency of the balance its own line, the base currency first', async () => {
  const { texts } = await renderPdf({
    invoices: [buildInvoice({ id: 'EXP-1', currency: 'USD' }), buildInvoice()],
    payments: [buildPayment({ currency: 'AED' })],
  });

  const headlineIndex = texts.indexOf('Kaveri Hardware') + 1;
  expect(texts.slice(headlineIndex, headlineIndex + 3)).toEqual(['₹1,000.00', '−AED 1,000.00', 'USD 1,000.00']);
});

it('names the customer on the next page', async () => {
  expect((await renderPdf({ invoices: twoPageInvoices })).texts).toContain('Statement for Kaveri Hardware');
});

it('repeats the table’s header on the next page', async () => {
  const { texts } = await renderPdf({ invoices: twoPageInvoices });

  expect(texts.filter((text) => text === 'Unpaid')).toHaveLength(2);
});

it('wraps an invoice number that is wider than its column without losing a character', async () => {
  const { texts } = await renderPdf({ invoices: [buildInvoice({ number: 'W'.repeat(20) })] });

  expect(texts.filter((text) => /^W+$/.test(text))).toEqual(['W'.repeat(15), 'W'.repeat(5)]);
});
