import { DomainError } from '@chukta/core';
import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeBackend } from '../fakes/app-backend';
import { advanceTime, createBackend, enterText, pressControl, renderApp } from '../support/render-app';

let backend: FakeBackend;

beforeEach(async () => {
  backend = createBackend();
  await renderApp(backend);
  await advanceTime(5000);
  await backend.setOnline(false);
});

async function queueReminder() {
  await pressControl('Overdue', 'tab');
  await pressControl(/about INV-1/);
  await pressControl('Send e-mail');
}

async function reconnect() {
  await backend.setOnline(true);
  await advanceTime(5000);
}

describe('reading offline', () => {
  it('shows the last figures and their age after a restart', async () => {
    await renderApp(backend);

    expect(screen.getByTestId('receivable-card')).toHaveTextContent(/₹1,000/);
    expect(screen.getByText(/^Offline · last updated/)).toBeOnTheScreen();
  });

  it('shows the last figures while Firebase Auth has not answered', async () => {
    backend.services.authenticator.watchUserId = () => () => undefined;

    await renderApp(backend);

    expect(screen.getByTestId('receivable-card')).toHaveTextContent(/₹1,000/);
  });

  it('counts days late from the new date', async () => {
    jest.setSystemTime(new Date('2027-01-10T06:00:00Z'));

    await renderApp(backend, '/overdue');

    expect(screen.getByText('40 days late')).toBeOnTheScreen();
  });

  it('filters the cached list by customer', async () => {
    await pressControl('Overdue', 'tab');

    await enterText('Filter by customer', 'kav');

    expect(screen.getByText('INV-1')).toBeOnTheScreen();
  });

  it('says that pairing needs a connection', async () => {
    await renderApp(backend, '/connect');

    expect(screen.getByText('Pairing needs a connection')).toBeOnTheScreen();
  });
});

it('does not say Offline when a refresh fails with a connection', async () => {
  await backend.setOnline(true);
  backend.services.dataSource.listDocuments = () => Promise.reject(new DomainError('server-error', 'read failed'));

  await renderApp(backend, '/overdue');
  await advanceTime(5000);

  expect(screen.getByText(/^Couldn’t refresh · last updated/)).toBeOnTheScreen();
});

describe('sending offline', () => {
  it('queues a reminder and sends it when the connection returns', async () => {
    await queueReminder();
    expect(screen.getByText('Queued')).toBeOnTheScreen();

    await reconnect();

    expect(backend.listRequests('sendReminder')).toMatchObject([{ customerId: 'customer', invoiceId: 'INV-1' }]);
  });

  it('sends once after a restart while queued', async () => {
    await queueReminder();
    await renderApp(backend);

    await reconnect();

    expect(backend.listRequests('sendReminder')).toHaveLength(1);
  });

  it('sends once after a double tap', async () => {
    await pressControl('Overdue', 'tab');
    await pressControl(/about INV-1/);
    const sendButton = await screen.findByRole('button', { name: 'Send e-mail' });
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    await reconnect();

    expect(backend.listRequests('sendReminder')).toHaveLength(1);
  });

  it('sends nothing after Undo', async () => {
    await queueReminder();
    await pressControl('Undo');

    await reconnect();

    expect(backend.listRequests('sendReminder')).toEqual([]);
  });
});

describe('a refused item under Pending changes', () => {
  beforeEach(async () => {
    backend.handlers.sendReminder = () => Promise.reject(new DomainError('no-contact', 'no contact'));
    await queueReminder();
    await reconnect();
    await pressControl('1 failed');
  });

  it('shows its cause', () => {
    expect(screen.getByText('This customer has no contact to send it to.')).toBeOnTheScreen();
  });

  it('is sent again on Retry', async () => {
    await pressControl(/^Retry/);

    expect(backend.listRequests('sendReminder')).toHaveLength(2);
  });

  it('is removed on Discard', async () => {
    await pressControl(/^Discard Reminder/);
    await pressControl('Discard');

    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });
});
