import type { BookkeepingErrorReason } from '@chukta/core';

export const bookkeeping = {
  done: 'Done',
  currency: 'Currency',
  amount: 'Amount',
  date: 'Date',
  kind: 'Type',
  customer: 'Customer',
  pending: 'Pending',
  stillSending: 'Saved. We’re still sending it.',
  pendingNotice: 'A change is waiting to be sent. Balances and matches update after that.',
  moreActions: 'More actions',
  missingMessage: 'It was deleted, or it belongs to another company.',
  goBack: 'Go back',
  fromBooks: 'From your books. Make any change there, and the next sync brings it here.',
  amountIn: 'In {{currency}}',
  unconverted: 'Not converted: there’s no {{currency}} rate for {{date}}, so this isn’t in your totals.',
};

export const bookkeepingErrors: Record<BookkeepingErrorReason, string> = {
  'due-before-date': 'The due date can’t be before the invoice date.',
  'invoice-number-repeated': '{{customer}} already has an invoice {{number}}.',
  'invoice-void': 'That invoice is void, so it can’t be changed.',
  'payment-not-found': 'That payment no longer exists.',
  'payment-derived':
    'This stands for what your imported file showed as already paid. Import a newer file to change it.',
  'allocation-not-found': 'That match has already been undone or changed.',
  'allocation-exceeds-balance': 'Only {{limit}} is open on this invoice.',
  'allocation-exceeds-payment': 'Only {{limit}} of this payment is left to assign.',
  'exchange-rate-invalid': 'Enter a rate like 83.25, above 0 and up to 1,00,000.',
  'exchange-rate-for-base': 'Your company’s own currency needs no rate.',
  'exchange-rate-limit': 'A company can keep at most {{limit}} rates. Delete one that you no longer need.',
};
