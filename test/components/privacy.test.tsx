import { getMembershipPath } from '@chukta/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { EncryptedStore } from '@/db/encrypted-store';

import type { FakeBackend } from '../fakes/app-backend';
import { keychainItems } from '../fakes/keychain';
import {
  advanceTime,
  COMPANY_ID,
  createBackend,
  enterText,
  pressControl,
  readStorage,
  renderApp,
} from '../support/render-app';

let backend: FakeBackend;

// Leaves a cache, with a search for the customer in it, and one queued reminder.
beforeEach(async () => {
  backend = createBackend();
  await renderApp(backend, '/overdue');
  await enterText('Filter by customer', 'kaveri');
  await advanceTime(5000);
  await backend.setOnline(false);
  await pressControl(/about INV-1/);
  await pressControl('Send e-mail');
});

async function listStorageKeys(prefix: string) {
  return Object.keys(await readStorage()).filter((key) => key.startsWith(prefix));
}

async function readDecryptedCache() {
  const store = new EncryptedStore('chukta/user/cache/', await backend.services.keystore.loadCipher('user'));
  return JSON.stringify(await store.readEntries());
}

it('stores no customer name in clear', async () => {
  const entries = Object.entries(await readStorage());
  const storedText = entries
    .flatMap(([key, value]) => [key, value, Buffer.from(value ?? '', 'base64').toString()])
    .join();

  expect(await readDecryptedCache()).toMatch(/kaveri/i);
  expect(storedText).not.toMatch(/kaveri/i);
});

it('shows a second user nothing of the first', async () => {
  await backend.setUser('second');
  await advanceTime(100);

  expect(screen.getByText('Couldn’t open your company')).toBeOnTheScreen();
  expect(screen.queryByText(/Kaveri|Meridian/)).not.toBeOnTheScreen();
});

it('does not send the first user’s outbox as the second user', async () => {
  await backend.setUser('second');

  await backend.setOnline(true);
  await advanceTime(5000);

  expect(backend.listRequests('sendReminder')).toEqual([]);
});

it('drops corrupt cache entries without touching the outbox', async () => {
  const cacheKeys = await listStorageKeys('chukta/user/cache/');
  await AsyncStorage.multiSet(cacheKeys.map((key) => [key, 'corrupt']));

  await renderApp(backend);

  expect(await listStorageKeys('chukta/user/')).toEqual([expect.stringContaining('/outbox/')]);
});

it('clears a company’s cache when the membership ends', async () => {
  await backend.setOnline(true);

  act(() => backend.documents.setDocuments([[getMembershipPath(COMPANY_ID, 'user'), null]]));
  await advanceTime(1000);

  expect(await readDecryptedCache()).not.toMatch(/Kaveri|Meridian/);
});

describe('a session that the server ended while the app was closed', () => {
  beforeEach(async () => {
    screen.unmount();
    await backend.setUser(null);
    await renderApp(backend);
  });

  it('leaves no cache', async () => {
    expect(await listStorageKeys('chukta/user/cache/')).toEqual([]);
  });

  it('keeps the unsent item for the next sign-in', async () => {
    await backend.setOnline(true);

    await backend.setUser('user');
    await advanceTime(5000);

    expect(backend.listRequests('sendReminder')).toHaveLength(1);
  });
});

describe('signing out', () => {
  beforeEach(async () => {
    await renderApp(backend, '/settings');
    await pressControl('Sign out');
  });

  it('warns of the unsent item', () => {
    expect(screen.getByText(/1 change hasn’t been sent yet/)).toBeOnTheScreen();
  });

  it('clears the cache, the outbox and the keychain', async () => {
    await pressControl('Sign out');

    expect([...(await listStorageKeys('chukta/user/')), ...keychainItems.keys()]).toEqual([]);
  });
});
