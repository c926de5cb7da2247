import type * as Keychain from 'react-native-keychain';

/** Loaded on first use, because importing the module throws in a browser. */
function loadKeychain(): typeof Keychain {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-keychain') as typeof Keychain;
}

/** The phone's keychain, with the interface of AsyncStorage. Its items stay on this device and out of backups. */
export const keychainStorage = {
  async getItem(key: string): Promise<string | null> {
    const credentials = await loadKeychain().getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key: string, value: string): Promise<void> {
    const { setGenericPassword, ACCESSIBLE } = loadKeychain();
    await setGenericPassword('chukta', value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async removeItem(key: string): Promise<void> {
    await loadKeychain().resetGenericPassword({ service: key });
  },
};
