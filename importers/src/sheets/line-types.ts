export type LineType = 'Sale' | 'CreditNote' | 'Receipt' | 'Payment' | 'Adjustment' | 'Other';

/** The first match wins. `Payment` is money received in QuickBooks and money paid out in Tally. */
const TYPE_PATTERNS: [RegExp, LineType][] = [
  [
    /purchase|^bill( |$)(?!of)|expense|estimate|quot|order|challan|delivery|pro.?forma|contra\b|stock|payment.?out|vendor|supplier|sales receipt|receipt note|memorandum/i,
    'Other',
  ],
  [/credit.?(note|memo)|sales?.?return|cr\.? ?note/i, 'CreditNote'],
  [/receipt|rcpt|payment.?in\b|(over|pre)payment/i, 'Receipt'],
  [/payment/i, 'Payment'],
  [/debit.?note|journal|jrnl|refund/i, 'Adjustment'],
  [/sale|invoice/i, 'Sale'],
];

/** Returns null for an empty or unknown type, which leaves the decision to the kind of sheet. */
export function classifyType(text: string): LineType | null {
  return TYPE_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

export function isCancelled(text: string): boolean {
  return /\b(cancell?ed|void|voided|deleted|failed|bounced)\b/i.test(text);
}

export function isDraft(status: string): boolean {
  return /draft|approval|^submitted$/i.test(status);
}

export function isSettled(status: string): boolean {
  return /^(fully )?(paid|closed|settled|cleared|written.off)( in full)?$/i.test(status);
}

export function isCashParty(name: string): boolean {
  return /^cash( sales?| a\/c| account| in hand)?$/i.test(name);
}
