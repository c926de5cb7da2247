import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { keychainStorage } from '../keychain';
import { getKeyName, type Keystore } from './keystore';

export const phoneKeystore: Keystore = {
  async loadCipher(userId) {
    const key = await loadOrCreateKey(getKeyName(userId));
    return {
      encryptBytes: async (plaintext) => (await aesEncryptAsync(plaintext, key)).combined(),
      // On Android `fromCombined` takes bytes only, whatever its type says.
      decryptBytes: (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
    };
  },
  deleteKey: (userId) => keychainStorage.removeItem(getKeyName(userId)),
};

async function loadOrCreateKey(keyName: string): Promise<AESEncryptionKey> {
  const encodedKey = await keychainStorage.getItem(keyName);
  if (encodedKey) return AESEncryptionKey.import(encodedKey, 'hex');

  const key = await AESEncryptionKey.generate();
  await keychainStorage.setItem(keyName, await key.encoded('hex'));
  return key;
}
