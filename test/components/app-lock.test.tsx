import { act, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Modal, Platform, type AppStateStatus } from 'react-native';

import { requestConfirmation } from '@/store/confirmation';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';

import { advanceTime, createBackend, pressControl, renderApp } from '../support/render-app';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 1,
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  disableAppSwitcherProtectionAsync: async () => undefined,
  preventScreenCaptureAsync: jest.fn(async () => undefined),
  allowScreenCaptureAsync: async () => undefined,
}));

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  useSession.setState({ userId: 'user' });
  usePreferences.setState({ isAppLockEnabled: true });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function setPromptResult(success: boolean) {
  jest
    .mocked(authenticateAsync)
    .mockClear()
    .mockResolvedValue({ success } as never);
}

async function changeAppState(...states: AppStateStatus[]) {
  for (const state of states) act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime(100);
}

it('hides the figures on start until the owner is recognized', async () => {
  setPromptResult(false);

  await renderApp(createBackend());

  expect(screen.getByText('Chukta is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Total receivable')).not.toBeOnTheScreen();
});

it('holds a dialog back until the app is unlocked', async () => {
  setPromptResult(false);
  await renderApp(createBackend());

  act(() => void requestConfirmation({ title: 'Delete Kaveri Hardware?', message: '', confirmLabel: 'Delete' }));
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  setPromptResult(true);
  await pressControl('Unlock');
  expect(screen.getByText('Delete Kaveri Hardware?')).toBeOnTheScreen();
});

describe('after unlocking', () => {
  beforeEach(async () => {
    setPromptResult(true);
    await renderApp(createBackend());
  });

  it('shows the figures', () => {
    expect(screen.getByText('Total receivable')).toBeOnTheScreen();
  });

  it('locks again on return from the background', async () => {
    setPromptResult(false);

    await changeAppState('background', 'active');

    expect(screen.getByText('Chukta is locked')).toBeOnTheScreen();
  });

  it('does not prompt again when a cancelled prompt returns the app to the foreground', async () => {
    setPromptResult(false);
    await changeAppState('background', 'active');

    await changeAppState('inactive', 'active');

    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  });

  it('hides the app in the switcher', () => {
    expect(Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
  });
});
