import { buffer } from 'node:stream/consumers';

import {
  formatCalendarDate,
  formatExactMoney,
  type BankDetail,
  type Statement,
  type StatementLedger,
} from '@chukta/core';
import { compact } from 'es-toolkit';

import {
  CONTENT_WIDTH,
  drawFooters,
  drawHeading,
  drawParagraph,
  drawRow,
  drawRule,
  drawTable,
  PAGE_MARGIN,
  type Column,
  type TableRow,
} from './pdf-layout';
import { registerFonts, type TextStyle } from './pdf-text';
import {
  describeDues,
  describeInvoiceStatus,
  formatSums,
  getHeadline,
  listBankLines,
  listOldestInvoices,
  listTotalLines,
} from './statement-text';
import { WORDING } from './wording';

const MAX_LISTED_INVOICE_COUNT = 1000;

/** Holds ₹99,99,99,999.99 on one line. */
const AMOUNT_COLUMN = { width: 88, isRightAligned: true };
const DATE_WIDTH = 64;
const NAME_WIDTH = 305;
const BANK_LABEL_WIDTH = 100;

const INVOICE_COLUMNS: Column[] = [
  { title: WORDING.columns.invoice, width: 137 },
  { title: WORDING.columns.date, width: DATE_WIDTH },
  { title: WORDING.columns.dueDate, width: DATE_WIDTH },
  { title: WORDING.columns.status, width: 74 },
  { title: WORDING.columns.amount, ...AMOUNT_COLUMN },
  { title: WORDING.columns.unpaid, ...AMOUNT_COLUMN },
];

const LEDGER_COLUMNS: Column[] = [
  { title: WORDING.columns.date, width: DATE_WIDTH },
  { title: WORDING.columns.particulars, width: 187 },
  { title: WORDING.columns.debit, ...AMOUNT_COLUMN },
  { title: WORDING.columns.credit, ...AMOUNT_COLUMN },
  { title: WORDING.columns.balance, ...AMOUNT_COLUMN },
];

const CAPTION: TextStyle = { size: 9, color: 'textSecondary' };

interface PdfContent {
  statement: Statement;
  ledger: StatementLedger;
  /** Members make the PDF, so it gets the last four digits only. */
  bank: BankDetail | null;
}

export async function renderStatementPdf({ statement, ledger, bank }: PdfContent): Promise<Buffer> {
  // Imported on first use, so that no other function pays for it at its cold start.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    size: 'A4',
    margin: PAGE_MARGIN,
    bufferPages: true,
    info: { Title: WORDING.statementFor(statement.customer.name), Author: statement.company.name, Creator: 'Chukta' },
  });
  registerFonts(pdf);

  drawLetterhead(pdf, statement);
  drawSummary(pdf, statement);
  drawOpenInvoices(pdf, statement);
  if (bank) drawBankDetails(pdf, bank);
  drawLedger(pdf, statement, ledger);
  drawFooters(
    pdf,
    `${WORDING.pdf.asOf(formatCalendarDate(statement.today))} ${WORDING.recentPayments}`,
    WORDING.pdf.pageNumber,
  );
  pdf.end();
  return buffer(pdf);
}

function drawTextPair(
  pdf: PDFKit.PDFDocument,
  left: TextStyle & { text: string },
  right: TextStyle & { text: string },
): void {
  drawRow(pdf, [
    { ...left, width: NAME_WIDTH },
    { ...right, width: CONTENT_WIDTH - NAME_WIDTH, isRightAligned: true },
  ]);
}

function drawLetterhead(pdf: PDFKit.PDFDocument, { company, today }: Statement): void {
  const title: TextStyle = { size: 16, isBold: true };
  drawTextPair(pdf, { ...title, text: company.name, color: 'primary' }, { ...title, text: WORDING.title });
  drawTextPair(
    pdf,
    { ...CAPTION, text: company.taxId ? WORDING.pdf.taxId(company.taxId) : '' },
    { ...CAPTION, text: formatCalendarDate(today, 'd MMMM yyyy') },
  );
  pdf.y += 12;
  drawRule(pdf, 'primary', 1.5);
  pdf.y += 16;
}

function drawSummary(pdf: PDFKit.PDFDocument, statement: Statement): void {
  const { label, text } = getHeadline(statement);
  drawTextPair(pdf, { ...CAPTION, text: WORDING.pdf.addressee }, { ...CAPTION, text: label });
  drawTextPair(pdf, { size: 13, isBold: true, text: statement.customer.name }, { size: 20, isBold: true, text });
  for (const sentence of describeDues(statement)) drawParagraph(pdf, sentence, { size: 9, isRightAligned: true });
}

function drawOpenInvoices(pdf: PDFKit.PDFDocument, statement: Statement): void {
  const { invoices, note } = listOldestInvoices(statement, MAX_LISTED_INVOICE_COUNT);
  const invoiceRows = invoices.map((invoice): TableRow => [
    { text: invoice.number },
    { text: formatCalendarDate(invoice.date) },
    { text: formatCalendarDate(invoice.dueDate) },
    describeInvoiceStatus(invoice, statement.today),
    { text: formatExactMoney(invoice.amount, invoice.currency) },
    { text: formatExactMoney(invoice.balance, invoice.currency) },
  ]);
  const totalRows = listTotalLines(statement).map(({ label, text }, index, lines) =>
    createTotalRow(label, text, index === lines.length - 1),
  );
  const noteRows: TableRow[] = note ? [[{ text: note, color: 'textSecondary', width: CONTENT_WIDTH }]] : [];

  drawHeading(pdf, WORDING.invoices.heading);
  drawTable(pdf, INVOICE_COLUMNS, [...invoiceRows, ...noteRows, ...totalRows]);
}

function drawBankDetails(pdf: PDFKit.PDFDocument, bank: BankDetail): void {
  drawHeading(pdf, WORDING.bank.heading);
  for (const { label, text } of listBankLines(bank)) {
    const cells = [
      { ...CAPTION, text: label, width: BANK_LABEL_WIDTH },
      { size: CAPTION.size, text, width: CONTENT_WIDTH - BANK_LABEL_WIDTH },
    ];
    drawRow(pdf, cells, { verticalPadding: 1.5 });
  }
  drawRow(pdf, [{ ...CAPTION, text: WORDING.bank.masked, width: CONTENT_WIDTH }], { verticalPadding: 1.5 });
}

function drawLedger(pdf: PDFKit.PDFDocument, statement: Statement, { openingBalances, lines }: StatementLedger): void {
  const entryRows = lines.map(({ date, voucherType, narration, debit, credit, currency, balances }): TableRow => [
    { text: formatCalendarDate(date) },
    { text: compact([voucherType, narration]).join(' · ') },
    { text: debit > 0 ? formatExactMoney(debit, currency) : '' },
    { text: credit > 0 ? formatExactMoney(credit, currency) : '', color: 'primary' },
    { text: formatSums(balances, statement) },
  ]);

  drawHeading(pdf, WORDING.pdf.ledger);
  drawTable(pdf, LEDGER_COLUMNS, [
    createTotalRow(WORDING.pdf.openingBalance, formatSums(openingBalances, statement), false),
    ...entryRows,
    createTotalRow(WORDING.pdf.closingBalance, formatSums(lines.at(-1)?.balances ?? openingBalances, statement), true),
  ]);
}

function createTotalRow(label: string, amountText: string, isBold: boolean): TableRow {
  return [
    { text: label, isBold, width: CONTENT_WIDTH / 2 },
    { text: amountText, isBold, width: CONTENT_WIDTH / 2, isRightAligned: true },
  ];
}
