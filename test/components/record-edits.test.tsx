import type { Payment } from '@chukta/core';
import { screen } from '@testing-library/react-native';

import { buildAccount, buildContact, buildInvoice, buildPayment } from '../support/builders';
import { createBackend, enterText, pressControl, renderApp } from '../support/render-app';

async function openRecord(url: string, paymentFields: Partial<Payment> = {}) {
  const account = buildAccount({
    contacts: [buildContact()],
    invoices: [buildInvoice()],
    payments: [buildPayment({ amount: 400_00, ...paymentFields })],
  });
  const backend = createBackend({ accounts: [account] });
  await renderApp(backend, url);
  return backend;
}

async function pressMenuAction(name: string) {
  await pressControl('More actions');
  await pressControl(name);
}

it('edits an invoice, starting from its full amount', async () => {
  const backend = await openRecord('/invoices/INV-1');

  await pressMenuAction('Edit invoice');
  await enterText('Invoice number', 'INV-9');
  await pressControl('Save invoice');

  expect(backend.listRequests('saveInvoice')).toMatchObject([
    { invoiceId: 'INV-1', isEdit: true, number: 'INV-9', amount: 1000_00, date: '2026-12-01' },
  ]);
});

it('edits a payment', async () => {
  const backend = await openRecord('/payments/payment');

  await pressMenuAction('Edit payment');
  await enterText('Amount', '450.50');
  await pressControl('Save payment');

  expect(backend.listRequests('savePayment')).toMatchObject([
    { paymentId: 'payment', isEdit: true, amount: 450_50, date: '2027-01-05' },
  ]);
});

it('renames a customer', async () => {
  const backend = await openRecord('/customers/customer');

  await pressMenuAction('Edit customer');
  await enterText('Customer name', 'Kaveri Tools');
  await pressControl('Save customer');

  expect(backend.listRequests('saveCustomer')).toMatchObject([
    { customerId: 'customer', isEdit: true, name: 'Kaveri Tools' },
  ]);
});

it.each([
  ['Void invoice', '/invoices/INV-1', 'voidInvoice', { invoiceId: 'INV-1' }],
  ['Delete payment', '/payments/payment', 'removePayment', { paymentId: 'payment' }],
  ['Delete customer', '/customers/customer', 'removeCustomer', { customerId: 'customer' }],
] as const)('sends %s only once it is confirmed', async (label, url, commandName, expectedRequest) => {
  const backend = await openRecord(url);

  await pressMenuAction(label);
  expect(backend.listRequests(commandName)).toEqual([]);

  await pressControl(label);
  expect(backend.listRequests(commandName)).toMatchObject([expectedRequest]);
});

it('offers no reminder for an invoice whose void waits in the outbox', async () => {
  const backend = await openRecord('/invoices/INV-1');
  await backend.setOnline(false);

  await pressMenuAction('Void invoice');
  await pressControl('Void invoice');

  expect(screen.queryByRole('button', { name: 'Send reminder' })).not.toBeOnTheScreen();
});

it('returns a manually matched payment to automatic matching', async () => {
  const backend = await openRecord('/payments/payment', { matchMode: 'Manual' });

  await pressControl('Match automatically');

  expect(backend.listRequests('rematchPayment')).toMatchObject([{ paymentId: 'payment' }]);
});

it('removes a contact', async () => {
  const backend = await openRecord('/customers/contact?customerId=customer&contactId=contact');

  await pressControl('Remove contact');
  await pressControl('Remove contact');

  expect(backend.listRequests('removeContact')).toMatchObject([{ value: 'accounts@example.com' }]);
});
