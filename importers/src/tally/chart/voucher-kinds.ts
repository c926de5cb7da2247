export type VoucherKind =
  'Sale' | 'Receipt' | 'CreditNote' | 'Payment' | 'Purchase' | 'Contra' | 'Other' | 'NonPosting';

export const BUILT_IN_VOUCHER_TYPES: Record<VoucherKind, string[]> = {
  Sale: ['Sales'],
  Receipt: ['Receipt'],
  CreditNote: ['Credit Note'],
  Payment: ['Payment'],
  Purchase: ['Purchase'],
  Contra: ['Contra'],
  Other: ['Journal', 'Debit Note', 'Payroll'],
  NonPosting: [
    'Sales Order',
    'Purchase Order',
    'Job Work In Order',
    'Job Work Out Order',
    'Delivery Note',
    'Receipt Note',
    'Rejections In',
    'Rejections Out',
    'Material In',
    'Material Out',
    'Stock Journal',
    'Physical Stock',
    'Memorandum',
    'Reversing Journal',
    'Attendance',
  ],
};

// The first match wins, so that "Proforma Invoice" and "Sales Return" are not sales.
const NAME_PATTERNS: [RegExp, VoucherKind][] = [
  [/\b(order|delivery|challan|pro.?forma|performa|quot|estimate|memorandum|reversing|receipt note)/i, 'NonPosting'],
  [/\b(credit note|sales? return)/i, 'CreditNote'],
  [/\b(journal|debit note|purchase return)/i, 'Other'],
  [/\bpurchase/i, 'Purchase'],
  [/\breceipt/i, 'Receipt'],
  [/\bpayment/i, 'Payment'],
  [/\b(sale|invoice)/i, 'Sale'],
];

/** Returns the kind that a custom voucher type's name suggests, for files without the voucher types. */
export function inferVoucherKind(typeName: string): VoucherKind | undefined {
  return NAME_PATTERNS.find(([pattern]) => pattern.test(typeName))?.[1];
}
