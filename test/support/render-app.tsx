import {
  DEFAULT_SETTINGS,
  getCompanyPath,
  getMembershipPath,
  getSingletonPath,
  getUserPath,
  UNPAIRED_CONNECTOR,
  type ReconciledAccount,
  type Role,
} from '@chukta/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { listAccountDocuments } from '@/demo/account-documents';
import { ServicesContext } from '@/services/services';
import { useConfirmation } from '@/store/confirmation';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { useToast } from '@/store/toast';

import { FakeBackend } from '../fakes/app-backend';
import { buildAccount, buildContact, buildInvoice } from './builders';

export const COMPANY_ID = 'company';
const NOW = '2027-01-08T06:00:00.000Z';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  useSession.setState(useSession.getInitialState());
  usePreferences.setState(usePreferences.getInitialState());
  useToast.setState({ toast: null });
  useConfirmation.setState({ confirmation: null });
});

/** Kaveri Hardware, with an e-mail contact and invoice INV-1 of ₹1,000, 38 days late. */
export function buildOverdueAccount(): ReconciledAccount {
  return buildAccount({ contacts: [buildContact()], invoices: [buildInvoice()] });
}

/** Creates a backend in which the user `user` is signed in and belongs to Meridian Traders. */
export function createBackend({
  role = 'Owner',
  accounts = [buildOverdueAccount()],
}: { role?: Role; accounts?: ReconciledAccount[] } = {}) {
  const backend = new FakeBackend();
  backend.documents.setDocuments([
    [
      getUserPath('user'),
      { id: 'user', formatVersion: 1, email: 'user@example.com', phone: null, name: '', createdAt: NOW },
    ],
    [
      getMembershipPath(COMPANY_ID, 'user'),
      { id: 'company_user', companyId: COMPANY_ID, userId: 'user', role, status: 'Active', createdAt: NOW },
    ],
    [
      getCompanyPath(COMPANY_ID),
      {
        id: COMPANY_ID,
        ownerId: 'user',
        name: 'Meridian Traders',
        taxId: null,
        baseCurrency: 'INR',
        createdAt: NOW,
        nextRunAt: '2027-01-09T03:30:00.000Z',
      },
    ],
    [getSingletonPath(COMPANY_ID, 'settings'), DEFAULT_SETTINGS],
    [getSingletonPath(COMPANY_ID, 'connector'), UNPAIRED_CONNECTOR],
    [getSingletonPath(COMPANY_ID, 'rates'), { rates: [] }],
    ...listAccountDocuments(COMPANY_ID, accounts),
  ]);
  return backend;
}

/** Starts the whole app at `initialUrl`. A second call is a restart: storage and the keychain are kept. */
export async function renderApp(backend: FakeBackend, initialUrl = '/') {
  if (!('isDetached' in screen)) screen.unmount();
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={backend.services}>{children}</ServicesContext>,
  });
  await advanceTime(100);
}

export async function advanceTime(durationMs: number) {
  // React commits at the end of each `act`, and the effects of one commit can set the next timer.
  for (let step = 0; step < 10; step++) await act(() => jest.advanceTimersByTimeAsync(durationMs / 10));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await advanceTime(100);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(500);
}

/** Returns every key and value in AsyncStorage. */
export async function readStorage(): Promise<Record<string, string | null>> {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
