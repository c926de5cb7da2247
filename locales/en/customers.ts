import type { CustomersErrorReason } from '@chukta/core';

export const customers = {
  newTitle: 'Add customer',
  name: 'Customer name',
  contactsTitle: 'Where reminders go',
  email: 'E-mail (optional)',
  mobile: 'Mobile (optional)',
  mobilePlaceholder: '98765 43210',
  save: 'Save customer',
  saved: '{{name}} saved.',
  outboxTitle: 'Customer details',
};

export const customersErrors: Record<CustomersErrorReason, string> = {
  'customer-synced': 'This customer comes from your books. Make the change there.',
};
