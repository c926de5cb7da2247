import { DomainError, getUserPath } from '@chukta/core';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { FakeBackend } from '../fakes/app-backend';
import { advanceTime, createBackend, enterText, pressControl, renderApp } from '../support/render-app';

let backend: FakeBackend;

beforeEach(async () => {
  backend = createBackend();
  await backend.setUser(null);
  await renderApp(backend);
  await pressControl('Sign in');
});

async function submitEmail(email = 'owner@example.com') {
  await enterText('E-mail address', email);
  await pressControl('Send code');
}

it('refuses a malformed address under the field', async () => {
  await submitEmail('owner@');

  expect(await screen.findByText('Enter an e-mail address like name@example.com.')).toBeOnTheScreen();
});

it('requests a code for a mobile number as people type it', async () => {
  await pressControl('Mobile', 'radio');
  await enterText('Mobile number', '098765-43210');

  await pressControl('Send code');

  expect(backend.listRequests('requestCode')).toEqual([{ phone: '+919876543210' }]);
});

it('keeps the address when the server is unreachable', async () => {
  backend.handlers.requestCode = () => Promise.reject(new DomainError('unavailable', 'timeout'));

  await submitEmail();

  expect(await screen.findByText(/couldn’t reach Chukta/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('owner@example.com')).toBeOnTheScreen();
});

it('says how many tries a wrong code leaves', async () => {
  backend.handlers.verifyCode = () => Promise.reject(new DomainError('code-incorrect', 'incorrect', { count: 4 }));
  await submitEmail();

  await enterText('One-time code', '482917');

  expect(await screen.findByText('That code isn’t right. 4 tries left.')).toBeOnTheScreen();
});

it.each([
  ['a member', 'user', 'Total receivable'],
  ['a new user', 'newcomer', 'Company name'],
])('takes %s to the right first screen', async (_description, token, expectedText) => {
  backend.documents.setDocuments([[getUserPath(token), { id: token, email: 'owner@example.com', name: '' }]]);
  backend.handlers.verifyCode = () => ({ token });
  await submitEmail();

  await enterText('One-time code', '482917');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('does not show the last user’s address after a sign-out', async () => {
  backend.handlers.verifyCode = () => ({ token: 'user' });
  await submitEmail();
  await enterText('One-time code', '482917');
  await pressControl('Settings');
  await pressControl('Sign out');
  await pressControl('Sign out');

  act(() => router.push('/verify'));
  await advanceTime(100);

  expect(screen.queryByText('owner@example.com')).not.toBeOnTheScreen();
});
