import { screen } from '@testing-library/react-native';

import { createBackend, renderApp } from '../support/render-app';

it('shows no average days to pay until an invoice is paid', async () => {
  await renderApp(createBackend());

  expect(screen.getByText('–')).toBeOnTheScreen();
  expect(screen.queryByText('0 days')).not.toBeOnTheScreen();
});

it('shows 0 days to pay for an empty company', async () => {
  await renderApp(createBackend({ accounts: [] }));

  expect(screen.getByText('0 days')).toBeOnTheScreen();
});
