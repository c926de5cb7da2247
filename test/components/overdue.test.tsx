import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { listAccountDocuments } from '@/demo/account-documents';

import { buildAccount, buildCustomer, buildInvoice, buildPayment } from '../support/builders';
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
