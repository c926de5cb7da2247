import { DomainError } from '@chukta/core';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildAccount, buildContact, buildInvoice, buildPayment } from '../support/builders';
import { createBackend, enterText, pressControl, renderApp } from '../support/render-app';

async function pickDate(label: string, date: string) {
  await pressControl(new RegExp(`^${label},`));
  const pickerProps =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.UNSAFE_getAllByProps({ display: 'inline' }).at(-1)!.props;
  await act(async () => pickerProps.onValueChange({}, new Date(`${date}T00:00`)));
  if (Platform.OS === 'ios') await pressControl('Done');
}

describe('the invoice form', () => {
  async function fillForm({ number = 'INV-7', amount = '10,000' } = {}) {
    const backend = createBackend();
    await renderApp(backend, '/invoices/new?customerId=customer');
    await enterText('Invoice number', number);
    await enterText('Amount', amount);
    return backend;
  }

  it('dates the invoice on a due date that is in the past', async () => {
    const backend = await fillForm({ amount: '1,00,000.50' });

    await pickDate('Due date', '2027-01-07');
    await pressControl('Save invoice');

    expect(backend.listRequests('saveInvoice')).toMatchObject([
      { amount: 1_00_000_50, date: '2027-01-07', dueDate: '2027-01-07' },
    ]);
  });

  it('refuses a due date before the date that the user set', async () => {
    await fillForm();

    await pickDate('Invoice date', '2027-01-09');
    await pressControl('Save invoice');

    expect(screen.getByText('The due date can’t be before the invoice date.')).toBeOnTheScreen();
  });

  it.each([
    [{ amount: '-5' }, 'An amount can’t be negative.'],
    [{ amount: '1.005' }, 'An amount can have at most 2 decimals.'],
    [{ number: 'INV-1' }, 'Kaveri Hardware already has an invoice INV-1.'],
  ])('refuses %o under the field', async (fields, message) => {
    const backend = await fillForm(fields);

    await pressControl('Save invoice');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(backend.listRequests('saveInvoice')).toEqual([]);
  });

  it('keeps what was typed when the server refuses the number', async () => {
    const backend = await fillForm();
    backend.handlers.saveInvoice = () => {
      throw new DomainError('invoice-number-repeated', 'number INV-7 repeats');
    };

    await pressControl('Save invoice');

    expect(screen.getByText('Kaveri Hardware already has an invoice INV-7.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10,000');
  });
});

describe('the invoice', () => {
  it('sends a reminder in a single tap', async () => {
    const backend = createBackend();
    await renderApp(backend, '/invoices/INV-1');

    await pressControl('Send reminder');

    expect(backend.listRequests('sendReminder')).toMatchObject([{ invoiceId: 'INV-1' }]);
  });

  it('opens the sheet in place of a second message on the same day', async () => {
    const lastReminder = { id: 'reminder', status: 'Sent', createdAt: '2027-01-08T05:59:59.000Z' } as const;
    const account = buildAccount({ contacts: [buildContact()], invoices: [buildInvoice({ lastReminder })] });
    const backend = createBackend({ accounts: [account] });
    await renderApp(backend, '/invoices/INV-1');

    await pressControl('Send reminder');

    expect(await screen.findByRole('button', { name: 'Send e-mail' })).toBeOnTheScreen();
    expect(backend.listRequests('sendReminder')).toEqual([]);
  });

  it('opens offline from the cached Overdue list', async () => {
    const backend = createBackend();
    await renderApp(backend, '/overdue');
    await backend.setOnline(false);

    await pressControl(/^Kaveri Hardware, INV-1/);

    expect(screen.getByTestId('invoice-card')).toHaveTextContent(/Balance due₹1,000/);
  });

  it('leads the Owner from an unconverted amount to a rate for its date', async () => {
    const backend = createBackend({ accounts: [buildAccount({ invoices: [buildInvoice({ currency: 'EUR' })] })] });
    await renderApp(backend, '/invoices/INV-1');

    await pressControl('Add rate');
    await enterText('Value of 1 EUR in INR', '90.125');
    await pressControl('Save rate');

    expect(backend.listRequests('saveRate')).toMatchObject([{ currency: 'EUR', date: '2026-12-01', rate: 90.125 }]);
  });
});

describe('assigning a payment', () => {
  async function openSheet() {
    const account = buildAccount({
      invoices: [buildInvoice({ amount: 300_00 }), buildInvoice({ id: 'INV-2', date: '2026-12-10' })],
      payments: [buildPayment({ matchMode: 'Manual' })],
    });
    const backend = createBackend({ accounts: [account] });
    await renderApp(backend, '/payments');
    await pressControl(/^Kaveri Hardware/);
    return backend;
  }

  it('fills each ticked invoice with as much as fits', async () => {
    const backend = await openSheet();

    await pressControl(/^INV-1/, 'checkbox');
    await pressControl(/^INV-2/, 'checkbox');
    await pressControl('Assign to 2 invoices');

    expect(backend.listRequests('assignPayment')).toMatchObject([
      { assignments: [{ amount: 300_00 }, { amount: 700_00 }] },
    ]);
  });

  it('refuses an over-allocation under the field', async () => {
    await openSheet();

    await enterText('Amount for INV-1', '301');

    expect(screen.getByText('Only ₹300 is open on this invoice.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Assign to 1 invoice' })).toBeDisabled();
  });

  it('shows as pending while offline', async () => {
    const backend = await openSheet();
    await backend.setOnline(false);

    await pressControl(/^INV-1/, 'checkbox');
    await pressControl('Assign to 1 invoice');

    expect(await screen.findByRole('button', { name: /^Kaveri Hardware.*Pending$/ })).toBeOnTheScreen();
  });
});
