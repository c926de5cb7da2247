import AsyncStorage from '@react-native-async-storage/async-storage';

import { phoneSessionStorage } from './session-storage';

beforeEach(() => phoneSessionStorage.setItem('session', 'token'));

it('returns the stored session', async () => {
  expect(await phoneSessionStorage.getItem('session')).toBe('token');
});

it('ignores a session that the keychain kept through a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await phoneSessionStorage.getItem('session')).toBeNull();
});
