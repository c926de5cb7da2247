import { buffer } from 'node:stream/consumers';

import { formatExactMoney, type BankDetail, type Statement, type StatementLedger } from '@chukta/core';
import { compact } from 'es-toolkit';

import { registerFonts } from './pdf-fonts';
import {
  CONTENT_WIDTH,
  drawHeading,
  drawMarginTexts,
  drawPanel,
  drawRow,
  drawTable,
  PAGE_MARGIN,
  PANEL_CONTENT_WIDTH,
  type Cell,
  type Column,
  type TableRow,
} from './pdf-layout';
import type { TextStyle } from './pdf-text';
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

/** Holds ₹99,99,99,999.99 at full size. */
const AMOUNT_COLUMN = { width: 88, isRightAligned: true, isAmount: true };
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
  const title = wording.statementFor(statement.customer.name);
  // Imported on first use, so that no other function pays for it at its cold start.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    size: 'A4',
    margin: PAGE_MARGIN,
    bufferPages: true,
    info: { Title: title, Author: statement.company.name, Creator: 'Chukta' },
  });
  registerFonts(pdf);

  drawLetterhead(pdf, statement, wording);
  drawSummary(pdf, statement);
  drawOpenInvoices(pdf, statement);
  if (bank) drawBankDetails(pdf, bank, wording);
  drawLedger(pdf, statement, ledger);
  const footer = `${wording.pdf.asOf(wording.formatDate(statement.today))} ${wording.recentPayments}`;
  drawMarginTexts(pdf, { header: title, footer }, wording.pdf.pageNumber);
  pdf.end();
  return buffer(pdf);
}

function createCellPair(left: Omit<Cell, 'width'>, right: Omit<Cell, 'width'>, rowWidth: number): Cell[] {
  return [
    { ...left, width: NAME_WIDTH },
    { ...right, width: rowWidth - NAME_WIDTH, isRightAligned: true },
  ];
}

function drawLetterhead(pdf: PDFKit.PDFDocument, { company, today }: Statement, wording: Wording): void {
  const title = { size: 16, isBold: true, text: wording.title };
  const taxId = { ...CAPTION, text: company.taxId ? wording.pdf.taxId(company.taxId) : '' };
  const date = { ...CAPTION, text: wording.formatDate(today, 'd MMMM yyyy') };
  drawRow(pdf, createCellPair({ ...title, text: company.name, color: 'primary' }, title, CONTENT_WIDTH));
  drawRow(pdf, createCellPair(taxId, date, CONTENT_WIDTH));
  pdf.y += 16;
}

function drawSummary(pdf: PDFKit.PDFDocument, statement: Statement): void {
  const wording = WORDINGS[statement.language];
  const { label, text } = getHeadline(statement);
  const width = PANEL_CONTENT_WIDTH;
  const caption: TextStyle = { size: 9, color: 'onHero' };
  const name = { ...caption, size: 13, isBold: true, text: statement.customer.name };
  const rows = [
    createCellPair({ ...caption, text: wording.pdf.addressee }, { ...caption, text: label }, width),
    createCellPair(name, { ...caption, size: 20, isBold: true, isAmount: true, text }, width),
    ...describeDues(statement).map((sentence) => [{ ...caption, text: sentence, width, isRightAligned: true }]),
  ];
  drawPanel(pdf, rows, 'primary');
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
  const noteRows = note ? [createNoteRow(note)] : [];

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
    ...(entryRows.length > 0 ? entryRows : [createNoteRow(wording.pdf.noEntries)]),
    createTotalRow(wording.pdf.closingBalance, formatSums(lines.at(-1)?.balances ?? openingBalances, statement), true),
  ]);
}

function createNoteRow(text: string): TableRow {
  return [{ text, color: 'textSecondary', width: CONTENT_WIDTH }];
}

function createTotalRow(label: string, amountText: string, isBold: boolean): TableRow {
  return [
    { text: label, isBold, width: CONTENT_WIDTH / 2 },
    { ...AMOUNT_COLUMN, text: amountText, isBold, width: CONTENT_WIDTH / 2 },
  ];
}
