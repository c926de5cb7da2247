import { range } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import { afterEach, expect, it, vi } from 'vitest';

import { buildCustomer, buildInvoice } from '@/test/support/builders';
import { buildStatement } from '@/test/support/statement-builders';

import { renderStatementPdf } from './statement-pdf';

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

it('embeds the Devanagari font for a Hindi name', async () => {
  const { source } = await renderPdf({ customer: buildCustomer({ name: 'श्री लक्ष्मी किराना Stores' }) });

  expect(source).toContain('NotoSansDevanagari-SemiBold');
});

it('repeats the table’s header on the next page', async () => {
  const { texts } = await renderPdf({ invoices: range(40).map((index) => buildInvoice({ id: `INV-${index}` })) });

  expect(texts.filter((text) => text === 'Unpaid')).toHaveLength(2);
});

it('wraps an invoice number that is wider than its column without losing a character', async () => {
  const { texts } = await renderPdf({ invoices: [buildInvoice({ number: 'W'.repeat(20) })] });

  expect(texts.filter((text) => /^W+$/.test(text))).toEqual(['W'.repeat(15), 'W'.repeat(5)]);
});
