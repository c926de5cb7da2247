import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildAccount, buildContact, buildCustomer, buildInvoice } from '../support/builders';
import { applyNote, buildPromiseNote } from '../support/chase-builders';
import { advanceTime, createBackend, enterText, pressControl, readStorage, renderApp } from '../support/render-app';

const kaveri = buildAccount({
  contacts: [buildContact(), buildContact({ id: 'mobile', kind: 'Mobile', value: '+919876543210' })],
  invoices: [buildInvoice(), buildInvoice({ id: 'INV-2' })],
});
const lotus = buildAccount({
  customer: buildCustomer({ id: 'lotus', name: 'Lotus Interiors' }),
  invoices: [buildInvoice({ id: 'INV-3', customerId: 'lotus' })],
});
const accounts = [kaveri, lotus];

async function renderOffline(url: string) {
  const backend = createBackend({ accounts });
  await renderApp(backend, url);
  await advanceTime(3000);
  await backend.setOnline(false);
}

it('leads from Home to the worklist', async () => {
  await renderApp(createBackend({ accounts }));
  await advanceTime(3000);

  await pressControl('2 customers to chase today, ₹3,000 overdue');

  expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen();
});

it('takes a customer off the worklist after a call that is logged offline', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderOffline('/chase');

  await pressControl('Call Kaveri Hardware');
  await pressControl(/^No answer/);

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  expect(screen.queryByText('Kaveri Hardware')).toBeNull();
});

it('queues a reminder from the worklist offline', async () => {
  await renderOffline('/chase');

  await pressControl('Remind Kaveri Hardware');
  await pressControl('Send e-mail');

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

it('shows a Viewer the worklist without its actions', async () => {
  await renderApp(createBackend({ role: 'Viewer', accounts }), '/chase');

  expect(await screen.findByText('Kaveri Hardware')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Call|Remind)/ })).toBeNull();
});

it('shows a note written offline on the timeline', async () => {
  await renderOffline('/customers/customer?section=history');

  await pressControl('Add a note');
  await enterText('Note', 'Cheque is with the director');
  await pressControl('Save note');

  expect(screen.getByTestId('timeline-row')).toHaveTextContent(/Pending.*Cheque is with the director/);
});

it('keeps a typed note when its sheet is closed', async () => {
  await renderApp(createBackend({ accounts }), '/customers/lotus');
  await pressControl('Add a note');
  await enterText('Note', 'Half a sentence');

  await pressControl('Close');
  await pressControl('Add a note');

  expect(screen.getByDisplayValue('Half a sentence')).toBeOnTheScreen();
});

it('shows a missed promise on the customer', async () => {
  await renderApp(
    createBackend({ accounts: [applyNote(kaveri, buildPromiseNote('2027-01-06'))] }),
    '/customers/customer',
  );

  expect(await screen.findByText('Promised ₹1,000 by 6 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

it('offers no reminder for an invoice once it is disputed', async () => {
  await renderOffline('/invoices/INV-1');

  await pressControl('Mark as disputed');
  await enterText('Reason', 'Short supply');
  await pressControl('Save dispute');

  expect(screen.getByText('Short supply')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send reminder' })).toBeNull();
});

it('sends one reminder for each selected customer and names who is left out', async () => {
  const backend = createBackend({ accounts });
  await renderApp(backend, '/overdue');
  await pressControl('Select invoices to remind');
  await pressControl('Select all');
  await pressControl('Review');
  expect(screen.getByText('No contact to send to')).toBeOnTheScreen();

  await pressControl('Send 1 reminder');

  expect(backend.listRequests('sendReminder')).toMatchObject([
    { customerId: 'customer', invoiceIds: ['INV-1', 'INV-2'] },
  ]);
});

it('keeps the plan of Remind many out of the offline cache', async () => {
  await renderApp(createBackend({ accounts }), '/overdue');
  await advanceTime(10_000);
  await pressControl('Select invoices to remind');
  await pressControl('Select all');
  const expectedKeys = Object.keys(await readStorage());

  await pressControl('Review');
  await screen.findByRole('button', { name: 'Send 1 reminder' });

  expect(Object.keys(await readStorage())).toEqual(expectedKeys);
});
