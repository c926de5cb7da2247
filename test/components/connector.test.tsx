import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createBackend, pressControl, renderApp } from '../support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openConnectScreen(connectorUrl?: string) {
  const backend = createBackend();
  backend.services.connectorUrl = connectorUrl;
  backend.handlers.pairConnector = () => ({ pairingCode: 'ABCD2345', codeExpiresAt: '2027-01-08T06:10:00.000Z' });
  await renderApp(backend, '/connect');
}

it('copies the connector’s download link', async () => {
  await openConnectScreen('https://example.com/connector');

  await pressControl('Copy download link');

  expect(setStringAsync).toHaveBeenCalledWith('https://example.com/connector');
});

it('has no download step in a build without the link', async () => {
  await openConnectScreen();

  expect(screen.getByText('Open your company in Tally')).toBeOnTheScreen();
  expect(screen.queryByText(/^Download/)).not.toBeOnTheScreen();
});
