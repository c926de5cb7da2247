import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { listAccountDocuments } from '@/demo/account-documents';

import { buildAccount, buildContact, buildCustomer, buildInvoice, buildPayment } from '../support/builders';
import {
  advanceTime,
  buildOverdueAccount,
  COMPANY_ID,
  createBackend,
  enterText,
  pressControl,
  renderApp,
} from '../support/render-app';

const accounts = [
  buildOverdueAccount(),
  buildAccount({
    customer: buildCustomer({ id: 'lotus', name: 'Lotus Interiors' }),
    invoices: [
      buildInvoice({ id: 'INV-2', customerId: 'lotus', date: '2026-09-01' }),
      buildInvoice({ id: 'INV-3', customerId: 'lotus', date: '2027-01-08' }),
    ],
  }),
];

function listInvoiceNumbers() {
  return screen.queryAllByText(/^INV-\d$/).map(({ props }) => props.children);
}

it('lists overdue invoices, the most overdue first', async () => {
  await renderApp(createBackend({ accounts }), '/overdue');

  expect(listInvoiceNumbers()).toEqual(['INV-2', 'INV-1']);
});

it('filters by ageing bucket', async () => {
  await renderApp(createBackend({ accounts }), '/overdue');

  await pressControl('31–60', 'radio');

  expect(listInvoiceNumbers()).toEqual(['INV-1']);
});

it('filters by customer', async () => {
  await renderApp(createBackend({ accounts }), '/overdue');

  await enterText('Filter by customer', 'inter');

  expect(listInvoiceNumbers()).toEqual(['INV-2']);
});

it('offers to clear a filter that matches nothing', async () => {
  await renderApp(createBackend(), '/overdue');

  await enterText('Filter by customer', 'nobody');

  expect(screen.getByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
});

it('drops a paid invoice when the summary’s revision changes', async () => {
  const backend = createBackend();
  await renderApp(backend, '/overdue');

  const paidAccount = buildAccount({ invoices: [buildInvoice()], payments: [buildPayment()] });
  act(() => backend.documents.setDocuments(listAccountDocuments(COMPANY_ID, [paidAccount], 2)));

  expect(await screen.findByText('Nothing is overdue')).toBeOnTheScreen();
});

it('closes the reminder sheet on the back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(createBackend(), '/overdue');
  await pressControl(/about INV-1/);

  act(() => void addListener.mock.lastCall?.[1]());
  await advanceTime(1000);

  expect(screen.queryByText('Remind Kaveri Hardware')).not.toBeOnTheScreen();
});

it('ends a selection on the back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(createBackend(), '/overdue');
  await pressControl('Select invoices to remind');

  act(() => void addListener.mock.lastCall?.[1]());

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it('leaves an invoice that was disputed offline out of the reminder’s preview', async () => {
  const invoices = ['INV-1', 'INV-2', 'INV-3'].map((id) => buildInvoice({ id }));
  const backend = createBackend({ accounts: [buildAccount({ contacts: [buildContact()], invoices })] });
  await renderApp(backend, '/overdue');
  await advanceTime(5000);
  await backend.setOnline(false);
  await pressControl(/^Kaveri Hardware, INV-3/);
  await pressControl('Mark as disputed');
  await enterText('Reason', 'Short supply');
  await pressControl('Save dispute');
  await pressControl('Back');

  await pressControl(/about INV-1/);

  expect(await screen.findByText('All 2 overdue')).toBeOnTheScreen();
});
