import { del, get, update } from 'idb-keyval';

import { getKeyName, type Cipher, type Keystore } from './keystore';

const NONCE_BYTE_COUNT = 12;

/** Keeps each key in IndexedDB as a non-extractable `CryptoKey`: a script can use it and cannot read it. */
export const browserKeystore: Keystore = {
  async loadCipher(userId) {
    const newKey = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt', 'decrypt']);
    // `update` is one transaction, so two tabs that start together agree on the key.
    await update<CryptoKey>(getKeyName(userId), (storedKey) => storedKey ?? newKey);
    return createCipher((await get<CryptoKey>(getKeyName(userId))) ?? newKey);
  },
  deleteKey: (userId) => del(getKeyName(userId)),
};

function createCipher(key: CryptoKey): Cipher {
  return {
    async encryptBytes(plaintext) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
      const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plaintext.slice());
      return new Uint8Array(await new Blob([iv, ciphertext]).arrayBuffer());
    },
    async decryptBytes(sealed) {
      const iv = sealed.slice(0, NONCE_BYTE_COUNT);
      return new Uint8Array(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, sealed.slice(NONCE_BYTE_COUNT)));
    },
  };
}
