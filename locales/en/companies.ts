export const companies = {
  createTitle: 'Create company',
  createIntro: 'Your customers see this name on their reminders.',
  name: 'Company name',
  taxId: 'GSTIN or tax ID (optional)',
  baseCurrency: 'Base currency',
  baseCurrencyHint: 'The currency of your books. It can’t be changed later.',
  switchTitle: 'Your companies',
  switchLabel: '{{name}}, switch company',
  addAnother: 'Add another company',
  current: 'Open now',
  roles: { Owner: 'Owner', Collector: 'Collector', Viewer: 'Viewer' },
};
