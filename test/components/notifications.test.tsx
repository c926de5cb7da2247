import {
  DEFAULT_SETTINGS,
  getCompanyPath,
  getMembershipPath,
  getNotificationPath,
  getSingletonPath,
  UNPAIRED_CONNECTOR,
  type NotificationEvent,
} from '@chukta/core';
import { act, screen } from '@testing-library/react-native';

import { listAccountDocuments } from '@/demo/account-documents';
import { useLanguage } from '@/store/language';
import { usePushPermission, usePushSettings } from '@/store/push';
import { useSession } from '@/store/session';

import type { FakeBackend } from '../fakes/app-backend';
import {
  replaceToken,
  setPermission,
  tapNotification,
  unregisterForNotificationsAsync,
} from '../fakes/expo-notifications';
import { buildAccount, buildInvoice } from '../support/builders';
import {
  advanceTime,
  buildOverdueAccount,
  COMPANY_ID,
  createBackend,
  pressControl,
  renderApp,
} from '../support/render-app';

const { customer, invoices } = buildOverdueAccount();
const INVOICE_TARGET = { companyId: COMPANY_ID, screen: 'invoice', recordId: invoices[0]!.id };
const FAILURE_EVENT: NotificationEvent = {
  kind: 'ReminderFailed',
  customerId: customer.id,
  customerName: customer.name,
  invoiceId: INVOICE_TARGET.recordId,
};
let backend: FakeBackend;

beforeEach(() => {
  usePushSettings.setState(usePushSettings.getInitialState());
  usePushPermission.setState(usePushPermission.getInitialState());
  useLanguage.setState('en');
  backend = createBackend();
});

function getLastDeviceWrite() {
  return backend.listRequests('replaceDocument').at(-1);
}

function storeNotification(event: NotificationEvent, createdAt = '2027-01-08T05:00:00.000Z') {
  const notification = { id: event.kind, companyId: COMPANY_ID, createdAt, event };
  backend.documents.setDocuments([[getNotificationPath(COMPANY_ID, notification.id), notification]]);
}

async function signOut() {
  await pressControl('Sign out');
  await pressControl('Sign out');
}

describe('the offer', () => {
  beforeEach(() => setPermission('requestable'));

  async function startSyncedApp() {
    const connector = { ...UNPAIRED_CONNECTOR, status: 'Online' };
    backend.documents.setDocuments([[getSingletonPath(COMPANY_ID, 'connector'), connector]]);
    await renderApp(backend);
    await advanceTime(2000);
  }

  it('is not made while there is nothing to notify of', async () => {
    await renderApp(backend);
    await advanceTime(2000);

    expect(screen.queryByText('Know when you get paid')).toBeNull();
  });

  it('follows the first reminder', async () => {
    backend.handlers.listChannels = () => ({ channels: ['Email'], approvedTemplates: {} });
    await renderApp(backend, '/overdue');

    await pressControl(/^Remind/);
    await pressControl('Send e-mail');
    await advanceTime(2000);

    expect(screen.getByText('Know when you get paid')).toBeOnTheScreen();
  });

  it('registers the phone when accepted', async () => {
    await startSyncedApp();

    await pressControl('Turn on notifications');

    expect(getLastDeviceWrite()).toMatchObject({ document: { userId: 'user', token: 'first-token', language: 'en' } });
  });

  it('is not repeated after Not now', async () => {
    await startSyncedApp();
    await pressControl('Not now');

    await renderApp(backend);
    await advanceTime(2000);

    expect(screen.queryByText('Know when you get paid')).toBeNull();
  });
});

describe('the phone’s registration', () => {
  beforeEach(() => setPermission('granted'));

  it('follows a new token', async () => {
    await renderApp(backend);

    await act(async () => replaceToken('second-token'));

    expect(getLastDeviceWrite()).toMatchObject({ document: { token: 'second-token' } });
  });

  it('follows the language', async () => {
    await renderApp(backend);

    await act(async () => useLanguage.setState('hi'));

    expect(getLastDeviceWrite()).toMatchObject({ document: { language: 'hi' } });
  });

  it('takes a kind that was muted offline once the connection returns', async () => {
    await renderApp(backend, '/settings/notifications');
    await backend.setOnline(false);
    await pressControl('Payments', 'switch');

    await backend.setOnline(true);

    expect(getLastDeviceWrite()).toMatchObject({ document: { mutedKinds: ['PaymentReceived'] } });
  });

  it('is deleted on sign-out', async () => {
    await renderApp(backend, '/settings');
    const { path } = getLastDeviceWrite()!;

    await signOut();

    expect(getLastDeviceWrite()).toEqual({ path, document: null });
  });

  it('loses its token on an offline sign-out', async () => {
    await renderApp(backend, '/settings');
    await backend.setOnline(false);

    await signOut();

    expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('a tap', () => {
  it('opens the record while the app runs', async () => {
    await renderApp(backend);

    await act(async () => tapNotification(INVOICE_TARGET));

    expect(await screen.findByRole('heading', { name: /INV-1/ })).toBeOnTheScreen();
  });

  it('opens the record in its own company from a cold start', async () => {
    const company = await backend.documents.getDocument(getCompanyPath(COMPANY_ID));
    const membership = await backend.documents.getDocument(getMembershipPath(COMPANY_ID, 'user'));
    const invoice = buildInvoice({ id: 'other-invoice', number: 'OTHER-7' });
    backend.documents.setDocuments([
      [getCompanyPath('other'), { ...company, id: 'other' }],
      [
        getMembershipPath('other', 'user'),
        { ...membership, id: 'other_user', companyId: 'other', createdAt: '2026-01-01T00:00:00.000Z' },
      ],
      [getSingletonPath('other', 'settings'), DEFAULT_SETTINGS],
      ...listAccountDocuments('other', [buildAccount({ invoices: [invoice] })]),
    ]);
    tapNotification({ companyId: 'other', screen: 'invoice', recordId: invoice.id });

    await renderApp(backend);

    expect(await screen.findByRole('heading', { name: /OTHER-7/ })).toBeOnTheScreen();
  });

  it('does not select a company that the user has left', async () => {
    tapNotification({ ...INVOICE_TARGET, companyId: 'former' });

    await renderApp(backend);

    expect(useSession.getState().activeCompanyId).toBe(COMPANY_ID);
  });
});

describe('with permission denied', () => {
  it('leads from the bell on Home to the record', async () => {
    storeNotification(FAILURE_EVENT);
    await renderApp(backend);

    await pressControl('Notifications, new ones waiting');
    await pressControl(/^Reminder failed, Kaveri Hardware/);

    expect(await screen.findByRole('heading', { name: /INV-1/ })).toBeOnTheScreen();
  });

  it('clears the bell’s mark once the list has been opened', async () => {
    storeNotification(FAILURE_EVENT);
    await renderApp(backend);

    await pressControl('Notifications, new ones waiting');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });

  it('adds a new notification to the open list', async () => {
    await renderApp(backend, '/notifications');
    await screen.findByText('Nothing new');

    await act(async () => storeNotification({ kind: 'ConnectorStale', deviceName: 'ACCOUNTS-PC' }));

    expect(await screen.findByText('Nothing from ACCOUNTS-PC for a day')).toBeOnTheScreen();
  });

  it('leads from Settings to the phone’s settings', async () => {
    await renderApp(backend, '/settings');

    await pressControl('Notifications, Off on this phone');

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });
});
