import { act, screen } from '@testing-library/react-native';
import { Appearance, Dimensions, Keyboard, Modal, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { usePreferences } from '@/store/preferences';
import { showToast } from '@/store/toast';

import { createBackend, pressControl, renderApp } from '../support/render-app';

jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en', decimalSeparator: ',' }] }));

it('closes the keyboard when a sheet opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp(createBackend(), '/overdue');

  await pressControl(/about INV-1/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('shows a toast above the keyboard', async () => {
  const keyboardState = { isVisible: true, height: 300 };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboardState as never));
  await renderApp(createBackend());

  act(() => showToast('Saved.'));

  expect(screen.getByTestId('toast-layer')).toHaveStyle({ bottom: 384 });
});

it('offers a decimal point in a region that writes a decimal comma', async () => {
  await renderApp(createBackend(), '/payments/new');

  expect(screen.getByLabelText('Amount').props).toMatchObject(
    Platform.OS === 'ios' ? { keyboardType: 'numbers-and-punctuation' } : { inputMode: 'decimal' },
  );
});

it.each([
  ['Dark', 'dark'],
  ['Same as device', 'unspecified'],
])('passes the theme "%s" on to the phone', async (label, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  usePreferences.setState({ theme: 'light' });
  await renderApp(createBackend(), '/settings');

  await pressControl(/^Theme/);
  await pressControl(label, 'radio');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

describe('on a tablet', () => {
  const phoneWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1024 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  it('opens a sheet inside the app’s own window', async () => {
    await renderApp(createBackend(), '/overdue');

    await pressControl(/about INV-1/);
    await screen.findByRole('button', { name: 'Send e-mail' });

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});
