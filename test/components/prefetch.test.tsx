import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildAccount, buildCustomer, buildInvoice } from '../support/builders';
import { advanceTime, createBackend, enterText, renderApp } from '../support/render-app';

it('caches the second page of Overdue when that screen has read only the first', async () => {
  const firstPageAccount = buildAccount({ invoices: range(25).map((index) => buildInvoice({ id: `OLD-${index}` })) });
  const secondPageAccount = buildAccount({
    customer: buildCustomer({ id: 'lotus', name: 'Lotus Interiors' }),
    invoices: [buildInvoice({ id: 'INV-26', customerId: 'lotus', dueDate: '2027-01-01' })],
  });
  const backend = createBackend({ accounts: [firstPageAccount, secondPageAccount] });
  await renderApp(backend, '/overdue');
  await advanceTime(5000);
  await backend.setOnline(false);

  await enterText('Filter by customer', 'lotus');

  expect(screen.getByText('INV-26')).toBeOnTheScreen();
});
