import type { StatementsErrorReason } from '@chukta/core';

export const statements = {
  title: 'Statement',
  pdfTitle: 'Statement of account',
  pdfContents: 'Open invoices and the ledger',
  period: 'Ledger period',
  periods: { threeMonths: '3 months', thisYear: 'This year', all: 'All time' },
  ledgerFrom: 'The ledger starts on {{date}}.',
  ledgerFromStart: 'The ledger starts at the first entry.',
  maskedNote: 'Only the last four digits of your account number show.',
  share: 'Share PDF',
  fileName: 'Statement {{date}} {{customer}}',
  offline: 'Making the PDF needs a connection.',
  demoNote: 'With your own books, this makes a PDF that you can share on WhatsApp or by e-mail.',
  linksTitle: 'Statement links',
  linksNote:
    'Reminders carry a private link to this customer’s dues and your bank details. Each link works for {{days}} days.',
  revoke: 'Turn off sent links',
  revokeTitle: 'Turn off the links?',
  revokeMessage: 'Every statement link sent to {{customer}} stops working. Their next reminder carries a new one.',
  revokeConfirm: 'Turn off links',
  revokeOutboxTitle: 'Turn off statement links',
  revoked: { applied: 'The links no longer work.', pending: 'The links work until this change reaches our server.' },
};

export const statementsErrors: Record<StatementsErrorReason, string> = {
  'messaging-app-unavailable': 'This device has no app that can send the message.',
};
