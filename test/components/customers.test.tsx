import type { Query } from '@chukta/core';
import { screen } from '@testing-library/react-native';
import { range, sum } from 'es-toolkit';
import { Contact, requestPermissionsAsync } from 'expo-contacts';

import { buildAccount, buildCustomer, buildInvoice, buildPayment } from '../support/builders';
import { buildOverdueAccount, createBackend, enterText, pressControl, renderApp } from '../support/render-app';

const accounts = [
  buildOverdueAccount(),
  buildAccount({
    customer: buildCustomer({ id: 'lotus', name: 'Lotus Interiors', automationPaused: true }),
    invoices: [buildInvoice({ id: 'INV-2', customerId: 'lotus', date: '2027-01-08', amount: 5000_00 })],
  }),
  buildAccount({ customer: buildCustomer({ id: 'ganesh', name: 'श्री गणेश ट्रेडर्स' }) }),
];

function listNames() {
  return screen.queryAllByText(/^(Kaveri|Lotus|श्री) /).map(({ props }) => props.children.split(' ')[0]);
}

describe('the list', () => {
  it('starts with the highest balance', async () => {
    await renderApp(createBackend({ accounts }), '/customers');

    expect(listNames()).toEqual(['Lotus', 'Kaveri', 'श्री']);
  });

  it.each([
    ['All', '', ['Kaveri', 'Lotus', 'श्री']],
    ['All', 'गणे', ['श्री']],
    ['Overdue', '', ['Kaveri']],
    ['Overdue', 'hard', ['Kaveri']],
    ['No contact', '', ['Lotus', 'श्री']],
    ['Paused', 'int', ['Lotus']],
  ])('sorted by name, filters by %s and the search "%s"', async (filter, searchText, expected) => {
    await renderApp(createBackend({ accounts }), '/customers');

    await pressControl(filter, 'radio');
    await enterText('Search customers', searchText);
    await pressControl('Sort customers');
    await pressControl('Name, A to Z', 'radio');

    expect(listNames()).toEqual(expected);
  });

  it('opens with at most 60 document reads among 5,000 customers', async () => {
    const backend = createBackend({
      accounts: range(5000).map((index) =>
        buildAccount({
          customer: buildCustomer({ id: `c${index}`, name: `Customer ${index}` }),
          invoices: [buildInvoice({ id: `i${index}`, customerId: `c${index}`, amount: index + 1 })],
        }),
      ),
    });
    const { dataSource } = backend.services;
    const documentReads = [jest.spyOn(dataSource, 'getDocument'), jest.spyOn(dataSource, 'watchDocument')];
    const queryReads = [jest.spyOn(dataSource, 'listDocuments'), jest.spyOn(dataSource, 'watchDocuments')];

    await renderApp(backend, '/customers');
    await screen.findByText('Customer 4999');

    const queries = queryReads.flatMap(({ mock }) => mock.calls.map(([query]) => query as Query<unknown>));
    const results = await Promise.all(queries.map((query) => backend.documents.listDocuments(query)));
    const readCount = results.flat().length + sum(documentReads.map(({ mock }) => mock.calls.length));
    expect(readCount).toBeLessThanOrEqual(60);
  });
});

