import { DomainError, type Contact, type Invoice } from '@chukta/core';
import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { buildAccount, buildContact, buildInvoice } from '../support/builders';
import { advanceTime, createBackend, pressControl, renderApp } from '../support/render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MOBILE = '+919876543210';

describe('the statement sheet', () => {
  async function openSheet(backend = createBackend()) {
    await renderApp(backend, '/customers/customer');
    await pressControl('Statement');
    return backend;
  }

  it('shares the PDF of the chosen period', async () => {
    const backend = await openSheet();
    backend.handlers.getStatementPdf = ({ startDate }) => ({ base64: btoa(`PDF from ${String(startDate)}`) });

    await pressControl('3 months', 'radio');
    await pressControl('Share PDF');

    expect(await new File(jest.mocked(shareAsync).mock.lastCall![0]).text()).toBe('PDF from 2026-11-01');
  });

  it('says that the PDF needs a connection', async () => {
    const backend = await openSheet();

    await backend.setOnline(false);

    expect(await screen.findByText('Making the PDF needs a connection.')).toBeOnTheScreen();
  });

  it('revokes the links after a confirmation', async () => {
    const backend = await openSheet();

    await pressControl('Turn off sent links');
    await pressControl('Turn off links');

    expect(backend.listRequests('revokeStatementLinks')).toMatchObject([{ customerId: 'customer' }]);
  });

  it('explains the PDF in the demo, which has no server', async () => {
    const backend = createBackend();
    await backend.setUser(null);
    await renderApp(backend, '/welcome');
    await pressControl(/^Explore demo/);
    await screen.findByText('Demo Traders');
    act(() => router.push('/customers/tamarind-co-working-spaces'));

    await pressControl('Statement');

    expect(screen.getByText(/^With your own books/)).toBeOnTheScreen();
  });

  it('lets a Viewer share but not revoke', async () => {
    await openSheet(createBackend({ role: 'Viewer' }));

    expect(screen.getByText('Share PDF')).toBeOnTheScreen();
    expect(screen.queryByText('Turn off sent links')).not.toBeOnTheScreen();
  });
});

describe('the reminder sheet without a gateway', () => {
  const dispute = { reason: 'Short delivery', date: '2027-01-02' };

  beforeEach(() => {
    jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(undefined);
  });

  async function openSheet(contact: Partial<Contact> = {}, invoices: Partial<Invoice>[] = [{}]) {
    const contacts = [buildContact({ kind: 'Mobile', value: MOBILE, ...contact })];
    const backend = createBackend({ accounts: [buildAccount({ contacts, invoices: invoices.map(buildInvoice) })] });
    backend.handlers.draftPhoneReminder = ({ channel }) => ({
      channel,
      mobile: MOBILE,
      text: 'Please pay',
      invoiceIds: ['INV-1'],
    });
    await renderApp(backend, '/overdue');
    await pressControl(/about INV-1/);
    return backend;
  }

  it('opens WhatsApp with the message for a contact who opted in', async () => {
    await openSheet({ whatsappOptIn: true });

    await pressControl('Open in WhatsApp');

    expect(Linking.openURL).toHaveBeenCalledWith('https://wa.me/919876543210?text=Please%20pay');
  });

  it('offers only SMS without the opt-in', async () => {
    await openSheet();

    expect(await screen.findByText('Open in Messages')).toBeOnTheScreen();
    expect(screen.queryByText(/WhatsApp/)).not.toBeOnTheScreen();
  });

  it.each([
    ['Yes, I sent it', [{ channel: 'SMS', invoiceIds: ['INV-1'] }]],
    ['No, I didn’t', []],
  ])('records according to the answer “%s”', async (answer, expectedRequests) => {
    const backend = await openSheet();
    await pressControl('Open in Messages');

    await pressControl(answer);

    expect(backend.listRequests('recordPhoneReminder')).toMatchObject(expectedRequests);
  });

  it('keeps a confirmation that is given offline', async () => {
    const backend = await openSheet();
    await pressControl('Open in Messages');
    await backend.setOnline(false);

    await pressControl('Yes, I sent it');
    await backend.setOnline(true);
    await advanceTime(1000);

    expect(backend.listRequests('recordPhoneReminder')).toHaveLength(1);
  });

  it('says that a draft needs a connection', async () => {
    const backend = await openSheet();
    await screen.findByText('Open in Messages');

    await backend.setOnline(false);

    expect(await screen.findByText(/^Sending from your phone needs a connection/)).toBeOnTheScreen();
  });

  it('opens no draft when the invoice has been paid meanwhile', async () => {
    const backend = await openSheet();
    backend.handlers.draftPhoneReminder = () => Promise.reject(new DomainError('nothing-owed', 'INV-1 is paid'));

    await pressControl('Open in Messages');

    expect(screen.getByText(/^Nothing is owed/)).toBeOnTheScreen();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('says so when the device has no messaging app', async () => {
    await openSheet();
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));

    await pressControl('Open in Messages');

    expect(screen.getByText('This device has no app that can send the message.')).toBeOnTheScreen();
  });

  it('leaves a disputed invoice out of the preview', async () => {
    await openSheet({}, [{}, { id: 'INV-2' }, { id: 'INV-3', dispute }]);

    await pressControl('All 2 overdue', 'radio');

    expect(screen.getByText('Rs. 2,000.00')).toBeOnTheScreen();
    expect(screen.getByText('1 disputed invoice is left out.')).toBeOnTheScreen();
  });
});
