import type { SheetField, SheetKind } from '@chukta/core';

import type { Cell } from './cells';

type ColumnNames = Record<SheetField, string[]>;

const VOUCHER_NUMBER_NAMES = ['Voucher No.', 'Vch No.', 'Vch/Bill No', 'Num', 'Document Number', 'Doc No.', 'Number'];

/** Where a sheet has several of a field's headers, the first listed wins. */
const COMMON_NAMES: ColumnNames = {
  customer: [
    'Customer Name',
    'Party Name',
    "Party's Name",
    'Customer',
    'Party',
    'Customer full name',
    'Display Name',
    'Contact Name',
    'Client Name',
    'Client',
    'Buyer',
    'Debtor',
    'Particulars',
    'Ledger Name',
    'Account Name',
    'Name',
    'Contact',
    'Company Name',
    'Company',
    'Customer ID',
  ],
  number: [
    'Invoice Number',
    'Inv No.',
    'Bill No.',
    ...VOUCHER_NUMBER_NAMES,
    'Invoice',
    'Ref. No.',
    'Reference No',
    'Invoice ID',
    'No.',
  ],
  date: [
    'Invoice Date',
    'Inv Date',
    'Bill Date',
    'Date',
    'Voucher Date',
    'Transaction date',
    'Document Date',
    'Issue Date',
    'Dated',
  ],
  dueDate: ['Due Date', 'Due on', 'Payment Due Date'],
  amount: [
    'Invoice Amount',
    'Invoice Total',
    'Invoice Value',
    'Grand Total',
    'Gross Total',
    'Total Amount',
    'Total',
    'Bill Amount',
    'Opening Amount',
    'Original Amount',
    'Amount',
    'Net Amount',
  ],
  lineAmount: ['Item Amount', 'Line Amount'],
  item: ['Item Name', 'Item Details', 'Item(Product/Service)', 'Product/Service', 'Item', 'Product', 'Quantity', 'Qty'],
  balance: [
    'Balance Due',
    'Invoice Amount Due',
    'Amount Due',
    'Due Amount',
    'Pending Amount',
    'Open Balance',
    'Outstanding Amount',
    'Outstanding',
    'Balance Amount',
    'Balance',
    'Pending',
  ],
  paidAmount: [
    'Received/Paid Amount',
    'Invoice Amount Paid',
    'Amount Paid',
    'Paid Amount',
    'Amount Received',
    'Received Amount',
    'Received',
  ],
  paidDate: ['Settled Date', 'Paid Date', 'Date Paid', 'Paid On', 'Fully Paid On Date', 'Payment Date'],
  type: ['Transaction Type', 'Voucher Type', 'Vch Type', 'Document Type', 'Type'],
  status: ['Invoice Status', 'Payment Status', 'Status'],
  currency: ['Currency Code', 'Currency'],
  exchangeRate: ['Exchange Rate'],
  reference: ['Reference Number', 'Reference', 'UTR', 'Cheque No.', 'Narration', 'Description', 'Memo'],
  invoiceNumber: ['Invoice Number', 'Inv No.', 'Bill No.', 'Against Invoice', 'Invoice'],
  appliedAmount: ['Amount Applied to Invoice', 'Amount Applied', 'Applied Amount'],
  withheldAmount: ['Withholding Tax Amount', 'TDS Amount', 'TDS', 'Tax Withheld'],
  unusedAmount: ['Unused Amount', 'Unapplied Amount'],
  debit: ['Debit Amount', 'Debit', 'Dr'],
  credit: ['Credit Amount', 'Credit', 'Cr'],
  account: ['Full name', 'Account full name', 'Account'],
  email: ['Primary Contact EmailID', 'Email', 'EmailID', 'Email Address', 'Customer Email'],
  mobile: [
    'Primary Contact Mobile',
    'Mobile',
    'Mobile No.',
    'MobilePhone',
    'WhatsApp',
    'WhatsApp No.',
    'Party Phone No.',
    'Phone No.',
    'Contact No.',
  ],
  phone: ['Billing Phone', 'Primary Contact Phone', 'Phone', 'Phone Numbers', 'Telephone'],
};

export const PAYMENT_NUMBER_NAMES = ['Payment Number', 'Receipt No.'];

const NAMES_BY_KIND: Partial<Record<SheetKind, Partial<ColumnNames>>> = {
  Payments: {
    number: [...PAYMENT_NUMBER_NAMES, ...VOUCHER_NUMBER_NAMES],
    date: ['Payment Date', 'Receipt Date', 'Date', 'Voucher Date', 'Transaction date'],
    amount: ['Amount', 'Payment Amount', 'Amount Received', 'Received Amount', 'Received', 'Amount Paid', 'Total'],
  },
};

/** Ignores case, punctuation, a currency in brackets and the usual abbreviations. */
export function normalizeHeader(header: Cell): string {
  return String(header)
    .toLowerCase()
    .replace(/\((?:in )?(?:inr|rs\.?|usd|[₹$])\)/, '')
    .replace(/number|#/g, 'no')
    .replace('amount', 'amt')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function listColumnNames(kind: SheetKind, field: SheetField): string[] {
  return NAMES_BY_KIND[kind]?.[field] ?? COMMON_NAMES[field];
}

const KNOWN_HEADERS = new Set(
  [COMMON_NAMES, ...Object.values(NAMES_BY_KIND)].flatMap((names) => Object.values(names).flat()).map(normalizeHeader),
);

export function isKnownHeader(cell: Cell): boolean {
  return KNOWN_HEADERS.has(normalizeHeader(cell));
}

export function countKnownHeaders(cells: Cell[]): number {
  return new Set(cells.filter(isKnownHeader)).size;
}