describe('the detail', () => {
  it('puts the score’s inputs in words', async () => {
    const invoices = range(3).map((index) => buildInvoice({ id: `S-${index}`, dueDate: '2026-12-16' }));
    const payments = range(3).map((index) => buildPayment({ id: `R-${index}` }));
    await renderApp(createBackend({ accounts: [buildAccount({ invoices, payments })] }), '/customers/customer');

    expect(screen.getByLabelText('70 out of 100')).toBeOnTheScreen();
    expect(
      screen.getByText('Pays in 35 days on average, 20 days late. Nothing is over 90 days late.'),
    ).toBeOnTheScreen();
  });

  it.each([
    [1000_00, 'Equals your books'],
    [1200_00, /Your books show ₹1,200, but the entries here add up to ₹1,000/],
  ])('compares the balance with a closing balance of %i', async (closingBalance, expected) => {
    const account = buildAccount({
      customer: buildCustomer({ source: 'Sync', closingBalance }),
      invoices: [buildInvoice()],
    });
    await renderApp(createBackend({ accounts: [account] }), '/customers/customer');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows a Viewer no action', async () => {
    await renderApp(createBackend({ role: 'Viewer' }), '/customers/customer');

    expect(screen.getByText('INV-1')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Remind|Add invoice|Record payment|More actions/ })).toEqual([]);
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('shows a pause that waits in the outbox', async () => {
    const backend = createBackend();
    await renderApp(backend, '/customers/customer');
    await backend.setOnline(false);

    await pressControl('Automatic follow-ups', 'switch');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('lets a customer that was added offline take an invoice', async () => {
    const backend = createBackend({ accounts: [] });
    await renderApp(backend, '/customers');
    await backend.setOnline(false);

    await pressControl('Add customer');
    await enterText('Customer name', 'Lotus Interiors');
    await pressControl('Save customer');
    await pressControl('Add invoice');
    await enterText('Invoice number', 'INV-7');
    await enterText('Amount', '10,000');
    await pressControl('Save invoice');

    expect(screen.getByRole('button', { name: 'INV-7, ₹10,000, Due 8 Jan 2027, Pending' })).toBeOnTheScreen();
  });
});

describe('the contact form', () => {
  const FORM_URL = '/customers/contact?customerId=customer';

  it.each(['98765 43210', '098765-43210'])('stores %s in E.164 form', async (text) => {
    const backend = createBackend();
    await renderApp(backend, FORM_URL);

    await enterText('Mobile number', text);
    await pressControl('Agreed to WhatsApp', 'switch');
    await pressControl('Save contact');

    expect(backend.listRequests('saveContact')).toMatchObject([
      { address: { value: '+919876543210' }, whatsappOptIn: true },
    ]);
  });

  it('refuses a malformed number under the field', async () => {
    await renderApp(createBackend(), FORM_URL);

    await enterText('Mobile number', '98765');
    await pressControl('Save contact');

    expect(screen.getByText('Enter a mobile number like 98765 43210.')).toBeOnTheScreen();
  });

  it('fills the field from the phone’s contacts', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true } as never);
    jest.mocked(Contact.presentPicker).mockResolvedValue({
      getFullName: async () => 'Kaveri Hardware',
      getPhones: async () => [{ number: '98765 43210' }],
      getEmails: async () => [],
    } as never);
    await renderApp(createBackend(), FORM_URL);

    await pressControl('Pick from phone contacts');

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('98765 43210');
  });

  it('leaves typing when access to the contacts is denied', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false } as never);
    await renderApp(createBackend(), FORM_URL);

    await pressControl('Pick from phone contacts');

    expect(screen.getByText(/Type the details instead/)).toBeOnTheScreen();
  });
});

describe('a name that a customer already has', () => {
  async function typeInPicker(source: 'Manual' | 'Sync', text: string) {
    const account = buildAccount({ customer: buildCustomer({ source }) });
    await renderApp(createBackend({ accounts: [account] }), '/invoices/new');
    await pressControl(/^Customer/);
    await enterText('Search or type a new name', text);
  }

  it.each(['Manual', 'Sync'] as const)('cannot be added in the picker when its source is %s', async (source) => {
    await typeInPicker(source, 'kaveri  HARDWARE');

    expect(screen.queryByText(/^Add “/)).not.toBeOnTheScreen();
  });

  it('is explained in the picker when it comes from the books', async () => {
    await typeInPicker('Sync', 'Kaveri Hardware');

    expect(screen.getByText(/^“Kaveri Hardware” is already in your books/)).toBeOnTheScreen();
  });

  it('does not keep a shorter name from being added', async () => {
    await typeInPicker('Sync', 'Kaveri');

    expect(screen.getByText('Add “Kaveri”')).toBeOnTheScreen();
  });

  it('gets a warning in the form', async () => {
    await renderApp(createBackend(), '/customers/new');

    await enterText('Customer name', 'kaveri hardware');

    expect(screen.getByText('You already have a customer called “Kaveri Hardware”.')).toBeOnTheScreen();
  });

  it('gets no warning in that customer’s own form', async () => {
    await renderApp(createBackend(), '/customers/edit/customer');

    await enterText('Customer name', 'KAVERI Hardware');

    expect(screen.queryByText(/already have a customer/)).not.toBeOnTheScreen();
  });
});
