import { act, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';

import type { FakeBackend } from '../fakes/app-backend';
import { advanceTime, createBackend, enterText, pressControl, readStorage, renderApp } from '../support/render-app';

let backend: FakeBackend;

beforeEach(() => {
  backend = createBackend();
});

async function openDemo() {
  await pressControl(/^Explore demo/);
  await screen.findByText('Demo Traders');
}

describe('from Welcome', () => {
  beforeEach(async () => {
    await backend.setUser(null);
    await backend.setOnline(false);
    await renderApp(backend, '/welcome');
  });

  it('shows figures without a connection', async () => {
    await openDemo();

    expect(await screen.findByText('Total receivable')).toBeOnTheScreen();
  });

  it.each([
    ['/overdue', /days late/],
    ['/customers', /Deccan Builders/],
    ['/customers/tamarind-co-working-spaces', /Not enough history/],
    ['/invoices/exp-12', /2,400/],
    ['/payments', /Tamarind/],
    ['/payments/rct-upi-418820', /UPI 418820/],
    ['/reminders', /Coral Coast/],
    ['/follow-ups', /WhatsApp/],
    ['/follow-ups/preview', /^Sending \([1-9]/],
    ['/settings', /^Language$/],
    ['/settings/bank', /6789/],
    ...['ageing', 'collections', 'forecast', 'health', 'ledger', 'projection', 'reminders', 'sales'].map(
      (name): [string, RegExp] => [`/reports/${name}`, /₹[1-9]/],
    ),
  ])('fills %s', async (path, expectedText) => {
    await openDemo();

    act(() => router.navigate(path as Href));
    await advanceTime(500);

    expect(screen.queryByText('Sample data')).not.toBeOnTheScreen();
    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });

  it('offers no contact form for a customer without a contact', async () => {
    await openDemo();
    act(() => router.navigate('/overdue'));
    await enterText('Filter by customer', 'Sahyadri');

    await pressControl(/^Remind Sahyadri/);

    expect(await screen.findByText(/has no contact/)).toBeOnTheScreen();
    expect(screen.queryByText('Save and continue')).not.toBeOnTheScreen();
  });

  it('stores nothing', async () => {
    const expected = await readStorage();

    await openDemo();
    await advanceTime(5000);

    expect(await readStorage()).toEqual(expected);
  });

  it('links to sign-up', async () => {
    await openDemo();

    await pressControl('Sign up');

    expect(await screen.findByText('Create your account')).toBeOnTheScreen();
  });

  it('closes on signing in', async () => {
    await openDemo();
    await pressControl('Sign up');

    await backend.setOnline(true);
    await backend.setUser('user');

    expect(await screen.findByText('Meridian Traders')).toBeOnTheScreen();
  });
});

describe('from Settings, with a change waiting in the outbox', () => {
  beforeEach(async () => {
    await renderApp(backend, '/settings');
    await pressControl(/^Your profile/);
    await advanceTime(5000);
    await backend.setOnline(false);
    await enterText('Your name', 'Accounts desk');
    await pressControl('Save profile');
    await advanceTime(5000);
  });

  it('leaves the cache and the outbox as they are', async () => {
    const expected = await readStorage();

    await openDemo();
    await backend.setOnline(true);
    await advanceTime(5000);

    expect(await readStorage()).toEqual(expected);
  });

  it('returns to the user’s company', async () => {
    await openDemo();

    await pressControl('Exit demo');

    expect(await screen.findByText('Meridian Traders')).toBeOnTheScreen();
  });

  it('sends the change after the demo closes', async () => {
    await openDemo();
    await backend.setOnline(true);

    await pressControl('Exit demo');
    await advanceTime(1000);

    expect(backend.listRequests('updateDocument')).toMatchObject([{ fields: { name: 'Accounts desk' } }]);
  });
});
