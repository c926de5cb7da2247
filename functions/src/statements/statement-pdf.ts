import { buffer } from 'node:stream/consumers';

import { formatExactMoney, type BankDetail, type Statement, type StatementLedger } from '@chukta/core';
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
import { WORDINGS, type Wording } from './wording';

const MAX_LISTED_INVOICE_COUNT = 1000;

/** Holds ₹99,99,99,999.99 on one line. */
const AMOUNT_COLUMN = { width: 88, isRightAligned: true };
const DATE_WIDTH = 64;
const NAME_WIDTH = 305;
const BANK_LABEL_WIDTH = 100;

function listInvoiceColumns({ columns }: Wording): Column[] {
  return [
    { title: columns.invoice, width: 137 },
    { title: columns.date, width: DATE_WIDTH },
    { title: columns.dueDate, width: DATE_WIDTH },
    { title: columns.status, width: 74 },
    { title: columns.amount, ...AMOUNT_COLUMN },
    { title: columns.unpaid, ...AMOUNT_COLUMN },
  ];
}

function listLedgerColumns({ columns }: Wording): Column[] {
  return [
    { title: columns.date, width: DATE_WIDTH },
    { title: columns.particulars, width: 187 },
    { title: columns.debit, ...AMOUNT_COLUMN },
    { title: columns.credit, ...AMOUNT_COLUMN },
    { title: columns.balance, ...AMOUNT_COLUMN },
  ];
}

const CAPTION: TextStyle = { size: 9, color: 'textSecondary' };

interface PdfContent {
  statement: Statement;
  ledger: StatementLedger;
  /** Members make the PDF, so it gets the last four digits only. */
  bank: BankDetail | null;
}

export async function renderStatementPdf({ statement, ledger, bank }: PdfContent): Promise<Buffer> {
  const wording = WORDINGS[statement.language];
  // Imported on first use, so that no other function pays for it at its cold start.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    size: 'A4',
    margin: PAGE_MARGIN,
    bufferPages: true,
    info: { Title: wording.statementFor(statement.customer.name), Author: statement.company.name, Creator: 'Chukta' },
  });
  registerFonts(pdf);

  drawLetterhead(pdf, statement, wording);
  drawSummary(pdf, statement);
  drawOpenInvoices(pdf, statement);
  if (bank) drawBankDetails(pdf, bank, wording);
  drawLedger(pdf, statement, ledger);
  drawFooters(
    pdf,
    `${wording.pdf.asOf(wording.formatDate(statement.today))} ${wording.recentPayments}`,
    wording.pdf.pageNumber,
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

function drawLetterhead(pdf: PDFKit.PDFDocument, { company, today }: Statement, wording: Wording): void {
  const title: TextStyle = { size: 16, isBold: true };
  drawTextPair(pdf, { ...title, text: company.name, color: 'primary' }, { ...title, text: wording.title });
  drawTextPair(
    pdf,
    { ...CAPTION, text: company.taxId ? wording.pdf.taxId(company.taxId) : '' },
    { ...CAPTION, text: wording.formatDate(today, 'd MMMM yyyy') },
  );
  pdf.y += 12;
  drawRule(pdf, 'primary', 1.5);
  pdf.y += 16;
}

function drawSummary(pdf: PDFKit.PDFDocument, statement: Statement): void {
  const wording = WORDINGS[statement.language];
  const { label, text } = getHeadline(statement);
  drawTextPair(pdf, { ...CAPTION, text: wording.pdf.addressee }, { ...CAPTION, text: label });
  drawTextPair(pdf, { size: 13, isBold: true, text: statement.customer.name }, { size: 20, isBold: true, text });
  for (const sentence of describeDues(statement)) drawParagraph(pdf, sentence, { size: 9, isRightAligned: true });
}

function drawOpenInvoices(pdf: PDFKit.PDFDocument, statement: Statement): void {
  const wording = WORDINGS[statement.language];
  const { invoices, note } = listOldestInvoices(statement, MAX_LISTED_INVOICE_COUNT);
  const invoiceRows = invoices.map((invoice): TableRow => [
    { text: invoice.number },
    { text: wording.formatDate(invoice.date) },
    { text: wording.formatDate(invoice.dueDate) },
    describeInvoiceStatus(invoice, statement.today, wording),
    { text: formatExactMoney(invoice.amount, invoice.currency) },
    { text: formatExactMoney(invoice.balance, invoice.currency) },
  ]);
  const totalRows = listTotalLines(statement).map(({ label, text }, index, lines) =>
    createTotalRow(label, text, index === lines.length - 1),
  );
  const noteRows: TableRow[] = note ? [[{ text: note, color: 'textSecondary', width: CONTENT_WIDTH }]] : [];

  drawHeading(pdf, wording.invoices.heading);
  drawTable(pdf, listInvoiceColumns(wording), [...invoiceRows, ...noteRows, ...totalRows]);
}

function drawBankDetails(pdf: PDFKit.PDFDocument, bank: BankDetail, wording: Wording): void {
  drawHeading(pdf, wording.bank.heading);
  for (const { label, text } of listBankLines(bank, wording)) {
    const cells = [
      { ...CAPTION, text: label, width: BANK_LABEL_WIDTH },
      { size: CAPTION.size, text, width: CONTENT_WIDTH - BANK_LABEL_WIDTH },
    ];
    drawRow(pdf, cells, { verticalPadding: 1.5 });
  }
  drawRow(pdf, [{ ...CAPTION, text: wording.bank.masked, width: CONTENT_WIDTH }], { verticalPadding: 1.5 });
}

function drawLedger(pdf: PDFKit.PDFDocument, statement: Statement, { openingBalances, lines }: StatementLedger): void {
  const wording = WORDINGS[statement.language];
  const voucherLabels = new Map(Object.entries(wording.voucherTypes));
  const entryRows = lines.map(({ date, voucherType, narration, debit, credit, currency, balances }): TableRow => [
    { text: wording.formatDate(date) },
    { text: compact([voucherLabels.get(voucherType) ?? voucherType, narration]).join(' · ') },
    { text: debit > 0 ? formatExactMoney(debit, currency) : '' },
    { text: credit > 0 ? formatExactMoney(credit, currency) : '', color: 'primary' },
    { text: formatSums(balances, statement) },
  ]);

  drawHeading(pdf, wording.pdf.ledger);
  drawTable(pdf, listLedgerColumns(wording), [
    createTotalRow(wording.pdf.openingBalance, formatSums(openingBalances, statement), false),
    ...entryRows,
    createTotalRow(wording.pdf.closingBalance, formatSums(lines.at(-1)?.balances ?? openingBalances, statement), true),
  ]);
}

function createTotalRow(label: string, amountText: string, isBold: boolean): TableRow {
  return [
    { text: label, isBold, width: CONTENT_WIDTH / 2 },
    { text: amountText, isBold, width: CONTENT_WIDTH / 2, isRightAligned: true },
  ];
}
