export const bank = {
  title: 'Bank details',
  notAdded: 'Not added yet',
  loadFailed: 'Couldn’t load the bank details',
  intro:
    'Reminders ask customers to pay here. The number is stored encrypted, and your team sees only its last four digits.',
  accountName: 'Account name',
  accountNumber: 'Account number',
  currentNumber: 'Now {{number}}. Type it in full to save any change.',
  repeatNumber: 'Account number again',
  bankCode: 'IFSC or bank code',
  note: 'Payment note',
  optionalNote: 'Payment note (optional)',
  notePlaceholder: 'Quote the invoice number',
  save: 'Save bank details',
  saved: 'Bank details saved.',
  emptyTitle: 'No bank details yet',
  emptyMessage: 'The Owner can add them, so that reminders say where to pay.',
};
