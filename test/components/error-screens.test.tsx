import { getSingletonPath } from '@chukta/core';
import { screen } from '@testing-library/react-native';

import { COMPANY_ID, createBackend, renderApp } from '../support/render-app';

it('shows the not-found screen for an unknown address', async () => {
  await renderApp(createBackend(), '/no/such/page');

  expect(screen.getByText('This page doesn’t exist')).toBeOnTheScreen();
});

it('shows the error boundary when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const backend = createBackend();
  backend.documents.setDocuments([[getSingletonPath(COMPANY_ID, 'summary'), { revision: 1, totals: {} }]]);

  await renderApp(backend);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
