import AsyncStorage from '@react-native-async-storage/async-storage';

import { keychainStorage } from '../keychain';

function getMarkerKey(key: string): string {
  return `chukta/keychain/${key}`;
}

/**
 * Firebase Auth's storage on a phone. The iOS keychain outlasts an uninstall and the app lock's setting does not, so
 * an item counts only together with its marker in AsyncStorage.
 */
export const phoneSessionStorage = {
  async getItem(key: string): Promise<string | null> {
    const marker = await AsyncStorage.getItem(getMarkerKey(key));
    return marker === null ? null : keychainStorage.getItem(key);
  },
  async setItem(key: string, value: string): Promise<void> {
    await keychainStorage.setItem(key, value);
    await AsyncStorage.setItem(getMarkerKey(key), 'stored');
  },
  async removeItem(key: string): Promise<void> {
    await keychainStorage.removeItem(key);
    await AsyncStorage.removeItem(getMarkerKey(key));
  },
};
